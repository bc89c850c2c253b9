import { sortByName } from '../../../lib/files/index.ts';
import type { FileEntry } from '../../../ports/file-system.ts';

/**
 * Sorts by ascending `getRank`, and entries of equal rank by name. A typed array sorts natively,
 * without the comparator calls that an interpreter spends most of a sort in.
 */
export function sortByRank(
  entries: readonly FileEntry[],
  getRank: (entry: FileEntry) => number,
): FileEntry[] {
  const nextIndexByRank = new Map<number, number>();
  const tiedRanks = new Set<number>();
  new Float64Array(entries.map(getRank)).sort().forEach((rank, index, sortedRanks) => {
    if (rank === sortedRanks[index - 1]) {
      tiedRanks.add(rank);
    } else {
      nextIndexByRank.set(rank, index);
    }
  });

  const sortedEntries = [...entries];
  const tiedEntries: FileEntry[] = [];
  for (const entry of entries) {
    const rank = getRank(entry);
    if (tiedRanks.has(rank)) {
      tiedEntries.push(entry);
    } else {
      sortedEntries[nextIndexByRank.get(rank) ?? 0] = entry;
    }
  }
  for (const entry of sortByName(tiedEntries)) {
    const rank = getRank(entry);
    const index = nextIndexByRank.get(rank) ?? 0;
    sortedEntries[index] = entry;
    nextIndexByRank.set(rank, index + 1);
  }
  return sortedEntries;
}
