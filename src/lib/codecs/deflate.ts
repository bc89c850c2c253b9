import { Deflate, deflateRaw, Inflate } from 'pako';

import { concatenateBytes, limitChunkSize, type ByteChunks } from './byte-chunks.ts';
import { CodecError } from './codec-error.ts';
import type { DeflateFormat, InflateInput } from './index.ts';

/** zlib selects the wrapper by the range of `windowBits`. */
const WINDOW_BITS_BY_FORMAT = { 'deflate-raw': -15, gzip: 31 };
/** Deflate expands at most 1,032 times, so one step returns at most 8 MB. */
const INFLATE_STEP_BYTES = 8 * 1024;
/** On an interpreter the higher levels are several times slower for a few percent. */
const COMPRESSION_LEVEL = 3;

export async function* compressDeflate(format: DeflateFormat, input: ByteChunks): ByteChunks {
  const outputChunks: Uint8Array[] = [];
  const deflater = new Deflate({
    level: COMPRESSION_LEVEL,
    windowBits: WINDOW_BITS_BY_FORMAT[format],
  });
  deflater.onData = (chunk) => outputChunks.push(chunk as Uint8Array);
  deflater.onEnd = () => undefined;
  for await (const chunk of input) {
    deflater.push(chunk, false);
    yield* outputChunks.splice(0);
  }
  deflater.push(new Uint8Array(0), true);
  yield* outputChunks;
}

/** Returns a function that inflates one step, and tells whether the stream ended in it. */
function createInflateStep(format: DeflateFormat) {
  const outputChunks: Uint8Array[] = [];
  let endStatus: number | null = null;
  const inflater = new Inflate({ windowBits: WINDOW_BITS_BY_FORMAT[format] });
  inflater.onData = (chunk) => outputChunks.push(chunk as Uint8Array);
  inflater.onEnd = (status) => {
    endStatus = status;
  };
  return (chunk: Uint8Array) => {
    if (!inflater.push(chunk, false)) {
      throw new CodecError(`${format} data is corrupt, zlib status ${endStatus}`);
    }
    return { chunks: outputChunks.splice(0), hasEnded: endStatus !== null };
  };
}

export async function* decompressDeflate(format: DeflateFormat, input: ByteChunks): ByteChunks {
  let inflateStep = createInflateStep(format);
  let hasEnded = false;
  for await (const chunk of limitChunkSize(input, INFLATE_STEP_BYTES)) {
    if (hasEnded) {
      // pako continues with the next gzip member only within one chunk. Zeros are padding.
      if (format === 'deflate-raw' || chunk[0] === 0) {
        return;
      }
      inflateStep = createInflateStep(format);
    }
    const result = inflateStep(chunk);
    hasEnded = result.hasEnded;
    yield* result.chunks;
  }
  if (!hasEnded) {
    throw new CodecError(`${format} data is truncated`);
  }
}

export async function deflateBytes(bytes: Uint8Array): Promise<Uint8Array> {
  return deflateRaw(bytes, { level: COMPRESSION_LEVEL });
}

function inflateBytes({ bytes, maxBytes }: InflateInput): Uint8Array | null {
  const inflateStep = createInflateStep('deflate-raw');
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let offset = 0; offset < bytes.length; offset += INFLATE_STEP_BYTES) {
    const result = inflateStep(bytes.subarray(offset, offset + INFLATE_STEP_BYTES));
    chunks.push(...result.chunks);
    byteCount = result.chunks.reduce((sum, { length }) => sum + length, byteCount);
    if (byteCount > maxBytes) {
      return null;
    }
    if (result.hasEnded) {
      return concatenateBytes(chunks);
    }
  }
  return null;
}

export async function inflateBatch(inputs: InflateInput[]): Promise<(Uint8Array | null)[]> {
  return inputs.map((input) => {
    try {
      return inflateBytes(input);
    } catch (error) {
      if (error instanceof CodecError) {
        return null;
      }
      throw error;
    }
  });
}
