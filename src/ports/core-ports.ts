import type { AppLifecycle } from './app-lifecycle';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DeviceLocale } from './device-locale';
import type { Haptics } from './haptics';
import type { IdGenerator } from './id-generator';
import type { KeyValueStore } from './key-value-store';
import type { LocationProvider } from './location-provider';
import type { NetworkStatusProvider } from './network-status-provider';
import type { PermissionManager } from './permission-manager';
import type { SystemAppearance } from './system-appearance';

export type PlatformName = 'android' | 'ios';

export interface CorePorts {
  platform: PlatformName;
  appVersion: string;
  appLifecycle: AppLifecycle;
  clipboard: Clipboard;
  clock: Clock;
  deviceLocale: DeviceLocale;
  haptics: Haptics;
  idGenerator: IdGenerator;
  keyValueStore: KeyValueStore;
  locationPermission: PermissionManager;
  locationProvider: LocationProvider;
  networkStatus: NetworkStatusProvider;
  systemAppearance: SystemAppearance;
}
