import type { NotificationContent } from './request.ts';

/** Returns content with the system sound, vibration and normal importance. */
export function createStandardContent(
  fields: Pick<NotificationContent, 'title' | 'body' | 'route'>,
): NotificationContent {
  return { ...fields, tone: 'default', vibrate: true, important: false };
}
