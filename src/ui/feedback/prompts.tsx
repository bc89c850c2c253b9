import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../controls/button';
import { IconTile, type IconComponent } from '../primitives/icon';
import { Card, Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { SPACING } from '../theme/metrics';
import type { TintName } from '../theme/tints';

interface SummaryProps {
  icon: IconComponent;
  title: string;
  message: string;
  tint?: TintName;
}

function Summary({ icon, title, message, tint }: SummaryProps) {
  return (
    <Row gap={SPACING.md} style={styles.summary}>
      <IconTile icon={icon} tint={tint} size={40} />
      <Column isFlexible>
        <Text weight="500">{title}</Text>
        <Text variant="footnote" color="textSecondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

export function ErrorState({ onRetry, ...summary }: SummaryProps & { onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Card role="alert" style={styles.errorState}>
      <Summary tint="danger" {...summary} />
      <Button size="small" variant="secondary" label={t('retry')} onPress={onRetry} />
    </Card>
  );
}

interface PermissionPromptProps extends SummaryProps {
  onContinue: () => unknown;
  onDismiss: () => void;
}

/** Explains a permission before the system dialog. Place it in a `Card` or `BottomSheet`. */
export function PermissionPrompt({ onContinue, onDismiss, ...summary }: PermissionPromptProps) {
  const { t } = useTranslation();
  return (
    <Column gap={SPACING.lg}>
      <Summary {...summary} />
      <Row>
        <Button
          size="small"
          variant="neutral"
          label={t('notNow')}
          onPress={onDismiss}
          style={styles.button}
        />
        <Button size="small" label={t('continue')} onPress={onContinue} style={styles.button} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, minWidth: 200 },
  errorState: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
  },
  button: { flex: 1 },
});
