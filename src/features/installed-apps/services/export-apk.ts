import {
  copyFileContents,
  createDirectories,
  findAvailablePath,
  joinPath,
} from '../../../lib/files';
import type { InstalledApp } from '../../../lib/packages/installed-app';
import { FileSystemError, type FileSystem } from '../../../ports/file-system';
import type { IdGenerator } from '../../../ports/id-generator';
import type { PackageManager } from '../../../ports/package-manager';
import { getApkFileName, hasSplitApks } from '../domain/apk-file-name';
import { getTotalSizeBytes } from '../domain/app-list';

export const OUTPUT_DIRECTORY_NAME = 'APK';

export interface ExportDependencies {
  fileSystem: FileSystem;
  idGenerator: IdGenerator;
  packageManager: PackageManager;
}

export interface ExportOptions {
  signal: AbortSignal;
  /** `fraction` is 0 to 1. */
  onProgress: (fraction: number) => void;
}

export type ExportFailure = 'uninstalled' | 'unreadable' | 'diskFull' | 'writeFailed';

export type ExportResult =
  | { status: 'exported'; path: string; updatedAtMs: number }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: ExportFailure };

async function writeApkFile(
  { fileSystem, idGenerator }: ExportDependencies,
  app: InstalledApp,
  outputPath: string,
  { signal, onProgress }: ExportOptions,
): Promise<void> {
  const totalBytes = getTotalSizeBytes(app);
  const [baseApk] = app.apkFiles;
  if (baseApk === undefined || hasSplitApks(app)) {
    throw new Error(`apkFiles must hold one file, received ${app.apkFiles.length}`);
  }
  await copyFileContents(fileSystem, baseApk.path, outputPath, {
    uniqueId: idGenerator.createId(),
    overwrite: false,
    signal,
    onProgress: (copiedBytes) => onProgress(copiedBytes / totalBytes),
  });
}

async function exportInstalledApp(
  dependencies: ExportDependencies,
  app: InstalledApp,
  options: ExportOptions,
): Promise<ExportResult> {
  const { fileSystem, packageManager } = dependencies;
  // Android reports a length of 0 for a file that this app may not read.
  if (app.apkFiles.length === 0 || app.apkFiles.some(({ sizeBytes }) => sizeBytes === 0)) {
    return { status: 'failed', reason: 'unreadable' };
  }
  const outputDirectory = joinPath(packageManager.getDownloadDirectory(), OUTPUT_DIRECTORY_NAME);
  await createDirectories(fileSystem, outputDirectory);
  if ((await fileSystem.getFreeBytes(outputDirectory)) < getTotalSizeBytes(app)) {
    return { status: 'failed', reason: 'diskFull' };
  }
  const path = await findAvailablePath(fileSystem, outputDirectory, getApkFileName(app));
  await writeApkFile(dependencies, app, path, options);
  if (options.signal.aborted) {
    await fileSystem.deleteEntry(path);
    return { status: 'cancelled' };
  }
  return { status: 'exported', path, updatedAtMs: app.updatedAtMs };
}

function getFailureReason(error: unknown, app: InstalledApp): ExportFailure {
  if (!(error instanceof FileSystemError)) {
    return 'writeFailed';
  }
  if (error.code === 'diskFull') {
    return 'diskFull';
  }
  return app.apkFiles.some(({ path }) => path === error.path) ? 'unreadable' : 'writeFailed';
}

/**
 * Writes the app to `Download/APK` under an unused name. A failed or cancelled export leaves no
 * file. The package is read again first, because an update moves its APK files.
 */
export async function exportApk(
  dependencies: ExportDependencies,
  packageName: string,
  options: ExportOptions,
): Promise<ExportResult> {
  const { packageManager } = dependencies;
  const app = await packageManager.getApp(packageName);
  if (app === null) {
    return { status: 'failed', reason: 'uninstalled' };
  }
  try {
    return await exportInstalledApp(dependencies, app, options);
  } catch (error) {
    if (options.signal.aborted) {
      return { status: 'cancelled' };
    }
    const isInstalled = (await packageManager.getApp(packageName)) !== null;
    return { status: 'failed', reason: isInstalled ? getFailureReason(error, app) : 'uninstalled' };
  }
}
