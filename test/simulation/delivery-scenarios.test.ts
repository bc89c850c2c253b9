import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/lib/calendar';
import { pressNotification } from '../builders/create-test-app';
import { addTask, buildPrayerRule, buildTimeRule, selectCity } from '../builders/reminders';
import { createSimulatedPhone, type SimulatedPhone } from './simulated-phone';

const toDohaDate = (dateTime: string) => new Date(`${dateTime}+03:00`);

/** A phone at 07:00 on Tuesday 12 January with the app closed, and a task named Task. */
async function createPhoneWithTask(platform: 'android' | 'ios', rule, fields = {}) {
  const phone = createSimulatedPhone({ platform, now: '2027-01-12T07:00+03:00' });
  addTask(phone, { rules: [rule], ...fields });
  await phone.closeApp();
  return phone;
}

function listTaskOccurrences({ ports: { clock }, services }: SimulatedPhone) {
  return services.reminders
    .listTaskItems({ nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() })
    .map(({ task, occurrence }) => [task.title, occurrence.state, new Date(occurrence.fireAtMs)]);
}

const DAILY_AT_9 = buildTimeRule('daily', '2027-01-12T09:00');
const DAILY_AT_17 = buildTimeRule('daily', '2027-01-12T17:00');

describe.each(['android', 'ios'] as const)('with the app closed on %s', (platform) => {
  it('fires a daily reminder once, at London time, after a morning flight from Doha', async () => {
    const phone = await createPhoneWithTask(platform, DAILY_AT_17);

    phone.ports.clock.setTimeZone('Europe/London');
    await phone.runUntil('2027-01-13T00:00Z');

    expect(phone.listDeliveryTimes('Task')).toEqual([new Date('2027-01-12T17:00Z')]);
  });

  it('keeps the tone and importance in a snooze', async () => {
    const phone = await createPhoneWithTask(platform, DAILY_AT_9, { important: true, tone: 'oud' });
    await phone.runUntil('2027-01-12T09:00+03:00');

    await pressNotification(phone, 'snooze');
    await phone.runUntil('2027-01-12T09:10+03:00');

    expect(phone.scheduler.deliveries[1].request).toMatchObject({
      content: { important: true, tone: 'oud' },
      dueTimeText: '9:00 AM',
    });
  });

  it('leaves tomorrow at its time after a snooze', async () => {
    const phone = await createPhoneWithTask(platform, DAILY_AT_9);
    await phone.runUntil('2027-01-12T09:00+03:00');

    await pressNotification(phone, 'snooze');
    await phone.runUntil('2027-01-13T12:00+03:00');

    expect(phone.listDeliveryTimes('Task')).toEqual(
      ['2027-01-12T09:00', '2027-01-12T09:10', '2027-01-13T09:00'].map(toDohaDate),
    );
  });

  it('completes only the delivered occurrence when Done is pressed twice', async () => {
    const phone = await createPhoneWithTask(platform, DAILY_AT_9);
    await phone.runUntil('2027-01-14T09:00+03:00');
    phone.scheduler.stopProcess();
    const request = phone.scheduler.getDisplayed().at(-1);

    await phone.scheduler.respondToRequest(request, 'done');
    await phone.scheduler.respondToRequest(request, 'done');
    await phone.openApp();

    expect(request.occurrenceKey).toMatch(/@2027-01-14T09:00$/);
    expect(phone.services.scheduling.getOccurrence(request.occurrenceKey).state).toBe('done');
    expect(phone.scheduler.getNextFireMs()).toBe(Date.parse('2027-01-15T09:00+03:00'));
  });
});

