import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../../lib/calendar';
import { getParentPath } from '../../../lib/files';
import { isolateLeftToRight } from '../../../lib/text';
import type { FileEntry } from '../../../ports/file-system';
import {
  RowLayout,
  SelectionMark,
  Touchable,
  useCurrentTime,
  useFormatter,
  useTheme,
} from '../../../ui';
import { getCountOptions } from '../../../ui/files/count-options';
import { FileLabels } from '../../../ui/files/file-labels';
import { FileThumbnail } from '../../../ui/files/file-thumbnail';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { useFilesService } from '../hooks/use-files-service';

interface EntryRowProps {
  entry: FileEntry;
  /** A search result from below this directory shows its location instead of its date. */
  directoryPath: string;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (entry: FileEntry) => unknown;
  onLongPress?: (entry: FileEntry) => void;
}

function useEntryDetail(entry: FileEntry, directoryPath: string): string {
  const { t } = useTranslation('files');
  const formatter = useFormatter();
  const { today, timeZone } = useCurrentTime();
  const { kind, path, modifiedAtMs } = entry;
  const childCount = useAsyncValue(
    useFilesService().countChildren,
    kind === 'directory' ? path : null,
    entry,
  );
  const amountByKind = {
    file: formatter.formatByteSize(entry.sizeBytes),
    directory: childCount === undefined ? null : t('itemCount', getCountOptions(childCount)),
    link: t('link'),
  };
  const location = getParentPath(path).slice(directoryPath.length + 1);
  return formatter.joinDetails(
    amountByKind[kind],
    location === ''
      ? formatter.formatRelativeDate(getLocalDate(modifiedAtMs, timeZone), today)
      : isolateLeftToRight(location),
  );
}

export function EntryRow({
  entry,
  directoryPath,
  isSelected,
  onPress,
  onLongPress,
}: EntryRowProps) {
  const { colors } = useTheme();
  const { getThumbnailUri } = useFilesService();
  const detail = useEntryDetail(entry, directoryPath);
  const leading = (
    <>
      {isSelected !== undefined && <SelectionMark shape="checkbox" isSelected={isSelected} />}
      <FileThumbnail entry={entry} isHighlighted={isSelected} getThumbnailUri={getThumbnailUri} />
    </>
  );
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      feedback="dim"
      haptic={isSelected === undefined ? undefined : 'selection'}
      onPress={() => onPress(entry)}
      onLongPress={onLongPress && (() => onLongPress(entry))}
      style={{ backgroundColor: isSelected ? colors.accentSubtle : colors.surface }}
    >
      <RowLayout leading={leading} minHeight={60}>
        <FileLabels name={entry.name} detail={detail} />
      </RowLayout>
    </Touchable>
  );
}
