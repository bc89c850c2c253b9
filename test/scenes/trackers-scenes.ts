import type { Scene, SceneContext } from './scene';

const LONG_NAME = {
  en: 'Read ten pages of a good book before going to sleep, without the phone',
  ar: 'قراءة عشر صفحات من كتاب نافع قبل النوم بعيدًا عن الهاتف وكل الشاشات',
};

function pressButton({ page, selectText }: SceneContext, english: string, arabic: string) {
  return page
    .getByRole('button', { name: selectText(english, arabic) })
    .last()
    .click();
}

const pressSave = (context: SceneContext) => pressButton(context, 'Save', 'حفظ');
const openVehicle = (context: SceneContext) => pressButton(context, 'Land Cruiser', 'لاند كروزر');

async function openOdometerSheet(context: SceneContext) {
  await openVehicle(context);
  await pressButton(context, 'Update odometer', 'تحديث العداد');
}

async function submitOdometer(context: SceneContext, text: string) {
  await openOdometerSheet(context);
  await context.page.getByRole('textbox').fill(text);
  await pressSave(context);
}

async function openNewService(context: SceneContext) {
  await openVehicle(context);
  await pressButton(context, 'Add service', 'إضافة صيانة');
}

function makeVehicleOverdue({ page, selectText }: SceneContext) {
  const name = selectText(
    'Land Cruiser GXR that the whole family takes camping',
    'لاند كروزر العائلة لرحلات البر والتخييم في سيلين',
  );
  return page.evaluate((fullName) => {
    const { vehicles } = window.preview.services;
    const { id } = vehicles.listStatuses('2027-01-10')[0].vehicle;
    vehicles.updateOdometer(id, 1_260_400);
    vehicles.updateVehicle(id, {
      name: fullName,
      inspectionExpiry: '2026-12-30',
      registrationExpiry: '2027-01-10',
    });
  }, name);
}

/** Adds a due record of type `other`, whose notes are its title. */
function addLongNamedService({ page, selectText }: SceneContext) {
  const text = selectText(
    'Replaced the front brake pads and both discs, flushed the brake fluid and rotated the tyres. ',
    'تغيير فحمات الفرامل الأمامية والقرصين، وتبديل زيت الفرامل، وتدوير الإطارات الأربعة. ',
  );
  return page.evaluate((notes) => {
    const { vehicles } = window.preview.services;
    const { id, odometerKm } = vehicles.listStatuses('2027-01-10')[1].vehicle;
    const nextDue = { nextDueDate: '2027-01-09', nextDueKm: null };
    const draft = { type: 'other', date: '2026-12-01', cost: 987_654.32, ...nextDue } as const;
    vehicles.saveServiceRecord(id, null, { ...draft, odometerKm, notes });
  }, text.repeat(5));
}

const openSecondVehicle = (context: SceneContext) =>
  pressButton(context, 'Family Patrol', 'باترول العائلة');

const vehicleScenes: Scene[] = [
  { name: 'vehicles-list', path: '/vehicles' },
  { name: 'vehicles-empty', path: '/vehicles', scenario: 'empty' },
  { name: 'vehicles-overdue', path: '/vehicles', prepare: makeVehicleOverdue },
  { name: 'vehicle-detail', path: '/vehicles', prepare: openVehicle },
  {
    name: 'vehicle-detail-overdue',
    path: '/vehicles',
    prepare: (context) => makeVehicleOverdue(context).then(() => openVehicle(context)),
  },
  {
    name: 'vehicle-detail-empty',
    path: '/vehicles',
    prepare: openSecondVehicle,
  },
  { name: 'vehicles-long-notes', path: '/vehicles', prepare: addLongNamedService },
  {
    name: 'vehicle-detail-long-notes',
    path: '/vehicles',
    prepare: (context) => addLongNamedService(context).then(() => openSecondVehicle(context)),
  },
  { name: 'vehicle-detail-large', path: '/vehicles', scenario: 'large', prepare: openVehicle },
  { name: 'vehicle-deleted', path: '/vehicles/unknown' },
  {
    name: 'vehicle-odometer-invalid',
    path: '/vehicles',
    prepare: (context) => submitOdometer(context, '40000'),
  },
  {
    name: 'vehicle-odometer-jump',
    path: '/vehicles',
    prepare: (context) => submitOdometer(context, '546000'),
  },
  {
    name: 'vehicle-odometer-delete',
    path: '/vehicles',
    prepare: async (context) => {
      await openOdometerSheet(context);
      await pressButton(context, 'Delete last reading', 'حذف آخر قراءة');
    },
  },
  {
    name: 'vehicle-renewal',
    path: '/vehicles',
    prepare: async (context) => {
      await openVehicle(context);
      await pressButton(context, 'Registration', 'الاستمارة');
    },
  },
  {
    name: 'vehicle-editor',
    path: '/vehicles',
    prepare: async (context) => {
      await openVehicle(context);
      await pressButton(context, 'Edit car', 'تعديل السيارة');
    },
  },
  { name: 'vehicle-editor-invalid', path: '/vehicles/new', prepare: pressSave },
  { name: 'vehicle-service-new', path: '/vehicles', prepare: openNewService },
  {
    name: 'vehicle-service-edit',
    path: '/vehicles',
    prepare: async (context) => {
      await openVehicle(context);
      await pressButton(context, '320 QAR', '320 ر.ق');
    },
  },
  {
    name: 'vehicle-service-invalid',
    path: '/vehicles',
    prepare: async (context) => {
      await openNewService(context);
      await context.page.getByRole('textbox').first().fill('40,000');
      await context.page.getByRole('textbox').last().fill('5000');
      await pressSave(context);
    },
  },
];

