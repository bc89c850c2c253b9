import type { NotificationRequest } from '../lib/notifications/request';

export interface NotificationEvent {
  type: 'delivered' | 'done' | 'snooze' | 'open';
  request: NotificationRequest;
}

export interface NotificationScheduler {
  listPending(): Promise<NotificationRequest[]>;
  /** Replaces any pending request with the same id. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotifications(ids: string[]): Promise<void>;
  listDisplayed(): Promise<NotificationRequest[]>;
  dismissNotifications(ids: string[]): Promise<void>;
  /** Call once per process. A background process stays alive until `handleEvent` settles. */
  setEventHandler(handleEvent: (event: NotificationEvent) => Promise<void>): void;
}
