import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { packTar } from 'modern-tar';

import { createNodeFileSystem } from '../../dev/fakes/node-file-system';
import { createServices } from '../../src/bootstrap/create-services';
import { buildZip, createArchiveApp, OUTPUT_DIRECTORY } from '../builders/archive-app';
import { generateText, hashFiles } from '../builders/archives';
import { createPlatformApp, enterText, pressButton, pressControl, renderApp } from '../render-app';

/** Real file calls take real time, while the fake timers of a query run ahead of it. */
const DISK_TIMEOUT = { timeout: 600_000 };

const getViewerRoute = (archivePath: string) =>
  `/archives/view?path=${encodeURIComponent(archivePath)}`;

async function renderViewer(bytes: Uint8Array, name = 'a.zip') {
  const app = createPlatformApp();
  const archiveApp = createArchiveApp(app);
  app.ports.filePicker.nextDirectoryPath = OUTPUT_DIRECTORY;
  await renderApp(app, getViewerRoute(archiveApp.putArchive(bytes, name)));
  return archiveApp;
}

describe('an encrypted ZIP on real files', () => {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'archives-'));
  afterAll(() => rmSync(rootDirectory, { recursive: true }));

  it('asks again after a wrong password, and extracts with the right one', async () => {
    const sourceDirectory = path.join(rootDirectory, 'Papers');
    const outputDirectory = path.join(rootDirectory, 'output');
    mkdirSync(path.join(sourceDirectory, 'عقود'), { recursive: true });
    mkdirSync(outputDirectory);
    writeFileSync(path.join(sourceDirectory, 'عقود/إيجار.txt'), generateText(100_000));
    writeFileSync(path.join(sourceDirectory, 'notes.txt'), 'notes');
    const fileSystem = createNodeFileSystem({ cacheDirectory: rootDirectory });
    const ports = { ...createPlatformApp().ports, fileSystem };
    ports.filePicker.nextDirectoryPath = outputDirectory;
    const query = new URLSearchParams({
      paths: JSON.stringify([sourceDirectory]),
      directory: rootDirectory,
    });
    await renderApp({ ports, services: createServices(ports) }, `/archives/create?${query}`);

    await pressControl('switch', /Protect with a password/);
    await enterText('Password', 'كلمة secret');
    await pressButton('Create');
    await screen.findByText(/Papers.zip.* is ready/, {}, DISK_TIMEOUT);
    await act(() => router.replace(getViewerRoute(path.join(rootDirectory, 'Papers.zip'))));
    await screen.findByText('2 files · 100 KB · AES-256', {}, DISK_TIMEOUT);
    await pressButton('Extract');
    await screen.findByText('Enter the password', {}, DISK_TIMEOUT);
    await enterText('Password', 'wrong');
    await pressButton('Unlock');
    await screen.findByText('That password didn’t work. Try again.', {}, DISK_TIMEOUT);
    expect(readdirSync(outputDirectory)).toEqual([]);
    await enterText('Password', 'كلمة secret');
    await pressButton('Unlock');
    await screen.findByText('2 files extracted', {}, DISK_TIMEOUT);

    expect(hashFiles(path.join(outputDirectory, 'Papers'))).toEqual(hashFiles(sourceDirectory));
  });
});

