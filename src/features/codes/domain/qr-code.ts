import { correction, generate, mode, type Bitmap2D } from 'lean-qr';

export type QrCode = Pick<Bitmap2D, 'size' | 'get'>;

/** The light margin that ISO/IEC 18004 requires, in modules. */
export const QUIET_ZONE_SIZE = 4;

const MAX_DIGIT_COUNT = 7089;
const TOO_MUCH_DATA_ERROR_CODE = 4;
/** Up to this many bytes, the stronger error correction still gives a code that is easy to scan. */
const MAX_MEDIUM_CORRECTION_BYTES = 600;

/** Returns null when `content` exceeds the capacity of the largest QR code. */
export function createQrCode(content: string): QrCode | null {
  if (content.length > MAX_DIGIT_COUNT) {
    return null;
  }
  const byteCount = new TextEncoder().encode(content).length;
  // The default modes include Shift JIS, whose TextDecoder Hermes lacks.
  const data =
    byteCount === content.length
      ? mode.auto(content, { modes: [mode.numeric, mode.alphaNumeric, mode.ascii] })
      : mode.utf8(content);
  try {
    return generate(data, {
      minCorrectionLevel: byteCount <= MAX_MEDIUM_CORRECTION_BYTES ? correction.M : correction.L,
    });
  } catch (error) {
    if ((error as { code?: number }).code === TOO_MUCH_DATA_ERROR_CODE) {
      return null;
    }
    throw error;
  }
}

/** Returns SVG path data with one rectangle for each horizontal run of dark modules. */
export function toSvgPathData(qrCode: QrCode): string {
  let pathData = '';
  for (let y = 0; y < qrCode.size; y += 1) {
    let runLength = 0;
    for (let x = 0; x <= qrCode.size; x += 1) {
      if (x < qrCode.size && qrCode.get(x, y)) {
        runLength += 1;
      } else if (runLength > 0) {
        pathData += `M${x} ${y}v1h-${runLength}v-1z`;
        runLength = 0;
      }
    }
  }
  return pathData;
}
