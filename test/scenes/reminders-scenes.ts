import { pressButton } from './scene-actions';
import type { Scene, SceneContext } from './scene';

const LONG_TITLES = [
  'Take the registration papers to the traffic department before the office closes at noon',
  'خذ أوراق الاستمارة إلى إدارة المرور قبل أن يغلق المكتب أبوابه عند الظهر يوم الخميس',
] as const;

async function openNewAlert({ page, selectText }: SceneContext) {
  await page.getByRole('button', { name: selectText('Add alert', 'إضافة تنبيه') }).click();
}

async function openNewPrayerAlert(context: SceneContext) {
  await openNewAlert(context);
  await context.page
    .getByRole('radio', { name: context.selectText('Prayer', 'وقت الصلاة') })
    .click();
}

function openOverdueTask({ page, selectText }: SceneContext) {
  return page
    .getByRole('button', { name: selectText('Pay the Kahramaa bill', 'دفع فاتورة كهرماء') })
    .click();
}

function createRepeatScene(name: string, english: string, arabic: string): Scene {
  return {
    name,
    path: '/reminder/new',
    prepare: async (context) => {
      await openNewAlert(context);
      await context.page
        .getByRole('radio', { name: context.selectText(english, arabic), exact: true })
        .click();
    },
  };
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
  {
    name: 'task-editor-long-text',
    path: '/reminder/new?template=medicine',
    prepare: async ({ page, selectText }) => {
      await page
        .getByRole('textbox')
        .first()
        .fill(selectText(...LONG_TITLES));
      await page
        .getByRole('textbox')
        .last()
        .fill(`${selectText(...LONG_TITLES)}. `.repeat(2));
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
  createRepeatScene('alert-weekly', 'Weekly', 'أسبوعيًا'),
  createRepeatScene('alert-monthly', 'Monthly', 'شهريًا'),
  createRepeatScene('alert-hijri-monthly', 'Hijri monthly', 'شهريًا بالهجري'),
  {
    name: 'task-templates',
    path: '/reminder/new',
    prepare: ({ page, selectText }) =>
      page
        .getByRole('button', { name: selectText('Use a template', 'استخدام نموذج جاهز') })
        .click(),
  },
  { name: 'task-overdue', path: '/', prepare: openOverdueTask },
  {
    name: 'task-snooze',
    path: '/',
    prepare: async (context) => {
      await openOverdueTask(context);
      await context.page
        .getByRole('button', { name: context.selectText('Snooze', 'غفوة'), exact: true })
        .click();
    },
  },
  {
    name: 'task-history',
    path: '/',
    prepare: async ({ page, selectText }) => {
      await page.evaluate(async () => {
        const { clock, notificationScheduler } = window.preview.ports;
        for (const response of ['done', null, 'done', 'done', null, 'done', 'done', 'snooze']) {
          await window.preview.services.scheduling.reconcile();
          const request = notificationScheduler
            .getPending()
            .find(({ content }) => content.important);
          clock.setNowMs(request.trigger.instantMs);
          await (response && notificationScheduler.pressNotification(request.id, response));
        }
      });
      await page
        .getByRole('button', { name: selectText('Mum’s medicine', 'دواء الوالدة') })
        .click();
      await page.getByRole('button', { name: selectText('History', 'السجل') }).click();
    },
  },
  { name: 'task-history-empty', path: '/reminder/history' },
  {
    name: 'reminders-search',
    path: '/reminder/search',
    prepare: ({ page, selectText }) =>
      page.getByRole('searchbox').fill(selectText('family', 'العائله')),
  },
  {
    name: 'reminders-search-no-match',
    path: '/reminder/search',
    prepare: ({ page, selectText }) =>
      page.getByRole('searchbox').fill(selectText('dentist', 'طبيب الأسنان')),
  },
  {
    name: 'reminders-mixed-languages',
    path: '/',
    prepare: ({ page }) =>
      page.evaluate(() => {
        const titles = ['تجديد Ooredoo غدًا', 'Netflix تجديد اشتراك', 'Call the garage'];
        const { tasks } = window.preview.services.reminders;
        tasks
          .listRecords()
          .forEach((task, index) => tasks.putRecord({ ...task, title: titles[index % 3] }));
      }),
  },
  {
    name: 'reminders-long-text',
    path: '/',
    prepare: ({ page, selectText }) =>
      page.evaluate(
        (title) => {
          const { reminders } = window.preview.services;
          reminders.tasks
            .listRecords()
            .forEach((task) => reminders.tasks.putRecord({ ...task, title }));
        },
        selectText(...LONG_TITLES),
      ),
  },
  { name: 'reminders-large', path: '/', scenario: 'large' },
  { name: 'not-found', path: '/unknown' },
  { name: 'categories', path: '/categories' },
  {
    name: 'categories-edit',
    path: '/categories',
    prepare: ({ page, selectText }) =>
      page.getByRole('button', { name: selectText('Family', 'العائلة') }).click(),
  },
  {
    name: 'categories-save-failed',
    path: '/categories',
    prepare: async (context) => {
      await pressButton(context, 'Family', 'العائلة');
      await context.page.evaluate(() => (window.preview.ports.keyValueStore.maxWriteCount = 0));
      await pressButton(context, 'Save', 'حفظ');
      await context.page.evaluate(
        () => (window.preview.ports.keyValueStore.maxWriteCount = Infinity),
      );
    },
  },
  { name: 'settings', path: '/settings' },
  {
    name: 'settings-snooze',
    path: '/settings',
    prepare: (context) => pressButton(context, 'Default snooze', 'مدة الغفوة'),
  },
  { name: 'about', path: '/about' },
];
