import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getParentPath } from '../../../lib/files';
import { isolateLeftToRight } from '../../../lib/text';
import type { FileEntry } from '../../../ports/file-system';
import {
  Badge,
  RowLayout,
  SPACING,
  SelectionMark,
  Separator,
  Text,
  Touchable,
  useFormatter,
  useIsCompact,
  type TintName,
} from '../../../ui';
import { FileLabels } from '../../../ui/files/file-labels';
import { FileThumbnail } from '../../../ui/files/file-thumbnail';
import { useOpenFile } from '../../../ui/files/use-open-file';
import { useFilesService } from '../../files';
import { PRIMARY_VOLUME_PATTERN } from '../domain/classify-file';

/** The caption above the files of one duplicate group. */
export function CopiesCaption({ copies }: { copies: FileEntry[] }) {
  const { t } = useTranslation('cleaner');
  return (
    <>
      <Separator />
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {t('copyCount', { count: copies.length })}
      </Text>
    </>
  );
}

interface FileRowProps {
  file: FileEntry;
  tint: TintName;
  isSelected: boolean;
  isDuplicate: boolean;
  onToggle: () => void;
}

export function FileRow({ file, tint, isSelected, isDuplicate, onToggle }: FileRowProps) {
  const { t } = useTranslation('cleaner');
  const { formatByteSize, joinDetails } = useFormatter();
  const isCompact = useIsCompact();
  const files = useFilesService();
  const openFile = useOpenFile(files.openFile);
  const location = isolateLeftToRight(
    getParentPath(file.path).replace(PRIMARY_VOLUME_PATTERN, '/'),
  );
  const isRetained = isDuplicate && !isSelected;
  const status = isRetained ? t('retainedCopy') : formatByteSize(file.sizeBytes);

  const leading = (
    <>
      <SelectionMark shape="checkbox" isSelected={isSelected} />
      <FileThumbnail entry={file} tint={tint} getThumbnailUri={files.getThumbnailUri} />
    </>
  );
  const trailing = isRetained ? (
    <Badge tint="success" label={status} />
  ) : (
    <Text variant="footnote" color="textSecondary">
      {status}
    </Text>
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      feedback="dim"
      haptic="selection"
      onPress={onToggle}
      onLongPress={() => openFile(file)}
    >
      <RowLayout leading={leading} minHeight={60}>
        <FileLabels
          name={file.name}
          detail={isCompact ? joinDetails(status, location) : location}
        />
        {!isCompact && trailing}
      </RowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
