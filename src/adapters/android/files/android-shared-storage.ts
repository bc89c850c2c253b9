import { FileAccess } from '../../../../modules/file-access';
import type { PermissionManager } from '../../../ports/permission-manager';
import type { SharedStorage } from '../../../ports/shared-storage';
import { addPaths } from './android-file-system';
import { translateErrors } from './translate-errors';

export const androidSharedStorage: SharedStorage = {
  listVolumes: () => FileAccess.listVolumes(),
  async listDirectories(paths) {
    const listings = await FileAccess.listDirectories(paths);
    return paths.map((path, index) => {
      const entries = listings[index];
      return entries ? addPaths(path, entries) : null;
    });
  },
  countChildren: (path) => translateErrors(path, FileAccess.countChildren(path)),
  getFileIds: (paths) => FileAccess.getFileIds(paths),
  hashRanges: (ranges) => FileAccess.hashRanges(ranges),
  compareRange: (range, otherPath) =>
    translateErrors(range.path, FileAccess.compareRange(range, otherPath)),
  copyRange: (range, targetPath) =>
    translateErrors(range.path, FileAccess.copyRange(range, targetPath)),
  finishCopy: (path, modifiedAtMs) =>
    translateErrors(path, FileAccess.finishCopy(path, modifiedAtMs)),
  getThumbnailUri: (path) => FileAccess.getThumbnailUri(path),
  openFile: (path) => translateErrors(path, FileAccess.openFile(path)),
  requestAppCacheClearing: () => FileAccess.requestAppCacheClearing(),
};

/** Android does not record a refusal of all-files access, so the status is never `denied`. */
export const androidAllFilesPermission: PermissionManager = {
  getStatus: async () => ((await FileAccess.hasAllFilesAccess()) ? 'granted' : 'undetermined'),
  async requestPermission() {
    await FileAccess.openAllFilesSettings();
    return androidAllFilesPermission.getStatus();
  },
  openSettings: () => FileAccess.openAllFilesSettings(),
};
