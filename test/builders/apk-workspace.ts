import { createCipheriv } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { zipSync } from 'fflate';

import { buildInstalledApp } from '../../dev/fakes/build-installed-app';
import { createFakePorts } from '../../dev/fakes/create-fake-ports';
import { createNodeFileSystem } from '../../dev/fakes/node-file-system';
import { createServices } from '../../src/bootstrap/create-services';
import type { InstalledApp } from '../../src/lib/packages/installed-app';

/** Returns a ZIP, as every APK is, with `payloadBytes` of reproducible, incompressible data. */
export function buildApkBytes(payloadBytes: number): Buffer {
  const cipher = createCipheriv('aes-128-ctr', Buffer.alloc(16, payloadBytes), Buffer.alloc(16));
  const payload = cipher.update(Buffer.alloc(payloadBytes));
  return Buffer.from(zipSync({ 'classes.dex': payload }, { level: 0 }));
}

/** The real services over a temporary directory, with one app whose APK files are `apks`. */
export function createApkWorkspace(apks: Record<string, Buffer>) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'apk-workspace-'));
  const appDirectory = path.join(rootDirectory, 'app');
  mkdirSync(appDirectory);
  const apkFiles = Object.entries(apks).map(([fileName, bytes]) => {
    writeFileSync(path.join(appDirectory, fileName), bytes);
    return { path: path.join(appDirectory, fileName), sizeBytes: bytes.length };
  });
  const app: InstalledApp = buildInstalledApp({ name: 'بنكي', versionName: '8.0.3', apkFiles });

  const ports = createFakePorts();
  const sharedPaths: string[] = [];
  const { installedApps } = createServices({
    ...ports,
    fileSystem: createNodeFileSystem({ cacheDirectory: rootDirectory }),
    fileSharer: { shareFiles: async (paths) => void sharedPaths.push(...paths) },
    packageManager: {
      ...ports.packageManager,
      getApp: async () => app,
      getDownloadDirectory: () => rootDirectory,
    },
  });
  const outputDirectory = path.join(rootDirectory, 'APK');
  return {
    installedApps,
    app,
    sharedPaths,
    outputDirectory,
    listOutputNames: () => readdirSync(outputDirectory),
    deleteWorkspace: () => rmSync(rootDirectory, { recursive: true }),
  };
}
