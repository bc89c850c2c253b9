import { cpSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  IOSConfig,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

const TONE_DIRECTORY = 'assets/tones';

/** Copies every tone into `outputDirectory`, and returns the file names. */
function copyTones(projectRoot: string, outputDirectory: string): string[] {
  const inputDirectory = path.join(projectRoot, TONE_DIRECTORY);
  const fileNames = readdirSync(inputDirectory).filter((name) => name.endsWith('.wav'));
  for (const fileName of fileNames) {
    cpSync(path.join(inputDirectory, fileName), path.join(outputDirectory, fileName));
  }
  return fileNames;
}

const withAndroidTones: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const rawDirectory = path.join(platformProjectRoot, 'app/src/main/res/raw');
      const resourceNames = copyTones(projectRoot, rawDirectory).map(
        (fileName) => `@raw/${path.parse(fileName).name}`,
      );
      // Tones are looked up by name at run time, so the resource shrinker finds no reference.
      // React Native generates a keep.xml of its own, which a file of that name would replace.
      writeFileSync(
        path.join(rawDirectory, 'tones_keep.xml'),
        `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="${resourceNames.join(',')}" />\n`,
      );
      return modConfig;
    },
  ]);

const withIosTones: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot } = modConfig.modRequest;
    const sourceRoot = IOSConfig.Paths.getSourceRoot(projectRoot);
    const groupName = path.basename(sourceRoot);
    for (const fileName of copyTones(projectRoot, sourceRoot)) {
      const filepath = `${groupName}/${fileName}`;
      if (!modConfig.modResults.hasFile(filepath)) {
        IOSConfig.XcodeUtils.addResourceFileToGroup({
          filepath,
          groupName,
          isBuildFile: true,
          project: modConfig.modResults,
        });
      }
    }
    return modConfig;
  });

/** expo-audio's own plugin is omitted: it only adds recording and background playback. */
const withTones: ConfigPlugin = (config) => withPlugins(config, [withAndroidTones, withIosTones]);

export default withTones;
