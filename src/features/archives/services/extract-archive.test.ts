import { gzipSync } from 'node:zlib';

import { zipSync } from 'fflate';
import { packTar } from 'modern-tar';

import {
  buildZip,
  createArchiveApp,
  OUTPUT_DIRECTORY,
} from '../../../../test/builders/archive-app';
import { generateNoise } from '../../../../test/builders/archives';

const CENTRAL_HEADER = 'PK\x01\x02';

let app: ReturnType<typeof createArchiveApp>;
beforeEach(() => {
  app = createArchiveApp();
});

const extractZip = (files: Parameters<typeof buildZip>[0], options = {}) =>
  app.extractPath(app.putArchive(buildZip(files)), options);

const answerWith = (choice: string) => ({ resolveConflict: async () => choice });

function buildTar(files: Record<string, string>) {
  const toEntry = ([name, body]: [string, string]) => ({
    header: { name, size: body.length },
    body,
  });
  return packTar(Object.entries(files).map(toEntry));
}

function changeByte(bytes: Uint8Array, offset: number): Uint8Array {
  return bytes.map((byte, index) => (index === offset ? byte ^ 1 : byte));
}

const findText = (bytes: Uint8Array, text: string) => Buffer.from(bytes).indexOf(text, 0, 'latin1');

describe('entry paths', () => {
  it.each(['../x.txt', 'a/../../x.txt', '..\\x.txt', '/x.txt', 'C:\\x.txt'])(
    'rejects %s and extracts the other entries',
    async (path) => {
      const result = await extractZip({ [path]: 'outside', 'notes..txt': 'inside' });

      expect(result.problems).toEqual([{ path, reason: 'unsafePath' }]);
      expect(app.readOutput()).toEqual({ 'notes..txt': 'inside' });
    },
  );

  it('rejects a name over 255 bytes', async () => {
    const path = 'م'.repeat(128);

    expect((await extractZip({ [path]: '' })).problems).toEqual([{ path, reason: 'nameTooLong' }]);
  });

  it('replaces the characters that shared storage refuses', async () => {
    await extractZip({ './logs\\12:30?.txt': 'x' });

    expect(app.readOutput()).toEqual({ 'logs/12_30_.txt': 'x' });
  });

  it('rejects a symbolic link in a ZIP', async () => {
    const zip = zipSync({ link: [Buffer.from('/etc'), { os: 3, attrs: 0o120777 * 2 ** 16 }] });

    const result = await app.extractPath(app.putArchive(zip));

    expect(result.problems).toEqual([{ path: 'link', reason: 'link' }]);
  });

  it.each([
    [{ type: 'symlink', linkname: '/etc' }, 'link'],
    [{ type: 'link', linkname: 'a' }, 'link'],
    [{ type: 'fifo' }, 'specialFile'],
    [{ pax: { 'GNU.sparse.major': '1' } }, 'specialFile'],
  ])('rejects the TAR entry %j', async (header, reason) => {
    const tar = await packTar([{ header: { name: 'entry', size: 0, ...header } }]);

    const result = await app.extractPath(app.putArchive(tar, 'a.tar'));

    expect(result.problems).toEqual([{ path: 'entry', reason }]);
  });

  it('rejects a sparse file in the old GNU format', async () => {
    const tar = await buildTar({ sparse: 'body' });
    // The type flag gains as much as the name loses, which keeps the header checksum valid.
    const typeChange = 'S'.charCodeAt(0) - '0'.charCodeAt(0);
    tar[156] += typeChange;
    tar[0] -= typeChange;

    const result = await app.extractPath(app.putArchive(tar, 'a.tar'));

    expect(result.problems).toEqual([{ path: 'Pparse', reason: 'specialFile' }]);
  });

  it('keeps every entry when names collide inside the archive', async () => {
    await extractZip({ 'a.txt': '1', 'A.TXT': '2', b: '3', 'b/c': '4' });

    expect(app.readOutput()).toEqual({ 'a.txt': '1', 'A (1).TXT': '2', b: '3', 'b (1)/c': '4' });
  });

  it('creates an empty directory', async () => {
    await extractZip({ 'empty/': '' });

    expect(await app.fileSystem.listDirectory(OUTPUT_DIRECTORY)).toMatchObject([
      { name: 'empty', kind: 'directory' },
    ]);
  });

  it('extracts only the selected entries of a TAR', async () => {
    const tar = await buildTar({ a: '1', b: '2', c: '3' });
    const archive = await app.openPath(app.putArchive(gzipSync(tar), 'a.tgz'));

    await app.archives.extractArchive(archive, {
      ...answerWith('cancel'),
      outputDirectory: OUTPUT_DIRECTORY,
      entries: [archive.entries[1]],
    });

    expect(app.readOutput()).toEqual({ b: '2' });
  });
});

