import type { DeviceInfoProvider } from './device-info-provider';
import type { PackageManager } from './package-manager';

export interface DevicePorts {
  /**
   * True when the build declares the permissions that Google Play restricts, which the file
   * manager, storage cleaner, APK extractor and app permissions need. False on iOS.
   */
  hasRestrictedTools: boolean;
  deviceInfoProvider: DeviceInfoProvider;
  /** Null on iOS, which does not disclose other apps. */
  packageManager: PackageManager | null;
}
