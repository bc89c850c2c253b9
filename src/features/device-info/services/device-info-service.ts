import type { DevicePorts } from '../../../ports/device-ports';

export type DeviceInfoService = ReturnType<typeof createDeviceInfoService>;

export function createDeviceInfoService({
  deviceInfoProvider,
}: Pick<DevicePorts, 'deviceInfoProvider'>) {
  return deviceInfoProvider;
}
