import { getRandomValues } from 'expo-crypto';

import { nativeCodecs, type CodecName } from '../../../../modules/stream-codecs';
import { CodecError, limitChunkSize, type ByteChunks } from '../../../lib/codecs';
import type { AesCipher, StreamCodecs } from '../../../ports/stream-codecs';

const CHUNK_SIZE_BYTES = 512 * 1024;
const END_OF_INPUT = new Uint8Array(0);

async function readOutput(sessionId: number, codecName: CodecName): Promise<Uint8Array | null> {
  try {
    return await nativeCodecs.readOutput(sessionId);
  } catch (error) {
    const isUnsupported = (error as { code?: string }).code === 'ERR_UNSUPPORTED_XZ';
    throw new CodecError(`codec ${codecName} failed`, {
      unsupportedFeature: isUnsupported ? 'XZ' : undefined,
      cause: error,
    });
  }
}

async function* runCodec(codecName: CodecName, input: ByteChunks): ByteChunks {
  // An empty chunk would mean the end of the input, and `limitChunkSize` drops those.
  const inputIterator = limitChunkSize(input, CHUNK_SIZE_BYTES)[Symbol.asyncIterator]();
  const sessionId = nativeCodecs.openSession(codecName);
  try {
    let output = await readOutput(sessionId, codecName);
    while (output !== null) {
      if (output.length > 0) {
        yield output;
      } else {
        const { done, value } = await inputIterator.next();
        nativeCodecs.writeInput(sessionId, done ? END_OF_INPUT : value);
      }
      output = await readOutput(sessionId, codecName);
    }
  } finally {
    nativeCodecs.closeSession(sessionId);
    await inputIterator.return?.();
  }
}

function createAesCipher(key: Uint8Array, authenticationKey: Uint8Array): AesCipher {
  const cipherId = nativeCodecs.createCipher(key, authenticationKey);
  return {
    transformBytes(bytes, direction) {
      bytes.set(
        direction === 'encrypt'
          ? nativeCodecs.encryptBytes(cipherId, bytes)
          : nativeCodecs.decryptBytes(cipherId, bytes),
      );
    },
    finishCipher: () => nativeCodecs.finishCipher(cipherId),
    releaseCipher: () => nativeCodecs.releaseCipher(cipherId),
  };
}

export function createNativeStreamCodecs(): StreamCodecs {
  return {
    compressStream: (format, input) => runCodec(`compress-${format}`, input),
    decompressStream: (format, input) => runCodec(`decompress-${format}`, input),
    deflateBytes: (bytes) => nativeCodecs.deflateBytes(bytes),
    inflateBatch: (inputs) =>
      nativeCodecs.inflateBatch(
        inputs.map(({ bytes }) => bytes),
        inputs.map(({ maxBytes }) => maxBytes),
      ),
    // Kotlin's Int is signed.
    updateCrc32: (crc32, bytes) => nativeCodecs.updateCrc32(crc32 | 0, bytes) >>> 0,
    fillRandomBytes: getRandomValues,
    chunkSizeBytes: CHUNK_SIZE_BYTES,
    zipPrimitives: {
      createAesCipher,
      deriveKey: (password, salt, byteCount) => nativeCodecs.deriveKey(password, salt, byteCount),
    },
  };
}
