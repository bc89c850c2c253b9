import { encode } from 'fast-png';

import { writeBarcodePng } from '../../../../test/builders/zxing-wasm';
import { decodeImage } from './decode-image.ts';
import { decodeGrayPng, invertImage } from './gray-image.ts';

async function renderBarcode(text: string, writerFormat: string, rotate = 0) {
  return decodeGrayPng(await writeBarcodePng(text, writerFormat, rotate));
}

describe('decodeImage', () => {
  it.each([
    ['QRCode', 'qr', 'مرحبا 🌙'],
    ['DataMatrix', 'datamatrix', 'Doha 2027'],
    ['Aztec', 'aztec', 'Doha 2027'],
    ['PDF417', 'pdf417', 'Doha 1234567890123456789012'],
    ['EAN13', 'ean13', '6291234567894'],
    ['EAN8', 'ean8', '96385074'],
    ['UPCA', 'upc_a', '036000291452'],
    ['UPCE', 'upc_e', '04252614'],
    ['UPCE', 'upc_e', '01234565'],
    ['Code39', 'code39', 'DOHA-2027'],
    ['Code93', 'code93', 'DOHA-2027'],
    ['Code128', 'code128', 'Doha-2027'],
    ['ITF', 'itf14', '10012345678902'],
    ['Codabar', 'codabar', 'A40156B'],
  ])('reads %s as %s: %s', async (writerFormat, format, content) => {
    expect(await decodeImage(await renderBarcode(content, writerFormat))).toEqual({
      format,
      content,
    });
  });

  it('reads a light code on a dark ground', async () => {
    const image = invertImage(await renderBarcode('Doha', 'QRCode'));

    expect(await decodeImage(image)).toMatchObject({ content: 'Doha' });
  });

  it('reads a barcode that is rotated by 90°', async () => {
    const image = await renderBarcode('6291234567894', 'EAN13', 90);

    expect(await decodeImage(image)).toMatchObject({ content: '6291234567894' });
  });

  it.each(['DataMatrix', 'Aztec', 'PDF417'])(
    'returns no result instead of wrong text for Arabic in %s',
    async (writerFormat) => {
      expect(await decodeImage(await renderBarcode('مرحبا 🌙', writerFormat))).toBeNull();
    },
  );
});

describe('decodeGrayPng', () => {
  it.each([
    ['a transparent background', { channels: 4, data: Uint8Array.of(0, 0, 0, 255, 0, 0, 0, 0) }],
    ['16-bit samples', { channels: 1, depth: 16, data: Uint16Array.of(0, 0xffff) }],
    ['1-bit samples', { channels: 1, depth: 1, data: Uint8Array.of(0b0100_0000) }],
    [
      'a palette',
      {
        channels: 1,
        palette: [
          [255, 255, 255],
          [0, 0, 0],
        ],
        data: Uint8Array.of(1, 0),
      },
    ],
  ])('reads a black and a white pixel from a PNG with %s', (_description, png) => {
    const { pixels } = decodeGrayPng(encode({ width: 2, height: 1, ...png }));

    expect([...pixels]).toEqual([0, 255]);
  });
});
