import type { LocalDateTime } from '../calendar/index.ts';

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
  | { kind: 'wallClock'; instantMs: number; dateTime: LocalDateTime };

export interface NotificationRequest {
  id: string;
  occurrenceKey: string;
  /** When the occurrence was due, which precedes the trigger of a snooze. */
  dueAtMs: number;
  trigger: NotificationTrigger;
  content: NotificationContent;
  actionLabels: { done: string; snooze: string };
}
