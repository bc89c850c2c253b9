import {
  advanceClockTo,
  createTestApp,
  listDeliveryTimes,
  pressNotification,
} from '../../../../test/builders/create-test-app';
import {
  addTask,
  buildPrayerRule,
  buildTimeRule,
  replaceFirstRule,
  selectCity,
} from '../../../../test/builders/reminders';

const inDoha = (dateTime) => `${dateTime}+03:00`;
const toDohaDates = (...dateTimes) => dateTimes.map((dateTime) => new Date(inDoha(dateTime)));

function createAppWithTask(rule) {
  const app = createTestApp({ now: inDoha('2027-01-10T08:00') });
  selectCity(app, 'qa-doha');
  return { app, taskId: addTask(app, { rules: [rule] }) };
}

function getRowOccurrence({ ports: { clock }, services }) {
  return services.reminders.listTaskItems({
    nowMs: clock.getNowMs(),
    timeZone: clock.getTimeZone(),
  })[0].occurrence;
}

describe('a snooze', () => {
  it('is cancelled when the alert moves to later the same day', async () => {
    const { app, taskId } = createAppWithTask(buildTimeRule('once', '2027-01-10T17:00'));
    app.services.preferences.updatePreferences({ snoozeMin: 60 });
    await advanceClockTo(app, inDoha('2027-01-10T17:00'));
    await pressNotification(app, 'snooze');

    replaceFirstRule(app, taskId, buildTimeRule('once', '2027-01-10T17:02'));
    await advanceClockTo(app, inDoha('2027-01-10T19:00'));

    expect(listDeliveryTimes(app)).toEqual(toDohaDates('2027-01-10T17:00', '2027-01-10T17:02'));
  });

  it('is cancelled when the alert moves to the next day', async () => {
    const { app, taskId } = createAppWithTask(buildTimeRule('once', '2027-01-10T09:00'));
    await advanceClockTo(app, inDoha('2027-01-10T09:00'));
    await pressNotification(app, 'snooze');

    replaceFirstRule(app, taskId, buildTimeRule('once', '2027-01-11T09:00'));
    await advanceClockTo(app, inDoha('2027-01-12T12:00'));

    expect(listDeliveryTimes(app)).toEqual(toDohaDates('2027-01-10T09:00', '2027-01-11T09:00'));
  });

  it('survives an edit of the title', async () => {
    const { app, taskId } = createAppWithTask(buildTimeRule('once', '2027-01-10T09:00'));
    const { reminders } = app.services;
    await advanceClockTo(app, inDoha('2027-01-10T09:00'));
    await pressNotification(app, 'snooze');

    reminders.saveTask(taskId, { ...reminders.getTaskDraft(taskId), title: 'Renamed' });
    await advanceClockTo(app, inDoha('2027-01-10T12:00'));

    expect(listDeliveryTimes(app)).toEqual(toDohaDates('2027-01-10T09:00', '2027-01-10T09:10'));
  });

  it('is cancelled when the task is disabled', async () => {
    const { app, taskId } = createAppWithTask(buildTimeRule('once', '2027-01-10T09:00'));
    await advanceClockTo(app, inDoha('2027-01-10T09:00'));
    await pressNotification(app, 'snooze');

    app.services.reminders.setTaskEnabled(taskId, { enabled: false });
    app.services.reminders.setTaskEnabled(taskId, { enabled: true });
    await advanceClockTo(app, inDoha('2027-01-10T12:00'));

    expect(listDeliveryTimes(app)).toEqual(toDohaDates('2027-01-10T09:00'));
  });

  it('is cancelled when the task is deleted', async () => {
    const { app, taskId } = createAppWithTask(buildTimeRule('once', '2027-01-10T09:00'));
    await advanceClockTo(app, inDoha('2027-01-10T09:00'));
    await pressNotification(app, 'snooze');

    app.services.reminders.deleteTask(taskId);
    await advanceClockTo(app, inDoha('2027-01-10T12:00'));

    expect(listDeliveryTimes(app)).toEqual(toDohaDates('2027-01-10T09:00'));
  });

  it.each([
    [1, '09:01'],
    [60, '10:00'],
  ])('lasts a default length of %i minutes', async (snoozeMin, expectedTime) => {
    const { app } = createAppWithTask(buildTimeRule('once', '2027-01-10T09:00'));
    app.services.preferences.updatePreferences({ snoozeMin });
    await advanceClockTo(app, inDoha('2027-01-10T09:00'));

    await pressNotification(app, 'snooze');

    expect(getRowOccurrence(app).fireAtMs).toBe(Date.parse(inDoha(`2027-01-10T${expectedTime}`)));
  });

  it('is not extended when the same press is reported again', async () => {
    const { app } = createAppWithTask(buildTimeRule('once', '2027-01-10T09:00'));
    const { notificationScheduler } = app.ports;
    await advanceClockTo(app, inDoha('2027-01-10T09:00'));
    const [request] = notificationScheduler.getDisplayed();
    await pressNotification(app, 'snooze');
    await advanceClockTo(app, inDoha('2027-01-10T09:05'));

    await notificationScheduler.respondToRequest(request, 'snooze');
    await advanceClockTo(app, inDoha('2027-01-10T12:00'));

    expect(listDeliveryTimes(app)).toEqual(toDohaDates('2027-01-10T09:00', '2027-01-10T09:10'));
  });

  it('is missed when it ends during a pause', async () => {
    const { app } = createAppWithTask(buildTimeRule('once', '2027-01-10T09:00'));
    await advanceClockTo(app, inDoha('2027-01-10T09:00'));
    await pressNotification(app, 'snooze');
    const { key } = getRowOccurrence(app);

    app.services.scheduling.pauseAll();
    await advanceClockTo(app, inDoha('2027-01-10T10:00'));
    app.services.scheduling.resumeAll();

    expect(app.services.scheduling.getOccurrence(key).state).toBe('missed');
  });
});

