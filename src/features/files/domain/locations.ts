import { getParentPath, isPathWithin, splitPath } from '../../../lib/files/index.ts';
import type { StorageVolume } from '../../../ports/shared-storage.ts';

/** Returns undefined for a path outside shared storage, such as the app's private data. */
export function findVolume(
  volumes: readonly StorageVolume[],
  path: string,
): StorageVolume | undefined {
  if (splitPath(path).some((segment) => segment === '.' || segment === '..')) {
    return undefined;
  }
  return volumes.find((volume) => isPathWithin(path, volume.path));
}

/** Returns each path from `rootPath` down to `path`, both included. */
export function listAncestorPaths(rootPath: string, path: string): string[] {
  return path.length <= rootPath.length
    ? [path]
    : [...listAncestorPaths(rootPath, getParentPath(path)), path];
}

/** Search results can hold a directory and its descendant, which must be processed only once. */
export function removeNestedEntries<Entry extends { path: string }>(
  entries: readonly Entry[],
): Entry[] {
  const paths = new Set(entries.map(({ path }) => path));
  return entries.filter(
    ({ path }) => !listAncestorPaths('/', getParentPath(path)).some((parent) => paths.has(parent)),
  );
}

/** Returns the entry that `directoryPath` is or lies below, which cannot be transferred into it. */
export function findEnclosingEntry<Entry extends { path: string }>(
  entries: readonly Entry[],
  directoryPath: string,
): Entry | undefined {
  return entries.find(({ path }) => isPathWithin(directoryPath, path));
}
