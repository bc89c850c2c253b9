import { addTotals, ZERO_TOTALS, type FileTotals, type OperationReport } from '../../../lib/files';
import type { FileEntry, FileSystem } from '../../../ports/file-system';
import { removeNestedEntries } from '../domain/locations';
import { FileRefusedError, requireEntry, toFileFailure } from './file-checks';
import type { OperationOptions } from './operation-types';

export interface DeleteOptions extends OperationOptions {
  entries: readonly FileEntry[];
  /** The measurement that the user confirmed, for progress. */
  total: FileTotals;
}

/** Deletes `entries` and everything below them without following links. */
export async function deleteEntries(
  fileSystem: FileSystem,
  { entries, total, signal, onProgress }: DeleteOptions,
): Promise<OperationReport> {
  const report: OperationReport = { completed: ZERO_TOTALS, failures: [], isCancelled: false };

  /** Returns true when `entry` no longer exists. */
  async function deleteEntry(entry: FileEntry): Promise<boolean> {
    if (signal.aborted) {
      report.isCancelled = true;
      return false;
    }
    try {
      if (entry.kind === 'directory' && !(await deleteChildren(entry.path))) {
        return false;
      }
      await fileSystem.deleteEntry(entry.path);
    } catch (error) {
      const failure = toFileFailure(entry.path, error);
      report.failures.push(failure);
      return failure.reason === 'notFound';
    }
    if (entry.kind !== 'directory') {
      report.completed = addTotals(report.completed, { fileCount: 1, sizeBytes: entry.sizeBytes });
      onProgress({ processed: report.completed, total });
    }
    return true;
  }

  async function deleteChildren(directoryPath: string): Promise<boolean> {
    // A link that took the directory's place after the listing must not be followed.
    if ((await requireEntry(fileSystem, directoryPath)).kind !== 'directory') {
      throw new FileRefusedError('changed', directoryPath);
    }
    let isEmpty = true;
    for (const child of await fileSystem.listDirectory(directoryPath)) {
      isEmpty = (await deleteEntry(child)) && isEmpty;
    }
    return isEmpty;
  }

  for (const entry of removeNestedEntries(entries)) {
    await deleteEntry(entry);
  }
  return report;
}
