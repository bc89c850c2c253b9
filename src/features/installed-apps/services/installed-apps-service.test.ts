import { DOWNLOAD_DIRECTORY } from '../../../../dev/fakes/fake-file-system';
import { createTestApp } from '../../../../test/builders/create-test-app';

const OUTPUT_DIRECTORY = `${DOWNLOAD_DIRECTORY}/APK`;
const BASE_PATH = '/data/app/com.example.mybank/base.apk';
const SINGLE_APK = { 'base.apk': 2_500_000 };
const SPLIT_APKS = { 'base.apk': 40_000, 'split_config.ar.apk': 10_000 };

function createFixture(apkSizes: Record<string, number> = { 'base.apk': 2048 }) {
  const { ports, services } = createTestApp();
  const definition = { packageName: 'com.example.mybank', name: 'My Bank', apkSizes };
  const service = services.installedApps;
  const app = ports.packageManager.installApp(definition);
  return {
    ...ports,
    service,
    definition,
    app,
    listOutputPaths: () => ports.fileSystem.listFilePaths(DOWNLOAD_DIRECTORY),
    listFailureReasons: () => service.failures.getValue().map(({ reason }) => reason),
    /** Calls `listener` with each percentage above 0. */
    subscribeToProgress: (listener: (percent: number) => void) =>
      service.subscribeToExtractions(() => {
        const extraction = service.getExtraction(app);
        if (extraction?.status === 'running' && extraction.percent > 0) {
          listener(extraction.percent);
        }
      }),
  };
}

describe.each([
  ['a single APK', SINGLE_APK],
  ['split APKs', SPLIT_APKS],
])('extractApp with %s', (_title, apkSizes) => {
  it('reports increasing progress that ends at 100%', async () => {
    const { service, app, subscribeToProgress } = createFixture(apkSizes);
    const percents: number[] = [];
    subscribeToProgress((percent) => percents.push(percent));

    await service.extractApp(app);

    expect(percents.length).toBeGreaterThan(1);
    expect(percents).toEqual([...percents].sort((first, second) => first - second));
    expect(percents.at(-1)).toBe(100);
  });

  it('leaves no file and no failure after a cancellation', async () => {
    const { service, app, subscribeToProgress, ...fixture } = createFixture(apkSizes);
    subscribeToProgress(() => service.cancelExtraction(app));

    expect(await service.extractApp(app)).toBeNull();
    expect(fixture.listOutputPaths()).toEqual([]);
    expect(fixture.listFailureReasons()).toEqual([]);
  });

  it('refuses an app that is larger than the free space', async () => {
    const { service, app, fileSystem, ...fixture } = createFixture(apkSizes);
    fileSystem.setFreeBytes(DOWNLOAD_DIRECTORY, 45_000);

    await service.extractApp(app);

    expect(fixture.listFailureReasons()).toEqual(['diskFull']);
    expect(fixture.listOutputPaths()).toEqual([]);
  });

  it('leaves no file when the disk fills during the copy', async () => {
    const { service, app, fileSystem, subscribeToProgress, ...fixture } = createFixture(apkSizes);
    subscribeToProgress(() => fileSystem.setFreeBytes(DOWNLOAD_DIRECTORY, 0));

    await service.extractApp(app);

    expect(fixture.listFailureReasons()).toEqual(['diskFull']);
    expect(fixture.listOutputPaths()).toEqual([]);
  });

  it('leaves no file when an APK is unreadable', async () => {
    const { service, app, fileSystem, ...fixture } = createFixture(apkSizes);
    fileSystem.denyAccess(app.apkFiles.at(-1).path);

    await service.extractApp(app);

    expect(fixture.listFailureReasons()).toEqual(['unreadable']);
    expect(fixture.listOutputPaths()).toEqual([]);
  });

  it('keeps an existing file of the same name', async () => {
    const { service, app } = createFixture(apkSizes);
    await service.extractApp(app);

    expect(await service.extractApp(app)).toMatch(/\/My Bank 1\.0 \(1\)\.apks?$/);
  });
});

