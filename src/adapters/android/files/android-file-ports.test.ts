import { createFakeCorePorts } from '../../../../dev/fakes/create-fake-core-ports';
import { createFakeFilePorts } from '../../../../dev/fakes/create-fake-file-ports';
import { describeFileSystemContract } from '../../../../test/file-system-contract';
import { installExpoModules } from '../../../../test/native/install-native-modules';

const { fileSystem: storage } = createFakeFilePorts(createFakeCorePorts({}));
const openFiles = [];
const omitPath = ({ path, ...nativeEntry }) => nativeEntry;

/** The Kotlin module's calling convention over in-memory storage; `test:kotlin` tests its core. */
const nativeFileAccess = {
  getCacheDirectory: () => storage.cacheDirectory,
  getEntry: (path) => storage.getEntry(path).then((entry) => entry && omitPath(entry)),
  listDirectory: async (path) => (await storage.listDirectory(path)).map(omitPath),
  createDirectory: storage.createDirectory,
  renameEntry: (source, target, overwrite) => storage.renameEntry(source, target, { overwrite }),
  deleteEntry: storage.deleteEntry,
  async openReader(path) {
    const reader = await storage.openReader(path);
    return { descriptor: openFiles.push(reader) - 1, sizeBytes: reader.sizeBytes };
  },
  createWriter: async (path) => openFiles.push(await storage.createWriter(path)) - 1,
  readBytes: (descriptor, offset, byteCount) => openFiles[descriptor].readBytes(offset, byteCount),
  writeBytes: (descriptor, bytes) => openFiles[descriptor].writeBytes(bytes),
  closeFile: (descriptor) => openFiles[descriptor].close(),
  async importDocument(contentUri, path) {
    storage.putFile(path, contentUri);
    return contentUri.length;
  },
  exportFile: jest.fn(),
  listDirectories: jest.fn(),
  hasAllFilesAccess: jest.fn(),
  openAllFilesSettings: jest.fn(),
};

const nativePicker = { getDocumentAsync: jest.fn() };

installExpoModules({ FileAccess: nativeFileAccess, ExpoDocumentPicker: nativePicker });
const { createAndroidFilePorts } = require('../create-android-file-ports');

describe('the Android file system', () => {
  describeFileSystemContract(() => createAndroidFilePorts().fileSystem);
});

describe('the Android file picker', () => {
  function pickNames(filePicker, names: string[]) {
    const assets = names.map((name, index) => ({ uri: `content://documents/${index}`, name }));
    nativePicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });
    return filePicker.pickFiles({ mimeTypes: ['*/*'], allowsMultiple: true });
  }

  it('imports files with equal or nested names side by side', async () => {
    const files = await pickNames(createAndroidFilePorts().filePicker, ['a.zip', 'a.zip', '../b']);

    expect(files.map(({ path }) => path)).toEqual([
      '/data/cache/picked/1/a.zip',
      '/data/cache/picked/1/a (1).zip',
      '/data/cache/picked/1/.._b',
    ]);
  });

  it('deletes the imports of an earlier run, and keeps those of this run', async () => {
    await pickNames(createAndroidFilePorts().filePicker, ['old.zip']);
    const { filePicker } = createAndroidFilePorts();

    await pickNames(filePicker, ['a.zip']);
    await pickNames(filePicker, ['b.zip']);

    expect(storage.listFiles('/data/cache').map(({ name }) => name)).toEqual(['a.zip', 'b.zip']);
  });

  it.each([
    ['diskFull', 'diskFull'],
    ['ERR_UNEXPECTED', 'unknown'],
  ])('reports the native code %s of an export as %s', async (nativeCode, code) => {
    nativeFileAccess.exportFile.mockRejectedValue({ code: nativeCode });

    const exporting = createAndroidFilePorts().filePicker.exportFile({
      path: '/a',
      mimeType: 'a/b',
    });

    await expect(exporting).rejects.toMatchObject({ name: 'FileSystemError', code, path: '/a' });
  });
});

it('adds each directory’s path to its entries in a batch', async () => {
  nativeFileAccess.listDirectories.mockResolvedValue([null, [{ name: 'b.txt' }]]);

  const listings = await createAndroidFilePorts().sharedStorage.listDirectories(['/A', '/B']);

  expect(listings).toEqual([null, [{ name: 'b.txt', path: '/B/b.txt' }]]);
});

it('reads all-files access after the user returns from settings', async () => {
  nativeFileAccess.hasAllFilesAccess.mockResolvedValue(false);
  nativeFileAccess.openAllFilesSettings.mockImplementation(async () => {
    nativeFileAccess.hasAllFilesAccess.mockResolvedValue(true);
  });

  expect(await createAndroidFilePorts().allFilesPermission.requestPermission()).toBe('granted');
});
