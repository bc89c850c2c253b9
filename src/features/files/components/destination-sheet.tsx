import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getParentPath, joinPath } from '../../../lib/files';
import { isolateLeftToRight } from '../../../lib/text';
import type { FileEntry } from '../../../ports/file-system';
import {
  BottomSheet,
  Button,
  Column,
  FieldError,
  GroupedList,
  IconButton,
  Row,
  SegmentedControl,
  SkeletonRows,
  SPACING,
  Text,
  useObservableValue,
} from '../../../ui';
import { getCountOptions } from '../../../ui/files/count-options';
import { arrangeEntries } from '../domain/listing-options';
import { findEnclosingEntry, findVolume } from '../domain/locations';
import { useDirectory, useGetDirectoryLabel } from '../hooks/use-directory';
import { useFilesService } from '../hooks/use-files-service';
import { useRefreshedValue } from '../hooks/use-refreshed-value';
import type { TransferMode } from '../services/transfer-entries';
import { Breadcrumbs } from './breadcrumbs';
import { DirectoryError } from './directory-error';
import { EntryRow } from './entry-row';
import { NameSheet } from './name-sheet';

function Subdirectories({ path, onOpen }: { path: string; onOpen: (path: string) => void }) {
  const { t } = useTranslation('files');
  const { showsHiddenEntries } = useObservableValue(useFilesService().listingOptions);
  const { state, refresh } = useDirectory(path);
  const sections = useMemo(() => {
    const entries = state.status === 'loaded' ? state.value.entries : [];
    const directories = entries.filter(({ kind }) => kind === 'directory');
    return [
      { id: path, items: arrangeEntries(directories, { sortOrder: 'name', showsHiddenEntries }) },
    ];
  }, [state, path, showsHiddenEntries]);

  function renderPlaceholder() {
    if (state.status === 'loaded') {
      return (
        <Text color="textSecondary" align="center" style={styles.emptyMessage}>
          {t('destination.empty')}
        </Text>
      );
    }
    return state.status === 'failed' ? (
      <DirectoryError error={state.error} onRetry={refresh} />
    ) : (
      <SkeletonRows rowCount={4} />
    );
  }

  return (
    <Column isFlexible style={styles.list}>
      <GroupedList
        sections={sections}
        getItemKey={(entry) => entry.path}
        renderItem={(entry) => (
          <EntryRow entry={entry} directoryPath={path} onPress={() => onOpen(entry.path)} />
        )}
        ListEmptyComponent={renderPlaceholder()}
      />
    </Column>
  );
}

interface DestinationSheetProps {
  mode: TransferMode;
  entries: FileEntry[];
  initialPath: string;
  onChoose: (path: string) => unknown;
  onDirectoryCreated: () => void;
  onClose: () => void;
}

export function DestinationSheet({ mode, entries, ...props }: DestinationSheetProps) {
  const { t } = useTranslation('files');
  const getLabel = useGetDirectoryLabel();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.xl);
  const { state } = useRefreshedValue(useFilesService().listVolumes);
  const [path, setPath] = useState(props.initialPath);
  const [isNaming, setIsNaming] = useState(false);
  const volumes = state.status === 'loaded' ? state.value : [];
  const volume = findVolume(volumes, path);
  const enclosingEntry = findEnclosingEntry(entries, path);
  const isInPlace = mode === 'move' && entries.every((entry) => getParentPath(entry.path) === path);

  return (
    <BottomSheet
      title={t(`destination.title.${mode}`, getCountOptions(entries.length))}
      isScrollable={false}
      onClose={props.onClose}
    >
      <Column gap={SPACING.xs} style={styles.inset}>
        {volumes.length > 1 && (
          <SegmentedControl
            label={t('storage')}
            options={volumes.map((each) => ({
              value: each.path,
              label: getLabel(each.path, each),
            }))}
            value={volume?.path ?? ''}
            onChange={setPath}
          />
        )}
        {volume && (
          <Row>
            <Breadcrumbs volume={volume} path={path} onOpen={setPath} />
          </Row>
        )}
      </Column>
      <Subdirectories key={path} path={path} onOpen={setPath} />
      <Column gap={SPACING.sm} style={[styles.inset, styles.footer, { paddingBottom }]}>
        {enclosingEntry && (
          <FieldError
            message={t('destination.intoItself', { name: isolateLeftToRight(enclosingEntry.name) })}
          />
        )}
        <Row>
          <Button
            label={t(`destination.confirm.${mode}`)}
            isDisabled={enclosingEntry !== undefined || isInPlace}
            onPress={() => props.onChoose(path)}
            style={styles.confirmButton}
          />
          <IconButton
            variant="neutral"
            icon={FolderPlus}
            label={t('newDirectory')}
            onPress={() => setIsNaming(true)}
            style={styles.newDirectoryButton}
          />
        </Row>
      </Column>
      {isNaming && (
        <NameSheet
          entry={null}
          directoryPath={path}
          onSaved={(name) => {
            setPath(joinPath(path, name));
            props.onDirectoryCreated();
          }}
          onClose={() => setIsNaming(false)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xl },
  list: { marginHorizontal: -SPACING.md },
  emptyMessage: { paddingVertical: SPACING.xxxl },
  footer: { paddingTop: SPACING.sm },
  confirmButton: { flex: 1 },
  newDirectoryButton: { width: 52, height: 52 },
});
