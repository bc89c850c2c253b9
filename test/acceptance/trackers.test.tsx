import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { advanceClockTo, pressNotification } from '../builders/create-test-app';
import {
  addCheckIns,
  addHabit,
  addServiceRecord,
  addVehicle,
  enableWaterReminders,
} from '../builders/trackers';
import { createPlatformApp, enterText, pressButton, pressControl, renderApp } from '../render-app';

/** A car at 50,000 km whose oil change is due at 55,000 km. */
async function renderVehicle(fields = {}) {
  const app = createPlatformApp();
  const vehicleId = addVehicle(app, fields);
  addServiceRecord(app, vehicleId, { cost: 320, nextDueKm: 55_000 });
  await renderApp(app, `/vehicles/${vehicleId}`);
  return { app, getVehicle: () => app.services.vehicles.vehicles.getRecord(vehicleId) };
}

async function submitOdometer(text: string) {
  await pressButton('Update odometer');
  await enterText('New reading', text);
  await pressButton('Save');
}

describe('odometer validation', () => {
  it('shows the oil change as due at 54,600 km', async () => {
    await renderVehicle();

    await submitOdometer('54,600');

    expect(screen.getByText('Due · 400 km left')).toBeOnTheScreen();
  });

  it('rejects a lower reading', async () => {
    const { getVehicle } = await renderVehicle({ odometerKm: 54_600 });

    await submitOdometer('40,000');

    expect(screen.getByText('Can’t be less than the last reading: 54,600 km')).toBeOnTheScreen();
    expect(getVehicle().odometerKm).toBe(54_600);
  });

  it('saves a jump above 10,000 km only after confirmation', async () => {
    const { getVehicle } = await renderVehicle({ odometerKm: 54_600 });

    await submitOdometer('546,000');
    expect(getVehicle().odometerKm).toBe(54_600);
    await pressButton('Yes, save it');

    expect(getVehicle().odometerKm).toBe(546_000);
  });

  it('accepts the right reading after the mistyped one is deleted', async () => {
    const { getVehicle } = await renderVehicle({ odometerKm: 546_000 });

    await pressButton('Update odometer');
    await pressButton('Delete last reading');
    await pressButton('Delete');
    await enterText('New reading', '٥٤٧٠٠');
    await pressButton('Save');

    expect(getVehicle().odometerKm).toBe(54_700);
  });

  it('keeps the typed reading when the save fails', async () => {
    const { app } = await renderVehicle();
    app.ports.keyValueStore.maxWriteCount = 0;

    await submitOdometer('51000');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('51000')).toBeOnTheScreen();
  });
});

