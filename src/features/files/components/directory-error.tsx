import FolderX from 'lucide-react-native/icons/folder-x';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../ui';
import { useDescribeFileError } from '../../../ui/files/use-describe-file-error';

export function DirectoryError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation('files');
  const describeError = useDescribeFileError();
  return (
    <ErrorState
      icon={FolderX}
      title={t('openFailed')}
      message={describeError(error)}
      onRetry={onRetry}
    />
  );
}
