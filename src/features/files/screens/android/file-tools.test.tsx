import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { zipSync } from 'fflate';

import { OLD, putFiles, readFiles, ROOT } from '../../../../../test/builders/files';
import {
  advanceTimers,
  createPlatformApp,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../../test/render-app';

async function openRoute(route: string, textByPath: Record<string, string>) {
  const app = createPlatformApp();
  app.ports.allFilesPermission.status = 'granted';
  putFiles(app, textByPath);
  await renderApp(app, route);
  return app;
}

const openRoot = (textByPath: Record<string, string>) =>
  openRoute(`/files/browse?path=${ROOT}`, textByPath);
const selectRow = async (name: RegExp) =>
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
const pressSystemBack = () => act(() => router.back());

describe('the file manager', () => {
  it('explains all-files access before it opens system settings', async () => {
    const app = createPlatformApp();
    await renderApp(app, '/files');
    await screen.findByText('Allow access to your files');
    expect(app.ports.allFilesPermission.dialogCount).toBe(0);

    await pressButton('Open settings');

    expect(await screen.findByText('37 GB free of 128 GB')).toBeVisible();
  });

  it('says so when system settings do not open', async () => {
    const app = createPlatformApp();
    app.ports.allFilesPermission.requestPermission = () => Promise.reject(new Error('no activity'));
    await renderApp(app, '/files');

    await pressButton('Open settings');

    expect(await screen.findByText(/Couldn’t open settings/)).toBeVisible();
  });

  it('shows the name of a directory while it loads', async () => {
    const app = await openRoot({ 'Receipts/a.txt': '' });
    await screen.findByRole('button', { name: /Receipts/ });
    app.ports.fileSystem.listDirectory = () => new Promise(() => {});

    await pressButton(/Receipts/);

    expect(await screen.findByRole('heading', { name: 'Receipts' })).toBeVisible();
  });

  it('keeps the volume and the parent in the breadcrumbs of a deep path', async () => {
    await openRoute(`/files/browse?path=${ROOT}/A/B/C/D`, { 'A/B/C/D/a.txt': '' });

    expect(await screen.findByRole('button', { name: 'C' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Internal storage' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'A' })).toBeNull();
  });

  it.each(['My%20Docs', '100% Docs', 'Docs #1', 'Docs?a=1&b', 'Docs+%2F'])(
    'opens a directory named %s',
    async (name) => {
      await openRoot({ [`${name}/right.txt`]: '' });

      await pressButton(/Docs/);

      expect(await screen.findByText(/right\.txt/)).toBeVisible();
    },
  );

  it('returns to an ancestor through its breadcrumb without growing the history', async () => {
    await openRoute('/files', { 'Alpha/Beta/b.txt': '' });
    await pressButton(/Internal storage/);
    await pressButton(/Alpha/);
    await pressButton(/Beta/);
    await screen.findByText(/b\.txt/);

    await pressButton('Internal storage');
    await pressSystemBack();

    expect(await screen.findByText('Free up space')).toBeVisible();
  });

  it('ends the selection on Back, and stays in the directory', async () => {
    await openRoot({ 'a.txt': 'a' });
    await selectRow(/a\.txt/);
    await screen.findByText('1 selected');

    await pressSystemBack();

    expect(await screen.findByRole('button', { name: /a\.txt/ })).toBeVisible();
  });

  it.each(['/data/cache', `${ROOT}/../../../data`])(
    'does not list %s, which is outside shared storage',
    async (path) => {
      await openRoute(`/files/browse?path=${path}`, {});

      expect(await screen.findByText('Couldn’t open this folder')).toBeVisible();
    },
  );

  it('finds a file in a subdirectory', async () => {
    await openRoot({ 'A/B/passport.pdf': '' });

    await enterText('Search in Internal storage', 'PASS');
    await advanceTimers(300);

    expect(await screen.findByRole('button', { name: /passport\.pdf.*A\/B/ })).toBeVisible();
  });

  it('ends the search on Back, and stays in the directory', async () => {
    await openRoot({ 'a.txt': '' });
    await enterText('Search in Internal storage', 'passport');

    await pressSystemBack();

    expect(await screen.findByRole('button', { name: /a\.txt/ })).toBeVisible();
  });

  it('reorders the rows by the selected sort order', async () => {
    await openRoot({ 'a.txt': 'a', 'b.txt': 'larger' });
    await pressButton('Sort: Newest');

    await pressControl('radio', 'Largest');

    expect(screen.getAllByText(/\.txt/)[0]).toHaveTextContent(/b\.txt/);
  });

  it('lists a hidden file only on request', async () => {
    await openRoot({ '.secret': '' });
    await screen.findByRole('button', { name: /Download/ });
    expect(screen.queryByText(/\.secret/)).toBeNull();
    await pressButton('Sort: Newest');

    await pressControl('switch', 'Show hidden files');

    expect(await screen.findByText(/\.secret/)).toBeVisible();
  });

  it('offers to show the files of a directory that has only hidden ones', async () => {
    await openRoute(`/files/browse?path=${ROOT}/A`, { 'A/.secret': '' });

    await pressButton('Show hidden files');

    expect(await screen.findByText(/\.secret/)).toBeVisible();
  });

  it('says when no app can open a file', async () => {
    const app = await openRoot({ 'a.xyz': '' });
    app.ports.sharedStorage.canOpenFiles = false;

    await pressButton(/a\.xyz/);

    expect(await screen.findByText(/No app on this phone can open “.a\.xyz.”/)).toBeVisible();
  });

  it('opens an archive in the archive viewer', async () => {
    const app = await openRoot({ 'Other/a.txt': '' });
    const path = `${ROOT}/Other/My%20 #1? papers.zip`;
    app.ports.fileSystem.putFile(path, zipSync({ 'inside.txt': Uint8Array.of(1) }));
    await pressButton(/Other/);

    await pressButton(/papers\.zip/);

    expect(await screen.findByText(/inside\.txt/)).toBeVisible();
  });

  it('hands the selection to the ZIP form', async () => {
    await openRoot({ '50%25 #1?.txt': 'abc' });
    await selectRow(/50%25/);

    await pressButton('ZIP');

    expect(await screen.findByText('1 file · 3 B')).toBeVisible();
  });

  it('shares the selected files', async () => {
    const app = await openRoot({ 'a.txt': 'a' });
    await selectRow(/a\.txt/);

    await pressButton('Share');

    expect(app.ports.fileSharer.shares).toEqual([{ paths: [`${ROOT}/a.txt`] }]);
  });

  it('refuses to share a directory', async () => {
    const app = await openRoot({});
    await selectRow(/Download/);

    await pressButton('Share');

    expect(await screen.findByText(/Folders can’t be shared/)).toBeVisible();
    expect(app.ports.fileSharer.shares).toEqual([]);
  });

  it('lists a new directory under its trimmed name', async () => {
    const app = await openRoot({});
    await pressButton('New folder');
    await enterText('Name', ' Receipts ');

    await pressButton('Create');

    expect(await screen.findByRole('button', { name: /Receipts/ })).toBeVisible();
    expect(app.ports.fileSystem.hasPath(`${ROOT}/Receipts`)).toBe(true);
  });

  it('lists a renamed file under its new name', async () => {
    await openRoot({ 'a.txt': 'a' });
    await selectRow(/a\.txt/);
    await pressButton('Rename');
    await enterText('Name', 'عقد.txt');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /عقد\.txt/ })).toBeVisible();
  });

  it('explains a name with a slash', async () => {
    await openRoot({});
    await pressButton('New folder');
    await enterText('Name', '1/2027');

    await pressButton('Create');

    expect(await screen.findByText(/A name can’t contain/)).toBeVisible();
  });

  it('does not offer a directory as its own destination', async () => {
    await openRoot({});
    await selectRow(/Download/);
    await pressButton('Copy');

    await pressButton(/Download/);

    expect(await screen.findByText(/can’t go inside itself/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Copy here' })).toBeDisabled();
  });

  it('stays in the directory on Back while a copy runs', async () => {
    const app = await openRoot({ 'a.txt': 'a' });
    app.ports.sharedStorage.finishCopy = () => new Promise(() => {});
    await selectRow(/a\.txt/);
    await pressButton('Copy');
    await pressButton('Copy here');

    await pressSystemBack();
    await advanceTimers(100);

    expect(screen.getByText('Copying 1 of 1')).toBeVisible();
  });

  it('explains a rename to a name that is taken', async () => {
    await openRoot({ 'a.txt': 'a', 'b.txt': 'b' });
    await selectRow(/a\.txt/);
    await pressButton('Rename');
    await enterText('Name', 'B.txt');

    await pressButton('Save');

    expect(await screen.findByText(/“.B\.txt.” is already there/)).toBeVisible();
  });

  it('applies one conflict answer to all files of a move', async () => {
    const app = await openRoot({
      'A/a.txt': 'new',
      'A/b.txt': 'new',
      'a.txt': 'old',
      'b.txt': 'old',
    });
    await pressButton(/^.A. /);
    await screen.findByLabelText('Search in A');
    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Move');
    await fireEvent.press(
      (await screen.findAllByRole('button', { name: 'Internal storage' })).at(-1),
    );
    await pressButton('Move here');

    await pressControl('checkbox', 'Apply to all');
    await pressButton('Overwrite');

    expect(await screen.findByText('2 items moved')).toBeVisible();
    expect(readFiles(app)).toEqual({ 'a.txt': 'new', 'b.txt': 'new' });
  });

  it('updates the item count of the directory that received a copy', async () => {
    await openRoot({ 'a.txt': 'a' });
    await selectRow(/a\.txt/);
    await pressButton('Copy');
    await pressButton(/Download/);

    await pressButton('Copy here');

    expect(await screen.findByRole('button', { name: /Download.*1 item/ })).toBeVisible();
  });

  it('groups the digits of a large item count', async () => {
    await openRoot(
      Object.fromEntries(Array.from({ length: 1000 }, (_, index) => [`A/${index}`, ''])),
    );

    expect(await screen.findByText(/^1,000 items/)).toBeVisible();
  });

  it('names the file that did not fit', async () => {
    const app = await openRoot({ 'a.txt': 'text' });
    app.ports.fileSystem.setFreeBytes(ROOT, 1);
    await selectRow(/a\.txt/);
    await pressButton('Copy');

    await pressButton('Copy here');

    expect(await screen.findByText(/enough space for “.a\.txt.”/)).toBeVisible();
  });

  it('deletes a directory only after a confirmation that counts its files', async () => {
    const app = await openRoot({ 'Old/a.txt': 'aa', 'Old/B/b.txt': 'bbb' });
    await selectRow(/Old/);
    await pressButton('Delete');
    await screen.findByText(/2 files \(5 B\) will be deleted/);
    expect(app.ports.fileSystem.getWriteCount()).toBe(0);

    await pressButton('Delete permanently');

    await screen.findByText('Deleted');
    expect(readFiles(app)).toEqual({});
  });

  it('renders only the first rows of 20,000 entries', async () => {
    await openRoot(
      Object.fromEntries(Array.from({ length: 20_000 }, (_, index) => [`${index}.txt`, ''])),
    );

    expect((await screen.findAllByText(/\d\.txt/)).length).toBeLessThan(50);
  });
});

describe('the cleaner', () => {
  async function scanFiles() {
    const app = await openRoute('/cleaner', {
      'DCIM/kept.jpg': 'photo',
      'copy.jpg': 'photo',
      'a.tmp': 'x',
    });
    await pressButton('Scan storage');
    await screen.findByText('Selected for deletion');
    return app;
  }

  it('deletes the selection only after a confirmation', async () => {
    const app = await scanFiles();
    await pressButton('Delete 2 files');
    expect(app.ports.fileSystem.getWriteCount()).toBe(0);

    await pressButton('Delete permanently');

    expect(await screen.findByText('6 B freed')).toBeVisible();
    expect(readFiles(app)).toEqual({ 'DCIM/kept.jpg': 'photo' });
  });

  it('refuses to select the last copy', async () => {
    await scanFiles();

    await pressControl('checkbox', /kept\.jpg/);

    expect(screen.getByRole('checkbox', { name: /kept\.jpg/ })).not.toBeChecked();
    expect(screen.getByText(/One copy must stay/)).toBeVisible();
  });

  it('adds a large file to the total only when it is selected', async () => {
    const app = await openRoute('/cleaner', { 'a.tmp': 'x' });
    app.ports.fileSystem.putFile(`${ROOT}/large.mp4`, '', { ...OLD, sizeBytes: 250e6 });
    await pressButton('Scan storage');
    await screen.findByRole('button', { name: 'Delete 1 file' });

    await pressControl('checkbox', /large\.mp4/);
    await pressButton('Delete 2 files');

    expect(await screen.findByText(/This frees 250.MB/)).toBeVisible();
  });

  it('clears a category through its checkbox', async () => {
    await scanFiles();

    await pressControl('checkbox', 'Junk files');

    expect(screen.getByRole('button', { name: 'Delete 1 file' })).toBeVisible();
  });

  it('retains the copy that the user chose when all duplicates are selected', async () => {
    await openRoute('/cleaner', {
      'DCIM/a.jpg': 'photo',
      'b.jpg': 'photo',
      'Download/c.jpg': 'photo',
    });
    await pressButton('Scan storage');
    await pressControl('checkbox', 'Duplicates');
    await pressControl('checkbox', /a\.jpg/);

    await pressControl('checkbox', 'Duplicates');

    expect(screen.getByRole('checkbox', { name: /a\.jpg/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /b\.jpg/ })).not.toBeChecked();
  });

  it('scans again on Retry after a failure', async () => {
    const app = await openRoute('/cleaner', {});
    jest
      .spyOn(app.ports.sharedStorage, 'listVolumes')
      .mockRejectedValueOnce(new Error('unmounted'));
    await pressButton('Scan storage');

    await pressButton('Retry');

    expect(await screen.findByText('Nothing to clean')).toBeVisible();
  });

  it('opens the system dialog for the caches of other apps', async () => {
    const app = await scanFiles();

    await pressButton(/Clear app caches/);

    expect(app.ports.sharedStorage.appCacheDialogCount).toBe(1);
  });

  it('starts the next scan at once on Scan again', async () => {
    await scanFiles();
    await pressButton('Delete 2 files');
    await pressButton('Delete permanently');

    await pressButton('Scan again');

    expect(await screen.findByText('Nothing to clean')).toBeVisible();
  });

  it('lists what it could not delete', async () => {
    const app = await scanFiles();
    app.ports.fileSystem.denyAccess(`${ROOT}/a.tmp`);
    await pressButton('Delete 2 files');

    await pressButton('Delete permanently');

    expect(await screen.findByText(/isn’t allowed to use “.a\.tmp.”/)).toBeVisible();
  });
});
