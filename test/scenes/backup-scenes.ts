import type { Scene, SceneContext } from './scene';

async function restoreOwnBackup({ page, selectText }: SceneContext) {
  await page.evaluate(() => window.preview.services.backup.createBackup({ destination: 'file' }));
  await page
    .getByRole('button', { name: selectText('Restore from a file', 'الاستعادة من ملف') })
    .click();
  await page
    .getByRole('button', { name: selectText('Replace data', 'استبدال البيانات') })
    .waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'backup-sheet',
    path: '/settings',
    prepare: ({ page, selectText }) =>
      page
        .getByRole('button', { name: selectText('Back up to a file', 'حفظ نسخة احتياطية') })
        .click(),
  },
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
  { name: 'backup-restore-confirmation', path: '/settings', prepare: restoreOwnBackup },
  {
    name: 'backup-restored',
    path: '/settings',
    prepare: async (context) => {
      await restoreOwnBackup(context);
      await context.page
        .getByRole('button', { name: context.selectText('Replace data', 'استبدال البيانات') })
        .click();
    },
  },
  {
    name: 'backup-refused',
    path: '/settings',
    prepare: async ({ page, selectText }) => {
      await page.evaluate(() => {
        const { filePicker, fileSystem } = window.preview.ports;
        filePicker.nextFilePaths = ['/storage/emulated/0/truncated.json'];
        fileSystem.putFile(filePicker.nextFilePaths[0], '{"format":');
      });
      await page
        .getByRole('button', { name: selectText('Restore from a file', 'الاستعادة من ملف') })
        .click();
    },
  },
];
