import { getParentPath, isSamePath, joinPath } from '../../../../lib/files';
import { FileSystemError, type FileSystem } from '../../../../ports/file-system';
import { ArchiveError } from '../../domain/archive-error';
import type { ArchiveSource, NamedFile } from '../../domain/archive-listing';
import { removeArchiveSuffix } from '../../domain/archive-name';
import { countZipDisks, ZIP_TAIL_BYTES } from '../../domain/detect-format';
import { getDiskName, getVolumeName, parsePartName } from '../../domain/split-parts';
import type { ReadFileRange } from './read-session';

export interface ArchivePart extends NamedFile {
  sizeBytes: number;
}

export interface ZipParts {
  parts: ArchivePart[];
  /** Volumes do not record their count, so this one is missing if the last holds no end record. */
  nextVolumeName?: string;
}

export async function getArchivePart(fileSystem: FileSystem, file: NamedFile) {
  const entry = await fileSystem.getEntry(file.path);
  if (entry === null) {
    throw new FileSystemError('notFound', file.path);
  }
  return { path: file.path, name: file.name, sizeBytes: entry.sizeBytes };
}

/** Returns the files of the ZIP to which `source` belongs, in order. */
export async function findZipParts(
  fileSystem: FileSystem,
  source: ArchiveSource,
  readFileRange: ReadFileRange,
): Promise<ZipParts> {
  async function findPart(name: string): Promise<ArchivePart | null> {
    const pickedFiles = [source, ...(source.companions ?? [])];
    const path =
      pickedFiles.find((file) => isSamePath(file.name, name))?.path ??
      joinPath(getParentPath(source.path), name);
    const entry = await fileSystem.getEntry(path);
    return entry && { path, name, sizeBytes: entry.sizeBytes };
  }

  async function requirePart(name: string): Promise<ArchivePart> {
    const part = await findPart(name);
    if (part === null) {
      throw new ArchiveError({ code: 'missingPart', fileName: name });
    }
    return part;
  }

  async function findVolumes(stem: string): Promise<ZipParts> {
    const parts: ArchivePart[] = [];
    let part: ArchivePart | null = await requirePart(getVolumeName(stem, 1));
    while (part !== null) {
      parts.push(part);
      part = await findPart(getVolumeName(stem, parts.length + 1));
    }
    return { parts, nextVolumeName: getVolumeName(stem, parts.length + 1) };
  }

  async function findDisks(lastPart: ArchivePart): Promise<ZipParts> {
    const tailOffset = Math.max(lastPart.sizeBytes - ZIP_TAIL_BYTES, 0);
    const diskCount = countZipDisks(await readFileRange(lastPart.path, tailOffset, ZIP_TAIL_BYTES));
    const parts: ArchivePart[] = [];
    for (let partNumber = 1; partNumber < diskCount; partNumber += 1) {
      parts.push(await requirePart(getDiskName(removeArchiveSuffix(lastPart.name), partNumber)));
    }
    return { parts: [...parts, lastPart] };
  }

  const partName = parsePartName(source.name);
  if (partName === null) {
    return findDisks(await getArchivePart(fileSystem, source));
  }
  return partName.scheme === 'volumes'
    ? findVolumes(partName.stem)
    : findDisks(await requirePart(`${partName.stem}.zip`));
}
