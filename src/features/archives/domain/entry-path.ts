import { countNameBytes, isTemporaryName, MAX_NAME_BYTES } from '../../../lib/files/index.ts';

const ABSOLUTE_PATH = /^([/\\]|[a-z]:[/\\])/i;
/** Android's shared storage refuses these, as FAT does. */
const INVALID_CHARACTERS = /["*:<>?|\u0000-\u001f\u007f]/g;
/** UTF-8 takes at most three bytes for one UTF-16 code unit. */
const MAX_UNCHECKED_LENGTH = MAX_NAME_BYTES / 3;

/**
 * Returns the relative path at which an entry is extracted, which is empty for the root directory.
 * A backslash is a separator, because some Windows tools write it as one.
 */
export function checkEntryPath(
  declaredPath: string,
): { path: string } | { problem: 'unsafePath' | 'nameTooLong' } {
  const segments = declaredPath.split(/[/\\]/).filter((name) => name !== '' && name !== '.');
  if (
    ABSOLUTE_PATH.test(declaredPath) ||
    segments.some((name) => name === '..' || isTemporaryName(name))
  ) {
    return { problem: 'unsafePath' };
  }
  if (
    segments.some(
      (name) => name.length > MAX_UNCHECKED_LENGTH && countNameBytes(name) > MAX_NAME_BYTES,
    )
  ) {
    return { problem: 'nameTooLong' };
  }
  return { path: segments.join('/').replace(INVALID_CHARACTERS, '_') };
}
