import { createTestApp, type TestApp } from '../../../../test/builders/create-test-app';
import {
  buildOperationOptions,
  getEntries,
  OLD,
  putFiles,
  readFiles,
  ROOT,
  SD_CARD,
} from '../../../../test/builders/files';
import type { ConflictChoice } from '../../../lib/files';
import type { TransferOptions } from './transfer-entries';

let app: TestApp;

function createApp(textByPath: Record<string, string>) {
  app = createTestApp();
  app.ports.fileSystem.addVolume(SD_CARD);
  putFiles(app, textByPath);
  return app.ports;
}

async function transfer(
  mode: 'copy' | 'move',
  relativePaths: string[],
  targetDirectory: string,
  { choice, ...options }: Partial<TransferOptions> & { choice?: ConflictChoice } = {},
) {
  const entries = await getEntries(app, relativePaths);
  const request = { mode, entries, targetDirectory, ...buildOperationOptions(choice), ...options };
  return app.services.files.transferEntries(request);
}

describe('copying', () => {
  it('reproduces a tree, with its empty files and directories', async () => {
    const { fileSystem } = createApp({ 'A/a.txt': 'a', 'A/B/empty.txt': '' });
    fileSystem.putDirectory(`${ROOT}/A/C`);

    await transfer('copy', ['A'], SD_CARD);

    expect(readFiles(app, SD_CARD)).toEqual({ 'A/a.txt': 'a', 'A/B/empty.txt': '' });
    expect(fileSystem.hasPath(`${SD_CARD}/A/C`)).toBe(true);
  });

  it('keeps the modification time', async () => {
    const { fileSystem } = createApp({ 'a.txt': 'a' });

    await transfer('copy', ['a.txt'], SD_CARD);

    expect(await fileSystem.getEntry(`${SD_CARD}/a.txt`)).toMatchObject(OLD);
  });

  it('numbers a copy in the same directory without asking', async () => {
    createApp({ 'a.txt': 'a' });

    await transfer('copy', ['a.txt'], ROOT);

    expect(readFiles(app)).toEqual({ 'a.txt': 'a', 'a (1).txt': 'a' });
  });

  it('rejects a directory as the source of its own descendant before writing', async () => {
    const { fileSystem } = createApp({ 'A/B/b.txt': 'b' });

    await expect(transfer('copy', ['A'], `${ROOT}/a/B`)).rejects.toThrow(RangeError);

    expect(fileSystem.getWriteCount()).toBe(0);
  });

  it('reports a link and copies the rest', async () => {
    createApp({ 'A/a.txt': 'a' }).fileSystem.putSymbolicLink(`${ROOT}/A/link`);

    const report = await transfer('copy', ['A'], SD_CARD);

    expect(report.failures).toEqual([{ path: `${ROOT}/A/link`, reason: 'link' }]);
    expect(readFiles(app, SD_CARD)).toEqual({ 'A/a.txt': 'a' });
  });

  it('reports a denied directory and copies the rest', async () => {
    createApp({ 'A/B/b.txt': 'b', 'A/z.txt': 'z' }).fileSystem.denyAccess(`${ROOT}/A/B`);

    const report = await transfer('copy', ['A'], SD_CARD);

    expect(report.failures).toEqual([{ path: `${ROOT}/A/B`, reason: 'accessDenied' }]);
    expect(readFiles(app, SD_CARD)).toEqual({ 'A/z.txt': 'z' });
  });

  it('stops before writing a large file that does not fit', async () => {
    const { fileSystem } = createApp({ 'z.txt': 'z' });
    fileSystem.putFile(`${ROOT}/a.mp4`, '', { sizeBytes: 2e9 });
    fileSystem.setFreeBytes(SD_CARD, 1e9);

    const report = await transfer('copy', ['a.mp4', 'z.txt'], SD_CARD);

    expect(report.failures).toEqual([{ path: `${ROOT}/a.mp4`, reason: 'diskFull' }]);
    expect(fileSystem.getWriteCount()).toBe(0);
  });

  it('reports progress up to the measured total', async () => {
    createApp({ 'A/a.txt': 'aa', 'b.txt': 'bbb' });
    const onProgress = jest.fn();

    await transfer('copy', ['A', 'b.txt'], SD_CARD, { onProgress });

    const total = { fileCount: 2, sizeBytes: 5 };
    expect(onProgress).toHaveBeenLastCalledWith({ processed: total, total });
  });
});

