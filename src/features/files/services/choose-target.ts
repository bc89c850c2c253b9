import {
  findAvailablePath,
  isPathWithin,
  joinPath,
  type ConflictResolver,
  type NameConflict,
} from '../../../lib/files';
import type { FileEntry } from '../../../ports/file-system';
import type { FileDependencies } from './operation-types';

/** `overwrite` replaces a file and merges into a directory. */
export type TargetChoice =
  { action: 'create' | 'overwrite'; path: string } | { action: 'skip' } | { action: 'cancel' };

function describeConflict(source: FileEntry, existing: FileEntry): NameConflict {
  const { name } = existing;
  if (source.kind === 'file' && existing.kind === 'file') {
    return { name, kind: 'file', existing, incoming: source };
  }
  const isMergeable = source.kind === 'directory' && existing.kind === 'directory';
  return { name, kind: isMergeable ? 'directory' : 'mismatch' };
}

/** Decides where `source` goes in `directoryPath`, asking `resolveConflict` if its name is taken. */
export async function chooseTarget(
  { fileSystem, sharedStorage }: FileDependencies,
  source: FileEntry,
  directoryPath: string,
  options: { mode: 'copy' | 'move'; resolveConflict: ConflictResolver },
): Promise<TargetChoice> {
  const path = joinPath(directoryPath, source.name);
  const existing = await fileSystem.getEntry(path);
  if (existing === null) {
    return { action: 'create', path };
  }

  async function keepBoth(): Promise<TargetChoice> {
    const nameOptions = { isDirectory: source.kind === 'directory' };
    return {
      action: 'create',
      path: await findAvailablePath(fileSystem, directoryPath, source.name, nameOptions),
    };
  }

  const [sourceId, existingId] = await sharedStorage.getFileIds([source.path, path]);
  const isSameFile = path === source.path || (sourceId !== null && sourceId === existingId);
  if (isSameFile && options.mode === 'move') {
    return { action: 'skip' };
  }
  // Merging A/B/B into its ancestor A/B could overwrite files that are still to be read.
  if (isSameFile || isPathWithin(source.path, path)) {
    return keepBoth();
  }

  const conflict = describeConflict(source, existing);
  const choice = await options.resolveConflict(conflict);
  if (choice === 'skip' || choice === 'cancel') {
    return { action: choice };
  }
  return choice === 'overwrite' && conflict.kind !== 'mismatch'
    ? { action: 'overwrite', path }
    : keepBoth();
}
