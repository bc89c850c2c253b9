export interface FileEntry {
  /** Absolute and `/`-separated, without a URI scheme or percent-encoding. */
  path: string;
  name: string;
  kind: 'file' | 'directory' | 'link';
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface FileReader {
  sizeBytes: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Syncs the file to storage. */
  close(): Promise<void>;
}

export type FileErrorCode =
  | 'notFound'
  | 'accessDenied'
  | 'diskFull'
  | 'alreadyExists'
  | 'notEmpty'
  | 'crossVolume'
  | 'unknown';

export class FileSystemError extends Error {
  readonly code: FileErrorCode;
  readonly path: string;

  constructor(code: FileErrorCode, path: string, options?: ErrorOptions) {
    super(`file operation on "${path}" failed with ${code}`, options);
    this.name = 'FileSystemError';
    this.code = code;
    this.path = path;
  }
}

/** Every method rejects with a `FileSystemError`, and none follows a link. */
export interface FileSystem {
  /** The app's private directory for temporary files. */
  cacheDirectory: string;
  /** Returns null when nothing exists at `path`. */
  getEntry(path: string): Promise<FileEntry | null>;
  listDirectory(path: string): Promise<FileEntry[]>;
  /** The parent must exist, and `path` must not. */
  createDirectory(path: string): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  /** The parent must exist, and `path` must not. */
  createWriter(path: string): Promise<FileWriter>;
  /** Works within one volume. Replaces a file at `targetPath` only when `overwrite` is true. */
  renameEntry(
    sourcePath: string,
    targetPath: string,
    options: { overwrite: boolean },
  ): Promise<void>;
  /** Deletes a file, a link or an empty directory. */
  deleteEntry(path: string): Promise<void>;
  getFreeBytes(path: string): Promise<number>;
}
