import type { ByteChunks } from '../byte-chunks.ts';
import type { ByteReader } from '../byte-reader.ts';
import { CodecError } from '../codec-error.ts';
import { Dictionary } from './dictionary.ts';
import { LzmaDecoder } from './lzma-decoder.ts';
import { RangeDecoder } from './range-decoder.ts';
import { readBigEndian, readField } from './xz-fields.ts';

/** The control byte of a chunk. Each LZMA value also includes the resets of those below it. */
const END_OF_BLOCK = 0x00;
const STORED_WITH_DICTIONARY_RESET = 0x01;
const STORED = 0x02;
const LZMA = 0x80;
const LZMA_WITH_STATE_RESET = 0xa0;
const LZMA_WITH_PROPERTIES = 0xc0;
const LZMA_WITH_DICTIONARY_RESET = 0xe0;

const OUTPUT_STEP_BYTES = 64 * 1024;

function* decodeLzmaChunk(decoder: LzmaDecoder, compressedBytes: Uint8Array, byteCount: number) {
  const input = new RangeDecoder(compressedBytes);
  for (let offset = 0; offset < byteCount; offset += OUTPUT_STEP_BYTES) {
    yield decoder.decodeBytes(input, Math.min(OUTPUT_STEP_BYTES, byteCount - offset));
  }
  if (!input.isFinished() || decoder.pendingLength > 0) {
    throw new CodecError(`LZMA chunk does not end after ${byteCount} bytes`);
  }
}

export async function* decodeLzma2(reader: ByteReader, dictionarySizeBytes: number): ByteChunks {
  const dictionary = new Dictionary(dictionarySizeBytes);
  let properties: number | null = null;
  let decoder: LzmaDecoder | null = null;
  let control = await readBigEndian(reader, 1);
  while (control !== END_OF_BLOCK) {
    if (control === STORED_WITH_DICTIONARY_RESET || control >= LZMA_WITH_DICTIONARY_RESET) {
      dictionary.reset();
      properties = null;
      decoder = null;
    }
    const sizeField = await readBigEndian(reader, 2);
    if (control <= STORED) {
      const bytes = await readField(reader, sizeField + 1);
      bytes.forEach((byte) => dictionary.appendByte(byte));
      yield bytes;
    } else {
      const compressedByteCount = (await readBigEndian(reader, 2)) + 1;
      if (control >= LZMA_WITH_PROPERTIES) {
        properties = await readBigEndian(reader, 1);
      }
      if (control >= LZMA_WITH_STATE_RESET && properties !== null) {
        decoder = new LzmaDecoder(dictionary, properties);
      }
      if (control < LZMA || decoder === null) {
        throw new CodecError(`LZMA2 control byte ${control} is invalid here`);
      }
      const byteCount = ((control & 0x1f) << 16) + sizeField + 1;
      yield* decodeLzmaChunk(decoder, await readField(reader, compressedByteCount), byteCount);
    }
    control = await readBigEndian(reader, 1);
  }
}
