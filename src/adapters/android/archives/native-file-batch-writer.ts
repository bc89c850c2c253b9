import { FileAccess } from '../../../../modules/file-access';
import type { FileBatchWriter } from '../../../ports/file-batch-writer';
import { FileSystemError, type FileErrorCode } from '../../../ports/file-system';

function throwFirstError(paths: string[], errorCodes: (string | null)[]): void {
  for (const [index, path] of paths.entries()) {
    const errorCode = errorCodes[index];
    if (errorCode) {
      throw new FileSystemError(errorCode as FileErrorCode, path);
    }
  }
}

export const nativeFileBatchWriter: FileBatchWriter = {
  async writeFiles(files) {
    const paths = files.map(({ path }) => path);
    const contents = files.map(({ bytes }) => bytes);
    throwFirstError(paths, await FileAccess.writeFiles(paths, contents));
  },
  async renameFiles(renames) {
    const sourcePaths = renames.map(({ sourcePath }) => sourcePath);
    const targetPaths = renames.map(({ targetPath }) => targetPath);
    const overwrites = renames.map(({ overwrite }) => overwrite);
    throwFirstError(
      targetPaths,
      await FileAccess.renameFiles(sourcePaths, targetPaths, overwrites),
    );
  },
};
