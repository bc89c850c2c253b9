import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import {
  fromFileUri,
  getBaseName,
  getParentPath,
  getTemporaryName,
  isPathWithin,
  joinPath,
  toFileUri,
} from '../../../lib/files';
import {
  FileSystemError,
  type FileEntry,
  type FileErrorCode,
  type FileSystem,
} from '../../../ports/file-system';

/** The library reports the cause of a failure only in its message. */
function getErrorCode(error: unknown): FileErrorCode {
  const message = error instanceof Error ? error.message : '';
  if (/enough space|no space left|out of space|Code=640/i.test(message)) {
    return 'diskFull';
  }
  return /permission/i.test(message) ? 'accessDenied' : 'unknown';
}

async function translateErrors<Value>(path: string, operation: () => Value | Promise<Value>) {
  try {
    return await operation();
  } catch (cause) {
    throw cause instanceof FileSystemError
      ? cause
      : new FileSystemError(getErrorCode(cause), path, { cause });
  }
}

/** `Paths.info` parses the decoded path as a URL again, and reports an unreadable file as absent. */
function findItem(path: string): File | Directory | null {
  const directory = new Directory(toFileUri(path));
  if (directory.exists) {
    return directory;
  }
  const file = new File(toFileUri(path));
  return file.exists ? file : null;
}

function requireItem<Item>(path: string, itemClass: new (uri: string) => Item): Item {
  const item = findItem(path);
  if (!(item instanceof itemClass)) {
    throw new FileSystemError('notFound', path);
  }
  return item;
}

function assertCreatable(path: string): void {
  if (findItem(path) !== null) {
    throw new FileSystemError('alreadyExists', path);
  }
  requireItem(getParentPath(path), Directory);
}

/** A directory has no time here, because reading it makes the library sum the whole subtree. */
function toEntry(path: string, item: File | Directory): FileEntry {
  const name = getBaseName(path);
  return item instanceof File
    ? { path, name, kind: 'file', sizeBytes: item.size, modifiedAtMs: item.lastModified ?? 0 }
    : { path, name, kind: 'directory', sizeBytes: 0, modifiedAtMs: 0 };
}

async function moveItem(sourcePath: string, targetPath: string): Promise<void> {
  const source = findItem(sourcePath);
  if (source === null) {
    throw new FileSystemError('notFound', sourcePath);
  }
  assertCreatable(targetPath);
  const targetUri = toFileUri(targetPath);
  await source.move(source instanceof File ? new File(targetUri) : new Directory(targetUri));
}

/** The library's own `overwrite` deletes the target first, which a failed move would lose. */
async function replaceFile(sourcePath: string, targetPath: string): Promise<void> {
  const replacedPath = joinPath(getParentPath(targetPath), `${randomUUID()}.replaced`);
  await moveItem(targetPath, replacedPath);
  try {
    await moveItem(sourcePath, targetPath);
  } catch (error) {
    await moveItem(replacedPath, targetPath);
    throw error;
  }
  requireItem(replacedPath, File).delete();
}

async function renameItem(sourcePath: string, targetPath: string, overwrite: boolean) {
  const replacesFile = overwrite && findItem(targetPath) instanceof File;
  return replacesFile ? replaceFile(sourcePath, targetPath) : moveItem(sourcePath, targetPath);
}

/** A move to another volume is a copy, so the file gets its name only after it has arrived whole. */
async function moveOutOfCache(sourcePath: string, targetPath: string, overwrite: boolean) {
  const temporaryPath = joinPath(getParentPath(targetPath), getTemporaryName(randomUUID()));
  try {
    await moveItem(sourcePath, temporaryPath);
  } catch (error) {
    findItem(temporaryPath)?.delete();
    throw error;
  }
  try {
    await renameItem(temporaryPath, targetPath, overwrite);
  } catch (error) {
    await moveItem(temporaryPath, sourcePath);
    throw error;
  }
}

function openReader(path: string) {
  const handle = requireItem(path, File).open(FileMode.ReadOnly);
  // The handle has one offset, so concurrent reads must take turns.
  let latestRead: Promise<unknown> = Promise.resolve();
  return {
    sizeBytes: handle.size ?? 0,
    readBytes(offset: number, byteCount: number) {
      const read = translateErrors(path, async () => {
        await latestRead;
        handle.offset = offset;
        return handle.readBytes(byteCount);
      });
      latestRead = read.catch(() => undefined);
      return read;
    },
    close: () => translateErrors(path, () => handle.close()),
  };
}

function createWriter(path: string) {
  assertCreatable(path);
  const file = new File(toFileUri(path));
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeBytes: (bytes: Uint8Array) => translateErrors(path, () => handle.writeBytes(bytes)),
    close: () => translateErrors(path, () => handle.close()),
  };
}

function deleteEntry(path: string): void {
  const item = findItem(path);
  if (item === null) {
    throw new FileSystemError('notFound', path);
  }
  // The library deletes recursively.
  if (item instanceof Directory && item.list().length > 0) {
    throw new FileSystemError('notEmpty', path);
  }
  item.delete();
}

/** expo-file-system can neither detect a link nor sync a file, so this adapter does neither. */
export function createExpoFileSystem(): FileSystem {
  const cacheDirectory = fromFileUri(Paths.cache.uri);
  return {
    cacheDirectory,
    getEntry: (path) =>
      translateErrors(path, () => {
        const item = findItem(path);
        return item && toEntry(path, item);
      }),
    listDirectory: (path) =>
      translateErrors(path, () =>
        requireItem(path, Directory)
          .list()
          .map((item) => toEntry(joinPath(path, getBaseName(fromFileUri(item.uri))), item)),
      ),
    createDirectory: (path) =>
      translateErrors(path, () => {
        assertCreatable(path);
        new Directory(toFileUri(path)).create();
      }),
    openReader: (path) => translateErrors(path, () => openReader(path)),
    createWriter: (path) => translateErrors(path, () => createWriter(path)),
    renameEntry: (sourcePath, targetPath, { overwrite }) =>
      translateErrors(targetPath, () =>
        isPathWithin(sourcePath, cacheDirectory) && !isPathWithin(targetPath, cacheDirectory)
          ? moveOutOfCache(sourcePath, targetPath, overwrite)
          : renameItem(sourcePath, targetPath, overwrite),
      ),
    deleteEntry: (path) => translateErrors(path, () => deleteEntry(path)),
    getFreeBytes: (path) => translateErrors(path, () => Paths.availableDiskSpace),
  };
}
