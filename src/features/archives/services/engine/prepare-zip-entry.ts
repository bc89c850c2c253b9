import type { ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';

import { getFileType } from '../../../../lib/files';
import { FileSystemError } from '../../../../ports/file-system';
import type { StreamCodecs } from '../../../../ports/stream-codecs';
import { ArchiveError } from '../../domain/archive-error';
import type { ZipInput } from '../list-zip-inputs';
import { createZipJsReader, DEFLATED_METHOD, STORED_METHOD } from './configure-zip-js';
import { runReadSession } from './read-session';
import type { EnginePorts } from './types';

const COMPRESSED_FILE_TYPES = ['app', 'archive', 'audio', 'image', 'video'];
const UNCOMPRESSED_MEDIA = /\.(bmp|dng|tar|wav)$/i;

type ReadBytes = (offset: number, byteCount: number) => Promise<Uint8Array>;

export interface EntryOptions {
  /** `deflated`, the default, still stores photos, videos and other compressed files. */
  compression?: 'stored' | 'deflated';
  /** Encrypts every file with AES-256. */
  password?: string;
  signal?: AbortSignal;
}

/** Writes one entry, and reports which fraction of its source has been read. */
export type AddEntry = (
  zipWriter: ZipWriter<unknown>,
  onRead: (fraction: number) => void,
) => Promise<unknown>;

function shouldStore({ entryName }: ZipInput, { compression }: EntryOptions): boolean {
  const isCompressedAlready =
    COMPRESSED_FILE_TYPES.includes(getFileType(entryName)) && !UNCOMPRESSED_MEDIA.test(entryName);
  return compression === 'stored' || isCompressedAlready;
}

async function computeCrc32(codecs: StreamCodecs, sizeBytes: number, readBytes: ReadBytes) {
  let crc32 = 0;
  for (let offset = 0; offset < sizeBytes; offset += codecs.chunkSizeBytes) {
    crc32 = codecs.updateCrc32(crc32, await readBytes(offset, codecs.chunkSizeBytes));
  }
  return crc32;
}

function createChangeError({ name }: ZipInput): ArchiveError {
  return new ArchiveError({ code: 'sourceChanged', fileName: name });
}

/** Rejects when the file of `input` has changed or been deleted since it was listed. */
export async function assertSourceUnchanged({ fileSystem }: EnginePorts, input: ZipInput) {
  const entry = await fileSystem.getEntry(input.path);
  if (entry === null) {
    throw new FileSystemError('notFound', input.path);
  }
  if (entry.sizeBytes !== input.sizeBytes || entry.modifiedAtMs !== input.modifiedAtMs) {
    throw createChangeError(input);
  }
}

function readSource<Result>(
  { fileSystem }: EnginePorts,
  input: ZipInput,
  signal: AbortSignal | undefined,
  runReads: (readBytes: ReadBytes) => Promise<Result>,
): Promise<Result> {
  return runReadSession(fileSystem, signal, (readFileRange) =>
    runReads(async (offset, byteCount) => {
      const expectedByteCount = Math.max(Math.min(byteCount, input.sizeBytes - offset), 0);
      const bytes = await readFileRange(input.path, offset, expectedByteCount);
      if (bytes.length < expectedByteCount) {
        throw createChangeError(input);
      }
      return bytes;
    }),
  );
}

/** Reads and compresses the file in memory, which spares zip.js its codec streams. */
async function prepareSmallFile(
  ports: EnginePorts,
  input: ZipInput,
  options: EntryOptions,
): Promise<AddEntry> {
  const { entryName, sizeBytes, modifiedAtMs } = input;
  const bytes = await readSource(ports, input, options.signal, (readBytes) =>
    readBytes(0, sizeBytes),
  );
  const crc32 = ports.codecs.updateCrc32(0, bytes);
  const isStored = shouldStore(input, options);
  const data = isStored ? bytes : await ports.codecs.deflateBytes(bytes);
  const reader = createZipJsReader(data.length, async (offset, byteCount) =>
    data.slice(offset, offset + byteCount),
  );
  return (zipWriter) =>
    zipWriter.add(entryName, reader, {
      lastModDate: new Date(modifiedAtMs),
      compressionMethod: isStored ? STORED_METHOD : DEFLATED_METHOD,
      passThrough: true,
      uncompressedSize: sizeBytes,
      crc32,
    });
}

function prepareStreamedFile(ports: EnginePorts, input: ZipInput, options: EntryOptions): AddEntry {
  const { entryName, sizeBytes, modifiedAtMs } = input;
  const { password, signal } = options;
  const isStored = shouldStore(input, options);
  // Streaming readers, such as Java's, refuse a stored entry whose CRC follows its data.
  const needsCrcFirst = isStored && !password && sizeBytes > 0;

  return (zipWriter, onRead) =>
    readSource(ports, input, signal, async (readSourceBytes) => {
      let readByteCount = 0;
      const readBytes: ReadBytes = async (offset, byteCount) => {
        const bytes = await readSourceBytes(offset, byteCount);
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
          crc32: await computeCrc32(ports.codecs, sizeBytes, readBytes),
        }),
      });
    });
}

/** Does the work on `input` that can overlap with other inputs, and returns the rest. */
export async function prepareEntry(
  ports: EnginePorts,
  input: ZipInput,
  options: EntryOptions,
): Promise<AddEntry> {
  const { kind, entryName, sizeBytes, modifiedAtMs } = input;
  if (kind === 'directory') {
    const lastModDate = new Date(modifiedAtMs);
    return (zipWriter) =>
      zipWriter.add(`${entryName}/`, undefined, { directory: true, lastModDate });
  }
  const fitsOneChunk = sizeBytes > 0 && sizeBytes <= ports.codecs.chunkSizeBytes;
  return fitsOneChunk && !options.password
    ? prepareSmallFile(ports, input, options)
    : prepareStreamedFile(ports, input, options);
}
