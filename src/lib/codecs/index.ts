// The codecs themselves are in javascript-codecs.ts, which loads on first use.
export * from './byte-chunks.ts';
export * from './codec-error.ts';

/** `deflate-raw` has no header and no checksum. */
export type DeflateFormat = 'deflate-raw' | 'gzip';
export type CompressionFormat = DeflateFormat | 'bzip2' | 'xz';

export interface InflateInput {
  /** Raw deflate data. */
  bytes: Uint8Array;
  maxBytes: number;
}
