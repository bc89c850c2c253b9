import type { Scene, SceneContext } from './scene';

type AccessName =
  | 'notificationPermission'
  | 'importantAlertAccess'
  | 'exactAlarmAccess'
  | 'batteryExemption'
  | 'hibernationExemption'
  | 'immediateDelivery';

const HEALTH_PATH = '/reminder-health';

function denyAccess({ page }: SceneContext, accessNames: AccessName[]) {
  return page.evaluate((names) => {
    const { ports, services } = window.preview;
    names.forEach((name) => (ports[name].status = 'denied'));
    return services.scheduling.reconcile();
  }, accessNames);
}

function blockDefaultChannel({ page }: SceneContext) {
  return page.evaluate(() => {
    const { ports, services } = window.preview;
    ports.notificationChannels.blockedIds.add('default-vibrate-normal');
    return services.scheduling.reconcile();
  });
}

function rejectRequests({ page }: SceneContext) {
  return page.evaluate(() => {
    const { ports, services } = window.preview;
    ports.notificationScheduler.listPending = () => Promise.reject(new Error('listPending failed'));
    return services.scheduling.reconcile();
  });
}

/** Saves a full-screen reminder for `time`, delivers it and opens the Alert screen. */
async function openAlert(
  { page, selectText }: SceneContext,
  text: { title; notes },
  time = '20:00',
) {
  await page.evaluate(
    async ({ startAt, ...fields }) => {
      const { ports, services } = window.preview;
      ports.notificationPermission.status = 'granted';
      services.reminders.saveTask(null, {
        ...fields,
        categoryId: 'general',
        important: true,
        tone: 'default',
        vibrate: true,
        alerts: [{ id: null, rule: { mode: 'time', repeat: 'once', startAt } }],
      });
      await services.scheduling.reconcile();
      ports.clock.setNowMs(ports.notificationScheduler.getNextFireMs());
      ports.alertWindow.isOpen.setValue(true);
    },
    { ...text, startAt: `2027-01-10T${time}` },
  );
  await page
    .getByRole('button', { name: selectText('Snooze', 'غفوة') })
    .first()
    .waitFor();
}

function openMedicineAlert(context: SceneContext) {
  return openAlert(context, {
    title: context.selectText('Mum’s medicine', 'دواء الوالدة'),
    notes: context.selectText('One white tablet, after food.', 'حبة بيضاء واحدة بعد الأكل.'),
  });
}

async function openImportantTask(context: SceneContext) {
  const { page, selectText } = context;
  await page.getByRole('button', { name: selectText('Mum’s medicine', 'دواء الوالدة') }).click();
}

function pauseUntil({ page }: SceneContext, end: string) {
  return page.evaluate(
    (endMs) => window.preview.services.scheduling.pauseUntil(endMs),
    Date.parse(`${end}+03:00`),
  );
}

async function openPauseEndSheet(context: SceneContext) {
  const { page, selectText } = context;
  await pauseUntil(context, '2027-01-17T00:00');
  await page.getByRole('button', { name: selectText('Change', 'تغيير'), exact: true }).click();
}

async function openFollowUpSheet(context: SceneContext) {
  const { page, selectText } = context;
  await openImportantTask(context);
  await page
    .getByRole('button', { name: selectText('Repeat until done', 'التكرار حتى الإنجاز') })
    .click();
}

