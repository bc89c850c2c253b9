import { useEffect, useState } from 'react';

import type { FileEntry } from '../../../ports/file-system';
import { useFilesService } from './use-files-service';

const DEBOUNCE_MS = 250;
const NO_MATCHES: FileEntry[] = [];

interface SearchRequest {
  directoryPath: string;
  query: string;
  showsHiddenEntries: boolean;
  /** A new reference repeats the search, which keeps the old matches until it has new ones. */
  listing: unknown;
}

/** Returns the matches as they arrive. A blank `query` searches nothing. */
export function useSearch({ directoryPath, query, showsHiddenEntries, listing }: SearchRequest) {
  const files = useFilesService();
  const [result, setResult] = useState({ query: '', matches: NO_MATCHES, isComplete: true });

  useEffect(() => {
    if (query === '') {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    async function runSearch() {
      let matches = NO_MATCHES;
      function onProgress(newMatches: FileEntry[]) {
        matches = newMatches;
        setResult({ query, matches, isComplete: false });
      }
      // The search skips unreadable directories, so it rejects only when aborted.
      await files
        .searchEntries({ directoryPath, query, showsHiddenEntries, signal, onProgress })
        .catch(() => undefined);
      if (!signal.aborted) {
        setResult({ query, matches, isComplete: true });
      }
    }
    const timer = setTimeout(runSearch, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [files, directoryPath, query, showsHiddenEntries, listing]);

  return result.query === query ? result : { matches: NO_MATCHES, isComplete: false };
}
