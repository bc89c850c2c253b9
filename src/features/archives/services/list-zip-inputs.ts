import { createTimeSlicer } from '../../../lib/async/time-slicer';
import { getCollisionKey, getNextCopyName } from '../../../lib/files';
import { FileSystemError, type FileEntry, type FileSystem } from '../../../ports/file-system';
import { ArchiveError } from '../domain/archive-error';
import { MAX_ENTRY_COUNT, type NamedFile } from '../domain/archive-listing';

export interface ZipInput extends FileEntry {
  entryName: string;
}

/** Expands directories, leaves out links, and numbers the sources whose names collide. */
export async function listZipInputs(
  fileSystem: FileSystem,
  sources: NamedFile[],
  signal?: AbortSignal,
): Promise<ZipInput[]> {
  const inputs: ZipInput[] = [];
  const usedKeys = new Set<string>();
  const yieldIfDue = createTimeSlicer();

  async function addInput(entry: FileEntry, entryName: string): Promise<void> {
    signal?.throwIfAborted();
    if (entry.kind === 'link') {
      return;
    }
    if (inputs.push({ ...entry, entryName }) > MAX_ENTRY_COUNT) {
      throw new ArchiveError({ code: 'tooManyEntries' });
    }
    if (entry.kind === 'directory') {
      await yieldIfDue();
      for (const child of await fileSystem.listDirectory(entry.path)) {
        await addInput(child, `${entryName}/${child.name}`);
      }
    }
  }

  for (const { path, name } of sources) {
    const entry = await fileSystem.getEntry(path);
    if (entry === null) {
      throw new FileSystemError('notFound', path);
    }
    let entryName = name;
    while (usedKeys.has(getCollisionKey(entryName))) {
      entryName = getNextCopyName(entryName, { isDirectory: entry.kind === 'directory' });
    }
    usedKeys.add(getCollisionKey(entryName));
    await addInput(entry, entryName);
  }
  return inputs;
}
