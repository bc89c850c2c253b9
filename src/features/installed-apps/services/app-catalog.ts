import { serializeRuns } from '../../../lib/async';
import { createMutableValue, type ObservableValue } from '../../../lib/events';
import type { InstalledApp } from '../../../lib/packages/installed-app';
import type { PackageManager } from '../../../ports/package-manager';
import { indexApps, type ListedApp } from '../domain/app-list';

export interface AppList {
  /** Null until the first successful read. A failed read keeps the previous apps. */
  apps: readonly ListedApp[] | null;
  hasFailed: boolean;
}

function getIconKey({ packageName, updatedAtMs }: InstalledApp): string {
  return `${packageName}@${updatedAtMs}`;
}

/** The installed apps and their icons. Both stay in memory and are never stored. */
export function createAppCatalog(getPackageManager: () => PackageManager) {
  const appList = createMutableValue<AppList>({ apps: null, hasFailed: false });
  const iconUris = new Map<string, Promise<string | null>>();

  async function readApps(): Promise<void> {
    try {
      appList.setValue({ apps: indexApps(await getPackageManager().listApps()), hasFailed: false });
    } catch {
      appList.setValue({ ...appList.getValue(), hasFailed: true });
    }
  }

  /** Renders each icon once for each version of an app. Returns null when that fails. */
  function loadIconUri(app: InstalledApp): Promise<string | null> {
    const iconKey = getIconKey(app);
    let iconUri = iconUris.get(iconKey);
    if (iconUri === undefined) {
      iconUri = getPackageManager()
        .getIconUri(app.packageName)
        .catch(() => null);
      iconUris.set(iconKey, iconUri);
    }
    return iconUri;
  }

  return {
    appList: appList as ObservableValue<AppList>,
    refreshApps: serializeRuns(readApps),
    loadIconUri,
  };
}
