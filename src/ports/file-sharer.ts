export interface FileSharer {
  /** Opens the system share sheet. */
  shareFiles(paths: string[], options?: { mimeType?: string }): Promise<void>;
}
