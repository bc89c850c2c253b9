import { buildPrayerRule, buildTimeRule } from '../../../../test/builders/reminders';
import { createPrayerCalendar } from '../../prayer/domain/prayer-times';
import { alertSchema } from './alert';
import { createAlertForm } from './alert-form';
import { parseAlertForm } from './parse-alert-form';

const START_AT = '2027-03-08T09:00';
const context = {
  nowMs: Date.parse('2027-01-10T15:20+03:00'),
  timeZone: 'Asia/Qatar',
  hijriAdjustmentDays: 0,
  prayerCalendar: createPrayerCalendar({
    lat: 25.29,
    lon: 51.53,
    timeZone: 'Asia/Qatar',
    method: 'qatar',
    asrMethod: 'standard',
  }),
};
const RULES = [
  buildTimeRule('once', START_AT),
  buildTimeRule('daily', START_AT, { endDate: '2027-04-01' }),
  buildTimeRule('weekly', START_AT),
  buildTimeRule('weekly', START_AT, { days: [0, 4], interval: 2 }),
  buildTimeRule('monthly', START_AT, { isLastDay: true, interval: 3 }),
  buildTimeRule('yearly', START_AT),
  buildTimeRule('everyN', START_AT, { n: 365 }),
  buildTimeRule('nthWeekday', START_AT, { ordinal: -1, weekday: 5 }),
  buildTimeRule('hijriMonthly', START_AT, { hijriDays: [1, 30] }),
  buildTimeRule('hijriYearly', START_AT, { hijriMonth: 9, hijriDay: 30 }),
  buildPrayerRule('fajr', { offsetMin: 45, days: [5], isRamadanOnly: true }),
];

const parseEditedForm = (changes, contextChanges = {}) =>
  parseAlertForm(
    { ...createAlertForm(null, context), ...changes },
    { ...context, ...contextChanges },
  );

describe('parseAlertForm', () => {
  it.each(RULES)('returns an untouched rule unchanged: %j', (rule) => {
    expect(parseAlertForm(createAlertForm(rule, context), context).rule).toStrictEqual(rule);
  });

  it.each([
    [{ repeat: 'weekly', weeklyDays: [] }, 'noDays'],
    [{ repeat: 'hijriMonthly', hijriDays: [] }, 'noDays'],
    [{ repeat: 'weekly', weekIntervalText: '53' }, 'interval'],
    [{ repeat: 'monthly', monthIntervalText: '' }, 'interval'],
    [{ repeat: 'weekly', weeklyDays: [5], endDate: '2027-01-14' }, 'endsTooEarly'],
    [{ mode: 'prayer', offsetText: '361' }, 'offset'],
  ])('refuses %j as %s', (changes, expectedError) => {
    expect(parseEditedForm(changes).error).toBe(expectedError);
  });

  it('takes the Hijri day of a yearly rule from the adjusted calendar', () => {
    const { rule } = parseEditedForm(
      { repeat: 'hijriYearly', date: '2027-02-09' },
      { hijriAdjustmentDays: -1 },
    );

    expect(rule).toMatchObject({ hijriMonth: 9, hijriDay: 1 });
  });
});

describe('alertSchema', () => {
  it.each(RULES)('accepts %j', (rule) => {
    expect(
      alertSchema.isValidSync({ ...rule, id: 'alert', taskId: 'task', order: 0 }, { strict: true }),
    ).toBe(true);
  });
});
