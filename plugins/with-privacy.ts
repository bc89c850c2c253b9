import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** assets/locales/ar.json translates it. */
const LOCATION_USAGE =
  'Your approximate location is used to calculate prayer times. It never leaves your phone.';

/** Permissions that the project template or a library declares, and that no feature uses. */
const UNUSED_PERMISSIONS = [
  // The template, for the development menu.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-location, which accepts the coarse permission alone.
  'android.permission.ACCESS_FINE_LOCATION',
  // expo-network, for the IP address.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-audio, for recording and for routing audio to the earpiece.
  'android.permission.RECORD_AUDIO',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  // react-native-notify-kit and WorkManager, for foreground services and overriding Do Not Disturb.
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  // The Play Install Referrer library, which expo-application depends on.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

// From Android 12, allowBackup="false" no longer covers a direct transfer to a new phone. That
// transfer uploads nothing, so it carries the user's data, but no library's scheduled alarms.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${BACKUP_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n')}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="mmkv" />
  </device-transfer>
</data-extraction-rules>
`;

const withDataExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const xmlDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(xmlDirectory, { recursive: true });
      writeFileSync(path.join(xmlDirectory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);

const withDataExtractionRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/** modules/backup-exclusion is the iOS counterpart of the data extraction rules. */
const withPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    withDataExtractionRulesFile,
    withDataExtractionRulesAttribute,
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        isIosReducedAccuracyByDefault: true,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
  ]);

export default withPrivacy;
