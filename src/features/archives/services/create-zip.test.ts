import { unzipSync } from 'fflate';

import { createFakePorts } from '../../../../dev/fakes/create-fake-ports';
import {
  buildZip,
  createArchiveApp,
  OUTPUT_DIRECTORY,
  SOURCE_DIRECTORY,
} from '../../../../test/builders/archive-app';
import { computeSha256, generateNoise } from '../../../../test/builders/archives';
import { createArchivesService } from './archives-service';

let app: ReturnType<typeof createArchiveApp>;
beforeEach(() => {
  app = createArchiveApp();
});

async function createZip(files: Parameters<typeof buildZip>[0], options = {}) {
  const sources = await app.putSources(files);
  return app.archives.createZip({
    sources,
    outputDirectory: OUTPUT_DIRECTORY,
    fileName: 'a.zip',
    ...options,
  });
}

const listOutputNames = async () =>
  (await app.fileSystem.listDirectory(OUTPUT_DIRECTORY)).map(({ name }) => name).sort();

const listEntryNames = (path: string) => Object.keys(unzipSync(app.fileSystem.readFile(path)));

describe('createArchivesService', () => {
  it('loads no codec until an archive is used', () => {
    const loadStreamCodecs = jest.fn();

    createArchivesService({ ...createFakePorts(), loadStreamCodecs });

    expect(loadStreamCodecs).not.toHaveBeenCalled();
  });
});

describe('createZip', () => {
  it('stores directories recursively and leaves out links', async () => {
    app.fileSystem.putSymbolicLink(`${SOURCE_DIRECTORY}/d/link`);

    const { path } = await createZip({ 'd/تقرير.txt': 'text' });

    expect(listEntryNames(path)).toEqual(['d/', 'd/تقرير.txt']);
  });

  it('numbers sources that have the same name', async () => {
    const files = await app.putSources({ first: '1', second: '2' });

    const { path } = await createZip(
      {},
      { sources: files.map((file) => ({ ...file, name: 'a' })) },
    );

    expect(listEntryNames(path)).toEqual(['a', 'a (1)']);
  });

  it('writes the CRC of a stored entry before its data', async () => {
    const { path } = await createZip({ 'photo.jpg': '123456789' });

    const header = Buffer.from(app.fileSystem.readFile(path));
    const [flags, method] = [header.readUInt16LE(6), header.readUInt16LE(8)];
    expect({ hasDescriptor: (flags & 8) !== 0, method, crc32: header.readUInt32LE(14) }).toEqual({
      hasDescriptor: false,
      method: 0,
      crc32: 0xcbf43926,
    });
  });

  it.each([
    ['A.ZIP', 'a.zip', 'a (1).zip'],
    ['a.z01', 'a.zip', 'a (1).zip'],
    ['a.apks', 'a.apks', 'a (1).apks'],
  ])('beside %s saves %s as %s', async (existingName, fileName, expectedName) => {
    app.fileSystem.putFile(`${OUTPUT_DIRECTORY}/${existingName}`, 'old');

    const { path } = await createZip({ a: '1' }, { fileName });

    expect(path).toBe(`${OUTPUT_DIRECTORY}/${expectedName}`);
    expect(app.readOutput()[existingName]).toBe('old');
  });

  it('deletes the staging directory that a killed process left', async () => {
    app.fileSystem.putFile(`${OUTPUT_DIRECTORY}/.toolbox-killed.partial/0`, 'unfinished');

    await createZip({ a: '1' });

    expect(await listOutputNames()).toEqual(['a.zip']);
  });

  it('refuses a part size below 1 MB', async () => {
    await expect(createZip({ a: '1' }, { partSizeBytes: 999_999 })).rejects.toThrow(RangeError);
  });

  it('creates parts that open from any part, also under the names of picked copies', async () => {
    const contents = generateNoise(1_100_000);
    const { partPaths } = await createZip({ 'a.jpg': contents }, { partSizeBytes: 1_000_000 });
    const companions = partPaths.map((path, index) => {
      const copyPath = app.putArchive(app.fileSystem.readFile(path), `copy-${index}`);
      return { path: copyPath, name: path.slice(OUTPUT_DIRECTORY.length + 1) };
    });

    const archive = await app.archives.openArchive(
      { ...companions[0], companions },
      { nameEncoding: 'cp437' },
    );
    await app.archives.extractArchive(archive, { outputDirectory: OUTPUT_DIRECTORY });

    expect(companions.map(({ name }) => name)).toEqual(['a.z01', 'a.zip']);
    expect(computeSha256(app.fileSystem.readFile(`${OUTPUT_DIRECTORY}/a.jpg`))).toBe(
      computeSha256(contents),
    );
  });

  it.each([
    [
      'grows',
      () => app.fileSystem.putFile(`${SOURCE_DIRECTORY}/b`, 'longer'),
      { failure: { code: 'sourceChanged', fileName: 'b' } },
    ],
    [
      'vanishes',
      () => app.fileSystem.removePath(`${SOURCE_DIRECTORY}/b`),
      { code: 'notFound', path: `${SOURCE_DIRECTORY}/b` },
    ],
  ])('names a source that %s, and leaves nothing', async (_change, changeSource, expectedError) => {
    const onProgress = jest.fn().mockImplementationOnce(changeSource);

    await expect(createZip({ a: '1', b: '2' }, { onProgress })).rejects.toMatchObject(
      expectedError,
    );
    expect(await listOutputNames()).toEqual([]);
  });

  it('leaves nothing when cancelled inside a file', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort('stop') };

    await expect(createZip({ a: generateNoise(300_000) }, options)).rejects.toBe('stop');
    expect(await listOutputNames()).toEqual([]);
  });

  it.each([
    [
      'an encrypted ZIP',
      { 'a.txt': 'text', 'd/b.txt': '', 'c.jpg': new Uint8Array(140_000) },
      { password: 'secret' },
    ],
    ['a split ZIP', { 'a.jpg': new Uint8Array(1_010_000) }, { partSizeBytes: 1_000_000 }],
  ])('leaves no part of %s, whichever write fails', async (_name, files, options) => {
    await createZip(files, options);
    // The last write deletes the empty staging directory, and its failure is not reported.
    const reportedWriteCount = app.fileSystem.getWriteCount() - 1;

    for (let writeIndex = 0; writeIndex < reportedWriteCount; writeIndex += 1) {
      app = createArchiveApp();
      app.fileSystem.failWrite(writeIndex);

      await expect(createZip(files, options)).rejects.toMatchObject({
        code: 'diskFull',
        path: expect.not.stringMatching('partial'),
      });
      expect(await listOutputNames()).toEqual([]);
      expect(app.fileSystem.listFiles(SOURCE_DIRECTORY)).toHaveLength(Object.keys(files).length);
    }
    expect(reportedWriteCount).toBeGreaterThan(6);
  });
});

