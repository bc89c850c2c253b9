import {
  AndroidCategory,
  AndroidLaunchActivityFlag,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import type { ChannelOptions } from '../../../../modules/reminder-delivery';
import { getChannelId, type NotificationRequest } from '../../../lib/notifications/request';
import { toNotificationData } from '../../core/notification-data';

export const OPEN_ACTION_ID = 'default';

const ALERT_ACTIVITY = 'qa.reminderstoolbox.delivery.AlertActivity';
/** The drawable that plugins/with-delivery.ts creates. */
const SMALL_ICON = 'reminder_icon';
const ICON_COLOR = '#8A1538';

const FULL_SCREEN_OPTIONS: NotificationAndroid = {
  category: AndroidCategory.ALARM,
  loopSound: true,
  // Without the access, Android shows a heads-up notification instead.
  fullScreenAction: {
    id: 'alert',
    launchActivity: ALERT_ACTIVITY,
    launchActivityFlags: [
      AndroidLaunchActivityFlag.NEW_TASK,
      AndroidLaunchActivityFlag.NO_USER_ACTION,
    ],
  },
};

/** Android parses the title and body as HTML. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

export function toChannelOptions({ content, channelName }: NotificationRequest): ChannelOptions {
  const { tone, vibrate, important } = content;
  return { id: getChannelId(content), name: channelName, tone, vibrate, isAlarm: important };
}

export function toNotification(request: NotificationRequest, channelId: string): Notification {
  const { content, actions } = request;
  const body = escapeHtml(content.body);
  return {
    id: request.id,
    title: escapeHtml(content.title),
    subtitle: request.dueTimeText,
    body,
    data: toNotificationData(request),
    android: {
      channelId,
      category: AndroidCategory.REMINDER,
      smallIcon: SMALL_ICON,
      color: ICON_COLOR,
      timestamp: request.dueAtMs,
      // A late alarm that is set again while it fires must not sound twice.
      onlyAlertOnce: true,
      pressAction: { id: OPEN_ACTION_ID, launchActivity: 'default' },
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      ...(actions !== null && {
        actions: [
          { title: actions.doneLabel, pressAction: { id: 'done' } },
          { title: actions.snoozeLabel, pressAction: { id: 'snooze' } },
        ],
      }),
      ...(content.important && FULL_SCREEN_OPTIONS),
    },
  };
}
