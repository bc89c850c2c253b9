import { splitSearchWords } from './search.ts';

/**
 * Searches a long list as `createSearchMatcher` does. The texts are joined into one string, so that
 * a native scan skips the items without the query's longest word. `getNormalizedText` returns the
 * output of `normalizeSearchText`.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getNormalizedText: (item: Item) => string,
) {
  const texts = items.map(getNormalizedText);
  // No word contains the separator, so no match spans two items.
  const joinedText = texts.join('\n');
  const startOffsets = new Uint32Array(texts.length + 1);
  texts.forEach((text, index) => {
    startOffsets[index + 1] = getStartOffset(index) + text.length + 1;
  });

  function getStartOffset(itemIndex: number): number {
    return startOffsets[itemIndex] ?? Infinity;
  }

  /** Returns the items that contain every word of `query`, in their order. */
  function findItems(query: string): readonly Item[] {
    const [longestWord, ...otherWords] = splitSearchWords(query).sort(
      (first, second) => second.length - first.length,
    );
    if (longestWord === undefined) {
      return items;
    }
    const matches: Item[] = [];
    let itemIndex = 0;
    let matchOffset = joinedText.indexOf(longestWord);
    while (matchOffset !== -1) {
      while (getStartOffset(itemIndex + 1) <= matchOffset) {
        itemIndex += 1;
      }
      const endOffset = getStartOffset(itemIndex + 1);
      const text = joinedText.slice(getStartOffset(itemIndex), endOffset);
      if (otherWords.every((word) => text.includes(word))) {
        matches.push(items[itemIndex] as Item);
      }
      matchOffset = joinedText.indexOf(longestWord, endOffset);
    }
    return matches;
  }

  return { findItems };
}
