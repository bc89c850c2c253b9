import type { StorageDefinition } from '../../../storage';

export const deviceInfoStorage: StorageDefinition[] = [];

export type DeviceInfoService = ReturnType<typeof createDeviceInfoService>;

export function createDeviceInfoService(_dependencies: object) {
  return {};
}
