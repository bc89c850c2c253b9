import { splitIntoBatches } from '../../../lib/async';
import { sumFileSizes } from '../../../lib/files';
import type { FileEntry } from '../../../ports/file-system';
import type { SharedStorage } from '../../../ports/shared-storage';

const HEAD_BYTES = 4096;
const SEGMENT_BYTES = 16 * 1024 * 1024;
const BATCH_LIMITS = { maxLength: 512, maxBytes: 128 * 1024 * 1024 };

interface DuplicateOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

type HashingStorage = Pick<SharedStorage, 'getFileIds' | 'hashRanges'>;

/** Returns the groups of two or more files with the same key. A file without a key is dropped. */
function groupByKey(
  files: readonly FileEntry[],
  getKey: (file: FileEntry) => number | null | undefined,
): FileEntry[][] {
  const filesByKey = new Map<number, FileEntry[]>();
  for (const file of files) {
    const key = getKey(file);
    if (typeof key === 'number') {
      const group = filesByKey.get(key) ?? [];
      filesByKey.set(key, group);
      group.push(file);
    }
  }
  return [...filesByKey.values()].filter((group) => group.length > 1);
}

/** Keeps one path to each file. */
async function removeAliases(storage: HashingStorage, files: FileEntry[], signal: AbortSignal) {
  const fileById = new Map<string, FileEntry>();
  for (const batch of splitIntoBatches(files, BATCH_LIMITS, () => 0)) {
    signal.throwIfAborted();
    const ids = await storage.getFileIds(batch.map(({ path }) => path));
    batch.forEach((file, index) => {
      const id = ids[index];
      if (typeof id === 'string' && !fileById.has(id)) {
        fileById.set(id, file);
      }
    });
  }
  return [...fileById.values()];
}

/**
 * Groups `files` by size, then by a hash of the first 4 KB, then of each further segment. A file is
 * no longer read once it differs from all others, so one of unique size is never opened.
 */
export async function findDuplicates(
  storage: HashingStorage,
  files: readonly FileEntry[],
  { signal, onProgress }: DuplicateOptions,
): Promise<FileEntry[][]> {
  const groupBySize = (candidates: readonly FileEntry[]) =>
    groupByKey(candidates, ({ sizeBytes }) => sizeBytes);
  let pendingGroups = groupBySize(await removeAliases(storage, groupBySize(files).flat(), signal));
  let duplicateGroups: FileEntry[][] = [];
  let hashedBytes = 0;

  for (let offset = 0; pendingGroups.length > 0;) {
    const endOffset = offset + (offset === 0 ? HEAD_BYTES : SEGMENT_BYTES);
    const pendingFiles = pendingGroups.flat();
    const totalBytes =
      hashedBytes + sumFileSizes(pendingFiles).sizeBytes - offset * pendingFiles.length;
    const ranges = pendingFiles.map(({ path, sizeBytes }) => ({
      path,
      offset,
      byteCount: Math.min(sizeBytes, endOffset) - offset,
    }));

    const hashByPath = new Map<string, number | null | undefined>();
    for (const batch of splitIntoBatches(ranges, BATCH_LIMITS, ({ byteCount }) => byteCount)) {
      const hashes = await storage.hashRanges(batch);
      signal.throwIfAborted();
      for (const [index, { path, byteCount }] of batch.entries()) {
        hashByPath.set(path, hashes[index]);
        hashedBytes += byteCount;
      }
      onProgress(hashedBytes / totalBytes);
    }

    const groups = pendingGroups.flatMap((group) =>
      groupByKey(group, ({ path }) => hashByPath.get(path)),
    );
    const isFullyHashed = (group: FileEntry[]) =>
      group.every((file) => file.sizeBytes <= endOffset);
    duplicateGroups = duplicateGroups.concat(groups.filter(isFullyHashed));
    pendingGroups = groups.filter((group) => !isFullyHashed(group));
    offset = endOffset;
  }
  return duplicateGroups;
}
