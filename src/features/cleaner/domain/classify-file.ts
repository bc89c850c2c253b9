import { getBaseName, getParentPath, isTemporaryName } from '../../../lib/files/index.ts';
import type { FileEntry } from '../../../ports/file-system.ts';

export const LARGE_FILE_BYTES = 100_000_000;

/** Android cannot tell which files are open, so a recent modification counts as use. */
const JUNK_MIN_AGE_MS = 24 * 60 * 60 * 1000;
const DUPLICATE_MIN_AGE_MS = 10 * 60 * 1000;

// docs/files.md lists these rules; keep the two in step.
const JUNK_NAME_PATTERN = /\.(tmp|temp|crdownload)$|^(thumbs\.db|\.ds_store)$/i;
const JUNK_DIRECTORY_PATTERN = /\/\.(thumbnails|cache)\//i;
const MARKER_NAME_PATTERN = /^\.(nomedia|database_uuid)$/i;
const BACKUP_PATH_PATTERN = /backup|\.(bak|crypt\d+)(\.|$)|احتياط/i;
const UNREADABLE_DIRECTORY_PATTERN = /\/Android\/(data|obb)$/i;
export const PRIMARY_VOLUME_PATTERN = /^\/storage\/emulated\/\d+\/?/;

/** Android closes these directories to every other app, even with all-files access. */
export function isAppPrivateDirectory(path: string): boolean {
  return UNREADABLE_DIRECTORY_PATTERN.test(path);
}

/** An extraction or a new ZIP is written inside a directory that has a temporary name. */
export function isStagedFile(path: string): boolean {
  return path.endsWith('.partial') && isTemporaryName(getBaseName(getParentPath(path)));
}

export function isJunk({ name, path, modifiedAtMs }: FileEntry, nowMs: number): boolean {
  const isAllowlisted =
    JUNK_NAME_PATTERN.test(name) ||
    JUNK_DIRECTORY_PATTERN.test(path) ||
    isTemporaryName(name) ||
    isStagedFile(path);
  return (
    isAllowlisted &&
    nowMs - modifiedAtMs >= JUNK_MIN_AGE_MS &&
    !MARKER_NAME_PATTERN.test(name) &&
    !BACKUP_PATH_PATTERN.test(path)
  );
}

/** A backup is a deliberate copy, and a hidden file belongs to an app or is already in the trash. */
export function isDuplicateCandidate(file: FileEntry, nowMs: number): boolean {
  return (
    file.sizeBytes > 0 &&
    nowMs - file.modifiedAtMs >= DUPLICATE_MIN_AGE_MS &&
    !file.path.includes('/.') &&
    !BACKUP_PATH_PATTERN.test(file.path)
  );
}

/** A copy on a card or a USB drive leaves the phone with it. */
function rankVolume({ path }: FileEntry): number {
  return PRIMARY_VOLUME_PATTERN.test(path) ? 0 : 1;
}

function rankLocation({ path }: FileEntry): number {
  if (/\/DCIM\//i.test(path)) {
    return 0;
  }
  return /\/(Download|Android)\//i.test(path) ? 2 : 1;
}

/**
 * Puts the copy to retain first. Internal storage comes first, and within a volume the camera's
 * copy, else one that the user filed, else the oldest.
 */
export function sortCopies(copies: readonly FileEntry[]): FileEntry[] {
  return [...copies].sort(
    (first, second) =>
      rankVolume(first) - rankVolume(second) ||
      rankLocation(first) - rankLocation(second) ||
      first.modifiedAtMs - second.modifiedAtMs ||
      first.path.length - second.path.length,
  );
}
