import { act, screen } from 'expo-router/testing-library';

import { advanceClockTo, listDeliveryTimes, pressNotification } from '../builders/create-test-app';
import { addTask, buildTimeRule } from '../builders/reminders';
import { createPlatformApp, enterText, pressButton, pressControl, renderApp } from '../render-app';

async function openNewAlert(title) {
  await pressButton('Add reminder');
  await enterText('Title', title);
  await pressButton('Add alert');
}

async function renderDueReminder() {
  const app = createPlatformApp({ now: '2027-01-10T15:20+03:00' });
  const taskId = addTask(app, {
    title: 'Call the garage',
    rules: [buildTimeRule('once', '2027-01-10T15:21')],
  });
  await renderApp(app);
  const [alert] = app.services.reminders.getTaskDraft(taskId).alerts;
  const getState = () =>
    app.services.scheduling.getOccurrence(`${alert.id}@2027-01-10T15:21`)?.state;
  return { app, getState };
}

describe('first run', () => {
  it('shows the empty state without a permission prompt', async () => {
    const app = createPlatformApp();
    app.ports.notificationPermission.status = 'undetermined';

    await renderApp(app);

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).not.toBeOnTheScreen();
    expect(app.ports.notificationPermission.dialogCount).toBe(0);
    expect(app.ports.locationPermission.dialogCount).toBe(0);
  });
});

describe('nth-weekday alert', () => {
  it('previews the first Fridays of the next five months', async () => {
    await renderApp(createPlatformApp());

    await openNewAlert('Family majlis');
    await pressControl('radio', 'Weekday of month');
    await pressControl('radio', 'Friday');

    const previewDates = screen.getAllByText(/^Fri \d/).map(({ children }) => children[0]);
    expect(previewDates).toEqual(['Fri 5 Feb', 'Fri 5 Mar', 'Fri 2 Apr', 'Fri 7 May', 'Fri 4 Jun']);
  });
});

describe('notification actions', () => {
  it('fires again 10 minutes after Snooze, with the occurrence marked snoozed', async () => {
    const { app, getState } = await renderDueReminder();

    await act(() => advanceClockTo(app, '2027-01-10T15:21+03:00'));
    await act(() => pressNotification(app, 'snooze'));
    await act(() => advanceClockTo(app, '2027-01-10T16:00+03:00'));

    expect(listDeliveryTimes(app)).toEqual([
      new Date('2027-01-10T15:21+03:00'),
      new Date('2027-01-10T15:31+03:00'),
    ]);
    expect(getState()).toBe('snoozed');
  });

  it('moves a one-time reminder to Finished on Done', async () => {
    const { app, getState } = await renderDueReminder();

    await act(() => advanceClockTo(app, '2027-01-10T15:21+03:00'));
    await act(() => pressNotification(app, 'done'));

    expect(getState()).toBe('done');
    expect(screen.getByText('Finished')).toBeOnTheScreen();
  });

  it('opens the task when its notification is tapped', async () => {
    const { app } = await renderDueReminder();

    await act(() => advanceClockTo(app, '2027-01-10T15:21+03:00'));
    await act(() => pressNotification(app, 'open'));

    expect(await screen.findByDisplayValue('Call the garage')).toBeOnTheScreen();
  });
});

describe('pause-all', () => {
  it('fires nothing during the pause and marks the occurrence missed', async () => {
    const { app, getState } = await renderDueReminder();

    await pressButton('Pause all');
    expect(screen.getByText('All reminders paused')).toBeOnTheScreen();
    await act(() => advanceClockTo(app, '2027-01-10T15:30+03:00'));
    await pressButton('Resume');
    await act(() => advanceClockTo(app, '2027-01-10T16:00+03:00'));

    expect(listDeliveryTimes(app)).toEqual([]);
    expect(getState()).toBe('missed');
  });
});

describe('prayer alert', () => {
  it('cannot be saved without a prayer location', async () => {
    await renderApp(createPlatformApp());

    await openNewAlert('Evening adhkar');
    await pressControl('radio', 'Prayer');

    expect(screen.getByText('Set your prayer location first')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('is scheduled 15 minutes before Maghrib once a city is chosen', async () => {
    const app = createPlatformApp();
    await renderApp(app);

    await openNewAlert('Evening adhkar');
    await pressControl('radio', 'Prayer');
    await pressButton('Choose');
    await pressControl('radio', /^Doha/);
    await pressButton('Back');
    await pressButton('Save');
    await screen.findByText('New reminder');
    await pressButton('Save');

    expect(await screen.findByText('4:49 PM · 15 min before Maghrib')).toBeOnTheScreen();
    expect(new Date(app.ports.notificationScheduler.getNextFireMs())).toEqual(
      new Date('2027-01-10T16:49+03:00'),
    );
  });
});
