import { act, screen } from 'expo-router/testing-library';

import { DOWNLOAD_DIRECTORY } from '../../../../../dev/fakes/fake-file-system';
import { generateApps } from '../../../../../dev/sample-data/generate-apps';
import { buildPermissions } from '../../../../../dev/fakes/build-installed-app';
import {
  createPlatformApp,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../../test/render-app';

const BANK = {
  packageName: 'com.example.mybank',
  name: 'My Bank',
  versionName: '8.0.3',
  versionCode: 803,
  apkSizes: { 'base.apk': 3000, 'split_config.arm64_v8a.apk': 2000, 'split_config.ar.apk': 1000 },
  grantedPermissions: buildPermissions('CAMERA'),
};
const NOTES = {
  packageName: 'com.example.notes',
  name: 'Notes',
  apkSizes: { 'base.apk': 9000 },
  grantedPermissions: buildPermissions('RECORD_AUDIO'),
};
const DIALER = { packageName: 'com.example.dialer', name: 'Dialer', isSystem: true };

async function renderWithApps(route: string, definitions = [BANK, NOTES, DIALER]) {
  const app = createPlatformApp();
  definitions.forEach(app.ports.packageManager.installApp);
  await renderApp(app, route);
  return app.ports;
}

const listAppNames = () =>
  screen.queryAllByText(/^(My Bank|Notes|Dialer)$/).map(({ props }) => props.children);

describe('APK extractor screen', () => {
  it('lists system apps in their own segment', async () => {
    await renderWithApps('/apk-extractor');

    await pressControl('radio', 'System (1)');

    expect(listAppNames()).toEqual(['Dialer']);
  });

  it('offers the other segment when only it has a match', async () => {
    await renderWithApps('/apk-extractor');
    await enterText('Search apps', 'dial');

    await pressButton('Show system apps');

    expect(listAppNames()).toEqual(['Dialer']);
  });

  it('sorts by size', async () => {
    await renderWithApps('/apk-extractor');

    await pressButton('Sort by');
    await pressControl('radio', 'Largest first');

    expect(listAppNames()).toEqual(['Notes', 'My Bank']);
  });

  it('shows the total size and part count in the details', async () => {
    await renderWithApps('/apk-extractor');

    await pressButton(/^My Bank/);

    expect(screen.getByText('6 KB · 3 parts')).toBeOnTheScreen();
  });

  it('shares the file that Extract saved', async () => {
    const { fileSharer } = await renderWithApps('/apk-extractor');

    await pressButton('Extract Notes');
    await pressButton('Share Notes');

    expect(fileSharer.shares[0].paths).toEqual([`${DOWNLOAD_DIRECTORY}/APK/Notes 1.0.apk`]);
  });

  it('offers Extract again after Cancel', async () => {
    const { packageManager } = await renderWithApps('/apk-extractor');
    packageManager.getApp = () => new Promise(() => undefined);
    await pressButton('Extract Notes');

    await pressButton('Cancel extracting Notes');

    expect(screen.getByRole('button', { name: 'Extract Notes' })).toBeOnTheScreen();
  });

  it.each([
    [
      'Notes is no longer installed',
      (ports) => ports.packageManager.uninstallApp(NOTES.packageName),
    ],
    ['Couldn’t read Notes', (ports) => ports.fileSystem.denyAccess('/data/app')],
    ['Not enough space for Notes', (ports) => ports.fileSystem.setFreeBytes(DOWNLOAD_DIRECTORY, 0)],
  ])('names the app in “%s”', async (expectedMessage, causeFailure) => {
    causeFailure(await renderWithApps('/apk-extractor'));

    await pressButton('Extract Notes');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('loads icons only for the rendered rows of 1,000 apps', async () => {
    const { packageManager } = await renderWithApps('/apk-extractor', generateApps(1000));

    const renderedRows = await screen.findAllByText(/com\.example\.generated/);

    expect(packageManager.iconRequests).toHaveLength(renderedRows.length);
    expect(renderedRows.length).toBeLessThan(40);
  });
});

describe('app permissions screen', () => {
  it('lists the apps that hold the selected permission', async () => {
    await renderWithApps('/app-permissions');

    await pressControl('radio', /Microphone\s*1 app/);

    expect(listAppNames()).toEqual(['Notes']);
  });

  it('opens the system settings of a tapped app', async () => {
    const { packageManager } = await renderWithApps('/app-permissions');

    await pressButton(/^My Bank/);

    expect(packageManager.openedSettings).toEqual(['com.example.mybank']);
  });

  it('drops an app whose permission was revoked in system settings', async () => {
    const { packageManager, appLifecycle } = await renderWithApps('/app-permissions');
    await screen.findByText('My Bank');
    packageManager.installApp({ ...BANK, grantedPermissions: [] });

    await act(() => appLifecycle.enterForeground());

    expect(await screen.findByText('No app has this permission')).toBeOnTheScreen();
  });

  it('names a tapped app that was uninstalled', async () => {
    const { packageManager } = await renderWithApps('/app-permissions');
    packageManager.uninstallApp(BANK.packageName);

    await pressButton(/^My Bank/);

    expect(await screen.findByText('My Bank is no longer installed')).toBeOnTheScreen();
  });

  it('recovers from a failed read on Retry', async () => {
    const app = createPlatformApp();
    app.ports.packageManager.installApp(BANK);
    jest.spyOn(app.ports.packageManager, 'listApps').mockRejectedValueOnce(new Error());
    await renderApp(app, '/app-permissions');

    await pressButton('Retry');

    expect(await screen.findByText('My Bank')).toBeOnTheScreen();
  });
});
