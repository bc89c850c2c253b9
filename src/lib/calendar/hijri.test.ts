import { IslamicUmalquraCalendar } from '@internationalized/date';

import { getEpochDayOfHijriDate, getHijriFields } from './hijri';
import { toEpochDay } from './local-date';

const EPOCH_JULIAN_DAY = 2_440_588;
const FIRST_DAY = toEpochDay('1900-01-01');
const epochDays = Array.from({ length: 14_000 }, (_, index) => FIRST_DAY + index * 7);

describe('getHijriFields', () => {
  it("equals the library's conversion for every seventh day from 1900 to 2168", () => {
    const calendar = new IslamicUmalquraCalendar();
    const expectedFields = epochDays.map((epochDay) => {
      const { year, month, day } = calendar.fromJulianDay(epochDay + EPOCH_JULIAN_DAY);
      return { year, month, day };
    });

    expect(epochDays.map((epochDay) => getHijriFields(epochDay))).toEqual(expectedFields);
  });
});

describe('getEpochDayOfHijriDate', () => {
  it('reverses getHijriFields under an adjustment', () => {
    const days = epochDays.map((day) => getEpochDayOfHijriDate(getHijriFields(day, -2), -2));

    expect(days).toEqual(epochDays);
  });
});
