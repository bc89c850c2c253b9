import { advanceClockTo, createTestApp } from '../../../../test/builders/create-test-app';
import { addTask, buildTimeRule, replaceFirstRule } from '../../../../test/builders/reminders';
import { MS_PER_HOUR, toLocalTime } from '../../../lib/calendar';

const DAILY_AT_9 = buildTimeRule('daily', '2027-01-10T09:00');

/** An app at 08:00 on 10 January with one daily 09:00 task. */
async function createAppWithTask(options = {}) {
  const app = createTestApp({ now: '2027-01-10T08:00+03:00', ...options });
  const taskId = addTask(app, { rules: [DAILY_AT_9] });
  const { scheduling } = app.services;
  await scheduling.reconcile();
  return { app, taskId, scheduling, scheduler: app.ports.notificationScheduler };
}

describe('reconcile', () => {
  it.each(['android', 'ios'])(
    'schedules nothing again on %s when nothing changed',
    async (platform) => {
      const { scheduling, scheduler } = await createAppWithTask({ platform });
      const scheduleNotification = jest.spyOn(scheduler, 'scheduleNotification');

      await scheduling.reconcile();

      expect(scheduleNotification).not.toHaveBeenCalled();
    },
  );

  it('keeps a repeating trigger from one day to the next', async () => {
    const { app, scheduler } = await createAppWithTask({ platform: 'ios' });
    const scheduleNotification = jest.spyOn(scheduler, 'scheduleNotification');

    await advanceClockTo(app, '2027-01-12T12:00+03:00');

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('returns to a repeating trigger once an occurrence that was done early has passed', async () => {
    const { app, scheduling, scheduler } = await createAppWithTask({ platform: 'ios' });
    const [{ occurrenceKey: key, dueAtMs }] = scheduler.getPending();
    scheduling.completeOccurrence({ key, dueAtMs });

    await advanceClockTo(app, '2027-01-10T09:01+03:00');

    expect(scheduler.deliveries).toEqual([]);
    expect(scheduler.getPending().map(({ trigger }) => trigger.kind)).toEqual(['repeating']);
  });

  it('rewrites pending text and actions in the new language', async () => {
    const { app, scheduling, scheduler } = await createAppWithTask();

    app.services.preferences.updatePreferences({ language: 'ar' });
    await scheduling.reconcile();

    expect(scheduler.getPending()[0]).toMatchObject({
      dueTimeText: '9:00 ص',
      channelName: expect.stringMatching(/^التذكيرات، /),
      actions: { doneLabel: 'تم', snoozeLabel: 'غفوة 10 دقائق' },
    });
  });

  it('tops the requests up when the app comes to the foreground', async () => {
    const app = createTestApp({ platform: 'ios' });
    const { appLifecycle, clock, notificationScheduler: scheduler } = app.ports;
    addTask(app, { rules: [buildTimeRule('everyN', '2027-01-11T09:00', { n: 2 })] });
    await app.services.scheduling.reconcile();
    scheduler.stopProcess();
    clock.setNowMs(Date.parse('2027-02-10T12:00+03:00'));

    await new Promise<void>((resolve) => {
      app.services.scheduling.deliveryStatus.subscribe(resolve);
      appLifecycle.enterForeground();
    });

    expect(scheduler.getPending().filter(({ actions }) => actions !== null)).toHaveLength(50);
  });

  it('makes the alarms exact once the access is granted', async () => {
    const { app, scheduling, scheduler } = await createAppWithTask();
    app.ports.exactAlarmAccess.status = 'denied';
    await scheduling.reconcile();
    const wereAlarmsExact = scheduler.areAlarmsExact();

    app.ports.exactAlarmAccess.status = 'granted';
    await scheduling.reconcile();

    expect([wereAlarmsExact, scheduler.areAlarmsExact()]).toEqual([false, true]);
  });
});

describe('a request whose alarm is late', () => {
  async function createAppWithLateAlarm() {
    const context = await createAppWithTask();
    const { app, scheduling, scheduler } = context;
    app.ports.exactAlarmAccess.status = 'denied';
    scheduler.conditions.getInexactDelayMs = () => MS_PER_HOUR;
    await advanceClockTo(app, '2027-01-10T09:30+03:00');
    const isPending = () => scheduler.getPending().some(({ id }) => id.endsWith('01-10T09:00'));
    return { ...context, isPending, reconcile: scheduling.reconcile };
  }

  it('stays pending', async () => {
    const { isPending } = await createAppWithLateAlarm();

    expect(isPending()).toBe(true);
  });

  const getLateOccurrence = ({ scheduler }) => {
    const [{ occurrenceKey: key, dueAtMs }] = scheduler.getPending();
    return { key, dueAtMs };
  };
  const CHANGES = {
    Done: (context) => context.scheduling.completeOccurrence(getLateOccurrence(context)),
    Snooze: (context) => context.scheduling.snoozeOccurrence(getLateOccurrence(context)),
    'an edit of the time': ({ app, taskId }) =>
      replaceFirstRule(app, taskId, buildTimeRule('daily', '2027-01-10T07:00')),
    'disabling its task': ({ app, taskId }) =>
      app.services.reminders.setTaskEnabled(taskId, { enabled: false }),
    'deleting its task': ({ app, taskId }) => app.services.reminders.deleteTask(taskId),
    'a pause': ({ scheduling }) => scheduling.pauseAll(),
  };

  it.each(Object.keys(CHANGES))('is cancelled by %s', async (changeName) => {
    const context = await createAppWithLateAlarm();

    CHANGES[changeName](context);
    await context.reconcile();

    expect(context.isPending()).toBe(false);
  });

  it.each([
    ['2027-01-11T09:00', true],
    ['2027-01-11T09:01', false],
  ])('is kept for 24 hours: at %s, pending is %s', async (now, isExpected) => {
    const { app, scheduling, scheduler } = await createAppWithTask();
    scheduler.forceStop();

    app.ports.clock.setNowMs(Date.parse(`${now}+03:00`));
    await scheduling.reconcile();

    expect(scheduler.getPending().some(({ id }) => id.endsWith('01-10T09:00'))).toBe(isExpected);
  });
});

describe('displayed notifications on Android', () => {
  it('keep only the newest of each alert', async () => {
    const { app, scheduler } = await createAppWithTask();

    await advanceClockTo(app, '2027-01-12T12:00+03:00');

    expect(scheduler.getDisplayed().map(({ dueAtMs }) => new Date(dueAtMs))).toEqual([
      new Date('2027-01-12T09:00+03:00'),
    ]);
  });

  it('keep only the newest 24', async () => {
    const { app, scheduler } = await createAppWithTask();
    for (let index = 1; index < 30; index += 1) {
      addTask(app, { rules: [buildTimeRule('once', `2027-01-10T${toLocalTime(540 + index)}`)] });
    }

    await advanceClockTo(app, '2027-01-10T12:00+03:00');

    expect(scheduler.getDisplayed()).toHaveLength(24);
    expect(scheduler.getDisplayed()[0].dueTimeText).toBe('9:06 AM');
  });
});

describe('a failure', () => {
  it('of one request leaves the others scheduled, and is reported', async () => {
    const { app, scheduling, scheduler } = await createAppWithTask();
    jest.spyOn(scheduler, 'scheduleNotification').mockRejectedValueOnce(new Error('rejected'));

    addTask(app, { title: 'New', rules: [DAILY_AT_9] });
    await scheduling.reconcile();

    expect(scheduler.getPending()).toHaveLength(49);
    expect(scheduling.deliveryStatus.getValue().hasFailed).toBe(true);
  });

  it('of storage does not stop the notifications', async () => {
    const { app, scheduling, scheduler } = await createAppWithTask();
    app.ports.keyValueStore.maxWriteCount = 0;

    await advanceClockTo(app, '2027-03-10T12:00+03:00');

    expect(scheduler.deliveries).toHaveLength(60);
    expect(scheduling.deliveryStatus.getValue().hasFailed).toBe(true);
  });

  it('of storage in a listener does not fail the save that triggered it', async () => {
    const { app, taskId } = await createAppWithTask();
    const { keyValueStore } = app.ports;
    keyValueStore.maxWriteCount = keyValueStore.writeCount + 1;

    const disableTask = () => app.services.reminders.setTaskEnabled(taskId, { enabled: false });

    expect(disableTask).not.toThrow();
  });

  it('of afterReconcile neither rejects nor is reported', async () => {
    const { app, scheduling } = await createAppWithTask();
    scheduling.startScheduling({
      sources: [app.services.reminders.notificationSource],
      afterReconcile: () => Promise.reject(new Error('widget update failed')),
    });

    await scheduling.reconcile();

    expect(scheduling.deliveryStatus.getValue().hasFailed).toBe(false);
  });
});
