import {
  advanceClockTo,
  createTestApp,
  pressNotification,
  type TestApp,
} from '../../../../test/builders/create-test-app';
import { addTask, buildTimeRule } from '../../../../test/builders/reminders';

const NOW = '2027-01-10T15:20+03:00';

function createApp(platform: 'android' | 'ios' = 'ios') {
  return createTestApp({ platform, now: NOW, timeZone: 'Asia/Qatar' });
}

function addDailyTask(app: TestApp, title: string, time: string, fields = {}) {
  return addTask(app, { title, rules: [buildTimeRule('daily', `2027-01-01T${time}`)], ...fields });
}

/** Returns what the widget shows at `instant` when the app runs now and not again. */
async function getContent({ ports, services }: TestApp, instant?: string) {
  await services.scheduling.reconcile();
  return ports.widgetUpdater.getContent(instant && Date.parse(instant));
}

async function listRowTexts(app: TestApp, instant?: string) {
  const content = await getContent(app, instant);
  return content.rows.map(({ title, timeText }) => `${title}: ${timeText}`);
}

describe('widget list', () => {
  it('shows the next five occurrences of all tasks in order', async () => {
    const app = createApp();
    addDailyTask(app, 'Medicine', '20:00');
    addDailyTask(app, 'Walk', '05:30');

    expect(await listRowTexts(app)).toEqual([
      'Medicine: 8:00 PM',
      'Walk: Tomorrow, 5:30 AM',
      'Medicine: Tomorrow, 8:00 PM',
      'Walk: 12 Jan, 5:30 AM',
      'Medicine: 12 Jan, 8:00 PM',
    ]);
  });

  it('shows only the date of a reminder that is a week or more away', async () => {
    const app = createApp();
    addTask(app, { title: 'Rent', rules: [buildTimeRule('once', '2027-01-17T09:00')] });
    addTask(app, { title: 'Passport', rules: [buildTimeRule('once', '2028-03-01T09:00')] });

    expect(await listRowTexts(app)).toEqual(['Rent: 17 Jan', 'Passport: 1 Mar 2028']);
  });

  it('gives each row the route of its task and the color of its category', async () => {
    const app = createApp();
    const taskId = addDailyTask(app, 'Medicine', '20:00', { categoryId: 'health' });

    expect((await getContent(app)).rows[0]).toMatchObject({
      route: `/reminder/${taskId}`,
      tint: 'water',
    });
  });

  it('follows a change of a category color without a reconciliation', async () => {
    const app = createApp();
    addDailyTask(app, 'Medicine', '20:00', { categoryId: 'health' });
    await app.services.scheduling.reconcile();

    app.services.reminders.saveCategory('health', { name: 'Health', color: 'habits' });

    expect(app.ports.widgetUpdater.getContent().rows[0].tint).toBe('habits');
  });

  it('omits a disabled task', async () => {
    const app = createApp();
    const taskId = addDailyTask(app, 'Medicine', '20:00');

    app.services.reminders.setTaskEnabled(taskId, false);

    expect((await getContent(app)).kind).toBe('empty');
  });

  it('omits an occurrence that was completed early', async () => {
    const app = createApp();
    addDailyTask(app, 'Medicine', '20:00');
    const { key } = (await getContent(app)).rows[0];

    app.services.scheduling.completeOccurrence({
      key,
      dueAtMs: Date.parse('2027-01-10T20:00+03:00'),
    });

    expect((await listRowTexts(app))[0]).toBe('Medicine: Tomorrow, 8:00 PM');
  });

  it('shows a snoozed reminder at the time when it fires again', async () => {
    const app = createApp();
    addTask(app, { title: 'Call', rules: [buildTimeRule('once', '2027-01-10T16:00')] });
    await advanceClockTo(app, '2027-01-10T16:00+03:00');

    await pressNotification(app, 'snooze');

    expect(await listRowTexts(app)).toEqual(['Call: 4:10 PM']);
  });

  it('is in Arabic and right-to-left when the app is', async () => {
    const app = createApp();
    addDailyTask(app, 'دواء الوالدة', '05:30');

    app.services.preferences.updatePreferences({ language: 'ar' });

    expect((await listRowTexts(app))[0]).toBe('دواء الوالدة: غدًا 5:30 ص');
    expect(app.ports.widgetUpdater.timeline).toMatchObject({ title: 'القادمة', isRtl: true });
  });

  it('shows the same Hijri date as the app', async () => {
    const app = createTestApp({ now: '2025-12-07T12:00+03:00', timeZone: 'Asia/Qatar' });
    addDailyTask(app, 'Medicine', '20:00');

    app.services.preferences.updatePreferences({ language: 'ar' });

    expect((await getContent(app)).dateText).toBe('الأحد 7 ديسمبر، 16 جمادى الآخرة');
  });

  it('takes the theme of the app', async () => {
    const app = createApp();

    app.services.preferences.updatePreferences({ theme: 'dark' });
    await app.services.scheduling.reconcile();

    expect(app.ports.widgetUpdater.timeline.theme).toBe('dark');
  });
});

