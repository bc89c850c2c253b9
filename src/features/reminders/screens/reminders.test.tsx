import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { advanceClockTo } from '../../../../test/builders/create-test-app';
import { addTask, buildTimeRule, selectCity } from '../../../../test/builders/reminders';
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

  it('says so when storage refuses to switch a task off', async () => {
    const app = await renderWithTasks([{ title: 'Medicine' }]);
    app.ports.keyValueStore.maxWriteCount = 0;

    await pressControl('switch', 'Medicine');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Medicine' })).toBeChecked();
  });

  it('re-renders only the row of a toggled task', async () => {
    const app = await renderWithTasks([
      { title: 'First' },
      { title: 'Second', rules: [buildTimeRule('once', '2027-01-10T21:00')] },
    ]);
    // Each render of a row reads this property once, and nothing else does.
    const { setTaskEnabled } = app.services.reminders;
    const readProperty = jest.fn(() => setTaskEnabled);
    Object.defineProperty(app.services.reminders, 'setTaskEnabled', { get: readProperty });

    await pressControl('switch', 'Second');

    expect(readProperty).toHaveBeenCalledTimes(1);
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

  it('keeps a pasted title on one line', async () => {
    await renderWithTasks([], '/reminder/new');

    await enterText('Title', 'Renew\r\npassport');

    expect(screen.getByLabelText('Title').props.value).toBe('Renew passport');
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

  it('asks before the system back action discards edits', async () => {
    await renderWithTasks([], '/reminder/new');
    await enterText('Title', 'Renew passport');

    await act(async () => router.back());

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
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

  it('renames a category', async () => {
    await renderWithTasks([], '/categories');

    await pressButton(/^Home/);
    await enterText('Name', 'Villa');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Villa/ })).toBeOnTheScreen();
  });

  it('shows a failed save inside the open sheet', async () => {
    const app = await renderWithTasks([], '/categories');
    await pressButton('New category');
    await enterText('Name', 'Work');
    app.ports.keyValueStore.maxWriteCount = 0;

    await pressButton('Save');

    const sheet = within(screen.container.queryAll(({ type }) => type === 'Modal')[0]);
    expect(sheet.getByText(/Couldn’t save/)).toBeOnTheScreen();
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

describe('fuller repeats', () => {
  const listPreviewDates = () =>
    screen.getAllByRole('listitem').map((row) => within(row).getAllByText(/./)[0].children[0]);

  it('selects Sunday to Thursday with one tap', async () => {
    await openNewAlert();
    await pressControl('radio', 'Weekly');

    await pressButton('Sunday to Thursday');

    expect(listPreviewDates()).toEqual([
      'Today',
      'Tomorrow',
      'Tue 12 Jan',
      'Wed 13 Jan',
      'Thu 14 Jan',
    ]);
  });

  it('previews the last day of every second month', async () => {
    await openNewAlert();
    await pressControl('radio', 'Monthly');

    await pressButton('Increase Months between alerts');
    await pressControl('switch', 'Last day of the month');

    expect(listPreviewDates().slice(0, 3)).toEqual(['Sun 31 Jan', 'Wed 31 Mar', 'Mon 31 May']);
  });

  it('stops at the end date', async () => {
    await openNewAlert();
    await pressControl('radio', 'Daily');

    await pressButton(/^Ends/);
    await pressControl('radio', /^11 January/);

    expect(listPreviewDates()).toEqual(['Today', 'Tomorrow']);
  });

  it('starts a Hijri monthly alert on the 13th to the 15th', async () => {
    await openNewAlert();

    await pressControl('radio', 'Hijri monthly');

    expect(listPreviewDates().slice(0, 3)).toEqual(['Thu 21 Jan', 'Fri 22 Jan', 'Sat 23 Jan']);
  });

  it('skips the next occurrence', async () => {
    await renderWithTasks([{ title: 'Medicine' }]);
    await pressButton(/^Medicine/);

    await pressButton(/^Skip next/);

    expect(screen.getByText('Next: Tomorrow, 8:00 PM')).toBeOnTheScreen();
  });
});

describe('templates', () => {
  it('creates three alerts from an expiry date', async () => {
    await renderWithTasks([], '/reminder/new');
    await pressButton('Use a template');
    await pressButton(/^Renew Qatar ID/);
    await pressButton('Next year');

    await pressControl('radio', /^31 January 2028/);

    expect(screen.getByDisplayValue('Expires on 31 January 2028.')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Next: /).map(({ children }) => children[0])).toEqual([
      'Next: 2 Dec, 9:00 AM',
      'Next: 1 Jan 2028, 9:00 AM',
      'Next: 24 Jan 2028, 9:00 AM',
    ]);
  });

  it('limits the iftar preset to Ramadan', async () => {
    const app = createPlatformApp();
    selectCity(app, 'qa-doha');
    await renderApp(app, '/reminder/new');

    await pressButton('Use a template');
    await pressButton(/^Iftar/);

    expect(screen.getByText(/^Next: 8 Feb/)).toBeOnTheScreen();
  });
});

describe('a fired occurrence', () => {
  async function openOverdueTask() {
    const app = await renderWithTasks([
      { title: 'Medicine', rules: [buildTimeRule('daily', '2027-01-10T16:00')] },
    ]);
    await act(async () => selectCity(app, 'qa-doha'));
    await act(() => advanceClockTo(app, '2027-01-11T16:00+03:00'));
    await pressButton(/^Medicine/);
  }

  it.each([
    [/^For 30 min/, 'Snoozed until Today, 4:30 PM'],
    [/^After Maghrib/, 'Snoozed until Today, 5:24 PM'],
  ])('is snoozed by the choice %s', async (choice, expectedStatus) => {
    await openOverdueTask();

    await pressButton('Snooze');
    await pressButton(choice);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it('appears in the history with its state', async () => {
    await openOverdueTask();
    await pressButton('Done');

    await pressButton('History');

    expect(await screen.findByText('Done 1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it.each([
    ['اجازه', ['طلب إجازة']],
    ['garage', ['Oil change']],
    ['health', ['Medicine']],
    ['passport', []],
  ])('for "%s" lists %j', async (query, expectedTitles) => {
    const tasks = [
      { title: 'طلب إجازة' },
      { title: 'Oil change', notes: 'At the garage' },
      { title: 'Medicine', categoryId: 'health' },
    ];
    await renderWithTasks(tasks, '/reminder/search');

    await enterText('Search reminders', query);

    expect(listRowTitles()).toEqual(expectedTitles);
  });
});
