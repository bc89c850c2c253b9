// An interpreter spends most of a sort in its n log n comparator calls, so these sort precomputed
// keys natively instead.
import { normalizeSearchText } from '../../../lib/text/index.ts';
import type { FileEntry } from '../../../ports/file-system.ts';

/** No name contains it, and it sorts before every other character. */
const SEPARATOR = '\0';

/** Makes `2` sort before `10`. The leading `0` keeps numbers between punctuation and letters. */
function prefixDigitCount(_match: string, digits: string): string {
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

/** Folds letters and digits as search does, and compares numbers by value. */
export function sortByName(entries: readonly FileEntry[]): FileEntry[] {
  // Folding all names as one text saves several native calls per name.
  const nameKeys = normalizeSearchText(entries.map(({ name }) => name).join(SEPARATOR))
    .replace(/0*(\d+)/g, prefixDigitCount)
    .split(SEPARATOR);
  return entries
    .map((_, index) => `${nameKeys[index]}${SEPARATOR}${index}`)
    .sort()
    .map((key) => entries[Number(key.slice(key.lastIndexOf(SEPARATOR) + 1))] as FileEntry);
}

/** Sorts by ascending `getRank`, and entries of equal rank by name. */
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
