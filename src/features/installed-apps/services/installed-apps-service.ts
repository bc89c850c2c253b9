import type { StorageDefinition } from '../../../storage';

export const installedAppsStorage: StorageDefinition[] = [];

export type InstalledAppsService = ReturnType<typeof createInstalledAppsService>;

export function createInstalledAppsService(_dependencies: object) {
  return {};
}
