import {
  advanceClockTo,
  createTestApp,
  listDeliveryTimes,
  pressNotification,
} from '../../../../test/builders/create-test-app';
import { addTask, buildTimeRule, selectCity } from '../../../../test/builders/reminders';

const inDoha = (dateTime) => `2027-${dateTime}+03:00`;

function createAppWithRule(rule) {
  const app = createTestApp();
  const taskId = addTask(app, { rules: [rule] });
  const getFirstOccurrence = () =>
    app.services.reminders.listTaskOccurrences(taskId, {
      nowMs: app.ports.clock.getNowMs(),
      timeZone: 'Asia/Qatar',
    })[0];
  return { app, taskId, getFirstOccurrence };
}

describe('skipOccurrence', () => {
  it('drops only the next notification', async () => {
    const { app, getFirstOccurrence } = createAppWithRule(
      buildTimeRule('daily', '2027-01-10T20:00'),
    );

    app.services.scheduling.skipOccurrence(getFirstOccurrence());
    await advanceClockTo(app, inDoha('01-11T21:00'));

    expect(listDeliveryTimes(app)).toEqual([new Date(inDoha('01-11T20:00'))]);
  });
});

describe('snoozeOccurrence with untilMs', () => {
  it('replaces a pending snooze', async () => {
    const { app, getFirstOccurrence } = createAppWithRule(
      buildTimeRule('once', '2027-01-10T16:00'),
    );
    await advanceClockTo(app, inDoha('01-10T16:00'));
    await pressNotification(app, 'snooze');

    app.services.scheduling.snoozeOccurrence(getFirstOccurrence(), {
      untilMs: Date.parse(inDoha('01-10T19:00')),
    });
    await advanceClockTo(app, inDoha('01-10T21:00'));

    expect(listDeliveryTimes(app)).toEqual([
      new Date(inDoha('01-10T16:00')),
      new Date(inDoha('01-10T19:00')),
    ]);
  });
});

describe('listOccurrenceHistory', () => {
  it('returns the newest occurrences of the given schedules', async () => {
    const { app, taskId } = createAppWithRule(buildTimeRule('daily', '2027-01-10T20:00'));
    addTask(app, { rules: [buildTimeRule('daily', '2027-01-10T19:00')] });
    await advanceClockTo(app, inDoha('01-12T20:00'));
    await pressNotification(app, 'done');
    const scheduleIds = app.services.reminders.listAlerts(taskId).map(({ id }) => id);

    const history = app.services.scheduling.listOccurrenceHistory({
      scheduleIds,
      firstDate: '2027-01-01',
      maxCount: 2,
    });

    expect(history.map(({ date, state }) => [date, state])).toEqual([
      ['2027-01-12', 'done'],
      ['2027-01-11', 'missed'],
    ]);
  });
});

describe('the Hijri adjustment', () => {
  it('moves the pending notification of a Hijri alert', async () => {
    const { app } = createAppWithRule(
      buildTimeRule('hijriMonthly', '2027-01-10T04:00', { hijriDays: [13] }),
    );
    await app.services.scheduling.reconcile();

    app.services.preferences.updatePreferences({ hijriAdjustmentDays: 1 });
    await advanceClockTo(app, inDoha('01-25T00:00'));

    expect(listDeliveryTimes(app)).toEqual([new Date(inDoha('01-20T04:00'))]);
  });
});

describe('addPrayerAlerts', () => {
  it('adds only the prayers that have no daily alert', () => {
    const app = createTestApp();
    const { reminders } = app.services;
    selectCity(app, 'qa-doha');
    reminders.addPrayerAlerts();
    reminders.deleteTask(
      reminders.tasks.listRecords().find(({ title }) => title === 'Asr prayer').id,
    );

    reminders.addPrayerAlerts();

    expect(
      reminders.tasks
        .listRecords()
        .map(({ title }) => title)
        .sort(),
    ).toEqual(['Asr prayer', 'Dhuhr prayer', 'Fajr prayer', 'Isha prayer', 'Maghrib prayer']);
  });
});
