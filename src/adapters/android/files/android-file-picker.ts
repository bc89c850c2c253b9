import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { FileAccess } from '../../../../modules/file-access';
import { deleteTree, findAvailablePath, joinPath } from '../../../lib/files';
import type { FilePicker, PickedFile } from '../../../ports/file-picker';
import type { FileSystem } from '../../../ports/file-system';
import { translateErrors } from './translate-errors';

export function createAndroidFilePicker(fileSystem: FileSystem): FilePicker {
  const importDirectory = joinPath(fileSystem.cacheDirectory, 'picked');
  let importCount = 0;

  /** Copies `assets` into a new directory. The first call deletes the copies of earlier runs. */
  async function importAssets(assets: DocumentPickerAsset[]): Promise<PickedFile[]> {
    if (importCount === 0) {
      await deleteTree(fileSystem, importDirectory);
    }
    if ((await fileSystem.getEntry(importDirectory)) === null) {
      await fileSystem.createDirectory(importDirectory);
    }
    importCount += 1;
    const directoryPath = joinPath(importDirectory, String(importCount));
    await fileSystem.createDirectory(directoryPath);
    try {
      const files: PickedFile[] = [];
      for (const { uri, name } of assets) {
        // Another app supplies the name, which must not leave the directory.
        const path = await findAvailablePath(fileSystem, directoryPath, name.replaceAll('/', '_'));
        const sizeBytes = await translateErrors(path, FileAccess.importDocument(uri, path));
        files.push({ path, name, sizeBytes });
      }
      return files;
    } catch (error) {
      await deleteTree(fileSystem, directoryPath);
      throw error;
    }
  }

  return {
    async pickFiles({ mimeTypes, allowsMultiple }) {
      // The library's own copy runs on the main thread, which a large archive would freeze.
      const { assets } = await getDocumentAsync({
        type: mimeTypes,
        multiple: allowsMultiple,
        copyToCacheDirectory: false,
      });
      return assets ? importAssets(assets) : [];
    },
    pickDirectory: () => translateErrors('', FileAccess.pickDirectory()),
    exportFile: ({ path, mimeType }) =>
      translateErrors(path, FileAccess.exportFile(path, mimeType)),
  };
}
