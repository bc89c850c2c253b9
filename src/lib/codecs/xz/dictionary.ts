import { CodecError } from '../codec-error.ts';

/** The circular buffer of recent output from which LZMA copies matches. */
export class Dictionary {
  private readonly bytes: Uint8Array;
  private writeIndex = 0;
  /** The number of bytes appended since the last reset. */
  position = 0;

  constructor(sizeBytes: number) {
    this.bytes = new Uint8Array(sizeBytes);
  }

  reset(): void {
    this.writeIndex = 0;
    this.position = 0;
  }

  appendByte(byte: number): void {
    this.bytes[this.writeIndex] = byte;
    this.writeIndex = this.writeIndex + 1 === this.bytes.length ? 0 : this.writeIndex + 1;
    this.position += 1;
  }

  /** Distance 0 is the last byte appended. */
  getByte(distance: number): number {
    const index = this.writeIndex - distance - 1;
    return this.bytes[index < 0 ? index + this.bytes.length : index] ?? 0;
  }

  assertDistance(distance: number): void {
    if (distance >= this.position || distance >= this.bytes.length) {
      throw new CodecError(`LZMA match distance ${distance} lies outside the dictionary`);
    }
  }
}
