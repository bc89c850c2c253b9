import { File } from 'expo-file-system';

import { createFakePorts } from '../../../dev/fakes/create-fake-ports';
import { buildZip } from '../../../test/builders/archive-app';
import { extractFile } from '../../../test/builders/archives';
import { createArchivesService } from '../../features/archives';
import { deleteTree, readFileBytes, writeFileBytes } from '../../lib/files';
import { createIosArchivePorts } from './create-ios-archive-ports';
import { createExpoFileSystem } from './files/expo-file-system';

// jest-expo replaces the native module of expo-file-system with one that keeps its files in memory.
const OUTPUT_DIRECTORY = '/mock/document/output';
const fileSystem = createExpoFileSystem();
const archives = createArchivesService({
  ...createFakePorts(),
  ...createIosArchivePorts(),
  fileSystem,
});

const putFile = (path: string, bytes: Uint8Array) =>
  writeFileBytes(fileSystem, path, bytes, { uniqueId: 'test', overwrite: true });

const listNames = async (path: string) =>
  (await fileSystem.listDirectory(path)).map(({ name }) => name);

async function extractZip(options = {}) {
  const path = `${fileSystem.cacheDirectory}/a.zip`;
  await putFile(path, buildZip({ a: Uint8Array.of(2) }));
  return extractFile(archives, path, { outputDirectory: OUTPUT_DIRECTORY, ...options });
}

beforeEach(async () => {
  jest.restoreAllMocks();
  await deleteTree(fileSystem, OUTPUT_DIRECTORY);
  await fileSystem.createDirectory(OUTPUT_DIRECTORY);
});

describe('an extraction on iOS', () => {
  it('has nothing in the output directory until its files are verified', async () => {
    const listings = [];

    await extractZip({ onProgress: () => listings.push(listNames(OUTPUT_DIRECTORY)) });

    expect(await listings.at(-1)).toEqual([]);
  });

  it('deletes the staging directory that a killed process left in the cache', async () => {
    await fileSystem.createDirectory(`${fileSystem.cacheDirectory}/.toolbox-killed.partial`);

    await extractZip();

    expect(await listNames(fileSystem.cacheDirectory)).toEqual(['a.zip']);
  });

  it('replaces a file that the user chose to overwrite', async () => {
    await putFile(`${OUTPUT_DIRECTORY}/a`, Uint8Array.of(1));

    await extractZip({ resolveConflict: async () => 'overwrite' });

    expect(await listNames(OUTPUT_DIRECTORY)).toEqual(['a']);
    expect([...(await readFileBytes(fileSystem, `${OUTPUT_DIRECTORY}/a`))]).toEqual([2]);
  });

  it('leaves no partial file when the copy to another volume fails', async () => {
    const failCopy = async (target: File) => {
      target.create();
      throw new Error('No space left on device');
    };
    const onProgress = () => jest.spyOn(File.prototype, 'move').mockImplementationOnce(failCopy);

    await expect(extractZip({ onProgress })).rejects.toMatchObject({ code: 'diskFull' });

    expect(await listNames(OUTPUT_DIRECTORY)).toEqual([]);
  });
});