describe('extractApp', () => {
  it('removes an app that was uninstalled after listing, and reports it', async () => {
    const { service, app, packageManager, listFailureReasons } = createFixture();
    await service.refreshApps();
    packageManager.uninstallApp(app.packageName);

    await service.extractApp(app);

    expect(listFailureReasons()).toEqual(['uninstalled']);
    expect(service.appList.getValue().apps).toEqual([]);
  });

  it('leaves no file when the app is uninstalled during the export', async () => {
    const { service, app, packageManager, ...fixture } = createFixture(SPLIT_APKS);
    fixture.subscribeToProgress(() => packageManager.uninstallApp(app.packageName));

    await service.extractApp(app);

    expect(fixture.listFailureReasons()).toEqual(['uninstalled']);
    expect(fixture.listOutputPaths()).toEqual([]);
  });

  it('treats an APK without a length as unreadable', async () => {
    const { service, app, listFailureReasons } = createFixture({ 'base.apk': 0 });

    await service.extractApp(app);

    expect(listFailureReasons()).toEqual(['unreadable']);
  });

  it('writes no incomplete bundle when a part is a link', async () => {
    const { service, app, fileSystem, ...fixture } = createFixture(SPLIT_APKS);
    fileSystem.putSymbolicLink(app.apkFiles[1].path);

    await service.extractApp(app);

    expect(fixture.listFailureReasons()).toEqual(['unreadable']);
    expect(fixture.listOutputPaths()).toEqual([]);
  });

  it('reports an output directory that refuses the file', async () => {
    const { service, app, fileSystem, listFailureReasons } = createFixture();
    fileSystem.denyAccess(DOWNLOAD_DIRECTORY);

    await service.extractApp(app);

    expect(listFailureReasons()).toEqual(['writeFailed']);
  });

  it('clears a failure when a later attempt succeeds', async () => {
    const { service, app, fileSystem, listFailureReasons } = createFixture();
    fileSystem.failWrite(0);
    await service.extractApp(app);

    await service.extractApp(app);

    expect(listFailureReasons()).toEqual([]);
  });

  it('extracts the current version of an app that was updated after listing', async () => {
    const { service, app, packageManager, definition } = createFixture();
    packageManager.installApp({ ...definition, versionName: '2.0' });

    expect(await service.extractApp(app)).toBe(`${OUTPUT_DIRECTORY}/My Bank 2.0.apk`);
  });

  it('writes one file for a double tap', async () => {
    const { service, app, listOutputPaths } = createFixture();

    await Promise.all([service.extractApp(app), service.extractApp(app)]);

    expect(listOutputPaths()).toHaveLength(1);
  });

  it('writes two files for two apps with the same name and version', async () => {
    const { service, app, packageManager, listOutputPaths } = createFixture();
    const otherApp = packageManager.installApp({ packageName: 'com.example.b', name: 'My Bank' });

    await Promise.all([service.extractApp(app), service.extractApp(otherApp)]);

    expect(listOutputPaths()).toHaveLength(2);
  });

  it('can restart immediately after a cancellation', async () => {
    const { service, app, listOutputPaths } = createFixture();
    void service.extractApp(app);
    service.cancelExtraction(app);

    await service.extractApp(app);

    expect(listOutputPaths()).toEqual([`${OUTPUT_DIRECTORY}/My Bank 1.0.apk`]);
    expect(service.getExtraction(app).status).toBe('exported');
  });

  it('leaves no file when cancelled after the last byte', async () => {
    const { service, app, subscribeToProgress, listOutputPaths } = createFixture();
    subscribeToProgress(() => service.cancelExtraction(app));

    await service.extractApp(app);

    expect(listOutputPaths()).toEqual([]);
  });
});

describe('shareApp', () => {
  it.each([
    [SINGLE_APK, 'My Bank 1.0.apk', 'application/vnd.android.package-archive'],
    [SPLIT_APKS, 'My Bank 1.0.apks', 'application/octet-stream'],
  ])('extracts %j and shares it as %s', async (apkSizes, fileName, mimeType) => {
    const { service, app, fileSharer } = createFixture(apkSizes);

    await service.shareApp(app);

    expect(fileSharer.shares).toEqual([{ paths: [`${OUTPUT_DIRECTORY}/${fileName}`], mimeType }]);
  });

  it('reuses the extracted file', async () => {
    const { service, app, listOutputPaths } = createFixture();
    await service.extractApp(app);

    await service.shareApp(app);

    expect(listOutputPaths()).toHaveLength(1);
  });

  it('extracts again when the file was deleted', async () => {
    const { service, app, fileSystem, fileSharer } = createFixture();
    fileSystem.removePath(await service.extractApp(app));

    await service.shareApp(app);

    expect(fileSystem.readFile(fileSharer.shares[0].paths[0])).toEqual(
      fileSystem.readFile(BASE_PATH),
    );
  });

  it('does not share the file of an earlier version', async () => {
    const { service, app, packageManager, definition, fileSharer } = createFixture();
    await service.extractApp(app);
    const update = { versionName: '2.0', updatedAtMs: app.updatedAtMs + 1 };

    await service.shareApp(packageManager.installApp({ ...definition, ...update }));

    expect(fileSharer.shares[0].paths).toEqual([`${OUTPUT_DIRECTORY}/My Bank 2.0.apk`]);
  });

  it('reports a share sheet that fails to open', async () => {
    const { service, app, fileSharer, listFailureReasons } = createFixture();
    fileSharer.shareFiles = () => Promise.reject(new Error('no activity found'));

    await service.shareApp(app);

    expect(listFailureReasons()).toEqual(['shareFailed']);
  });
});

describe('app list', () => {
  it('keeps the previous apps when a refresh fails', async () => {
    const { service, packageManager } = createFixture();
    await service.refreshApps();
    packageManager.listApps = () => Promise.reject(new Error('package manager has died'));

    await service.refreshApps();

    expect(service.appList.getValue()).toMatchObject({
      apps: [{ name: 'My Bank' }],
      hasFailed: true,
    });
  });

  it('renders an icon once', async () => {
    const { service, app, packageManager } = createFixture();

    await Promise.all([service.loadIconUri(app), service.loadIconUri(app)]);

    expect(packageManager.iconRequests).toEqual(['com.example.mybank']);
  });
});
