import { useMemo, useState } from 'react';

import { toggleMember } from '../../../lib/sets/toggle-member';
import type { FileEntry } from '../../../ports/file-system';

/** Only the `visibleEntries` count as selected, so an action never reaches a row that is hidden. */
export function useSelection(visibleEntries: FileEntry[]) {
  const [selectedPaths, setSelectedPaths] = useState<ReadonlySet<string> | null>(null);
  const selectedEntries = useMemo(
    () => (selectedPaths ? visibleEntries.filter(({ path }) => selectedPaths.has(path)) : []),
    [visibleEntries, selectedPaths],
  );
  const isAllSelected =
    selectedEntries.length > 0 && selectedEntries.length === visibleEntries.length;

  function toggleEntry({ path }: FileEntry) {
    setSelectedPaths((paths) => toggleMember(paths ?? [], path));
  }

  return {
    /** Null outside selection mode. */
    selectedPaths,
    selectedEntries,
    isAllSelected,
    toggleEntry,
    toggleAll: () =>
      setSelectedPaths(new Set(isAllSelected ? [] : visibleEntries.map(({ path }) => path))),
    startSelection: () => setSelectedPaths(new Set()),
    endSelection: () => setSelectedPaths(null),
  };
}
