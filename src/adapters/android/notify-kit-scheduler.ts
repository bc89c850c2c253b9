import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import type { NotificationContent, NotificationRequest } from '../../lib/notifications/request';
import type { NotificationEvent, NotificationScheduler } from '../../ports/notification-scheduler';
import { parseNotificationData, toNotificationData } from '../core/notification-data';

/** notify-kit throws on a timestamp that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** Android parses the title and body as HTML. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

/** A channel cannot change after creation, so each combination of settings has its own. */
function createChannel({ tone, vibrate, important }: NotificationContent): Promise<string> {
  const id = [tone, vibrate ? 'vibrate' : 'still', important ? 'important' : 'normal'].join('-');
  return notifee.createChannel({
    id,
    name: id,
    importance: AndroidImportance.HIGH,
    vibration: vibrate,
    ...(tone !== 'silent' && { sound: tone }),
  });
}

function toNotification(request: NotificationRequest, channelId: string): Notification {
  return {
    id: request.id,
    title: escapeHtml(request.content.title),
    body: escapeHtml(request.content.body),
    data: toNotificationData(request),
    android: {
      channelId,
      category: AndroidCategory.REMINDER,
      timestamp: request.dueAtMs,
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: [
        { title: request.actionLabels.done, pressAction: { id: 'done' } },
        { title: request.actionLabels.snooze, pressAction: { id: 'snooze' } },
      ],
    },
  };
}

function getEventType({ type, detail }: Event): NotificationEvent['type'] | null {
  switch (type) {
    case EventType.DELIVERED:
      return 'delivered';
    case EventType.PRESS:
      return 'open';
    case EventType.ACTION_PRESS:
      return detail.pressAction?.id === 'done' ? 'done' : 'snooze';
    default:
      return null;
  }
}

function parseRequests(entries: { notification: Notification }[]): NotificationRequest[] {
  return entries.flatMap(({ notification }) => parseNotificationData(notification.data) ?? []);
}

export const notifyKitScheduler: NotificationScheduler = {
  listPending: async () => parseRequests(await notifee.getTriggerNotifications()),
  listDisplayed: async () => parseRequests(await notifee.getDisplayedNotifications()),

  async scheduleNotification(request) {
    const { important } = request.content;
    await notifee.createTriggerNotification(
      toNotification(request, await createChannel(request.content)),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(request.trigger.instantMs, Date.now() + MIN_TRIGGER_DELAY_MS),
        alarmManager: {
          type: important ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
        },
      },
    );
  },

  async cancelNotifications(ids) {
    await Promise.all(ids.map((id) => notifee.cancelTriggerNotification(id)));
  },

  async dismissNotifications(ids) {
    await Promise.all(ids.map((id) => notifee.cancelDisplayedNotification(id)));
  },

  setEventHandler(handleEvent) {
    async function forwardEvent(event: Event): Promise<void> {
      const type = getEventType(event);
      const request = parseNotificationData(event.detail.notification?.data);
      if (type !== null && request !== null) {
        await handleEvent({ type, request });
      }
    }
    notifee.onForegroundEvent((event) => void forwardEvent(event));
    notifee.onBackgroundEvent(forwardEvent);
  },
};
