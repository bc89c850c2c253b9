import {
  SplitDataReader,
  ZipReader,
  type Entry,
  type Reader,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import { createTimeSlicer } from '../../../../lib/async/time-slicer';
import { ArchiveError } from '../../domain/archive-error';
import {
  addRecord,
  MAX_ENTRY_COUNT,
  type ArchiveListing,
  type ArchiveRecord,
  type Encryption,
  type NameEncoding,
} from '../../domain/archive-listing';
import { decodeLegacyText } from './decode-legacy-text';
import type { OperationOptions } from './types';

/** Bounds the search for the end record, which would otherwise read all of a file that is no ZIP. */
const MAX_APPENDED_BYTES = 0xffff;

const ENCRYPTION_BY_AES_STRENGTH: Record<number, Encryption> = { 1: 'AES-128', 2: 'AES-192' };

function getEncryption({ encrypted, zipCrypto, extraFieldAES }: Entry): Encryption | null {
  if (!encrypted) {
    return null;
  }
  const strength = extraFieldAES?.strength ?? 0;
  return zipCrypto ? 'ZipCrypto' : (ENCRYPTION_BY_AES_STRENGTH[strength] ?? 'AES-256');
}

/** zip.js sets `filenameUTF8` for the UTF-8 flag, a Unicode Path field, and valid UTF-8. */
function hasLegacyName({ filenameUTF8, rawFilename }: Entry): boolean {
  return !filenameUTF8 && rawFilename.some((byte) => byte > 0x7f);
}

function toRecord(zipEntry: Entry, index: number, nameEncoding: NameEncoding): ArchiveRecord {
  const path = hasLegacyName(zipEntry)
    ? decodeLegacyText(zipEntry.rawFilename, nameEncoding)
    : zipEntry.filename;
  const isDirectory = zipEntry.directory || path.endsWith('\\');
  const kind = isDirectory ? 'directory' : 'file';
  return {
    index,
    path,
    kind: zipEntry.symlink ? 'link' : kind,
    sizeBytes: isDirectory ? 0 : zipEntry.uncompressedSize,
    modifiedAtMs: zipEntry.lastModDate.getTime() || undefined,
    encryption: isDirectory ? null : getEncryption(zipEntry),
  };
}

/** Reads the central directory. `zipEntries` is indexed by `ArchiveEntry.index`. */
export async function listZip(
  partReaders: Reader<unknown>[],
  { nameEncoding, signal, onProgress }: OperationOptions & { nameEncoding: NameEncoding },
) {
  const listing: ArchiveListing = { entries: [], rejectedEntries: [] };
  const zipEntries: Entry[] = [];
  const yieldIfDue = createTimeSlicer();
  const reader = new SplitDataReader(partReaders);
  let totalCount = 0;
  const generator = new ZipReader(reader, { checkOverlappingEntry: true }).getEntriesGenerator({
    // The last central directory decides, as in other extractors, and the CRC verifies the result.
    // `checkEntryPath` rejects single entries, where zip.js would reject the whole archive.
    strictness: 'tolerant',
    maxAppendedDataSize: MAX_APPENDED_BYTES,
    onprogress: (_count, entryCount) => {
      totalCount = entryCount;
    },
  });
  for await (const zipEntry of generator) {
    if (Math.max(totalCount, zipEntries.length + 1) > MAX_ENTRY_COUNT) {
      throw new ArchiveError({ code: 'tooManyEntries' });
    }
    addRecord(listing, toRecord(zipEntry, zipEntries.length, nameEncoding));
    zipEntries.push(zipEntry);
    const completedCount = zipEntries.length;
    onProgress?.({ completedCount, totalCount, completedBytes: 0, totalBytes: 0 });
    await yieldIfDue();
    signal?.throwIfAborted();
  }
  return { reader, listing, zipEntries, hasLegacyNames: zipEntries.some(hasLegacyName) };
}
