import { createCipheriv, createHmac, pbkdf2Sync, randomFillSync } from 'node:crypto';
import { pipeline, Readable, type Transform } from 'node:stream';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import type { ByteChunks, InflateInput } from '../../src/lib/codecs';
import { createJavaScriptCodecs } from '../../src/lib/codecs/javascript-codecs';
import type { AesCipher, StreamCodecs } from '../../src/ports/stream-codecs';

const CHUNK_SIZE_BYTES = 512 * 1024;
const AES_BLOCK_BYTES = 16;

const deflateRaw = promisify(zlib.deflateRaw);

async function* runZlib(codec: Transform, input: ByteChunks): ByteChunks {
  const source = Readable.from(input, { objectMode: false });
  for await (const chunk of pipeline(source, codec, () => undefined)) {
    yield new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.length);
  }
}

export function inflateBytes({ bytes, maxBytes }: InflateInput): Uint8Array | null {
  try {
    const chunkSize = Math.max(maxBytes + 1, zlib.constants.Z_MIN_CHUNK);
    const output = zlib.inflateRawSync(bytes, { chunkSize, maxOutputLength: maxBytes + 1 });
    return output.length > maxBytes ? null : output;
  } catch {
    return null;
  }
}

function createAesCipher(key: Uint8Array, authenticationKey: Uint8Array): AesCipher {
  const aes = createCipheriv(`aes-${key.length * 8}-ecb`, key, null);
  const hmac = createHmac('sha1', authenticationKey);
  let counter = 0;
  return {
    transformBytes(bytes, direction) {
      if (direction === 'decrypt') {
        hmac.update(bytes);
      }
      const counterBlocks = new Uint32Array(Math.ceil(bytes.length / AES_BLOCK_BYTES) * 4);
      for (let index = 0; index < counterBlocks.length; index += 4) {
        counter += 1;
        counterBlocks[index] = counter;
      }
      const keystream = aes.update(counterBlocks);
      for (let index = 0; index < bytes.length; index += 1) {
        bytes[index] = (bytes[index] ?? 0) ^ (keystream[index] ?? 0);
      }
      if (direction === 'encrypt') {
        hmac.update(bytes);
      }
    },
    finishCipher: () => hmac.digest(),
    releaseCipher: () => undefined,
  };
}

/** Node's zlib and crypto in the place of the Kotlin codecs. Node has no bzip2 or xz. */
export function createNodeStreamCodecs(): Required<StreamCodecs> {
  const javaScriptCodecs = createJavaScriptCodecs(randomFillSync);
  const options = { chunkSize: CHUNK_SIZE_BYTES };
  return {
    ...javaScriptCodecs,
    chunkSizeBytes: CHUNK_SIZE_BYTES,
    compressStream: (format, input) =>
      runZlib(format === 'gzip' ? zlib.createGzip(options) : zlib.createDeflateRaw(options), input),
    decompressStream(format, input) {
      if (format === 'bzip2' || format === 'xz') {
        return javaScriptCodecs.decompressStream(format, input);
      }
      const codec = format === 'gzip' ? zlib.createGunzip(options) : zlib.createInflateRaw(options);
      return runZlib(codec, input);
    },
    deflateBytes: (bytes) => deflateRaw(bytes),
    inflateBatch: async (inputs) => inputs.map(inflateBytes),
    updateCrc32: (crc32, bytes) => zlib.crc32(bytes, crc32),
    zipPrimitives: {
      createAesCipher,
      deriveKey: async (password, salt, byteCount) =>
        new Uint8Array(pbkdf2Sync(password, salt, 1000, byteCount, 'sha1')),
    },
  };
}
