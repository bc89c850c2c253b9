import { createBackupText, restoreBackupFile } from '../builders/backup';
import { advanceClockTo, createTestApp, pressNotification } from '../builders/create-test-app';
import { addTask, buildTimeRule } from '../builders/reminders';
import { createSimulatedPhone } from './simulated-phone';

const DAILY_AT_9 = buildTimeRule('daily', '2027-01-12T09:00');

/** `dayAndTime` is `DDTHH:mm` in January 2027, in Doha. */
const toInstant = (dayAndTime: string) => `2027-01-${dayAndTime}+03:00`;
const toMs = (dayAndTime: string) => Date.parse(toInstant(dayAndTime));
const toDates = (...dayAndTimes: string[]) => dayAndTimes.map((text) => new Date(toMs(text)));

function listStates({ services: { reminders, scheduling } }) {
  const scheduleIds = reminders.alerts.listRecords().map(({ id }) => id);
  return scheduling
    .listOccurrenceHistory({ scheduleIds, firstDate: '2027-01-01', maxCount: 10 })
    .map(({ date, state }) => `${date} ${state}`);
}

describe.each(['android', 'ios'] as const)('a timed pause on %s', (platform) => {
  async function createPhone() {
    const phone = createSimulatedPhone({ platform, now: toInstant('12T07:00') });
    addTask(phone, { rules: [DAILY_AT_9] });
    await phone.services.scheduling.reconcile();
    return phone;
  }

  async function createPausedPhone(end: string) {
    const phone = await createPhone();
    phone.services.scheduling.pauseUntil(toMs(end));
    await phone.closeApp();
    return phone;
  }

  it('resumes with the app closed and no background run', async () => {
    const phone = await createPausedPhone('14T00:00');
    phone.scheduler.background.startProcess = () => {};

    await phone.runUntil(toMs('16T00:00'));

    expect(phone.listDeliveryTimes('Task')).toEqual(toDates('14T09:00', '15T09:00'));
  });

  it('records an occurrence within it as missed', async () => {
    const phone = await createPausedPhone('13T00:00');
    await phone.runUntil(toMs('13T08:00'));

    await phone.openApp();

    expect(listStates(phone)).toEqual(['2027-01-12 missed']);
  });

  it('records an occurrence at its end as fired', async () => {
    const phone = await createPausedPhone('12T09:00');
    await phone.runUntil(toMs('12T10:00'));

    await phone.openApp();

    expect(listStates(phone)).toEqual(['2027-01-12 fired']);
  });

  it('can be ended early', async () => {
    const phone = await createPausedPhone('20T00:00');

    await phone.openApp();
    phone.services.scheduling.resumeAll();
    await phone.closeApp();
    await phone.runUntil(toMs('13T00:00'));

    expect(phone.listDeliveryTimes('Task')).toEqual(toDates('12T09:00'));
  });

  it.each([
    ['drops a snooze that ends within it', '12T10:00', ['12T09:00']],
    ['keeps a snooze that ends after it', '12T09:05', ['12T09:00', '12T09:10']],
  ])('%s', async (_title, end, expectedTimes) => {
    const phone = await createPhone();
    await phone.runUntil(toMs('12T09:00'));
    await pressNotification(phone, 'snooze');

    phone.services.scheduling.pauseUntil(toMs(end));
    await phone.closeApp();
    await phone.runUntil(toMs('13T00:00'));

    expect(phone.listDeliveryTimes('Task')).toEqual(toDates(...expectedTimes));
  });
});

describe('the end of a pause', () => {
  function createPausedApp() {
    const app = createTestApp({ now: toInstant('12T07:00') });
    addTask(app, { rules: [DAILY_AT_9] });
    app.services.scheduling.pauseUntil(toMs('14T00:00'));
    return app;
  }

  it('does not apply to the next pause', async () => {
    const app = createPausedApp();
    app.services.scheduling.resumeAll();

    app.services.scheduling.pauseAll();
    await advanceClockTo(app, toInstant('15T00:00'));

    expect(app.ports.notificationScheduler.deliveries).toEqual([]);
  });

  it('is restored from a backup', async () => {
    const app = createTestApp({ now: toInstant('12T08:00') });

    await restoreBackupFile(app, await createBackupText(createPausedApp()));

    expect(app.ports.notificationScheduler.getNextFireMs()).toBe(toMs('14T09:00'));
  });

  it('resumes at once when it precedes the restore', async () => {
    const app = createTestApp({ now: toInstant('20T12:00') });

    await restoreBackupFile(app, await createBackupText(createPausedApp()));

    expect(app.services.preferences.getValue().paused).toBe(false);
    expect(listStates(app)).toEqual([]);
  });
});
