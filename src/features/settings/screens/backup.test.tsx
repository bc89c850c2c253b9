import { screen } from 'expo-router/testing-library';

import { createBackupText, offerBackupFile } from '../../../../test/builders/backup';
import { addTask } from '../../../../test/builders/reminders';
import { createPlatformApp, pressButton, renderApp } from '../../../../test/render-app';

async function renderWithBackupOfTwoTasks() {
  const source = createPlatformApp();
  ['A', 'B'].forEach((title) => addTask(source, { title }));
  const app = createPlatformApp();
  offerBackupFile(app, await createBackupText(source));
  await renderApp(app, '/settings');
  await pressButton('Restore from a file');
  return app;
}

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
