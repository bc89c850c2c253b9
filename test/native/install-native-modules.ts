import { NativeModules } from 'react-native';

// A library resolves its native module when it loads, so `require` it after calling these.

/** Replaces the native side of the Expo modules in `modulesByName`. */
export function installExpoModules(modulesByName: Record<string, object>): void {
  const core = require('expo-modules-core');
  for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requireDefaultModule = core[functionName];
    core[functionName] = (name: string) => modulesByName[name] ?? requireDefaultModule(name);
  }
}

/** Replaces the native side of the TurboModules in `modulesByName`. */
export function installTurboModules(modulesByName: Record<string, object>): void {
  Object.assign(NativeModules, modulesByName);
}

/** Returns what react-native-localize's native module reports for `languageCodes`. */
export function buildNativeLocales(languageCodes: string[]) {
  return languageCodes.map((languageCode) => ({
    languageCode,
    countryCode: 'QA',
    languageTag: `${languageCode}-QA`,
    isRTL: ['ar', 'ur'].includes(languageCode),
  }));
}
