import { createTestApp, type TestApp } from '../../../../test/builders/create-test-app';
import {
  buildOperationOptions,
  OLD,
  putFiles,
  readFiles,
  ROOT,
  SD_CARD,
} from '../../../../test/builders/files';
import { getDefaultSelection, type ScanResult } from '../domain/scan-result';

const THREE_COPIES = {
  'DCIM/a.jpg': 'photo',
  'Pictures/a.jpg': 'photo',
  'Download/a.jpg': 'photo',
};

let app: TestApp;

function createApp(textByPath: Record<string, string>) {
  app = createTestApp();
  putFiles(app, textByPath);
  return app.ports;
}

const scanStorage = () => app.services.cleaner.scanStorage(buildOperationOptions());
const getRelativePaths = (files: { path: string }[]) =>
  files.map(({ path }) => path.slice(ROOT.length + 1));
const findDuplicatePaths = async () => (await scanStorage()).duplicateGroups.map(getRelativePaths);

function deleteSelection(result: ScanResult, options = {}) {
  const selectedPaths = getDefaultSelection(result);
  return app.services.cleaner.deleteSelection({
    result,
    selectedPaths,
    ...buildOperationOptions(),
    ...options,
  });
}

describe('junk', () => {
  it.each([
    'Pictures/.thumbnails/1.jpg',
    'App/.cache/data',
    'Download/video.mp4.crdownload',
    'a.TMP',
    'Documents/Thumbs.db',
    'Documents/.toolbox-1f2e.partial',
    'Documents/.toolbox-1f2e.partial/0.toolbox-1f2e.partial',
  ])('includes %s', async (path) => {
    createApp({ [path]: 'x' });

    expect(getRelativePaths((await scanStorage()).junkFiles)).toEqual([path]);
  });

  it.each([
    'Pictures/.thumbnails/.nomedia',
    'WhatsApp/Backups/msgstore.tmp',
    'App/.cache/notes.bak',
    'App/.cache/msgstore.db.crypt14',
    'نسخة احتياطية/a.tmp',
    'Documents/cache/thesis.docx',
    'Documents/template.docx',
    'Android/data/com.example/a.tmp',
  ])('excludes %s', async (path) => {
    createApp({ [path]: 'x' });

    expect((await scanStorage()).junkFiles).toEqual([]);
  });

  it('is deleted together with the staging directory that held it', async () => {
    const { fileSystem } = createApp({ '.toolbox-1.partial/0.toolbox-1.partial': 'x' });

    await deleteSelection(await scanStorage());

    expect(fileSystem.hasPath(`${ROOT}/.toolbox-1.partial`)).toBe(false);
  });

  it('keeps an unselected file in a staging directory', async () => {
    createApp({ '.toolbox-1.partial/0.toolbox-1.partial': 'x', '.toolbox-1.partial/a.txt': 'a' });

    await deleteSelection(await scanStorage());

    expect(readFiles(app)).toEqual({ '.toolbox-1.partial/a.txt': 'a' });
  });

  it('excludes a download that is still being written', async () => {
    createApp({}).fileSystem.putFile(`${ROOT}/Download/video.mp4.crdownload`, 'x');

    expect((await scanStorage()).junkFiles).toEqual([]);
  });
});

