import { gunzipSync, gzipSync } from 'node:zlib';

import { concatenateBytes, type ByteChunks } from './byte-chunks.ts';
import { CodecError } from './codec-error.ts';
import { createJavaScriptCodecs } from './javascript-codecs.ts';

const { compressStream, decompressStream } = createJavaScriptCodecs((bytes) => bytes);

const TEXT = Array.from({ length: 60 }, (_, index) => `line ${index ** 2} of the text\n`).join('');

// The output of bzip2 1.0.8 and xz 5 for TEXT.
const BZIP2_BASE64 =
  'QlpoMTFBWSZTWf97V8cAAatZgAAQQAB/4ANlhEAwAOSwaMKI0nqA0EpkQ0UaABNUqABoMT8BVVsCqqSxxtddXHLMRtBywUW4W5cJtK2JcUNwlU5gCqryBVVpUHnjPFp9eBtT4jDHs5VjDCi0GhbQFTyRovLWJSm0Rnj0sqC5ZbrZexTxrROJWaWnWGoimm9c4htWhoHEeISIbixy0+SzlTWNZmTA1MznnTM4a0PtD5Q2oZQ2oa0NqHWhvQyob0P4u5IpwoSH+9q+OA==';
const XZ_BASE64 =
  '/Td6WFoAAATm1rRGAgAhAQwAAACPmEGc4AT5ANldADYaSh8IoCYDTQad+LKKIkUYs3IS1S1x+hgzhrghB/lzO2QOAexlDB3pRzSJeh+ojPMadfJEHX6Lz52r/6XduVC19rg4ueOU9XnWU1i9plgcn5bTT3MWCD5gtuc3l9L+ywOMZ6YHOQ/f17n/Q0ZKZqcmRs1Vr7ge5PR/LLWWP00RnlKGmi+dX8ZdcgYkjyA5diPNqUgs++DV57wjYAoC/Wo5yHUH1BZutxpxAIcOalBroCC0o6zih/gK9l05uQaiDXe/bnF8q/fwMat+7JbJ3lr/o8xuy0ldlgAAAAAAA7GnZbm6X9MAAfUB+gkAAIu4YF2xxGf7AgAAAAAEWVo=';

async function* splitBytes(bytes: Uint8Array, chunkBytes: number): ByteChunks {
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    yield bytes.subarray(offset, offset + chunkBytes);
  }
}

async function collectBytes(chunks: ByteChunks): Promise<Buffer> {
  const collected: Uint8Array[] = [];
  for await (const chunk of chunks) {
    collected.push(chunk);
  }
  return Buffer.from(concatenateBytes(collected));
}

async function decodeText(format, bytes: Uint8Array, chunkBytes = bytes.length) {
  return (await collectBytes(decompressStream(format, splitBytes(bytes, chunkBytes)))).toString();
}

describe.each([
  ['gzip', gzipSync(TEXT)],
  ['bzip2', Buffer.from(BZIP2_BASE64, 'base64')],
  ['xz', Buffer.from(XZ_BASE64, 'base64')],
] as const)('decompressing %s', (format, compressed) => {
  it.each([1, 7, compressed.length, 10_000])(
    'joins concatenated streams that arrive in chunks of %i bytes',
    async (chunkBytes) => {
      const input = Buffer.concat([compressed, compressed]);

      expect(await decodeText(format, input, chunkBytes)).toBe(TEXT + TEXT);
    },
  );

  it('rejects every truncation', async () => {
    for (let byteCount = 1; byteCount < compressed.length; byteCount += 1) {
      await expect(decodeText(format, compressed.subarray(0, byteCount))).rejects.toThrow(
        CodecError,
      );
    }
  });

  it('never returns wrong text for a changed byte', async () => {
    for (let offset = 0; offset < compressed.length; offset += 1) {
      const input = compressed.map((byte, index) => (index === offset ? byte ^ 0x10 : byte));

      const outcome = await decodeText(format, input).catch((error) => error.name);

      expect([TEXT, 'CodecError']).toContain(outcome);
    }
  });

  it('rethrows an error of its input unchanged', async () => {
    const inputError = new Error('read failed');
    async function* readInput() {
      yield compressed.subarray(0, 20);
      throw inputError;
    }

    await expect(collectBytes(decompressStream(format, readInput()))).rejects.toBe(inputError);
  });
});

describe('gzip', () => {
  it.each([1, 10_000])('ignores zero padding, in chunks of %i bytes', async (chunkBytes) => {
    const input = Buffer.concat([gzipSync(TEXT), Buffer.alloc(100)]);

    expect(await decodeText('gzip', input, chunkBytes)).toBe(TEXT);
  });

  it('compresses into a stream that zlib reads', async () => {
    const output = await collectBytes(compressStream('gzip', splitBytes(Buffer.from(TEXT), 100)));

    expect(gunzipSync(output).toString()).toBe(TEXT);
  });
});

describe('xz', () => {
  it.each([
    [
      'XZ BCJ/Delta',
      '/Td6WFoAAATm1rRGAgEEACEBFgANhjUfAQAAYQAAAAAFK2Uud4QCMwABGQGlLIHMH7bzfQEAAAAABFla',
    ],
    [
      'XZ SHA-256',
      '/Td6WFoAAArh+wyhAgAhARYAAAB0L+WjAQAAYQAAAADKl4ESyhu9yvrCMbOaI9xNp4bv+BR8TnK5gHeFr+5IuwABMQEPgtyRGJtLmgEAAAAAClla',
    ],
  ])('refuses %s by name', async (unsupportedFeature, base64) => {
    await expect(decodeText('xz', Buffer.from(base64, 'base64'))).rejects.toMatchObject({
      unsupportedFeature,
    });
  });
});