describe('readSmallZipEntry', () => {
  it.each([
    [{}, { status: 'read', bytes: new TextEncoder().encode('{}') }],
    [{ password: undefined }, { status: 'passwordRequired' }],
    [{ password: 'wrong' }, { status: 'wrongPassword' }],
    [{ entryName: 'other.json' }, { status: 'entryNotFound' }],
    [{ maxBytes: 1 }, { status: 'tooLarge' }],
    [{ path: `${SOURCE_DIRECTORY}/a.json` }, { status: 'invalid' }],
  ])('with %j gives %j', async (options, expectedResult) => {
    const { path } = await createZip({ 'a.json': '{}' }, { password: 'secret' });
    const request = { path, entryName: 'a.json', maxBytes: 2, password: 'secret', ...options };

    expect(await app.archives.readSmallZipEntry(request)).toEqual(expectedResult);
  });

  it('refuses an entry whose authentication code was changed', async () => {
    const { path } = await createZip({ 'a.json': '{}' }, { password: 'secret' });
    const zip = Buffer.from(app.fileSystem.readFile(path));
    zip[zip.lastIndexOf('PK\x07\x08') - 1] ^= 1;
    const request = { entryName: 'a.json', maxBytes: 2, password: 'secret' };

    const result = await app.archives.readSmallZipEntry({ ...request, path: app.putArchive(zip) });

    expect(result).toEqual({ status: 'invalid' });
  });
});
