import type { ScannedCode } from '../../../lib/codes';
import type { ImageScanner } from '../../../ports/image-scanner';
import type { PickedImage } from '../../../ports/photo-library';
import { decodeImage } from '../domain/decode-image';
import { decodeGrayPng } from '../domain/gray-image';

/** Bounds the time and memory of the JavaScript decoder, whatever the size of the photo. */
export const MAX_DECODED_SIZE_PX = 1024;

/**
 * Tries the platform's decoder, then the JavaScript one, and deletes the picked copy. Returns null
 * when neither finds a code, and rejects when the image is unreadable.
 */
export async function scanImage(
  image: PickedImage,
  imageScanner: ImageScanner,
): Promise<ScannedCode | null> {
  try {
    // A phone without Google Play has no native decoder.
    const nativeCode = await imageScanner.scanImage(image.uri).catch(() => null);
    if (nativeCode !== null) {
      return nativeCode;
    }
    return await decodeImage(decodeGrayPng(await image.readAsPng(MAX_DECODED_SIZE_PX)));
  } finally {
    image.deleteCopy();
  }
}
