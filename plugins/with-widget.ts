import { cpSync } from 'node:fs';
import path from 'node:path';

import {
  XML,
  withDangerousMod,
  withFinalizedMod,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const ANDROID_RESOURCE_DIRECTORY = 'app/src/main/res';
const ANDROID_UPDATE_PERIOD_MS = 3_600_000;

/** assets/locales/ translates `displayName` and `description`. */
const WIDGET = {
  name: 'UpcomingReminders',
  displayName: 'Upcoming',
  description: 'See your next reminders and add new ones.',
  android: {
    minWidth: 250,
    minHeight: 180,
    targetCellWidth: 4,
    targetCellHeight: 3,
    initialLayout: './src/adapters/android/widget/android-widget.tsx',
  },
  ios: {
    supportedFamilies: ['systemLarge', 'systemMedium'],
    contentMarginsDisabled: true,
    initialLayout: './src/adapters/ios/widget/ios-widget.tsx',
  },
};

const withAndroidDrawables: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, ANDROID_RESOURCE_DIRECTORY);
      cpSync(path.join(projectRoot, 'assets/widget'), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);

/**
 * expo-widgets has no option for periodic updates. Without them the widget would still say
 * "Tomorrow" after midnight. An update evaluates the stored layout, and not the app's bundle.
 */
const withAndroidUpdatePeriod: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const infoPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        ANDROID_RESOURCE_DIRECTORY,
        'xml/upcoming_reminders_info.xml',
      );
      const xml = await XML.readXMLAsync({ path: infoPath });
      const provider = xml['appwidget-provider'] as { $: Record<string, string> };
      provider.$['android:updatePeriodMillis'] = String(ANDROID_UPDATE_PERIOD_MS);
      await XML.writeXMLAsync({ path: infoPath, xml });
      return modConfig;
    },
  ]);

const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });

const withWidget: ConfigPlugin = (config) =>
  withPlugins(config, [
    // Mods run in reverse order, so this one sees the keys that expo-widgets adds.
    withoutLiveActivities,
    [
      'expo-widgets',
      {
        enableAndroid: true,
        bundleIdentifier: `${config.ios?.bundleIdentifier}.widget`,
        groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
        widgets: [WIDGET],
      },
    ],
    withAndroidDrawables,
    withAndroidUpdatePeriod,
  ]);

export default withWidget;
