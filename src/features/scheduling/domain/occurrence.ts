import { object, string, type InferType } from 'yup';

import { instantSchema, localDateSchema } from '../../../lib/calendar/schemas.ts';

/** `<schedule id>@<FireTime.localDue>`. */
export type OccurrenceKey = string;

export interface OccurrenceReference {
  key: OccurrenceKey;
  dueAtMs: number;
}

export const occurrenceSchema = object({
  /** The `OccurrenceKey`. */
  id: string().required(),
  /** The id of the schedule: an alert, a habit, a water time or a vehicle document. */
  alertId: string().required(),
  date: localDateSchema,
  dueAt: instantSchema,
  state: string()
    .required()
    .oneOf(['fired', 'done', 'skipped', 'snoozed', 'missed'] as const),
  snoozeUntil: instantSchema.nullable(),
});

/** An occurrence without a stored row is in the `scheduled` state. */
export type Occurrence = InferType<typeof occurrenceSchema>;

export function createOccurrenceKey(scheduleId: string, localDue: string): OccurrenceKey {
  return `${scheduleId}@${localDue}`;
}

export function parseOccurrenceKey(key: OccurrenceKey) {
  const separatorIndex = key.lastIndexOf('@');
  const localDue = key.slice(separatorIndex + 1);
  return { scheduleId: key.slice(0, separatorIndex), localDue, date: localDue.slice(0, 10) };
}

export function createOccurrence(
  { key, dueAtMs }: OccurrenceReference,
  state: Occurrence['state'],
): Occurrence {
  const { scheduleId, date } = parseOccurrenceKey(key);
  const dueAt = new Date(dueAtMs).toISOString();
  return { id: key, alertId: scheduleId, date, dueAt, state, snoozeUntil: null };
}

/** Returns when a snoozed occurrence fires again, or null in any other state. */
export function getSnoozeUntilMs(occurrence: Occurrence | undefined): number | null {
  return occurrence?.state === 'snoozed' && occurrence.snoozeUntil !== null
    ? Date.parse(occurrence.snoozeUntil)
    : null;
}

export function isSnoozePending(occurrence: Occurrence | undefined, nowMs: number): boolean {
  return (getSnoozeUntilMs(occurrence) ?? -Infinity) > nowMs;
}

/** A settled occurrence never fires again. */
export function isSettled(occurrence: Occurrence | undefined): boolean {
  return occurrence?.state === 'done' || occurrence?.state === 'skipped';
}

/** An open occurrence has fired and still awaits Done. */
export function isOpen(occurrence: Occurrence): boolean {
  return occurrence.state === 'fired' || occurrence.state === 'snoozed';
}

/**
 * Tells whether a future fire time still needs its notification. A row whose `dueAt` has passed
 * means that it fired before westward travel; one whose `dueAt` lies ahead, that the clock was set
 * back, after which a snoozed one fires only as its snooze.
 */
export function isAwaitingDelivery(occurrence: Occurrence | undefined, nowMs: number): boolean {
  if (occurrence === undefined) {
    return true;
  }
  return (
    !isSettled(occurrence) &&
    !isSnoozePending(occurrence, nowMs) &&
    Date.parse(occurrence.dueAt) > nowMs
  );
}
