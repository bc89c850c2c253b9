import type { InstalledApp } from '../lib/packages/installed-app';

export interface PackageManager {
  listApps(): Promise<InstalledApp[]>;
  /** Returns null when the app is not installed. */
  getApp(packageName: string): Promise<InstalledApp | null>;
  /** Returns a data URI, or null when the app is not installed. */
  getIconUri(packageName: string): Promise<string | null>;
  openAppSettings(packageName: string): Promise<void>;
  /** The shared Download directory, in which the app may create files without a permission. */
  getDownloadDirectory(): string;
}
