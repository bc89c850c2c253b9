import { FileAccess } from '../../../modules/file-access';
import type { FilePorts } from '../../ports/file-ports';
import { createAndroidFilePicker } from './files/android-file-picker';
import { createAndroidFileSystem } from './files/android-file-system';
import { androidAllFilesPermission, androidSharedStorage } from './files/android-shared-storage';
import { translateErrors } from './files/translate-errors';

export function createAndroidFilePorts(): FilePorts {
  const fileSystem = createAndroidFileSystem();
  return {
    allFilesPermission: androidAllFilesPermission,
    filePicker: createAndroidFilePicker(fileSystem),
    fileSharer: {
      shareFiles: (paths, options) =>
        translateErrors(
          paths.length === 1 ? paths.join() : '',
          FileAccess.shareFiles(paths, options?.mimeType ?? null),
        ),
    },
    fileSystem,
    sharedStorage: androidSharedStorage,
  };
}
