import { screen } from 'expo-router/testing-library';

import { createPlatformApp, pressButton, renderApp } from '../../../../test/render-app';

function createApp({ hasRestrictedTools }) {
  const app = createPlatformApp();
  app.services.installedApps.hasRestrictedTools = hasRestrictedTools;
  return app;
}

describe('tools', () => {
  it('opens a tool from its tile', async () => {
    await renderApp(createApp({ hasRestrictedTools: false }), '/tools');

    await pressButton(/^Water/);

    expect(await screen.findByRole('heading', { name: 'Water' })).toBeOnTheScreen();
  });

  it.each([
    [true, 16],
    [false, 12],
  ])('with hasRestrictedTools %s shows %i tiles', async (hasRestrictedTools, expectedCount) => {
    await renderApp(createApp({ hasRestrictedTools }), '/tools');

    expect(screen.getAllByRole('button')).toHaveLength(expectedCount);
  });

  it.each([
    '/files',
    '/files/browse?path=/storage',
    '/cleaner',
    '/apk-extractor',
    '/app-permissions',
  ])('opens the reminders in place of %s when the tool is unavailable', async (route) => {
    await renderApp(createApp({ hasRestrictedTools: false }), route);

    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
  });
});
