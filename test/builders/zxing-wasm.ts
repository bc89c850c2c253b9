import { readFileSync } from 'node:fs';

import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm/full';

// zxing-cpp shares no code with the app's encoder or decoder. Without `wasmBinary`, the package
// would download its module.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/full/zxing_full.wasm')) },
});

export async function readQrPng(pngBytes: Uint8Array): Promise<string | undefined> {
  const [result] = await readBarcodes(pngBytes, {
    formats: ['QRCode'],
    textMode: 'Plain',
    maxNumberOfSymbols: 1,
  });
  return result?.text;
}

export async function writeBarcodePng(text: string, format: string, rotate = 0) {
  const { image } = await writeBarcode(text, { format, scale: 4, rotate });
  return new Uint8Array(await image.arrayBuffer());
}
