import { useTranslation } from 'react-i18next';

import { useDescribeFileError } from '../../../ui/files/use-describe-file-error';
import { InvalidBackupError } from '../../backup';

export function useDescribeBackupError(): (error: unknown) => string {
  const { t } = useTranslation('backup');
  const describeFileError = useDescribeFileError();
  return (error) => {
    if (!(error instanceof InvalidBackupError)) {
      return describeFileError(error);
    }
    const { cause, ...details } = error.problem;
    return t(`problems.${cause}`, { collection: '', field: '', rowNumber: 0, ...details });
  };
}
