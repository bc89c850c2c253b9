import type { InstalledApp } from '../../src/lib/packages/installed-app';
import type { PackageManager } from '../../src/ports/package-manager';
import { buildInstalledApp } from './build-installed-app';
import { DOWNLOAD_DIRECTORY, type FakeFileSystem } from './fake-file-system';

export interface AppDefinition extends Partial<Omit<InstalledApp, 'apkFiles'>> {
  packageName: string;
  /** The size of each APK by its file name, the base first. */
  apkSizes?: Record<string, number>;
  iconUri?: string;
}

const getAppDirectory = (packageName: string) => `/data/app/${packageName}`;

/** Starts without apps. An installed app's APK files exist in `fileSystem`. */
export function createFakePackageManager(fileSystem: FakeFileSystem) {
  const apps = new Map<string, InstalledApp>();
  const iconUris = new Map<string, string | undefined>();
  const iconRequests: string[] = [];
  const openedSettings: string[] = [];

  /** Also updates an app that is already installed. */
  function installApp(definition: AppDefinition): InstalledApp {
    const { apkSizes = { 'base.apk': 2048 }, iconUri, ...fields } = definition;
    const apkFiles = Object.entries(apkSizes).map(([fileName, sizeBytes]) => ({
      path: `${getAppDirectory(fields.packageName)}/${fileName}`,
      sizeBytes,
    }));
    for (const { path, sizeBytes } of apkFiles) {
      fileSystem.putFile(path, path, { sizeBytes });
    }
    const app = buildInstalledApp({ name: fields.packageName, apkFiles, ...fields });
    apps.set(app.packageName, app);
    iconUris.set(app.packageName, iconUri);
    return app;
  }

  const packageManager: PackageManager = {
    listApps: async () => [...apps.values()],
    getApp: async (packageName) => apps.get(packageName) ?? null,
    async getIconUri(packageName) {
      iconRequests.push(packageName);
      return iconUris.get(packageName) ?? null;
    },
    openAppSettings: async (packageName) => void openedSettings.push(packageName),
    getDownloadDirectory: () => DOWNLOAD_DIRECTORY,
  };

  return {
    ...packageManager,
    iconRequests,
    openedSettings,
    installApp,
    uninstallApp(packageName: string) {
      apps.delete(packageName);
      iconUris.delete(packageName);
      fileSystem.removePath(getAppDirectory(packageName));
    },
  };
}
