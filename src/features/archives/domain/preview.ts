import { getExtension, getFileType } from '../../../lib/files/index.ts';
import type { ArchiveEntry } from './archive-listing.ts';

export const MAX_TEXT_PREVIEW_BYTES = 1_000_000;
export const MAX_IMAGE_PREVIEW_BYTES = 30_000_000;

const BINARY_SAMPLE_BYTES = 4096;
const MAX_BLOCK_LENGTH = 2000;

export type EntryPreview =
  | { kind: 'text'; text: string; isTruncated: boolean }
  | { kind: 'image'; uri: string }
  | { kind: 'unavailable'; reason: 'binary' | 'imageTooLarge' };

/** A file of unknown type is tried as text, because many text files have no extension. */
export function getPreviewKind({ path }: ArchiveEntry): 'text' | 'image' | null {
  const fileType = getFileType(path);
  if (fileType === 'image') {
    return 'image';
  }
  const isText = ['text', 'code', 'other'].includes(fileType) || getExtension(path) === 'csv';
  return isText ? 'text' : null;
}

/** Returns null for data that is not text, and `legacy` for text in a single-byte code page. */
export function detectTextEncoding(bytes: Uint8Array) {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) {
    return 'utf-16le';
  }
  if (bytes[0] === 0xfe && bytes[1] === 0xff) {
    return 'utf-16be';
  }
  if (bytes.subarray(0, BINARY_SAMPLE_BYTES).includes(0)) {
    return null;
  }
  try {
    // `stream` accepts a character that the size limit cut in two.
    new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
    return 'utf-8';
  } catch {
    return 'legacy';
  }
}

/** Follows the first letter, so that an English file reads correctly in the Arabic interface. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  return /^[^a-z]*?[\u0621-\u064a]/i.test(text) ? 'rtl' : 'ltr';
}

/** Splits at line ends into blocks for a list, since one view cannot lay out a megabyte. */
export function splitTextBlocks(text: string): string[] {
  const blocks: string[] = [];
  let start = 0;
  while (text.length - start > MAX_BLOCK_LENGTH) {
    const candidate = text.slice(start, start + MAX_BLOCK_LENGTH);
    const lineEndIndex = candidate.lastIndexOf('\n');
    const block =
      lineEndIndex >= 0
        ? candidate.slice(0, lineEndIndex)
        : candidate.replace(/[\ud800-\udbff]$/, '');
    blocks.push(block);
    start += block.length + (lineEndIndex >= 0 ? 1 : 0);
  }
  return [...blocks, text.slice(start)];
}
