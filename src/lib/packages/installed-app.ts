export interface ApkFile {
  path: string;
  sizeBytes: number;
}

export interface InstalledApp {
  packageName: string;
  /** The launcher label, in the language of the device. */
  name: string;
  versionName: string | null;
  versionCode: number;
  isSystem: boolean;
  minApiLevel: number;
  targetApiLevel: number;
  installedAtMs: number;
  updatedAtMs: number;
  /** The base APK, followed by any split APKs. */
  apkFiles: ApkFile[];
  /** Android permission names, such as `android.permission.CAMERA`. */
  grantedPermissions: string[];
}
