import type { FileEntry } from '../../../ports/file-system.ts';

export const CATEGORIES = ['junk', 'duplicates', 'large'] as const;
export type Category = (typeof CATEGORIES)[number];

/** A file appears at most once, so deleting a large file never removes a retained duplicate. */
export interface ScanResult {
  junkFiles: FileEntry[];
  /** The first file of each group is the copy to retain by default. */
  duplicateGroups: FileEntry[][];
  largeFiles: FileEntry[];
  unreadableDirectoryCount: number;
}

export function listCategoryFiles(result: ScanResult, category: Category): FileEntry[] {
  if (category === 'duplicates') {
    return result.duplicateGroups.flat();
  }
  return category === 'junk' ? result.junkFiles : result.largeFiles;
}

/**
 * Returns what selecting all of `category` selects. That omits one copy of each duplicate: the first
 * one outside `selectedPaths`, so that the user's choice of copy stands.
 */
export function listRemovableFiles(
  result: ScanResult,
  category: Category,
  selectedPaths: ReadonlySet<string>,
): FileEntry[] {
  if (category !== 'duplicates') {
    return listCategoryFiles(result, category);
  }
  return result.duplicateGroups.flatMap((copies) => {
    const [retainedCopy = copies[0]] = listRetainedCopies(copies, selectedPaths);
    return copies.filter((copy) => copy !== retainedCopy);
  });
}

export function getDefaultSelection(result: ScanResult): Set<string> {
  const files = [...result.junkFiles, ...listRemovableFiles(result, 'duplicates', new Set())];
  return new Set(files.map(({ path }) => path));
}

export function listRetainedCopies(
  copies: readonly FileEntry[],
  selectedPaths: ReadonlySet<string>,
): FileEntry[] {
  return copies.filter(({ path }) => !selectedPaths.has(path));
}
