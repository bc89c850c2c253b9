import * as Notifications from 'expo-notifications';

import { reminderResponsesModule } from '../../../../modules/reminder-responses';
import type { NotificationActions } from '../../../lib/notifications/request';
import type {
  NotificationEvent,
  NotificationScheduler,
} from '../../../ports/notification-scheduler';
import { shareConcurrentCalls } from '../../core/share-concurrent-calls';
import { CATEGORY_ID, parseRequest, toContentInput, toTriggerInput } from './notification-payload';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function parseDelivered({ request, date }: Notifications.Notification) {
  return parseRequest(request.content.data, date);
}

function subscribeToEvents(handleEvent: (event: NotificationEvent) => Promise<void>): void {
  function forwardResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const request = parseDelivered(response.notification);
    const isTap = response.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
    // The Swift handler has already stored Done and Snooze, and the reconciliation applies them.
    void handleEvent(isTap && request ? { type: 'open', request } : { type: 'systemChange' });
  }

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  Notifications.addNotificationReceivedListener((notification) => {
    const request = parseDelivered(notification);
    if (request !== null) {
      void handleEvent({ type: 'delivered', request });
    }
  });
  Notifications.addNotificationResponseReceivedListener(forwardResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse !== null) {
    forwardResponse(launchResponse);
  }
}

/** Every notification shares the category, so its labels also change on those already shown. */
async function setCategory({ doneLabel, snoozeLabel }: NotificationActions): Promise<void> {
  const options = { opensAppToForeground: false };
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    { identifier: 'done', buttonTitle: doneLabel, options },
    { identifier: 'snooze', buttonTitle: snoozeLabel, options },
  ]);
}

export function createExpoNotificationScheduler(): NotificationScheduler {
  const registerCategory = shareConcurrentCalls(setCategory);

  return {
    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap(({ content }) => parseRequest(content.data) ?? []);
    },

    async listDisplayed() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.flatMap((notification) => parseDelivered(notification) ?? []);
    },

    async scheduleNotification(request) {
      if (request.actions !== null) {
        await registerCategory(request.actions);
      }
      await Notifications.scheduleNotificationAsync({
        identifier: request.id,
        content: toContentInput(request),
        trigger: toTriggerInput(request.trigger),
      });
    },

    async cancelNotifications(ids) {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },

    async dismissNotifications(ids) {
      await Promise.all(ids.map((id) => Notifications.dismissNotificationAsync(id)));
    },

    async listStoredResponses() {
      const responses = await reminderResponsesModule.listResponses();
      return responses
        .sort((first, second) => first.respondedAtMs - second.respondedAtMs)
        .flatMap(({ id, action, data, deliveredAtMs, respondedAtMs }) => {
          const request = parseRequest(data, deliveredAtMs);
          return request === null ? [] : [{ id, type: action, request, respondedAtMs }];
        });
    },

    deleteStoredResponse: (id) => reminderResponsesModule.deleteResponse(id),
    setEventHandler: subscribeToEvents,
  };
}
