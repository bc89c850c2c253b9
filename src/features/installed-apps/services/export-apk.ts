import {
  copyFileContents,
  createDirectories,
  findAvailablePath,
  getBaseName,
  joinPath,
} from '../../../lib/files';
import type { InstalledApp } from '../../../lib/packages/installed-app';
import { FileSystemError, type FileSystem } from '../../../ports/file-system';
import type { IdGenerator } from '../../../ports/id-generator';
import type { PackageManager } from '../../../ports/package-manager';
import type { ArchivesService } from '../../archives';
import { getApkFileName, hasSplitApks } from '../domain/apk-file-name';
import { getTotalSizeBytes } from '../domain/app-list';

const OUTPUT_DIRECTORY_NAME = 'APK';
export const OUTPUT_DIRECTORY_LABEL = `Download/${OUTPUT_DIRECTORY_NAME}`;

export interface ExportDependencies {
  archives: Pick<ArchivesService, 'createZip'>;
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

/** Returns the path of the new file. */
async function writeApkFile(
  { archives, fileSystem, idGenerator }: ExportDependencies,
  app: InstalledApp,
  outputDirectory: string,
  { signal, onProgress }: ExportOptions,
): Promise<string> {
  const fileName = getApkFileName(app);
  const [baseApk] = app.apkFiles;
  if (baseApk !== undefined && !hasSplitApks(app)) {
    const path = await findAvailablePath(fileSystem, outputDirectory, fileName);
    await copyFileContents(fileSystem, baseApk.path, path, {
      uniqueId: idGenerator.createId(),
      overwrite: false,
      signal,
      onProgress: (copiedBytes) => onProgress(copiedBytes / baseApk.sizeBytes),
    });
    return path;
  }
  const bundle = await archives.createZip({
    // Installers look for base.apk, and a preinstalled app's base has another name.
    sources: app.apkFiles.map(({ path }, index) => ({
      path,
      name: index === 0 ? 'base.apk' : getBaseName(path),
    })),
    outputDirectory,
    fileName,
    compression: 'stored',
    signal,
    onProgress: ({ completedBytes, totalBytes }) => onProgress(completedBytes / totalBytes),
  });
  return bundle.path;
}

/** A ZIP would silently omit a link, and Android reports a length of 0 for a protected file. */
async function areApksReadable(fileSystem: FileSystem, { apkFiles }: InstalledApp) {
  const entries = await Promise.all(apkFiles.map(({ path }) => fileSystem.getEntry(path)));
  return (
    entries.length > 0 && entries.every((entry) => entry?.kind === 'file' && entry.sizeBytes > 0)
  );
}

async function exportInstalledApp(
  dependencies: ExportDependencies,
  app: InstalledApp,
  options: ExportOptions,
): Promise<ExportResult> {
  const { fileSystem, packageManager } = dependencies;
  if (!(await areApksReadable(fileSystem, app))) {
    return { status: 'failed', reason: 'unreadable' };
  }
  const outputDirectory = joinPath(packageManager.getDownloadDirectory(), OUTPUT_DIRECTORY_NAME);
  await createDirectories(fileSystem, outputDirectory);
  if ((await fileSystem.getFreeBytes(outputDirectory)) < getTotalSizeBytes(app)) {
    return { status: 'failed', reason: 'diskFull' };
  }
  const path = await writeApkFile(dependencies, app, outputDirectory, options);
  if (options.signal.aborted) {
    await fileSystem.deleteEntry(path);
    return { status: 'cancelled' };
  }
  return { status: 'exported', path, updatedAtMs: app.updatedAtMs };
}

/** An error other than a `FileSystemError` means that an APK changed while it was read. */
function getFailureReason(error: unknown, app: InstalledApp): ExportFailure {
  if (!(error instanceof FileSystemError) || app.apkFiles.some(({ path }) => path === error.path)) {
    return 'unreadable';
  }
  return error.code === 'diskFull' ? 'diskFull' : 'writeFailed';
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
