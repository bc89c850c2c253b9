import { act, screen } from 'expo-router/testing-library';

import { addTask, buildTimeRule } from '../../../../test/builders/reminders';
import {
  createPlatformApp,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/render-app';
import { isFollowUp } from '../../../lib/notifications/request';

const NOW = '2027-01-10T15:20:30+03:00';
const DAILY_AT_16 = buildTimeRule('daily', '2027-01-10T16:00');

async function getNextFireDate({ ports, services }) {
  await act(() => services.scheduling.reconcile());
  const nextFireMs = ports.notificationScheduler.getNextFireMs();
  return nextFireMs && new Date(nextFireMs);
}

describe('a timed pause', () => {
  async function renderPausedApp({ route = '/', endMs = null } = {}) {
    const app = createPlatformApp({ now: NOW });
    addTask(app, { rules: [DAILY_AT_16] });
    app.services.scheduling.pauseUntil(endMs);
    await renderApp(app, route);
    return app;
  }

  it.each([
    [/In 1 hour/, 'Resumes: Today, 4:20 PM'],
    [/^Tomorrow/, 'Resumes: Tomorrow, 12:00 AM'],
  ])('is set from the banner with %s', async (choice, expectedMessage) => {
    await renderPausedApp();

    await pressButton('Set an end');
    await pressButton(choice);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('resumes on a date that is picked in Settings', async () => {
    const app = await renderPausedApp({ route: '/settings' });

    await pressButton(/Resumes/);
    await pressButton('On a date');
    await pressControl('radio', /^17 January/);

    expect(await getNextFireDate(app)).toEqual(new Date('2027-01-17T16:00+03:00'));
  });

  it('can lose its end again', async () => {
    const app = await renderPausedApp({ endMs: Date.parse('2027-01-12T00:00+03:00') });

    await pressButton('Change');
    await pressButton('When I choose');

    expect(await getNextFireDate(app)).toBeNull();
  });

  it('leaves the open list at its end', async () => {
    const endMs = Date.parse('2027-01-10T16:20+03:00');
    const app = await renderPausedApp({ endMs });

    await act(async () => app.ports.clock.setNowMs(endMs));

    expect(screen.queryByText('All reminders paused')).not.toBeOnTheScreen();
  });
});

describe('Repeat until done', () => {
  async function saveChoice(initialFollowUpMin: number | null, choice: RegExp) {
    const app = createPlatformApp({ now: NOW });
    const taskId = addTask(app, { rules: [DAILY_AT_16], followUpMin: initialFollowUpMin });
    await renderApp(app, `/reminder/${taskId}`);
    await pressButton(/Repeat until done/);
    await pressControl('radio', choice);
    await pressButton('Save');
    await act(() => app.services.scheduling.reconcile());
    return app.ports.notificationScheduler.getPending().filter(isFollowUp);
  }

  it('schedules a follow-up at the chosen interval', async () => {
    const [firstFollowUp] = await saveChoice(null, /Every 5 min/);

    expect(firstFollowUp.trigger.instantMs).toBe(Date.parse('2027-01-10T16:05+03:00'));
  });

  it('can be turned off', async () => {
    expect(await saveChoice(5, /Off/)).toEqual([]);
  });
});
