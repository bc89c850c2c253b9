import type { NotificationRequest } from '../../lib/notifications/request';

/** Each notification carries its whole request, which makes the OS the record of what is pending. */
export function toNotificationData(request: NotificationRequest): { request: string } {
  return { request: JSON.stringify(request) };
}

/** Returns null for a notification that was not created from a request. */
export function parseNotificationData(
  data: Record<string, unknown> | undefined,
): NotificationRequest | null {
  return typeof data?.request === 'string'
    ? (JSON.parse(data.request) as NotificationRequest)
    : null;
}
