import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import type { InstalledApp } from '../../../lib/packages/installed-app';
import { useShowToast } from '../../../ui';
import { useInstalledAppsService } from './use-installed-apps-service';

/** Returns a function that opens an app's system settings, or shows why it could not. */
export function useOpenAppSettings(): (app: InstalledApp) => Promise<void> {
  const { t } = useTranslation('installedApps');
  const installedApps = useInstalledAppsService();
  const showToast = useShowToast();
  return async (app) => {
    const outcome = await installedApps.openAppSettings(app).catch(() => 'settingsFailed' as const);
    if (outcome !== 'opened') {
      showToast({ icon: CircleAlert, message: t(`failures.${outcome}.title`, { name: app.name }) });
    }
  };
}
