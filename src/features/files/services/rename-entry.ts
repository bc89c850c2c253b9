import { findAvailablePath, getParentPath, isSamePath, joinPath } from '../../../lib/files';
import type { FileEntry, FileSystem } from '../../../ports/file-system';

/** Never replaces another entry. */
export async function renameEntry(
  fileSystem: FileSystem,
  entry: FileEntry,
  newName: string,
): Promise<void> {
  const renamePath = (sourcePath: string, targetPath: string) =>
    fileSystem.renameEntry(sourcePath, targetPath, { overwrite: false });
  const directoryPath = getParentPath(entry.path);
  const newPath = joinPath(directoryPath, newName);
  if (newName === entry.name) {
    return;
  }
  if (!isSamePath(newPath, entry.path)) {
    return renamePath(entry.path, newPath);
  }

  // On case-insensitive storage the entry collides with itself. The intermediate name is visible,
  // unlike a temporary one, so that the user finds the entry if the process ends between the steps.
  const intermediatePath = await findAvailablePath(fileSystem, directoryPath, entry.name);
  await renamePath(entry.path, intermediatePath);
  try {
    await renamePath(intermediatePath, newPath);
  } catch (error) {
    await renamePath(intermediatePath, entry.path);
    throw error;
  }
}
