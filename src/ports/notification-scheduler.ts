import type { NotificationRequest } from '../lib/notifications/request';

export type NotificationEvent =
  | { type: 'delivered' | 'done' | 'snooze' | 'open'; request: NotificationRequest }
  /** A reboot, an update, a clock, zone or access change, the recovery alarm or a stored response. */
  | { type: 'systemChange' };

/** A Done or Snooze that native code recorded, because iOS may start no JavaScript for it. */
export interface StoredResponse {
  id: string;
  type: 'done' | 'snooze';
  request: NotificationRequest;
  respondedAtMs: number;
}

/** A displayed request, also in an event or a response, names the occurrence that was delivered. */
export interface NotificationScheduler {
  /** After a force-stop, Android still lists requests whose alarms are gone. */
  listPending(): Promise<NotificationRequest[]>;
  /** Replaces any pending request with the same id. A trigger in the past fires at once. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotifications(ids: string[]): Promise<void>;
  listDisplayed(): Promise<NotificationRequest[]>;
  dismissNotifications(ids: string[]): Promise<void>;
  /** Returns the responses oldest first. */
  listStoredResponses(): Promise<StoredResponse[]>;
  deleteStoredResponse(id: string): Promise<void>;
  /** Call once per process. A background process stays alive until `handleEvent` settles. */
  setEventHandler(handleEvent: (event: NotificationEvent) => Promise<void>): void;
}
