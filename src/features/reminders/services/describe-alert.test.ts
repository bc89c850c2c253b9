import { createTestApp } from '../../../../test/builders/create-test-app';
import { buildPrayerRule, buildTimeRule } from '../../../../test/builders/reminders';
import { describeRepetition } from './describe-alert';

const describeIn = (language, rule) =>
  describeRepetition(rule, createTestApp({ languageCodes: [language] }).services.localizer);

describe('describeRepetition', () => {
  it.each([
    ['01', 'Monthly on the 1st'],
    ['12', 'Monthly on the 12th'],
    ['23', 'Monthly on the 23rd'],
  ])('writes the English ordinal of day %s', (day, expectedText) => {
    expect(describeIn('en', buildTimeRule('monthly', `2027-01-${day}T09:00`))).toBe(expectedText);
  });

  it.each([
    [0, 'عند المغرب'],
    [2, 'قبل المغرب بدقيقتين'],
    [15, 'قبل المغرب بـ15 دقيقة'],
    [60, 'قبل المغرب بساعة'],
  ])('joins the Arabic preposition to an offset of %i minutes', (offsetMin, expectedText) => {
    expect(describeIn('ar', buildPrayerRule('maghrib', { offsetMin }))).toBe(expectedText);
  });
});
