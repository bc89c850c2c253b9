import * as Notifications from 'expo-notifications';

import { getTimePart, parseDateFields, toMinuteOfDay } from '../../lib/calendar';
import type { NotificationRequest, NotificationTrigger } from '../../lib/notifications/request';
import type { NotificationScheduler } from '../../ports/notification-scheduler';
import { parseNotificationData, toNotificationData } from '../core/notification-data';

const CATEGORY_ID = 'reminder';

function toTriggerInput(trigger: NotificationTrigger): Notifications.NotificationTriggerInput {
  if (trigger.kind === 'instant') {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: trigger.instantMs };
  }
  // A DATE trigger is an interval, so only a calendar trigger follows the wall clock on travel.
  const minuteOfDay = toMinuteOfDay(getTimePart(trigger.dateTime));
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    ...parseDateFields(trigger.dateTime),
    hour: Math.floor(minuteOfDay / 60),
    minute: minuteOfDay % 60,
    repeats: false,
  };
}

function parseRequests(requests: Notifications.NotificationRequest[]): NotificationRequest[] {
  return requests.flatMap(({ content }) => parseNotificationData(content.data) ?? []);
}

export const expoNotificationScheduler: NotificationScheduler = {
  listPending: async () => parseRequests(await Notifications.getAllScheduledNotificationsAsync()),
  listDisplayed: async () =>
    parseRequests(
      (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request),
    ),

  async scheduleNotification(request) {
    const { title, body, tone, important } = request.content;
    const options = { opensAppToForeground: false };
    await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
      { identifier: 'done', buttonTitle: request.actionLabels.done, options },
      { identifier: 'snooze', buttonTitle: request.actionLabels.snooze, options },
    ]);
    await Notifications.scheduleNotificationAsync({
      identifier: request.id,
      content: {
        title,
        body,
        data: toNotificationData(request),
        sound: tone !== 'silent',
        categoryIdentifier: CATEGORY_ID,
        interruptionLevel: important ? 'timeSensitive' : 'active',
      },
      trigger: toTriggerInput(request.trigger),
    });
  },

  async cancelNotifications(ids) {
    await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
  },

  async dismissNotifications(ids) {
    await Promise.all(ids.map((id) => Notifications.dismissNotificationAsync(id)));
  },

  setEventHandler(handleEvent) {
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    Notifications.addNotificationReceivedListener((notification) => {
      parseRequests([notification.request]).forEach(
        (request) => void handleEvent({ type: 'delivered', request }),
      );
    });
    Notifications.addNotificationResponseReceivedListener(({ actionIdentifier, notification }) => {
      const type =
        actionIdentifier === 'done' || actionIdentifier === 'snooze' ? actionIdentifier : 'open';
      parseRequests([notification.request]).forEach(
        (request) => void handleEvent({ type, request }),
      );
    });
  },
};
