import { waitForAll } from '../../../../lib/async';
import { createTimeSlicer } from '../../../../lib/async/time-slicer';
import { createDirectories, getParentPath, type ConflictResolver } from '../../../../lib/files';
import type { FileSystem } from '../../../../ports/file-system';
import { ArchiveError } from '../../domain/archive-error';
import { summarizeFiles, type ArchiveEntry, type EntryProblem } from '../../domain/archive-listing';
import { batchFiles } from './batches';
import { planExtraction, type ExtractionTarget } from './plan-extraction';
import {
  assertFreeSpace,
  getStagedFilePath,
  replaceErrorPath,
  runInStagingDirectory,
} from './staging-directory';
import type { EnginePorts, OpenedArchive, OperationOptions, WriteBytes } from './types';

export interface ExtractOptions extends OperationOptions {
  outputDirectory: string;
  /** A subset of the archive's entries, in their order. All of them when omitted. */
  entries?: ArchiveEntry[];
  password?: string;
  resolveConflict: ConflictResolver;
}

export interface ExtractionResult {
  extractedCount: number;
  /** The files that the user chose to skip. */
  skippedCount: number;
  problems: EntryProblem[];
}

interface Staging {
  fileSystem: FileSystem;
  targetByEntry: Map<ArchiveEntry, ExtractionTarget>;
  getStagedPath(entry: ArchiveEntry): string;
}

async function writeFile(
  fileSystem: FileSystem,
  path: string,
  writeContents: (writeBytes: WriteBytes) => Promise<void>,
): Promise<void> {
  const writer = await fileSystem.createWriter(path);
  try {
    await writeContents((bytes) => writer.writeBytes(bytes));
  } catch (error) {
    await writer.close().catch(() => undefined);
    throw error;
  }
  await writer.close();
}

/** Returns the problem when `error` affects one entry of a ZIP and the others are still readable. */
function toEntryProblem(error: unknown, { path }: ArchiveEntry): EntryProblem | null {
  const failure = error instanceof ArchiveError ? error.failure : null;
  switch (failure?.code) {
    case 'corrupt':
    case 'wrongPassword':
      return { path, reason: failure.code };
    case 'unsupported':
      return { path, reason: 'unsupported', feature: failure.feature };
    default:
      return null;
  }
}

/** Writes and verifies every planned file, and returns the problems of those that failed. */
async function stageFiles(
  { fileSystem, targetByEntry, getStagedPath }: Staging,
  archive: OpenedArchive,
  { password, signal, onProgress }: ExtractOptions,
): Promise<Map<ArchiveEntry, EntryProblem>> {
  const entries = [...targetByEntry.keys()];
  const { fileCount: totalCount, sizeBytes: totalBytes } = summarizeFiles(entries);
  const progress = { completedCount: 0, totalCount, completedBytes: 0, totalBytes };
  const problemByEntry = new Map<ArchiveEntry, EntryProblem>();
  let isPasswordConfirmed = false;

  await archive.readEntries(entries, { password, signal }, async (entry, copyContents) => {
    const stagedPath = getStagedPath(entry);
    let remainingBytes = entry.sizeBytes;
    try {
      await writeFile(fileSystem, stagedPath, (writeBytes) =>
        copyContents(async (bytes) => {
          await writeBytes(bytes);
          remainingBytes -= bytes.length;
          progress.completedBytes += bytes.length;
          onProgress?.({ ...progress });
        }),
      );
      // An empty entry decrypts correctly with any password that its header accepts.
      isPasswordConfirmed ||= entry.encryption !== null && entry.sizeBytes > 0;
    } catch (error) {
      const problem = archive.format === 'zip' ? toEntryProblem(error, entry) : null;
      if (problem === null || (problem.reason === 'wrongPassword' && !isPasswordConfirmed)) {
        throw replaceErrorPath(error, stagedPath, targetByEntry.get(entry)?.path ?? entry.path);
      }
      problemByEntry.set(entry, problem);
    }
    progress.completedBytes += remainingBytes;
    progress.completedCount += 1;
    onProgress?.({ ...progress });
  });
  return new Map([...problemByEntry].sort(([first], [second]) => first.index - second.index));
}

async function moveIntoPlace({ fileSystem, targetByEntry, getStagedPath }: Staging) {
  const yieldIfDue = createTimeSlicer();
  // Directories come first, so that failing to create one happens before any file is replaced.
  const directoryPaths = [...targetByEntry].map(([{ kind }, { path }]) =>
    kind === 'directory' ? path : getParentPath(path),
  );
  for (const directoryPath of new Set(directoryPaths)) {
    await createDirectories(fileSystem, directoryPath);
    await yieldIfDue();
  }
  const fileTargets = [...targetByEntry].filter(([{ kind }]) => kind === 'file');
  // A rename takes the same time whatever the size of the file.
  for (const batch of batchFiles(fileTargets, Infinity, () => 0)) {
    await waitForAll(
      batch.map(([entry, { path, replacesExisting }]) => {
        const stagedPath = getStagedPath(entry);
        return fileSystem
          .renameEntry(stagedPath, path, { overwrite: replacesExisting })
          .catch((error: unknown) => {
            throw replaceErrorPath(error, stagedPath, path);
          });
      }),
    );
    await yieldIfDue();
  }
}

/**
 * Nothing in `outputDirectory` changes until every file is written and verified. The renames that
 * follow cannot be cancelled, and if one fails, each file is either its old or its new version.
 */
export async function extractArchive(
  ports: EnginePorts,
  archive: OpenedArchive,
  options: ExtractOptions,
): Promise<ExtractionResult> {
  const { fileSystem } = ports;
  const { outputDirectory, entries = archive.entries } = options;
  const requested = summarizeFiles(entries);
  await assertFreeSpace(ports, outputDirectory, requested.sizeBytes);
  await archive.verifyPassword(entries, options);
  const targetByEntry = await planExtraction(fileSystem, entries, options);
  const plannedCount = summarizeFiles([...targetByEntry.keys()]).fileCount;

  return runInStagingDirectory(ports, outputDirectory, async (stagingDirectory) => {
    const getStagedPath = ({ index }: ArchiveEntry) => getStagedFilePath(stagingDirectory, index);
    const staging = { fileSystem, targetByEntry, getStagedPath };
    const problemByEntry = await stageFiles(staging, archive, options);
    for (const failedEntry of problemByEntry.keys()) {
      targetByEntry.delete(failedEntry);
    }
    options.signal?.throwIfAborted();
    await moveIntoPlace(staging);
    return {
      extractedCount: plannedCount - problemByEntry.size,
      skippedCount: requested.fileCount - plannedCount,
      problems: [...problemByEntry.values(), ...(options.entries ? [] : archive.rejectedEntries)],
    };
  });
}
