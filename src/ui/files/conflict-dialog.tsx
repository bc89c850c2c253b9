import Files from 'lucide-react-native/icons/files';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ConflictAnswer, ConflictChoice, FileVersion, NameConflict } from '../../lib/files';
import { isolateLeftToRight } from '../../lib/text';
import { SelectionMark } from '../controls/selection-mark';
import { useCurrentTime, useFormatter } from '../hooks';
import { ConfirmDialog } from '../overlays/confirm-dialog';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';

function VersionRow({ label, version }: { label: string; version: FileVersion }) {
  const formatter = useFormatter();
  const { today } = useCurrentTime();
  const { sizeBytes, modifiedAtMs } = version;
  return (
    <Row justify="space-between">
      <Text variant="subhead" color="textSecondary">
        {label}
      </Text>
      <Text variant="subhead" align="end" style={styles.shrinkingText}>
        {formatter.joinDetails(
          formatter.formatByteSize(sizeBytes),
          modifiedAtMs === undefined ? null : formatter.formatRelativeInstant(modifiedAtMs, today),
        )}
      </Text>
    </Row>
  );
}

interface ConflictDialogProps {
  conflict: NameConflict;
  onAnswer: (answer: ConflictAnswer) => void;
}

export function ConflictDialog({ conflict, onAnswer }: ConflictDialogProps) {
  const { t } = useTranslation('files');
  const [appliesToAll, setAppliesToAll] = useState(false);
  const { name, kind, existing, incoming } = conflict;

  function createAction(
    label: string,
    variant: 'destructive' | 'primary' | 'secondary',
    choice: ConflictChoice,
  ) {
    return { label, variant, onPress: () => onAnswer({ choice, appliesToAll }) };
  }
  const overwriteActions = {
    file: [createAction(t('conflict.overwrite'), 'secondary', 'overwrite')],
    directory: [createAction(t('conflict.merge'), 'secondary', 'overwrite')],
    mismatch: [],
  };

  return (
    <ConfirmDialog
      icon={Files}
      tint="warning"
      title={t('conflict.title')}
      message={t(`conflict.message.${kind}`, { name: isolateLeftToRight(name) })}
      actions={[
        createAction(t('conflict.keepBoth'), 'primary', 'keepBoth'),
        ...overwriteActions[kind],
        createAction(t('conflict.skip'), 'secondary', 'skip'),
      ]}
      onCancel={() => onAnswer({ choice: 'cancel', appliesToAll: false })}
    >
      <Column gap={SPACING.xs}>
        {existing && <VersionRow label={t('conflict.existing')} version={existing} />}
        {incoming && <VersionRow label={t('conflict.incoming')} version={incoming} />}
        <Touchable
          role="checkbox"
          aria-checked={appliesToAll}
          feedback="dim"
          haptic="selection"
          onPress={() => setAppliesToAll(!appliesToAll)}
          style={styles.checkboxRow}
        >
          <SelectionMark shape="checkbox" isSelected={appliesToAll} />
          <Text style={styles.shrinkingText}>{t('conflict.applyToAll')}</Text>
        </Touchable>
      </Column>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  checkboxRow: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  shrinkingText: { flexShrink: 1 },
});
