/** A reflected CRC of 32 or 64 bits, held as two 32-bit halves because BigInt is slow. */
export interface Crc {
  appendBytes(bytes: Uint8Array): void;
  /** Returns the CRC in little-endian order, as xz stores it. */
  getBytes(): Uint8Array;
}

function createTables(polynomialHigh: number, polynomialLow: number) {
  const highTable = new Int32Array(256);
  const lowTable = new Int32Array(256);
  for (let byte = 0; byte < 256; byte += 1) {
    let high = 0;
    let low = byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      const mask = -(low & 1);
      low = ((low >>> 1) | (high << 31)) ^ (polynomialLow & mask);
      high = (high >>> 1) ^ (polynomialHigh & mask);
    }
    highTable[byte] = high;
    lowTable[byte] = low;
  }
  return { highTable, lowTable };
}

const TABLES_BY_BIT_COUNT = {
  32: createTables(0, 0xedb88320),
  64: createTables(0xc96c5795, 0xd7870f42),
};

/** Continues `crc32`, which is 0 for the first chunk. */
export function updateCrc32(crc32: number, bytes: Uint8Array): number {
  const { lowTable } = TABLES_BY_BIT_COUNT[32];
  let remainder = ~crc32;
  for (let index = 0; index < bytes.length; index += 1) {
    remainder = (remainder >>> 8) ^ (lowTable[(remainder ^ (bytes[index] ?? 0)) & 0xff] ?? 0);
  }
  return ~remainder >>> 0;
}

export function createCrc(bitCount: 32 | 64): Crc {
  const { highTable, lowTable } = TABLES_BY_BIT_COUNT[bitCount];
  let high = bitCount === 64 ? -1 : 0;
  let low = -1;
  return {
    appendBytes(bytes) {
      for (let index = 0; index < bytes.length; index += 1) {
        const tableIndex = (low ^ (bytes[index] ?? 0)) & 0xff;
        low = ((low >>> 8) | (high << 24)) ^ (lowTable[tableIndex] ?? 0);
        high = (high >>> 8) ^ (highTable[tableIndex] ?? 0);
      }
    },
    getBytes() {
      const view = new DataView(new ArrayBuffer(8));
      view.setInt32(0, ~low, true);
      view.setInt32(4, ~high, true);
      return new Uint8Array(view.buffer, 0, bitCount / 8);
    },
  };
}
