import { execFileSync } from 'node:child_process';

import { PROJECT_ROOT } from '../config/introspect-config';
import type { NativePlatform } from './local-modules';

function runAutolinking(command: string, platform: string) {
  const cliArguments = [require.resolve('expo/bin/autolinking'), command, '--platform', platform];
  return JSON.parse(
    execFileSync(process.execPath, [...cliArguments, '--json'], {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
    }),
  );
}

/** Returns the names of the Expo modules and React Native libraries that a build links. */
export function listLinkedPackages(platform: NativePlatform): string[] {
  const { modules } = runAutolinking('resolve', platform);
  const { dependencies } = runAutolinking(
    'react-native-config',
    platform === 'apple' ? 'ios' : platform,
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}
