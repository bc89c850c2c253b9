import { addDays, getLocalDate, toInstantMs } from '../../../lib/calendar/index.ts';

export const MAX_ROW_COUNT = 5;

export interface TimelineStep<Reminder> {
  startsAtMs: number;
  /** The next reminders after `startsAtMs`, earliest first. */
  reminders: Reminder[];
}

interface TimelineOptions {
  nowMs: number;
  timeZone: string;
  maxStepCount: number;
}

/** Merges `sequences`, each in chronological order, and reads them only as far as needed. */
export function* mergeByFireTime<Reminder extends { fireAtMs: number }>(
  sequences: Iterator<Reminder, void>[],
): Generator<Reminder, void> {
  const heads = sequences.map((sequence) => ({ sequence, reminder: sequence.next().value }));
  for (;;) {
    let earliest: (typeof heads)[number] | undefined;
    for (const head of heads) {
      if (head.reminder && head.reminder.fireAtMs < (earliest?.reminder?.fireAtMs ?? Infinity)) {
        earliest = head;
      }
    }
    if (!earliest?.reminder) {
      return;
    }
    yield earliest.reminder;
    earliest.reminder = earliest.sequence.next().value;
  }
}

/**
 * Returns a step for `nowMs` and for each later instant at which the widget changes: a fire time,
 * and midnight. The steps end with the first one that has no reminders, or at `maxStepCount`.
 */
export function planTimeline<Reminder extends { fireAtMs: number }>(
  upcomingReminders: Iterator<Reminder, void>,
  { nowMs, timeZone, maxStepCount }: TimelineOptions,
): TimelineStep<Reminder>[] {
  const steps: TimelineStep<Reminder>[] = [];
  let reminders: Reminder[] = [];
  let startsAtMs = nowMs;
  while (steps.length < maxStepCount) {
    reminders = reminders.filter(({ fireAtMs }) => fireAtMs > startsAtMs);
    while (reminders.length < MAX_ROW_COUNT) {
      const reminder = upcomingReminders.next().value;
      if (!reminder) {
        break;
      }
      if (reminder.fireAtMs > startsAtMs) {
        reminders.push(reminder);
      }
    }
    steps.push({ startsAtMs, reminders });
    if (reminders[0] === undefined) {
      break;
    }
    const tomorrow = addDays(getLocalDate(startsAtMs, timeZone), 1);
    startsAtMs = Math.min(reminders[0].fireAtMs, toInstantMs(`${tomorrow}T00:00`, timeZone));
  }
  return steps;
}