describe('name conflicts', () => {
  it.each([
    ['overwrite', { 'A.txt': 'new' }],
    ['keepBoth', { 'A.txt': 'old', 'a (1).txt': 'new' }],
    ['skip', { 'A.txt': 'old' }],
  ])('applies %s to a name that differs only in case', async (choice, expectedFiles) => {
    app.fileSystem.putFile(`${OUTPUT_DIRECTORY}/A.txt`, 'old');

    await extractZip({ 'a.txt': 'new' }, answerWith(choice));

    expect(app.readOutput()).toEqual(expectedFiles);
  });

  it('writes nothing when the user cancels at a conflict', async () => {
    app.fileSystem.putFile(`${OUTPUT_DIRECTORY}/b`, 'old');

    await expect(extractZip({ a: 'new', b: 'new' }, answerWith('cancel'))).rejects.toMatchObject({
      failure: { code: 'cancelled' },
    });
    expect(app.readOutput()).toEqual({ b: 'old' });
  });

  it('still asks about each file of a merged directory', async () => {
    app.fileSystem.putFile(`${OUTPUT_DIRECTORY}/d/e/a`, 'old');
    const resolveConflict = async ({ kind }) => (kind === 'directory' ? 'overwrite' : 'skip');

    const result = await extractZip({ 'd/e/a': 'new', 'd/e/b': 'new' }, { resolveConflict });

    expect(result).toMatchObject({ extractedCount: 1, skippedCount: 1 });
    expect(app.readOutput()).toEqual({ 'd/e/a': 'old', 'd/e/b': 'new' });
  });

  it('never writes through an existing link', async () => {
    app.fileSystem.putSymbolicLink(`${OUTPUT_DIRECTORY}/d`);

    await extractZip({ 'd/a': 'new' }, answerWith('overwrite'));

    expect(app.readOutput()).toEqual({ 'd (1)/a': 'new' });
  });

  it('never replaces a file that appears during the extraction', async () => {
    const onProgress = () => app.fileSystem.putFile(`${OUTPUT_DIRECTORY}/a`, 'other app');

    await expect(extractZip({ a: 'new' }, { onProgress })).rejects.toMatchObject({
      code: 'alreadyExists',
    });
    expect(app.readOutput()).toEqual({ a: 'other app' });
  });
});

