import { createMutableValue, type ObservableValue } from '../../../lib/events';
import { getExtension } from '../../../lib/files';
import type { InstalledApp } from '../../../lib/packages/installed-app';
import type { DevicePorts } from '../../../ports/device-ports';
import type { FileSharer } from '../../../ports/file-sharer';
import type { PackageManager } from '../../../ports/package-manager';
import { createAppCatalog } from './app-catalog';
import { exportApk, type ExportDependencies, type ExportFailure } from './export-apk';
import { createExtractionQueue } from './extraction-queue';

const APK_MIME_TYPE = 'application/vnd.android.package-archive';
/** `.apks` has no registered type, and a receiver may rename a ZIP type's file to `.zip`. */
const APKS_MIME_TYPE = 'application/octet-stream';

export interface ExtractionFailure {
  app: InstalledApp;
  reason: ExportFailure | 'shareFailed';
}

interface Dependencies
  extends
    Pick<DevicePorts, 'hasRestrictedTools' | 'packageManager'>,
    Omit<ExportDependencies, 'packageManager'> {
  fileSharer: FileSharer;
}

export type InstalledAppsService = ReturnType<typeof createInstalledAppsService>;

export function createInstalledAppsService(dependencies: Dependencies) {
  const { fileSharer, fileSystem, hasRestrictedTools } = dependencies;

  function getPackageManager(): PackageManager {
    if (dependencies.packageManager === null) {
      throw new Error('packageManager is null on this platform; check hasRestrictedTools first');
    }
    return dependencies.packageManager;
  }

  const catalog = createAppCatalog(getPackageManager);
  const queue = createExtractionQueue((packageName, options) =>
    exportApk({ ...dependencies, packageManager: getPackageManager() }, packageName, options),
  );
  /** The latest failure of each app, until it is dismissed or the app is extracted again. */
  const failures = createMutableValue<readonly ExtractionFailure[]>([]);

  function dismissFailure({ packageName }: InstalledApp): void {
    failures.setValue(failures.getValue().filter(({ app }) => app.packageName !== packageName));
  }

  function addFailure(failure: ExtractionFailure): void {
    dismissFailure(failure.app);
    failures.setValue([...failures.getValue(), failure]);
  }

  /** Returns the path of the new file, or null after a cancellation or failure. */
  async function extractApp(app: InstalledApp): Promise<string | null> {
    dismissFailure(app);
    const result = await queue.enqueueExport(app);
    if (result?.status === 'failed') {
      addFailure({ app, reason: result.reason });
      if (result.reason === 'uninstalled') {
        await catalog.refreshApps();
      }
    }
    return result?.status === 'exported' ? result.path : null;
  }

  async function findExtractedPath(app: InstalledApp): Promise<string | null> {
    const extraction = queue.getExtraction(app);
    if (extraction?.status !== 'exported') {
      return null;
    }
    return (await fileSystem.getEntry(extraction.path))?.path ?? null;
  }

  /** Extracts the app first, unless its extracted file still exists. */
  async function shareApp(app: InstalledApp): Promise<void> {
    dismissFailure(app);
    try {
      const path = (await findExtractedPath(app)) ?? (await extractApp(app));
      if (path !== null) {
        const mimeType = getExtension(path) === 'apk' ? APK_MIME_TYPE : APKS_MIME_TYPE;
        await fileSharer.shareFiles([path], { mimeType });
      }
    } catch {
      addFailure({ app, reason: 'shareFailed' });
    }
  }

  async function openAppSettings({ packageName }: InstalledApp) {
    const packageManager = getPackageManager();
    if ((await packageManager.getApp(packageName)) === null) {
      await catalog.refreshApps();
      return 'uninstalled';
    }
    await packageManager.openAppSettings(packageName);
    return 'opened';
  }

  return {
    hasRestrictedTools,
    ...catalog,
    failures: failures as ObservableValue<readonly ExtractionFailure[]>,
    dismissFailure,
    subscribeToExtractions: queue.subscribe,
    getExtraction: queue.getExtraction,
    cancelExtraction: queue.cancelExtraction,
    extractApp,
    shareApp,
    openAppSettings,
  };
}
