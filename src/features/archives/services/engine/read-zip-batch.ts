import type { FileEntry as ZipFileEntry, Reader } from '@zip.js/zip.js/lib/zip-core-native.js';

import type { StreamCodecs } from '../../../../ports/stream-codecs';
import type { ArchiveEntry } from '../../domain/archive-listing';
import { DEFLATED_METHOD, STORED_METHOD } from './configure-zip-js';
import { findOwnError } from './translate-error';
import type { DecodedEntry } from './types';

/** `checkOverlappingEntryOnly` never touches the writer, which `getData` still requires. */
const UNUSED_WRITER = new WritableStream();

export interface ZipFile {
  entry: ArchiveEntry;
  zipEntry: ZipFileEntry;
}

interface RawZipFile extends ZipFile {
  /** As stored in the archive. Null when the local header is damaged. */
  data: Uint8Array | null;
}

/** Returns the memory that an entry takes in a batch, or Infinity for one that needs a stream. */
export function getBatchedBytes({ zipEntry }: ZipFile): number {
  const { compressionMethod, encrypted, compressedSize, uncompressedSize } = zipEntry;
  const isPlain = compressionMethod === STORED_METHOD || compressionMethod === DEFLATED_METHOD;
  return isPlain && !encrypted ? Math.max(compressedSize, uncompressedSize) : Infinity;
}

async function readRawData(reader: Reader<unknown>, zipEntry: ZipFileEntry) {
  // Validates the local header and sets `localDirectory`, without building any stream.
  await zipEntry.getData(UNUSED_WRITER, { checkOverlappingEntryOnly: true });
  const { localDirectory, compressedSize } = zipEntry;
  return localDirectory ? reader.readUint8Array(localDirectory.dataOffset, compressedSize) : null;
}

export async function readZipBatch(
  reader: Reader<unknown>,
  files: ZipFile[],
  signal: AbortSignal | undefined,
): Promise<RawZipFile[]> {
  const rawFiles: RawZipFile[] = [];
  for (const { entry, zipEntry } of files) {
    try {
      rawFiles.push({ entry, zipEntry, data: await readRawData(reader, zipEntry) });
    } catch (error) {
      const ownError = findOwnError(error, signal);
      if (ownError !== undefined) {
        throw ownError;
      }
      rawFiles.push({ entry, zipEntry, data: null });
    }
  }
  return rawFiles;
}

/** Some tools mark an empty file as deflated, and write no data for it. */
function isDeflated({ compressionMethod, compressedSize }: ZipFileEntry): boolean {
  return compressionMethod === DEFLATED_METHOD && compressedSize > 0;
}

/** Inflates all of `files` in one call, and verifies the size and CRC of each. */
export async function decodeZipBatch(
  codecs: StreamCodecs,
  files: RawZipFile[],
): Promise<DecodedEntry[]> {
  const inputs = files.flatMap(({ entry, zipEntry, data }) =>
    data !== null && isDeflated(zipEntry)
      ? [{ entry, bytes: data, maxBytes: entry.sizeBytes }]
      : [],
  );
  const outputs = await codecs.inflateBatch(inputs);
  const outputByEntry = new Map(inputs.map(({ entry }, index) => [entry, outputs[index]]));

  return files.map(({ entry, zipEntry, data }) => {
    const bytes = isDeflated(zipEntry) ? outputByEntry.get(entry) : data;
    const isIntact =
      bytes?.length === entry.sizeBytes && codecs.updateCrc32(0, bytes) === zipEntry.crc32;
    return { entry, bytes: isIntact ? bytes : null };
  });
}
