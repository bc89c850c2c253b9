import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  readdirSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import {
  createDiskWorkspace,
  extractFile,
  generateNoise,
  generateText,
  hashFiles,
  toNamedFile,
} from '../builders/archives';
import { createNodeStreamCodecs } from '../builders/node-stream-codecs';
import { getReferencePath, readReferenceJson } from './reference-data';

const PASSWORD = 'كلمة secret';
const referenceArchives = readReferenceJson('archives/expected.json');

function run7Zip(directory: string, ...parameters: string[]): string {
  try {
    const env = { ...process.env, LC_ALL: 'C.UTF-8' };
    return execFileSync('7zz', parameters, { cwd: directory, encoding: 'utf8', env });
  } catch (error) {
    throw error.code === 'ENOENT' ? new Error('test:reference needs 7zz on PATH') : error;
  }
}

describe.each([
  ['JavaScript codecs', undefined],
  ['native codecs', createNodeStreamCodecs()],
])('archives with %s', (_codecsName, codecs) => {
  const { archives, createDirectory, deleteWorkspace } = createDiskWorkspace(
    codecs && { loadStreamCodecs: () => codecs },
  );
  afterAll(deleteWorkspace);

  function createSourceTree() {
    const directory = createDirectory();
    mkdirSync(path.join(directory, 'مستندات/empty'), { recursive: true });
    writeFileSync(path.join(directory, 'مستندات/تقرير.txt'), generateText(700_000));
    writeFileSync(path.join(directory, 'photo.jpg'), generateNoise(2_300_000));
    writeFileSync(path.join(directory, 'empty.txt'), '');
    writeFileSync(path.join(directory, ' spaced name.txt'), 'x');
    return directory;
  }

  it.each(referenceArchives)('extracts $file to its expected hashes', async (reference) => {
    const outputDirectory = createDirectory();

    const result = await extractFile(archives, getReferencePath(`archives/${reference.file}`), {
      outputDirectory,
      password: reference.password ?? undefined,
      nameEncoding: reference.legacy_name_encoding ?? 'cp720',
    });

    // The name of a single compressed file is the tool's choice.
    const isSingleFile = /(?<!\.tar)\.(gz|bz2|xz)$/.test(reference.file);
    const expectedHashes = reference.entries.map((entry) => [
      isSingleFile ? path.parse(reference.file).name : entry.path,
      entry.sha256,
    ]);
    expect(result.problems).toEqual([]);
    expect(hashFiles(outputDirectory)).toEqual(Object.fromEntries(expectedHashes));
  });

  it.each(referenceArchives.filter(({ password }) => password))(
    'writes nothing from $file with a wrong password',
    async ({ file }) => {
      const outputDirectory = createDirectory();

      const extraction = extractFile(archives, getReferencePath(`archives/${file}`), {
        outputDirectory,
        password: 'wrong',
      });

      await expect(extraction).rejects.toMatchObject({ failure: { code: 'wrongPassword' } });
      expect(readdirSync(outputDirectory)).toEqual([]);
    },
  );

  it.each([
    ['zipjs', 'lorem-split.zip', 'lorem-split.z03'],
    ['zipjs', 'lorem-split.zip', 'lorem-split.z07'],
    ['zipjs', 'lorem-split.z01', 'lorem-split.zip'],
    ['generated', '7zip-volumes.zip.001', '7zip-volumes.zip.002'],
    ['generated', '7zip-volumes.zip.002', '7zip-volumes.zip.001'],
  ])('opening %s/%s names the missing part %s', async (group, openedName, missingName) => {
    const directory = createDirectory();
    cpSync(getReferencePath(`archives/${group}`), directory, { recursive: true });
    rmSync(path.join(directory, missingName));

    const opening = archives.openArchive(toNamedFile(path.join(directory, openedName)), {
      nameEncoding: 'cp437',
    });

    await expect(opening).rejects.toMatchObject({
      failure: { code: 'missingPart', fileName: missingName },
    });
  });

  it.each([
    ['plain', {}, 1],
    ['stored', { compression: 'stored' }, 1],
    ['encrypted', { password: PASSWORD }, 1],
    ['split', { partSizeBytes: 1_000_000 }, 3],
    ['encrypted and split', { password: PASSWORD, partSizeBytes: 1_000_000 }, 3],
    ['split but smaller than one part', { partSizeBytes: 50_000_000 }, 1],
  ])('creates a ZIP that 7-Zip extracts: %s', async (_name, options, partCount) => {
    const sourceDirectory = createSourceTree();
    const outputDirectory = createDirectory();
    const sources = readdirSync(sourceDirectory).map((name) =>
      toNamedFile(path.join(sourceDirectory, name)),
    );

    const zip = await archives.createZip({
      ...options,
      sources,
      outputDirectory,
      fileName: 'a.zip',
    });

    const report = run7Zip(outputDirectory, 'x', `-p${PASSWORD}`, '-oextracted', zip.path);
    expect(report).not.toMatch(/warning|error/i);
    expect(zip.partPaths).toHaveLength(partCount);
    expect(hashFiles(path.join(outputDirectory, 'extracted'))).toEqual(hashFiles(sourceDirectory));
    expect(statSync(path.join(outputDirectory, 'extracted/مستندات/empty')).isDirectory()).toBe(
      true,
    );
  });

  it('encrypts with what 7-Zip identifies as AES-256', async () => {
    const sources = [toNamedFile(path.join(createSourceTree(), 'مستندات/تقرير.txt'))];
    const outputDirectory = createDirectory();

    await archives.createZip({ sources, outputDirectory, fileName: 'a.zip', password: PASSWORD });

    expect(run7Zip(outputDirectory, 'l', '-slt', 'a.zip')).toContain('Method = AES-256 Deflate');
  });

  it.each([
    ['a.zip', ['-mm=Deflate64']],
    ['a.zip', ['-mm=BZip2']],
    ['a.zip', ['-mm=XZ']],
    ['a.zip', ['-mem=AES192', '-psecret']],
    ['a.zip', ['-mem=ZipCrypto', '-psecret']],
    ['a.tar', []],
  ])('extracts %s from 7-Zip with %j', async (archiveName, switches) => {
    const sourceDirectory = createSourceTree();
    const archivePath = path.join(createDirectory(), archiveName);
    const outputDirectory = createDirectory();
    run7Zip(sourceDirectory, 'a', ...switches, archivePath, '.');

    await extractFile(archives, archivePath, { outputDirectory, password: 'secret' });

    expect(hashFiles(outputDirectory)).toEqual(hashFiles(sourceDirectory));
  });

  it.each([
    ['-mx=1'],
    ['-mx=9'],
    ['-m0=LZMA2:d=64k'],
    ['-m0=LZMA2:lc=0:lp=4:pb=4'],
    ['-m0=LZMA2:lc=4:pb=0'],
    ['-ms=256k'],
    ['-mcrc=0'],
    ['-mcrc=8'],
  ])('decodes an xz stream from 7-Zip with %s', async (compressionSwitch) => {
    const sourceDirectory = createDirectory();
    const contents = [generateText(400_000), generateNoise(200_000), new Uint8Array(300_000)];
    writeFileSync(path.join(sourceDirectory, 'a'), Buffer.concat([...contents, contents[0]]));
    const archivePath = path.join(createDirectory(), 'a.xz');
    const outputDirectory = createDirectory();
    run7Zip(sourceDirectory, 'a', compressionSwitch, archivePath, 'a');

    await extractFile(archives, archivePath, { outputDirectory });

    expect(hashFiles(outputDirectory)).toEqual(hashFiles(sourceDirectory));
  });

  it('refuses the PPMd method by name', async () => {
    const archivePath = path.join(createDirectory(), 'a.zip');
    run7Zip(createSourceTree(), 'a', '-mm=PPMd', archivePath, 'مستندات/تقرير.txt');

    const result = await extractFile(archives, archivePath, { outputDirectory: createDirectory() });

    expect(result.problems).toEqual([
      { path: 'مستندات/تقرير.txt', reason: 'unsupported', feature: 'PPMd' },
    ]);
  });
});

describe('a ZIP64 archive', () => {
  const { archives, createDirectory, deleteWorkspace } =
    createDiskWorkspace(createNodeStreamCodecs());
  afterAll(deleteWorkspace);

  it('holds an entry over 4 GiB that 7-Zip verifies', async () => {
    const sizeBytes = 2 ** 32 + 5;
    const outputDirectory = createDirectory();
    const sourcePath = path.join(outputDirectory, 'sparse.img');
    writeFileSync(sourcePath, 'start');
    truncateSync(sourcePath, sizeBytes);

    const sources = [toNamedFile(sourcePath)];
    const zip = await archives.createZip({ sources, outputDirectory, fileName: 'a.zip' });

    const { entries } = await archives.openArchive(toNamedFile(zip.path), {
      nameEncoding: 'cp437',
    });
    expect(entries).toMatchObject([{ path: 'sparse.img', sizeBytes }]);
    expect(run7Zip(outputDirectory, 't', 'a.zip')).toMatch(/Everything is Ok\s+Size:\s+4294967301/);
  }, 600_000);
});
