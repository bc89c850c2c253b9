import {
  addTotals,
  ZERO_TOTALS,
  type ConflictResolver,
  type FileTotals,
  type OperationReport,
} from '../../../lib/files';
import { FileSystemError, type FileEntry } from '../../../ports/file-system';
import { findEnclosingEntry, findVolume, removeNestedEntries } from '../domain/locations';
import { chooseTarget } from './choose-target';
import { copyFile } from './copy-file';
import { assertUnchanged, requireEntry, toFileFailure } from './file-checks';
import type { FileDependencies, OperationOptions } from './operation-types';
import { measureEntries } from './walk-tree';

export type TransferMode = 'copy' | 'move';

export interface TransferOptions extends OperationOptions {
  mode: TransferMode;
  entries: readonly FileEntry[];
  targetDirectory: string;
  resolveConflict: ConflictResolver;
}

interface Transfer extends FileDependencies, TransferOptions {
  report: OperationReport;
  isStopped: boolean;
  addProgress(totals: FileTotals): void;
}

interface Target {
  path: string;
  overwrite: boolean;
}

function recordCompletion({ report, addProgress }: Transfer, { sizeBytes }: FileEntry): void {
  report.completed = addTotals(report.completed, { fileCount: 1, sizeBytes });
  addProgress({ fileCount: 1, sizeBytes: 0 });
}

/** Returns false when `target` is on another volume. */
async function tryRename({ fileSystem }: Transfer, source: FileEntry, target: Target) {
  try {
    await fileSystem.renameEntry(source.path, target.path, { overwrite: target.overwrite });
    return true;
  } catch (error) {
    if (error instanceof FileSystemError && error.code === 'crossVolume') {
      return false;
    }
    throw error;
  }
}

async function transferFile(transfer: Transfer, source: FileEntry, target: Target) {
  await copyFile(transfer, source, target.path, {
    overwrite: target.overwrite,
    signal: transfer.signal,
    onBytesCopied: (sizeBytes) => transfer.addProgress({ fileCount: 0, sizeBytes }),
  });
  if (transfer.mode === 'move') {
    // Syncs the rename too; after a power loss the only copy must not have a temporary name.
    await transfer.sharedStorage.finishCopy(target.path, source.modifiedAtMs);
    await assertUnchanged(transfer.fileSystem, source);
    await transfer.fileSystem.deleteEntry(source.path);
  }
  recordCompletion(transfer, source);
}

async function transferDirectory(transfer: Transfer, source: FileEntry, target: Target) {
  const { fileSystem } = transfer;
  const isEmpty = async (path: string) => (await fileSystem.listDirectory(path)).length === 0;
  const children = await fileSystem.listDirectory(source.path);
  if (!target.overwrite) {
    await fileSystem.createDirectory(target.path);
  }
  for (const child of children) {
    await transferEntry(transfer, child.path, target.path);
  }

  const isTargetUnused = !target.overwrite && children.length > 0 && (await isEmpty(target.path));
  if (isTargetUnused) {
    await fileSystem.deleteEntry(target.path);
  } else if (transfer.mode === 'move' && (await isEmpty(source.path))) {
    await fileSystem.deleteEntry(source.path);
  }
  if (children.length === 0) {
    recordCompletion(transfer, source);
  }
}

/** Records a failure instead of rejecting, so that the other entries are still transferred. */
async function transferEntry(transfer: Transfer, sourcePath: string, directoryPath: string) {
  const { report, signal } = transfer;
  if (transfer.isStopped) {
    return;
  }
  try {
    signal.throwIfAborted();
    const source = await requireEntry(transfer.fileSystem, sourcePath);
    const choice = await chooseTarget(transfer, source, directoryPath, transfer);
    if (choice.action === 'cancel') {
      report.isCancelled = true;
      transfer.isStopped = true;
    }
    if (choice.action === 'cancel' || choice.action === 'skip') {
      return;
    }

    const target = { path: choice.path, overwrite: choice.action === 'overwrite' };
    const isMerge = source.kind === 'directory' && target.overwrite;
    if (transfer.mode === 'move' && !isMerge && (await tryRename(transfer, source, target))) {
      recordCompletion(transfer, source);
    } else if (source.kind === 'directory') {
      await transferDirectory(transfer, source, target);
    } else {
      await transferFile(transfer, source, target);
    }
  } catch (error) {
    if (signal.aborted) {
      report.isCancelled = true;
      transfer.isStopped = true;
    } else {
      const failure = toFileFailure(sourcePath, error);
      report.failures.push(failure);
      transfer.isStopped ||= failure.reason === 'diskFull';
    }
  }
}

/** A move within a volume is a rename, so its source is not worth traversing. */
async function measureSources(
  { sharedStorage }: FileDependencies,
  entries: FileEntry[],
  { mode, targetDirectory, signal }: TransferOptions,
) {
  const volumes = await sharedStorage.listVolumes();
  const targetVolume = findVolume(volumes, targetDirectory);
  const sources: { path: string; totals: FileTotals }[] = [];
  for (const entry of entries) {
    const isRename = mode === 'move' && findVolume(volumes, entry.path) === targetVolume;
    const totals = isRename
      ? { fileCount: 1, sizeBytes: 0 }
      : await measureEntries(sharedStorage, [entry], signal);
    sources.push({ path: entry.path, totals });
  }
  return sources;
}

/**
 * Copies or moves `entries` into `targetDirectory`. A cancellation or a full disk ends the
 * transfer; the files transferred until then stay in the target, and the others in the source.
 */
export async function transferEntries(
  dependencies: FileDependencies,
  options: TransferOptions,
): Promise<OperationReport> {
  const { targetDirectory, onProgress } = options;
  const entries = removeNestedEntries(options.entries);
  const enclosingEntry = findEnclosingEntry(entries, targetDirectory);
  if (enclosingEntry !== undefined) {
    throw new RangeError(
      `targetDirectory "${targetDirectory}" is within the source "${enclosingEntry.path}"`,
    );
  }
  await requireEntry(dependencies.fileSystem, targetDirectory);

  const sources = await measureSources(dependencies, entries, options);
  const total = sources.map(({ totals }) => totals).reduce(addTotals, ZERO_TOTALS);
  let processed = ZERO_TOTALS;
  const transfer: Transfer = {
    ...dependencies,
    ...options,
    report: { completed: ZERO_TOTALS, failures: [], isCancelled: false },
    isStopped: false,
    addProgress(totals) {
      processed = addTotals(processed, totals);
      onProgress({ processed, total });
    },
  };

  for (const { path, totals } of sources) {
    onProgress({ processed, total });
    // Skipped and failed files report no progress of their own.
    const processedAfterSource = addTotals(processed, totals);
    await transferEntry(transfer, path, targetDirectory);
    processed = processedAfterSource;
  }
  return transfer.report;
}
