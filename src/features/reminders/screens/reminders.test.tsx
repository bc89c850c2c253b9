import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceClockTo } from '../../../../test/builders/create-test-app';
import { addTask, buildTimeRule } from '../../../../test/builders/reminders';
import {
  advanceTimers,
  createPlatformApp,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/render-app';

const DAILY_AT_EIGHT = buildTimeRule('daily', '2027-01-10T20:00');

async function renderWithTasks(tasks, route?) {
  const app = createPlatformApp();
  tasks.forEach((fields) => addTask(app, { rules: [DAILY_AT_EIGHT], ...fields }));
  await renderApp(app, route);
  return app;
}

async function openNewAlert() {
  const app = await renderWithTasks([], '/reminder/new');
  await pressButton('Add alert');
  return app;
}

const listRowTitles = () =>
  screen
    .queryAllByRole('switch')
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

describe('reminders list', () => {
  it('sorts tasks by their next fire time', async () => {
    await renderWithTasks([
      { title: 'Next month', rules: [buildTimeRule('once', '2027-02-05T09:00')] },
      { title: 'Tonight' },
      { title: 'Tomorrow morning', rules: [buildTimeRule('daily', '2027-01-01T09:00')] },
    ]);

    expect(listRowTitles()).toEqual(['Tonight', 'Tomorrow morning', 'Next month']);
  });

  it('filters by category', async () => {
    await renderWithTasks([
      { title: 'Medicine', categoryId: 'health' },
      { title: 'Bill', categoryId: 'home' },
    ]);

    await pressControl('radio', 'Health');

    expect(listRowTitles()).toEqual(['Medicine']);
  });

  it('cancels the notifications of a task that is switched off', async () => {
    const app = await renderWithTasks([{ title: 'Medicine' }]);

    await pressControl('switch', 'Medicine');
    await act(app.services.scheduling.reconcile);

    expect(screen.getByText('Off · Daily')).toBeOnTheScreen();
    expect(app.ports.notificationScheduler.getPending()).toEqual([]);
  });

  it('re-renders only the row of a toggled task', async () => {
    const app = await renderWithTasks([
      { title: 'First' },
      { title: 'Second', rules: [buildTimeRule('once', '2027-01-10T21:00')] },
    ]);
    const formatInstantTime = jest.spyOn(
      app.services.localizer.getFormatter(),
      'formatInstantTime',
    );
    await pressControl('switch', 'Second');
    formatInstantTime.mockClear();

    await pressControl('switch', 'Second');

    expect(new Set(formatInstantTime.mock.calls.flat())).toEqual(
      new Set([Date.parse('2027-01-10T21:00+03:00')]),
    );
  });

  it('returns a task to Overdue when its Done is undone', async () => {
    const app = await renderWithTasks([{ title: 'Medicine' }]);
    await act(() => advanceClockTo(app, '2027-01-10T21:00+03:00'));
    await pressControl('checkbox', 'Mark as done: Medicine');
    await advanceTimers(600);
    expect(screen.queryByText('Overdue')).not.toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  it('opens the system settings from the banner for denied notifications', async () => {
    const app = await renderWithTasks([{}]);
    app.ports.notificationPermission.status = 'denied';
    await act(async () => app.ports.appLifecycle.enterForeground());

    await pressButton('Open settings');

    expect(app.ports.notificationPermission.openSettingsCount).toBe(1);
  });

  it('starts in Arabic on an Arabic phone', async () => {
    await renderApp(createPlatformApp({ languageCodes: ['fr', 'ar', 'en'] }));

    expect(screen.getByText('لا تذكيرات بعد')).toHaveStyle({ writingDirection: 'rtl' });
  });
});

describe('task editor', () => {
  it('requires a title', async () => {
    await renderWithTasks([], '/reminder/new');

    await enterText('Title', '   ');
    await pressButton('Save');

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  });

  it('saves a task whose notification permission is then refused', async () => {
    const app = createPlatformApp();
    Object.assign(app.ports.notificationPermission, {
      status: 'undetermined',
      dialogResult: 'denied',
    });
    await renderApp(app, '/reminder/new?template=medicine');

    await pressButton('Save');
    await pressButton('Continue');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['Take medicine']);
  });

  it('keeps the input when storage refuses the write', async () => {
    const app = await renderWithTasks([], '/reminder/new');
    await enterText('Title', 'Renew passport');
    app.ports.keyValueStore.maxWriteCount = 0;

    await pressButton('Save');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Renew passport')).toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', 'New reminder'],
    ['Discard', 'No reminders yet'],
  ])('asks before closing with edits, and follows "%s"', async (choice, expectedHeading) => {
    await renderWithTasks([], '/reminder/new');
    await enterText('Title', 'Renew passport');

    await pressButton('Close');
    await pressButton(choice);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('restores a deleted task with its alert on Undo', async () => {
    await renderWithTasks([{ title: 'Medicine' }]);
    await pressButton(/^Medicine/);
    await pressButton('Delete reminder');
    await screen.findByText('No reminders yet');

    await pressButton('Undo');

    expect(await screen.findByText('8:00 PM · Daily')).toBeOnTheScreen();
  });

  it('refuses a one-time alert that passed while the editor was open', async () => {
    const app = await openNewAlert();
    await pressButton('Save');
    await enterText('Title', 'Call the garage');
    await act(() => advanceClockTo(app, '2027-01-10T16:01+03:00'));

    await pressButton('Save');

    expect(await screen.findByText(/An alert’s time has passed/)).toBeOnTheScreen();
  });

  it('explains a link to a deleted task', async () => {
    await renderWithTasks([], '/reminder/unknown');

    expect(screen.getByText('This reminder was deleted')).toBeOnTheScreen();
  });
});

describe('alert editor', () => {
  it('rejects a one-time alert in the past', async () => {
    await openNewAlert();

    await pressButton(/^Date/);
    await pressControl('radio', '9 January 2027 · 1 Sha’ban');

    expect(screen.getByText('Choose a date and time in the future.')).toBeOnTheScreen();
  });

  it('states the accepted interval', async () => {
    await openNewAlert();
    await pressControl('radio', 'Every few days');

    await enterText('Days between alerts', '٤٠٠');

    expect(screen.getByText('Enter a whole number from 1 to 365.')).toBeOnTheScreen();
  });

  it('adds an alert at the picked time', async () => {
    await openNewAlert();
    await pressControl('radio', 'Daily');

    await pressButton(/^Time/);
    await enterText('HH:mm', '06:30');
    await pressButton('Done');
    await pressButton('Save');

    expect(await screen.findByText('Daily at 6:30 AM')).toBeOnTheScreen();
  });
});

describe('categories', () => {
  const listCategoryIds = (app) => app.services.reminders.listCategories().map(({ id }) => id);

  it('creates a category', async () => {
    await renderWithTasks([], '/categories');

    await pressButton('New category');
    await enterText('Name', 'Work');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Work/ })).toBeOnTheScreen();
  });

  it('refuses the name of another category', async () => {
    await renderWithTasks([], '/categories');

    await pressButton(/^Home/);
    await enterText('Name', 'health ');
    await pressButton('Save');

    expect(screen.getByText('Another category has this name.')).toBeOnTheScreen();
  });

  it('keeps a built-in name translatable after a recolor', async () => {
    const app = await renderWithTasks([], '/categories');
    await pressButton(/^Home/);
    await pressControl('radio', 'Pink');
    await pressButton('Save');

    await act(async () => app.services.preferences.updatePreferences({ language: 'ar' }));

    expect(screen.getByText('المنزل')).toBeOnTheScreen();
  });

  it('moves the tasks of a deleted category to General', async () => {
    await renderWithTasks([{ categoryId: 'home' }], '/categories');

    await pressButton(/^Home/);
    await pressButton('Delete category');

    expect(screen.getByRole('button', { name: /^General\s?1/ })).toBeOnTheScreen();
  });

  it('reorders through the screen reader action', async () => {
    const app = await renderWithTasks([], '/categories');

    await fireEvent(screen.getByRole('button', { name: /^Home/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(listCategoryIds(app)).toEqual(['worship', 'home', 'health', 'family', 'general']);
  });
});
