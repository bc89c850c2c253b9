import { checkEntryPath } from './entry-path.ts';

export const MAX_ENTRY_COUNT = 200_000;

/** Code pages for ZIP names that are not UTF-8. */
export const NAME_ENCODINGS = ['cp720', 'windows1256', 'cp437', 'gbk', 'shiftjis'] as const;
export type NameEncoding = (typeof NAME_ENCODINGS)[number];

export type Encryption = 'ZipCrypto' | 'AES-128' | 'AES-192' | 'AES-256';

export interface NamedFile {
  path: string;
  /** Differs from the last segment of `path` for a copy that the system picker made. */
  name: string;
}

export interface ArchiveSource extends NamedFile {
  /** Files that were picked with this one, among which are the other parts of a split ZIP. */
  companions?: NamedFile[];
}

export interface ArchiveEntry {
  /** The position among all records of the archive, including the rejected ones. */
  index: number;
  /** Relative, `/`-separated, and safe to join to the output directory. */
  path: string;
  kind: 'file' | 'directory';
  sizeBytes: number;
  modifiedAtMs?: number;
  encryption: Encryption | null;
}

export type EntryProblem = { path: string } & (
  | { reason: 'unsafePath' | 'nameTooLong' | 'link' | 'specialFile' | 'corrupt' | 'wrongPassword' }
  | { reason: 'unsupported'; feature: string }
);

export interface ArchiveListing {
  entries: ArchiveEntry[];
  /** Records that are never extracted. */
  rejectedEntries: EntryProblem[];
}

/** An entry as the archive declares it, before its path is checked. */
export interface ArchiveRecord extends Omit<ArchiveEntry, 'kind'> {
  kind: ArchiveEntry['kind'] | 'link' | 'specialFile';
}

/** Adds `record` to the entries of `listing`, or to its rejected entries. */
export function addRecord(listing: ArchiveListing, record: ArchiveRecord): void {
  const { kind } = record;
  if (kind === 'link' || kind === 'specialFile') {
    listing.rejectedEntries.push({ path: record.path, reason: kind });
    return;
  }
  const result = checkEntryPath(record.path);
  if ('problem' in result) {
    listing.rejectedEntries.push({ path: record.path, reason: result.problem });
  } else if (result.path !== '') {
    listing.entries.push({ ...record, kind, path: result.path });
  } else if (kind === 'file') {
    listing.rejectedEntries.push({ path: record.path, reason: 'unsafePath' });
  }
}

export function summarizeFiles(entries: { kind: string; sizeBytes: number }[]) {
  const files = entries.filter(({ kind }) => kind === 'file');
  return {
    fileCount: files.length,
    sizeBytes: files.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0),
  };
}
