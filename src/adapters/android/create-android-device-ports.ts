import type { DevicePorts } from '../../ports/device-ports';

export function createAndroidDevicePorts(): DevicePorts {
  return {};
}
