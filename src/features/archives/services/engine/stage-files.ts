import { ArchiveError } from '../../domain/archive-error';
import { summarizeFiles, type ArchiveEntry, type EntryProblem } from '../../domain/archive-listing';
import { getStagedFilePath } from './staging-directory';
import type {
  DecodedEntry,
  EnginePorts,
  EntryVisitor,
  OpenedArchive,
  OperationOptions,
  ReadOptions,
} from './types';
import { writeFile } from './write-files';

interface StageOptions extends ReadOptions, OperationOptions {
  entries: ArchiveEntry[];
  stagingDirectory: string;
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

/** Writes and verifies every file of `entries`, and returns the problems of those that failed. */
export async function stageFiles(
  { fileSystem, fileBatchWriter }: EnginePorts,
  archive: OpenedArchive,
  { entries, stagingDirectory, password, signal, onProgress }: StageOptions,
): Promise<Map<ArchiveEntry, EntryProblem>> {
  const { fileCount: totalCount, sizeBytes: totalBytes } = summarizeFiles(entries);
  const progress = { completedCount: 0, totalCount, completedBytes: 0, totalBytes };
  const problemByEntry = new Map<ArchiveEntry, EntryProblem>();
  let isPasswordConfirmed = false;

  function addProgress(fileCount: number, byteCount: number) {
    progress.completedCount += fileCount;
    progress.completedBytes += byteCount;
    onProgress?.({ ...progress });
  }

  const stageStream: EntryVisitor = async (entry, copyContents) => {
    let remainingBytes = entry.sizeBytes;
    try {
      await writeFile(fileSystem, getStagedFilePath(stagingDirectory, entry.index), (writeBytes) =>
        copyContents(async (bytes) => {
          await writeBytes(bytes);
          remainingBytes -= bytes.length;
          addProgress(0, bytes.length);
        }),
      );
      // An empty entry decrypts correctly with any password that its header accepts.
      isPasswordConfirmed ||= entry.encryption !== null && entry.sizeBytes > 0;
    } catch (error) {
      const problem = archive.format === 'zip' ? toEntryProblem(error, entry) : null;
      if (problem === null || (problem.reason === 'wrongPassword' && !isPasswordConfirmed)) {
        throw error;
      }
      problemByEntry.set(entry, problem);
    }
    addProgress(1, remainingBytes);
  };

  async function stageBatch(batch: DecodedEntry[]) {
    const files = [];
    for (const { entry, bytes } of batch) {
      if (bytes === null) {
        problemByEntry.set(entry, { path: entry.path, reason: 'corrupt' });
      } else {
        files.push({ path: getStagedFilePath(stagingDirectory, entry.index), bytes });
      }
    }
    await fileBatchWriter.writeFiles(files);
    for (const { entry } of batch) {
      addProgress(1, entry.sizeBytes);
    }
  }

  await archive.readEntries(entries, { password, signal }, stageStream, stageBatch);
  return problemByEntry;
}
