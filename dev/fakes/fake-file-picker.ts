import { getBaseName, getExtension, getFileType, joinPath } from '../../src/lib/files';
import type { FilePicker } from '../../src/ports/file-picker';
import { DOWNLOAD_DIRECTORY, PRIMARY_VOLUME_PATH, type FakeFileSystem } from './fake-file-system';

export interface FakeFilePicker extends FilePicker {
  /**
   * The paths that the next `pickFiles` returns; empty cancels. When unset, it returns the last
   * exported file of a requested type, or else the newest such file in shared storage.
   */
  nextFilePaths: string[] | undefined;
  /** The result of the next `pickDirectory`; null cancels. When unset, it is the Download directory. */
  nextDirectoryPath: string | null | undefined;
  cancelsNextExport: boolean;
  /** `path` is the copy in the Download directory. */
  exportedFiles: { path: string; name: string; mimeType: string; bytes: Uint8Array }[];
}

function matchesMimeType(path: string, mimeType: string): boolean {
  const name = getBaseName(path);
  if (mimeType.endsWith('/*')) {
    return mimeType === '*/*' || mimeType === `${getFileType(name)}/*`;
  }
  return getExtension(name) !== '' && mimeType.endsWith(getExtension(name));
}

export function createFakeFilePicker(fileSystem: FakeFileSystem): FakeFilePicker {
  function suggestFilePaths(mimeTypes: string[]): string[] {
    const storedFiles = fileSystem
      .listFiles(PRIMARY_VOLUME_PATH)
      .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
    const paths = [...storedFiles, ...picker.exportedFiles]
      .map(({ path }) => path)
      .filter(fileSystem.hasPath);
    // A specific type is the better guess when a wildcard is only the fallback.
    const specificTypes = mimeTypes.filter((mimeType) => mimeType !== '*/*');
    const findPaths = (types: string[]) =>
      paths.filter((path) => types.some((mimeType) => matchesMimeType(path, mimeType)));
    return [...findPaths(mimeTypes), ...findPaths(specificTypes)].slice(-1);
  }

  const picker: FakeFilePicker = {
    nextFilePaths: undefined,
    nextDirectoryPath: undefined,
    cancelsNextExport: false,
    exportedFiles: [],
    async pickFiles({ mimeTypes }) {
      const paths = picker.nextFilePaths ?? suggestFilePaths(mimeTypes);
      picker.nextFilePaths = undefined;
      return Promise.all(
        paths.map(async (path) => {
          const { sizeBytes } = await fileSystem.openReader(path);
          return { path, name: getBaseName(path), sizeBytes };
        }),
      );
    },
    async pickDirectory() {
      const path = picker.nextDirectoryPath;
      picker.nextDirectoryPath = undefined;
      return path === undefined ? DOWNLOAD_DIRECTORY : path;
    },
    async exportFile({ path, mimeType }) {
      if (picker.cancelsNextExport) {
        picker.cancelsNextExport = false;
        return false;
      }
      const name = getBaseName(path);
      const bytes = fileSystem.readFile(path);
      const exportedPath = joinPath(DOWNLOAD_DIRECTORY, name);
      fileSystem.recordWrite(exportedPath);
      fileSystem.putFile(exportedPath, bytes);
      picker.exportedFiles.push({ path: exportedPath, name, mimeType, bytes });
      return true;
    },
  };
  return picker;
}
