import { useTranslation } from 'react-i18next';

import { getBaseName } from '../../../lib/files';
import { formatDecimal } from '../../../lib/numbers';
import { isolateLeftToRight } from '../../../lib/text';
import { useDescribeFileError } from '../../../ui/files/use-describe-file-error';
import { useFormatter } from '../../../ui/hooks';
import { ArchiveError } from '../domain/archive-error';
import { MAX_ENTRY_COUNT } from '../domain/archive-listing';

/** Returns a function that translates any failure of an archive operation into a sentence. */
export function useDescribeArchiveError(): (error: unknown) => string {
  const { t } = useTranslation('archives');
  const { formatByteSize } = useFormatter();
  const describeFileError = useDescribeFileError();
  return (error) => {
    if (!(error instanceof ArchiveError)) {
      return describeFileError(error);
    }
    const { failure } = error;
    if (failure.code === 'notEnoughSpace') {
      return t('errors.notEnoughSpace', {
        required: formatByteSize(failure.requiredBytes),
        free: formatByteSize(failure.freeBytes),
      });
    }
    return t(`errors.${failure.code}`, {
      name: 'fileName' in failure ? isolateLeftToRight(getBaseName(failure.fileName)) : '',
      feature: 'feature' in failure ? isolateLeftToRight(failure.feature) : '',
      max: formatDecimal(MAX_ENTRY_COUNT),
    });
  };
}
