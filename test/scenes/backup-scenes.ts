import type { Scene, SceneContext } from './scene';

function pressButton({ page, selectText }: SceneContext, english: string, arabic: string) {
  return page
    .getByRole('button', { name: selectText(english, arabic) })
    .last()
    .click();
}

const openBackUpSheet = (context: SceneContext) =>
  pressButton(context, 'Back up to a file', 'حفظ نسخة احتياطية');
const pressSaveFile = (context: SceneContext) => pressButton(context, 'Save file', 'حفظ الملف');
const pressRestore = (context: SceneContext) =>
  pressButton(context, 'Restore from a file', 'الاستعادة من ملف');
const pressReplace = (context: SceneContext) =>
  pressButton(context, 'Replace data', 'استبدال البيانات');

async function chooseOwnBackup(context: SceneContext, options: { password?: string } = {}) {
  await context.page.evaluate(
    ({ password }) =>
      window.preview.services.backup.createBackup({ destination: 'file', password }),
    options,
  );
  await pressRestore(context);
}

async function openRestoreConfirmation(context: SceneContext) {
  await chooseOwnBackup(context);
  await context.page
    .getByRole('button', { name: context.selectText('Replace data', 'استبدال البيانات') })
    .waitFor();
}

async function restoreOwnBackup(context: SceneContext) {
  await chooseOwnBackup(context);
  await pressReplace(context);
}

async function chooseFile(context: SceneContext, contents: string) {
  await context.page.evaluate((text) => {
    const { filePicker, fileSystem } = window.preview.ports;
    filePicker.nextFilePaths = ['/storage/emulated/0/backup.json'];
    fileSystem.putFile(filePicker.nextFilePaths[0], text);
  }, contents);
  await pressRestore(context);
}

export const scenes: Scene[] = [
  { name: 'backup-sheet', path: '/settings', prepare: openBackUpSheet },
  {
    name: 'backup-notice-password',
    path: '/settings',
    prepare: async ({ page, selectText }) => {
      await page.evaluate(() => window.preview.ports.clock.advanceTime(31 * 86_400_000));
      await page
        .getByRole('button', { name: selectText('Back up', 'حفظ نسخة'), exact: true })
        .click();
      await page.getByRole('switch').last().click();
    },
  },
  {
    name: 'backup-progress',
    path: '/settings',
    prepare: async (context) => {
      await context.page.evaluate(() => {
        window.preview.ports.filePicker.exportFile = () => new Promise(() => {});
      });
      await openBackUpSheet(context);
      await pressSaveFile(context);
    },
  },
  {
    name: 'backup-disk-full',
    path: '/settings',
    prepare: async (context) => {
      await context.page.evaluate(() => {
        const { fileSystem } = window.preview.ports;
        fileSystem.setFreeBytes(fileSystem.cacheDirectory, 0);
      });
      await openBackUpSheet(context);
      await pressSaveFile(context);
    },
  },
  {
    name: 'backup-wrong-password',
    path: '/settings',
    prepare: async (context) => {
      await chooseOwnBackup(context, { password: 'dhow-1448' });
      await context.page.getByRole('textbox').fill('dhow');
      await pressButton(context, 'Continue', 'متابعة');
      await context.page.getByRole('alert').waitFor();
    },
  },
  { name: 'backup-restore-confirmation', path: '/settings', prepare: openRestoreConfirmation },
  {
    name: 'backup-restore-failed',
    path: '/settings',
    prepare: async (context) => {
      await openRestoreConfirmation(context);
      await context.page.evaluate(() => {
        window.preview.ports.keyValueStore.maxWriteCount = 0;
      });
      await pressReplace(context);
      await context.page
        .getByRole('button', { name: context.selectText('Retry', 'إعادة المحاولة') })
        .waitFor();
      // The screenshots store a change of theme.
      await context.page.evaluate(() => {
        window.preview.ports.keyValueStore.maxWriteCount = Infinity;
      });
    },
  },
  { name: 'backup-restored', path: '/settings', prepare: restoreOwnBackup },
  {
    name: 'backup-undo-confirmation',
    path: '/settings',
    prepare: async (context) => {
      await restoreOwnBackup(context);
      await pressButton(context, 'Undo the restore', 'التراجع عن الاستعادة');
    },
  },
  {
    name: 'backup-refused',
    path: '/settings',
    prepare: (context) => chooseFile(context, '{"format":'),
  },
  {
    name: 'backup-refused-row',
    path: '/settings',
    prepare: async (context) => {
      const text = await context.page.evaluate(async () => {
        await window.preview.services.backup.createBackup({ destination: 'file' });
        return new TextDecoder().decode(window.preview.ports.filePicker.exportedFiles.at(-1).bytes);
      });
      await chooseFile(context, text.replace('"vehicleId":"', '"vehicleId":"unknown-'));
    },
  },
];
