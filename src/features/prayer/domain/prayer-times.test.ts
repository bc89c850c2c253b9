import { ALL_WEEKDAYS, addDays, getLocalDateTime, getTimePart } from '../../../lib/calendar';
import { findNextPrayer, findNextPrayerFireTime } from './prayer-rule';
import { createPrayerCalendar, getPrayerTimes } from './prayer-times';

const DOHA = {
  lat: 25.28545,
  lon: 51.53096,
  timeZone: 'Asia/Qatar',
  method: 'qatar',
  asrMethod: 'standard',
};
const MAKKAH = {
  ...DOHA,
  lat: 21.427009,
  lon: 39.828685,
  timeZone: 'Asia/Riyadh',
  method: 'ummAlQura',
};
const BERLIN = {
  ...DOHA,
  lat: 52.52,
  lon: 13.405,
  timeZone: 'Europe/Berlin',
  method: 'muslimWorldLeague',
};
const TROMSO = { ...BERLIN, lat: 69.6492, lon: 18.9553, timeZone: 'Europe/Oslo' };

function expectWithinMinute(instantMs, expectedInstant) {
  expect(Math.abs(instantMs - Date.parse(expectedInstant))).toBeLessThanOrEqual(60_000);
}

function findFireMs(calculation, ruleFields, after) {
  const rule = { relation: 'before', offsetMin: 0, days: ALL_WEEKDAYS, ...ruleFields };
  return findNextPrayerFireTime(rule, createPrayerCalendar(calculation), Date.parse(after))
    .instantMs;
}

describe('getPrayerTimes', () => {
  it.each([
    ['2027-02-01', '18:10', '19:40'],
    ['2027-02-15', '18:18', '20:18'],
    ['2027-03-15', '18:30', '20:00'],
  ])('delays the Umm al-Qura Isha only in Ramadan, on %s', (date, maghrib, isha) => {
    const times = getPrayerTimes(MAKKAH, date);

    expectWithinMinute(times.maghrib.getTime(), `${date}T${maghrib}+03:00`);
    expectWithinMinute(times.isha.getTime(), `${date}T${isha}+03:00`);
  });

  it('returns the requested date in a zone across the date line', () => {
    const apia = { ...BERLIN, lat: -13.83, lon: -171.77, timeZone: 'Pacific/Apia' };

    const { dhuhr } = getPrayerTimes(apia, '2027-01-10');

    expect(getLocalDateTime(dhuhr.getTime(), apia.timeZone)).toMatch(/^2027-01-10T12/);
  });

  it('returns valid times in prayer order on every day of a polar year', () => {
    const dates = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));

    const invalidDates = dates.filter((date) => {
      const { fajr, dhuhr, asr, maghrib, isha } = getPrayerTimes(TROMSO, date);
      return !(fajr < dhuhr && dhuhr <= asr && asr <= maghrib && maghrib <= isha);
    });

    expect(invalidDates).toEqual([]);
  });
});

describe('findNextPrayer', () => {
  it.each(['2027-01-15T23:00+03:00', '2027-01-16T00:30+03:00'])(
    'returns the coming Fajr at %s',
    (now) => {
      const { prayer, instantMs } = findNextPrayer(createPrayerCalendar(DOHA), Date.parse(now));

      expect([prayer, getLocalDateTime(instantMs, 'Asia/Qatar')]).toEqual([
        'fajr',
        '2027-01-16T05:00',
      ]);
    },
  );
});

describe('findNextPrayerFireTime', () => {
  it('finds a Friday Isha that falls after midnight', () => {
    const berlin = { ...BERLIN, highLatitudeRule: 'middleOfTheNight' };

    const fireMs = findFireMs(berlin, { prayer: 'isha', days: [5] }, '2027-05-22T00:10+02:00');

    expectWithinMinute(fireMs, '2027-05-22T00:38+02:00');
  });

  it('filters by the weekday of the prayer when the offset crosses midnight', () => {
    const fireMs = findFireMs(
      DOHA,
      { prayer: 'fajr', offsetMin: 240, days: [5] },
      '2027-06-14T12:00+03:00',
    );

    expectWithinMinute(fireMs, '2027-06-17T23:13+03:00');
  });

  it('estimates a Maghrib within a day under the midnight sun', () => {
    const fireMs = findFireMs(TROMSO, { prayer: 'maghrib' }, '2027-06-21T12:00+02:00');

    expect(fireMs).toBeGreaterThan(Date.parse('2027-06-21T18:00+02:00'));
    expect(fireMs).toBeLessThan(Date.parse('2027-06-22T03:00+02:00'));
  });

  it.each([
    ['maghrib', '2027-01-10', '2027-02-08'],
    ['isha', '2027-01-10', '2027-02-07'],
    ['fajr', '2027-03-08', '2028-01-28'],
    ['isha', '2027-03-08', '2028-01-27'],
  ])('limits a Ramadan %s alert after %s to %s', (prayer, afterDate, expectedDate) => {
    const fireMs = findFireMs(DOHA, { prayer, isRamadanOnly: true }, `${afterDate}T12:00+03:00`);

    expect(getLocalDateTime(fireMs, 'Asia/Qatar').slice(0, 10)).toBe(expectedDate);
  });

  it('starts Ramadan a day later with a Hijri adjustment of -1', () => {
    const fireMs = findFireMs(
      { ...DOHA, hijriAdjustmentDays: -1 },
      { prayer: 'fajr', isRamadanOnly: true },
      '2027-01-10T12:00Z',
    );

    expect(getLocalDateTime(fireMs, 'Asia/Qatar').slice(0, 10)).toBe('2027-02-09');
  });

  it('follows the minute adjustment of its prayer', () => {
    const fireMs = findFireMs(
      { ...DOHA, adjustmentsMin: { asr: -3 } },
      { prayer: 'asr' },
      '2027-01-15T12:00+03:00',
    );

    expect(getTimePart(getLocalDateTime(fireMs, 'Asia/Qatar'))).toBe('14:42');
  });

  it('adds an offset after the prayer', () => {
    const fireMs = findFireMs(
      DOHA,
      { prayer: 'asr', relation: 'after', offsetMin: 20 },
      '2027-01-15T12:00+03:00',
    );

    expect(getTimePart(getLocalDateTime(fireMs, 'Asia/Qatar'))).toBe('15:05');
  });
});
