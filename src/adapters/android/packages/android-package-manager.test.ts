import { installExpoModules } from '../../../../test/native/install-native-modules';

const NATIVE_PACKAGE = {
  packageName: 'com.example.mybank',
  label: 'My Bank',
  versionName: '8.0.3',
  versionCode: 803,
  applicationFlags: 0x8044,
  minSdkVersion: 26,
  targetSdkVersion: 36,
  firstInstallTime: 1000,
  lastUpdateTime: 2000,
  apkFiles: [{ path: '/data/app/mybank/base.apk', sizeBytes: 4096 }],
  requestedPermissions: [],
  requestedPermissionsFlags: [],
};

const nativeModules = {
  InstalledApps: { listPackages: jest.fn(), getPackage: jest.fn(), renderIcon: jest.fn() },
  ExpoIntentLauncher: { startActivity: jest.fn() },
  DeviceDetails: {},
};
const { InstalledApps: nativeApps, ExpoIntentLauncher: nativeLauncher } = nativeModules;

installExpoModules(nativeModules);
const { createAndroidDevicePorts } = require('../create-android-device-ports');

const createPackageManager = () => createAndroidDevicePorts().packageManager;

async function readApp(fields: object) {
  nativeApps.listPackages.mockResolvedValue([{ ...NATIVE_PACKAGE, ...fields }]);
  return (await createPackageManager().listApps())[0];
}

beforeEach(() => jest.resetAllMocks());

describe('listApps', () => {
  it('maps a package to an installed app', async () => {
    expect(await readApp({})).toEqual({
      packageName: 'com.example.mybank',
      name: 'My Bank',
      versionName: '8.0.3',
      versionCode: 803,
      isSystem: false,
      minApiLevel: 26,
      targetApiLevel: 36,
      installedAtMs: 1000,
      updatedAtMs: 2000,
      apkFiles: [{ path: '/data/app/mybank/base.apk', sizeBytes: 4096 }],
      grantedPermissions: [],
    });
  });

  it('keeps only the requested permissions that are granted', async () => {
    const app = await readApp({
      requestedPermissions: ['CAMERA', 'RECORD_AUDIO', 'READ_SMS', 'READ_CONTACTS'],
      requestedPermissionsFlags: [3, 1, 4, 6],
    });

    expect(app.grantedPermissions).toEqual(['CAMERA', 'READ_CONTACTS']);
  });

  it('recognizes an updated system app', async () => {
    expect((await readApp({ applicationFlags: 0x81 })).isSystem).toBe(true);
  });

  it('names an app with a blank label by its package', async () => {
    expect((await readApp({ label: ' ' })).name).toBe('com.example.mybank');
  });
});

describe('getApp', () => {
  it('returns null for a package that is not installed', async () => {
    nativeApps.getPackage.mockResolvedValue(null);

    expect(await createPackageManager().getApp('com.example.removed')).toBeNull();
  });
});

describe('getIconUri', () => {
  it.each([
    ['iVBORw0KGgo=', 'data:image/png;base64,iVBORw0KGgo='],
    [null, null],
  ])('maps the native result %j to %j', async (base64Png, expectedUri) => {
    nativeApps.renderIcon.mockResolvedValue(base64Png);

    expect(await createPackageManager().getIconUri('com.example.mybank')).toBe(expectedUri);
  });
});

describe('openAppSettings', () => {
  it('opens the details page of the package once on a double tap', async () => {
    const packageManager = createPackageManager();

    await Promise.all([
      packageManager.openAppSettings('com.example.mybank'),
      packageManager.openAppSettings('com.example.mybank'),
    ]);

    expect(nativeLauncher.startActivity.mock.calls).toEqual([
      ['android.settings.APPLICATION_DETAILS_SETTINGS', { data: 'package:com.example.mybank' }],
    ]);
  });

  it('opens the page again after a failure', async () => {
    const packageManager = createPackageManager();
    nativeLauncher.startActivity.mockRejectedValueOnce(new Error('no activity found'));
    await expect(packageManager.openAppSettings('com.example.mybank')).rejects.toThrow();

    await packageManager.openAppSettings('com.example.mybank');

    expect(nativeLauncher.startActivity).toHaveBeenCalledTimes(2);
  });
});

describe('hasRestrictedTools', () => {
  afterEach(() => delete process.env.EXPO_PUBLIC_STORE_BUILD);

  it('is true by default', () => {
    expect(createAndroidDevicePorts().hasRestrictedTools).toBe(true);
  });

  it('is false in a store build', () => {
    process.env.EXPO_PUBLIC_STORE_BUILD = '1';

    expect(createAndroidDevicePorts().hasRestrictedTools).toBe(false);
  });
});
