import type { FileSystem } from '../../ports/file-system.ts';
import { joinPath } from './paths.ts';

export const MAX_NAME_BYTES = 255;

const INVALID_CHARACTERS = /["*/:<>?\\|\u0000-\u001f\u007f]/g;
const EXTENSION_PATTERN = /(\.tar)?\.[^.\s]{1,16}$/i;
const COPY_NUMBER_PATTERN = / \((\d{1,3})\)$/;
const TEMPORARY_NAME_PATTERN = /^\.toolbox-[\w-]+\.partial$/;

/** `extension` includes its dot, and is `.tar.gz` for `a.tar.gz` and empty for `.nomedia`. */
export function splitExtension(name: string): { stem: string; extension: string } {
  const extension = EXTENSION_PATTERN.exec(name.slice(1))?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

export function countNameBytes(name: string): number {
  return new TextEncoder().encode(name).length;
}

/** Returns the longest run of whole leading characters that fits `maxBytes` of UTF-8. */
export function truncateName(name: string, maxBytes: number): string {
  const characters = [...name].slice(0, maxBytes);
  while (countNameBytes(characters.join('')) > maxBytes) {
    characters.pop();
  }
  return characters.join('');
}

export function replaceInvalidCharacters(name: string, replacement: string): string {
  return name.replace(INVALID_CHARACTERS, replacement);
}

interface NameOptions {
  /** A directory's name has no extension. */
  isDirectory?: boolean;
}

/** Returns `a (1).txt` for `a.txt` and `a (2).txt` for `a (1).txt`, within `MAX_NAME_BYTES`. */
export function getNextCopyName(name: string, { isDirectory }: NameOptions = {}): string {
  const { stem, extension } = isDirectory ? { stem: name, extension: '' } : splitExtension(name);
  const copyNumber = Number(COPY_NUMBER_PATTERN.exec(stem)?.[1] ?? 0) + 1;
  const suffix = ` (${copyNumber})${extension}`;
  const maxStemBytes = MAX_NAME_BYTES - countNameBytes(suffix);
  return truncateName(stem.replace(COPY_NUMBER_PATTERN, ''), maxStemBytes) + suffix;
}

/** Returns the path of `name` in `directoryPath` if unused, and otherwise a numbered variant. */
export async function findAvailablePath(
  fileSystem: Pick<FileSystem, 'getEntry'>,
  directoryPath: string,
  name: string,
  options?: NameOptions,
): Promise<string> {
  let candidate = name;
  while ((await fileSystem.getEntry(joinPath(directoryPath, candidate))) !== null) {
    candidate = getNextCopyName(candidate, options);
  }
  return joinPath(directoryPath, candidate);
}

/** Returns the hidden name of a file that is still being written. */
export function getTemporaryName(uniqueId: string): string {
  return `.toolbox-${uniqueId}.partial`;
}

export function isTemporaryName(name: string): boolean {
  return TEMPORARY_NAME_PATTERN.test(name);
}

export type NameProblem = 'empty' | 'reserved' | 'invalidCharacter' | 'tooLong';

/** Applies the rules of FAT, which Android enforces on all shared storage. */
export function findNameProblem(name: string): NameProblem | null {
  if (name === '') {
    return 'empty';
  }
  if (name.endsWith('.') || isTemporaryName(name)) {
    return 'reserved';
  }
  if (name.search(INVALID_CHARACTERS) !== -1) {
    return 'invalidCharacter';
  }
  return countNameBytes(name) > MAX_NAME_BYTES ? 'tooLong' : null;
}
