import type { Scene, SceneContext } from './scene';
import { pressButton } from './scene-actions';

const ROOT = '/storage/emulated/0';
const getBrowsePath = (relativePath: string) =>
  `/files/browse?path=${encodeURIComponent(`${ROOT}/${relativePath}`)}`;
const DOCUMENTS = getBrowsePath('Documents');

async function selectRows(context: SceneContext, rowPatterns: RegExp[]) {
  await context.page.getByText(rowPatterns[0]).waitFor();
  await pressButton(context, 'Select', 'تحديد');
  for (const name of rowPatterns) {
    await context.page.getByRole('checkbox', { name }).click();
  }
}

const selectDocuments = (context: SceneContext) =>
  selectRows(context, [/Tenancy|الإيجار/, /Istimara|الاستمارة/, /insurance|تأمين/]);

const openDestination = ({ page }: SceneContext, name: RegExp) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

async function copyToSchool(context: SceneContext) {
  await selectDocuments(context);
  await pressButton(context, 'Copy', 'نسخ');
  await openDestination(context, /School|المدرسة/);
  await pressButton(context, 'Copy here', 'نسخ إلى هنا');
}

const startScan = (context: SceneContext) => pressButton(context, 'Scan storage', 'بدء الفحص');

async function scanStorage(context: SceneContext) {
  await startScan(context);
  await context.page.getByRole('checkbox').first().waitFor();
}

const askToDelete = ({ page }: SceneContext) =>
  page.getByRole('button', { name: /^(Delete|حذف) \d/ }).click();

const fileManagerScenes: Scene[] = [
  { name: 'files-access', path: '/files', scenario: 'empty' },
  { name: 'files-volumes', path: '/files' },
  { name: 'files-directory', path: DOCUMENTS },
  { name: 'files-large-directory', path: getBrowsePath('DCIM/Camera'), scenario: 'large' },
  { name: 'files-empty', path: getBrowsePath('Music') },
  { name: 'files-missing', path: getBrowsePath('Old photos') },
  {
    name: 'files-loading',
    path: '/files',
    prepare: async (context) => {
      await context.page.getByRole('button', { name: /Downloads|التنزيلات/ }).waitFor();
      await context.page.evaluate(() => {
        window.preview.ports.fileSystem.listDirectory = () => new Promise(() => {});
      });
      await pressButton(context, 'Downloads', 'التنزيلات');
    },
  },
  {
    name: 'files-long-names',
    path: getBrowsePath('Documents/Work/Ministry of Municipality/Building permits 2026'),
    prepare: async (context) => {
      await context.page.evaluate((root) => {
        const directory = `${root}/Documents/Work/Ministry of Municipality/Building permits 2026`;
        const { putFile, putSymbolicLink } = window.preview.ports.fileSystem;
        putFile(
          `${directory}/Final signed copy of the villa extension permit (revision 12).pdf`,
          'a',
        );
        putFile(`${directory}/النسخة النهائية الموقعة من رخصة توسعة الفيلا في الوكرة.pdf`, 'b');
        putSymbolicLink(`${directory}/latest`);
      }, ROOT);
      await pressButton(context, 'Retry', 'إعادة المحاولة');
    },
  },
  {
    name: 'files-denied',
    path: DOCUMENTS,
    prepare: async ({ page, selectText }) => {
      const name = selectText('School', 'المدرسة');
      await page.evaluate(
        (path) => window.preview.ports.fileSystem.denyAccess(path),
        `${ROOT}/Documents/${name}`,
      );
      await page.getByRole('button', { name }).click();
    },
  },
  { name: 'files-only-hidden', path: getBrowsePath('Pictures') },
  { name: 'files-selection', path: DOCUMENTS, prepare: selectDocuments },
  {
    name: 'files-sort',
    path: DOCUMENTS,
    prepare: (context) => pressButton(context, 'Sort', 'الترتيب'),
  },
  {
    name: 'files-search',
    path: DOCUMENTS,
    prepare: async ({ page }) => {
      await page.getByRole('searchbox').fill('1 pdf');
      await page.getByText(/results|نتائج/).waitFor();
    },
  },
  {
    name: 'files-search-empty',
    path: DOCUMENTS,
    prepare: async ({ page }) => {
      await page.getByRole('searchbox').fill('passport');
      await page.getByRole('heading', { name: /passport/ }).waitFor();
    },
  },
  {
    name: 'files-rename-invalid',
    path: DOCUMENTS,
    prepare: async (context) => {
      await selectRows(context, [/Tenancy|الإيجار/]);
      await pressButton(context, 'Rename', 'تسمية');
      await context.page.getByRole('textbox').fill('Contract 1/2027.pdf');
      await pressButton(context, 'Save', 'حفظ');
    },
  },
  {
    name: 'files-destination',
    path: DOCUMENTS,
    prepare: async (context) => {
      await selectDocuments(context);
      await pressButton(context, 'Copy', 'نسخ');
    },
  },
  {
    name: 'files-destination-inside-source',
    path: DOCUMENTS,
    prepare: async (context) => {
      await selectRows(context, [/School|المدرسة/]);
      await pressButton(context, 'Move', 'نقل');
      await openDestination(context, /School|المدرسة/);
    },
  },
  {
    name: 'files-conflict',
    path: DOCUMENTS,
    prepare: async (context) => {
      const name = context.selectText('School/Tenancy contract.pdf', 'المدرسة/عقد الإيجار.pdf');
      await context.page.evaluate(
        (path) => window.preview.ports.fileSystem.putFile(path, 'old', { sizeBytes: 1.9e6 }),
        `${ROOT}/Documents/${name}`,
      );
      await copyToSchool(context);
    },
  },
  {
    name: 'files-progress',
    path: DOCUMENTS,
    prepare: async (context) => {
      await context.page.evaluate(() => {
        window.preview.ports.sharedStorage.finishCopy = () => new Promise(() => {});
      });
      await copyToSchool(context);
    },
  },
  {
    name: 'files-disk-full',
    path: DOCUMENTS,
    prepare: async (context) => {
      await context.page.evaluate(
        (root) => window.preview.ports.fileSystem.setFreeBytes(root, 3e6),
        ROOT,
      );
      await copyToSchool(context);
    },
  },
  {
    name: 'files-delete',
    path: DOCUMENTS,
    prepare: async (context) => {
      await selectRows(context, [/School|المدرسة/]);
      await pressButton(context, 'Delete', 'حذف');
    },
  },
];

