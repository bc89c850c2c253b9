import type { DevicePorts } from '../../../ports/device-ports';
import type { StorageDefinition } from '../../../storage';

export const deviceInfoStorage: StorageDefinition[] = [];

export type DeviceInfoService = ReturnType<typeof createDeviceInfoService>;

export function createDeviceInfoService({
  deviceInfoProvider,
}: Pick<DevicePorts, 'deviceInfoProvider'>) {
  return deviceInfoProvider;
}
