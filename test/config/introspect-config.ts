import { spawnSync } from 'node:child_process';
import path from 'node:path';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export interface NativeConfig {
  /** The app's own AndroidManifest.xml, before Gradle merges the libraries' manifests into it. */
  manifest: AndroidConfig.Manifest.AndroidManifest['manifest'];
  application: AndroidConfig.Manifest.ManifestApplication;
  /** Sorted names of the permissions that `manifest` requests. */
  permissions: string[];
  /** Sorted names of the permissions that `manifest` removes with `tools:node="remove"`. */
  blockedPermissions: string[];
  gradleProperties: Record<string, string>;
  infoPlist: InfoPlist;
  entitlements: Record<string, unknown>;
}

/** Variables added to the environment of the Expo CLI; `undefined` removes one. */
export type BuildEnvironment = Record<string, string | undefined>;

/** Runs the Expo CLI and returns its stdout. Throws with its stderr when it fails. */
export function runExpoCli(cliArguments: string[], environment: BuildEnvironment = {}): string {
  const result = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...environment,
    },
  });
  if (result.status !== 0) {
    throw new Error(`expo ${cliArguments[0]} exited with ${result.status}: ${result.stderr}`);
  }
  return result.stdout;
}

/**
 * Returns the native configuration that app.config.ts and its plugins generate.
 * Each call takes about two seconds of CPU time, so call it once per file and environment.
 */
export function introspectConfig(environment: BuildEnvironment = {}): NativeConfig {
  const output = runExpoCli(['config', '--type', 'introspect', '--json'], environment);
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const manifest: NativeConfig['manifest'] = android.manifest.manifest;
  const declarations = (manifest['uses-permission'] ?? []).map((element) => element.$);
  const properties: AndroidConfig.Properties.PropertiesItem[] = android.gradleProperties;
  return {
    manifest,
    application: manifest.application![0],
    permissions: declarations
      .filter((attributes) => attributes['tools:node'] !== 'remove')
      .map((attributes) => attributes['android:name'])
      .sort(),
    blockedPermissions: declarations
      .filter((attributes) => attributes['tools:node'] === 'remove')
      .map((attributes) => attributes['android:name'])
      .sort(),
    gradleProperties: Object.fromEntries(
      properties.filter((item) => item.type === 'property').map(({ key, value }) => [key, value]),
    ),
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  };
}
