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

/** Returns what selecting all of `category` selects, which omits one copy of each duplicate. */
export function listRemovableFiles(result: ScanResult, category: Category): FileEntry[] {
  return category === 'duplicates'
    ? result.duplicateGroups.flatMap((copies) => copies.slice(1))
    : listCategoryFiles(result, category);
}

export function getDefaultSelection(result: ScanResult): Set<string> {
  const files = [...result.junkFiles, ...listRemovableFiles(result, 'duplicates')];
  return new Set(files.map(({ path }) => path));
}

export function listRetainedCopies(
  copies: readonly FileEntry[],
  selectedPaths: ReadonlySet<string>,
): FileEntry[] {
  return copies.filter(({ path }) => !selectedPaths.has(path));
}