export const scenes: Scene[] = [
  {
    name: 'timed-pause-list',
    path: '/',
    prepare: (context) => pauseUntil(context, '2027-01-11T00:00'),
  },
  { name: 'timed-pause-choices', path: '/', prepare: openPauseEndSheet },
  {
    name: 'timed-pause-date',
    path: '/',
    prepare: async (context) => {
      await openPauseEndSheet(context);
      const name = context.selectText('On a date', 'في تاريخ محدد');
      await context.page.getByRole('button', { name }).click();
    },
  },
  {
    name: 'timed-pause-settings',
    path: '/settings',
    prepare: (context) => pauseUntil(context, '2027-01-17T00:00'),
  },
  { name: 'follow-up-choices', path: '/', prepare: openFollowUpSheet },
  {
    name: 'follow-up-ios',
    path: '/',
    platform: 'ios',
    prepare: async (context) => {
      await openFollowUpSheet(context);
      const { page, selectText } = context;
      await page.getByRole('radio', { name: selectText('Every 15', 'كل 15') }).click();
      await page
        .getByText(selectText('sets up the repeats', 'يُجهَّز التكرار'))
        .scrollIntoViewIfNeeded();
    },
  },
  { name: 'full-screen-alert', path: '/', scenario: 'empty', prepare: openMedicineAlert },
  {
    name: 'full-screen-alert-long-text',
    path: '/',
    scenario: 'empty',
    prepare: (context) =>
      openAlert(
        context,
        {
          title: context.selectText(
            'Take Grandfather to his cardiology appointment at Hamad General Hospital',
            'اصطحاب الجد إلى موعده في عيادة القلب بمستشفى حمد العام',
          ),
          notes: context
            .selectText(
              'Bring the health card and the latest test results. ',
              'أحضر البطاقة الصحية ونتائج آخر تحليل. ',
            )
            .repeat(8),
        },
        '22:00',
      ),
  },
  {
    name: 'full-screen-alert-snooze-choices',
    path: '/',
    scenario: 'empty',
    prepare: async (context) => {
      await openMedicineAlert(context);
      const name = context.selectText('Other snooze times', 'خيارات أخرى للغفوة');
      await context.page.getByRole('button', { name }).click();
    },
  },
  {
    name: 'full-screen-alert-save-failed',
    path: '/',
    scenario: 'empty',
    prepare: async (context) => {
      await openMedicineAlert(context);
      const { page, selectText } = context;
      await page.evaluate(() => (window.preview.ports.keyValueStore.maxWriteCount = 0));
      await page.getByRole('button', { name: selectText('Snooze 10', 'غفوة 10') }).click();
      await page.getByRole('alert').waitFor();
      await page.evaluate(() => (window.preview.ports.keyValueStore.maxWriteCount = Infinity));
    },
  },
  {
    name: 'task-editor-full-screen-denied',
    path: '/',
    prepare: async (context) => {
      await denyAccess(context, ['importantAlertAccess']);
      await openImportantTask(context);
    },
  },
  { name: 'task-editor-time-sensitive', path: '/', platform: 'ios', prepare: openImportantTask },
  {
    name: 'reminders-inexact-alarms',
    path: '/',
    prepare: (context) => denyAccess(context, ['exactAlarmAccess']),
  },
  { name: 'reminders-channel-blocked', path: '/', prepare: blockDefaultChannel },
  { name: 'reminders-scheduling-failed', path: '/', prepare: rejectRequests },
  {
    name: 'settings-reminder-health',
    path: '/settings',
    prepare: (context) => denyAccess(context, ['importantAlertAccess', 'batteryExemption']),
  },
  {
    name: 'reminder-health',
    path: HEALTH_PATH,
    prepare: (context) => denyAccess(context, ['importantAlertAccess', 'batteryExemption']),
  },
  {
    name: 'reminder-health-test-sent',
    path: HEALTH_PATH,
    prepare: ({ page, selectText }) =>
      page
        .getByRole('button', { name: selectText('Send a test reminder', 'إرسال تذكير تجريبي') })
        .click(),
  },
  {
    name: 'reminder-health-all-denied',
    path: HEALTH_PATH,
    prepare: async (context) => {
      await context.page.evaluate(() => window.preview.services.scheduling.pauseAll());
      await denyAccess(context, [
        'notificationPermission',
        'importantAlertAccess',
        'exactAlarmAccess',
        'batteryExemption',
        'hibernationExemption',
      ]);
    },
  },
  { name: 'reminder-health-scheduling-failed', path: HEALTH_PATH, prepare: rejectRequests },
  { name: 'reminder-health-channel-blocked', path: HEALTH_PATH, prepare: blockDefaultChannel },
  {
    name: 'reminder-health-ios-denied',
    path: HEALTH_PATH,
    platform: 'ios',
    prepare: (context) => denyAccess(context, ['importantAlertAccess', 'immediateDelivery']),
  },
  { name: 'reminder-health-ios', path: HEALTH_PATH, platform: 'ios' },
  { name: 'reminder-health-first-run', path: HEALTH_PATH, platform: 'ios', scenario: 'empty' },
];
