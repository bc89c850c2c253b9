import { addDays, toEpochDay, toLocalDate } from '../../../lib/calendar';
import { findNextFastingFireTime, listFastingInstantsMs } from './fasting-times';

const NIGHT_DATE = '2027-02-10';

/** The same times every day, in UTC. `invalidDate` has no Maghrib. */
function buildCalendar({ maghrib = '17:30', fajr = '05:00', invalidDate = '' } = {}) {
  return {
    timeZone: 'UTC',
    getTimes(epochDay: number) {
      const date = toLocalDate(epochDay);
      return {
        fajr: new Date(`${date}T${fajr}Z`),
        maghrib: new Date(date === invalidDate ? NaN : `${date}T${maghrib}Z`),
      };
    },
  };
}

function listTimes(window) {
  return listFastingInstantsMs(window, toEpochDay(NIGHT_DATE)).map((instantMs) =>
    new Date(instantMs).toISOString().slice(11, 16),
  );
}

describe('listFastingInstantsMs', () => {
  it('runs from Maghrib at each interval until 30 minutes before Fajr', () => {
    const times = listTimes({ calendar: buildCalendar(), intervalMinutes: 180 });

    expect(times).toEqual(['17:30', '20:30', '23:30', '02:30', '04:30']);
  });

  it('drops an interval that ends just before the last reminder', () => {
    const times = listTimes({ calendar: buildCalendar({ fajr: '03:10' }), intervalMinutes: 180 });

    expect(times).toEqual(['17:30', '20:30', '23:30', '02:40']);
  });

  it('keeps the first and last reminder when the count is limited', () => {
    const times = listTimes({ calendar: buildCalendar(), intervalMinutes: 30, maxCount: 3 });

    expect(times).toEqual(['17:30', '23:00', '04:30']);
  });

  it('reminds only at Maghrib in a night shorter than 30 minutes', () => {
    const calendar = buildCalendar({ maghrib: '23:50', fajr: '00:10' });

    expect(listTimes({ calendar, intervalMinutes: 60 })).toEqual(['23:50']);
  });
});

describe('findNextFastingFireTime', () => {
  it.each([
    ['2027-02-10T12:00Z', '2027-02-10T17:30'],
    ['2027-02-11T00:10Z', '2027-02-11T02:30'],
    ['2027-02-11T04:30Z', '2027-02-11T17:30'],
  ])('after %s is %s', (after, expectedDue) => {
    const window = { calendar: buildCalendar(), intervalMinutes: 180 };

    expect(findNextFastingFireTime(window, Date.parse(after)).localDue).toBe(expectedDue);
  });

  it('skips a night whose Maghrib cannot be calculated', () => {
    const window = { calendar: buildCalendar({ invalidDate: NIGHT_DATE }), intervalMinutes: 180 };

    const fireTime = findNextFastingFireTime(window, Date.parse(`${NIGHT_DATE}T12:00Z`));

    expect(fireTime.localDue).toBe(`${addDays(NIGHT_DATE, 1)}T17:30`);
  });
});
