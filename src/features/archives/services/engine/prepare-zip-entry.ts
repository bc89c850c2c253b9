import type { ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';

import { createCrc } from '../../../../lib/codecs/crc';
import { getFileType } from '../../../../lib/files';
import type { StreamCodecs } from '../../../../ports/stream-codecs';
import { ArchiveError } from '../../domain/archive-error';
import type { ZipInput } from '../list-zip-inputs';
import { createZipJsReader } from './configure-zip-js';
import type { ReadFileRange } from './read-session';
import type { EnginePorts } from './types';

const STORED_METHOD = 0;
const COMPRESSED_FILE_TYPES = ['app', 'archive', 'audio', 'image', 'video'];
const UNCOMPRESSED_MEDIA = /\.(bmp|dng|tar|wav)$/i;

type ReadBytes = (offset: number, byteCount: number) => Promise<Uint8Array>;

export interface EntryOptions {
  /** `deflated`, the default, still stores photos, videos and other compressed files. */
  compression?: 'stored' | 'deflated';
  /** Encrypts every file with AES-256. */
  password?: string;
}

function isCompressedAlready(name: string): boolean {
  return COMPRESSED_FILE_TYPES.includes(getFileType(name)) && !UNCOMPRESSED_MEDIA.test(name);
}

async function computeCrc32(codecs: StreamCodecs, sizeBytes: number, readBytes: ReadBytes) {
  const { chunkSizeBytes, zipPrimitives } = codecs;
  const crc = createCrc(32);
  let nativeCrc32 = 0;
  for (let offset = 0; offset < sizeBytes; offset += chunkSizeBytes) {
    const bytes = await readBytes(offset, chunkSizeBytes);
    if (zipPrimitives) {
      nativeCrc32 = zipPrimitives.updateCrc32(nativeCrc32, bytes);
    } else {
      crc.appendBytes(bytes);
    }
  }
  return zipPrimitives ? nativeCrc32 : new DataView(crc.getBytes().buffer).getUint32(0, true);
}

/** Rejects with `sourceChanged` when the file differs from `input` after it was read. */
export async function addZipFile(
  { fileSystem, codecs }: EnginePorts,
  zipWriter: ZipWriter<unknown>,
  input: ZipInput,
  options: EntryOptions & { readFileRange: ReadFileRange; onRead(fraction: number): void },
): Promise<void> {
  const { path, entryName, sizeBytes, modifiedAtMs } = input;
  const { compression, password, readFileRange, onRead } = options;
  const createChangeError = () => new ArchiveError({ code: 'sourceChanged', fileName: input.name });
  const isStored = compression === 'stored' || isCompressedAlready(entryName);
  // Streaming readers, such as Java's, refuse a stored entry whose CRC follows its data.
  const needsCrcFirst = isStored && !password && sizeBytes > 0;
  let readByteCount = 0;

  const readBytes: ReadBytes = async (offset, byteCount) => {
    const expectedByteCount = Math.max(Math.min(byteCount, sizeBytes - offset), 0);
    const bytes = await readFileRange(path, offset, expectedByteCount);
    if (bytes.length < expectedByteCount) {
      throw createChangeError();
    }
    readByteCount += bytes.length;
    onRead(Math.min(readByteCount / (needsCrcFirst ? 2 * sizeBytes : sizeBytes || 1), 1));
    return bytes;
  };

  await zipWriter.add(entryName, createZipJsReader(sizeBytes, readBytes), {
    lastModDate: new Date(modifiedAtMs),
    ...(password && { password, encryptionStrength: 3 }),
    ...(isStored && { compressionMethod: STORED_METHOD }),
    ...(needsCrcFirst && {
      passThrough: true,
      uncompressedSize: sizeBytes,
      crc32: await computeCrc32(codecs, sizeBytes, readBytes),
    }),
  });
  const currentEntry = await fileSystem.getEntry(path);
  if (currentEntry?.sizeBytes !== sizeBytes || currentEntry.modifiedAtMs !== modifiedAtMs) {
    throw createChangeError();
  }
}
