import {
  SchedulableTriggerInputTypes,
  type NotificationContentInput,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { getTimeZone } from 'react-native-localize';

import { getTimePart, parseDateFields, toMinuteOfDay, type LocalTime } from '../../../lib/calendar';
import {
  getSnoozeId,
  resolveDeliveredRequest,
  type NotificationRequest,
  type NotificationTrigger,
} from '../../../lib/notifications/request';
import { parseNotificationData, toNotificationData } from '../../core/notification-data';

export const CATEGORY_ID = 'reminder';

/** expo-notifications truncates a date to whole seconds, and rejects one that has passed. */
const MIN_TRIGGER_DELAY_MS = 2000;

function getTimeFields(time: LocalTime) {
  const minuteOfDay = toMinuteOfDay(time);
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

export function toTriggerInput(trigger: NotificationTrigger): NotificationTriggerInput {
  const type = SchedulableTriggerInputTypes.CALENDAR;
  if (trigger.kind === 'repeating') {
    const { time, weekday, ...dateFields } = trigger.pattern;
    return {
      type,
      ...dateFields,
      // iOS numbers Sunday 1.
      ...(weekday !== undefined && { weekday: weekday + 1 }),
      ...getTimeFields(time),
      repeats: true,
    };
  }
  const earliestMs = Date.now() + MIN_TRIGGER_DELAY_MS;
  // A DATE trigger is an interval, so only a calendar trigger follows the wall clock on travel.
  // One whose time has passed would never fire.
  if (trigger.kind === 'wallClock' && trigger.instantMs >= earliestMs) {
    const { dateTime } = trigger;
    return {
      type,
      ...parseDateFields(dateTime),
      ...getTimeFields(getTimePart(dateTime)),
      repeats: false,
    };
  }
  return {
    type: SchedulableTriggerInputTypes.DATE,
    date: Math.max(trigger.instantMs, earliestMs),
  };
}

function getSound(tone: string): boolean | string {
  return tone === 'silent' || tone === 'default' ? tone === 'default' : `${tone}.wav`;
}

export function toContentInput(request: NotificationRequest): NotificationContentInput {
  const { content, actions } = request;
  return {
    title: content.title,
    subtitle: request.dueTimeText,
    body: content.body,
    sound: getSound(content.tone),
    interruptionLevel: content.important ? 'timeSensitive' : 'active',
    data: { ...toNotificationData(request), ...(actions && { snoozeMin: actions.snoozeMin }) },
    ...(actions && { categoryIdentifier: CATEGORY_ID }),
  };
}

/**
 * Returns the request in a notification's `data`, or null when there is none. For a notification
 * that has been delivered, it names the occurrence. NotificationResponseHandler.swift copies a
 * snoozed notification, and adds `firstDeliveredAtMs` and `snoozeUntilMs` to the copy.
 */
export function parseRequest(
  data: Record<string, unknown> | undefined,
  deliveredAtMs?: number,
): NotificationRequest | null {
  const storedRequest = parseNotificationData(data);
  const { firstDeliveredAtMs = deliveredAtMs, snoozeUntilMs } = data ?? {};
  if (storedRequest === null || typeof firstDeliveredAtMs !== 'number') {
    return storedRequest;
  }
  const request = resolveDeliveredRequest(storedRequest, firstDeliveredAtMs, getTimeZone());
  if (typeof snoozeUntilMs !== 'number') {
    return request;
  }
  const id = getSnoozeId(request.id);
  return { ...request, id, trigger: { kind: 'instant', instantMs: snoozeUntilMs } };
}
