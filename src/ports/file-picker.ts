export interface PickedFile {
  /** Readable through `FileSystem`. */
  path: string;
  /** The name that the user saw, which can differ from the last segment of `path`. */
  name: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Returns no files when the user cancels. */
  pickFiles(options: { mimeTypes: string[]; allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Returns a path that is writable through `FileSystem`, or null when the user cancels. */
  pickDirectory(): Promise<string | null>;
  /**
   * Copies the file at `path` to a location that the user chooses, which needs no permission.
   * Returns false when the user cancels. Rejects with a `FileSystemError`.
   */
  exportFile(file: { path: string; mimeType: string }): Promise<boolean>;
}
