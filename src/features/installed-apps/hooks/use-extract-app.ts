import { useTranslation } from 'react-i18next';

import type { InstalledApp } from '../../../lib/packages/installed-app';
import { isolateLeftToRight } from '../../../lib/text';
import { useShowToast } from '../../../ui';
import { OUTPUT_DIRECTORY_LABEL } from '../services/export-apk';
import { useInstalledAppsService } from './use-installed-apps-service';

/** Returns a function that extracts an app and then confirms it in a toast. */
export function useExtractApp(): (app: InstalledApp) => Promise<void> {
  const { t } = useTranslation('installedApps');
  const installedApps = useInstalledAppsService();
  const showToast = useShowToast();
  return async (app) => {
    const path = await installedApps.extractApp(app);
    if (path !== null) {
      const directory = isolateLeftToRight(OUTPUT_DIRECTORY_LABEL);
      showToast({ message: t('extractor.saved', { name: app.name, directory }) });
    }
  };
}
