import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { InstalledAppsService } from '../services/installed-apps-service';

export const InstalledAppsContext = createContext<InstalledAppsService | null>(null);

export function useInstalledAppsService(): InstalledAppsService {
  return useRequiredContext(InstalledAppsContext, 'InstalledAppsContext');
}

/** False on iOS and in a store build, which hide the tools that need restricted permissions. */
export function useHasRestrictedTools(): boolean {
  return useInstalledAppsService().hasRestrictedTools;
}