describe('duplicates', () => {
  it('lists the camera’s copy first and a download last', async () => {
    createApp(THREE_COPIES);

    expect(await findDuplicatePaths()).toEqual([
      ['DCIM/a.jpg', 'Pictures/a.jpg', 'Download/a.jpg'],
    ]);
  });

  it('lists the copy in internal storage before one on a card', async () => {
    createApp({ 'Pictures/a.jpg': 'photo' }).fileSystem.addVolume(SD_CARD);
    putFiles(app, { 'DCIM/a.jpg': 'photo' }, SD_CARD);

    expect((await scanStorage()).duplicateGroups).toMatchObject([
      [{ path: `${ROOT}/Pictures/a.jpg` }, { path: `${SD_CARD}/DCIM/a.jpg` }],
    ]);
  });

  it('exclude a copy that was written in the last 10 minutes', async () => {
    const { clock, fileSystem } = createApp({ 'a.jpg': 'photo' });
    fileSystem.putFile(`${ROOT}/b.jpg`, 'photo');
    clock.advanceTime(9 * 60 * 1000);

    expect(await findDuplicatePaths()).toEqual([]);
  });

  it('are not two paths to one file', async () => {
    createApp({ 'a.jpg': 'photo' }).fileSystem.putHardLink(`${ROOT}/sdcard/a.jpg`, `${ROOT}/a.jpg`);
    app.ports.clock.advanceTime(60 * 60 * 1000);

    expect(await findDuplicatePaths()).toEqual([]);
  });

  it.each([
    ['empty files', { 'a.txt': '', 'b.txt': '' }],
    ['a file and its backup', { 'a.txt': 'text', 'Backup/a.txt': 'text' }],
    ['a file and its copy in the trash', { 'a.jpg': 'photo', '.trashed-1-a.jpg': 'photo' }],
    ['files that differ after 4 KB', { a: `${'x'.repeat(4096)}1`, b: `${'x'.repeat(4096)}2` }],
  ])('are not %s', async (_description, textByPath) => {
    createApp(textByPath);

    expect(await findDuplicatePaths()).toEqual([]);
  });

  it('are found without reading a file of unique size', async () => {
    const { sharedStorage } = createApp({ a: 'same', b: 'same', unique: 'longer' });

    await scanStorage();

    expect(getRelativePaths(sharedStorage.hashedRanges)).toEqual(['a', 'b']);
  });

  it('are ruled out after 4 KB when the first bytes differ', async () => {
    const { fileSystem, sharedStorage } = createApp({});
    fileSystem.putFile(`${ROOT}/a.mp4`, 'a', { ...OLD, sizeBytes: 50e6 });
    fileSystem.putFile(`${ROOT}/b.mp4`, 'b', { ...OLD, sizeBytes: 50e6 });

    await scanStorage();

    expect(sharedStorage.hashedRanges.map(({ byteCount }) => byteCount)).toEqual([4096, 4096]);
  });

  it('are hashed to their last byte', async () => {
    const { fileSystem, sharedStorage } = createApp({});
    fileSystem.putFile(`${ROOT}/a.mp4`, 'a', { ...OLD, sizeBytes: 50e6 });
    fileSystem.putFile(`${ROOT}/b.mp4`, 'a', { ...OLD, sizeBytes: 50e6 });

    await scanStorage();

    expect(sharedStorage.hashedRanges.reduce((sum, { byteCount }) => sum + byteCount, 0)).toBe(
      100e6,
    );
  });
});

describe('a scan', () => {
  it('preselects junk and surplus copies, and no large file', async () => {
    const { fileSystem } = createApp({ 'a.tmp': 'x', 'DCIM/a.jpg': 'photo', 'b.jpg': 'photo' });
    fileSystem.putFile(`${ROOT}/large.mp4`, '', { ...OLD, sizeBytes: 100e6 });

    const result = await scanStorage();

    expect(getRelativePaths(result.largeFiles)).toEqual(['large.mp4']);
    expect([...getDefaultSelection(result)]).toEqual([`${ROOT}/a.tmp`, `${ROOT}/b.jpg`]);
  });

  it('does not offer a retained copy again as a large file', async () => {
    const { fileSystem } = createApp({});
    fileSystem.putFile(`${ROOT}/a.mp4`, 'a', { ...OLD, sizeBytes: 200e6 });
    fileSystem.putFile(`${ROOT}/b.mp4`, 'a', { ...OLD, sizeBytes: 200e6 });

    expect((await scanStorage()).largeFiles).toEqual([]);
  });

  it('offers no link', async () => {
    const { clock, fileSystem } = createApp({});
    fileSystem.putSymbolicLink(`${ROOT}/a.tmp`);
    clock.advanceTime(48 * 60 * 60 * 1000);

    expect((await scanStorage()).junkFiles).toEqual([]);
  });

  it('counts a denied directory and continues', async () => {
    createApp({ 'A/a.tmp': 'a', 'B/b.tmp': 'b' }).fileSystem.denyAccess(`${ROOT}/A`);

    expect(await scanStorage()).toMatchObject({
      unreadableDirectoryCount: 1,
      junkFiles: [{ name: 'b.tmp' }],
    });
  });

  it('hashes nothing after it is cancelled', async () => {
    const { sharedStorage } = createApp(THREE_COPIES);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(app.services.cleaner.scanStorage(options)).rejects.toMatchObject({
      name: 'AbortError',
    });

    expect(sharedStorage.hashedRanges).toEqual([]);
  });
});

