import { createTestApp } from '../../../../test/builders/create-test-app';
import {
  buildOperationOptions,
  getEntries,
  putFiles,
  readFiles,
  ROOT,
} from '../../../../test/builders/files';
import { ZERO_TOTALS } from '../../../lib/files';

function createApp(textByPath: Record<string, string>) {
  const app = createTestApp();
  putFiles(app, textByPath);
  return { ...app, files: app.services.files, fileSystem: app.ports.fileSystem };
}

describe('renameEntry', () => {
  it('changes only the letter case on case-insensitive storage', async () => {
    const app = createApp({ 'Notes.txt': 'text' });
    const [entry] = await getEntries(app, ['Notes.txt']);

    await app.files.renameEntry(entry, 'notes.txt');

    expect(readFiles(app)).toEqual({ 'notes.txt': 'text' });
  });

  it('restores the name when the second step of a case change fails', async () => {
    const app = createApp({ 'Notes.txt': 'text' });
    const [entry] = await getEntries(app, ['Notes.txt']);
    app.fileSystem.failWrite(1);

    await expect(app.files.renameEntry(entry, 'notes.txt')).rejects.toThrow();

    expect(readFiles(app)).toEqual({ 'Notes.txt': 'text' });
  });

  it('never replaces another file', async () => {
    const app = createApp({ 'a.txt': 'a', 'b.txt': 'b' });
    const [entry] = await getEntries(app, ['a.txt']);

    await expect(app.files.renameEntry(entry, 'B.txt')).rejects.toMatchObject({
      code: 'alreadyExists',
    });

    expect(readFiles(app)).toEqual({ 'a.txt': 'a', 'b.txt': 'b' });
  });
});

describe('deleteEntries', () => {
  async function deleteDirectory(app, options = {}) {
    const entries = await getEntries(app, ['A']);
    return app.files.deleteEntries({
      entries,
      total: ZERO_TOTALS,
      ...buildOperationOptions(),
      ...options,
    });
  }

  it('deletes a tree and nothing beside it', async () => {
    const app = createApp({ 'A/B/b.txt': 'b', 'A/.hidden': 'h', 'AB/c.txt': 'c' });

    await deleteDirectory(app);

    expect(readFiles(app)).toEqual({ 'AB/c.txt': 'c' });
    expect(app.fileSystem.hasPath(`${ROOT}/A`)).toBe(false);
  });

  it('reports only the denied file, and deletes its siblings', async () => {
    const app = createApp({ 'A/a.txt': 'a', 'A/b.txt': 'b' });
    app.fileSystem.denyAccess(`${ROOT}/A/a.txt`);

    const report = await deleteDirectory(app);

    expect(report.failures).toEqual([{ path: `${ROOT}/A/a.txt`, reason: 'accessDenied' }]);
    expect(app.fileSystem.listFilePaths(ROOT)).toEqual([`${ROOT}/A/a.txt`]);
  });

  it('keeps a link that replaced the selected directory', async () => {
    const app = createApp({ 'A/a.txt': 'a' });
    const entries = await getEntries(app, ['A']);
    app.fileSystem.putSymbolicLink(`${ROOT}/A`);

    const report = await deleteDirectory(app, { entries });

    expect(report.failures).toEqual([{ path: `${ROOT}/A`, reason: 'changed' }]);
  });

  it('keeps the remaining files when cancelled', async () => {
    const app = createApp({ 'A/a.txt': 'a', 'A/b.txt': 'b' });
    const controller = new AbortController();

    await deleteDirectory(app, { signal: controller.signal, onProgress: () => controller.abort() });

    expect(readFiles(app)).toEqual({ 'A/b.txt': 'b' });
  });
});

describe('searchEntries', () => {
  async function searchNames(app, query: string) {
    const options = { directoryPath: ROOT, query, showsHiddenEntries: false };
    const matches = await app.files.searchEntries({ ...options, ...buildOperationOptions() });
    return matches.map(({ name }) => name);
  }

  it('matches Arabic letter variants in nested directories', async () => {
    const app = createApp({ 'A/B/عقد الإيجار.pdf': '', 'A/تأمين.pdf': '' });

    expect(await searchNames(app, 'الايجار')).toEqual(['عقد الإيجار.pdf']);
  });

  it('does not enter hidden directories', async () => {
    const app = createApp({ '.trash/report 1.pdf': '', 'Report 2.pdf': '' });

    expect(await searchNames(app, 'report')).toEqual(['Report 2.pdf']);
  });

  it('returns at most 1,000 matches', async () => {
    const app = createApp(
      Object.fromEntries(Array.from({ length: 1001 }, (_, index) => [`${index}.jpg`, ''])),
    );

    expect(await searchNames(app, 'jpg')).toHaveLength(1000);
  });
});
