import { describeFileSystemContract } from '../../../../test/file-system-contract';
import { installExpoModules } from '../../../../test/native/install-native-modules';
import { writeFileBytes } from '../../../lib/files';

// jest-expo replaces the native modules; that of expo-file-system keeps its files in memory.
const nativePicker = { getDocumentAsync: jest.fn() };

installExpoModules({ ExpoDocumentPicker: nativePicker });
const { createIosFilePorts } = require('../create-ios-file-ports');
const pickDirectoryAsync = jest.spyOn(require('expo-file-system').Directory, 'pickDirectoryAsync');

describe('the iOS file system', () => {
  describeFileSystemContract(() => createIosFilePorts().fileSystem);
});

describe('the iOS file picker', () => {
  const DIRECTORY = '/mock/document';

  it('decodes the path of a picked file', async () => {
    nativePicker.getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///mock/cache/My%20file.zip', name: 'a.zip', size: 3 }],
    });

    const files = await createIosFilePorts().filePicker.pickFiles({
      mimeTypes: ['*/*'],
      allowsMultiple: false,
    });

    expect(files).toEqual([{ path: '/mock/cache/My file.zip', name: 'a.zip', sizeBytes: 3 }]);
  });

  it('returns no directory when the user cancels', async () => {
    pickDirectoryAsync.mockRejectedValue({ code: 'ERR_FILE_PICKING_CANCELLED' });

    expect(await createIosFilePorts().filePicker.pickDirectory()).toBeNull();
  });

  it('presents the directory picker only after a closing sheet has been dismissed', async () => {
    pickDirectoryAsync.mockClear().mockResolvedValue({ uri: `file://${DIRECTORY}/` });

    const pickedDirectory = createIosFilePorts().filePicker.pickDirectory();

    expect(pickDirectoryAsync).not.toHaveBeenCalled();
    expect(await pickedDirectory).toBe(DIRECTORY);
  });

  it('exports beside an earlier export instead of replacing it', async () => {
    const { filePicker, fileSystem } = createIosFilePorts();
    const path = `${fileSystem.cacheDirectory}/backup.json`;
    await writeFileBytes(fileSystem, path, Uint8Array.of(1), { uniqueId: 'a', overwrite: false });
    pickDirectoryAsync.mockResolvedValue({ uri: `file://${DIRECTORY}/` });

    await filePicker.exportFile({ path, mimeType: 'application/json' });
    await filePicker.exportFile({ path, mimeType: 'application/json' });

    const entries = await fileSystem.listDirectory(DIRECTORY);
    expect(entries.map(({ name }) => name).sort()).toEqual(['backup (1).json', 'backup.json']);
  });
});
