import { useTranslation } from 'react-i18next';

import { getBaseName } from '../../../lib/files';
import type { InstalledApp } from '../../../lib/packages/installed-app';
import { isolateLeftToRight } from '../../../lib/text';
import { useShowToast } from '../../../ui';
import { useInstalledAppsService } from './use-installed-apps-service';

/** Returns a function that extracts an app and then names the new file in a toast. */
export function useExtractApp(): (app: InstalledApp) => Promise<void> {
  const { t } = useTranslation('installedApps');
  const installedApps = useInstalledAppsService();
  const showToast = useShowToast();
  return async (app) => {
    const path = await installedApps.extractApp(app);
    if (path !== null) {
      const fileName = isolateLeftToRight(getBaseName(path));
      showToast({ message: t('extractor.saved', { fileName }) });
    }
  };
}
