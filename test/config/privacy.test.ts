import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { toCommonProps } from '../../src/adapters/widget/layout-props';
import { buildTimeline } from '../builders/widget';
import { listLinkedPackages } from '../native/autolinking';
import { PROJECT_ROOT, introspectConfig } from './introspect-config';

const config = introspectConfig({ EXPO_PUBLIC_STORE_BUILD: undefined });
const arabicLocale = require('../../assets/locales/ar.json');

/** The Expo development launcher adds it, and its build phase removes it from a release. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function readLibraryPermissions(packageName: string): string[] {
  const manifestPath = ['modules', 'node_modules']
    .map((root) =>
      path.join(PROJECT_ROOT, root, packageName, 'android/src/main/AndroidManifest.xml'),
    )
    .find(existsSync);
  const manifest = manifestPath === undefined ? '' : readFileSync(manifestPath, 'utf8');
  const elements = manifest
    .replace(/<!--.*?-->/gs, '')
    .matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g);
  return [...elements].map(([, name]) => name);
}

/** Merges the manifests as Gradle does. Those of Maven dependencies are not available here. */
function listMergedPermissions(): string[] {
  const libraryPermissions = listLinkedPackages('android').flatMap(readLibraryPermissions);
  return [...new Set([...config.permissions, ...libraryPermissions])]
    .filter((name) => !config.blockedPermissions.includes(name))
    .sort();
}

function listUsageKeys(strings: object): string[] {
  return Object.keys(strings)
    .filter((key) => key.includes('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY)
    .sort();
}

describe('Android manifest', () => {
  it('requests exactly the permissions that features use', () => {
    expect(listMergedPermissions()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION', // Prayer times
      'android.permission.ACCESS_NETWORK_STATE', // The offline badge
      'android.permission.CAMERA', // The scanner
      'android.permission.INTERNET', // Rates and metal prices
      'android.permission.MANAGE_EXTERNAL_STORAGE', // The file manager and the cleaner
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.QUERY_ALL_PACKAGES', // The APK extractor and app permissions
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_FULL_SCREEN_INTENT',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK', // Rescheduling in the background
    ]);
  });

  it('disables cloud backup', () => {
    expect(config.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('requires Android 11, which needs no legacy storage permission', () => {
    expect(config.gradleProperties['android.minSdkVersion']).toBe('30');
  });
});

describe('Info.plist', () => {
  it('has exactly the usage descriptions that features and App Store Connect need', () => {
    expect(listUsageKeys(config.infoPlist)).toEqual([
      'NSCameraUsageDescription',
      'NSContactsUsageDescription', // Never requested; expo-contacts links the API
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription', // Never requested; the photo libraries link the API
    ]);
  });

  it('has an Arabic translation of every usage description', () => {
    expect(listUsageKeys(arabicLocale.ios)).toEqual(listUsageKeys(config.infoPlist));
  });

  it('declares English and Arabic', () => {
    expect(config.infoPlist.CFBundleLocalizations).toEqual(['en', 'ar']);
  });

  it('asks for approximate location', () => {
    expect(config.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  it.each(['UIBackgroundModes', 'NSSupportsLiveActivities'])('omits %s', (key) => {
    expect(config.infoPlist).not.toHaveProperty(key);
  });

  it.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
    'omits %s, which would show Documents/mmkv outside the app',
    (key) => {
      expect(config.infoPlist[key]).toBeFalsy();
    },
  );

  it('omits AppGroupIdentifier, which would move MMKV out of the excluded directory', () => {
    expect(config.infoPlist).not.toHaveProperty('AppGroupIdentifier');
  });

  it('registers the URL scheme that the widget opens', () => {
    const { appUrl } = toCommonProps(buildTimeline(), { isRtl: false });

    expect(config.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(appUrl.split(':')[0]);
  });
});

describe('iOS entitlements', () => {
  it('are exactly those that features use, without push or iCloud', () => {
    expect(config.entitlements).toEqual({
      'com.apple.developer.networking.HotspotConfiguration': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': ['group.qa.reminderstoolbox.app'],
    });
  });
});
