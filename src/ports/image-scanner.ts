import type { ScannedCode } from '../lib/codes';

export interface ImageScanner {
  /** Runs the platform's decoder. Rejects when the device has none or cannot read the image. */
  scanImage(imageUri: string): Promise<ScannedCode | null>;
}