describe('damaged archives', () => {
  it('keeps the existing file when its replacement fails its checksum', async () => {
    app.fileSystem.putFile(`${OUTPUT_DIRECTORY}/a`, 'old');
    const zip = buildZip({ a: 'damaged', b: 'intact' }, { isStored: true });
    const path = app.putArchive(changeByte(zip, findText(zip, 'damaged')));

    const result = await app.extractPath(path, answerWith('overwrite'));

    expect(result.problems).toEqual([{ path: 'a', reason: 'corrupt' }]);
    expect(app.readOutput()).toEqual({ a: 'old', b: 'intact' });
  });

  it('stops an entry that exceeds its declared size', async () => {
    const zip = Buffer.from(buildZip({ bomb: new Uint8Array(3_000_000) }));
    zip.writeUInt32LE(10, 22);
    zip.writeUInt32LE(10, findText(zip, CENTRAL_HEADER) + 24);
    app.fileSystem.setFreeBytes(OUTPUT_DIRECTORY, 1000);

    const result = await app.extractPath(app.putArchive(zip));

    expect(result.problems).toEqual([{ path: 'bomb', reason: 'corrupt' }]);
  });

  describe.each([
    ['a small entry', 2000],
    ['a streamed entry', 200_000],
  ])('with %s', (_description, sizeBytes) => {
    const changeSize = (change: number) => (zip: Buffer) =>
      zip.writeUInt32LE(sizeBytes + change, findText(zip, CENTRAL_HEADER) + 24);
    const buildTwoEntries = () => Buffer.from(buildZip({ a: 'x'.repeat(sizeBytes), b: 'intact' }));

    it.each([
      ['a wrong CRC', (zip) => (zip[findText(zip, CENTRAL_HEADER) + 16] ^= 1)],
      ['one byte more than it declares', changeSize(-1)],
      ['one byte less than it declares', changeSize(1)],
      ['no local header', (zip) => zip.fill(0, 2, 4)],
      ['invalid deflate data', (zip) => zip.fill(0xff, 31, 35)],
    ])('leaves it out when it has %s', async (_damage, damageZip) => {
      const zip = buildTwoEntries();
      damageZip(zip);

      const result = await app.extractPath(app.putArchive(zip));

      expect(result.problems).toEqual([{ path: 'a', reason: 'corrupt' }]);
      expect(app.readOutput()).toEqual({ b: 'intact' });
    });

    it('leaves out a second entry that reuses its data', async () => {
      const contents = 'x'.repeat(sizeBytes);
      const zip = Buffer.from(buildZip({ a: contents, b: contents }));
      zip.writeUInt32LE(0, zip.lastIndexOf(CENTRAL_HEADER) + 42);

      const result = await app.extractPath(app.putArchive(zip));

      expect(result.problems).toEqual([{ path: 'b', reason: 'corrupt' }]);
    });

    it('trusts the central directory over a wrong CRC in its local header', async () => {
      const result = await app.extractPath(app.putArchive(changeByte(buildTwoEntries(), 14)));

      expect(result).toMatchObject({ extractedCount: 2, problems: [] });
    });

    it('reports an archive that vanished after it was listed, and no damaged entry', async () => {
      const path = app.putArchive(buildTwoEntries());
      const archive = await app.openPath(path);
      app.fileSystem.removePath(path);

      const extraction = app.archives.extractArchive(archive, {
        outputDirectory: OUTPUT_DIRECTORY,
      });

      await expect(extraction).rejects.toMatchObject({ code: 'notFound', path });
    });
  });

  it('writes nothing from a tar.gz whose final checksum fails after it was listed', async () => {
    const bytes = gzipSync(await buildTar({ a: '1', b: '2' }));
    const archive = await app.openPath(app.putArchive(bytes, 'a.tar.gz'));
    app.putArchive(changeByte(bytes, bytes.length - 6), 'a.tar.gz');

    const extraction = app.archives.extractArchive(archive, {
      ...answerWith('cancel'),
      outputDirectory: OUTPUT_DIRECTORY,
    });

    await expect(extraction).rejects.toMatchObject({ failure: { code: 'corrupt' } });
    expect(app.readOutput()).toEqual({});
  });

  it.each([
    ['a.zip', async () => buildZip({ a: generateNoise(2000) })],
    ['a.tar', () => buildTar({ a: 'x'.repeat(2000) })],
    ['a.gz', async () => gzipSync(generateNoise(2000))],
  ])('reports a truncated %s as damaged', async (fileName, buildArchive) => {
    const path = app.putArchive((await buildArchive()).subarray(0, 1000), fileName);

    await expect(app.openPath(path)).rejects.toMatchObject({
      failure: { code: 'corrupt', fileName },
    });
  });

  it.each([0, 5, 2000])('reports %i arbitrary bytes as no archive', async (byteCount) => {
    await expect(app.openPath(app.putArchive(generateNoise(byteCount)))).rejects.toMatchObject({
      failure: { code: 'notArchive' },
    });
  });

  it('extracts an empty file that is marked as deflated and has no data', async () => {
    const zip = Buffer.from(buildZip({ a: '' }, { isStored: true }));
    zip.writeUInt16LE(8, 8);
    zip.writeUInt16LE(8, findText(zip, CENTRAL_HEADER) + 10);

    await app.extractPath(app.putArchive(zip));

    expect(app.readOutput()).toEqual({ a: '' });
  });

  it('opens a gzip file that has the wrong extension', async () => {
    await app.extractPath(app.putArchive(gzipSync('text'), 'notes.zip'));

    expect(app.readOutput()).toEqual({ notes: 'text' });
  });
});

