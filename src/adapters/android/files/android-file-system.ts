import { FileAccess } from '../../../../modules/file-access';
import { getParentPath, joinPath } from '../../../lib/files';
import type { FileEntry, FileSystem } from '../../../ports/file-system';
import { translateErrors } from './translate-errors';

/** The module omits paths, which would double the size of a listing. */
export function addPaths(directoryPath: string, entries: Omit<FileEntry, 'path'>[]): FileEntry[] {
  const prefix = directoryPath === '/' ? '/' : `${directoryPath}/`;
  return entries.map((entry) => ({ ...entry, path: prefix + entry.name }));
}

export function createAndroidFileSystem(): FileSystem {
  return {
    cacheDirectory: FileAccess.getCacheDirectory(),
    async getEntry(path) {
      const entry = await translateErrors(path, FileAccess.getEntry(path));
      return entry && { ...entry, path: joinPath(getParentPath(path), entry.name) };
    },
    listDirectory: async (path) =>
      addPaths(path, await translateErrors(path, FileAccess.listDirectory(path))),
    createDirectory: (path) => translateErrors(path, FileAccess.createDirectory(path)),
    async openReader(path) {
      const { descriptor, sizeBytes } = await translateErrors(path, FileAccess.openReader(path));
      return {
        sizeBytes,
        readBytes: (offset, byteCount) =>
          translateErrors(path, FileAccess.readBytes(descriptor, offset, byteCount)),
        close: () => translateErrors(path, FileAccess.closeFile(descriptor)),
      };
    },
    async createWriter(path) {
      const descriptor = await translateErrors(path, FileAccess.createWriter(path));
      return {
        writeBytes: (bytes) => translateErrors(path, FileAccess.writeBytes(descriptor, bytes)),
        close: () => translateErrors(path, FileAccess.closeFile(descriptor)),
      };
    },
    renameEntry: (sourcePath, targetPath, { overwrite }) =>
      translateErrors(targetPath, FileAccess.renameEntry(sourcePath, targetPath, overwrite)),
    deleteEntry: (path) => translateErrors(path, FileAccess.deleteEntry(path)),
    getFreeBytes: (path) => translateErrors(path, FileAccess.getFreeBytes(path)),
  };
}
