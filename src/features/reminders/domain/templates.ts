import { ALL_WEEKDAYS, addDays, toInstantMs, type LocalDate } from '../../../lib/calendar/index.ts';
import type { PrayerRule } from '../../prayer/index.ts';
import type { TimeContext } from './alert-form.ts';
import type { AlertRule } from './alert.ts';

export const TEMPLATE_IDS = ['adhkar', 'bill', 'medicine', 'suhoor', 'iftar'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export const DOCUMENT_IDS = ['qatarId', 'passport', 'drivingLicence'] as const;
export type DocumentId = (typeof DOCUMENT_IDS)[number];

const EXPIRY_LEAD_DAYS = [60, 30, 7];
const EXPIRY_ALERT_TIME = '09:00';

export function createPrayerRule(
  fields: Pick<PrayerRule, 'prayer'> & Partial<PrayerRule>,
): AlertRule {
  return { mode: 'prayer', relation: 'before', offsetMin: 0, days: ALL_WEEKDAYS, ...fields };
}

export function createTemplate(
  templateId: TemplateId,
  today: LocalDate,
): { categoryId: string; rule: AlertRule } {
  switch (templateId) {
    case 'adhkar':
      return {
        categoryId: 'worship',
        rule: createPrayerRule({ prayer: 'maghrib', offsetMin: 15 }),
      };
    case 'bill':
      return {
        categoryId: 'home',
        rule: { mode: 'time', repeat: 'monthly', startAt: `${today}T09:00` },
      };
    case 'medicine':
      return {
        categoryId: 'health',
        rule: { mode: 'time', repeat: 'daily', startAt: `${today}T20:00` },
      };
    case 'suhoor':
      return {
        categoryId: 'worship',
        rule: createPrayerRule({ prayer: 'fajr', offsetMin: 45, isRamadanOnly: true }),
      };
    case 'iftar':
      return {
        categoryId: 'worship',
        rule: createPrayerRule({ prayer: 'maghrib', isRamadanOnly: true }),
      };
  }
}

/**
 * Returns the alerts 60, 30 and 7 days before `expiryDate` that are still ahead. When none is, the
 * one alert is on `expiryDate`, which must be after today.
 */
export function createExpiryRules(
  expiryDate: LocalDate,
  { nowMs, timeZone }: TimeContext,
): AlertRule[] {
  const getStartAt = (leadDays: number) => `${addDays(expiryDate, -leadDays)}T${EXPIRY_ALERT_TIME}`;
  const startTimes = EXPIRY_LEAD_DAYS.map(getStartAt).filter(
    (startAt) => toInstantMs(startAt, timeZone) > nowMs,
  );
  return (startTimes.length > 0 ? startTimes : [getStartAt(0)]).map((startAt) => ({
    mode: 'time',
    repeat: 'once',
    startAt,
  }));
}
