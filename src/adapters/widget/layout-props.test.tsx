import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { addTask, buildTimeRule } from '../../../test/builders/reminders';
import { createPlatformApp, renderApp } from '../../../test/render-app';
import { toLayoutContent } from './layout-props';

describe('the URL of a widget row', () => {
  it('starts the app on its task, above the list', async () => {
    const app = createPlatformApp();
    addTask(app, { title: 'Medicine', rules: [buildTimeRule('daily', '2027-01-11T09:00')] });
    await app.services.scheduling.reconcile();
    const [{ url }] = toLayoutContent(app.ports.widgetUpdater.getContent(), 'system').rows;

    await renderApp(app, url);

    expect(await screen.findByDisplayValue('Medicine')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(true);
  });
});
