import notifee, { AlarmType, TriggerType, type Notification } from 'react-native-notify-kit';

import { reminderAlarmsModule, type ChannelOptions } from '../../../../modules/reminder-delivery';
import type { NotificationRequest } from '../../../lib/notifications/request';
import type { NotificationScheduler } from '../../../ports/notification-scheduler';
import { parseNotificationData } from '../../core/notification-data';
import { shareConcurrentCalls } from '../../core/share-concurrent-calls';
import { subscribeToEvents } from './notify-kit-events';
import { toChannelOptions, toNotification } from './notify-kit-notification';

/** notify-kit throws on a timestamp that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 1000;

function parseRequests(entries: { notification: Notification }[]): NotificationRequest[] {
  return entries.flatMap(({ notification }) => parseNotificationData(notification.data) ?? []);
}

export function createNotifyKitScheduler(): NotificationScheduler {
  // notify-kit's own createChannel cannot give a channel the alarm usage.
  const createChannel = shareConcurrentCalls((options: ChannelOptions) =>
    reminderAlarmsModule.createChannel(options),
  );

  return {
    listPending: async () => parseRequests(await notifee.getTriggerNotifications()),
    listDisplayed: async () => parseRequests(await notifee.getDisplayedNotifications()),

    async scheduleNotification(request) {
      const channel = toChannelOptions(request);
      await createChannel(channel);
      await notifee.createTriggerNotification(toNotification(request, channel.id), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(request.trigger.instantMs, Date.now() + MIN_TRIGGER_DELAY_MS),
        alarmManager: {
          // Some vendors defer exact-while-idle alarms, but none defers an alarm clock.
          type: request.content.important
            ? AlarmType.SET_ALARM_CLOCK
            : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
        },
      });
    },

    cancelNotifications: (ids) => notifee.cancelTriggerNotifications(ids),
    dismissNotifications: (ids) => notifee.cancelDisplayedNotifications(ids),

    // Android starts JavaScript for every action, so no response is ever stored.
    listStoredResponses: async () => [],
    deleteStoredResponse: async () => {},

    setEventHandler(handleEvent) {
      subscribeToEvents(handleEvent);
      void reminderAlarmsModule.scheduleRecoveryAlarm();
    },
  };
}
