import { getParentPath, isPathWithin, joinPath } from '../../src/lib/files';
import { FileSystemError, type FileEntry, type FileSystem } from '../../src/ports/file-system';
import { readNodeBytes, type MemoryFileTree, type MemoryNode } from './memory-file-tree';
import { createWriteFaultInjector } from './write-fault-injector';

export const PRIMARY_VOLUME_PATH = '/storage/emulated/0';
export const DOWNLOAD_DIRECTORY = `${PRIMARY_VOLUME_PATH}/Download`;
const CACHE_DIRECTORY = '/data/cache';

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;

function toEntry(directoryPath: string, node: MemoryNode): FileEntry {
  const { name, kind, modifiedAtMs, contents } = node;
  const path = joinPath(directoryPath, name);
  return { path, name, kind, sizeBytes: contents.sizeBytes, modifiedAtMs };
}

/** Synchronous helpers that arrange and inspect files. Each `put` creates missing directories. */
function createFileControls(tree: MemoryFileTree) {
  function putDirectory(path: string, options: { modifiedAtMs?: number } = {}): void {
    if (tree.findNode(path) === undefined) {
      putDirectory(getParentPath(path));
      tree.addNode(path, 'directory');
    }
    Object.assign(tree.findNode(path) ?? {}, options);
  }

  function putNode(path: string, kind: MemoryNode['kind']): MemoryNode {
    putDirectory(getParentPath(path));
    tree.detachNode(path);
    return tree.addNode(path, kind);
  }

  function listFiles(directoryPath: string): FileEntry[] {
    return [...(tree.findNode(directoryPath)?.children.values() ?? [])]
      .map((node) => toEntry(directoryPath, node))
      .flatMap((entry) => (entry.kind === 'directory' ? listFiles(entry.path) : [entry]));
  }

  const readFile = (path: string) => readNodeBytes(tree.requireNode(path, 'file'), 0, Infinity);

  return {
    putDirectory,
    /** A `sizeBytes` above the length of `contents` pads the file with zeros, using no memory. */
    putFile(
      path: string,
      contents: string | Uint8Array,
      options: { modifiedAtMs?: number; sizeBytes?: number } = {},
    ) {
      const node = putNode(path, 'file');
      const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
      node.contents.bytes = new Uint8Array(bytes);
      node.contents.sizeBytes = options.sizeBytes ?? bytes.length;
      node.modifiedAtMs = options.modifiedAtMs ?? node.modifiedAtMs;
    },
    putSymbolicLink: (path: string) => void putNode(path, 'link'),
    putHardLink(path: string, existingPath: string) {
      putNode(path, 'file').contents = tree.requireNode(existingPath, 'file').contents;
    },
    removePath: tree.removeNode,
    hasPath: (path: string) => tree.findNode(path) !== undefined,
    readFile,
    readText: (path: string) => new TextDecoder().decode(readFile(path)),
    /** Returns every file and link below `directoryPath`. */
    listFiles,
    /** Returns the sorted paths of every file and link below `directoryPath`. */
    listFilePaths: (directoryPath: string) =>
      listFiles(directoryPath)
        .map(({ path }) => path)
        .sort(),
    addVolume(path: string, { totalBytes = 64e9, freeBytes = 50e9 } = {}) {
      putDirectory(path);
      tree.volumes.push({ path, totalBytes, freeBytes });
    },
    /** Sets the free space of the volume that holds `path`. */
    setFreeBytes(path: string, freeBytes: number) {
      tree.getVolume(path).freeBytes = freeBytes;
    },
    /** Makes reading, writing and deleting fail with `accessDenied` at and below `path`. */
    denyAccess: (path: string) => void tree.deniedPaths.add(path),
  };
}

/** An in-memory, case-insensitive file system. The cache and shared storage are two volumes. */
export function createFakeFileSystem(tree: MemoryFileTree) {
  const faults = createWriteFaultInjector();
  const controls = createFileControls(tree);
  controls.addVolume(PRIMARY_VOLUME_PATH, { totalBytes: 128e9, freeBytes: 37e9 });
  controls.putDirectory(DOWNLOAD_DIRECTORY);
  controls.putDirectory(CACHE_DIRECTORY);

  const fileSystem: FileSystem = {
    cacheDirectory: CACHE_DIRECTORY,
    async getEntry(path) {
      const node = tree.findNode(path);
      return node === undefined ? null : toEntry(getParentPath(path), node);
    },
    listDirectory: async (path) =>
      [...tree.requireNode(path, 'directory').children.values()].map((node) => toEntry(path, node)),
    async createDirectory(path) {
      faults.recordWrite(path);
      tree.addNode(path, 'directory');
    },
    async openReader(path) {
      const node = tree.requireNode(path, 'file');
      return {
        sizeBytes: node.contents.sizeBytes,
        readBytes: async (offset, byteCount) => readNodeBytes(node, offset, byteCount),
        close: async () => undefined,
      };
    },
    async createWriter(path) {
      faults.recordWrite(path);
      const node = tree.addNode(path, 'file');
      return {
        async writeBytes(bytes) {
          faults.recordWrite(path);
          tree.appendBytes(path, node, bytes, bytes.length);
        },
        close: async () => faults.recordWrite(path),
      };
    },
    async renameEntry(sourcePath, targetPath, { overwrite }) {
      faults.recordWrite(targetPath);
      const source = tree.requireNode(sourcePath);
      tree.requireNode(getParentPath(targetPath), 'directory');
      const target = tree.findNode(targetPath);
      if (tree.getVolume(sourcePath) !== tree.getVolume(targetPath)) {
        throw new FileSystemError('crossVolume', sourcePath);
      }
      if (target !== undefined) {
        if (!overwrite || target.kind !== 'file' || source.kind !== 'file' || target === source) {
          throw new FileSystemError('alreadyExists', targetPath);
        }
        tree.removeNode(targetPath);
      }
      if (isPathWithin(targetPath, sourcePath)) {
        throw new FileSystemError('unknown', targetPath);
      }
      tree.detachNode(sourcePath);
      tree.attachNode(targetPath, source);
    },
    async deleteEntry(path) {
      faults.recordWrite(path);
      if (tree.requireNode(path).children.size > 0) {
        throw new FileSystemError('notEmpty', path);
      }
      tree.removeNode(path);
    },
    getFreeBytes: async (path) => tree.getVolume(path).freeBytes,
  };
  return { ...fileSystem, ...controls, ...faults };
}