describe('limits', () => {
  it('refuses more declared bytes than free space before any write', async () => {
    const path = app.putArchive(buildZip({ a: new Uint8Array(5000) }));
    app.fileSystem.setFreeBytes(OUTPUT_DIRECTORY, 4999);

    await expect(app.extractPath(path)).rejects.toMatchObject({
      failure: { code: 'notEnoughSpace', requiredBytes: 5000, freeBytes: 4999 },
    });
    expect(app.fileSystem.getWriteCount()).toBe(0);
  });

  it('refuses a ZIP with 200,001 entries at its first entry', async () => {
    const zip = Buffer.from(buildZip({ a: '' }));
    const directoryOffset = findText(zip, CENTRAL_HEADER);
    const directory = Buffer.concat(new Array(200_001).fill(zip.subarray(directoryOffset, -22)));
    const zip64Records = Buffer.alloc(76);
    zip64Records.write('PK\x06\x06\x2c');
    [200_001, 200_001, directory.length, directoryOffset].forEach((value, index) =>
      zip64Records.writeUInt32LE(value, 24 + index * 8),
    );
    zip64Records.write('PK\x06\x07', 56);
    zip64Records.writeUInt32LE(directoryOffset + directory.length, 64);
    zip64Records.writeUInt32LE(1, 72);
    const endRecord = Buffer.from(zip.subarray(-22)).fill(0xff, 8, 20);
    const records = [zip.subarray(0, directoryOffset), directory, zip64Records, endRecord];
    const onProgress = jest.fn();

    const extraction = app.extractPath(app.putArchive(Buffer.concat(records)), { onProgress });

    await expect(extraction).rejects.toMatchObject({ failure: { code: 'tooManyEntries' } });
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe('the staging directory of a killed process', () => {
  const ABANDONED_PATH = `${OUTPUT_DIRECTORY}/.toolbox-killed.partial`;

  it('is deleted before the free space is checked', async () => {
    const path = app.putArchive(buildZip({ a: 'x'.repeat(5000) }));
    app.fileSystem.putFile(`${ABANDONED_PATH}/0`, 'x'.repeat(5000));
    app.fileSystem.setFreeBytes(OUTPUT_DIRECTORY, 0);

    await app.extractPath(path);

    expect(Object.keys(app.readOutput())).toEqual(['a']);
  });

  it('is told from that of a running extraction', async () => {
    const { renameEntry } = app.fileSystem;
    jest.spyOn(app.fileSystem, 'renameEntry').mockImplementationOnce(async (...parameters) => {
      await extractZip({ b: '2' });
      return renameEntry(...parameters);
    });

    await extractZip({ a: '1' });

    expect(app.readOutput()).toEqual({ a: '1', b: '2' });
  });

  it('is told from the temporary file of a copy', async () => {
    app.fileSystem.putFile(ABANDONED_PATH, 'copying');

    await extractZip({ a: '1' });

    expect(app.fileSystem.hasPath(ABANDONED_PATH)).toBe(true);
  });
});

describe.each([
  ['a.zip', async (files) => buildZip(files)],
  ['a.tar.gz', async (files) => gzipSync(await buildTar(files))],
])('interrupting the extraction of %s', (fileName, buildArchive) => {
  const NEW_FILES = { a: 'new'.repeat(50_000), 'd/b': 'new', 'd/e/c': 'new' };

  it('leaves every file whole, old or new, whichever write fails', async () => {
    const bytes = await buildArchive(NEW_FILES);
    async function extractWithFault(writeIndex: number) {
      app = createArchiveApp();
      app.fileSystem.putFile(`${OUTPUT_DIRECTORY}/a`, 'old');
      const path = app.putArchive(bytes, fileName);
      app.fileSystem.failWrite(writeIndex);
      const error = await app.extractPath(path, answerWith('overwrite')).then(
        () => null,
        (reason) => reason,
      );
      expect(app.fileSystem.readFile(path)).toEqual(new Uint8Array(bytes));
      return error;
    }
    await extractWithFault(Infinity);
    const lastWriteIndex = app.fileSystem.getWriteCount() - 1;

    // The last write deletes the empty staging directory, and its failure is not reported.
    for (let writeIndex = 0; writeIndex < lastWriteIndex; writeIndex += 1) {
      const error = await extractWithFault(writeIndex);

      expect(error).toMatchObject({ code: 'diskFull', path: expect.not.stringMatching('partial') });
      const { a, ...otherFiles } = app.readOutput();
      expect(['old', NEW_FILES.a]).toContain(a);
      expect(NEW_FILES).toMatchObject(otherFiles);
    }
    expect(await extractWithFault(lastWriteIndex)).toBeNull();
    expect(app.readOutput()).toEqual(NEW_FILES);
    expect(lastWriteIndex).toBeGreaterThan(12);
  });

  it.each([0, 1, 2, 3])('changes nothing when cancelled after %i files', async (fileCount) => {
    const controller = new AbortController();
    const onProgress = ({ completedCount, totalBytes, totalCount }) =>
      totalCount > 0 && totalBytes > 0 && completedCount === fileCount && controller.abort('stop');
    const path = app.putArchive(await buildArchive(NEW_FILES), fileName);

    const extraction = app.extractPath(path, { signal: controller.signal, onProgress });

    await expect(extraction).rejects.toBe('stop');
    expect(await app.fileSystem.listDirectory(OUTPUT_DIRECTORY)).toEqual([]);
  });
});
