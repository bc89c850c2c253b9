import { createTimeSlicer } from '../../../../lib/async/time-slicer';
import { getExtension } from '../../../../lib/files';
import type { ArchiveEntry } from '../../domain/archive-listing';
import {
  decodePreviewText,
  getPreviewKind,
  MAX_IMAGE_PREVIEW_BYTES,
  MAX_TEXT_PREVIEW_BYTES,
  type EntryPreview,
} from '../../domain/preview';
import { readEntryBytes } from './read-entry-bytes';
import type { OpenedArchive, OperationOptions, ReadOptions } from './types';

/** A multiple of three, so that the pieces join without padding. */
const BASE64_STEP_BYTES = 3 * 4096;

export type PreviewOptions = ReadOptions & OperationOptions;

/** A data URI keeps the image of an encrypted archive off the disk. */
async function toDataUri(bytes: Uint8Array, fileName: string): Promise<string> {
  const yieldIfDue = createTimeSlicer();
  const pieces = [`data:image/${getExtension(fileName).replace('jpg', 'jpeg')};base64,`];
  for (let offset = 0; offset < bytes.length; offset += BASE64_STEP_BYTES) {
    pieces.push(btoa(String.fromCharCode(...bytes.subarray(offset, offset + BASE64_STEP_BYTES))));
    await yieldIfDue();
  }
  return pieces.join('');
}

export async function readPreview(
  archive: OpenedArchive,
  entry: ArchiveEntry,
  options: PreviewOptions,
): Promise<EntryPreview> {
  const readBytes = (maxBytes: number) => readEntryBytes(archive, entry, { ...options, maxBytes });
  const previewKind = getPreviewKind(entry);
  if (previewKind === 'image') {
    return entry.sizeBytes > MAX_IMAGE_PREVIEW_BYTES
      ? { kind: 'unavailable', reason: 'imageTooLarge' }
      : { kind: 'image', uri: await toDataUri(await readBytes(entry.sizeBytes), entry.path) };
  }
  if (previewKind === null) {
    return { kind: 'unavailable', reason: 'binary' };
  }
  const isTruncated = entry.sizeBytes > MAX_TEXT_PREVIEW_BYTES;
  const text = decodePreviewText(await readBytes(MAX_TEXT_PREVIEW_BYTES), { isTruncated });
  // NUL is valid UTF-8, but no text file contains it.
  return text === null || text.includes('\0')
    ? { kind: 'unavailable', reason: 'notUtf8' }
    : { kind: 'text', text, isTruncated };
}
