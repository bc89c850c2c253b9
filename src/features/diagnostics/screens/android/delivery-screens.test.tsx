import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createFakeViewPorts } from '../../../../../dev/fakes/create-fake-view-ports';
import { advanceClockTo, createTestApp } from '../../../../../test/builders/create-test-app';
import { addTask, buildTimeRule } from '../../../../../test/builders/reminders';
import { pressButton, pressControl, renderApp } from '../../../../../test/render-app';
import { AppProviders } from '../../../../bootstrap/app-providers';
import { AlertScreen } from '../../../scheduling/screens/alert-screen';

const DAILY_AT_20 = buildTimeRule('daily', '2027-01-10T20:00');

async function returnFromSettings(app) {
  await act(async () => {
    app.ports.appLifecycle.enterForeground();
    await app.services.scheduling.reconcile();
  });
}

describe('Reminder health', () => {
  it('is reached from a Settings row that counts the problems', async () => {
    const app = createTestApp();
    app.ports.batteryExemption.status = 'denied';
    app.ports.hibernationExemption.status = 'denied';
    await renderApp(app, '/settings');

    await pressButton(/2 things could delay your alerts/);

    expect(await screen.findByText('2 things need attention')).toBeOnTheScreen();
  });

  it.each([
    ['notificationPermission', 'Allow · Notifications'],
    ['exactAlarmAccess', 'Allow · Exact timing'],
    ['importantAlertAccess', 'Allow · Full-screen alerts'],
    ['batteryExemption', 'Fix · Battery restrictions'],
    ['hibernationExemption', 'Fix · Pause when unused'],
  ])('opens the settings page of %s', async (portName, buttonName) => {
    const app = createTestApp();
    app.ports[portName].status = 'denied';
    await renderApp(app, '/reminder-health');

    await pressButton(buttonName);

    expect(app.ports[portName].openSettingsCount).toBe(1);
  });

  it('clears a problem on return from the settings', async () => {
    const app = createTestApp();
    app.ports.batteryExemption.status = 'denied';
    await renderApp(app, '/reminder-health');
    await screen.findByText('1 thing needs attention');

    app.ports.batteryExemption.status = 'granted';
    await returnFromSettings(app);

    expect(await screen.findByText('Everything is working')).toBeOnTheScreen();
  });

  it('omits the Android checks on iOS', async () => {
    await renderApp(createTestApp({ platform: 'ios' }), '/reminder-health');

    expect(await screen.findByText('Time-sensitive alerts')).toBeOnTheScreen();
    expect(screen.queryByText(/Battery|Exact|unused|Full-screen/)).not.toBeOnTheScreen();
  });

  it('reports the Scheduled Summary on iOS', async () => {
    const app = createTestApp({ platform: 'ios' });
    app.ports.immediateDelivery.status = 'denied';

    await renderApp(app, '/reminder-health');

    expect(await screen.findByText('Alerts wait for the Scheduled Summary')).toBeOnTheScreen();
  });

  it('shows the next alert and how far alerts are scheduled', async () => {
    const app = createTestApp();
    addTask(app, { rules: [DAILY_AT_20] });

    await renderApp(app, '/reminder-health');

    expect(await screen.findByText('Today, 8:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('Mon 1 Mar, 8:00 PM')).toBeOnTheScreen();
  });

  it('delivers a test reminder after 10 seconds', async () => {
    const app = createTestApp();
    await renderApp(app, '/reminder-health');
    await screen.findByText('Everything is working');

    await pressButton('Send a test reminder');
    await act(() => advanceClockTo(app, '2027-01-10T15:21+03:00'));

    expect(app.ports.notificationScheduler.deliveries).toMatchObject([
      {
        request: { content: { title: 'Test reminder' } },
        deliveredAtMs: Date.parse('2027-01-10T15:20:10+03:00'),
      },
    ]);
  });
});

describe('delivery warnings', () => {
  it('link to the exact alarm settings once an alert is saved without that access', async () => {
    const app = createTestApp();
    app.ports.exactAlarmAccess.status = 'denied';
    await renderApp(app, '/reminder/new?template=medicine');

    await pressButton('Save');
    await screen.findByText('Alerts may be late');
    await pressButton('Allow');

    expect(app.ports.notificationScheduler.getPending()).not.toEqual([]);
    expect(app.ports.exactAlarmAccess.openSettingsCount).toBe(1);
  });

  it('appear when the first reconciliation cannot list the pending requests', async () => {
    const app = createTestApp();
    jest
      .spyOn(app.ports.notificationScheduler, 'listPending')
      .mockRejectedValue(new Error('failed'));
    addTask(app, { rules: [DAILY_AT_20] });

    await renderApp(app);

    expect(await screen.findByText('Some alerts aren’t scheduled')).toBeOnTheScreen();
  });

  it('say in the editor that a full-screen reminder will be a notification', async () => {
    const app = createTestApp();
    app.ports.importantAlertAccess.status = 'denied';
    await renderApp(app, '/reminder/new');
    expect(screen.queryByText('Full-screen alerts are off')).not.toBeOnTheScreen();

    await pressControl('radio', 'Full-screen');

    expect(screen.getByText('Full-screen alerts are off')).toBeOnTheScreen();
  });
});

describe('a pause that cannot be saved', () => {
  it.each([
    ['/', 'Resume'],
    ['/reminder-health', 'Resume · All reminders paused'],
  ])('is reported on %s', async (route, buttonName) => {
    const app = createTestApp();
    app.services.scheduling.pauseAll();
    await renderApp(app, route);
    app.ports.keyValueStore.maxWriteCount = 0;

    await pressButton(buttonName);

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  });
});

describe('a blocked notification channel', () => {
  function createAppWithBlockedOud(taskFields) {
    const app = createTestApp();
    app.ports.notificationChannels.blockedIds.add('oud-vibrate-normal');
    addTask(app, { rules: [DAILY_AT_20], ...taskFields });
    return app;
  }

  it.each([
    ['/', 'Allow'],
    ['/reminder-health', 'Allow · Notification categories'],
  ])('links from %s to its settings page', async (route, buttonName) => {
    const app = createAppWithBlockedOud({ tone: 'oud' });
    await renderApp(app, route);

    await pressButton(buttonName);

    expect(app.ports.notificationChannels.openedIds).toEqual(['oud-vibrate-normal']);
  });

  it('is reported for a reminder beyond the budget', async () => {
    const app = createAppWithBlockedOud({ tone: 'pearl' });
    addTask(app, { tone: 'oud', rules: [buildTimeRule('daily', '2027-06-01T09:00')] });

    await renderApp(app);

    expect(await screen.findByText('Some reminders are blocked')).toBeOnTheScreen();
  });

  it('is not reported while no reminder uses it', async () => {
    await renderApp(createAppWithBlockedOud({ tone: 'pearl' }), '/reminder-health');

    expect(await screen.findByText('Everything is working')).toBeOnTheScreen();
  });
});

describe('the Alert screen', () => {
  /** Opens the screen at 20:05, over one full-screen task per title, each due at its time. */
  async function renderAlert(timesByTitle: Record<string, string>) {
    const app = createTestApp();
    for (const [title, time] of Object.entries(timesByTitle)) {
      addTask(app, {
        title,
        important: true,
        rules: [buildTimeRule('once', `2027-01-10T${time}`)],
      });
    }
    await advanceClockTo(app, '2027-01-10T20:05+03:00');
    app.ports.alertWindow.isOpen.setValue(true);
    await render(
      <AppProviders
        ports={{ ...app.ports, ...createFakeViewPorts(app.ports) }}
        services={app.services}
      >
        <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
          <AlertScreen />
        </SafeAreaInsetsContext>
      </AppProviders>,
    );
    return app;
  }

  async function pressAlertButton(app, name: string) {
    await pressButton(name);
    await act(() => app.services.scheduling.reconcile());
  }

  it('shows the newest reminder with its due time', async () => {
    await renderAlert({ Earlier: '18:00', Medicine: '20:00' });

    expect(await screen.findByRole('heading', { name: 'Medicine' })).toBeOnTheScreen();
    expect(screen.getByText('8:00')).toBeOnTheScreen();
  });

  it('dismisses the notification and closes on Done, without showing an earlier one', async () => {
    const app = await renderAlert({ Earlier: '18:00', Medicine: '20:00' });

    await pressAlertButton(app, 'Done');

    expect(app.ports.notificationScheduler.getDisplayed()).toMatchObject([
      { content: { title: 'Earlier' } },
    ]);
    expect(app.ports.alertWindow.isOpen.getValue()).toBe(false);
  });

  it('fires again 10 minutes after Snooze', async () => {
    const app = await renderAlert({ Medicine: '20:00' });

    await pressAlertButton(app, 'Snooze 10 min');

    expect(app.ports.notificationScheduler.getNextFireMs()).toBe(
      Date.parse('2027-01-10T20:15+03:00'),
    );
  });

  it('stays open for another reminder of the same minute', async () => {
    const app = await renderAlert({ Medicine: '20:00', Injection: '20:00' });

    await pressAlertButton(app, 'Done');

    const [{ content }] = app.ports.notificationScheduler.getDisplayed();
    expect(screen.getByRole('heading', { name: content.title })).toBeOnTheScreen();
    expect(app.ports.alertWindow.isOpen.getValue()).toBe(true);
  });

  it('says so when Done cannot be saved', async () => {
    const app = await renderAlert({ Medicine: '20:00' });
    app.ports.keyValueStore.maxWriteCount = 0;

    await pressAlertButton(app, 'Done');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  });
});
