import type { Localizer } from '../../../i18n';
import { getChannelId, type NotificationContent } from '../../../lib/notifications/request';
import type { NotificationTexts } from '../domain/create-request';

export const DIAGNOSTICS_ROUTE = '/reminder-health';

/** The settings of a notification that the app sends on its own behalf. */
export const APP_NOTIFICATION_SETTINGS = {
  tone: 'default',
  vibrate: true,
  important: false,
  route: DIAGNOSTICS_ROUTE,
};

interface TextOptions {
  localizer: Localizer;
  snoozeMin: number;
  getToneName(tone: string): string;
}

/** Returns the texts for one plan, in the current language. */
export function createNotificationTexts(options: TextOptions): NotificationTexts {
  const { localizer, snoozeMin, getToneName } = options;
  const t = localizer.i18n.getFixedT(null, 'scheduling');
  const { formatTime, joinDetails } = localizer.getFormatter();
  // Most requests of a plan share a channel, and a translation is slow on Hermes.
  const channelNames = new Map<string, string>();

  function getChannelName(content: NotificationContent): string {
    const { tone, vibrate, important } = content;
    const channelId = getChannelId(content);
    const name =
      channelNames.get(channelId) ??
      joinDetails(
        t(important ? 'channel.important' : 'channel.normal'),
        getToneName(tone),
        vibrate ? null : t('channel.noVibration'),
      );
    channelNames.set(channelId, name);
    return name;
  }

  return {
    actions: {
      doneLabel: t('doneAction'),
      snoozeLabel: t('snoozeAction', { count: snoozeMin }),
      snoozeMin,
    },
    get noticeContent() {
      return { ...APP_NOTIFICATION_SETTINGS, title: t('notice.title'), body: t('notice.body') };
    },
    formatTime,
    getChannelName,
  };
}
