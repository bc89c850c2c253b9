import { useEffect } from 'react';

import { useObservableValue, useUiPorts } from '../../../ui/hooks';
import type { AppList } from '../services/app-catalog';
import { useInstalledAppsService } from './use-installed-apps-service';

/** Reads the apps on mount, and again when the user returns, as from an app's settings. */
export function useAppList(): AppList {
  const { appList, refreshApps } = useInstalledAppsService();
  const { appLifecycle } = useUiPorts();
  useEffect(() => {
    void refreshApps();
    return appLifecycle.subscribeToForeground(refreshApps);
  }, [appLifecycle, refreshApps]);
  return useObservableValue(appList);
}
