import { getBaseName } from '../../src/lib/files';
import type { FileRange, SharedStorage } from '../../src/ports/shared-storage';
import { PRIMARY_VOLUME_PATH, type FakeFileSystem } from './fake-file-system';
import type { MemoryFileTree } from './memory-file-tree';

export interface FakeSharedStorage extends SharedStorage {
  hashedRanges: FileRange[];
  openedPaths: string[];
  /** False makes `openFile` find no app. */
  canOpenFiles: boolean;
  appCacheDialogCount: number;
  thumbnailUriByPath: Map<string, string>;
}

/** Resolves to null for each item that `transform` rejects, as a native batch does. */
function mapOrNull<Item, Value>(items: Item[], transform: (item: Item) => Promise<Value>) {
  return Promise.all(items.map((item) => transform(item).catch(() => null)));
}

export function createFakeSharedStorage(tree: MemoryFileTree, fileSystem: FakeFileSystem) {
  /** Omits trailing zeros, so that the padding of a large sample file costs nothing. */
  function readRange({ path, offset, byteCount }: FileRange) {
    const { bytes, sizeBytes } = tree.requireNode(path, 'file').contents;
    const storedBytes = bytes.subarray(offset, offset + byteCount);
    return {
      bytes: storedBytes.subarray(0, storedBytes.findLastIndex((byte) => byte !== 0) + 1),
      byteCount: Math.max(0, Math.min(byteCount, sizeBytes - offset)),
    };
  }

  const storage: FakeSharedStorage = {
    hashedRanges: [],
    openedPaths: [],
    canOpenFiles: true,
    appCacheDialogCount: 0,
    thumbnailUriByPath: new Map(),
    listVolumes: async () =>
      tree.volumes.map((volume) => ({
        ...volume,
        label: `SD card ${getBaseName(volume.path)}`,
        isPrimary: volume.path === PRIMARY_VOLUME_PATH,
      })),
    listDirectories: (paths) => mapOrNull(paths, fileSystem.listDirectory),
    countChildren: async (path) => tree.requireNode(path, 'directory').children.size,
    getFileIds: (paths) =>
      mapOrNull(paths, async (path) => String(tree.requireNode(path).contents.id)),
    hashRanges: (ranges) =>
      mapOrNull(ranges, async (range) => {
        storage.hashedRanges.push(range);
        const { bytes, byteCount } = readRange(range);
        if (byteCount < range.byteCount) {
          throw new RangeError(`range extends past the end of "${range.path}"`);
        }
        return bytes.reduce((hash, byte) => (Math.imul(hash, 31) + byte) >>> 0, bytes.length);
      }),
    async compareRange(range, otherPath) {
      const first = readRange(range);
      const second = readRange({ ...range, path: otherPath });
      return (
        first.byteCount === range.byteCount &&
        second.byteCount === range.byteCount &&
        first.bytes.length === second.bytes.length &&
        first.bytes.every((byte, index) => byte === second.bytes[index])
      );
    },
    async copyRange(range, targetPath) {
      const { bytes, byteCount } = readRange(range);
      const target =
        range.offset === 0 ? tree.addNode(targetPath, 'file') : tree.requireNode(targetPath);
      fileSystem.recordWrite(targetPath);
      tree.appendBytes(targetPath, target, bytes, byteCount);
      return byteCount;
    },
    async finishCopy(path, modifiedAtMs) {
      fileSystem.recordWrite(path);
      tree.requireNode(path).modifiedAtMs = modifiedAtMs;
    },
    getThumbnailUri: async (path) => storage.thumbnailUriByPath.get(path) ?? null,
    async openFile(path) {
      tree.requireNode(path, 'file');
      storage.openedPaths.push(path);
      return storage.canOpenFiles;
    },
    async requestAppCacheClearing() {
      storage.appCacheDialogCount += 1;
    },
  };
  return storage;
}