describe('deleting', () => {
  it('removes the selection and reports its size', async () => {
    createApp({ ...THREE_COPIES, 'a.tmp': 'x' });

    const report = await deleteSelection(await scanStorage());

    expect(readFiles(app)).toEqual({ 'DCIM/a.jpg': 'photo' });
    expect(report.completed).toEqual({ fileCount: 3, sizeBytes: 11 });
  });

  it('keeps one copy when every copy is selected', async () => {
    const { fileSystem } = createApp(THREE_COPIES);
    const selectedPaths = new Set(fileSystem.listFilePaths(ROOT));

    const report = await deleteSelection(await scanStorage(), { selectedPaths });

    expect(readFiles(app)).toEqual({ 'DCIM/a.jpg': 'photo' });
    expect(report.failures).toEqual([{ path: `${ROOT}/DCIM/a.jpg`, reason: 'lastCopy' }]);
  });

  it.each([
    ['was removed', (fileSystem, path) => fileSystem.removePath(path)],
    [
      'has other bytes at the same size and time',
      (fileSystem, path) => fileSystem.putFile(path, 'PHOTO', OLD),
    ],
    ['grew', (fileSystem, path) => fileSystem.putFile(path, 'photo, edited', OLD)],
    ['became a link', (fileSystem, path) => fileSystem.putSymbolicLink(path)],
  ])('keeps the selected copies when the retained one %s', async (_description, changeFile) => {
    const { fileSystem } = createApp(THREE_COPIES);
    const result = await scanStorage();
    changeFile(fileSystem, `${ROOT}/DCIM/a.jpg`);

    const report = await deleteSelection(result);

    expect(readFiles(app)).toMatchObject({ 'Pictures/a.jpg': 'photo', 'Download/a.jpg': 'photo' });
    expect(report.failures.map(({ reason }) => reason)).toEqual([
      'unverifiedCopy',
      'unverifiedCopy',
    ]);
  });

  it('keeps a copy that became another path to the retained one', async () => {
    const { fileSystem } = createApp({ 'DCIM/a.jpg': 'photo', 'b.jpg': 'photo' });
    const result = await scanStorage();
    fileSystem.putHardLink(`${ROOT}/b.jpg`, `${ROOT}/DCIM/a.jpg`);

    await deleteSelection(result);

    expect(readFiles(app)).toEqual({ 'DCIM/a.jpg': 'photo', 'b.jpg': 'photo' });
  });

  it('keeps a junk file that changed after the scan', async () => {
    const { fileSystem } = createApp({ 'a.tmp': 'x' });
    const result = await scanStorage();
    fileSystem.putFile(`${ROOT}/a.tmp`, 'in use');

    const report = await deleteSelection(result);

    expect(report.failures).toEqual([{ path: `${ROOT}/a.tmp`, reason: 'changed' }]);
    expect(readFiles(app)).toEqual({ 'a.tmp': 'in use' });
  });

  it('keeps the remaining files when cancelled', async () => {
    createApp({ 'a.tmp': 'aa', 'b.tmp': 'b' });
    const controller = new AbortController();

    const report = await deleteSelection(await scanStorage(), {
      signal: controller.signal,
      onProgress: ({ processed }) => processed.fileCount === 1 && controller.abort(),
    });

    expect(report.isCancelled).toBe(true);
    expect(readFiles(app)).toEqual({ 'b.tmp': 'b' });
  });
});
