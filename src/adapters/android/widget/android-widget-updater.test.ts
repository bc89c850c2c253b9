import { readFileSync } from 'node:fs';

import { buildListContent, buildTimeline } from '../../../../test/builders/widget';
import {
  buildNativeLocales,
  installExpoModules,
  installTurboModules,
} from '../../../../test/native/install-native-modules';
import {
  WIDGETS_PACKAGE_DIRECTORY,
  createWidgetRuntime,
  findModifier,
  listNodes,
  type WidgetNode,
} from '../../../../test/native/widget-runtime';

const NATIVE_RENDERER_SOURCE = readFileSync(
  `${WIDGETS_PACKAGE_DIRECTORY}/android/src/main/java/expo/modules/widgets/ExpoWidgetEmittableTree.kt`,
  'utf8',
);
const NOTICE_KINDS = ['empty', 'paused', 'outdated'] as const;

const stored = { layout: '', initialProps: {}, props: {} };
const getLocales = jest.fn();
installTurboModules({ RNLocalize: { getLocales } });
installExpoModules({
  ExpoWidgets: {
    Widget: class {
      constructor(_name: string, layout: string, initialProps: object) {
        Object.assign(stored, { layout, initialProps });
      }
      updateSnapshot(props: object) {
        stored.props = props;
      }
    },
  },
});
const { androidWidgetUpdater } = require('./android-widget-updater');

let runtime;
beforeAll(async () => {
  runtime = await createWidgetRuntime('android');
});

function renderTimeline(
  timeline,
  { colorScheme = 'light', nowMs = 0, deviceLanguage = 'en' } = {},
) {
  getLocales.mockReturnValue(buildNativeLocales([deviceLanguage]));
  androidWidgetUpdater.setTimeline(timeline);
  return listNodes(runtime.renderLayout(stored.layout, stored.props, { colorScheme }, nowMs));
}

function buildNoticeTimeline(kind: (typeof NOTICE_KINDS)[number]) {
  const content = { kind, headline: 'Headline', description: 'Description' };
  return buildTimeline({ entries: [{ startsAtMs: 0, content }] });
}

function getText(node: WidgetNode | undefined): string | undefined {
  return node?.props?.text?.replace(/[\u2068\u2069]/g, '');
}

function listTexts(nodes: WidgetNode[]) {
  return nodes.map(getText).filter(Boolean);
}

function findLayer(nodes: WidgetNode[], text: string) {
  return nodes.find((node) => getText(node.props.children) === text);
}

describe('Android widget', () => {
  it('shows the date, and the title and time of each reminder', () => {
    expect(listTexts(renderTimeline(buildTimeline()))).toEqual([
      'Upcoming',
      'Sun 10 January',
      'Medicine',
      '1:00 PM',
      'Swimming',
      '2:00 PM',
    ]);
  });

  it('links the header, the add button and each row into the app', () => {
    const urls = renderTimeline(buildTimeline()).map((node) => findModifier(node, 'openURL')?.url);

    expect(urls.filter(Boolean)).toEqual([
      'reminders-toolbox:///',
      'reminders-toolbox:///reminder/new',
      'reminders-toolbox:///reminder/task-0',
      'reminders-toolbox:///reminder/task-1',
    ]);
  });

  it.each([
    { nowMs: 500, expectedTitle: 'First' },
    { nowMs: 1999, expectedTitle: 'First' },
    { nowMs: 2000, expectedTitle: 'Second' },
  ])('shows the entry $expectedTitle when redrawn at $nowMs', ({ nowMs, expectedTitle }) => {
    const entries = [
      { startsAtMs: 1000, content: buildListContent(['First']) },
      { startsAtMs: 2000, content: buildListContent(['Second']) },
    ];

    expect(listTexts(renderTimeline(buildTimeline({ entries }), { nowMs }))).toContain(
      expectedTitle,
    );
  });

  it.each(NOTICE_KINDS)('shows the %s notice in place of the list', (kind) => {
    const nodes = renderTimeline(buildNoticeTimeline(kind));

    expect(listTexts(nodes)).toEqual(['Upcoming', 'Headline', 'Description']);
  });

  it('asks in both languages to open the app before its first launch', () => {
    const root = runtime.renderLayout(stored.layout, stored.initialProps, {});

    expect(listTexts(listNodes(root)).slice(1)).toEqual([
      'افتح التطبيق للبدء',
      'Open the app to get started.',
    ]);
  });

  it.each([
    { theme: 'system', colorScheme: 'light', expectedColor: '#FFFDFA' },
    { theme: 'system', colorScheme: 'dark', expectedColor: '#231C1D' },
    { theme: 'light', colorScheme: 'dark', expectedColor: '#FFFDFA' },
    { theme: 'dark', colorScheme: 'light', expectedColor: '#231C1D' },
  ] as const)(
    'has the background $expectedColor with the $theme theme on a $colorScheme device',
    ({ theme, colorScheme, expectedColor }) => {
      const [root] = renderTimeline(buildTimeline({ theme }), { colorScheme });

      expect(findModifier(root, 'background').color).toBe(expectedColor);
    },
  );

  it.each([
    { isRtl: false, deviceLanguage: 'en', expectedAlignment: 'centerStart' },
    { isRtl: true, deviceLanguage: 'ar', expectedAlignment: 'centerStart' },
    { isRtl: true, deviceLanguage: 'en', expectedAlignment: 'centerEnd' },
    { isRtl: false, deviceLanguage: 'ur', expectedAlignment: 'centerEnd' },
  ])(
    'aligns a title $expectedAlignment when isRtl is $isRtl and the device language is $deviceLanguage',
    ({ isRtl, deviceLanguage, expectedAlignment }) => {
      const nodes = renderTimeline(buildTimeline({ isRtl }), { deviceLanguage });

      expect(findLayer(nodes, 'Medicine').props.contentAlignment).toBe(expectedAlignment);
    },
  );

  describe.each([
    ['list', buildTimeline()],
    ...NOTICE_KINDS.map((kind) => [kind, buildNoticeTimeline(kind)] as const),
  ])('%s layout', (_kind, timeline) => {
    it('uses only views and modifiers that the native renderer handles', () => {
      const names = renderTimeline(timeline).flatMap(({ type, props }) => [
        type,
        ...(props.modifiers ?? []).map((modifier) => modifier.$type),
      ]);

      expect(names.filter((name) => !NATIVE_RENDERER_SOURCE.includes(`"${name}" ->`))).toEqual([]);
    });

    it('uses only drawables that the config plugin bundles', () => {
      const images = renderTimeline(timeline).filter(({ type }) => type === 'ImageView');

      for (const { props } of images) {
        const drawable = readFileSync(`assets/widget/drawable/${props.source.uri}.xml`, 'utf8');
        expect(drawable).toContain('<vector');
      }
      expect(images).not.toHaveLength(0);
    });
  });
});
