import unbzip2Stream from '@openpgp/unbzip2-stream';

import { iterateReader, limitChunkSize, toReadableStream, type ByteChunks } from './byte-chunks.ts';
import { CodecError } from './codec-error.ts';

const MAX_CHUNK_BYTES = 256 * 1024;

export async function* decompressBzip2(input: ByteChunks): ByteChunks {
  let inputError: unknown;
  async function* readInput() {
    try {
      yield* limitChunkSize(input, MAX_CHUNK_BYTES);
    } catch (error) {
      inputError = error;
      throw error;
    }
  }

  const inputChunks = readInput();
  try {
    const reader = unbzip2Stream(toReadableStream(inputChunks)).getReader();
    yield* limitChunkSize(iterateReader(reader), MAX_CHUNK_BYTES);
  } catch (error) {
    throw inputError ?? new CodecError('bzip2 data is corrupt or truncated', { cause: error });
  } finally {
    // Cancelling the library's stream does not reach its input.
    await inputChunks.return();
  }
}
