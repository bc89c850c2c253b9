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

const NATIVE_RENDERER_SOURCE = [
  `${WIDGETS_PACKAGE_DIRECTORY}/ios/Widgets/ViewRenderer.swift`,
  `${WIDGETS_PACKAGE_DIRECTORY}/ios/Widgets/WidgetModifiers.swift`,
  'node_modules/@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
]
  .map((filePath) => readFileSync(filePath, 'utf8'))
  .join('\n');
const IOS_17_ENVIRONMENT = {
  widgetFamily: 'systemLarge',
  colorScheme: 'light',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};
const FIVE_TITLES = ['A', 'B', 'C', 'D', 'E'];
const NOTICE_KINDS = ['empty', 'paused', 'outdated'] as const;

const stored = { layout: '', initialProps: {} };
const updateTimeline = jest.fn();
const getLocales = jest.fn();
installTurboModules({ RNLocalize: { getLocales } });
installExpoModules({
  ExpoWidgets: {
    Widget: class {
      updateTimeline = updateTimeline;
      constructor(_name: string, layout: string, initialProps: object) {
        Object.assign(stored, { layout, initialProps });
      }
    },
  },
});
const { createIosWidgetUpdater } = require('./ios-widget-updater');

let runtime;
beforeAll(async () => {
  runtime = await createWidgetRuntime('ios');
});

function renderTimeline(timeline, environment = {}) {
  createIosWidgetUpdater().setTimeline(timeline);
  const { props } = updateTimeline.mock.lastCall[0][0];
  return listNodes(
    runtime.renderLayout(stored.layout, props, { ...IOS_17_ENVIRONMENT, ...environment }),
  );
}

function buildSingleEntry(content, startsAtMs = 0) {
  return buildTimeline({ entries: [{ startsAtMs, content }] });
}

function buildNoticeTimeline(kind: (typeof NOTICE_KINDS)[number]) {
  return buildSingleEntry({ kind, headline: 'Headline', description: 'Description' });
}

function listTexts(nodes: WidgetNode[]): string[] {
  return nodes.map(({ props }) => props.text).filter(Boolean);
}

beforeEach(() => {
  updateTimeline.mockReset();
  getLocales.mockReturnValue(buildNativeLocales(['en']));
});

describe('iOS widget timeline', () => {
  it('gives WidgetKit one entry per start time', () => {
    const entries = [1000, 2000].map((startsAtMs) => ({
      startsAtMs,
      content: buildListContent(['Medicine']),
    }));

    createIosWidgetUpdater().setTimeline(buildTimeline({ entries }));

    expect(updateTimeline.mock.lastCall[0].map((entry) => entry.timestamp)).toEqual([1000, 2000]);
  });

  it('stores no null or undefined, which UserDefaults rejects', () => {
    createIosWidgetUpdater().setTimeline(buildTimeline());

    const json = JSON.stringify(
      [updateTimeline.mock.lastCall, stored],
      (_, value) => value ?? null,
    );
    expect(json).not.toContain(':null');
  });

  it('does not reload for a timeline that only starts later', () => {
    const updater = createIosWidgetUpdater();

    updater.setTimeline(buildSingleEntry(buildListContent(['Medicine']), 1000));
    updater.setTimeline(buildSingleEntry(buildListContent(['Medicine']), 2000));

    expect(updateTimeline).toHaveBeenCalledTimes(1);
  });

  it('reloads for changed content', () => {
    const updater = createIosWidgetUpdater();

    updater.setTimeline(buildSingleEntry(buildListContent(['Medicine'])));
    updater.setTimeline(buildSingleEntry(buildListContent(['Swimming'])));

    expect(updateTimeline).toHaveBeenCalledTimes(2);
  });
});

describe('iOS widget layout', () => {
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

  it('links the add button and each row into the app', () => {
    const urls = renderTimeline(buildTimeline()).map(({ props }) => props.destination);

    expect(urls.filter(Boolean)).toEqual([
      'reminders-toolbox:///reminder/new',
      'reminders-toolbox:///reminder/task-0',
      'reminders-toolbox:///reminder/task-1',
    ]);
  });

  it.each([
    { widgetFamily: 'systemLarge', expectedTitles: FIVE_TITLES },
    { widgetFamily: 'systemMedium', expectedTitles: ['A', 'B', 'C'] },
  ])(
    'fits $expectedTitles.length reminders in $widgetFamily',
    ({ widgetFamily, expectedTitles }) => {
      const nodes = renderTimeline(buildSingleEntry(buildListContent(FIVE_TITLES)), {
        widgetFamily,
      });

      expect(listTexts(nodes).filter((text) => FIVE_TITLES.includes(text))).toEqual(expectedTitles);
    },
  );

  it.each(NOTICE_KINDS)('shows the %s notice in place of the list', (kind) => {
    const nodes = renderTimeline(buildNoticeTimeline(kind));

    expect(listTexts(nodes)).toEqual(['Upcoming', 'Headline', 'Description']);
  });

  it('asks to open the app before its first launch', () => {
    const root = runtime.renderLayout(stored.layout, stored.initialProps, IOS_17_ENVIRONMENT);

    expect(listTexts(listNodes(root))).toContain('Open the app to get started.');
  });

  it('follows a dark color scheme', () => {
    const [root] = renderTimeline(buildTimeline(), { colorScheme: 'dark' });

    expect(findModifier(root, 'containerBackground').style.color).toBe('#231C1D');
  });

  it('draws its own background on iOS 16', () => {
    const [root] = renderTimeline(buildTimeline(), { widgetContentMargins: undefined });

    expect(findModifier(root, 'background').style.color).toBe('#FFFDFA');
  });

  it.each([
    { isRtl: true, deviceLanguages: ['ar'], expectedOrder: ['Medicine', '1:00 PM'] },
    { isRtl: true, deviceLanguages: ['en', 'ar'], expectedOrder: ['1:00 PM', 'Medicine'] },
    { isRtl: false, deviceLanguages: ['ar'], expectedOrder: ['1:00 PM', 'Medicine'] },
    { isRtl: false, deviceLanguages: ['ur', 'en'], expectedOrder: ['Medicine', '1:00 PM'] },
  ])(
    'orders a row $expectedOrder when isRtl is $isRtl and the device languages are $deviceLanguages',
    ({ isRtl, deviceLanguages, expectedOrder }) => {
      getLocales.mockReturnValue(buildNativeLocales(deviceLanguages));

      expect(listTexts(renderTimeline(buildTimeline({ isRtl }))).slice(2, 4)).toEqual(
        expectedOrder,
      );
    },
  );

  it.each([
    ['list', buildTimeline()],
    ['notice', buildNoticeTimeline('paused')],
  ])(
    'builds the %s only from views and modifiers that the native renderer handles',
    (_, timeline) => {
      const declarations = renderTimeline(timeline).flatMap(({ type, props }) => [
        `case "${type}"`,
        ...(props.modifiers ?? []).map((modifier) => `register("${modifier.$type}")`),
      ]);

      expect(declarations.filter((text) => !NATIVE_RENDERER_SOURCE.includes(text))).toEqual([]);
    },
  );
});
