import type { FilePicker } from './file-picker';
import type { FileSharer } from './file-sharer';
import type { FileSystem } from './file-system';

export interface FilePorts {
  filePicker: FilePicker;
  fileSharer: FileSharer;
  fileSystem: FileSystem;
}
