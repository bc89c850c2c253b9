import type { DevicePorts } from '../../src/ports/device-ports';
import type { FakeCorePorts } from './create-fake-core-ports';
import type { createFakeFilePorts } from './create-fake-file-ports';
import { createFakeDeviceInfoProvider } from './fake-device-info-provider';
import { createFakePackageManager } from './fake-package-manager';

export function createFakeDevicePorts({
  platform,
  fileSystem,
}: FakeCorePorts & ReturnType<typeof createFakeFilePorts>) {
  const isAndroid = platform === 'android';
  const ports = {
    hasRestrictedTools: isAndroid,
    deviceInfoProvider: createFakeDeviceInfoProvider(platform),
    packageManager: isAndroid ? createFakePackageManager(fileSystem) : null,
  };
  return ports satisfies DevicePorts;
}
