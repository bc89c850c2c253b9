import { CODE_FORMATS, type ScannedCode } from '../../lib/codes';

export interface NativeDetection {
  type: string | undefined;
  data: string | null;
  /** Android only. There, `data` is a display value that drops fields such as a Wi-Fi password. */
  raw?: string | null;
}

/** Returns null for a detection without text, or of a symbology that the app does not read. */
export function toScannedCode({ type, data, raw }: NativeDetection): ScannedCode | null {
  const format = CODE_FORMATS.find((candidate) => candidate === type);
  const content = raw ?? data;
  if (format === undefined || !content) {
    return null;
  }
  // iOS reports UPC-A as EAN-13, with or without the leading zero.
  if (format === 'ean13' && /^0?\d{12}$/.test(content)) {
    return { format: 'upc_a', content: content.slice(-12) };
  }
  return { format, content };
}

export function findFirstCode(detections: NativeDetection[]): ScannedCode | null {
  return detections.map(toScannedCode).find((code) => code !== null) ?? null;
}
