import type { ByteChunks, CompressionFormat, DeflateFormat, InflateInput } from '../lib/codecs';

/** WinZip AES: AES-CTR with a little-endian counter, and HMAC-SHA1 of the ciphertext. */
export interface AesCipher {
  /** Works in place. Every call except the last passes a multiple of 16 bytes. */
  transformBytes(bytes: Uint8Array, direction: 'encrypt' | 'decrypt'): void;
  /** Returns the HMAC and releases the cipher. */
  finishCipher(): Uint8Array;
  /** Releases the cipher. Has no effect on a released one. */
  releaseCipher(): void;
}

/** Replacements for the JavaScript implementations in zip.js. */
export interface ZipPrimitives {
  createAesCipher(key: Uint8Array, authenticationKey: Uint8Array): AesCipher;
  /** PBKDF2-HMAC-SHA1 with 1,000 iterations. `password` is UTF-8. */
  deriveKey(password: Uint8Array, salt: Uint8Array, byteCount: number): Promise<Uint8Array>;
}

/** Both stream methods read `input` on demand, and rethrow its errors unchanged. */
export interface StreamCodecs {
  /** A gzip stream has a 10-byte header, which zip.js removes to get deflate data and its CRC. */
  compressStream(format: DeflateFormat, input: ByteChunks): ByteChunks;
  /**
   * Decodes every concatenated stream and verifies its checksum. Throws a `CodecError` for
   * corrupt, truncated or unsupported data.
   */
  decompressStream(format: CompressionFormat, input: ByteChunks): ByteChunks;
  /** Compresses `bytes` of at most `chunkSizeBytes` to raw deflate data, without a stream. */
  deflateBytes(bytes: Uint8Array): Promise<Uint8Array>;
  /** Gives null for an input that is corrupt or truncated, or expands beyond its `maxBytes`. */
  inflateBatch(inputs: InflateInput[]): Promise<(Uint8Array | null)[]>;
  /** `crc32` is 0 for the first chunk. */
  updateCrc32(crc32: number, bytes: Uint8Array): number;
  /** Fills `bytes` from a cryptographically secure source, and returns it. */
  fillRandomBytes(bytes: Uint8Array): Uint8Array;
  /** The size of one read, which bounds the time that synchronous work blocks the UI. */
  chunkSizeBytes: number;
  zipPrimitives?: ZipPrimitives;
}
