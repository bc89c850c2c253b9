import { addTotals, sumFileSizes, ZERO_TOTALS, type FileTotals } from '../../../lib/files';
import type { FileEntry } from '../../../ports/file-system';
import type { SharedStorage } from '../../../ports/shared-storage';

const DIRECTORIES_PER_CALL = 32;

interface WalkOptions {
  signal: AbortSignal;
  /** Receives each directory's entries, and returns those to descend into if they are directories. */
  visitEntries: (entries: FileEntry[]) => FileEntry[];
}

/** Walks breadth first without following links. Rejects with `signal.reason` when aborted. */
export async function walkTree(
  sharedStorage: Pick<SharedStorage, 'listDirectories'>,
  rootPaths: readonly string[],
  { signal, visitEntries }: WalkOptions,
): Promise<{ unreadableDirectoryCount: number }> {
  const pendingPaths = [...rootPaths];
  let unreadableDirectoryCount = 0;
  while (pendingPaths.length > 0) {
    const paths = pendingPaths.splice(0, DIRECTORIES_PER_CALL);
    const listings = await sharedStorage.listDirectories(paths);
    signal.throwIfAborted();
    for (const entries of listings) {
      unreadableDirectoryCount += entries === null ? 1 : 0;
      for (const { kind, path } of visitEntries(entries ?? [])) {
        if (kind === 'directory') {
          pendingPaths.push(path);
        }
      }
    }
  }
  return { unreadableDirectoryCount };
}

/** Counts the files and links among `entries` and below them. */
export async function measureEntries(
  sharedStorage: SharedStorage,
  entries: readonly FileEntry[],
  signal: AbortSignal,
): Promise<FileTotals> {
  let totals = ZERO_TOTALS;
  function visitEntries(children: readonly FileEntry[]): FileEntry[] {
    totals = addTotals(totals, sumFileSizes(children.filter(({ kind }) => kind !== 'directory')));
    return children.filter(({ kind }) => kind === 'directory');
  }
  const rootPaths = visitEntries(entries).map(({ path }) => path);
  await walkTree(sharedStorage, rootPaths, { signal, visitEntries });
  return totals;
}
