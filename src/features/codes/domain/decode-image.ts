import {
  AztecCodeReader,
  BarcodeFormat,
  BinaryBitmap,
  DataMatrixReader,
  DecodeHintType,
  HybridBinarizer,
  MultiFormatOneDReader,
  PDF417Reader,
  QRCodeReader,
  RGBLuminanceSource,
  type Reader,
  type Result,
} from '@zxing/library';

import { yieldToEventLoop } from '../../../lib/async/index.ts';
import type { CodeFormat, ScannedCode } from '../../../lib/codes/index.ts';
import { invertImage, rotateImage, type GrayImage } from './gray-image.ts';
import { UpcEReader } from './upc-e-reader.ts';

const FORMATS = new Map<BarcodeFormat, CodeFormat>([
  [BarcodeFormat.QR_CODE, 'qr'],
  [BarcodeFormat.DATA_MATRIX, 'datamatrix'],
  [BarcodeFormat.AZTEC, 'aztec'],
  [BarcodeFormat.PDF_417, 'pdf417'],
  [BarcodeFormat.EAN_13, 'ean13'],
  [BarcodeFormat.EAN_8, 'ean8'],
  [BarcodeFormat.UPC_A, 'upc_a'],
  [BarcodeFormat.UPC_E, 'upc_e'],
  [BarcodeFormat.CODE_39, 'code39'],
  [BarcodeFormat.CODE_93, 'code93'],
  [BarcodeFormat.CODE_128, 'code128'],
  [BarcodeFormat.ITF, 'itf14'],
  [BarcodeFormat.CODABAR, 'codabar'],
]);

// TRY_HARDER multiplies the time and adds false positives.
const HINTS = new Map([[DecodeHintType.POSSIBLE_FORMATS, [...FORMATS.keys()]]]);

/**
 * The library ignores the character set marker (ECI) of every symbology but QR, and returns wrong
 * text for such a code. An Aztec marker is ten leading zero bits, and can yield wrong ASCII.
 */
function isReliableResult(result: Result): boolean {
  const format = result.getBarcodeFormat();
  if (format === BarcodeFormat.QR_CODE) {
    return true;
  }
  const [firstByte, secondByte = 0] = result.getRawBytes() ?? [];
  const hasAztecEci = format === BarcodeFormat.AZTEC && firstByte === 0 && secondByte < 0x40;
  return !hasAztecEci && !/[\u001a\u0080-\uffff]/.test(result.getText());
}

function readCode(reader: Reader, bitmap: BinaryBitmap): ScannedCode | null {
  try {
    const result = reader.decode(bitmap, HINTS);
    const format = FORMATS.get(result.getBarcodeFormat());
    const content = result.getText();
    return format !== undefined && content !== '' && isReliableResult(result)
      ? { format, content }
      : null;
  } catch {
    // A reader throws when it finds no code of its symbology.
    return null;
  }
}

async function runReaders({ width, height, pixels }: GrayImage): Promise<ScannedCode | null> {
  const bitmap = new BinaryBitmap(
    new HybridBinarizer(new RGBLuminanceSource(pixels, width, height)),
  );
  // The symbologies with error correction come first, because they do not misread.
  const readers = [
    new QRCodeReader(),
    new DataMatrixReader(),
    new AztecCodeReader(),
    new PDF417Reader(),
    new MultiFormatOneDReader(HINTS),
    new UpcEReader(),
  ];
  for (const reader of readers) {
    await yieldToEventLoop();
    const code = readCode(reader, bitmap);
    if (code !== null) {
      return code;
    }
  }
  return null;
}

/** Tries `image` as it is, inverted, and rotated by 90°, and yields between readers. */
export async function decodeImage(image: GrayImage): Promise<ScannedCode | null> {
  return (
    (await runReaders(image)) ??
    (await runReaders(invertImage(image))) ??
    (await runReaders(rotateImage(image)))
  );
}
