import type { DevicePorts } from '../../src/ports/device-ports';
import type { FakeCorePorts } from './create-fake-core-ports';
import type { createFakeFilePorts } from './create-fake-file-ports';

export function createFakeDevicePorts({
  platform,
}: FakeCorePorts & ReturnType<typeof createFakeFilePorts>) {
  const ports = { hasRestrictedTools: platform === 'android' };
  return ports satisfies DevicePorts;
}
