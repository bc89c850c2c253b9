import CheckCheck from 'lucide-react-native/icons/check-check';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sumFileSizes } from '../../../lib/files';
import { formatDecimal } from '../../../lib/numbers';
import type { FileEntry } from '../../../ports/file-system';
import { Column, IconButton, Row, SPACING, Text, useFormatter } from '../../../ui';
import { CollapsibleButton } from '../../../ui/controls/collapsible-button';
import { getCountOptions } from '../../../ui/files/count-options';

interface SelectionHeaderProps {
  selectedEntries: FileEntry[];
  isAllSelected: boolean;
  onToggleAll: () => void;
  onClose: () => void;
}

export function SelectionHeader({
  selectedEntries,
  isAllSelected,
  ...props
}: SelectionHeaderProps) {
  const { t } = useTranslation('files');
  const { formatByteSize, joinDetails } = useFormatter();
  const files = sumFileSizes(selectedEntries.filter(({ kind }) => kind !== 'directory'));
  const directoryCount = selectedEntries.length - files.fileCount;
  const subtitle = joinDetails(
    files.fileCount > 0 ? formatByteSize(files.sizeBytes) : null,
    directoryCount > 0 ? t('directoryCount', getCountOptions(directoryCount)) : null,
  );
  return (
    <Row gap={SPACING.md} style={styles.header}>
      <IconButton icon={X} label={t('selection.close')} onPress={props.onClose} />
      <Column isFlexible>
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {t('selection.count', { number: formatDecimal(selectedEntries.length) })}
        </Text>
        {subtitle !== '' && (
          <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </Column>
      <CollapsibleButton
        icon={isAllSelected ? Square : CheckCheck}
        variant="secondary"
        label={t(isAllSelected ? 'selection.none' : 'selection.all')}
        onPress={props.onToggleAll}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  subtitle: { marginTop: -2 },
});
