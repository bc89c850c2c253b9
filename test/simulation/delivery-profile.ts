import { PRAYERS } from '../../src/features/prayer';
import { getPrayerTimes } from '../../src/features/prayer/domain/prayer-times';
import { MS_PER_DAY, addDays, toLocalTime } from '../../src/lib/calendar';
import { addTask, buildPrayerRule, buildTimeRule, selectCity } from '../builders/reminders';
import { createSimulatedPhone, type SimulatedPhone } from './simulated-phone';

export const START_DATE = '2027-01-10';
export const START_MS = Date.parse(`${START_DATE}T00:00+03:00`);

/** 07:10, 08:10, ... 21:10. */
export const DAILY_TIMES = Array.from({ length: 15 }, (_, index) => toLocalTime(430 + index * 60));

const MONTH_ENDS = ['01-31', '02-28', '03-31', '04-30', '05-31', '06-30']
  .concat(['07-31', '08-31', '09-30', '10-31', '11-30', '12-31'])
  .map((monthAndDay) => `2027-${monthAndDay}`);

export function getDayStartMs(dayIndex: number): number {
  return START_MS + dayIndex * MS_PER_DAY;
}

/** A phone in Doha with 5 prayer alerts, 15 daily times, one monthly on the 31st and one yearly. */
export function createProfilePhone(platform: 'android' | 'ios'): SimulatedPhone {
  const phone = createSimulatedPhone({ platform, now: new Date(START_MS).toISOString() });
  selectCity(phone, 'qa-doha');
  for (const prayer of PRAYERS) {
    addTask(phone, { title: prayer, rules: [buildPrayerRule(prayer)] });
  }
  for (const time of DAILY_TIMES) {
    addTask(phone, { title: time, rules: [buildTimeRule('daily', `${START_DATE}T${time}`)] });
  }
  addTask(phone, { title: 'monthly', rules: [buildTimeRule('monthly', '2027-01-31T09:00')] });
  addTask(phone, { title: 'yearly', rules: [buildTimeRule('yearly', '2027-12-18T09:00')] });
  return phone;
}

export function listDates(dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(START_DATE, dayIndex));
}

/** Returns `<date> <title>` for every occurrence of the profile in the first `dayCount` days. */
export function listExpectedOccurrences(dayCount: number): string[] {
  return listDates(dayCount)
    .flatMap((date) =>
      [
        ...PRAYERS,
        ...DAILY_TIMES,
        ...(MONTH_ENDS.includes(date) ? ['monthly'] : []),
        ...(date === '2027-12-18' ? ['yearly'] : []),
      ].map((title) => `${date} ${title}`),
    )
    .sort();
}

/** Returns `<date> <title>` for every delivery, in the order of `listExpectedOccurrences`. */
export function listDeliveredOccurrences({ scheduler }: SimulatedPhone): string[] {
  return scheduler.deliveries
    .map(
      ({ request }) =>
        `${request.occurrenceKey.split('@')[1].slice(0, 10)} ${request.content.title}`,
    )
    .sort();
}

/** Returns the instant of the first prayer whose alert was not delivered. */
export function findFirstLostPrayerMs(phone: SimulatedPhone): number {
  const delivered = new Set(listDeliveredOccurrences(phone));
  const settings = phone.services.prayer.settings.getValue();
  const lostTimes = listDates(30).flatMap((date) =>
    PRAYERS.filter((prayer) => !delivered.has(`${date} ${prayer}`)).map((prayer) =>
      getPrayerTimes(settings, date)[prayer].getTime(),
    ),
  );
  return lostTimes[0];
}

export function findNoticeMs({ scheduler }: SimulatedPhone): number | undefined {
  return scheduler.deliveries.find(({ request }) => request.actions === null)?.deliveredAtMs;
}
