import type { FileSystem } from '../../ports/file-system.ts';
import { getParentPath } from './paths.ts';

/** Creates `path` and its missing ancestors. Rejects with `alreadyExists` if one is a file. */
export async function createDirectories(fileSystem: FileSystem, path: string): Promise<void> {
  if ((await fileSystem.getEntry(path))?.kind === 'directory') {
    return;
  }
  if (path !== '/') {
    await createDirectories(fileSystem, getParentPath(path));
  }
  await fileSystem.createDirectory(path);
}

/** Deletes `path` and everything below it without following links. A missing `path` is no error. */
export async function deleteTree(fileSystem: FileSystem, path: string): Promise<void> {
  const entry = await fileSystem.getEntry(path);
  if (entry === null) {
    return;
  }
  if (entry.kind === 'directory') {
    for (const child of await fileSystem.listDirectory(path)) {
      await deleteTree(fileSystem, child.path);
    }
  }
  await fileSystem.deleteEntry(path);
}
