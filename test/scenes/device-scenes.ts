import type { Scene, SceneContext } from './scene';

const DEVICE_INFO = '/device-info';
const EXTRACTOR = '/apk-extractor';
const PERMISSIONS = '/app-permissions';

/** Opens a tool after its fake is arranged, which a direct link would not allow. */
async function openTool({ page }: SceneContext, path: string) {
  await page.evaluate((toolPath) => {
    history.pushState(null, '', toolPath);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Scenes in which the tool's first read never settles or rejects. */
function createReadScenes(name: string, path: string): Scene[] {
  return (['loading', 'error'] as const).map((state) => ({
    name: `${name}-${state}`,
    path: '/tools',
    async prepare(context) {
      await context.page.evaluate((isLoading) => {
        const read = () => new Promise<never>((_, reject) => isLoading || reject(new Error()));
        window.preview.ports.packageManager.listApps = read;
        window.preview.ports.deviceInfoProvider.readReport = read;
      }, state === 'loading');
      await openTool(context, path);
      await context.page.getByRole(state === 'loading' ? 'progressbar' : 'alert').waitFor();
    },
  }));
}

async function pressExtract({ page, selectText }: SceneContext, english: string, arabic: string) {
  const name = selectText(`Extract ${english}`, `استخراج ${arabic}`);
  await page.getByRole('button', { name }).click();
}

async function selectOption({ page, selectText }: SceneContext, english: string, arabic: string) {
  await page.getByRole('radio', { name: selectText(english, arabic) }).click();
}

export const scenes: Scene[] = [
  { name: 'device-info', path: DEVICE_INFO },
  { name: 'device-info-ios', path: DEVICE_INFO, platform: 'ios' },
  {
    name: 'device-info-battery-sensors',
    path: DEVICE_INFO,
    prepare: ({ page }) => page.getByRole('button').last().scrollIntoViewIfNeeded(),
  },
  {
    name: 'device-info-all-sensors',
    path: DEVICE_INFO,
    prepare: ({ page, selectText }) =>
      page.getByRole('button', { name: selectText('All sensors', 'كل المستشعرات') }).click(),
  },
  ...createReadScenes('device-info', DEVICE_INFO),

  { name: 'apk-extractor', path: EXTRACTOR },
  { name: 'apk-extractor-empty', path: EXTRACTOR, scenario: 'empty' },
  { name: 'apk-extractor-large', path: EXTRACTOR, scenario: 'large' },
  {
    name: 'apk-extractor-system',
    path: EXTRACTOR,
    prepare: (context) => selectOption(context, 'System', 'النظام'),
  },
  {
    name: 'apk-extractor-progress',
    path: EXTRACTOR,
    async prepare(context) {
      await pressExtract(context, 'Notes', 'ملاحظات');
      await context.page.getByRole('status').waitFor();
      await context.page.evaluate(() => {
        const { fileSystem } = window.preview.ports;
        const { openReader } = fileSystem;
        fileSystem.openReader = async (path) => {
          const reader = await openReader(path);
          const readBytes = (offset: number, byteCount: number) =>
            offset > reader.sizeBytes * 0.6
              ? new Promise<never>(() => undefined)
              : reader.readBytes(offset, byteCount);
          return { ...reader, readBytes };
        };
      });
      await pressExtract(context, 'Prayer Times', 'مواقيت');
    },
  },
  {
    name: 'apk-extractor-bundle-saved',
    path: EXTRACTOR,
    async prepare(context) {
      await context.page.evaluate(() => {
        window.preview.ports.packageManager.installApp({
          packageName: 'com.example.delivery',
          apkSizes: { 'base.apk': 2e6, 'split_config.ar.apk': 1e5 },
        });
      });
      await pressExtract(context, 'Delivery', 'توصيل');
      await context.page.getByRole('status').waitFor();
    },
  },
  {
    name: 'apk-extractor-disk-full',
    path: EXTRACTOR,
    async prepare(context) {
      await context.page.evaluate(() =>
        window.preview.ports.fileSystem.setFreeBytes('/storage/emulated/0', 0),
      );
      await pressExtract(context, 'My Bank', 'بنكي');
    },
  },
  {
    name: 'apk-extractor-details',
    path: EXTRACTOR,
    prepare: ({ page }) => page.getByText('com.example.mybank').click(),
  },
  {
    name: 'apk-extractor-sort',
    path: EXTRACTOR,
    prepare: ({ page, selectText }) =>
      page.getByRole('button', { name: selectText('Sort by', 'الترتيب حسب') }).click(),
  },
  {
    name: 'apk-extractor-no-results',
    path: EXTRACTOR,
    prepare: ({ page, selectText }) =>
      page.getByRole('searchbox').fill(selectText('camera', 'الكاميرا')),
  },
  ...createReadScenes('apk-extractor', EXTRACTOR),

  { name: 'app-permissions', path: PERMISSIONS },
  { name: 'app-permissions-large', path: PERMISSIONS, scenario: 'large' },
  {
    name: 'app-permissions-location',
    path: PERMISSIONS,
    async prepare(context) {
      await selectOption(context, 'Location', 'الموقع');
      await context.page.mouse.wheel(0, 600);
    },
  },
  {
    name: 'app-permissions-none',
    path: PERMISSIONS,
    prepare: (context) => selectOption(context, 'Activity', 'النشاط البدني'),
  },
  ...createReadScenes('app-permissions', PERMISSIONS),
];