describe('Done', () => {
  it('on an upcoming occurrence cancels only its notification', async () => {
    const { app } = createAppWithTask(buildTimeRule('daily', '2027-01-10T09:00'));

    app.services.scheduling.completeOccurrence(getRowOccurrence(app));
    await advanceClockTo(app, inDoha('2027-01-11T12:00'));

    expect(listDeliveryTimes(app)).toEqual(toDohaDates('2027-01-11T09:00'));
  });

  it('keeps the occurrence from firing again after the clock is set back', async () => {
    const { app } = createAppWithTask(buildTimeRule('once', '2027-01-10T09:00'));
    await advanceClockTo(app, inDoha('2027-01-10T09:05'));
    await pressNotification(app, 'done');

    app.ports.clock.setNowMs(Date.parse(inDoha('2027-01-10T08:30')));
    await advanceClockTo(app, inDoha('2027-01-10T12:00'));

    expect(listDeliveryTimes(app)).toEqual(toDohaDates('2027-01-10T09:00'));
  });

  it('restores the notification when undone', async () => {
    const { app } = createAppWithTask(buildTimeRule('once', '2027-01-10T09:00'));
    const undoCompletion = app.services.scheduling.completeOccurrence(getRowOccurrence(app));
    await app.services.scheduling.reconcile();

    undoCompletion();
    await advanceClockTo(app, inDoha('2027-01-10T12:00'));

    expect(listDeliveryTimes(app)).toEqual(toDohaDates('2027-01-10T09:00'));
  });
});

describe('an unhandled occurrence', () => {
  it('is overdue until the next one fires', async () => {
    const { app } = createAppWithTask(buildTimeRule('daily', '2027-01-10T09:00'));

    await advanceClockTo(app, inDoha('2027-01-12T08:59'));

    expect(getRowOccurrence(app)).toMatchObject({
      state: 'overdue',
      dueAtMs: Date.parse(inDoha('2027-01-11T09:00')),
    });
  });

  it('does not predate the creation of its alert', async () => {
    const { app } = createAppWithTask(buildTimeRule('daily', '2026-01-01T07:00'));

    await app.services.scheduling.reconcile();

    expect(getRowOccurrence(app).state).toBe('upcoming');
  });
});

describe('a month without a run', () => {
  function listRecordedStates({ services: { reminders, scheduling } }) {
    const scheduleIds = reminders.alerts.listRecords().map(({ id }) => id);
    return scheduling
      .listOccurrenceHistory({ scheduleIds, firstDate: '2027-01-01', maxCount: 100 })
      .map(({ date, state }) => `${date} ${state}`);
  }

  it('records only the latest occurrence', () => {
    const { app } = createAppWithTask(buildTimeRule('daily', '2027-01-10T09:00'));

    app.ports.clock.setNowMs(Date.parse(inDoha('2027-02-10T12:00')));

    expect(listRecordedStates(app)).toEqual(['2027-02-10 fired']);
  });

  it('records only the latest occurrence of a pause, as missed', () => {
    const { app } = createAppWithTask(buildTimeRule('daily', '2027-01-10T09:00'));
    app.services.scheduling.pauseAll();

    app.ports.clock.setNowMs(Date.parse(inDoha('2027-02-10T12:00')));
    app.services.scheduling.resumeAll();

    expect(listRecordedStates(app)).toEqual(['2027-02-10 missed']);
  });
});

describe('a pause', () => {
  it('covers the hawl reminder', async () => {
    const app = createTestApp();
    app.services.zakat.setHawl('2027-02-08');
    await app.services.scheduling.reconcile();
    const pendingCount = app.ports.notificationScheduler.getPending().length;

    app.services.scheduling.pauseAll();
    await advanceClockTo(app, inDoha('2027-02-09T00:00'));

    expect(pendingCount).toBeGreaterThan(0);
    expect(listDeliveryTimes(app)).toEqual([]);
  });
});

describe('a prayer alert', () => {
  it('fires again the same day after it is changed to a later prayer', async () => {
    const { app, taskId } = createAppWithTask(buildPrayerRule('dhuhr'));
    await advanceClockTo(app, inDoha('2027-01-10T12:00'));

    replaceFirstRule(app, taskId, buildPrayerRule('asr'));
    await advanceClockTo(app, inDoha('2027-01-10T16:00'));

    expect(listDeliveryTimes(app)).toEqual(toDohaDates('2027-01-10T11:41', '2027-01-10T14:42'));
  });

  it('does not fire twice in a day after a move to a city further west', async () => {
    const { app } = createAppWithTask(buildPrayerRule('dhuhr'));
    await advanceClockTo(app, inDoha('2027-01-10T11:45'));

    selectCity(app, 'sa-makkah');
    await advanceClockTo(app, inDoha('2027-01-10T16:00'));

    expect(listDeliveryTimes(app)).toEqual(toDohaDates('2027-01-10T11:41'));
  });
});