const waterScenes: Scene[] = [
  { name: 'water', path: '/water' },
  { name: 'water-empty', path: '/water', scenario: 'empty' },
  { name: 'water-large', path: '/water', scenario: 'large' },
  {
    name: 'water-goal-met',
    path: '/water',
    prepare: async (context) => {
      await pressButton(context, 'Add 500 ml', 'إضافة 500 مل');
      await pressButton(context, 'Add 500 ml', 'إضافة 500 مل');
    },
  },
  {
    name: 'water-notifications-denied',
    path: '/water',
    prepare: ({ page }) =>
      page.evaluate(() => {
        window.preview.ports.notificationPermission.status = 'denied';
        return window.preview.services.scheduling.reconcile();
      }),
  },
  {
    name: 'water-amount-invalid',
    path: '/water',
    prepare: async (context) => {
      await pressButton(context, 'Other amount', 'كمية أخرى');
      await context.page.getByRole('textbox').fill('2500');
      await context.page.getByRole('textbox').press('Enter');
    },
  },
  { name: 'water-settings', path: '/water/settings' },
  {
    name: 'water-settings-fasting',
    path: '/water/settings',
    prepare: ({ page }) => page.getByRole('switch').last().click(),
  },
  {
    name: 'water-settings-fasting-no-location',
    path: '/water/settings',
    scenario: 'empty',
    prepare: async ({ page }) => {
      await page.getByRole('switch').click();
      await page.getByRole('switch').nth(1).click();
    },
  },
  {
    name: 'water-fasting',
    path: '/water',
    prepare: ({ page }) =>
      page.evaluate(() => {
        const { settings } = window.preview.services.water;
        settings.setValue({ ...settings.getValue(), isFasting: true });
      }),
  },
  {
    name: 'water-settings-ios-invalid',
    path: '/water/settings',
    platform: 'ios',
    prepare: async (context) => {
      await context.page.getByRole('textbox').fill('200');
      await pressSave(context);
    },
  },
];

const habitScenes: Scene[] = [
  { name: 'habits-list', path: '/habits' },
  { name: 'habits-empty', path: '/habits', scenario: 'empty' },
  { name: 'habits-large', path: '/habits', scenario: 'large' },
  {
    name: 'habits-yesterday',
    path: '/habits',
    prepare: ({ page }) => page.getByRole('radio').first().click(),
  },
  {
    name: 'habits-paused-long-name',
    path: '/habits',
    prepare: ({ page, selectText }) =>
      page.evaluate(
        (name) => {
          const { habits, scheduling } = window.preview.services;
          const { id } = habits.listHabits()[0];
          habits.saveHabit(id, { ...habits.getHabitDraft(id), name, days: [1, 3] });
          window.preview.ports.notificationPermission.status = 'denied';
          scheduling.pauseAll();
        },
        selectText(LONG_NAME.en, LONG_NAME.ar),
      ),
  },
  {
    name: 'habit-editor',
    path: '/habits',
    prepare: (context) => pressButton(context, 'Walk on the Corniche', 'المشي على الكورنيش'),
  },
  { name: 'habit-editor-invalid', path: '/habits/new', prepare: pressSave },
  { name: 'habit-deleted', path: '/habits/unknown' },
];

export const scenes: Scene[] = [...vehicleScenes, ...waterScenes, ...habitScenes];
