import type { Scene, SceneContext } from './scene';

async function openNewAlert({ page, selectText }: SceneContext) {
  await page.getByRole('button', { name: selectText('Add alert', 'إضافة تنبيه') }).click();
}

async function openNewPrayerAlert(context: SceneContext) {
  await openNewAlert(context);
  await context.page
    .getByRole('radio', { name: context.selectText('Prayer', 'وقت الصلاة') })
    .click();
}

export const scenes: Scene[] = [
  { name: 'reminders-list', path: '/' },
  { name: 'reminders-first-run', path: '/', scenario: 'empty' },
  {
    name: 'reminders-paused-denied',
    path: '/',
    prepare: ({ page }) =>
      page.evaluate(() => {
        window.preview.ports.notificationPermission.status = 'denied';
        window.preview.services.scheduling.pauseAll();
      }),
  },
  {
    name: 'reminders-permission-prompt',
    path: '/reminder/new?template=medicine',
    scenario: 'empty',
    prepare: ({ page, selectText }) =>
      page.getByRole('button', { name: selectText('Save', 'حفظ') }).click(),
  },
  {
    name: 'reminders-undo',
    path: '/',
    prepare: async ({ page }) => {
      await page.getByRole('checkbox').first().click();
      await page.getByRole('status').waitFor();
    },
  },
  {
    name: 'task-editor',
    path: '/',
    prepare: ({ page, selectText }) =>
      page.getByRole('button', { name: selectText('Mum’s medicine', 'دواء الوالدة') }).click(),
  },
  {
    name: 'task-editor-invalid',
    path: '/reminder/new',
    prepare: ({ page, selectText }) =>
      page.getByRole('button', { name: selectText('Save', 'حفظ') }).click(),
  },
  {
    name: 'task-editor-discard',
    path: '/reminder/new',
    prepare: async ({ page, selectText }) => {
      await page.getByRole('textbox').first().fill(selectText('Renew passport', 'تجديد الجواز'));
      await page.getByRole('button', { name: selectText('Close', 'إغلاق') }).click();
    },
  },
  { name: 'task-deleted', path: '/reminder/unknown' },
  {
    name: 'alert-time',
    path: '/reminder/new',
    prepare: async (context) => {
      const { page, selectText } = context;
      await openNewAlert(context);
      await page
        .getByRole('radio', { name: selectText('Weekday of month', 'يوم أسبوع من الشهر') })
        .click();
      await page.getByRole('radio', { name: selectText('Friday', 'الجمعة') }).click();
    },
  },
  {
    name: 'alert-interval-invalid',
    path: '/reminder/new',
    prepare: async (context) => {
      const { page, selectText } = context;
      await openNewAlert(context);
      await page.getByRole('radio', { name: selectText('Every few days', 'كل بضعة أيام') }).click();
      await page.getByRole('textbox').last().fill('400');
    },
  },
  {
    name: 'alert-calendar',
    path: '/reminder/new',
    prepare: async (context) => {
      await openNewAlert(context);
      await context.page
        .getByRole('button', { name: context.selectText('Date:', 'التاريخ:') })
        .click();
    },
  },
  { name: 'alert-prayer', path: '/reminder/new', prepare: openNewPrayerAlert },
  {
    name: 'alert-no-location',
    path: '/reminder/new',
    scenario: 'empty',
    prepare: openNewPrayerAlert,
  },
  { name: 'prayer-location', path: '/prayer-location' },
  { name: 'categories', path: '/categories' },
  {
    name: 'categories-edit',
    path: '/categories',
    prepare: ({ page, selectText }) =>
      page.getByRole('button', { name: selectText('Family', 'العائلة') }).click(),
  },
  { name: 'settings', path: '/settings' },
  { name: 'about', path: '/about' },
];