describe('a name conflict', () => {
  it.each([
    ['overwrite', { 'B/a.txt': 'new' }],
    ['keepBoth', { 'B/A.TXT': 'old', 'B/a (1).txt': 'new' }],
    ['skip', { 'a.txt': 'new', 'B/A.TXT': 'old' }],
    ['cancel', { 'a.txt': 'new', 'B/A.TXT': 'old' }],
  ] as const)('in any letter case follows the choice %s', async (choice, expectedFiles) => {
    createApp({ 'a.txt': 'new', 'B/A.TXT': 'old' });

    await transfer('move', ['a.txt'], `${ROOT}/B`, { choice });

    expect(readFiles(app)).toEqual(expectedFiles);
  });

  it('between directories merges them on overwrite', async () => {
    const { fileSystem } = createApp({ 'B/Photos/a.jpg': 'a' });
    fileSystem.putDirectory(`${ROOT}/Photos`);

    await transfer('move', ['Photos'], `${ROOT}/B`, { choice: 'overwrite' });

    expect(readFiles(app)).toEqual({ 'B/Photos/a.jpg': 'a' });
    expect(fileSystem.hasPath(`${ROOT}/Photos`)).toBe(false);
  });

  it('never replaces a directory with a file', async () => {
    createApp({ Photos: 'file', 'B/Photos/a.jpg': 'a' });

    await transfer('move', ['Photos'], `${ROOT}/B`, { choice: 'overwrite' });

    expect(readFiles(app)).toEqual({ 'B/Photos/a.jpg': 'a', 'B/Photos (1)': 'file' });
  });

  it('never merges a directory into its own ancestor', async () => {
    createApp({ 'B/B/B/x': 'inner', 'B/B/x': 'outer' });

    await transfer('move', ['B/B'], ROOT, { choice: 'overwrite' });

    expect(readFiles(app)).toEqual({ 'B (1)/B/x': 'inner', 'B (1)/x': 'outer' });
  });
});

describe('moving', () => {
  it('a file into its own directory writes nothing', async () => {
    const { fileSystem } = createApp({ 'A/x.txt': 'x' });

    await transfer('move', ['A/x.txt'], `${ROOT}/A`, { choice: 'overwrite' });

    expect(readFiles(app)).toEqual({ 'A/x.txt': 'x' });
    expect(fileSystem.getWriteCount()).toBe(0);
  });

  it('a file onto another path to itself writes nothing', async () => {
    const { fileSystem } = createApp({ 'x.txt': 'x' });
    fileSystem.putHardLink(`${SD_CARD}/x.txt`, `${ROOT}/x.txt`);

    await transfer('move', ['x.txt'], SD_CARD, { choice: 'overwrite' });

    expect(fileSystem.getWriteCount()).toBe(0);
  });

  it('a directory together with its descendant moves it once', async () => {
    createApp({ 'A/a.txt': 'a' });

    const report = await transfer('move', ['A/a.txt', 'A'], SD_CARD);

    expect(report.failures).toEqual([]);
    expect(readFiles(app, SD_CARD)).toEqual({ 'A/a.txt': 'a' });
  });

  it('across volumes leaves a skipped file in its directory', async () => {
    createApp({ 'A/a.txt': 'new', 'A/B/b.txt': 'b' });
    putFiles(app, { 'A/a.txt': 'old' }, SD_CARD);

    await transfer('move', ['A'], SD_CARD, {
      resolveConflict: async ({ kind }) => (kind === 'directory' ? 'overwrite' : 'skip'),
    });

    expect(readFiles(app)).toEqual({ 'A/a.txt': 'new' });
    expect(readFiles(app, SD_CARD)).toEqual({ 'A/a.txt': 'old', 'A/B/b.txt': 'b' });
  });

  it('across volumes deletes the source only after the copy is synced under its name', async () => {
    const { fileSystem, sharedStorage } = createApp({ 'a.txt': 'a' });
    const { finishCopy } = sharedStorage;
    sharedStorage.finishCopy = (path, modifiedAtMs) =>
      path === `${SD_CARD}/a.txt`
        ? Promise.reject(new Error('sync failed'))
        : finishCopy(path, modifiedAtMs);

    await transfer('move', ['a.txt'], SD_CARD);

    expect(fileSystem.readText(`${ROOT}/a.txt`)).toBe('a');
  });

  it('across volumes leaves a link in its directory', async () => {
    const { fileSystem } = createApp({ 'A/a.txt': 'a' });
    fileSystem.putSymbolicLink(`${ROOT}/A/link`);

    await transfer('move', ['A'], SD_CARD);

    expect(fileSystem.listFilePaths('/storage')).toEqual([`${SD_CARD}/A/a.txt`, `${ROOT}/A/link`]);
  });

  it('across volumes keeps a source that changed during its copy', async () => {
    const { fileSystem } = createApp({ 'a.txt': 'old' });

    const report = await transfer('move', ['a.txt'], SD_CARD, {
      onProgress: ({ processed }) =>
        processed.sizeBytes > 0 && fileSystem.putFile(`${ROOT}/a.txt`, 'new'),
    });

    expect(report.failures).toEqual([{ path: `${ROOT}/a.txt`, reason: 'changed' }]);
    expect(readFiles(app, '/storage')).toEqual({ 'emulated/0/a.txt': 'new' });
  });

  it('leaves only the source when cancelled in the middle of a file', async () => {
    const { fileSystem } = createApp({});
    fileSystem.putFile(`${ROOT}/A/a.mp4`, 'a', { sizeBytes: 100e6 });
    const controller = new AbortController();

    const report = await transfer('move', ['A'], SD_CARD, {
      signal: controller.signal,
      onProgress: ({ processed }) => processed.sizeBytes > 0 && controller.abort(),
    });

    expect(report).toMatchObject({ isCancelled: true, failures: [] });
    expect(fileSystem.listFilePaths('/storage')).toEqual([`${ROOT}/A/a.mp4`]);
    expect(await fileSystem.listDirectory(SD_CARD)).toEqual([]);
  });
});

