import { addDays, getLocalDate } from '../../src/lib/calendar';
import { delayAlarms, dropThirdOfRuns } from './android-faults';
import { addTask, buildPrayerRule, buildTimeRule, selectCity } from '../builders/reminders';
import { createProfilePhone, findNoticeMs } from './delivery-profile';
import { createSimulatedPhone, type SimulatedPhone } from './simulated-phone';

const START_AT = '2027-01-10T09:00';
const SUHOOR_RULE = buildPrayerRule('fajr', { offsetMin: 45, isRamadanOnly: true });

function listDateRange(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(firstDate, dayIndex));
}

/** Each rule with its dates up to 10 March. Sha'ban 1448 starts on 9 January, Ramadan on 8 February. */
const REPEATS = [
  {
    title: 'Sunday to Thursday until an end date',
    rule: buildTimeRule('weekly', START_AT, { days: [0, 1, 2, 3, 4], endDate: '2027-01-18' }),
    dates: [...listDateRange('2027-01-10', 5), '2027-01-17', '2027-01-18'],
  },
  {
    title: 'every 3 weeks',
    rule: buildTimeRule('weekly', START_AT, { interval: 3 }),
    dates: ['2027-01-10', '2027-01-31', '2027-02-21'],
  },
  {
    title: 'every 2 months',
    rule: buildTimeRule('monthly', START_AT, { interval: 2 }),
    dates: ['2027-01-10', '2027-03-10'],
  },
  {
    title: 'the last day of the month',
    rule: buildTimeRule('monthly', START_AT, { isLastDay: true }),
    dates: ['2027-01-31', '2027-02-28'],
  },
  {
    title: 'the 13th to 15th of each Hijri month',
    rule: buildTimeRule('hijriMonthly', START_AT, { hijriDays: [13, 14, 15] }),
    dates: [...listDateRange('2027-01-21', 3), ...listDateRange('2027-02-20', 3)],
  },
  { title: 'suhoor', rule: SUHOOR_RULE, dates: listDateRange('2027-02-08', 29) },
];

function listDeliveryDates(phone: SimulatedPhone, title: string): string[] {
  return phone.listDeliveryTimes(title).map((date) => getLocalDate(date.getTime(), 'Asia/Qatar'));
}

function createDohaPhone(platform: 'android' | 'ios', date: string): SimulatedPhone {
  const phone = createSimulatedPhone({ platform, now: `${date}T00:00+03:00` });
  selectCity(phone, 'qa-doha');
  return phone;
}

describe.each(['android', 'ios'] as const)('with the app never opened on %s', (platform) => {
  describe('for two months', () => {
    let phone: SimulatedPhone;

    beforeAll(async () => {
      phone = createDohaPhone(platform, '2027-01-10');
      if (platform === 'android') {
        delayAlarms(phone);
        dropThirdOfRuns(phone);
      }
      REPEATS.forEach(({ title, rule }) => addTask(phone, { title, rules: [rule] }));
      await phone.closeApp();
      await phone.runUntil('2027-03-11T00:00+03:00');
    });

    it.each(REPEATS)('delivers $title', ({ title, dates }) => {
      expect(listDeliveryDates(phone, title)).toEqual(dates);
    });
  });

  it('delivers a Ramadan alert that is ten months away', async () => {
    const phone = createDohaPhone(platform, '2027-03-15');
    addTask(phone, { rules: [SUHOOR_RULE] });
    await phone.closeApp();

    await phone.runUntil('2028-01-30T00:00+03:00');

    expect(listDeliveryDates(phone, 'Task')).toEqual(['2028-01-28', '2028-01-29']);
  });

  it('moves Hijri and Ramadan alerts with the Hijri adjustment', async () => {
    const phone = createDohaPhone(platform, '2027-02-01');
    const firstOfMonth = buildTimeRule('hijriMonthly', START_AT, { hijriDays: [1] });
    addTask(phone, { rules: [SUHOOR_RULE, firstOfMonth] });
    await phone.services.scheduling.reconcile();

    phone.services.preferences.updatePreferences({ hijriAdjustmentDays: -1 });
    await phone.closeApp();
    await phone.runUntil('2027-02-10T00:00+03:00');

    expect(listDeliveryDates(phone, 'Task')).toEqual(['2027-02-09', '2027-02-09']);
  });

  it('omits only a skipped occurrence', async () => {
    const phone = createDohaPhone(platform, '2027-01-10');
    addTask(phone, { rules: [buildTimeRule('daily', START_AT)] });
    await phone.services.scheduling.reconcile();
    const [{ occurrenceKey: key, dueAtMs }] = phone.scheduler.getPending();

    phone.services.scheduling.skipOccurrence({ key, dueAtMs });
    await phone.closeApp();
    await phone.runUntil('2027-01-13T00:00+03:00');

    expect(listDeliveryDates(phone, 'Task')).toEqual(['2027-01-11', '2027-01-12']);
  });
});

describe('an iPhone whose budget is full', () => {
  it('delivers a Ramadan alert on its first day', async () => {
    const phone = createProfilePhone('ios');
    addTask(phone, { rules: [SUHOOR_RULE] });
    await phone.closeApp();

    await phone.runUntil('2027-02-09T00:00+03:00');

    expect(listDeliveryDates(phone, 'Task')).toEqual(['2027-02-08']);
  });

  it('asks to open the app before the days of a Ramadan alert that have no request', async () => {
    const phone = createProfilePhone('ios');
    addTask(phone, { rules: [SUHOOR_RULE] });
    await phone.closeApp();

    await phone.runUntil('2027-02-08T00:00+03:00');

    expect(findNoticeMs(phone)).toBeDefined();
  });
});
