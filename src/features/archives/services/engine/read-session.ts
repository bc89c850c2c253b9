import { createTimeSlicer } from '../../../../lib/async/time-slicer';
import type { FileReader, FileSystem } from '../../../../ports/file-system';
import { createTaskQueue } from './task-queue';

export type ReadFileRange = (
  path: string,
  offset: number,
  byteCount: number,
) => Promise<Uint8Array>;

interface ReadAheadBuffer {
  path: string;
  offset: number;
  bytes: Uint8Array;
  includesFileEnd: boolean;
}

/** Returns null unless `buffer` holds the range. It copies, because decryption works in place. */
function copyBufferedRange(
  buffer: ReadAheadBuffer | null,
  path: string,
  offset: number,
  byteCount: number,
): Uint8Array | null {
  if (buffer?.path !== path || offset < buffer.offset) {
    return null;
  }
  const start = offset - buffer.offset;
  const isBuffered = buffer.includesFileEnd || start + byteCount <= buffer.bytes.length;
  return isBuffered ? buffer.bytes.slice(start, start + byteCount) : null;
}

/**
 * Gives `runReads` access to any number of files through one handle at a time. Every read can be
 * cancelled, and every file call is a point at which the operation yields to the UI. A read shorter
 * than `readAheadBytes` fetches that many, and later reads within them make no file call.
 */
export async function runReadSession<Result>(
  fileSystem: FileSystem,
  signal: AbortSignal | undefined,
  runReads: (readFileRange: ReadFileRange) => Promise<Result>,
  { readAheadBytes = 0 } = {},
): Promise<Result> {
  const queue = createTaskQueue();
  const yieldIfDue = createTimeSlicer();
  let openFile: { path: string; reader: FileReader } | null = null;
  let buffer: ReadAheadBuffer | null = null;

  async function closeFile() {
    const reader = openFile?.reader;
    openFile = null;
    await reader?.close();
  }

  const readFromFile: ReadFileRange = async (path, offset, byteCount) => {
    await yieldIfDue();
    signal?.throwIfAborted();
    if (openFile?.path !== path) {
      await closeFile();
      openFile = { path, reader: await fileSystem.openReader(path) };
    }
    const { reader } = openFile;
    const remainingBytes = Math.max(reader.sizeBytes - offset, 0);
    if (byteCount >= readAheadBytes) {
      return reader.readBytes(offset, Math.min(byteCount, remainingBytes));
    }
    const bytes = await reader.readBytes(offset, Math.min(readAheadBytes, remainingBytes));
    buffer = { path, offset, bytes, includesFileEnd: remainingBytes <= readAheadBytes };
    return bytes.slice(0, byteCount);
  };

  try {
    return await runReads(async (path, offset, byteCount) => {
      signal?.throwIfAborted();
      return (
        copyBufferedRange(buffer, path, offset, byteCount) ??
        queue.runTask(() => readFromFile(path, offset, byteCount))
      );
    });
  } finally {
    await queue.close();
    await closeFile();
  }
}
