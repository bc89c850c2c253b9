import { usePreventRemove } from 'expo-router';
import { useMemo, useState } from 'react';

import type { ArchiveEntry } from '../domain/archive-listing';
import { collectEntries, listBrowserItems, type BrowserItem } from '../domain/browse-entries';

/** The open directory of an archive and the selection in it. Back undoes one, then the other. */
export function useArchiveBrowser(entries: ArchiveEntry[]) {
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

  usePreventRemove(selectedKeys.size > 0 || directoryNames.length > 0, () =>
    selectedKeys.size > 0 ? clearSelection() : openDirectory(directoryNames.slice(0, -1)),
  );

  return {
    directoryNames,
    items,
    selectedKeys,
    selectedEntries,
    openDirectory,
    clearSelection,
    selectAll: () => setSelectedKeys(new Set(items.map(({ key }) => key))),
    toggleItem({ key }: BrowserItem) {
      const keys = new Set(selectedKeys);
      if (!keys.delete(key)) {
        keys.add(key);
      }
      setSelectedKeys(keys);
    },
  };
}
