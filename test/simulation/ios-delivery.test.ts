import { PRAYERS } from '../../src/features/prayer';
import { MS_PER_DAY, toLocalTime } from '../../src/lib/calendar';
import { addTask, buildPrayerRule, buildTimeRule, selectCity } from '../builders/reminders';
import {
  DAILY_TIMES,
  START_DATE,
  START_MS,
  createProfilePhone,
  findFirstLostPrayerMs,
  findNoticeMs,
  getDayStartMs,
  listDates,
} from './delivery-profile';
import { createSimulatedPhone, type SimulatedPhone } from './simulated-phone';

describe('an iPhone whose app is never opened for 365 days', () => {
  let phone: SimulatedPhone;

  beforeAll(async () => {
    phone = createProfilePhone('ios');
    await phone.closeApp();
    await phone.runUntil(getDayStartMs(365));
  });

  it('delivers each daily reminder on every day', () => {
    expect(DAILY_TIMES.map(phone.listDeliveryTimes)).toEqual(
      DAILY_TIMES.map((time) => listDates(365).map((date) => new Date(`${date}T${time}+03:00`))),
    );
  });

  it('delivers prayer alerts for 7 days', () => {
    expect(Math.floor((findFirstLostPrayerMs(phone) - START_MS) / MS_PER_DAY)).toBe(7);
  });

  it('delivers the yearly reminder', () => {
    expect(phone.listDeliveryTimes('yearly')).toEqual([new Date('2027-12-18T09:00+03:00')]);
  });

  it('delivers the next monthly reminder', () => {
    expect(phone.listDeliveryTimes('monthly')).toEqual([new Date('2027-01-31T09:00+03:00')]);
  });

  it('asks to open the app on the evening before the first loss', () => {
    expect(findNoticeMs(phone)).toBe(Date.parse('2027-01-16T20:00+03:00'));
    expect(findNoticeMs(phone)).toBeLessThan(findFirstLostPrayerMs(phone));
  });

  it('never exceeds 64 pending requests', () => {
    expect(phone.scheduler.conditions.peakPendingCount).toBeLessThanOrEqual(64);
  });
});

describe('an iPhone with only the five prayer alerts', () => {
  it('delivers them for 10 days', async () => {
    const phone = createSimulatedPhone({ platform: 'ios', now: new Date(START_MS).toISOString() });
    selectCity(phone, 'qa-doha');
    PRAYERS.forEach((prayer) =>
      addTask(phone, { title: prayer, rules: [buildPrayerRule(prayer)] }),
    );
    await phone.closeApp();

    await phone.runUntil(getDayStartMs(30));

    expect(phone.listDeliveryTimes('isha')).toHaveLength(10);
  });
});

describe('an iPhone after an early Done on a daily reminder', () => {
  let phone: SimulatedPhone;

  beforeAll(async () => {
    phone = createProfilePhone('ios');
    await phone.services.scheduling.reconcile();
    const request = phone.scheduler.getPending().find(({ content }) => content.title === '09:10');
    phone.services.scheduling.completeOccurrence({
      key: request.occurrenceKey,
      dueAtMs: request.dueAtMs,
    });
    await phone.closeApp();
    await phone.runUntil(getDayStartMs(30));
  });

  it('resumes the reminder on the next day', () => {
    expect(phone.listDeliveryTimes('09:10')[0]).toEqual(new Date('2027-01-11T09:10+03:00'));
  });

  it('asks to open the app before the first loss', () => {
    const firstLostDailyMs = phone.listDeliveryTimes('09:10').at(-1).getTime() + MS_PER_DAY;

    expect(findNoticeMs(phone)).toBeLessThan(
      Math.min(firstLostDailyMs, findFirstLostPrayerMs(phone)),
    );
  });

  it('never exceeds 64 pending requests', () => {
    expect(phone.scheduler.conditions.peakPendingCount).toBeLessThanOrEqual(64);
  });
});

describe('an iPhone with 80 daily tasks and 12 yearly ones', () => {
  /** The daily tasks are at 08:00, 08:10, ... 21:10. */
  async function createBusyPhone() {
    const phone = createSimulatedPhone({ platform: 'ios', now: `${START_DATE}T00:00+03:00` });
    for (let index = 0; index < 80; index += 1) {
      const startAt = `${START_DATE}T${toLocalTime(480 + index * 10)}`;
      addTask(phone, { rules: [buildTimeRule('daily', startAt)] });
    }
    for (let day = 10; day < 22; day += 1) {
      addTask(phone, { rules: [buildTimeRule('yearly', `2027-06-${day}T09:00`)] });
    }
    await phone.closeApp();
    return phone;
  }

  it('asks to open the app at the first unscheduled reminder, as no evening precedes it', async () => {
    const phone = await createBusyPhone();

    await phone.runUntil(getDayStartMs(1));

    expect(findNoticeMs(phone)).toBe(Date.parse('2027-01-10T16:20+03:00'));
  });

  it('reaches exactly 64 pending requests with three snoozes', async () => {
    const phone = await createBusyPhone();
    await phone.runUntil('2027-01-10T08:20+03:00');

    for (const { id } of phone.scheduler.getDisplayed()) {
      await phone.scheduler.pressNotification(id, 'snooze');
    }

    expect(phone.scheduler.conditions.peakPendingCount).toBe(64);
  });

  it('frees the three snooze slots again when the app opens', async () => {
    const phone = await createBusyPhone();
    await phone.runUntil('2027-01-10T08:20+03:00');
    for (const { id } of phone.scheduler.getDisplayed()) {
      await phone.scheduler.pressNotification(id, 'snooze');
    }

    await phone.openApp();

    expect(phone.scheduler.getPending()).toHaveLength(61);
    expect(phone.scheduler.conditions.peakPendingCount).toBe(64);
  });
});
