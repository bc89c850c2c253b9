import type { FileErrorCode } from '../../ports/file-system.ts';

/** One item that an operation left as it was. */
export interface FileFailure {
  path: string;
  reason: FileErrorCode | 'changed' | 'link' | 'lastCopy' | 'unverifiedCopy';
}

export interface FileTotals {
  fileCount: number;
  sizeBytes: number;
}

export interface FileProgress {
  processed: FileTotals;
  total: FileTotals;
}

export interface OperationReport {
  /** What was copied, moved or deleted. A directory that was renamed counts as one file. */
  completed: FileTotals;
  failures: FileFailure[];
  isCancelled: boolean;
}

export const ZERO_TOTALS: FileTotals = { fileCount: 0, sizeBytes: 0 };

export function addTotals(first: FileTotals, second: FileTotals): FileTotals {
  return {
    fileCount: first.fileCount + second.fileCount,
    sizeBytes: first.sizeBytes + second.sizeBytes,
  };
}

export function sumFileSizes(files: readonly { sizeBytes: number }[]): FileTotals {
  return {
    fileCount: files.length,
    sizeBytes: files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
  };
}
