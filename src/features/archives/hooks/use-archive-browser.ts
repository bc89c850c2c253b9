import { usePreventRemove } from 'expo-router';
import { useMemo, useState } from 'react';

import { toggleMember } from '../../../lib/sets/toggle-member';
import type { ArchiveEntry } from '../domain/archive-listing';
import { collectEntries, listBrowserItems, type BrowserItem } from '../domain/browse-entries';

/** The open directory of an archive and the selection in it. Back undoes one, then the other. */
export function useArchiveBrowser(
  entries: ArchiveEntry[],
  { isExtracting }: { isExtracting: boolean },
) {
  const [directoryNames, setDirectoryNames] = useState<string[]>([]);
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set());
  const items = useMemo(() => listBrowserItems(entries, directoryNames), [entries, directoryNames]);
  const selectedEntries = useMemo(
    () => collectEntries(items.filter(({ key }) => selectedKeys.has(key))),
    [items, selectedKeys],
  );
  const clearSelection = () => setSelectedKeys(new Set());

  function openDirectory(names: string[]) {
    clearSelection();
    setDirectoryNames(names);
  }

  // Leaving would abort an extraction, so Back waits until it ends or is cancelled.
  usePreventRemove(isExtracting || selectedKeys.size > 0 || directoryNames.length > 0, () => {
    if (!isExtracting) {
      return selectedKeys.size > 0 ? clearSelection() : openDirectory(directoryNames.slice(0, -1));
    }
  });

  return {
    directoryNames,
    items,
    selectedKeys,
    selectedEntries,
    openDirectory,
    clearSelection,
    selectAll: () => setSelectedKeys(new Set(items.map(({ key }) => key))),
    toggleItem: ({ key }: BrowserItem) => setSelectedKeys(toggleMember(selectedKeys, key)),
  };
}
