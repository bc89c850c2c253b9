import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getBaseName } from '../../../lib/files';
import { FileSystemError } from '../../../ports/file-system';
import type { StorageVolume } from '../../../ports/shared-storage';
import { findVolume } from '../domain/locations';
import { useFilesService } from './use-files-service';
import { useRefreshedValue } from './use-refreshed-value';

/** Lists `path`, which must be on a volume: a deep link could name the app's private data. */
export function useDirectory(path: string) {
  const files = useFilesService();
  return useRefreshedValue(
    useCallback(async () => {
      const volumes = await files.listVolumes();
      const volume = findVolume(volumes, path);
      if (volume === undefined) {
        throw new FileSystemError('notFound', path);
      }
      return { volumes, volume, entries: await files.listDirectory(path) };
    }, [files, path]),
  );
}

/** The last segment of these paths is a user id or a serial number. */
const VOLUME_ROOT_PATTERN = /^\/storage\/(emulated\/)?[^/]+$/;

/** Returns a function that names a directory, and a volume's root by its label once that is known. */
export function useGetDirectoryLabel(): (path: string, volume?: StorageVolume) => string {
  const { t } = useTranslation('files');
  return (path, volume) => {
    if (path !== volume?.path) {
      return VOLUME_ROOT_PATTERN.test(path) ? t('title') : getBaseName(path);
    }
    return volume.isPrimary ? t('internalStorage') : volume.label;
  };
}
