import { screen } from 'expo-router/testing-library';

import { MS_PER_DAY } from '../../../lib/calendar';
import { createBackupText, offerBackupFile } from '../../../../test/builders/backup';
import { addTask, buildTimeRule } from '../../../../test/builders/reminders';
import {
  createPlatformApp,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/render-app';

async function renderWithBackupOfTwoTasks() {
  const source = createPlatformApp();
  ['A', 'B'].forEach((title) => addTask(source, { title }));
  const app = createPlatformApp();
  offerBackupFile(app, await createBackupText(source));
  await renderApp(app, '/settings');
  await pressButton('Restore from a file');
  return app;
}

/** Fake timers run through a timeout far faster than WebCrypto works in real time. */
const CRYPTO_TIMEOUT = { timeout: 600_000, interval: 10 };

describe('backup in Settings', () => {
  it('shows the date of the last backup', async () => {
    await renderApp(createPlatformApp(), '/settings');

    await pressButton(/^Back up to a file/);
    await pressButton('Save file');

    expect(
      await screen.findByRole('button', { name: /^Back up to a file\s?Today/ }),
    ).toBeOnTheScreen();
  });

  it('hands the file to the share sheet', async () => {
    const app = createPlatformApp();
    await renderApp(app, '/settings');

    await pressButton(/^Back up to a file/);
    await pressButton('Share');

    await screen.findByText('Shared Today');
    expect(app.ports.fileSharer.shares[0].paths).toEqual([
      expect.stringMatching(/reminders-toolbox-2027-01-10\.json$/),
    ]);
  });

  it('reports a full disk', async () => {
    const app = createPlatformApp();
    app.ports.fileSystem.setFreeBytes(app.ports.fileSystem.cacheDirectory, 0);
    await renderApp(app, '/settings');

    await pressButton(/^Back up to a file/);
    await pressButton('Save file');

    expect(await screen.findByText('Couldn’t make the backup')).toBeOnTheScreen();
  });

  it('shows the contents before replacing anything', async () => {
    const app = await renderWithBackupOfTwoTasks();

    expect(await screen.findByText('2')).toBeOnTheScreen();
    expect(app.services.reminders.tasks.listRecords()).toEqual([]);
  });

  it('undoes a restore after a warning', async () => {
    const app = await renderWithBackupOfTwoTasks();
    await pressButton('Replace data');

    await pressButton(/^Undo the restore\s?Restored/);
    expect(screen.getByText(/Anything you changed since then is discarded/)).toBeOnTheScreen();
    await pressButton('Undo the restore');

    await screen.findByText('Restore undone');
    expect(app.services.reminders.tasks.listRecords()).toEqual([]);
  });

  it('confirms a restore in the language of the backup', async () => {
    const source = createPlatformApp();
    source.services.preferences.updatePreferences({ language: 'ar' });
    const app = createPlatformApp();
    offerBackupFile(app, await createBackupText(source));
    await renderApp(app, '/settings');

    await pressButton('Restore from a file');
    await pressButton('Replace data');

    expect(await screen.findByText('استُعيدت النسخة')).toBeOnTheScreen();
  });

  it('requests the notification permission after restoring an alert', async () => {
    const source = createPlatformApp();
    addTask(source, { rules: [buildTimeRule('daily', '2027-01-10T09:00')] });
    const app = createPlatformApp();
    app.ports.notificationPermission.status = 'undetermined';
    offerBackupFile(app, await createBackupText(source));
    await renderApp(app, '/settings');

    await pressButton('Restore from a file');
    await pressButton('Replace data');

    expect(await screen.findByText('Get your reminders on time')).toBeOnTheScreen();
  });

  it('offers to retry a restore that could not be written', async () => {
    const app = await renderWithBackupOfTwoTasks();
    app.ports.keyValueStore.maxWriteCount = 0;
    await pressButton('Replace data');
    await screen.findByText('Couldn’t restore the backup');
    app.ports.keyValueStore.maxWriteCount = Infinity;

    await pressButton('Retry');

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  it('reports an undo that could not be written', async () => {
    const app = await renderWithBackupOfTwoTasks();
    await pressButton('Replace data');
    await pressButton(/^Undo the restore\s?Restored/);
    app.ports.keyValueStore.maxWriteCount = 0;

    await pressButton('Undo the restore');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  it('refuses two different passwords', async () => {
    await renderApp(createPlatformApp(), '/settings');
    await pressButton(/^Back up to a file/);
    await pressControl('switch', 'Protect with a password');
    await enterText('Password', 'dhow-1448');
    await enterText('Password again', 'dhow-1484');

    await pressButton('Save file');

    expect(screen.getByText('The two passwords differ.')).toBeOnTheScreen();
  });

  it('asks again after a wrong password', async () => {
    jest.useRealTimers();
    const app = createPlatformApp();
    await app.services.backup.createBackup({ destination: 'file', password: 'dhow-1448' });
    await renderApp(app, '/settings');
    await pressButton('Restore from a file');
    await enterText('Password', 'dhow');
    await pressButton('Continue');
    await screen.findByText('That password didn’t work. Try again.', {}, CRYPTO_TIMEOUT);

    await enterText('Password', 'dhow-1448');
    await pressButton('Continue');

    expect(await screen.findByText('Replace all your data?', {}, CRYPTO_TIMEOUT)).toBeOnTheScreen();
  });

  it.each([
    [30, 0],
    [31, 1],
  ])('%i days after a backup shows %i notices', async (dayCount, expectedCount) => {
    const app = createPlatformApp();
    await createBackupText(app);
    app.ports.clock.advanceTime(dayCount * MS_PER_DAY);

    await renderApp(app, '/settings');

    expect(screen.queryAllByText('Your backup is over 30 days old')).toHaveLength(expectedCount);
  });

  it('names the cause of a refusal', async () => {
    const app = createPlatformApp();
    offerBackupFile(app, '{"format":');
    await renderApp(app, '/settings');

    await pressButton('Restore from a file');

    expect(
      await screen.findByText('The file is cut short or damaged. Your data hasn’t changed.'),
    ).toBeOnTheScreen();
  });
});
