import { screen } from 'expo-router/testing-library';

import { createBackupText, restoreBackupFile } from '../../../../test/builders/backup';
import { createTestApp, type TestApp } from '../../../../test/builders/create-test-app';
import { addTask, buildTimeRule } from '../../../../test/builders/reminders';
import { addHabit, addVehicle, enableWaterReminders } from '../../../../test/builders/trackers';
import { createPlatformApp, pressButton, renderApp } from '../../../../test/render-app';

const addDailyTask = (app: TestApp) =>
  addTask(app, { rules: [buildTimeRule('daily', '2027-01-11T09:00')] });

const FIRST_USES: Record<string, (app: TestApp) => unknown> = {
  'an alert': addDailyTask,
  'a water reminder': (app) => enableWaterReminders(app),
  'a habit reminder': (app) => addHabit(app, { reminderTime: '21:00' }),
  'a vehicle document': (app) => addVehicle(app, { insuranceExpiry: '2027-06-15' }),
  'a restore': async (app) => {
    const source = createTestApp();
    addDailyTask(source);
    await restoreBackupFile(app, await createBackupText(source));
  },
};

async function renderAppWithRecords(addRecords: (app: TestApp) => unknown) {
  const app = createPlatformApp();
  app.ports.notificationPermission.status = 'undetermined';
  await addRecords(app);
  await renderApp(app);
  return app;
}

describe('the notification permission', () => {
  beforeEach(() => jest.useRealTimers());

  it.each(Object.keys(FIRST_USES))('is requested after %s', async (triggerName) => {
    const { ports } = await renderAppWithRecords(FIRST_USES[triggerName]);

    await pressButton('Continue');

    expect(ports.notificationPermission.dialogCount).toBe(1);
  });

  it('is not requested for records without a reminder', async () => {
    await renderAppWithRecords((app) => [addTask(app, {}), addHabit(app), addVehicle(app)]);

    expect(screen.queryByText('Get your reminders on time')).not.toBeOnTheScreen();
  });
});
