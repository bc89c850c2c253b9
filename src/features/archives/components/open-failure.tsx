import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../ui';
import { hasFailureCode } from '../domain/archive-error';
import { useDescribeArchiveError } from '../hooks/use-describe-archive-error';
import { usePickArchive } from '../hooks/use-pick-archive';

export function OpenFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation(['archives', 'common']);
  const describeError = useDescribeArchiveError();
  const { pickArchive, isPicking, failure } = usePickArchive('replace');
  const pickLabel = hasFailureCode(error, 'missingPart') ? 'viewer.pickParts' : 'viewer.pickOther';
  // Reading the same bytes again would give the same result.
  const needsOtherFiles = hasFailureCode(
    error,
    'missingPart',
    'notArchive',
    'corrupt',
    'unsupported',
    'tooManyEntries',
  );
  return (
    <EmptyState
      icon={FileX}
      tint="danger"
      title={t('failed.open')}
      message={describeError(failure ? failure.error : error)}
      action={
        needsOtherFiles
          ? { label: t(isPicking ? 'progress.preparing' : pickLabel), onPress: pickArchive }
          : { label: t('common:retry'), onPress: onRetry }
      }
    />
  );
}
