export type ByteChunks = AsyncIterable<Uint8Array>;

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Reads `chunks` only on demand. Cancelling the stream ends their iteration. */
export function toReadableStream(chunks: ByteChunks): ReadableStream<Uint8Array> {
  const iterator = chunks[Symbol.asyncIterator]();
  return new ReadableStream(
    {
      async pull(controller) {
        const { done, value } = await iterator.next();
        if (done) {
          controller.close();
        } else {
          controller.enqueue(value);
        }
      },
      async cancel() {
        await iterator.return?.();
      },
    },
    { highWaterMark: 0 },
  );
}

/** Ending the iteration early leaves `reader` open, so that the caller can read the rest. */
export async function* iterateReader<Value>(
  reader: ReadableStreamDefaultReader<Value>,
): AsyncGenerator<Value> {
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    yield result.value;
  }
}

export async function discardChunks(chunks: ByteChunks): Promise<void> {
  const iterator = chunks[Symbol.asyncIterator]();
  while (!(await iterator.next()).done) {
    // Reading is the purpose: it runs the checks of the source.
  }
}

/** Splits large chunks without copying, and drops empty ones. */
export async function* limitChunkSize(chunks: ByteChunks, maxBytes: number): ByteChunks {
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += maxBytes) {
      yield chunk.subarray(offset, offset + maxBytes);
    }
  }
}
