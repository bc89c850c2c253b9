import { createTimeSlicer } from '../../../../lib/async/time-slicer';
import type { FileReader, FileSystem } from '../../../../ports/file-system';
import { createTaskQueue } from './task-queue';

export type ReadFileRange = (
  path: string,
  offset: number,
  byteCount: number,
) => Promise<Uint8Array>;

/**
 * Gives `runReads` access to any number of files through one handle at a time. Every read is a
 * point at which the operation yields to the UI and can be cancelled.
 */
export async function runReadSession<Result>(
  fileSystem: FileSystem,
  signal: AbortSignal | undefined,
  runReads: (readFileRange: ReadFileRange) => Promise<Result>,
): Promise<Result> {
  const queue = createTaskQueue();
  const yieldIfDue = createTimeSlicer();
  const openFile: { path?: string; reader?: FileReader } = {};

  async function closeFile() {
    const { reader } = openFile;
    openFile.reader = undefined;
    await reader?.close();
  }

  try {
    return await runReads((path, offset, byteCount) =>
      queue.runTask(async () => {
        await yieldIfDue();
        signal?.throwIfAborted();
        if (openFile.reader === undefined || openFile.path !== path) {
          await closeFile();
          openFile.reader = await fileSystem.openReader(path);
          openFile.path = path;
        }
        const remainingBytes = Math.max(openFile.reader.sizeBytes - offset, 0);
        return openFile.reader.readBytes(offset, Math.min(byteCount, remainingBytes));
      }),
    );
  } finally {
    await queue.close();
    await closeFile();
  }
}
