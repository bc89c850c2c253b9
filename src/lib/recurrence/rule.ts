import type { LocalDate, LocalDateTime } from '../calendar/index.ts';

export const LAST_ORDINAL = -1;
export const MAX_INTERVAL_DAYS = 365;

/** The user's setting at the time of evaluation. A stored rule never holds it. */
interface HijriAdjustment {
  hijriAdjustmentDays?: number;
}

/** `interval` counts weeks or months from those of `startAt`, and defaults to 1. */
export type Repetition =
  | { repeat: 'once' }
  | { repeat: 'daily' }
  /** `days` defaults to the weekday of `startAt`. A week starts on Sunday. */
  | { repeat: 'weekly'; days?: readonly number[]; interval?: number }
  | { repeat: 'monthly'; interval?: number; isLastDay?: boolean }
  | { repeat: 'yearly' }
  | { repeat: 'everyN'; n: number }
  /** `ordinal` is 1 to 4 or `LAST_ORDINAL`; `weekday` 0 is Sunday. */
  | { repeat: 'nthWeekday'; ordinal: number; weekday: number }
  | ({ repeat: 'hijriMonthly'; hijriDays: readonly number[] } & HijriAdjustment)
  | ({ repeat: 'hijriYearly'; hijriMonth: number; hijriDay: number } & HijriAdjustment);

export type RecurrenceRule = Repetition & {
  /** The earliest date, and the wall-clock time of every occurrence. */
  startAt: LocalDateTime;
  /** The latest date, inclusive. */
  endDate?: LocalDate;
};