describe('car care', () => {
  it('reports a failed deletion of the last reading in the sheet and the toast', async () => {
    const { app } = await renderVehicle({ odometerKm: 54_600 });
    await pressButton('Update odometer');
    await pressButton('Delete last reading');
    app.ports.keyValueStore.maxWriteCount = 0;

    await pressButton('Delete');

    expect(screen.getAllByText(/^Couldn’t save/, { includeHiddenElements: true })).toHaveLength(2);
  });

  it('saves a service more than 10,000 km ahead only after confirmation', async () => {
    const { getVehicle } = await renderVehicle();
    await pressButton('Add service');
    await enterText('Odometer', '70000');

    await pressButton('Save');
    expect(getVehicle().odometerKm).toBe(50_000);
    await pressButton('Yes, save it');

    expect(getVehicle().odometerKm).toBe(70_000);
  });

  it('explains a refused save when the invalid field may be off screen', async () => {
    await renderVehicle();
    await pressButton(/^Oil change.*320 QAR/);
    await enterText('Odometer', '56000');

    await pressButton('Save');

    expect(screen.getByText('Correct the marked fields, then save.')).toBeOnTheScreen();
  });

  it('shows the year of an expiry that is a year or more away', async () => {
    await renderVehicle({ registrationExpiry: '2028-02-02' });

    expect(screen.getByText('2 Feb 2028')).toBeOnTheScreen();
  });

  it('asks before discarding a typed service', async () => {
    await renderVehicle();
    await pressButton('Add service');
    await enterText('Cost', '180');

    await act(async () => router.back());

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('saves a changed lead time', async () => {
    const { getVehicle } = await renderVehicle();
    await pressButton('Edit car');

    await pressButton(/^Remind me\s?30 days before/);
    await pressControl('radio', '60 days before');
    await pressButton('Save');

    await waitFor(() => expect(getVehicle().leadDays).toBe(60));
  });

  it('lists a new car', async () => {
    await renderApp(createPlatformApp(), '/vehicles');

    await pressButton('Add car');
    await enterText('Name', 'Family Patrol');
    await enterText('Odometer', '18 240');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Family Patrol.*18,240/ })).toBeOnTheScreen();
  });

  it('adds a service to the log and its total', async () => {
    await renderVehicle();

    await pressButton('Add service');
    await enterText('Cost', '180.5');
    await pressButton('Save');

    expect(await screen.findByText('Total 500.50 QAR')).toBeOnTheScreen();
  });

  it('deletes a service from its editor', async () => {
    await renderVehicle();

    await pressButton(/^Oil change.*320 QAR/);
    await pressButton('Delete service');

    expect(await screen.findByText('No services yet')).toBeOnTheScreen();
  });

  it('renews a document for one year', async () => {
    const { getVehicle } = await renderVehicle({ registrationExpiry: '2027-02-02' });

    await pressButton(/^Registration/);
    await pressButton('Renew until 2 Feb 2028');

    expect(getVehicle().registrationExpiry).toBe('2028-02-02');
  });

  it('returns to the list after a car with unsaved edits is deleted', async () => {
    await renderVehicle();
    await pressButton('Edit car');
    await enterText('Name', 'Old car');

    await pressButton('Delete car');

    expect(await screen.findByText('No cars yet')).toBeOnTheScreen();
  });

  it('explains a link to a deleted car', async () => {
    await renderApp(createPlatformApp(), '/vehicles/unknown');

    expect(screen.getByText('This car was deleted')).toBeOnTheScreen();
  });
});

