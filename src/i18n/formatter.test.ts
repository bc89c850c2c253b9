import { MESSAGES_BY_NAMESPACE } from '../bootstrap/messages';
import { createLocalizer } from './localizer';

function createTestFormatter(language, { uses24HourClock = false, hijriAdjustmentDays = 0 } = {}) {
  return createLocalizer({
    settings: { language, hijriAdjustmentDays },
    messagesByNamespace: MESSAGES_BY_NAMESPACE,
    clock: { getTimeZone: () => 'Asia/Qatar' },
    deviceLocale: { uses24HourClock: () => uses24HourClock },
  }).getFormatter();
}

describe('formatter', () => {
  it('isolates an Arabic detail among English ones', () => {
    const details = createTestFormatter('en').joinDetails('سيارتي', null, '54,000 km');

    expect(details).toBe('\u2068سيارتي\u2069 · 54,000 km');
  });

  it.each([
    [0, '0 دقيقة'],
    [1, 'دقيقة'],
    [2, 'دقيقتين'],
    [5, '5 دقائق'],
    [15, '15 دقيقة'],
    [102, 'ساعة و42 دقيقة'],
    [180, '3 ساعات'],
  ])('selects the Arabic plural form for %i minutes', (minuteCount, expectedText) => {
    expect(createTestFormatter('ar').formatDuration(minuteCount)).toBe(expectedText);
  });

  it.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['17:04', '5:04 PM'],
  ])('formats %s on a 12-hour clock', (time, expectedText) => {
    expect(createTestFormatter('en').formatTime(time)).toBe(expectedText);
  });

  it('follows the 24-hour setting of the device', () => {
    expect(createTestFormatter('en', { uses24HourClock: true }).formatTime('17:04')).toBe('17:04');
  });

  it('writes an Arabic Hijri date with Western digits', () => {
    expect(createTestFormatter('ar').formatHijriDate('2027-01-10', { hasYear: true })).toBe(
      '2 شعبان 1448',
    );
  });

  it.each([
    [0, '16 Jumada II 1447'],
    [1, '17 Jumada II 1447'],
  ])(
    'shifts the Umm al-Qura date by an adjustment of %i days',
    (hijriAdjustmentDays, expectedText) => {
      const formatter = createTestFormatter('en', { hijriAdjustmentDays });

      expect(formatter.formatHijriDate('2025-12-07', { hasYear: true })).toBe(expectedText);
    },
  );

  it('adds the year to a date in another year', () => {
    expect(createTestFormatter('en').formatRelativeDate('2028-02-05', '2027-01-10')).toBe(
      '5 Feb 2028',
    );
  });

  it('writes consecutive weekdays as a range', () => {
    expect(createTestFormatter('en').formatWeekdays([4, 0, 1, 2, 3])).toBe('Sun to Thu');
  });

  it('moves to the next size unit instead of rounding up to 1,000', () => {
    expect(createTestFormatter('en').formatByteSize(999_900)).toBe('1\u00a0MB');
  });
});
