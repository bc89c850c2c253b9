import { createSearchMatcher, normalizeSearchText } from '../../../lib/text';
import type { FileEntry } from '../../../ports/file-system';
import type { SharedStorage } from '../../../ports/shared-storage';
import { isHiddenName } from '../domain/listing-options';
import { walkTree } from './walk-tree';

export const MAX_SEARCH_RESULT_COUNT = 1000;

export interface SearchOptions {
  directoryPath: string;
  query: string;
  showsHiddenEntries: boolean;
  signal: AbortSignal;
  /** Receives all matches so far, each time there are more. */
  onProgress: (matches: FileEntry[]) => void;
}

/** Returns the entries below `directoryPath` whose names contain every word of `query`. */
export async function searchEntries(
  sharedStorage: Pick<SharedStorage, 'listDirectories'>,
  { directoryPath, query, showsHiddenEntries, signal, onProgress }: SearchOptions,
): Promise<FileEntry[]> {
  const isMatch = createSearchMatcher(query);
  let matches: FileEntry[] = [];
  await walkTree(sharedStorage, [directoryPath], {
    signal,
    visitEntries(entries) {
      if (matches.length === MAX_SEARCH_RESULT_COUNT) {
        return [];
      }
      const visibleEntries = entries.filter(
        ({ name }) => showsHiddenEntries || !isHiddenName(name),
      );
      const newMatches = visibleEntries.filter(({ name }) => isMatch(normalizeSearchText(name)));
      if (newMatches.length > 0) {
        matches = matches.concat(newMatches).slice(0, MAX_SEARCH_RESULT_COUNT);
        onProgress(matches);
      }
      return visibleEntries;
    },
  });
  return matches;
}
