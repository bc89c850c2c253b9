import {
  ERR_UNSUPPORTED_COMPRESSION,
  type FileEntry as ZipFileEntry,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import { ArchiveError, hasFailureCode } from '../../domain/archive-error';
import type { ArchiveEntry } from '../../domain/archive-listing';
import { createTaskQueue } from './task-queue';
import { hasErrorMessage, translateReadError } from './translate-error';
import type { ReadOptions, WriteBytes } from './types';

const NAME_BY_COMPRESSION_METHOD: Record<number, string> = {
  1: 'Shrink',
  6: 'Implode',
  14: 'LZMA',
  93: 'Zstandard',
  98: 'PPMd',
};

function translateEntryError(
  error: unknown,
  { compressionMethod }: ZipFileEntry,
  { path: fileName, encryption }: ArchiveEntry,
  signal: AbortSignal | undefined,
): unknown {
  if (hasErrorMessage(error, ERR_UNSUPPORTED_COMPRESSION)) {
    const feature = NAME_BY_COMPRESSION_METHOD[compressionMethod] ?? `ZIP ${compressionMethod}`;
    return new ArchiveError({ code: 'unsupported', fileName, feature });
  }
  const translatedError = translateReadError(error, { fileName, signal });
  // ZipCrypto's header accepts 1 wrong password in 256, which then decrypts to garbage.
  return encryption === 'ZipCrypto' && hasFailureCode(translatedError, 'corrupt')
    ? new ArchiveError({ code: 'wrongPassword', fileName }, { cause: error })
    : translatedError;
}

/** Resolves only after the entry's size and its CRC or authentication code have passed. */
export async function copyZipEntry(
  zipEntry: ZipFileEntry,
  entry: ArchiveEntry,
  { password, signal }: ReadOptions,
  writeBytes: WriteBytes,
): Promise<void> {
  const queue = createTaskQueue();
  let copiedBytes = 0;
  let writeError: unknown;

  async function writeChunk(bytes: Uint8Array) {
    signal?.throwIfAborted();
    copiedBytes += bytes.length;
    if (copiedBytes > entry.sizeBytes) {
      throw new Error(`entry "${entry.path}" exceeds its declared ${entry.sizeBytes} bytes`);
    }
    await writeBytes(bytes).catch((error: unknown) => {
      writeError = error;
      throw error;
    });
  }

  try {
    const output = new WritableStream<Uint8Array>({
      write: (bytes) => queue.runTask(() => writeChunk(bytes)),
    });
    await zipEntry.getData(output, { password, checkCrc32: true });
    if (copiedBytes !== entry.sizeBytes) {
      throw new Error(`entry "${entry.path}" has ${copiedBytes} of ${entry.sizeBytes} bytes`);
    }
  } catch (error) {
    throw writeError ?? translateEntryError(error, zipEntry, entry, signal);
  } finally {
    await queue.close();
  }
}

/** Checks the password against the entry's header, without reading its contents. */
export async function verifyZipPassword(
  zipEntry: ZipFileEntry,
  entry: ArchiveEntry,
  { password, signal }: ReadOptions,
): Promise<void> {
  try {
    await zipEntry.getData(new WritableStream(), { password, checkPasswordOnly: true });
  } catch (error) {
    const translatedError = translateEntryError(error, zipEntry, entry, signal);
    // Extraction reports a damaged or unsupported entry, and continues with the others.
    if (!hasFailureCode(translatedError, 'corrupt', 'unsupported')) {
      throw translatedError;
    }
  }
}
