import type { DevicePorts } from '../../ports/device-ports';

export function createAndroidDevicePorts(): DevicePorts {
  return { hasRestrictedTools: process.env.EXPO_PUBLIC_STORE_BUILD !== '1' };
}
