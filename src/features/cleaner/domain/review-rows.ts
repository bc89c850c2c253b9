import type { FileEntry } from '../../../ports/file-system.ts';
import { CATEGORIES, listCategoryFiles, type Category, type ScanResult } from './scan-result.ts';

type RowContent =
  | { type: 'category' }
  | { type: 'copies'; copies: FileEntry[] }
  /** `copies` is the file's duplicate group, if it has one. */
  | { type: 'file'; file: FileEntry; copies?: FileEntry[] };

export type ReviewRow = RowContent & { key: string; category: Category; isLast: boolean };

function listFileRows(result: ScanResult, category: Category): (RowContent & { key: string })[] {
  if (category !== 'duplicates') {
    return listCategoryFiles(result, category).map((file) => ({
      type: 'file',
      key: file.path,
      file,
    }));
  }
  return result.duplicateGroups.flatMap((copies, groupIndex) => [
    { type: 'copies' as const, key: `copies:${groupIndex}`, copies },
    ...copies.map((file) => ({ type: 'file' as const, key: file.path, file, copies })),
  ]);
}

/** Flattens the categories that have files into the rows of one virtualized list. */
export function listReviewRows(
  result: ScanResult,
  expandedCategories: readonly Category[],
): ReviewRow[] {
  return CATEGORIES.filter((category) => listCategoryFiles(result, category).length > 0).flatMap(
    (category) => {
      const fileRows = expandedCategories.includes(category) ? listFileRows(result, category) : [];
      return [{ type: 'category' as const, key: category }, ...fileRows].map((row, index) => ({
        ...row,
        category,
        isLast: index === fileRows.length,
      }));
    },
  );
}
