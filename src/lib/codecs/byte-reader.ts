import { concatenateBytes, type ByteChunks } from './byte-chunks.ts';

/** Reads fields of an exact size from chunks of any size. */
export class ByteReader {
  private readonly iterator: AsyncIterator<Uint8Array>;
  private buffered: Uint8Array = new Uint8Array(0);
  /** The number of bytes consumed. */
  offset = 0;

  constructor(chunks: ByteChunks) {
    this.iterator = chunks[Symbol.asyncIterator]();
  }

  /** Returns fewer than `byteCount` bytes only at the end of the input. */
  async peekBytes(byteCount: number): Promise<Uint8Array> {
    while (this.buffered.length < byteCount) {
      const { done, value } = await this.iterator.next();
      if (done) {
        break;
      }
      this.buffered = this.buffered.length === 0 ? value : concatenateBytes([this.buffered, value]);
    }
    return this.buffered.subarray(0, byteCount);
  }

  /** Returns fewer than `byteCount` bytes only at the end of the input. */
  async readBytes(byteCount: number): Promise<Uint8Array> {
    const bytes = await this.peekBytes(byteCount);
    this.buffered = this.buffered.subarray(bytes.length);
    this.offset += bytes.length;
    return bytes;
  }

  async *readRemainingChunks(): ByteChunks {
    while ((await this.peekBytes(1)).length > 0) {
      yield await this.readBytes(this.buffered.length);
    }
  }

  async close(): Promise<void> {
    await this.iterator.return?.();
  }
}
