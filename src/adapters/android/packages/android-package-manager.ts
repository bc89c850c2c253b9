import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import { installedAppsModule, type NativePackage } from '../../../../modules/installed-apps';
import type { InstalledApp } from '../../../lib/packages/installed-app';
import type { PackageManager } from '../../../ports/package-manager';

/** `ApplicationInfo.FLAG_SYSTEM` */
const FLAG_SYSTEM = 1;
/** `PackageInfo.REQUESTED_PERMISSION_GRANTED` */
const REQUESTED_PERMISSION_GRANTED = 2;
/** The largest icon is 48 points, at a pixel ratio of 3. */
const ICON_SIZE_PX = 144;

function listGrantedPermissions(nativePackage: NativePackage): string[] {
  const { requestedPermissions, requestedPermissionsFlags } = nativePackage;
  return requestedPermissions.filter(
    (_, index) => ((requestedPermissionsFlags[index] ?? 0) & REQUESTED_PERMISSION_GRANTED) !== 0,
  );
}

function toInstalledApp(nativePackage: NativePackage): InstalledApp {
  return {
    packageName: nativePackage.packageName,
    name: nativePackage.label.trim() || nativePackage.packageName,
    versionName: nativePackage.versionName?.trim() || null,
    versionCode: nativePackage.versionCode,
    isSystem: (nativePackage.applicationFlags & FLAG_SYSTEM) !== 0,
    minApiLevel: nativePackage.minSdkVersion,
    targetApiLevel: nativePackage.targetSdkVersion,
    installedAtMs: nativePackage.firstInstallTime,
    updatedAtMs: nativePackage.lastUpdateTime,
    apkFiles: nativePackage.apkFiles,
    grantedPermissions: listGrantedPermissions(nativePackage),
  };
}

export function createAndroidPackageManager(): PackageManager {
  let isSettingsOpen = false;
  return {
    listApps: async () => (await installedAppsModule.listPackages()).map(toInstalledApp),
    async getApp(packageName) {
      const nativePackage = await installedAppsModule.getPackage(packageName);
      return nativePackage ? toInstalledApp(nativePackage) : null;
    },
    async getIconUri(packageName) {
      const base64Png = await installedAppsModule.renderIcon(packageName, ICON_SIZE_PX);
      return base64Png ? `data:image/png;base64,${base64Png}` : null;
    },
    async openAppSettings(packageName) {
      // The launcher rejects a second call, as from a double tap, until the user returns.
      if (isSettingsOpen) {
        return;
      }
      isSettingsOpen = true;
      try {
        const data = `package:${packageName}`;
        await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data });
      } finally {
        isSettingsOpen = false;
      }
    },
    getDownloadDirectory: () => installedAppsModule.getDownloadDirectory(),
  };
}
