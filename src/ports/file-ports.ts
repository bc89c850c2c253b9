import type { FilePicker } from './file-picker';
import type { FileSharer } from './file-sharer';
import type { FileSystem } from './file-system';
import type { PermissionManager } from './permission-manager';
import type { SharedStorage } from './shared-storage';

export interface FilePorts {
  /** Android has no dialog for it: a request opens system settings and waits for the return. */
  allFilesPermission: PermissionManager;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  fileSystem: FileSystem;
  sharedStorage: SharedStorage;
}
