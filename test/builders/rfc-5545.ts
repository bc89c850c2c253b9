import type { RecurrenceRule } from '../../src/lib/recurrence';

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

function toRuleParts(rule: RecurrenceRule): string {
  switch (rule.repeat) {
    case 'everyN':
      return `FREQ=DAILY;INTERVAL=${rule.n}`;
    case 'weekly': {
      const byDay = rule.days
        ? `;BYDAY=${rule.days.map((weekday) => WEEKDAY_CODES[weekday]).join(',')}`
        : '';
      return `FREQ=WEEKLY;WKST=SU;INTERVAL=${rule.interval ?? 1}${byDay}`;
    }
    case 'monthly':
      return `FREQ=MONTHLY;INTERVAL=${rule.interval ?? 1}`;
    case 'nthWeekday':
      return `FREQ=MONTHLY;BYDAY=${rule.ordinal}${WEEKDAY_CODES[rule.weekday]}`;
    default:
      return `FREQ=${rule.repeat.toUpperCase()}`;
  }
}

export function toRfc5545(rule: RecurrenceRule, timeZone: string): string {
  return `DTSTART;TZID=${timeZone}:${rule.startAt.replace(/[-:]/g, '')}00\nRRULE:${toRuleParts(rule)}`;
}
