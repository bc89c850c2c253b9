import { useTranslation } from 'react-i18next';

import { getBaseName, isTemporaryName } from '../../lib/files';
import { isolateLeftToRight } from '../../lib/text';
import { FileSystemError } from '../../ports/file-system';

/**
 * Returns a function that translates any thrown value into a sentence. It names `fileName` when
 * given, and otherwise the path of a `FileSystemError`. Pass `fileName` for an atomic write,
 * because its errors carry a temporary path.
 */
export function useDescribeFileError(): (error: unknown, fileName?: string) => string {
  const { t } = useTranslation('files');
  return (error, fileName) => {
    const isFileError = error instanceof FileSystemError;
    const code = isFileError ? error.code : 'unknown';
    const name = fileName ?? (isFileError ? getBaseName(error.path) : '');
    if (name === '' || isTemporaryName(name)) {
      return t(code === 'diskFull' ? 'errors.diskFullUnnamed' : 'errors.unnamed');
    }
    return t(`errors.${code}`, { name: isolateLeftToRight(name) });
  };
}
