import { normalizeSearchText } from '../text/index.ts';

/** No name contains it, and it sorts before every other character. */
const SEPARATOR = '\0';

/** Makes `2` sort before `10`. The leading `0` keeps numbers between punctuation and letters. */
function prefixDigitCount(_match: string, digits: string): string {
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

/**
 * Folds letters and digits as search does, and compares numbers by value. An interpreter spends most
 * of a sort in comparator calls, so this sorts precomputed keys natively.
 */
export function sortByName<Entry extends { name: string }>(entries: readonly Entry[]): Entry[] {
  // Folding all names as one text saves several native calls per name.
  const nameKeys = normalizeSearchText(entries.map(({ name }) => name).join(SEPARATOR))
    .replace(/0*(\d+)/g, prefixDigitCount)
    .split(SEPARATOR);
  return entries
    .map((_, index) => `${nameKeys[index]}${SEPARATOR}${index}`)
    .sort()
    .map((key) => entries[Number(key.slice(key.lastIndexOf(SEPARATOR) + 1))] as Entry);
}
