import type { DevicePorts } from '../../ports/device-ports';
import { nativeDeviceInfoProvider } from '../device/native-device-info-provider';

export function createIosDevicePorts(): DevicePorts {
  return {
    hasRestrictedTools: false,
    deviceInfoProvider: nativeDeviceInfoProvider,
    packageManager: null,
  };
}
