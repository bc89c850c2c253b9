import { useTranslation } from 'react-i18next';

import { getBaseName } from '../../../lib/files';
import { getCountOptions } from '../../../ui/files/count-options';
import { useFormatter } from '../../../ui/hooks';

const INTERNAL_STORAGE_PATH = /^\/storage\/emulated\/\d+$/;

export function useArchiveLabels() {
  const { t } = useTranslation(['archives', 'files']);
  const { formatByteSize, joinDetails } = useFormatter();
  return {
    /** "6 files · 18.2 MB" */
    describeFiles: ({ fileCount, sizeBytes }: { fileCount: number; sizeBytes: number }) =>
      joinDetails(
        t('fileCount', getCountOptions(fileCount)),
        sizeBytes ? formatByteSize(sizeBytes) : '',
      ),
    getDirectoryName: (path: string) =>
      INTERNAL_STORAGE_PATH.test(path) ? t('files:internalStorage') : getBaseName(path),
  };
}
