import type { FileEntry } from './file-system';

export interface StorageVolume {
  path: string;
  /** The system's name for the volume, such as "SanDisk SD card". */
  label: string;
  isPrimary: boolean;
  totalBytes: number;
  freeBytes: number;
}

export interface FileRange {
  path: string;
  offset: number;
  byteCount: number;
}

/**
 * The volumes that all-files access opens, and bulk operations that keep file contents out of
 * JavaScript. Each call does a bounded amount of work, so callers report progress and cancel
 * between calls. Methods reject with a `FileSystemError`; a batch has null for each failed item.
 */
export interface SharedStorage {
  listVolumes(): Promise<StorageVolume[]>;
  listDirectories(paths: string[]): Promise<(FileEntry[] | null)[]>;
  countChildren(path: string): Promise<number>;
  /** Two paths have the same id when they lead to the same file. */
  getFileIds(paths: string[]): Promise<(string | null)[]>;
  /** Returns 32-bit checksums. A range that extends past the end of its file fails. */
  hashRanges(ranges: FileRange[]): Promise<(number | null)[]>;
  /** Returns true when both files hold all of `range`, with equal bytes. */
  compareRange(range: FileRange, otherPath: string): Promise<boolean>;
  /**
   * Appends `range` to `targetPath` and returns the number of bytes copied. At offset 0 it creates
   * the target, which must not exist.
   */
  copyRange(range: FileRange, targetPath: string): Promise<number>;
  /** Syncs a copied file to storage and sets its modification time. */
  finishCopy(path: string, modifiedAtMs: number): Promise<void>;
  /** Returns an image URI, or null when the file has no thumbnail. */
  getThumbnailUri(path: string): Promise<string | null>;
  /** Opens the file in another app. Returns false when no installed app can. */
  openFile(path: string): Promise<boolean>;
  /** Opens the system dialog that clears the caches of all apps. */
  requestAppCacheClearing(): Promise<void>;
}
