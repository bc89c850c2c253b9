import type { InstalledApp } from '../../src/lib/packages/installed-app';

export function buildInstalledApp(fields: Partial<InstalledApp> = {}): InstalledApp {
  return {
    packageName: 'com.example.notes',
    name: 'Notes',
    versionName: '1.0',
    versionCode: 1,
    isSystem: false,
    minApiLevel: 26,
    targetApiLevel: 36,
    installedAtMs: Date.parse('2026-03-14T09:00Z'),
    updatedAtMs: Date.parse('2026-12-21T09:00Z'),
    apkFiles: [{ path: '/data/app/notes/base.apk', sizeBytes: 2048 }],
    grantedPermissions: [],
    ...fields,
  };
}

/** Adds the `android.permission.` prefix to each name. */
export function buildPermissions(...names: string[]): string[] {
  return names.map((name) => `android.permission.${name}`);
}
