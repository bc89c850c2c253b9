import { readFileSync } from 'node:fs';

import { FOLLOW_UP_COUNT } from '../../src/lib/notifications/request';
import { createBackupText, restoreBackupFile } from '../builders/backup';
import { createTestApp, pressNotification } from '../builders/create-test-app';
import {
  addTask,
  buildPrayerRule,
  buildTimeRule,
  replaceFirstRule,
  selectCity,
} from '../builders/reminders';
import { createSimulatedPhone, type SimulatedPhone } from './simulated-phone';

const DAILY_AT_9 = buildTimeRule('daily', '2027-01-12T09:00');

const toInstant = (time: string) => `2027-01-12T${time}+03:00`;
const toDates = (...times: string[]) => times.map((time) => new Date(toInstant(time)));

/** A phone at 07:00 with the app closed, and a task that repeats every 15 minutes until done. */
async function createPhoneWithTask(platform: 'android' | 'ios', rule = DAILY_AT_9) {
  const phone = createSimulatedPhone({ platform, now: toInstant('07:00') });
  selectCity(phone, 'qa-doha');
  const taskId = addTask(phone, { rules: [rule], followUpMin: 15 });
  await phone.closeApp();
  return { phone, taskId };
}

async function listTodaysDeliveries(phone: SimulatedPhone) {
  await phone.runUntil(toInstant('23:59'));
  return phone.listDeliveryTimes('Task');
}

function getFirstOccurrence({ ports: { clock }, services }: SimulatedPhone) {
  const context = { nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() };
  return services.reminders.listTaskItems(context)[0].occurrence;
}

const IN_APP_CHANGES: Record<string, (phone: SimulatedPhone, taskId: string) => unknown> = {
  Done: (phone) => phone.services.scheduling.completeOccurrence(getFirstOccurrence(phone)),
  Skip: (phone) => phone.services.scheduling.skipOccurrence(getFirstOccurrence(phone)),
  'an edit of the time': (phone, taskId) =>
    replaceFirstRule(phone, taskId, buildTimeRule('daily', '2027-01-12T06:00')),
  'turning them off': ({ services: { reminders } }, taskId) =>
    reminders.saveTask(taskId, { ...reminders.getTaskDraft(taskId), followUpMin: null }),
  disabling: ({ services }, taskId) =>
    services.reminders.setTaskEnabled(taskId, { enabled: false }),
  deletion: ({ services }, taskId) => services.reminders.deleteTask(taskId),
  'a pause': ({ services }) => services.scheduling.pauseAll(),
  'a timed pause': ({ services }) => services.scheduling.pauseUntil(Date.parse(toInstant('12:00'))),
};

describe.each(['android', 'ios'] as const)('follow-ups with the app closed on %s', (platform) => {
  it('fire four times while nothing is pressed', async () => {
    const { phone } = await createPhoneWithTask(platform);

    expect(await listTodaysDeliveries(phone)).toEqual(
      toDates('09:00', '09:15', '09:30', '09:45', '10:00'),
    );
  });

  it.each([
    ['the reminder', DAILY_AT_9, '09:00', 1],
    ['a follow-up', DAILY_AT_9, '09:15', 2],
    ['a prayer alert', buildPrayerRule('dhuhr'), '11:50', 1],
  ])('stop at Done on %s', async (_name, rule, time, expectedCount) => {
    const { phone } = await createPhoneWithTask(platform, rule);
    await phone.runUntil(toInstant(time));

    await pressNotification(phone, 'done');

    expect(await listTodaysDeliveries(phone)).toHaveLength(expectedCount);
  });

  it('leave no notification of the occurrence displayed after Done', async () => {
    const { phone } = await createPhoneWithTask(platform);
    await phone.runUntil(toInstant('09:30'));

    await pressNotification(phone, 'done');

    expect(phone.scheduler.getDisplayed()).toEqual([]);
  });

  it('are replaced by a snooze', async () => {
    const { phone } = await createPhoneWithTask(platform);
    await phone.runUntil(toInstant('09:15'));

    await pressNotification(phone, 'snooze');

    expect(await listTodaysDeliveries(phone)).toEqual(toDates('09:00', '09:15', '09:25'));
  });

  it('continue when the app is only opened', async () => {
    const { phone } = await createPhoneWithTask(platform);
    await phone.runUntil(toInstant('09:20'));

    await phone.openApp();

    expect(await listTodaysDeliveries(phone)).toHaveLength(5);
  });

  it.each(Object.keys(IN_APP_CHANGES))('stop after %s in the app', async (changeName) => {
    const { phone, taskId } = await createPhoneWithTask(platform);
    await phone.runUntil(toInstant('09:20'));

    await phone.openApp();
    IN_APP_CHANGES[changeName](phone, taskId);
    await phone.closeApp();

    expect(await listTodaysDeliveries(phone)).toEqual(toDates('09:00', '09:15'));
  });

  it('travel with their occurrence', async () => {
    const { phone } = await createPhoneWithTask(platform);

    phone.ports.clock.setTimeZone('Europe/London');

    expect(await listTodaysDeliveries(phone)).toEqual(
      toDates('12:00', '12:15', '12:30', '12:45', '13:00'),
    );
  });
});

describe('follow-ups on Android', () => {
  it('fire on every day', async () => {
    const { phone } = await createPhoneWithTask('android');

    await phone.runUntil('2027-01-15T00:00+03:00');

    expect(phone.listDeliveryTimes('Task')).toHaveLength(15);
  });

  it('are dropped when a force-stop outlasted them', async () => {
    const { phone } = await createPhoneWithTask('android');
    phone.scheduler.forceStop();
    await phone.runUntil(toInstant('11:00'));

    await phone.openApp();

    expect(await listTodaysDeliveries(phone)).toEqual(toDates('11:00'));
  });
});

describe('follow-ups on iOS', () => {
  it('of the next occurrence survive Done on the current one', async () => {
    const { phone } = await createPhoneWithTask('ios');
    await phone.runUntil(toInstant('09:05'));
    await phone.openApp();
    await phone.closeApp();

    await pressNotification(phone, 'done');
    await phone.runUntil('2027-01-14T00:00+03:00');

    expect(phone.listDeliveryTimes('Task')).toHaveLength(6);
  });

  it('continue for 14 days while each occurrence is done from its first follow-up', async () => {
    const { phone } = await createPhoneWithTask('ios');

    for (let day = 12; day <= 25; day += 1) {
      await phone.runUntil(`2027-01-${day}T09:20+03:00`);
      await pressNotification(phone, 'done');
    }
    await phone.runUntil('2027-01-26T00:00+03:00');

    expect(phone.listDeliveryTimes('Task')).toHaveLength(28);
  });

  it('are all cancelled by the Swift handler', () => {
    const path = 'modules/reminder-responses/ios/NotificationResponseHandler.swift';

    expect(readFileSync(path, 'utf8')).toContain(`let followUpCount = ${FOLLOW_UP_COUNT}\n`);
  });
});

describe('the follow-up interval', () => {
  it('is restored from a backup', async () => {
    const [source, target] = [createTestApp(), createTestApp()];
    const taskId = addTask(source, { rules: [DAILY_AT_9], followUpMin: 30 });

    await restoreBackupFile(target, await createBackupText(source));

    expect(target.services.reminders.getTaskDraft(taskId).followUpMin).toBe(30);
  });
});
