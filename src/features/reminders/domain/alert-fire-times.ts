import { findNextFireTime, type FireTimeFinder } from '../../../lib/recurrence/index.ts';
import { findNextPrayerFireTime, type PrayerCalendar } from '../../prayer/index.ts';
import type { AlertRule } from './alert.ts';

export interface FireTimeContext {
  timeZone: string;
  hijriAdjustmentDays: number;
  /** Null when no prayer location is set, in which case a prayer alert has no fire times. */
  prayerCalendar: PrayerCalendar | null;
}

export function createFireTimeFinder(
  rule: AlertRule,
  { timeZone, hijriAdjustmentDays, prayerCalendar }: FireTimeContext,
): FireTimeFinder {
  if (rule.mode === 'time') {
    const isHijri = rule.repeat === 'hijriMonthly' || rule.repeat === 'hijriYearly';
    const adjustedRule = isHijri ? { ...rule, hijriAdjustmentDays } : rule;
    return (afterMs) => findNextFireTime(adjustedRule, afterMs, timeZone);
  }
  return (afterMs) => prayerCalendar && findNextPrayerFireTime(rule, prayerCalendar, afterMs);
}

/** Returns text that is equal for two rules exactly when their fields are, in any key order. */
export function getRuleRevision(rule: AlertRule): string {
  return JSON.stringify(rule, Object.keys(rule).sort());
}
