import type { FileBatchWriter } from '../../../../ports/file-batch-writer';
import type { FileSystem } from '../../../../ports/file-system';
import type { IdGenerator } from '../../../../ports/id-generator';
import type { StreamCodecs } from '../../../../ports/stream-codecs';
import type { ArchiveEntry, ArchiveListing } from '../../domain/archive-listing';

export interface EnginePorts {
  fileSystem: FileSystem;
  fileBatchWriter: FileBatchWriter;
  idGenerator: IdGenerator;
  codecs: StreamCodecs;
  stagesInCache: boolean;
}

export interface ArchiveProgress {
  completedCount: number;
  totalCount: number;
  completedBytes: number;
  totalBytes: number;
}

export const NO_PROGRESS: ArchiveProgress = {
  completedCount: 0,
  totalCount: 0,
  completedBytes: 0,
  totalBytes: 0,
};

export interface OperationOptions {
  /** Aborting rejects the operation with the signal's reason. */
  signal?: AbortSignal;
  onProgress?: (progress: ArchiveProgress) => void;
}

export interface ReadOptions {
  password?: string;
  signal?: AbortSignal;
}

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** `copyContents` passes the entry's bytes to `writeBytes`, and rethrows its errors unchanged. */
export type EntryVisitor = (
  entry: ArchiveEntry,
  copyContents: (writeBytes: WriteBytes) => Promise<void>,
) => Promise<void>;

export interface DecodedEntry {
  entry: ArchiveEntry;
  /** The verified contents, or null when the entry is damaged. */
  bytes: Uint8Array | null;
}

/** Holds no file handle between calls, so it needs no closing. */
export interface OpenedArchive extends ArchiveListing {
  name: string;
  /** Only a ZIP has independent entries; the other formats are one sequential stream. */
  format: 'zip' | 'stream';
  /** True when the name encoding affects at least one name. */
  hasLegacyNames: boolean;
  /**
   * Visits each file among `entries`, in archive order, and resolves once every checksum has
   * passed. When `visitBatch` is given, it receives the small ZIP entries in place of `visit`.
   */
  readEntries(
    entries: ArchiveEntry[],
    options: ReadOptions,
    visit: EntryVisitor,
    visitBatch?: (batch: DecodedEntry[]) => Promise<void>,
  ): Promise<void>;
  /** Rejects with `passwordRequired` or `wrongPassword` unless an encrypted entry accepts it. */
  verifyPassword(entries: ArchiveEntry[], options: ReadOptions): Promise<void>;
}
