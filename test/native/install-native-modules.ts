import { NativeModules } from 'react-native';

const CORE_PACKAGE = 'expo-modules-core';

// A library resolves its native module when it loads, so `require` it after calling these.

/** Replaces the native side of the Expo modules in `modulesByName`. */
export function installExpoModules(modulesByName: Record<string, object>): void {
  // Every lookup ends in expo-modules-core, which is a dependency of expo and not of this project.
  const core = require(require.resolve(CORE_PACKAGE, { paths: [require.resolve('expo')] }));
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
