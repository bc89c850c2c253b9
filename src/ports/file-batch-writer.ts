export interface FileContents {
  path: string;
  bytes: Uint8Array;
}

export interface FileRename {
  sourcePath: string;
  targetPath: string;
  overwrite: boolean;
}

/**
 * `createWriter` and `renameEntry` of `FileSystem`, for many files in one call. Each method rejects
 * with the `FileSystemError` of one failed file, and only when no other is still in progress.
 */
export interface FileBatchWriter {
  writeFiles(files: FileContents[]): Promise<void>;
  renameFiles(renames: FileRename[]): Promise<void>;
}
