import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { InstalledAppsService } from '../services/installed-apps-service';

export const InstalledAppsContext = createContext<InstalledAppsService | null>(null);

export function useInstalledAppsService(): InstalledAppsService {
  return useRequiredContext(InstalledAppsContext, 'InstalledAppsContext');
}
