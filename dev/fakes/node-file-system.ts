import type { Stats } from 'node:fs';
import fs from 'node:fs/promises';

import { getBaseName, joinPath } from '../../src/lib/files';
import {
  FileSystemError,
  type FileEntry,
  type FileErrorCode,
  type FileSystem,
} from '../../src/ports/file-system';
import { createWriteFaultInjector } from './write-fault-injector';

const ERROR_CODE_BY_ERRNO: Record<string, FileErrorCode> = {
  EACCES: 'accessDenied',
  EEXIST: 'alreadyExists',
  ENOENT: 'notFound',
  ENOSPC: 'diskFull',
  ENOTDIR: 'notFound',
  ENOTEMPTY: 'notEmpty',
  EPERM: 'accessDenied',
  EXDEV: 'crossVolume',
};

async function translateErrors<Result>(path: string, operation: Promise<Result>) {
  try {
    return await operation;
  } catch (cause) {
    const code = ERROR_CODE_BY_ERRNO[(cause as NodeJS.ErrnoException).code ?? ''] ?? 'unknown';
    throw new FileSystemError(code, path, { cause });
  }
}

function toEntry(path: string, stats: Stats): FileEntry {
  const kind = stats.isDirectory() ? 'directory' : stats.isFile() ? 'file' : 'link';
  const sizeBytes = kind === 'file' ? stats.size : 0;
  return { path, name: getBaseName(path), kind, sizeBytes, modifiedAtMs: stats.mtimeMs };
}

async function getEntry(path: string): Promise<FileEntry | null> {
  try {
    return toEntry(path, await translateErrors(path, fs.lstat(path)));
  } catch (error) {
    if (error instanceof FileSystemError && error.code === 'notFound') {
      return null;
    }
    throw error;
  }
}

/** The `FileSystem` port over real directories, with write faults, for tests and benchmarks. */
export function createNodeFileSystem({ cacheDirectory }: { cacheDirectory: string }) {
  const faults = createWriteFaultInjector();
  const fileSystem: FileSystem = {
    cacheDirectory,
    getEntry,
    async listDirectory(path) {
      const names = await translateErrors(path, fs.readdir(path));
      const entries = await Promise.all(names.map((name) => getEntry(joinPath(path, name))));
      return entries.filter((entry) => entry !== null);
    },
    async createDirectory(path) {
      faults.recordWrite(path);
      await translateErrors(path, fs.mkdir(path));
    },
    async openReader(path) {
      const flags = fs.constants.O_RDONLY | fs.constants.O_NOFOLLOW;
      const handle = await translateErrors(path, fs.open(path, flags));
      const { size: sizeBytes } = await handle.stat();
      return {
        sizeBytes,
        async readBytes(offset, byteCount) {
          const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, sizeBytes - offset)));
          const reading = handle.read(bytes, 0, bytes.length, offset);
          return bytes.subarray(0, (await translateErrors(path, reading)).bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async createWriter(path) {
      faults.recordWrite(path);
      const handle = await translateErrors(path, fs.open(path, 'ax'));
      return {
        async writeBytes(bytes) {
          faults.recordWrite(path);
          await translateErrors(path, handle.appendFile(bytes));
        },
        // No sync, because the reference tools of the benchmarks do not sync either.
        async close() {
          await handle.close();
          faults.recordWrite(path);
        },
      };
    },
    async renameEntry(sourcePath, targetPath, { overwrite }) {
      faults.recordWrite(targetPath);
      const target = await getEntry(targetPath);
      if (target !== null && !(overwrite && target.kind === 'file')) {
        throw new FileSystemError('alreadyExists', targetPath);
      }
      await translateErrors(sourcePath, fs.rename(sourcePath, targetPath));
    },
    async deleteEntry(path) {
      faults.recordWrite(path);
      const isDirectory = (await getEntry(path))?.kind === 'directory';
      await translateErrors(path, isDirectory ? fs.rmdir(path) : fs.unlink(path));
    },
    async getFreeBytes(path) {
      const { bavail, bsize } = await translateErrors(path, fs.statfs(path));
      return bavail * bsize;
    },
  };
  return { ...fileSystem, ...faults };
}
