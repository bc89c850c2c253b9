import type { DevicePorts } from '../../ports/device-ports';
import { nativeDeviceInfoProvider } from '../device/native-device-info-provider';
import { createAndroidPackageManager } from './packages/android-package-manager';

export function createAndroidDevicePorts(): DevicePorts {
  return {
    hasRestrictedTools: process.env.EXPO_PUBLIC_STORE_BUILD !== '1',
    deviceInfoProvider: nativeDeviceInfoProvider,
    packageManager: createAndroidPackageManager(),
  };
}
