import type { DevicePorts } from '../../ports/device-ports';

export function createIosDevicePorts(): DevicePorts {
  return { hasRestrictedTools: false };
}
