import { createTimeSlicer } from '../../../../lib/async/time-slicer';
import { getExtension } from '../../../../lib/files';
import type { ArchiveEntry } from '../../domain/archive-listing';
import {
  detectTextEncoding,
  getPreviewKind,
  MAX_IMAGE_PREVIEW_BYTES,
  MAX_TEXT_PREVIEW_BYTES,
  type EntryPreview,
} from '../../domain/preview';
import { decodeLegacyText } from './decode-legacy-text';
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

function decodeText(bytes: Uint8Array): string | null {
  const encoding = detectTextEncoding(bytes);
  if (encoding === 'legacy') {
    // Windows-1256 holds Arabic and the accented letters of French.
    return decodeLegacyText(bytes, 'windows1256');
  }
  return encoding && new TextDecoder(encoding).decode(bytes, { stream: true });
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
  const text = previewKind && decodeText(await readBytes(MAX_TEXT_PREVIEW_BYTES));
  return text === null
    ? { kind: 'unavailable', reason: 'binary' }
    : { kind: 'text', text, isTruncated: entry.sizeBytes > MAX_TEXT_PREVIEW_BYTES };
}
