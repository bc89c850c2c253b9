import { buildZip, createArchiveApp } from '../../../../test/builders/archive-app';
import { generateNoise } from '../../../../test/builders/archives';

let app: ReturnType<typeof createArchiveApp>;
beforeEach(() => {
  app = createArchiveApp();
});

describe('readPreview', () => {
  async function previewFile(name: string, contents: string | Uint8Array) {
    const archive = await app.openPath(app.putArchive(buildZip({ [name]: contents })));
    return app.archives.readPreview(archive, archive.entries[0]);
  }

  it('decodes UTF-8 text without its byte order mark', async () => {
    const preview = await previewFile('a.txt', '\ufeffسلام');

    expect(preview).toEqual({ kind: 'text', text: 'سلام', isTruncated: false });
  });

  it.each([
    ['UTF-16', Buffer.from('\ufeffسلام', 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from('hello', 'utf16le')],
    ['Windows-1256', Uint8Array.of(0xd3, 0xe1, 0xc7, 0xe3)],
    ['a whole file that ends inside a character', Uint8Array.of(0x61, 0xd9)],
    ['binary data', Uint8Array.of(1, 0, 2)],
  ])('reports %s as not UTF-8 text', async (_description, bytes) => {
    expect(await previewFile('a', bytes)).toEqual({ kind: 'unavailable', reason: 'notUtf8' });
  });

  it('reads 1 MB of text, without the character that the limit cuts', async () => {
    const preview = await previewFile('a.txt', `a${'م'.repeat(600_000)}`);

    expect([preview.isTruncated, preview.text.length, preview.text.at(-1)]).toEqual([
      true,
      500_000,
      'م',
    ]);
  });

  it('returns an image as a data URI', async () => {
    const bytes = generateNoise(30_001);

    expect(await previewFile('a.JPG', bytes)).toEqual({
      kind: 'image',
      uri: `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`,
    });
  });

  it('does not read an image over 30 MB', async () => {
    const archive = await app.openPath(app.putArchive(buildZip({ 'a.png': '' })));

    const preview = await app.archives.readPreview(archive, {
      ...archive.entries[0],
      sizeBytes: 30_000_001,
    });

    expect(preview).toEqual({ kind: 'unavailable', reason: 'imageTooLarge' });
  });

  it('offers no preview of a document', async () => {
    expect(await previewFile('a.pdf', '%PDF')).toMatchObject({ reason: 'binary' });
  });
});