describe('water', () => {
  it('removes a quick-add amount on Undo', async () => {
    await renderApp(createPlatformApp(), '/water');

    await pressButton('Add 250 ml');
    expect(screen.getByLabelText('250 of 2,500 ml today')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(screen.getByLabelText('0 of 2,500 ml today')).toBeOnTheScreen();
  });

  it('deletes an entry from today’s log', async () => {
    const app = createPlatformApp();
    app.services.water.logWater(500);
    await renderApp(app, '/water');

    await pressButton('Delete 500 ml at 3:20 PM');

    expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
  });

  it('summarizes the last 30 days and no earlier one for screen readers', async () => {
    const app = createPlatformApp();
    app.services.water.logWater(2000, Date.parse('2026-12-11T12:00+03:00'));
    app.services.water.logWater(1800, Date.parse('2026-12-12T12:00+03:00'));
    app.services.water.logWater(1200);

    await renderApp(app, '/water');

    expect(screen.getByLabelText(/Average 100 ml, highest 1,800 ml\.$/)).toBeOnTheScreen();
  });

  it('plays the success haptic only for the entry that meets the goal', async () => {
    const app = createPlatformApp();
    app.services.water.logWater(1750);
    await renderApp(app, '/water');

    await pressButton('Add 500 ml');
    await pressButton('Add 250 ml');
    await pressButton('Add 150 ml');

    expect(app.ports.haptics.playedEffects).toEqual(['light', 'success', 'light']);
  });

  it('names the accepted range for another amount', async () => {
    await renderApp(createPlatformApp(), '/water');

    await pressButton('Other amount');
    await enterText('Amount', '2001');
    await pressButton('Add');

    expect(screen.getByText('Enter a whole number from 1 to 2,000.')).toBeOnTheScreen();
  });

  it('applies a new goal, amount and reminders from the settings', async () => {
    await renderApp(createPlatformApp(), '/water');

    await pressButton('Water settings');
    await enterText('Daily goal', '٣٠٠٠');
    await pressButton(/^Glass/);
    await enterText('Amount', '330');
    await pressButton('Done');
    await pressControl('switch', 'Remind me');
    await pressButton('Save');
    await pressButton('Add 330 ml');

    expect(screen.getByText('2,670 ml to go · next reminder 4:00 PM')).toBeOnTheScreen();
  });

  it('starts from zero at midnight while the screen is open', async () => {
    const app = createPlatformApp({ now: '2027-01-10T23:59+03:00' });
    app.services.water.logWater(500);
    await renderApp(app, '/water');

    await act(() => advanceClockTo(app, '2027-01-11T00:00+03:00'));

    expect(screen.getByLabelText('0 of 2,500 ml today')).toBeOnTheScreen();
  });

  it('saves the fasting setting only once a prayer location is chosen', async () => {
    const app = createPlatformApp();
    enableWaterReminders(app);
    await renderApp(app, '/water');

    await pressButton('Water settings');
    await pressControl('switch', /^I’m fasting/);
    expect(screen.getByText('Set your prayer location first')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await pressButton('Choose');
    await pressControl('radio', /^Doha/);
    await pressButton('Back');
    await pressButton('Save');

    expect(await screen.findByText('2,500 ml to go · next reminder 5:04 PM')).toBeOnTheScreen();
  });

  it('states the iOS limit in the settings', async () => {
    const app = createPlatformApp({ platform: 'ios' });
    enableWaterReminders(app, { intervalMinutes: 30 });

    await renderApp(app, '/water/settings');

    expect(screen.getByText('10 a day')).toBeOnTheScreen();
    expect(screen.getByText(/^On iPhone you get at most 10 a day/)).toBeOnTheScreen();
  });
});

describe('habits', () => {
  it('starts a streak with a new habit and its first check-in', async () => {
    await renderApp(createPlatformApp(), '/habits');

    await pressButton('Add habit');
    await enterText('Name', 'Walk');
    await pressButton('Save');
    await pressControl('checkbox', 'Check in: Walk');

    expect(screen.getByText('1 day in a row · best 1')).toBeOnTheScreen();
  });

  it('saves the icon, days and reminder of a new habit', async () => {
    const app = createPlatformApp();
    await renderApp(app, '/habits');
    await pressButton('Add habit');

    await enterText('Name', 'Walk');
    await pressControl('radio', 'Walking');
    await pressControl('checkbox', 'Friday');
    await pressControl('switch', 'Remind me');
    await pressButton('Save');

    await screen.findByRole('checkbox', { name: 'Check in: Walk' });
    expect(app.services.habits.listHabits()).toMatchObject([
      { icon: 'walk', days: [0, 1, 2, 3, 4, 6], reminderTime: '20:00' },
    ]);
  });

  it('shows the best streak after the current one has ended', async () => {
    const app = createPlatformApp();
    addCheckIns(app, addHabit(app), ['2027-01-06', '2027-01-07']);

    await renderApp(app, '/habits');

    expect(screen.getByText('No current streak · best 2')).toBeOnTheScreen();
  });

  it('summarizes the week for screen readers once the history is collapsed', async () => {
    const app = createPlatformApp({ now: '2027-01-06T12:00+03:00' });
    addCheckIns(app, addHabit(app), ['2027-01-06', '2027-01-08', '2027-01-09']);
    app.ports.clock.setNowMs(Date.parse('2027-01-10T12:00+03:00'));
    await renderApp(app, '/habits');

    await pressButton(/^Since 30 August/);

    expect(
      screen.getByRole('button', { name: 'Since 4 January: 3 done, 1 missed', expanded: false }),
    ).toBeOnTheScreen();
  });

  it('repairs a streak with a check-in for yesterday', async () => {
    const app = createPlatformApp();
    addCheckIns(app, addHabit(app), ['2027-01-08', '2027-01-10']);
    await renderApp(app, '/habits');

    await pressControl('radio', 'Yesterday');
    await pressControl('checkbox', 'Check in: Read');

    expect(screen.getByText('3 days in a row · best 3')).toBeOnTheScreen();
  });

  it('checks in for the new day when the screen stayed open overnight', async () => {
    const app = createPlatformApp({ now: '2027-01-14T23:50+03:00' });
    addCheckIns(app, addHabit(app), ['2027-01-14']);
    await renderApp(app, '/habits');

    await act(() => advanceClockTo(app, '2027-01-15T07:00+03:00'));
    expect(screen.getByText('0 of 1 done today')).toBeOnTheScreen();
    await pressControl('checkbox', 'Check in: Read');

    expect(app.services.habits.checkIns.listDates()).toEqual(['2027-01-14', '2027-01-15']);
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(81), 'Use at most 80 characters.'],
  ])('names the cause for the invalid habit name %#', async (name, expectedMessage) => {
    await renderApp(createPlatformApp(), '/habits/new');

    await enterText('Name', name);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('refuses a habit without days', async () => {
    const app = createPlatformApp();
    await renderApp(app, `/habits/${addHabit(app, { days: [5] })}`);

    await pressControl('checkbox', 'Friday');
    await pressButton('Save');

    expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
  });

  it('explains a link to a deleted habit', async () => {
    await renderApp(createPlatformApp(), '/habits/unknown');

    expect(screen.getByText('This habit was deleted')).toBeOnTheScreen();
  });
});

describe('the notification permission', () => {
  it.each([
    ['water', (app) => enableWaterReminders(app)],
    ['habit', (app) => addHabit(app, { reminderTime: '09:00' })],
    ['car', (app) => addVehicle(app, { insuranceExpiry: '2027-06-01' })],
  ])('is requested for the first %s reminder', async (_tracker, addSchedule) => {
    const app = createPlatformApp();
    app.ports.notificationPermission.status = 'undetermined';
    await renderApp(app, '/tools');

    await act(async () => void addSchedule(app));

    expect(await screen.findByText('Get your reminders on time')).toBeOnTheScreen();
  });
});

describe('tapping a notification', () => {
  it.each([
    ['Water', (app) => enableWaterReminders(app, { startTime: '09:00' })],
    ['Habits', (app) => addHabit(app, { reminderTime: '09:00' })],
    ['Land Cruiser', (app) => addVehicle(app, { insuranceExpiry: '2027-01-10' })],
  ])('opens the %s screen', async (expectedTitle, addSchedule) => {
    const app = createPlatformApp({ now: '2027-01-10T08:59+03:00' });
    addSchedule(app);
    await renderApp(app);

    await act(() => advanceClockTo(app, '2027-01-10T09:00+03:00'));
    await act(() => pressNotification(app, 'open'));

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('tile', () => {
  it.each([
    ['water', '0 ml', (app) => app.services.water.logWater(1500), '1,500 ml'],
    ['habits', 'Start a habit', (app) => addCheckIns(app, addHabit(app), ['2027-01-10']), '1 of 1'],
    [
      'car care',
      'Add your car',
      (app) => {
        addVehicle(app);
        addVehicle(app, { insuranceExpiry: '2027-01-09' });
      },
      'Insurance expired',
    ],
  ])('of %s follows the data', async (_name, initialText, changeData, expectedText) => {
    const app = createPlatformApp();
    await renderApp(app, '/tools');
    expect(screen.getByText(initialText)).toBeOnTheScreen();

    await act(async () => void changeData(app));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
