import { strToU8, zipSync } from 'fflate';

import type { Scene, SceneContext } from './scene';
import { pressButton } from './scene-actions';

const DOWNLOADS = '/storage/emulated/0/Download';
const PROTECTED_PATH = `${DOWNLOADS}/Family papers.zip`;
const OLD_PATH = `${DOWNLOADS}/Old office files.zip`;

const getViewerRoute = (path: string) => `/archives/view?${new URLSearchParams({ path })}`;
const protectedRoute = getViewerRoute(PROTECTED_PATH);
const createRoute = `/archives/create?${new URLSearchParams({
  paths: JSON.stringify([PROTECTED_PATH, OLD_PATH]),
  directory: DOWNLOADS,
})}`;

async function submitPassword(context: SceneContext, password = 'doha2027') {
  await context.page.locator('input[type=password]').fill(password);
  await pressButton(context, 'Unlock', 'فتح القفل');
}

async function previewFile(context: SceneContext, english: string, arabic: string) {
  await pressButton(context, english, arabic);
  await submitPassword(context);
  await context.page.getByText(context.selectText('Extract this file', 'استخراج هذا')).waitFor();
}

async function extractProtectedArchive(context: SceneContext) {
  await pressButton(context, 'Extract', 'استخراج');
  await submitPassword(context);
}

/** Makes the `callIndex`-th call of a file system method never finish. */
function stallFileSystem({ page }: SceneContext, method: string, callIndex: number) {
  return page.evaluate(
    (options) => {
      const { fileSystem } = window.preview.ports;
      const original = fileSystem[options.method];
      let callCount = 0;
      fileSystem[options.method] = (path: string) =>
        callCount++ === options.callIndex ? new Promise(() => undefined) : original(path);
    },
    { method, callIndex },
  );
}

/** Opens a new file through the picker of the archive home. */
async function pickNewFile(context: SceneContext, name: string, bytes: number[]) {
  await context.page.evaluate(
    (file) => {
      const { fileSystem, filePicker } = window.preview.ports;
      fileSystem.putFile(file.path, new Uint8Array(file.bytes));
      filePicker.nextFilePaths = [file.path];
    },
    { path: `${DOWNLOADS}/${name}`, bytes },
  );
  await pressButton(context, 'Open an archive', 'فتح ملف مضغوط');
}

async function enableZipOptions({ page }: SceneContext) {
  await page.getByRole('switch').first().click();
  await page.getByRole('switch').last().click();
}

const EMPTY_ZIP = [0x50, 0x4b, 5, 6, ...new Array(18).fill(0)];
const UTF16_ZIP = [...zipSync({ 'Export.csv': Uint8Array.of(0xff, 0xfe, 0x61, 0) })];

/** The data of its first entry is damaged. */
function buildDamagedZip(): number[] {
  const files = { 'Lease.txt': strToU8('lease'), 'Receipt.txt': strToU8('receipt') };
  const bytes = Buffer.from(zipSync(files, { level: 0 }));
  return [...bytes.fill(0, bytes.indexOf('lease'), bytes.indexOf('lease') + 1)];
}

