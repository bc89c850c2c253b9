import { shareAsync } from 'expo-sharing';

import { toFileUri } from '../../lib/files';
import type { FilePorts } from '../../ports/file-ports';
import { createExpoFileSystem } from './files/expo-file-system';
import { createIosFilePicker } from './files/ios-file-picker';
import {
  unavailableAllFilesPermission,
  unavailableSharedStorage,
} from './files/unavailable-shared-storage';

export function createIosFilePorts(): FilePorts {
  const fileSystem = createExpoFileSystem();
  return {
    allFilesPermission: unavailableAllFilesPermission,
    filePicker: createIosFilePicker(fileSystem),
    fileSharer: {
      // expo-sharing takes one file per sheet.
      async shareFiles(paths, options) {
        for (const path of paths) {
          await shareAsync(toFileUri(path), options);
        }
      },
    },
    fileSystem,
    sharedStorage: unavailableSharedStorage,
  };
}
