import {
  addTotals,
  getParentPath,
  sumFileSizes,
  ZERO_TOTALS,
  type OperationReport,
} from '../../../lib/files';
import type { FileEntry, FileSystem } from '../../../ports/file-system';
import type { SharedStorage } from '../../../ports/shared-storage';
import {
  assertUnchanged,
  FileRefusedError,
  toFileFailure,
  type OperationOptions,
} from '../../files';
import { isStagedFile } from '../domain/classify-file';
import { listRetainedCopies, type ScanResult } from '../domain/scan-result';

const COMPARED_RANGE_BYTES = 32 * 1024 * 1024;

interface Dependencies {
  fileSystem: FileSystem;
  sharedStorage: SharedStorage;
}

export interface DeleteSelectionOptions extends OperationOptions {
  result: ScanResult;
  selectedPaths: ReadonlySet<string>;
}

/** `retainedCopies` is null for a file that is not deleted as a duplicate. */
interface Deletion {
  file: FileEntry;
  retainedCopies: FileEntry[] | null;
}

function planDeletions({ result, selectedPaths }: DeleteSelectionOptions): Deletion[] {
  const isSelected = ({ path }: FileEntry) => selectedPaths.has(path);
  const duplicateDeletions = result.duplicateGroups.flatMap((copies) => {
    const unselectedCopies = listRetainedCopies(copies, selectedPaths);
    const retainedCopies = unselectedCopies.length > 0 ? unselectedCopies : copies.slice(0, 1);
    return copies.filter(isSelected).map((file) => ({ file, retainedCopies }));
  });
  const otherFiles = [...result.junkFiles, ...result.largeFiles].filter(isSelected);
  return [...otherFiles.map((file) => ({ file, retainedCopies: null })), ...duplicateDeletions];
}

/** Resolves only if `copy` is another file than `file`, and holds the same bytes right now. */
async function assertIdentical(
  { fileSystem, sharedStorage }: Dependencies,
  file: FileEntry,
  copy: FileEntry,
  signal: AbortSignal,
): Promise<void> {
  const [fileId, copyId] = await sharedStorage.getFileIds([file.path, copy.path]);
  if (fileId === null || copyId === null || fileId === copyId) {
    throw new FileRefusedError('unverifiedCopy', file.path);
  }
  for (let offset = 0; offset < file.sizeBytes; offset += COMPARED_RANGE_BYTES) {
    signal.throwIfAborted();
    const byteCount = Math.min(COMPARED_RANGE_BYTES, file.sizeBytes - offset);
    if (!(await sharedStorage.compareRange({ path: file.path, offset, byteCount }, copy.path))) {
      throw new FileRefusedError('unverifiedCopy', file.path);
    }
  }
  await assertUnchanged(fileSystem, copy);
}

async function assertCopyRetained(
  dependencies: Dependencies,
  file: FileEntry,
  retainedCopies: FileEntry[],
  signal: AbortSignal,
): Promise<void> {
  if (retainedCopies.includes(file)) {
    throw new FileRefusedError('lastCopy', file.path);
  }
  for (const copy of retainedCopies) {
    try {
      return await assertIdentical(dependencies, file, copy, signal);
    } catch {
      // The next copy may still be intact.
      signal.throwIfAborted();
    }
  }
  await assertUnchanged(dependencies.fileSystem, file);
  throw new FileRefusedError('unverifiedCopy', file.path);
}

/** `deleteEntry` refuses a directory that still holds a file, which then stays. */
async function deleteEmptyStagingDirectories({ fileSystem }: Dependencies, deletions: Deletion[]) {
  const stagedPaths = deletions.map(({ file }) => file.path).filter(isStagedFile);
  for (const directoryPath of new Set(stagedPaths.map(getParentPath))) {
    await fileSystem.deleteEntry(directoryPath).catch(() => undefined);
  }
}

/** Deletes the selected files of `result` that are unchanged since the scan. */
export async function deleteSelection(
  dependencies: Dependencies,
  options: DeleteSelectionOptions,
): Promise<OperationReport> {
  const { signal, onProgress } = options;
  const deletions = planDeletions(options);
  const total = sumFileSizes(deletions.map(({ file }) => file));
  const report: OperationReport = { completed: ZERO_TOTALS, failures: [], isCancelled: false };
  let processed = ZERO_TOTALS;

  for (const { file, retainedCopies } of deletions) {
    onProgress({ processed, total });
    const fileTotals = sumFileSizes([file]);
    try {
      signal.throwIfAborted();
      if (retainedCopies !== null) {
        await assertCopyRetained(dependencies, file, retainedCopies, signal);
      }
      await assertUnchanged(dependencies.fileSystem, file);
      await dependencies.fileSystem.deleteEntry(file.path);
      report.completed = addTotals(report.completed, fileTotals);
    } catch (error) {
      if (signal.aborted) {
        return { ...report, isCancelled: true };
      }
      report.failures.push(toFileFailure(file.path, error));
    }
    processed = addTotals(processed, fileTotals);
  }
  await deleteEmptyStagingDirectories(dependencies, deletions);
  return report;
}
