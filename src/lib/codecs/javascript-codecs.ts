import { createTimeSlicer } from '../async/time-slicer.ts';
import { decompressBzip2 } from './bzip2.ts';
import { updateCrc32 } from './crc.ts';
import { compressDeflate, decompressDeflate, deflateBytes, inflateBatch } from './deflate.ts';
import type { ByteChunks, CompressionFormat, DeflateFormat } from './index.ts';
import { decompressXz } from './xz/xz-stream.ts';

const CHUNK_SIZE_BYTES = 64 * 1024;

function decompressChunks(format: CompressionFormat, input: ByteChunks): ByteChunks {
  switch (format) {
    case 'bzip2':
      return decompressBzip2(input);
    case 'xz':
      return decompressXz(input);
    default:
      return decompressDeflate(format, input);
  }
}

async function* yieldBetweenChunks(chunks: ByteChunks): ByteChunks {
  const yieldIfDue = createTimeSlicer();
  for await (const chunk of chunks) {
    yield chunk;
    await yieldIfDue();
  }
}

/** The `StreamCodecs` that need no native code. */
export function createJavaScriptCodecs(fillRandomBytes: (bytes: Uint8Array) => Uint8Array) {
  return {
    compressStream: (format: DeflateFormat, input: ByteChunks) =>
      compressDeflate(format, yieldBetweenChunks(input)),
    decompressStream: (format: CompressionFormat, input: ByteChunks) =>
      yieldBetweenChunks(decompressChunks(format, input)),
    deflateBytes,
    inflateBatch,
    updateCrc32,
    fillRandomBytes,
    chunkSizeBytes: CHUNK_SIZE_BYTES,
  };
}
