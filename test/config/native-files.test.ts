// Introspection skips the mods that write files, so these run on a copy of the project template.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { IOSConfig, compileModsAsync, withPlugins } from 'expo/config-plugins';

import appConfig from '../../app.config';
import withPrivacy from '../../plugins/with-privacy';
import withTones from '../../plugins/with-tones';
import withWidget from '../../plugins/with-widget';
import { WIDGET_NAME } from '../../src/adapters/widget/layout-props';
import { BUNDLED_TONE_IDS } from '../../src/features/tones/domain/tones';
import { PROJECT_ROOT } from './introspect-config';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'native-files-'));
const resourceDirectory = path.join(projectRoot, 'android/app/src/main/res');
const arabicLocale = require('../../assets/locales/ar.json');

function readResource(relativePath: string): string {
  return readFileSync(path.join(resourceDirectory, relativePath), 'utf8');
}

beforeAll(async () => {
  const templatePath = path.join(PROJECT_ROOT, 'node_modules/expo/template.tgz');
  execFileSync('tar', ['-xzf', templatePath, '-C', projectRoot, '--strip-components=1']);
  for (const name of ['assets', 'node_modules']) {
    symlinkSync(path.join(PROJECT_ROOT, name), path.join(projectRoot, name), 'junction');
  }
  const config = withPlugins({ ...appConfig, _internal: { projectRoot } }, [
    withTones,
    withWidget,
    withPrivacy,
  ]);
  await compileModsAsync(config, { projectRoot, platforms: ['android', 'ios'] });
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('tones', () => {
  const fileNames = BUNDLED_TONE_IDS.map((toneId) => `${toneId}.wav`);

  it('are raw resources on Android', () => {
    expect(readdirSync(`${resourceDirectory}/raw`)).toEqual(expect.arrayContaining(fileNames));
  });

  it('survive resource shrinking on Android', () => {
    const keptResources = /tools:keep="(.*)"/.exec(readResource('raw/tones_keep.xml'))[1];

    expect(keptResources.split(',')).toEqual(BUNDLED_TONE_IDS.map((id) => `@raw/${id}`).sort());
  });

  it('are resources of the app target on iOS', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
    const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);

    expect(files.map(({ comment }) => comment.replace(' in Resources', ''))).toEqual(
      expect.arrayContaining(fileNames),
    );
  });
});

describe('widget', () => {
  it.each([
    'android/app/src/main/expo-widgets-layout-registry.config.json',
    'ios/ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json',
  ])('is registered with its initial layout in %s', (configPath) => {
    const [widget] = require(path.join(projectRoot, configPath)).widgets;

    expect(widget.name).toBe(WIDGET_NAME);
    expect(readFileSync(path.join(PROJECT_ROOT, widget.initialLayout), 'utf8')).toContain(
      'createWidget(WIDGET_NAME',
    );
  });

  it('is redrawn hourly on Android', () => {
    expect(readResource('xml/upcoming_reminders_info.xml')).toContain(
      'android:updatePeriodMillis="3600000"',
    );
  });

  it('has its drawables on Android', () => {
    expect(readdirSync(`${resourceDirectory}/drawable`)).toEqual(
      expect.arrayContaining(readdirSync(path.join(PROJECT_ROOT, 'assets/widget/drawable'))),
    );
  });

  it('has an Arabic name and description in the Android gallery', () => {
    const matches = readResource('values/expo_widgets.xml').matchAll(/<string name="(\w+)"/g);
    const stringNames = [...matches].map(([, name]) => name);

    expect(Object.keys(arabicLocale.android)).toEqual(['app_name', ...stringNames]);
  });

  it('has an Arabic name and description in the iOS gallery', () => {
    const source = readFileSync(
      `${projectRoot}/ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`,
      'utf8',
    );
    const matches = source.matchAll(/\.(?:configurationDisplayName|description)\("(.*)"\)/g);

    expect(Object.keys(arabicLocale.ios['Localizable.strings'])).toEqual(
      [...matches].map(([, text]) => text),
    );
  });
});

describe('data extraction rules', () => {
  it('exclude every domain from cloud backup', () => {
    const [cloudRules] = /<cloud-backup>.*<\/cloud-backup>/s.exec(
      readResource('xml/data_extraction_rules.xml'),
    );

    expect(cloudRules.match(/<\w+ domain="\w+"/g)).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((id) => `<exclude domain="${id}"`),
    );
  });
});
