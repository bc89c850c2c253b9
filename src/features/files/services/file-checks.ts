import type { FileFailure } from '../../../lib/files';
import { FileSystemError, type FileEntry, type FileSystem } from '../../../ports/file-system';

/** The app declined to act on `path`, because doing so could lose data. */
export class FileRefusedError extends Error {
  readonly reason: FileFailure['reason'];

  constructor(reason: FileFailure['reason'], path: string) {
    super(`operation on "${path}" refused with reason ${reason}`);
    this.name = 'FileRefusedError';
    this.reason = reason;
  }
}

export function toFileFailure(path: string, error: unknown): FileFailure {
  if (error instanceof FileRefusedError) {
    return { path, reason: error.reason };
  }
  return { path, reason: error instanceof FileSystemError ? error.code : 'unknown' };
}

export async function requireEntry(fileSystem: FileSystem, path: string): Promise<FileEntry> {
  const entry = await fileSystem.getEntry(path);
  if (entry === null) {
    throw new FileSystemError('notFound', path);
  }
  return entry;
}

/** Rejects when the kind, size or modification time of `file` differs from what is on storage. */
export async function assertUnchanged(fileSystem: FileSystem, file: FileEntry): Promise<void> {
  const { kind, sizeBytes, modifiedAtMs } = await requireEntry(fileSystem, file.path);
  if (kind !== file.kind || sizeBytes !== file.sizeBytes || modifiedAtMs !== file.modifiedAtMs) {
    throw new FileRefusedError('changed', file.path);
  }
}
