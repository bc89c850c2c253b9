import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { advanceClockTo, pressNotification } from '../../../../test/builders/create-test-app';
import { addTask, buildTimeRule } from '../../../../test/builders/reminders';
import { createPlatformApp, enterText, renderApp } from '../../../../test/render-app';

async function createAppWithNotification() {
  const app = createPlatformApp();
  const rules = [buildTimeRule('daily', '2027-01-10T16:00')];
  const taskId = addTask(app, { title: 'Medicine', rules });
  await advanceClockTo(app, '2027-01-10T16:01+03:00');
  return { app, taskId };
}

describe('a tapped notification', () => {
  it('opens its task above the list when the tap started the app', async () => {
    const { app } = await createAppWithNotification();
    await pressNotification(app, 'open');

    await renderApp(app);

    expect(await screen.findByDisplayValue('Medicine')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(true);
  });

  it('opens no second editor for a task that is being edited', async () => {
    const { app, taskId } = await createAppWithNotification();
    await renderApp(app, `/reminder/${taskId}`);
    await enterText('Title', 'Edited');

    await act(() => pressNotification(app, 'open'));

    expect(screen.getByDisplayValue('Edited')).toBeOnTheScreen();
  });

  it('keeps the unsaved edits of another task', async () => {
    const { app } = await createAppWithNotification();
    await renderApp(app, `/reminder/${addTask(app, {})}`);
    await enterText('Title', 'Edited');

    await act(() => pressNotification(app, 'open'));
    await screen.findByDisplayValue('Medicine');
    await act(async () => router.back());

    expect(await screen.findByDisplayValue('Edited')).toBeOnTheScreen();
  });
});
