/** The app's temporary copy of a photo that the user chose. */
export interface PickedImage {
  uri: string;
  /** Returns the image as a PNG, scaled down so that neither side exceeds `maxSizePx`. */
  readAsPng(maxSizePx: number): Promise<Uint8Array>;
  deleteCopy(): void;
}

export interface PhotoLibrary {
  /** Opens the system photo picker, which needs no permission. Returns null on cancel. */
  pickImage(): Promise<PickedImage | null>;
  /** Adds the image file at the `FileSystem` path `path`. Needs `photoSavePermission`. */
  saveImage(path: string): Promise<void>;
}
