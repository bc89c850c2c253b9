import { getBaseName } from '../../../../lib/files';
import { ArchiveError } from '../../domain/archive-error';
import { openZip } from './open-zip';
import { readEntryBytes } from './read-entry-bytes';
import type { EnginePorts, ReadOptions } from './types';

export interface SmallEntryOptions extends ReadOptions {
  path: string;
  entryName: string;
  maxBytes: number;
}

export type SmallEntryResult =
  | { status: 'read'; bytes: Uint8Array }
  | { status: 'passwordRequired' | 'wrongPassword' | 'entryNotFound' | 'tooLarge' | 'invalid' };

/** Reads and verifies one entry in memory. Rejects only for a storage failure or an abort. */
export async function readSmallZipEntry(
  ports: EnginePorts,
  options: SmallEntryOptions,
): Promise<SmallEntryResult> {
  const { path, entryName, maxBytes, signal } = options;
  try {
    const archive = await openZip(
      ports,
      { path, name: getBaseName(path) },
      { nameEncoding: 'cp437', hasZipSignature: false, signal },
    );
    const entry = archive.entries.find((file) => file.kind === 'file' && file.path === entryName);
    if (entry === undefined) {
      return { status: 'entryNotFound' };
    }
    if (entry.sizeBytes > maxBytes) {
      return { status: 'tooLarge' };
    }
    return { status: 'read', bytes: await readEntryBytes(archive, entry, options) };
  } catch (error) {
    if (!(error instanceof ArchiveError)) {
      throw error;
    }
    const { code } = error.failure;
    return { status: code === 'passwordRequired' || code === 'wrongPassword' ? code : 'invalid' };
  }
}