describe('widget notices', () => {
  it('says that nothing is coming up without reminders', async () => {
    expect(await getContent(createApp())).toMatchObject({ headline: 'Nothing coming up' });
  });

  it('replaces the list while reminders are paused', async () => {
    const app = createApp();
    addDailyTask(app, 'Medicine', '20:00');

    app.services.scheduling.pauseAll();

    expect(await getContent(app)).toMatchObject({ headline: 'All reminders paused' });
  });
});

describe('widget timeline without the app running', () => {
  it('names the end of a timed pause', async () => {
    const app = createApp();

    app.services.scheduling.pauseUntil(Date.parse('2027-01-12T00:00+03:00'));

    expect(await getContent(app)).toMatchObject({ description: 'Until Tue 12 Jan, 12:00 AM' });
  });

  it('returns to the list when a timed pause ends', async () => {
    const app = createApp();
    addDailyTask(app, 'Medicine', '20:00');

    app.services.scheduling.pauseUntil(Date.parse('2027-01-12T00:00+03:00'));

    expect((await listRowTexts(app, '2027-01-12T00:00+03:00'))[0]).toBe('Medicine: 8:00 PM');
  });

  it('drops a reminder at its fire time and keeps five rows', async () => {
    const app = createApp();
    addDailyTask(app, 'Medicine', '20:00');

    const rowTexts = await listRowTexts(app, '2027-01-10T20:00+03:00');

    expect(rowTexts[0]).toBe('Medicine: Tomorrow, 8:00 PM');
    expect(rowTexts).toHaveLength(5);
  });

  it('changes the date and stops saying tomorrow at midnight', async () => {
    const app = createApp();
    addDailyTask(app, 'Walk', '05:30');

    const content = await getContent(app, '2027-01-11T00:00+03:00');

    expect(content.dateText).toMatch(/^Mon 11 January · 3 Sha/);
    expect(content.rows[0].timeText).toBe('5:30 AM');
  });

  it('moves past more than five reminders that share a fire time', async () => {
    const app = createApp();
    for (let index = 0; index < 7; index += 1) {
      addTask(app, { title: 'Noon', rules: [buildTimeRule('once', '2027-01-11T12:00')] });
    }
    addTask(app, { title: 'Evening', rules: [buildTimeRule('once', '2027-01-11T18:00')] });

    expect(await listRowTexts(app, '2027-01-11T12:00+03:00')).toEqual(['Evening: 6:00 PM']);
  });

  it('advances over a midnight that daylight saving skips', async () => {
    const app = createTestApp({ now: '2027-03-27T12:00+02:00', timeZone: 'Asia/Beirut' });
    addDailyTask(app, 'Walk', '05:30');

    expect((await listRowTexts(app, '2027-03-28T01:00+03:00'))[0]).toBe('Walk: 5:30 AM');
  });

  it('becomes empty after the last one-time reminder', async () => {
    const app = createApp();
    addTask(app, { rules: [buildTimeRule('once', '2027-01-12T09:00')] });

    expect((await getContent(app, '2027-01-12T09:00+03:00')).kind).toBe('empty');
  });

  it('is still correct after seven weeks with one daily reminder on iOS', async () => {
    const app = createApp();
    addDailyTask(app, 'Medicine', '20:00');

    const content = await getContent(app, '2027-02-28T12:00+03:00');

    expect(content.dateText).toMatch(/^Sun 28 February/);
    expect(content.rows[0].timeText).toBe('8:00 PM');
  });

  it.each(['android', 'ios'] as const)(
    'asks to open the app instead of showing past times when it ends on %s',
    async (platform) => {
      const app = createApp(platform);
      addDailyTask(app, 'Medicine', '20:00');

      expect((await getContent(app, '2027-06-01T12:00+03:00')).kind).toBe('outdated');
    },
  );
});

describe('widget failure', () => {
  it('does not fail the reconciliation', async () => {
    const app = createApp();
    app.ports.widgetUpdater.isFailing = true;
    addDailyTask(app, 'Medicine', '20:00');

    await app.services.scheduling.reconcile();

    expect(app.services.scheduling.deliveryStatus.getValue()).toMatchObject({
      hasSchedules: true,
      hasFailed: false,
    });
  });
});
