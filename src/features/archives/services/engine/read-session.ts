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
 * point at which the operation yields to the UI and can be cancelled. A read shorter than
 * `readAheadBytes` fetches that many, and later reads within them make no file call.
 */
export async function runReadSession<Result>(
  fileSystem: FileSystem,
  signal: AbortSignal | undefined,
  runReads: (readFileRange: ReadFileRange) => Promise<Result>,
  { readAheadBytes = 0 } = {},
): Promise<Result> {
  const queue = createTaskQueue();
  const yieldIfDue = createTimeSlicer();
  const openFile: { path?: string; reader?: FileReader } = {};
  let buffer: { offset: number; bytes: Uint8Array } | null = null;

  async function readRange(reader: FileReader, offset: number, byteCount: number) {
    const remainingBytes = Math.max(reader.sizeBytes - offset, 0);
    const endOffset = offset + Math.min(byteCount, remainingBytes);
    if (byteCount >= readAheadBytes) {
      return reader.readBytes(offset, endOffset - offset);
    }
    if (!buffer || offset < buffer.offset || endOffset > buffer.offset + buffer.bytes.length) {
      const bytes = await reader.readBytes(offset, Math.min(readAheadBytes, remainingBytes));
      buffer = { offset, bytes };
    }
    // A copy, because decryption works in place.
    return buffer.bytes.slice(offset - buffer.offset, endOffset - buffer.offset);
  }

  async function closeFile() {
    const { reader } = openFile;
    buffer = null;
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
        return readRange(openFile.reader, offset, byteCount);
      }),
    );
  } finally {
    await queue.close();
    await closeFile();
  }
}