export const scenes: Scene[] = [
  { name: 'archives-home', path: '/archives', scenario: 'empty' },
  {
    name: 'archives-viewer',
    path: protectedRoute,
    prepare: ({ page }) => page.getByRole('checkbox').first().waitFor(),
  },
  {
    name: 'archives-wrong-password',
    path: protectedRoute,
    prepare: async (context) => {
      await pressButton(context, 'Extract', 'استخراج');
      await submitPassword(context, 'doha2026');
    },
  },
  {
    name: 'archives-selection',
    path: protectedRoute,
    prepare: async ({ page }) => {
      await page.getByRole('checkbox').nth(0).click();
      await page.getByRole('checkbox').nth(2).click();
    },
  },
  {
    name: 'archives-text-preview',
    path: protectedRoute,
    prepare: (context) => previewFile(context, 'Notes.txt', 'ملاحظات.txt'),
  },
  {
    name: 'archives-image-preview',
    path: protectedRoute,
    prepare: (context) => previewFile(context, 'Family photo.png', 'صورة العائلة.png'),
  },
  {
    name: 'archives-no-preview',
    path: protectedRoute,
    prepare: (context) => pressButton(context, 'Birth certificate', 'شهادة الميلاد'),
  },
  {
    name: 'archives-extracting',
    path: protectedRoute,
    prepare: async (context) => {
      await stallFileSystem(context, 'createWriter', 3);
      await extractProtectedArchive(context);
    },
  },
  { name: 'archives-extracted', path: protectedRoute, prepare: extractProtectedArchive },
  {
    name: 'archives-conflict',
    path: protectedRoute,
    prepare: async (context) => {
      const path = `${DOWNLOADS}/${context.selectText('Notes.txt', 'ملاحظات.txt')}`;
      await context.page.evaluate(
        (file) => window.preview.ports.fileSystem.putFile(file, '-'),
        path,
      );
      await extractProtectedArchive(context);
    },
  },
  {
    name: 'archives-no-space',
    path: protectedRoute,
    prepare: async (context) => {
      await context.page.evaluate(
        (path) => window.preview.ports.fileSystem.setFreeBytes(path, 20_000),
        DOWNLOADS,
      );
      await extractProtectedArchive(context);
    },
  },
  {
    name: 'archives-notices',
    path: getViewerRoute(OLD_PATH),
    prepare: ({ page }) => page.getByRole('checkbox').first().waitFor(),
  },
  {
    name: 'archives-left-out',
    path: getViewerRoute(OLD_PATH),
    prepare: (context) => pressButton(context, 'View', 'عرض'),
  },
  {
    name: 'archives-large',
    path: getViewerRoute(`${DOWNLOADS}/Logs.zip`),
    scenario: 'large',
    prepare: ({ page }) => page.getByRole('checkbox').first().waitFor(),
  },
  {
    name: 'archives-opening',
    path: '/archives',
    scenario: 'empty',
    prepare: async (context) => {
      await stallFileSystem(context, 'getEntry', 0);
      await pickNewFile(context, 'Photos.zip', EMPTY_ZIP);
    },
  },
  {
    name: 'archives-empty',
    path: '/archives',
    scenario: 'empty',
    prepare: (context) => pickNewFile(context, 'Empty.zip', EMPTY_ZIP),
  },
  {
    name: 'archives-missing-part',
    path: '/archives',
    scenario: 'empty',
    platform: 'ios',
    prepare: (context) => pickNewFile(context, 'Wedding.z01', [1]),
  },
  {
    name: 'archives-not-archive',
    path: '/archives',
    scenario: 'empty',
    prepare: (context) =>
      pickNewFile(context, 'Scanned tenancy contract for the West Bay apartment.rar', [1]),
  },
  {
    name: 'archives-not-utf8',
    path: '/archives',
    scenario: 'empty',
    prepare: async (context) => {
      await pickNewFile(context, 'Bank.zip', UTF16_ZIP);
      await pressButton(context, 'Export.csv', 'Export.csv');
    },
  },
  {
    name: 'archives-damaged-entry',
    path: '/archives',
    scenario: 'empty',
    prepare: async (context) => {
      await pickNewFile(context, 'Home.zip', buildDamagedZip());
      await pressButton(context, 'Extract', 'استخراج');
    },
  },
  {
    name: 'archives-name-encoding',
    path: getViewerRoute(OLD_PATH),
    prepare: (context) => pressButton(context, 'Language of names', 'لغة الأسماء'),
  },
  {
    name: 'archives-create',
    path: createRoute,
    prepare: async (context) => {
      await enableZipOptions(context);
      await context.page.locator('input[type=password]').fill('doha2027');
    },
  },
  {
    name: 'archives-create-invalid',
    path: '/archives/create',
    scenario: 'empty',
    prepare: async (context) => {
      await enableZipOptions(context);
      await context.page.getByRole('textbox').first().fill('a/b');
      await context.page.getByRole('textbox').last().fill('0');
      await pressButton(context, 'Create', 'إنشاء');
    },
  },
  {
    name: 'archives-create-sources',
    path: createRoute,
    prepare: (context) => pressButton(context, 'Family papers', 'Family papers'),
  },
  {
    name: 'archives-creating',
    path: createRoute,
    prepare: async (context) => {
      await stallFileSystem(context, 'openReader', 1);
      await pressButton(context, 'Create', 'إنشاء');
    },
  },
  {
    name: 'archives-create-no-space',
    path: createRoute,
    prepare: async (context) => {
      await context.page.evaluate(
        (path) => window.preview.ports.fileSystem.setFreeBytes(path, 100),
        DOWNLOADS,
      );
      await pressButton(context, 'Create', 'إنشاء');
    },
  },
  {
    name: 'archives-created',
    path: createRoute,
    prepare: (context) => pressButton(context, 'Create', 'إنشاء'),
  },
];
