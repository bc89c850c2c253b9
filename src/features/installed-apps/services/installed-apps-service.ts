import type { DevicePorts } from '../../../ports/device-ports';
import type { StorageDefinition } from '../../../storage';

export const installedAppsStorage: StorageDefinition[] = [];

export type InstalledAppsService = ReturnType<typeof createInstalledAppsService>;

export function createInstalledAppsService({ hasRestrictedTools }: DevicePorts) {
  return { hasRestrictedTools };
}
