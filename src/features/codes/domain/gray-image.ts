import { convertIndexedToRgb, decode, type DecodedPng } from 'fast-png';

export interface GrayImage {
  width: number;
  height: number;
  /** One luminance byte for each pixel, row by row. */
  pixels: Uint8ClampedArray;
}

interface InterleavedImage {
  width: number;
  height: number;
  /** 1 to 4: gray, gray and alpha, RGB, RGBA. */
  channels: number;
  data: ArrayLike<number>;
}

/** Converts 8-bit samples to luminance. Transparent pixels count as white, as they do on paper. */
export function toGrayImage({ width, height, channels, data }: InterleavedImage): GrayImage {
  const pixels = new Uint8ClampedArray(width * height);
  const hasColor = channels >= 3;
  const hasAlpha = channels % 2 === 0;
  for (let index = 0, offset = 0; index < pixels.length; index += 1, offset += channels) {
    const first = data[offset] ?? 0;
    const luminance = hasColor
      ? (first + 2 * (data[offset + 1] ?? 0) + (data[offset + 2] ?? 0)) >> 2
      : first;
    const alpha = hasAlpha ? (data[offset + channels - 1] ?? 0) : 255;
    pixels[index] = alpha === 255 ? luminance : 255 - ((255 - luminance) * alpha) / 255;
  }
  return { width, height, pixels };
}

/** Expands 1, 2 or 4-bit gray samples, whose rows start on a byte boundary, to 8 bits. */
function unpackSamples({ width, height, depth, data }: DecodedPng): Uint8Array {
  const samples = new Uint8Array(width * height);
  const rowByteCount = Math.ceil((width * depth) / 8);
  const maxSample = (1 << depth) - 1;
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const bitOffset = x * depth;
      const byte = data[y * rowByteCount + (bitOffset >> 3)] ?? 0;
      const sample = (byte >> (8 - depth - (bitOffset & 7))) & maxSample;
      samples[y * width + x] = (sample * 255) / maxSample;
    }
  }
  return samples;
}

/** Throws when `pngBytes` is not a valid PNG. */
export function decodeGrayPng(pngBytes: Uint8Array): GrayImage {
  const png = decode(pngBytes);
  if (png.palette !== undefined && png.channels === 1) {
    const channels = png.palette[0]?.length ?? 3;
    return toGrayImage({ ...png, channels, data: convertIndexedToRgb(png) });
  }
  if (png.depth === 16) {
    return toGrayImage({ ...png, data: png.data.map((sample) => sample >> 8) });
  }
  return toGrayImage(png.depth < 8 ? { ...png, data: unpackSamples(png) } : png);
}

export function invertImage(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((luminance) => 255 - luminance) };
}

/** Rotates by 90° clockwise. */
export function rotateImage({ width, height, pixels }: GrayImage): GrayImage {
  const rotatedPixels = new Uint8ClampedArray(pixels.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      rotatedPixels[x * height + (height - 1 - y)] = pixels[y * width + x] ?? 0;
    }
  }
  return { width: height, height: width, pixels: rotatedPixels };
}
