import type { FileSystem, FileWriter } from '../../ports/file-system.ts';
import { getTemporaryName } from './names.ts';
import { getParentPath, joinPath } from './paths.ts';

const CHUNK_BYTES = 1024 * 1024;

/** Reads the whole file, or only its first `maxBytes`. */
export async function readFileBytes(
  fileSystem: FileSystem,
  path: string,
  { maxBytes = Infinity }: { maxBytes?: number } = {},
): Promise<Uint8Array> {
  const reader = await fileSystem.openReader(path);
  try {
    return await reader.readBytes(0, Math.min(reader.sizeBytes, maxBytes));
  } finally {
    await reader.close();
  }
}

export interface AtomicWriteOptions {
  /** Makes the temporary name unique; take it from `IdGenerator`. */
  uniqueId: string;
  overwrite: boolean;
}

/**
 * Lets `createFile` create a temporary sibling of `path`, then renames it to `path`. After any
 * failure `path` is unchanged and the temporary file is deleted.
 */
export async function createFileAtomically(
  fileSystem: FileSystem,
  path: string,
  { uniqueId, overwrite }: AtomicWriteOptions,
  createFile: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = joinPath(getParentPath(path), getTemporaryName(uniqueId));
  try {
    await createFile(temporaryPath);
    await fileSystem.renameEntry(temporaryPath, path, { overwrite });
  } catch (error) {
    // The file may not exist yet, and a cleanup failure must not hide `error`.
    await fileSystem.deleteEntry(temporaryPath).catch(() => undefined);
    throw error;
  }
}

/** Like `createFileAtomically`, with a writer that is closed when `writeContents` settles. */
export function writeFileAtomically(
  fileSystem: FileSystem,
  path: string,
  options: AtomicWriteOptions,
  writeContents: (writer: Pick<FileWriter, 'writeBytes'>) => Promise<void>,
): Promise<void> {
  return createFileAtomically(fileSystem, path, options, async (temporaryPath) => {
    const writer = await fileSystem.createWriter(temporaryPath);
    try {
      await writeContents(writer);
    } catch (error) {
      await writer.close().catch(() => undefined);
      throw error;
    }
    await writer.close();
  });
}

/** Writes all of `bytes` to `path`, or nothing. */
export function writeFileBytes(
  fileSystem: FileSystem,
  path: string,
  bytes: Uint8Array,
  options: AtomicWriteOptions,
): Promise<void> {
  return writeFileAtomically(fileSystem, path, options, async (writer) => {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      await writer.writeBytes(bytes.subarray(offset, offset + CHUNK_BYTES));
    }
  });
}

interface CopyOptions extends AtomicWriteOptions {
  signal?: AbortSignal;
  onProgress?: (copiedBytes: number) => void;
}

/** Copies a whole file, or nothing, in chunks. Rejects with `signal.reason` when aborted. */
export async function copyFileContents(
  fileSystem: FileSystem,
  sourcePath: string,
  targetPath: string,
  options: CopyOptions,
): Promise<void> {
  const reader = await fileSystem.openReader(sourcePath);
  try {
    await writeFileAtomically(fileSystem, targetPath, options, async (writer) => {
      for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_BYTES) {
        options.signal?.throwIfAborted();
        const byteCount = Math.min(CHUNK_BYTES, reader.sizeBytes - offset);
        const bytes = await reader.readBytes(offset, byteCount);
        if (bytes.length < byteCount) {
          throw new Error(`sourcePath "${sourcePath}" was truncated during the copy`);
        }
        await writer.writeBytes(bytes);
        options.onProgress?.(offset + byteCount);
      }
    });
  } finally {
    await reader.close();
  }
}
