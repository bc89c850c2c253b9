import { array, number, object, string, type InferType } from 'yup';

import type { CollectionDefinition, DocumentDefinition, LogDefinition } from '../../../storage';
import { occurrenceSchema, type Occurrence } from '../domain/occurrence';

const scheduleStateSchema = object({
  id: string().required(),
  revision: string().defined(),
  /** Occurrences before this instant belong to an earlier revision, and are ignored. */
  activeSinceMs: number().required(),
  /** Occurrences up to this instant have been recorded. */
  recordedUntilMs: number().required(),
  /** The occurrences that may be open, so that finding them reads no history. */
  openKeys: array(string().required()).required(),
});

export type ScheduleState = InferType<typeof scheduleStateSchema>;

export const scheduleStatesDefinition: CollectionDefinition<ScheduleState> = {
  kind: 'collection',
  name: 'scheduleStates',
  schema: scheduleStateSchema,
  isBackedUp: false,
  isResetByRestore: true,
};

export const occurrencesDefinition: LogDefinition<Occurrence> = {
  kind: 'log',
  name: 'occurrences',
  schema: occurrenceSchema,
  isBackedUp: true,
};

/** Exists while reminders are paused. */
export const pauseDefinition: DocumentDefinition<{ startedAtMs: number }> = {
  kind: 'document',
  name: 'pause',
  schema: object({ startedAtMs: number().required() }),
  isBackedUp: false,
  isResetByRestore: true,
};

/** The latest test reminder that the user asked for. */
export const testReminderDefinition: DocumentDefinition<{ dueAtMs: number }> = {
  kind: 'document',
  name: 'testReminder',
  schema: object({ dueAtMs: number().required() }),
  isBackedUp: false,
};

export const schedulingStorage = [
  scheduleStatesDefinition,
  occurrencesDefinition,
  pauseDefinition,
  testReminderDefinition,
];
