import { encode } from 'fast-png';

import { QUIET_ZONE_SIZE, type QrCode } from './qr-code.ts';

const MIN_IMAGE_SIZE_PX = 1024;

/** Returns a 1-bit black-on-white PNG, at least 1,024 pixels square, with whole-pixel modules. */
export function encodeQrPng(qrCode: QrCode): Uint8Array {
  const moduleCount = qrCode.size + 2 * QUIET_ZONE_SIZE;
  const moduleSizePx = Math.ceil(MIN_IMAGE_SIZE_PX / moduleCount);
  const sizePx = moduleCount * moduleSizePx;
  const rowByteCount = Math.ceil(sizePx / 8);
  const data = new Uint8Array(rowByteCount * sizePx);

  for (let moduleY = 0; moduleY < moduleCount; moduleY += 1) {
    const row = new Uint8Array(rowByteCount);
    for (let x = 0; x < sizePx; x += 1) {
      const moduleX = Math.floor(x / moduleSizePx);
      if (!qrCode.get(moduleX - QUIET_ZONE_SIZE, moduleY - QUIET_ZONE_SIZE)) {
        row[x >> 3] = (row[x >> 3] ?? 0) | (0x80 >> (x & 7));
      }
    }
    for (let rowIndex = 0; rowIndex < moduleSizePx; rowIndex += 1) {
      data.set(row, (moduleY * moduleSizePx + rowIndex) * rowByteCount);
    }
  }
  return encode({ width: sizePx, height: sizePx, depth: 1, channels: 1, data });
}
