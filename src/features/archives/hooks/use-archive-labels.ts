import { useTranslation } from 'react-i18next';

import { getBaseName } from '../../../lib/files';
import { formatDecimal } from '../../../lib/numbers';
import { useFormatter } from '../../../ui/hooks';

const INTERNAL_STORAGE_PATH = /^\/storage\/emulated\/\d+$/;

export function useArchiveLabels() {
  const { t } = useTranslation('archives');
  const { formatByteSize, joinDetails } = useFormatter();
  return {
    /** "6 files · 18.2 MB" */
    describeFiles: ({ fileCount, sizeBytes }: { fileCount: number; sizeBytes: number }) =>
      joinDetails(
        t('fileCount', { count: fileCount, amount: formatDecimal(fileCount) }),
        sizeBytes ? formatByteSize(sizeBytes) : '',
      ),
    getDirectoryName: (path: string) =>
      INTERNAL_STORAGE_PATH.test(path) ? t('internalStorage') : getBaseName(path),
  };
}
