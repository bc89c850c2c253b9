import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import withDelivery from '../../plugins/with-delivery';
import { ALERT_COMPONENT_NAME } from '../../src/ports/alert-window';
import { PROJECT_ROOT, introspectConfig } from './introspect-config';

const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/reminder-delivery/android/src/main');

const readKotlin = (className: string) =>
  readFileSync(`${MODULE_DIRECTORY}/java/qa/reminderstoolbox/delivery/${className}.kt`, 'utf8');

async function readModuleApplication() {
  const manifestPath = `${MODULE_DIRECTORY}/AndroidManifest.xml`;
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return manifest.application[0];
}

describe('the generated configuration', () => {
  const { application, entitlements, infoPlist, permissions } = introspectConfig();

  it.each([
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
  ])('requests %s', (name) => {
    expect(permissions).toContain(`android.permission.${name}`);
  });

  it('has the time-sensitive entitlement', () => {
    expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  it('has no push entitlement or background mode', () => {
    expect(entitlements).not.toHaveProperty('aps-environment');
    expect(infoPlist.UIBackgroundModes ?? []).not.toContain('remote-notification');
  });

  it('has no Firebase messaging entry', () => {
    expect(JSON.stringify(application)).not.toContain('firebase.messaging');
  });
});

describe('the Android resources', () => {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'with-delivery-'));

  afterAll(() => rmSync(projectRoot, { recursive: true }));

  it('keep the small icon after expo-notifications has run', async () => {
    const iconPath = 'assets/notification-icon.png';
    cpSync(path.join(PROJECT_ROOT, iconPath), path.join(projectRoot, iconPath));
    const platformProjectRoot = path.join(projectRoot, 'android');
    const config = withDelivery({
      name: 'app',
      slug: 'app',
      _internal: { projectRoot: PROJECT_ROOT },
    });

    await config.mods.android.dangerous({
      ...config,
      modRequest: { projectRoot, platformProjectRoot },
    });

    const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
    expect(existsSync(`${resourceDirectory}/drawable-xxxhdpi/reminder_icon.png`)).toBe(true);
  });
});

describe('the delivery module', () => {
  it('shows the Alert activity over the lock screen, in a task of its own', async () => {
    expect((await readModuleApplication()).activity[0].$).toMatchObject({
      'android:name': 'qa.reminderstoolbox.delivery.AlertActivity',
      'android:exported': 'false',
      'android:launchMode': 'singleInstance',
      'android:showWhenLocked': 'true',
      'android:turnScreenOn': 'true',
    });
  });

  it('reconciles after a reboot, an update, and a change of clock, zone or access', async () => {
    const [filter] = (await readModuleApplication()).receiver[0]['intent-filter'];

    expect(filter.action.map(({ $ }) => $['android:name'])).toEqual([
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
      'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    ]);
  });

  it('renders the component that JavaScript registers', () => {
    expect(readKotlin('AlertActivity')).toContain(`(): String = "${ALERT_COMPONENT_NAME}"`);
  });

  it('starts the headless task that JavaScript registers', () => {
    expect(readKotlin('ReconcileTask')).toContain('TASK_NAME = "ReconcileReminders"');
  });
});