describe.each([
  ['copy', SD_CARD],
  ['move', SD_CARD],
  ['move', `${ROOT}/Target`],
] as const)('a fault at each write of a %s to %s', (mode, targetDirectory) => {
  const SOURCE_SIZE_BY_PATH = { 'A/replaced.txt': 3, 'A/B/video.mp4': 20e6, 'A/B/empty.txt': 0 };
  const OLD_TARGET_BYTES = 7;

  async function transferWithFault(writeIndex: number, code: 'diskFull' | 'unknown') {
    const { fileSystem } = createApp({});
    for (const [path, sizeBytes] of Object.entries(SOURCE_SIZE_BY_PATH)) {
      fileSystem.putFile(`${ROOT}/${path}`, '', { sizeBytes });
    }
    fileSystem.putFile(`${targetDirectory}/A/replaced.txt`, '', { sizeBytes: OLD_TARGET_BYTES });
    fileSystem.failWrite(writeIndex, code);
    const report = await transfer(mode, ['A'], targetDirectory, { choice: 'overwrite' });
    const getSizes = (root: string) =>
      Object.fromEntries(
        fileSystem
          .listFiles(`${root}/A`)
          .map((file) => [file.path.slice(root.length + 1), file.sizeBytes]),
      );
    const writeCount = fileSystem.getWriteCount();
    return {
      report,
      writeCount,
      sourceSizes: getSizes(ROOT),
      targetSizes: getSizes(targetDirectory),
    };
  }

  async function listOutcomes() {
    const { writeCount } = await transferWithFault(Infinity, 'unknown');
    expect(writeCount).toBeGreaterThanOrEqual(3);
    const outcomes = [];
    for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
      outcomes.push(await transferWithFault(writeIndex, 'diskFull'));
      outcomes.push(await transferWithFault(writeIndex, 'unknown'));
    }
    return outcomes;
  }

  it('loses no source', async () => {
    for (const { sourceSizes, targetSizes } of await listOutcomes()) {
      const survivingSizes = mode === 'copy' ? sourceSizes : { ...targetSizes, ...sourceSizes };
      expect(survivingSizes).toEqual(SOURCE_SIZE_BY_PATH);
    }
  });

  it('leaves no partial or temporary file, and a whole version of the replaced one', async () => {
    for (const { targetSizes } of await listOutcomes()) {
      const { 'A/replaced.txt': replacedBytes, ...createdSizes } = targetSizes;
      expect([OLD_TARGET_BYTES, 3]).toContain(replacedBytes);
      expect(SOURCE_SIZE_BY_PATH).toMatchObject(createdSizes);
    }
  });

  it('is reported under the path of a source', async () => {
    for (const { report } of await listOutcomes()) {
      expect(report.failures).toMatchObject([{ path: expect.stringMatching(`^${ROOT}/A`) }]);
    }
  });
});
