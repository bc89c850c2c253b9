import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { buildApkBytes, createApkWorkspace } from '../../../../test/builders/apk-workspace';

const SPLIT_APKS = {
  'base.apk': buildApkBytes(70_001),
  'split_config.arm64_v8a.apk': buildApkBytes(30_002),
  'split_config.ar.apk': buildApkBytes(5003),
};

function readBundle(bundlePath: string): Record<string, Buffer> {
  const entries = Object.entries(unzipSync(readFileSync(bundlePath)));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, Buffer.from(bytes)]));
}

describe('APK export on real files', () => {
  let workspace: ReturnType<typeof createApkWorkspace>;
  afterEach(() => workspace.deleteWorkspace());

  it('extracts an app with ABI and language splits as one .apks with all three parts', async () => {
    workspace = createApkWorkspace(SPLIT_APKS);

    const bundlePath = await workspace.installedApps.extractApp(workspace.app);

    expect(workspace.listOutputNames()).toEqual(['بنكي 8.0.3.apks']);
    expect(readBundle(bundlePath)).toEqual(SPLIT_APKS);
  });

  it('shares the same bundle', async () => {
    workspace = createApkWorkspace(SPLIT_APKS);

    await workspace.installedApps.shareApp(workspace.app);

    expect(workspace.sharedPaths.map(readBundle)).toEqual([SPLIT_APKS]);
  });

  it('names the base of a preinstalled app base.apk in the bundle', async () => {
    const [base, split] = Object.values(SPLIT_APKS);
    workspace = createApkWorkspace({ 'Camera.apk': base, 'Camera-xxhdpi.apk': split });

    const bundlePath = await workspace.installedApps.extractApp(workspace.app);

    expect(Object.keys(readBundle(bundlePath))).toEqual(['base.apk', 'Camera-xxhdpi.apk']);
  });

  it('extracts an app without splits as one identical .apk', async () => {
    const apk = buildApkBytes(2_200_000);
    workspace = createApkWorkspace({ 'base.apk': apk });

    const apkPath = await workspace.installedApps.extractApp(workspace.app);

    expect(workspace.listOutputNames()).toEqual(['بنكي 8.0.3.apk']);
    expect(readFileSync(apkPath).equals(apk)).toBe(true);
  });
});
