import { readFileSync } from 'node:fs';

import { decode as decodeJpeg } from 'jpeg-js';

import { decodeImage } from '../../src/features/codes/domain/decode-image';
import { decodeGrayPng, toGrayImage } from '../../src/features/codes/domain/gray-image';
import { MAX_DECODED_SIZE_PX } from '../../src/features/codes/services/scan-image';
import { downscaleImage } from '../../dev/fakes/codes/downscale-image';
import { getReferencePath, readReferenceJson } from './reference-data';

function readImage(fileName: string) {
  const bytes = readFileSync(getReferencePath(`barcodes/${fileName}`));
  const image = fileName.endsWith('.png')
    ? decodeGrayPng(bytes)
    : toGrayImage({ ...decodeJpeg(bytes, { useTArray: true }), channels: 4 });
  return downscaleImage(image, MAX_DECODED_SIZE_PX);
}

describe('the JavaScript image decoder on the reference images', () => {
  const results = [];

  beforeAll(async () => {
    for (const sample of readReferenceJson('barcodes/expected.json')) {
      results.push({ ...sample, code: await decodeImage(readImage(sample.file)) });
    }
  });

  it('returns no wrong result', () => {
    const wrongResults = results.filter(
      ({ code, format, expected_text }) =>
        code !== null && (code.content !== expected_text || code.format !== format),
    );

    expect(wrongResults).toEqual([]);
  });

  it('reads at least 40 of the codes', () => {
    const codeCount = results.filter(({ expected_text }) => expected_text !== null).length;
    const hitCount = results.filter(
      ({ code, expected_text }) => code !== null && code.content === expected_text,
    ).length;

    process.stdout.write(`JavaScript image decoder: ${hitCount} of ${codeCount} codes read\n`);
    expect(hitCount).toBeGreaterThanOrEqual(40);
  });
});
