import { concatenateBytes } from '../../../../lib/codecs';
import type { ArchiveEntry } from '../../domain/archive-listing';
import type { OpenedArchive, OperationOptions, ReadOptions } from './types';

/** Ends a read without decoding the rest of the archive. */
const READ_COMPLETE = new Error('all requested bytes were read');

/** Reads the first `maxBytes` of a file. A ZIP entry that is read whole is also verified. */
export async function readEntryBytes(
  archive: OpenedArchive,
  entry: ArchiveEntry,
  options: ReadOptions & OperationOptions & { maxBytes: number },
): Promise<Uint8Array> {
  const totalBytes = Math.min(entry.sizeBytes, options.maxBytes);
  const chunks: Uint8Array[] = [];
  let completedBytes = 0;
  try {
    await archive.readEntries([entry], options, async (_entry, copyContents) => {
      await copyContents(async (bytes) => {
        chunks.push(bytes.subarray(0, totalBytes - completedBytes));
        completedBytes += bytes.length;
        if (completedBytes > totalBytes) {
          throw READ_COMPLETE;
        }
        options.onProgress?.({ completedCount: 0, totalCount: 1, completedBytes, totalBytes });
      });
      throw READ_COMPLETE;
    });
  } catch (error) {
    if (error !== READ_COMPLETE) {
      throw error;
    }
  }
  return concatenateBytes(chunks);
}
