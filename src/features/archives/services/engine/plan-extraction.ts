import { createTimeSlicer } from '../../../../lib/async/time-slicer';
import {
  getCollisionKey,
  getNextCopyName,
  joinPath,
  splitPath,
  type ConflictChoice,
  type ConflictResolver,
} from '../../../../lib/files';
import type { FileEntry, FileSystem } from '../../../../ports/file-system';
import { ArchiveError } from '../../domain/archive-error';
import type { ArchiveEntry } from '../../domain/archive-listing';

export interface ExtractionTarget {
  path: string;
  /** True only when the user chose to overwrite the file or merge into the directory. */
  replacesExisting: boolean;
}

/** The maps and the set are keyed by `getCollisionKey` of a name. */
interface PlannedDirectory {
  path: string;
  existingEntries: Map<string, FileEntry>;
  claimedKeys: Set<string>;
  /** Null marks a directory that the user skipped. */
  subdirectories: Map<string, PlannedDirectory | null>;
}

interface PlanOptions {
  outputDirectory: string;
  resolveConflict: ConflictResolver;
  signal?: AbortSignal;
}

/** Decides the target of each entry before anything is written. Skipped entries have none. */
export async function planExtraction(
  fileSystem: FileSystem,
  entries: ArchiveEntry[],
  { outputDirectory, resolveConflict, signal }: PlanOptions,
): Promise<Map<ArchiveEntry, ExtractionTarget>> {
  const yieldIfDue = createTimeSlicer();

  async function planDirectory(target: ExtractionTarget): Promise<PlannedDirectory> {
    const children = target.replacesExisting ? await fileSystem.listDirectory(target.path) : [];
    return {
      path: target.path,
      existingEntries: new Map(children.map((child) => [getCollisionKey(child.name), child])),
      claimedKeys: new Set(),
      subdirectories: new Map(),
    };
  }

  /** `file` is the incoming file, or null for a directory. */
  async function chooseAction(
    parent: PlannedDirectory,
    existing: FileEntry,
    file: ArchiveEntry | null,
  ): Promise<ConflictChoice> {
    const { name } = existing;
    if (existing.kind !== (file ? 'file' : 'directory')) {
      const choice = await resolveConflict({ name, kind: 'mismatch' });
      return choice === 'overwrite' ? 'keepBoth' : choice;
    }
    if (file) {
      return resolveConflict({ name, kind: 'file', existing, incoming: file });
    }
    // Merging a directory includes the directories below it.
    const isTopLevel = parent.path === outputDirectory;
    return isTopLevel ? resolveConflict({ name, kind: 'directory' }) : 'overwrite';
  }

  async function claimTarget(parent: PlannedDirectory, name: string, file: ArchiveEntry | null) {
    const { existingEntries, claimedKeys } = parent;
    let key = getCollisionKey(name);
    const existing = existingEntries.get(key);
    if (existing !== undefined && !claimedKeys.has(key)) {
      const choice = await chooseAction(parent, existing, file);
      if (choice === 'cancel') {
        throw new ArchiveError({ code: 'cancelled' });
      }
      if (choice === 'skip') {
        return null;
      }
      if (choice === 'overwrite') {
        claimedKeys.add(key);
        return { path: existing.path, replacesExisting: true };
      }
    }
    // Entries that collide with each other are all kept, without a question.
    let availableName = name;
    do {
      if (existingEntries.has(key) || claimedKeys.has(key)) {
        availableName = getNextCopyName(availableName, { isDirectory: file === null });
        key = getCollisionKey(availableName);
      }
      await yieldIfDue();
      signal?.throwIfAborted();
    } while (existingEntries.has(key) || claimedKeys.has(key));
    claimedKeys.add(key);
    return { path: joinPath(parent.path, availableName), replacesExisting: false };
  }

  async function findDirectory(root: PlannedDirectory, names: string[]) {
    let directory = root;
    for (const name of names) {
      const key = getCollisionKey(name);
      let subdirectory = directory.subdirectories.get(key);
      if (subdirectory === undefined) {
        const target = await claimTarget(directory, name, null);
        subdirectory = target && (await planDirectory(target));
        directory.subdirectories.set(key, subdirectory);
      }
      if (subdirectory === null) {
        return null;
      }
      directory = subdirectory;
    }
    return directory;
  }

  async function findTarget(root: PlannedDirectory, entry: ArchiveEntry) {
    const names = splitPath(entry.path);
    const fileName = entry.kind === 'file' ? names.pop() : undefined;
    const directory = await findDirectory(root, names);
    if (directory === null) {
      return null;
    }
    return fileName === undefined
      ? { path: directory.path, replacesExisting: false }
      : claimTarget(directory, fileName, entry);
  }

  const root = await planDirectory({ path: outputDirectory, replacesExisting: true });
  const targetByEntry = new Map<ArchiveEntry, ExtractionTarget>();
  for (const entry of entries) {
    const target = await findTarget(root, entry);
    if (target !== null) {
      targetByEntry.set(entry, target);
    }
  }
  return targetByEntry;
}
