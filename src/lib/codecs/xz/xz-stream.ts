// Implements https://tukaani.org/xz/xz-file-format.txt. The xz packages on npm need WebAssembly
// or Node's Buffer and streams, and Hermes has neither.
import type { ByteChunks } from '../byte-chunks.ts';
import { ByteReader } from '../byte-reader.ts';
import { CodecError } from '../codec-error.ts';
import { createCrc, type Crc } from '../crc.ts';
import { decodeLzma2 } from './lzma2.ts';
import { expectField, readField, readVariableInteger } from './xz-fields.ts';

const HEADER_MAGIC = [0xfd, 0x37, 0x7a, 0x58, 0x5a, 0x00];
const FOOTER_MAGIC = [0x59, 0x5a];
const INDEX_INDICATOR = 0;
const LZMA2_FILTER_ID = 0x21;
/** Twice the dictionary of `xz -9`. */
const MAX_DICTIONARY_BYTES = 128 * 1024 * 1024;

function refuseFeature(unsupportedFeature: string): never {
  throw new CodecError(`${unsupportedFeature} is not supported`, { unsupportedFeature });
}

function createBlockCheck(checkType: number | undefined): Crc | null {
  switch (checkType) {
    case 0x00:
      return null;
    case 0x01:
      return createCrc(32);
    case 0x04:
      return createCrc(64);
    default:
      return refuseFeature('XZ SHA-256');
  }
}

/** Reads `byteCount` bytes and the CRC-32 that follows them. */
async function readCheckedField(reader: ByteReader, byteCount: number): Promise<Uint8Array> {
  const bytes = await readField(reader, byteCount);
  const crc = createCrc(32);
  crc.appendBytes(bytes);
  await expectField(reader, crc.getBytes(), 'header checksum');
  return bytes;
}

/** Every structure of a stream starts at a multiple of four bytes. */
async function readPadding(reader: ByteReader): Promise<Uint8Array> {
  const padding = new Uint8Array((4 - (reader.offset % 4)) % 4);
  await expectField(reader, padding, 'padding');
  return padding;
}

function parseDictionarySize(blockHeader: Uint8Array): number {
  const flags = blockHeader[1] ?? 0;
  let offset = 2;
  // Skips the optional compressed and uncompressed sizes.
  for (const sizeFlag of [0x40, 0x80]) {
    if (flags & sizeFlag) {
      offset += blockHeader.subarray(offset).findIndex((byte) => byte < 0x80) + 1;
    }
  }
  const [filterId, , sizeCode = 0] = blockHeader.subarray(offset);
  if (filterId !== LZMA2_FILTER_ID) {
    refuseFeature('XZ BCJ/Delta');
  }
  const sizeBytes = (2 + (sizeCode % 2)) * 2 ** (Math.floor(sizeCode / 2) + 11);
  return sizeBytes <= MAX_DICTIONARY_BYTES ? sizeBytes : refuseFeature('LZMA2 > 128 MB');
}

async function* decodeBlock(reader: ByteReader, headerByteCount: number, check: Crc | null) {
  const dictionarySizeBytes = parseDictionarySize(await readCheckedField(reader, headerByteCount));
  for await (const chunk of decodeLzma2(reader, dictionarySizeBytes)) {
    check?.appendBytes(chunk);
    yield chunk;
  }
  await readPadding(reader);
  await expectField(reader, check?.getBytes() ?? [], 'block checksum');
}

/** The index holds its indicator, the block count, and two sizes for each block. */
async function verifyIndex(reader: ByteReader, blockCount: number): Promise<void> {
  const crc = createCrc(32);
  for (let fieldIndex = 0; fieldIndex < 2 + 2 * blockCount; fieldIndex += 1) {
    crc.appendBytes(await readVariableInteger(reader));
  }
  crc.appendBytes(await readPadding(reader));
  await expectField(reader, crc.getBytes(), 'index checksum');
}

async function* decodeStream(reader: ByteReader) {
  await expectField(reader, HEADER_MAGIC, 'header magic');
  const streamFlags = await readCheckedField(reader, 2);
  let blockCount = 0;
  let [headerWordCount = INDEX_INDICATOR] = await reader.peekBytes(1);
  while (headerWordCount !== INDEX_INDICATOR) {
    yield* decodeBlock(reader, headerWordCount * 4, createBlockCheck(streamFlags[1]));
    blockCount += 1;
    [headerWordCount = INDEX_INDICATOR] = await reader.peekBytes(1);
  }
  await verifyIndex(reader, blockCount);
  // The footer's checksum and index size matter only when a stream is read backwards.
  await readField(reader, 8);
  await expectField(reader, [...streamFlags, ...FOOTER_MAGIC], 'footer');
}

export async function* decompressXz(input: ByteChunks): ByteChunks {
  const reader = new ByteReader(input);
  try {
    do {
      yield* decodeStream(reader);
      while ((await reader.peekBytes(1))[0] === 0) {
        await expectField(reader, [0, 0, 0, 0], 'stream padding');
      }
    } while ((await reader.peekBytes(1)).length > 0);
  } finally {
    await reader.close();
  }
}
