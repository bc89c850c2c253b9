import { useIsFocused, usePreventRemove } from 'expo-router';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  GroupedList,
  IconButton,
  NavigationHeader,
  Row,
  Screen,
  SearchField,
  SPACING,
  Text,
  useObservableValue,
} from '../../../ui';
import { AllFilesGate } from '../../../ui/files/all-files-gate';
import { Breadcrumbs } from '../components/breadcrumbs';
import { DirectoryPlaceholder } from '../components/directory-placeholder';
import { EntryRow } from '../components/entry-row';
import { SelectionActions } from '../components/selection-actions';
import { SelectionHeader } from '../components/selection-header';
import { SortButton } from '../components/sort-button';
import { arrangeEntries } from '../domain/listing-options';
import { useDirectory, useGetDirectoryLabel } from '../hooks/use-directory';
import { useEntryNavigation } from '../hooks/use-entry-navigation';
import { useEntryOperations } from '../hooks/use-entry-operations';
import { useFilesService } from '../hooks/use-files-service';
import { useSearch } from '../hooks/use-search';
import { useSelection } from '../hooks/use-selection';
import { MAX_SEARCH_RESULT_COUNT } from '../services/search-entries';

function SearchStatus({ isSearching, matchCount }: { isSearching: boolean; matchCount: number }) {
  const { t } = useTranslation('files');
  const isTruncated = matchCount === MAX_SEARCH_RESULT_COUNT;
  const summary = isTruncated ? t('search.truncated') : t('search.count', { count: matchCount });
  return (
    <Text aria-live="polite" variant="subhead" color="textSecondary" style={styles.searchStatus}>
      {isSearching ? t('search.running') : summary}
    </Text>
  );
}

function DirectoryBrowser({ path }: { path: string }) {
  const { t } = useTranslation('files');
  const { listingOptions } = useFilesService();
  const options = useObservableValue(listingOptions);
  const { state, refresh } = useDirectory(path);
  const listing = state.status === 'loaded' ? state.value : undefined;
  const directoryLabel = useGetDirectoryLabel()(path, listing?.volume);

  const [queryText, setQueryText] = useState('');
  const query = listing ? queryText.trim() : '';
  const search = useSearch({ ...options, directoryPath: path, query, listing });
  const isSearching = query !== '' && !search.isComplete;
  const unsortedEntries = query === '' ? listing?.entries : search.matches;
  const entries = useMemo(
    () => arrangeEntries(unsortedEntries ?? [], options),
    [unsortedEntries, options],
  );

  const selection = useSelection(entries);
  const { selectedPaths, selectedEntries, toggleEntry, endSelection } = selection;
  const { openDirectory, openEntry } = useEntryNavigation();
  const operations = useEntryOperations(path, () => {
    endSelection();
    refresh();
  });
  const isBusy = operations.progressPanel !== null;

  // Back ends the selection, then the search, and only then leaves; it waits for an operation.
  usePreventRemove(useIsFocused() && (isBusy || selectedPaths !== null || query !== ''), () => {
    if (!isBusy) {
      return selectedPaths === null ? setQueryText('') : endSelection();
    }
  });

  const header = selectedPaths ? (
    <SelectionHeader {...selection} onToggleAll={selection.toggleAll} onClose={endSelection} />
  ) : (
    <NavigationHeader
      title={directoryLabel}
      actions={
        listing && (
          <>
            {entries.length > 0 && (
              <IconButton
                icon={ListChecks}
                label={t('selection.start')}
                onPress={selection.startSelection}
              />
            )}
            <IconButton
              icon={FolderPlus}
              label={t('newDirectory')}
              onPress={() => operations.askForName(null)}
            />
          </>
        )
      }
    />
  );
  const actionBar = selectedEntries.length > 0 && (
    <SelectionActions
      entries={selectedEntries}
      directoryPath={path}
      operations={operations}
      onEndSelection={endSelection}
    />
  );

  return (
    <Screen isScrollable={false} footer={operations.progressPanel ?? actionBar}>
      <Column isFlexible aria-disabled={isBusy} style={isBusy && styles.inert}>
        {header}
        {state.status !== 'failed' && (
          <Column style={styles.controls}>
            <SearchField
              label={listing ? t('search.label', { name: directoryLabel }) : t('search.plainLabel')}
              query={queryText}
              onChangeQuery={setQueryText}
            />
            <Row gap={SPACING.md} justify="flex-end" style={styles.locationRow}>
              {query !== '' && (
                <SearchStatus isSearching={isSearching} matchCount={entries.length} />
              )}
              {query === '' && listing && (
                <Breadcrumbs volume={listing.volume} path={path} onOpen={openDirectory} />
              )}
              <SortButton />
            </Row>
          </Column>
        )}
        <GroupedList
          key={`${options.sortOrder}:${query}`}
          sections={[{ id: path, items: entries }]}
          getItemKey={(entry) => entry.path}
          renderItem={(entry) => (
            <EntryRow
              entry={entry}
              directoryPath={path}
              isSelected={selectedPaths?.has(entry.path)}
              onPress={selectedPaths ? toggleEntry : openEntry}
              onLongPress={toggleEntry}
            />
          )}
          ListEmptyComponent={
            <DirectoryPlaceholder
              state={state}
              query={query}
              isSearching={isSearching}
              onRetry={refresh}
              onCreateDirectory={() => operations.askForName(null)}
              onShowHiddenEntries={() =>
                listingOptions.setValue({ ...options, showsHiddenEntries: true })
              }
            />
          }
        />
      </Column>
      {operations.overlays}
    </Screen>
  );
}

export function DirectoryScreen({ path }: { path: string }) {
  const title = useGetDirectoryLabel()(path);
  return (
    <AllFilesGate title={title} tool="files" permission={useFilesService().permission}>
      <DirectoryBrowser key={path} path={path} />
    </AllFilesGate>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none', opacity: 0.6 },
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: 2, gap: 2 },
  locationRow: { paddingHorizontal: SPACING.xs },
  searchStatus: { flex: 1 },
});
