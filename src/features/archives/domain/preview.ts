import { getExtension, getFileType } from '../../../lib/files/index.ts';
import type { ArchiveEntry } from './archive-listing.ts';

export const MAX_TEXT_PREVIEW_BYTES = 1_000_000;
export const MAX_IMAGE_PREVIEW_BYTES = 30_000_000;

const MAX_BLOCK_LENGTH = 2000;

export type EntryPreview =
  | { kind: 'text'; text: string; isTruncated: boolean }
  | { kind: 'image'; uri: string }
  | { kind: 'unavailable'; reason: 'binary' | 'notUtf8' | 'imageTooLarge' };

/** A file of unknown type is tried as text, because many text files have no extension. */
export function getPreviewKind({ path }: ArchiveEntry): 'text' | 'image' | null {
  const fileType = getFileType(path);
  if (fileType === 'image') {
    return 'image';
  }
  const isText = ['text', 'code', 'other'].includes(fileType) || getExtension(path) === 'csv';
  return isText ? 'text' : null;
}

/** Returns null unless `bytes` is UTF-8. When truncated, it may end inside a character. */
export function decodePreviewText(bytes: Uint8Array, { isTruncated }: { isTruncated: boolean }) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: isTruncated });
  } catch {
    return null;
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
