import { createFileAtomically, getParentPath } from '../../../lib/files';
import { FileSystemError, type FileEntry } from '../../../ports/file-system';
import { assertUnchanged, FileRefusedError } from './file-checks';
import type { FileDependencies } from './operation-types';

const RANGE_BYTES = 8 * 1024 * 1024;

interface CopyFileOptions {
  overwrite: boolean;
  signal: AbortSignal;
  onBytesCopied: (byteCount: number) => void;
}

/** `targetPath` appears only after a complete, synced copy of a `source` that did not change. */
export async function copyFile(
  { fileSystem, sharedStorage, idGenerator }: FileDependencies,
  source: FileEntry,
  targetPath: string,
  { overwrite, signal, onBytesCopied }: CopyFileOptions,
): Promise<void> {
  if (source.kind === 'link') {
    throw new FileRefusedError('link', source.path);
  }
  // Filling a volume disturbs other apps, so a large file is refused before its first write.
  if (
    source.sizeBytes > RANGE_BYTES &&
    source.sizeBytes > (await fileSystem.getFreeBytes(getParentPath(targetPath)))
  ) {
    throw new FileSystemError('diskFull', targetPath);
  }

  const writeOptions = { uniqueId: idGenerator.createId(), overwrite };
  await createFileAtomically(fileSystem, targetPath, writeOptions, async (temporaryPath) => {
    let offset = 0;
    do {
      signal.throwIfAborted();
      const byteCount = Math.min(RANGE_BYTES, source.sizeBytes - offset);
      const range = { path: source.path, offset, byteCount };
      if ((await sharedStorage.copyRange(range, temporaryPath)) !== byteCount) {
        throw new FileRefusedError('changed', source.path);
      }
      offset += byteCount;
      onBytesCopied(byteCount);
    } while (offset < source.sizeBytes);
    await sharedStorage.finishCopy(temporaryPath, source.modifiedAtMs);
    await assertUnchanged(fileSystem, source);
  });
}
