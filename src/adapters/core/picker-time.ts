import type { LocalTime } from '../../lib/calendar';

/** The native pickers run in UTC, so that a time survives zone changes and daylight saving. */
export const PICKER_TIME_ZONE = 'UTC';

export function toPickerDate(time: LocalTime): Date {
  return new Date(`2001-01-01T${time}:00Z`);
}

export function fromPickerDate(date: Date): LocalTime {
  return date.toISOString().slice(11, 16);
}
