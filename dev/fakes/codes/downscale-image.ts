import type { GrayImage } from '../../../src/features/codes/domain/gray-image';

/** Scales `image` down by area averaging until it fits `maxSizePx`, as the native resizer does. */
export function downscaleImage(image: GrayImage, maxSizePx: number): GrayImage {
  const scale = Math.max(image.width, image.height) / maxSizePx;
  if (scale <= 1) {
    return image;
  }
  const width = Math.max(1, Math.round(image.width / scale));
  const height = Math.max(1, Math.round(image.height / scale));
  const sums = new Uint32Array(width * height);
  const counts = new Uint32Array(width * height);
  for (let y = 0; y < image.height; y += 1) {
    const rowOffset = Math.floor((y * height) / image.height) * width;
    for (let x = 0; x < image.width; x += 1) {
      const index = rowOffset + Math.floor((x * width) / image.width);
      sums[index] = (sums[index] ?? 0) + (image.pixels[y * image.width + x] ?? 0);
      counts[index] = (counts[index] ?? 0) + 1;
    }
  }
  const pixels = Uint8ClampedArray.from(sums, (sum, index) => sum / (counts[index] ?? 1));
  return { width, height, pixels };
}
