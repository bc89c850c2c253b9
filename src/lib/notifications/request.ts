import { MS_PER_HOUR, MS_PER_MINUTE, type LocalDateTime } from '../calendar/index.ts';
import { findNextPatternTime, type CalendarPattern } from './calendar-pattern.ts';

export interface NotificationContent {
  /** Plain text. An adapter escapes it where the OS parses markup. */
  title: string;
  body: string;
  /** A tone id; `default` is the system sound and `silent` is none. */
  tone: string;
  vibrate: boolean;
  /** Full screen on Android, time-sensitive on iOS. */
  important: boolean;
  /** The route that a tap opens. */
  route: string;
}

export type NotificationTrigger =
  | { kind: 'instant'; instantMs: number }
  /** `instantMs` is `dateTime` in the zone at planning time; iOS follows `dateTime` on travel. */
  | { kind: 'wallClock'; instantMs: number; dateTime: LocalDateTime }
  /** iOS only. `instantMs` is the first match of `pattern` after planning time. */
  | { kind: 'repeating'; instantMs: number; pattern: CalendarPattern };

export interface NotificationActions {
  doneLabel: string;
  snoozeLabel: string;
  /** iOS schedules the snooze without JavaScript, so the request carries its length. */
  snoozeMin: number;
}

export interface NotificationRequest {
  id: string;
  /** `<schedule id>@<FireTime.localDue>`. A repeating request names its first occurrence. */
  occurrenceKey: string;
  /** The revision of the schedule when the request was planned. */
  revision: string;
  /** When the occurrence was due, which precedes the trigger of a snooze. */
  dueAtMs: number;
  trigger: NotificationTrigger;
  content: NotificationContent;
  /** The formatted due time, which tells a late or snoozed notification from a current one. */
  dueTimeText: string;
  /** What Android's settings call the channel of this tone, vibration and importance. */
  channelName: string;
  /** Null for a notification without Done and Snooze. */
  actions: NotificationActions | null;
}

/** An Android channel cannot change after creation, so each combination of settings has its own. */
export function getChannelId({ tone, vibrate, important }: NotificationContent): string {
  return `${tone}-${vibrate ? 'vibrate' : 'still'}-${important ? 'important' : 'normal'}`;
}

/** The most follow-ups of one occurrence. NotificationResponseHandler.swift has the same value. */
export const FOLLOW_UP_COUNT = 4;

/** Returns the id of each follow-up of an occurrence, in the order in which they fire. */
export function listFollowUpIds(occurrenceKey: string): string[] {
  return Array.from(
    { length: FOLLOW_UP_COUNT },
    (_, index) => `${occurrenceKey}#followUp${index + 1}`,
  );
}

export function isFollowUp({ id }: NotificationRequest): boolean {
  return /#followUp\d+$/.test(id);
}

/** Returns the id of the request that repeats the request `id`, which may be a snooze or follow-up. */
export function getSnoozeId(id: string): string {
  return `${id.replace(/#(snooze|followUp\d+)$/, '')}#snooze`;
}

/** The time zone may have changed since the delivery, which moves the match by up to this much. */
const MAX_ZONE_SHIFT_MS = 12 * MS_PER_HOUR;

/** Returns `request` as the single occurrence that its trigger delivered at `deliveredAtMs`. */
export function resolveDeliveredRequest(
  request: NotificationRequest,
  deliveredAtMs: number,
  timeZone: string,
): NotificationRequest {
  const { occurrenceKey, trigger } = request;
  if (trigger.kind !== 'repeating') {
    return request;
  }
  const dueAtMs = deliveredAtMs - (deliveredAtMs % MS_PER_MINUTE);
  const { localDue } = findNextPatternTime(trigger.pattern, dueAtMs - MAX_ZONE_SHIFT_MS, timeZone);
  return {
    ...request,
    occurrenceKey: occurrenceKey.slice(0, occurrenceKey.lastIndexOf('@') + 1) + localDue,
    dueAtMs,
    trigger: { kind: 'wallClock', instantMs: dueAtMs, dateTime: localDue },
  };
}
