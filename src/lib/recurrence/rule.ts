import type { LocalDateTime } from '../calendar/index.ts';

export const LAST_ORDINAL = -1;
export const MAX_INTERVAL_DAYS = 365;

export type Repetition =
  | { repeat: 'once' }
  | { repeat: 'daily' }
  /** `days` defaults to the weekday of `startAt`. */
  | { repeat: 'weekly'; days?: readonly number[] }
  | { repeat: 'monthly' }
  | { repeat: 'yearly' }
  | { repeat: 'everyN'; n: number }
  /** `ordinal` is 1 to 4 or `LAST_ORDINAL`; `weekday` 0 is Sunday. */
  | { repeat: 'nthWeekday'; ordinal: number; weekday: number }
  | { repeat: 'hijriYearly'; hijriMonth: number; hijriDay: number };

/** `startAt` gives the earliest date and the wall-clock time of every occurrence. */
export type RecurrenceRule = Repetition & { startAt: LocalDateTime };