describe('on Android', () => {
  it('fires nothing at boot for an occurrence that was snoozed and then done', async () => {
    const phone = await createPhoneWithTask('android', buildTimeRule('weekly', '2027-01-15T17:00'));
    await phone.runUntil('2027-01-15T17:00+03:00');
    await pressNotification(phone, 'snooze');
    await phone.runUntil('2027-01-15T17:10+03:00');
    await pressNotification(phone, 'done');
    await phone.runUntil('2027-01-21T12:00+03:00');

    phone.scheduler.rebootPhone(MS_PER_MINUTE);
    await phone.runUntil('2027-01-23T00:00+03:00');

    expect(phone.listDeliveryTimes('Task')).toEqual(
      ['2027-01-15T17:00', '2027-01-15T17:10', '2027-01-22T17:00'].map(toDohaDate),
    );
  });

  it('sets the alarms again when the app starts after a force-stop', async () => {
    const phone = await createPhoneWithTask('android', DAILY_AT_9);
    phone.scheduler.forceStop();
    await phone.runUntil('2027-01-12T11:00+03:00');

    await phone.openApp();
    await phone.runUntil('2027-01-13T12:00+03:00');

    expect(phone.listDeliveryTimes('Task')).toEqual(
      ['2027-01-12T11:00', '2027-01-13T09:00'].map(toDohaDate),
    );
  });

  it('fires at once an occurrence that eastward travel moved into the past', async () => {
    const phone = await createPhoneWithTask('android', DAILY_AT_9);

    phone.ports.clock.setTimeZone('Asia/Tokyo');
    await phone.runUntil('2027-01-13T12:00+09:00');

    expect(phone.listDeliveryTimes('Task')).toEqual([
      new Date('2027-01-12T13:00+09:00'),
      new Date('2027-01-13T09:00+09:00'),
    ]);
  });

  it('does not repeat after westward travel a delivery whose background run was dropped', async () => {
    const phone = await createPhoneWithTask('android', DAILY_AT_9);
    phone.scheduler.background.isRunDropped = () => true;
    await phone.runUntil('2027-01-12T09:30+03:00');

    phone.ports.clock.setTimeZone('Europe/London');
    await phone.runUntil('2027-01-13T00:00Z');

    expect(phone.listDeliveryTimes('Task')).toEqual([toDohaDate('2027-01-12T09:00')]);
  });

  describe('after the phone was off from 07:30 to 15:10', () => {
    let phone: SimulatedPhone;

    beforeAll(async () => {
      phone = createSimulatedPhone({ now: '2027-01-15T07:30+03:00' });
      selectCity(phone, 'qa-doha');
      for (const prayer of ['dhuhr', 'asr', 'maghrib']) {
        addTask(phone, { title: prayer, rules: [buildPrayerRule(prayer)] });
      }
      await phone.closeApp();
      phone.scheduler.rebootPhone(7 * MS_PER_HOUR + 40 * MS_PER_MINUTE);
      await phone.scheduler.waitUntilIdle();
    });

    it('shows the missed prayers with their original times', () => {
      expect(phone.scheduler.getDisplayed().map(({ dueTimeText }) => dueTimeText)).toEqual([
        '11:43 AM',
        '2:45 PM',
      ]);
    });

    it('lists the missed prayers as overdue', () => {
      expect(listTaskOccurrences(phone)).toEqual(
        expect.arrayContaining([
          ['dhuhr', 'overdue', toDohaDate('2027-01-15T11:43')],
          ['asr', 'overdue', toDohaDate('2027-01-15T14:45')],
        ]),
      );
    });

    it('keeps the next prayer at its time', () => {
      const maghribMs = Date.parse('2027-01-15T17:07+03:00');

      expect(Math.abs(phone.scheduler.getNextFireMs() - maghribMs)).toBeLessThanOrEqual(
        MS_PER_MINUTE,
      );
    });
  });
});

describe('on iOS', () => {
  it('keeps the end of a snooze when the app opens during it', async () => {
    const phone = await createPhoneWithTask('ios', DAILY_AT_9);
    await phone.runUntil('2027-01-13T09:02+03:00');
    await pressNotification(phone, 'snooze');
    await phone.runUntil('2027-01-13T09:05+03:00');

    await phone.openApp();
    await phone.runUntil('2027-01-13T12:00+03:00');

    expect(phone.listDeliveryTimes('Task').slice(2)).toEqual([toDohaDate('2027-01-13T09:12')]);
  });

  it('does not reopen an old snoozed occurrence when its response is applied days later', async () => {
    const phone = await createPhoneWithTask('ios', DAILY_AT_9);
    await phone.runUntil('2027-01-12T09:00+03:00');
    await pressNotification(phone, 'snooze');
    await phone.runUntil('2027-01-15T12:00+03:00');

    await phone.openApp();

    expect(listTaskOccurrences(phone)).toEqual([
      ['Task', 'overdue', toDohaDate('2027-01-15T09:00')],
    ]);
  });

  it('keeps a stored response until it has been committed', async () => {
    const phone = await createPhoneWithTask('ios', DAILY_AT_9);
    await phone.runUntil('2027-01-12T09:00+03:00');
    await pressNotification(phone, 'done');
    const { keyValueStore } = phone.ports;

    keyValueStore.maxWriteCount = keyValueStore.writeCount;
    await phone.services.scheduling.reconcile();
    const responsesAfterFailure = await phone.scheduler.listStoredResponses();
    keyValueStore.maxWriteCount = Infinity;
    await phone.services.scheduling.reconcile();

    expect(responsesAfterFailure).toHaveLength(1);
    expect(await phone.scheduler.listStoredResponses()).toEqual([]);
  });
});
