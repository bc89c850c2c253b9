import { createTimeSlicer } from '../../../../lib/async/time-slicer';
import type { FileBatchWriter } from '../../../../ports/file-batch-writer';
import type { FileSystem } from '../../../../ports/file-system';
import type { WriteBytes } from './types';

export async function writeFile(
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

/** For a platform that has no native `FileBatchWriter`. */
export function createSequentialBatchWriter(fileSystem: FileSystem): FileBatchWriter {
  const yieldIfDue = createTimeSlicer();
  return {
    async writeFiles(files) {
      for (const { path, bytes } of files) {
        await writeFile(fileSystem, path, (writeBytes) => writeBytes(bytes));
        await yieldIfDue();
      }
    },
    async renameFiles(renames) {
      for (const { sourcePath, targetPath, overwrite } of renames) {
        await fileSystem.renameEntry(sourcePath, targetPath, { overwrite });
        await yieldIfDue();
      }
    },
  };
}