const cleanerScenes: Scene[] = [
  { name: 'cleaner-access', path: '/cleaner', scenario: 'empty' },
  { name: 'cleaner-start', path: '/cleaner' },
  {
    name: 'cleaner-scanning',
    path: '/cleaner',
    prepare: async (context) => {
      await context.page.evaluate(() => {
        const { sharedStorage } = window.preview.ports;
        const { hashRanges } = sharedStorage;
        sharedStorage.hashRanges = (ranges) =>
          ranges[0].offset > 1e8 ? new Promise(() => {}) : hashRanges(ranges);
      });
      await startScan(context);
    },
  },
  {
    name: 'cleaner-failed',
    path: '/cleaner',
    prepare: async (context) => {
      await context.page.evaluate(() => {
        window.preview.ports.sharedStorage.listVolumes = () =>
          Promise.reject(new Error('unmounted'));
      });
      await startScan(context);
    },
  },
  {
    name: 'cleaner-nothing-found',
    path: '/cleaner',
    scenario: 'empty',
    prepare: async (context) => {
      await pressButton(context, 'Open settings', 'فتح الإعدادات');
      await startScan(context);
    },
  },
  {
    name: 'cleaner-review',
    path: '/cleaner',
    prepare: async (context) => {
      await scanStorage(context);
      await context.page.getByRole('checkbox', { name: /old-phone/ }).click();
    },
  },
  {
    name: 'cleaner-review-junk',
    path: '/cleaner',
    prepare: async (context) => {
      await scanStorage(context);
      await pressButton(context, 'Junk files', 'ملفات مؤقتة');
    },
  },
  {
    name: 'cleaner-deleting',
    path: '/cleaner',
    prepare: async (context) => {
      await scanStorage(context);
      await context.page.evaluate(() => {
        window.preview.ports.sharedStorage.compareRange = () => new Promise(() => {});
      });
      await askToDelete(context);
      await pressButton(context, 'Delete permanently', 'حذف نهائي');
      await context.page.getByText(/313 (of|من) 313/).waitFor();
    },
  },
  {
    name: 'cleaner-confirm',
    path: '/cleaner',
    prepare: async (context) => {
      await scanStorage(context);
      await askToDelete(context);
    },
  },
  {
    name: 'cleaner-result',
    path: '/cleaner',
    prepare: async (context) => {
      await scanStorage(context);
      await context.page.evaluate((root) => {
        window.preview.ports.fileSystem.removePath(`${root}/DCIM/Camera/VID_0412.mp4`);
        window.preview.ports.fileSystem.denyAccess(`${root}/Pictures/.thumbnails/4000.jpg`);
      }, ROOT);
      await askToDelete(context);
      await pressButton(context, 'Delete permanently', 'حذف نهائي');
    },
  },
];

export const scenes = [...fileManagerScenes, ...cleanerScenes];