describe('the archive screens', () => {
  it('open a picked archive whose name has URL delimiters', async () => {
    const app = createPlatformApp();
    const archivePath = createArchiveApp(app).putArchive(
      buildZip({ 'a.txt': '1' }),
      '50%25 off #1?.zip',
    );
    app.ports.filePicker.nextFilePaths = [archivePath];
    await renderApp(app, '/archives');

    await pressButton(/Open an archive/);

    expect(await screen.findByRole('checkbox', { name: 'Select a.txt' })).toBeOnTheScreen();
  });

  it('preview a text file in a directory of a tar.gz', async () => {
    const tar = await packTar([{ header: { name: 'docs/a.txt', size: 5 }, body: 'hello' }]);
    await renderViewer(gzipSync(tar), 'a.tar.gz');

    await pressButton(/docs/);
    await pressButton(/a\.txt/);

    expect(await screen.findByText('hello')).toBeOnTheScreen();
  });

  it('extract only the selection', async () => {
    const { readOutput } = await renderViewer(buildZip({ 'a.txt': '1', 'd/b.txt': '2' }));

    await pressControl('checkbox', 'Select d');
    await pressButton('Extract');

    await screen.findByText('1 file extracted');
    expect(readOutput()).toEqual({ 'd/b.txt': '2' });
  });

  it('go up one directory on Back', async () => {
    await renderViewer(buildZip({ 'd/b.txt': '2' }));
    await pressButton(/^.d./);

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: /a\.zip/ })).toBeOnTheScreen();
  });

  it('stay open on Back while an extraction runs', async () => {
    const { fileSystem } = await renderViewer(buildZip({ 'a.txt': '1' }));
    fileSystem.getFreeBytes = () => new Promise(() => undefined);
    await pressButton('Extract');
    await screen.findByRole('button', { name: 'Cancel' });

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  });

  it('signal every wrong password once, also a repeated one', async () => {
    const app = createPlatformApp();
    const { archives, putSources } = createArchiveApp(app);
    const zip = await archives.createZip({
      sources: await putSources({ 'a.txt': '1' }),
      outputDirectory: OUTPUT_DIRECTORY,
      fileName: 'a.zip',
      password: 'right',
    });
    await renderApp(app, getViewerRoute(zip.path));
    await pressButton('Extract');
    await enterText('Password', 'wrong');

    await pressButton('Unlock');
    await screen.findByText(/password didn’t work/);
    await pressButton('Unlock');
    await screen.findByText(/password didn’t work/);

    expect(app.ports.haptics.playedEffects.filter((effect) => effect === 'error')).toHaveLength(2);
  });

  it('ask before replacing a file', async () => {
    const { fileSystem, readOutput } = await renderViewer(buildZip({ 'a.txt': 'new' }));
    fileSystem.putFile(`${OUTPUT_DIRECTORY}/a.txt`, 'old');

    await pressButton('Extract');
    await pressButton('Keep both');

    await screen.findByText('1 file extracted');
    expect(readOutput()).toEqual({ 'a.txt': 'old', 'a (1).txt': 'new' });
  });

  it('list a rejected entry with its cause', async () => {
    await renderViewer(buildZip({ '../x.txt': '', 'a.txt': '' }));

    await pressButton('View');

    expect(screen.getByText('It would be saved outside the folder you choose.')).toBeOnTheScreen();
  });

  it('decode legacy names again in the chosen language', async () => {
    const zip = Buffer.from(buildZip({ '#####': '' }));
    const cp720Zip = zip.toString('latin1').replaceAll('#####', '\xa2\xe7\xa9\xef\xa9');
    await renderViewer(Buffer.from(cp720Zip, 'latin1'));

    await pressButton(/Language of names/);
    await pressControl('radio', 'Arabic');

    expect(
      await screen.findByRole('checkbox', { name: 'Select \u2068تقرير\u2069' }),
    ).toBeOnTheScreen();
  });

  it('name a missing part', async () => {
    await renderViewer(Uint8Array.of(1), 'a.z01');

    expect(await screen.findByText(/The part .a\.zip. is missing/)).toBeOnTheScreen();
  });

  it('open a split ZIP once its missing part is picked too', async () => {
    const app = createPlatformApp();
    const { putArchive, fileSystem } = createArchiveApp(app);
    const zip = buildZip({ 'a.txt': '1' });
    const firstPath = putArchive(zip.subarray(0, 50), 'a.zip.001');
    const secondPath = `${OUTPUT_DIRECTORY}/a.zip.002`;
    fileSystem.putFile(secondPath, zip.subarray(50));
    await renderApp(app, getViewerRoute(firstPath));
    app.ports.filePicker.nextFilePaths = [firstPath, secondPath];

    await pressButton('Select all the parts');

    expect(await screen.findByRole('checkbox', { name: 'Select a.txt' })).toBeOnTheScreen();
  });

  it('open an archive on Retry once it can be read', async () => {
    const app = createPlatformApp();
    const { putArchive, fileSystem } = createArchiveApp(app);
    const archivePath = putArchive(new Uint8Array(0));
    fileSystem.removePath(archivePath);
    await renderApp(app, getViewerRoute(archivePath));
    await screen.findByText('Couldn’t open the archive');
    putArchive(buildZip({ 'a.txt': '1' }));

    await pressButton('Retry');

    expect(await screen.findByRole('checkbox', { name: 'Select a.txt' })).toBeOnTheScreen();
  });

  it('say that a file in another encoding is not UTF-8', async () => {
    await renderViewer(buildZip({ 'a.txt': Buffer.from('\ufeffhello', 'utf16le') }));

    await pressButton(/a\.txt/);

    expect(await screen.findByText(/isn’t UTF-8 text/)).toBeOnTheScreen();
  });

  it('preview an image', async () => {
    await renderViewer(buildZip({ 'a.png': Uint8Array.of(1, 2, 3) }));

    await pressButton(/a\.png/);

    expect(await screen.findByLabelText('a.png')).toHaveProp('source', {
      uri: 'data:image/png;base64,AQID',
    });
  });

  it('leave a removed source out of a new ZIP', async () => {
    const app = createPlatformApp();
    const { putSources, openPath } = createArchiveApp(app);
    const sources = await putSources({ 'a.txt': '1', 'b.txt': '2' });
    app.ports.filePicker.nextFilePaths = sources.map((source) => source.path);
    app.ports.filePicker.nextDirectoryPath = OUTPUT_DIRECTORY;
    await renderApp(app, '/archives/create');
    await pressButton('Add files');
    await pressButton(/and 1 more/);

    await pressButton('Remove a.txt');
    await fireEvent(screen.getByLabelText('Selected files'), 'requestClose');
    await pressButton('Create');

    await screen.findByText(/is ready/);
    const { entries } = await openPath(`${OUTPUT_DIRECTORY}/Archive.zip`);
    expect(entries).toMatchObject([{ path: 'b.txt' }]);
  });

  it('refuse a part size below 1 MB', async () => {
    await renderApp(createPlatformApp(), '/archives/create');

    await pressControl('switch', 'Split into parts');
    await enterText('Part size', '0');
    await pressButton('Create');

    expect(await screen.findByText('Enter a whole number from 1 to 4000.')).toBeOnTheScreen();
  });
});
