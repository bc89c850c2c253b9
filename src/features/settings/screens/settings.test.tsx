import { screen } from 'expo-router/testing-library';

import {
  createPlatformApp,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/render-app';

async function renderSettings() {
  const app = createPlatformApp();
  await renderApp(app, '/settings');
  return app;
}

describe('settings', () => {
  it('switches to Arabic and right-to-left without a restart', async () => {
    await renderSettings();

    await pressControl('radio', 'العربية');

    expect(screen.getByRole('heading', { name: 'الإعدادات' })).toHaveStyle({
      writingDirection: 'rtl',
    });
  });

  it('applies the dark theme', async () => {
    await renderSettings();

    await pressButton(/^Theme/);
    await pressControl('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F7EFE7' });
  });

  it('saves the default snooze', async () => {
    await renderSettings();

    await pressButton(/^Default snooze/);
    await pressButton('Increase Minutes');
    await pressButton('Save');

    expect(screen.getByText('15 min')).toBeOnTheScreen();
  });

  it('states the accepted snooze length', async () => {
    await renderSettings();

    await pressButton(/^Default snooze/);
    await enterText('Minutes', '61');

    expect(screen.getByText('Enter a whole number from 1 to 60.')).toBeOnTheScreen();
  });

  it('applies the Hijri adjustment to the date on the reminders tab', async () => {
    await renderSettings();
    await pressButton(/^Hijri date/);
    await pressControl('radio', /^1 day ahead/);

    await pressControl('tab', 'Reminders');

    expect(await screen.findByText(/ 3 Sha’ban 1448/)).toBeOnTheScreen();
  });

  it('pauses all reminders', async () => {
    const app = await renderSettings();

    await pressControl('switch', 'Pause all');

    expect(app.services.preferences.getValue().paused).toBe(true);
  });

  it('credits the source of the city list', async () => {
    await renderSettings();

    await pressButton('About and privacy');

    expect(await screen.findByText(/GeoNames/)).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  it('is replaced by a message, and returns on Retry with the data intact', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = createPlatformApp();
    app.services.preferences.updatePreferences({ snoozeMin: 25 });
    const getRestoredAtMs = jest
      .spyOn(app.services.backup, 'getRestoredAtMs')
      .mockImplementation(() => {
        throw new Error('render failed');
      });
    await renderApp(app, '/settings');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    getRestoredAtMs.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('25 min')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
