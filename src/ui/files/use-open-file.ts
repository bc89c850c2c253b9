import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { getExtension } from '../../lib/files';
import { isolateLeftToRight } from '../../lib/text';
import type { FileEntry } from '../../ports/file-system';
import { useShowToast } from '../overlays/toast';
import { useDescribeFileError } from './use-describe-file-error';

/** Returns a function that opens a file in another app, or shows a toast that says why it cannot. */
export function useOpenFile(openPath: (path: string) => Promise<boolean>) {
  const { t } = useTranslation('files');
  const showToast = useShowToast();
  const describeError = useDescribeFileError();
  const showProblem = (message: string) => showToast({ icon: CircleAlert, message });

  return async ({ kind, name, path }: FileEntry): Promise<void> => {
    const nameOptions = { name: isolateLeftToRight(name) };
    try {
      if (kind === 'link') {
        showProblem(t('errors.link', nameOptions));
      } else if (getExtension(name) === 'apk') {
        // The installer silently ignores an app that lacks REQUEST_INSTALL_PACKAGES.
        showProblem(t('errors.installApp'));
      } else if (!(await openPath(path))) {
        showProblem(t('errors.noApp', nameOptions));
      }
    } catch (error) {
      showProblem(describeError(error, name));
    }
  };
}
