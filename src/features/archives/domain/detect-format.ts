export const TAR_BLOCK_BYTES = 512;

const CHECKSUM_START = 148;
const CHECKSUM_END = 156;
const SPACE = 0x20;

const MAGIC_BY_COMPRESSION = {
  gzip: [0x1f, 0x8b],
  bzip2: [0x42, 0x5a, 0x68],
  xz: [0xfd, 0x37, 0x7a, 0x58, 0x5a, 0x00],
};

export type StreamCompression = keyof typeof MAGIC_BY_COMPRESSION;

export function detectCompression(header: Uint8Array): StreamCompression | null {
  const compressions = Object.keys(MAGIC_BY_COMPRESSION) as StreamCompression[];
  const hasMagic = (compression: StreamCompression) =>
    MAGIC_BY_COMPRESSION[compression].every((byte, index) => header[index] === byte);
  return compressions.find(hasMagic) ?? null;
}

/**
 * Old TAR headers have no magic, so this verifies the header's checksum. An empty TAR is all zeros,
 * and only `fileName` tells it from other data.
 */
export function isTarHeader(header: Uint8Array, fileName: string): boolean {
  if (header.length < TAR_BLOCK_BYTES) {
    return false;
  }
  if (header.every((byte) => byte === 0)) {
    return /\.(tar(\.\w+)?|tgz|tbz2?|txz)$/i.test(fileName);
  }
  const checksumText = String.fromCharCode(...header.subarray(CHECKSUM_START, CHECKSUM_END));
  const checksum = header.reduce(
    (sum, byte, index) => sum + (index >= CHECKSUM_START && index < CHECKSUM_END ? SPACE : byte),
    0,
  );
  return parseInt(checksumText, 8) === checksum;
}

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
/** The end record, its longest comment, and the ZIP64 locator's disk count before it. */
export const ZIP_TAIL_BYTES = END_RECORD_BYTES + 0xffff + 4;

/** Returns how many `.z01`-style parts the ZIP that ends with `tail` has, including itself. */
export function countZipDisks(tail: Uint8Array): number {
  const view = new DataView(tail.buffer, tail.byteOffset, tail.length);
  for (let offset = tail.length - END_RECORD_BYTES; offset >= 0; offset -= 1) {
    if (
      view.getUint32(offset, true) === END_RECORD_SIGNATURE &&
      offset + END_RECORD_BYTES + view.getUint16(offset + 20, true) === tail.length
    ) {
      const lastDiskIndex = view.getUint16(offset + 4, true);
      const isZip64 = lastDiskIndex === 0xffff && offset >= 4;
      return isZip64 ? Math.max(view.getUint32(offset - 4, true), 1) : lastDiskIndex + 1;
    }
  }
  return 1;
}
