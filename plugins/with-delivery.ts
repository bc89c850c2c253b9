import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const ANDROID_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_FULL_SCREEN_INTENT',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

const TIME_SENSITIVE_ENTITLEMENT = 'com.apple.developer.usernotifications.time-sensitive';

/**
 * expo-notifications' `icon` option would also add Firebase messaging entries to the manifest.
 * Without that option its plugin deletes any `notification_icon`, so this one has another name.
 */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      cpSync(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(resourceDirectory, 'drawable-xxxhdpi/reminder_icon.png'),
      );
      // The icon is looked up by name at run time, so the resource shrinker finds no reference.
      mkdirSync(path.join(resourceDirectory, 'raw'), { recursive: true });
      writeFileSync(
        path.join(resourceDirectory, 'raw/reminder_icon_keep.xml'),
        '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/reminder_icon" />\n',
      );
      return modConfig;
    },
  ]);

const withTimeSensitiveEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults[TIME_SENSITIVE_ENTITLEMENT] = true;
    return modConfig;
  });

/**
 * modules/reminder-delivery declares the Alert activity and the receiver in its own manifest.
 * package.json keeps expo-notifications, which links Firebase messaging, out of the Android build.
 */
const withDelivery: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['expo-notifications', { enableRemoteNotifications: false }],
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
    withNotificationIcon,
    withTimeSensitiveEntitlement,
  ]);

export default withDelivery;
