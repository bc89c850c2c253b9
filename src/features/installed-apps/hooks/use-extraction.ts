import { useSyncExternalStore } from 'react';

import type { InstalledApp } from '../../../lib/packages/installed-app';
import type { Extraction } from '../services/extraction-queue';
import { useInstalledAppsService } from './use-installed-apps-service';

/** Re-renders only when the extraction of this app changes. */
export function useExtraction(app: InstalledApp): Extraction | undefined {
  const { subscribeToExtractions, getExtraction } = useInstalledAppsService();
  return useSyncExternalStore(subscribeToExtractions, () => getExtraction(app));
}
