import { splitIntoBatches } from '../../../../lib/async';
import { createTimeSlicer } from '../../../../lib/async/time-slicer';
import { createDirectories, getParentPath, type ConflictResolver } from '../../../../lib/files';
import { FileSystemError } from '../../../../ports/file-system';
import { summarizeFiles, type ArchiveEntry, type EntryProblem } from '../../domain/archive-listing';
import { planExtraction, type ExtractionTarget } from './plan-extraction';
import { stageFiles } from './stage-files';
import {
  assertFreeSpace,
  deleteAbandonedStaging,
  getStagedFilePath,
  replaceErrorPath,
  runInStagingDirectory,
} from './staging-directory';
import type { EnginePorts, OpenedArchive, OperationOptions } from './types';

/** A rename takes the same time whatever the size of the file. */
const RENAME_BATCH_LIMITS = { maxLength: 256, maxBytes: Infinity };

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
  stagingDirectory: string;
  targetByEntry: Map<ArchiveEntry, ExtractionTarget>;
}

async function moveIntoPlace(
  { fileSystem, fileBatchWriter }: EnginePorts,
  { stagingDirectory, targetByEntry }: Staging,
) {
  const yieldIfDue = createTimeSlicer();
  // Directories come first, so that failing to create one happens before any file is replaced.
  const directoryPaths = [...targetByEntry].map(([{ kind }, { path }]) =>
    kind === 'directory' ? path : getParentPath(path),
  );
  for (const directoryPath of new Set(directoryPaths)) {
    await createDirectories(fileSystem, directoryPath);
    await yieldIfDue();
  }
  const renames = [...targetByEntry]
    .filter(([{ kind }]) => kind === 'file')
    .map(([{ index }, { path, replacesExisting }]) => ({
      sourcePath: getStagedFilePath(stagingDirectory, index),
      targetPath: path,
      overwrite: replacesExisting,
    }));
  for (const batch of splitIntoBatches(renames, RENAME_BATCH_LIMITS, () => 0)) {
    await fileBatchWriter.renameFiles(batch);
  }
}

/** Makes a `FileSystemError` of a staged file name the target of that file. */
function replaceStagedPath(error: unknown, { stagingDirectory, targetByEntry }: Staging): unknown {
  for (const [{ index }, { path }] of targetByEntry) {
    const stagedPath = getStagedFilePath(stagingDirectory, index);
    if (error instanceof FileSystemError && error.path === stagedPath) {
      return replaceErrorPath(error, stagedPath, path);
    }
  }
  return error;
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
  await deleteAbandonedStaging(ports, outputDirectory);
  await assertFreeSpace(ports, outputDirectory, requested.sizeBytes);
  await archive.verifyPassword(entries, options);
  const targetByEntry = await planExtraction(fileSystem, entries, options);
  const plannedEntries = [...targetByEntry.keys()];
  const plannedCount = summarizeFiles(plannedEntries).fileCount;

  return runInStagingDirectory(ports, outputDirectory, async (stagingDirectory) => {
    const staging = { stagingDirectory, targetByEntry };
    try {
      const problemByEntry = await stageFiles(ports, archive, {
        ...options,
        entries: plannedEntries,
        stagingDirectory,
      });
      for (const failedEntry of problemByEntry.keys()) {
        targetByEntry.delete(failedEntry);
      }
      options.signal?.throwIfAborted();
      await moveIntoPlace(ports, staging);
      return {
        extractedCount: plannedCount - problemByEntry.size,
        skippedCount: requested.fileCount - plannedCount,
        problems: [...problemByEntry.values(), ...(options.entries ? [] : archive.rejectedEntries)],
      };
    } catch (error) {
      throw replaceStagedPath(error, staging);
    }
  });
}
