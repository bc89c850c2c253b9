import { sumFileSizes } from '../../../lib/files';
import type { FileEntry } from '../../../ports/file-system';
import type { SharedStorage } from '../../../ports/shared-storage';
import { walkTree } from '../../files';
import {
  isAppPrivateDirectory,
  isDuplicateCandidate,
  isJunk,
  LARGE_FILE_BYTES,
  sortCopies,
} from '../domain/classify-file';
import type { ScanResult } from '../domain/scan-result';
import { findDuplicates } from './find-duplicates';

export type ScannedStorage = Pick<
  SharedStorage,
  'listVolumes' | 'listDirectories' | 'getFileIds' | 'hashRanges'
>;

export interface ScanProgress {
  phase: 'listing' | 'comparing';
  fileCount: number;
  /** Of the whole scan. */
  fraction: number;
}

export interface ScanOptions {
  signal: AbortSignal;
  onProgress: (progress: ScanProgress) => void;
}

/** The part of the progress that listing takes. */
const LISTING_FRACTION = 0.4;

function sortLargestFirst(files: FileEntry[]): FileEntry[] {
  return files.sort((first, second) => second.sizeBytes - first.sizeBytes);
}

function sortBySurplusSize(groups: FileEntry[][]): FileEntry[][] {
  return groups
    .map((copies) => ({ copies, surplusBytes: sumFileSizes(copies.slice(1)).sizeBytes }))
    .sort((first, second) => second.surplusBytes - first.surplusBytes)
    .map(({ copies }) => copies);
}

/** Reads every volume and changes nothing. Rejects with `signal.reason` when aborted. */
export async function scanStorage(
  sharedStorage: ScannedStorage,
  { nowMs, signal, onProgress }: ScanOptions & { nowMs: number },
): Promise<ScanResult> {
  const volumes = await sharedStorage.listVolumes();
  const usedBytes = volumes.reduce((sum, volume) => sum + volume.totalBytes - volume.freeBytes, 1);
  const junkFiles: FileEntry[] = [];
  const otherFiles: FileEntry[] = [];
  const countFiles = () => junkFiles.length + otherFiles.length;
  let listedBytes = 0;

  function visitEntries(entries: FileEntry[]): FileEntry[] {
    for (const entry of entries) {
      if (entry.kind === 'file') {
        (isJunk(entry, nowMs) ? junkFiles : otherFiles).push(entry);
        listedBytes += entry.sizeBytes;
      }
    }
    const fraction = LISTING_FRACTION * Math.min(1, listedBytes / usedBytes);
    onProgress({ phase: 'listing', fileCount: countFiles(), fraction });
    return entries.filter(({ kind, path }) => kind === 'directory' && !isAppPrivateDirectory(path));
  }
  const rootPaths = volumes.map(({ path }) => path);
  const { unreadableDirectoryCount } = await walkTree(sharedStorage, rootPaths, {
    signal,
    visitEntries,
  });

  const candidates = otherFiles.filter((file) => isDuplicateCandidate(file, nowMs));
  const duplicateGroups = await findDuplicates(sharedStorage, candidates, {
    signal,
    onProgress(hashedFraction) {
      const fraction = LISTING_FRACTION + (1 - LISTING_FRACTION) * hashedFraction;
      onProgress({ phase: 'comparing', fileCount: countFiles(), fraction });
    },
  });

  const duplicates = new Set(duplicateGroups.flat());
  return {
    junkFiles: sortLargestFirst(junkFiles),
    duplicateGroups: sortBySurplusSize(duplicateGroups.map(sortCopies)),
    largeFiles: sortLargestFirst(
      otherFiles.filter((file) => file.sizeBytes >= LARGE_FILE_BYTES && !duplicates.has(file)),
    ),
    unreadableDirectoryCount,
  };
}
