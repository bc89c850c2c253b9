import type { Localizer } from '../../../i18n';
import { getDatePart, getLocalEpochDay, type LocalTime } from '../../../lib/calendar';
import { createStandardContent } from '../../../lib/notifications/standard-content';
import { formatDecimal } from '../../../lib/numbers';
import { findNextFireTime } from '../../../lib/recurrence';
import { createStandingRule } from '../../../lib/recurrence/standing-rule';
import type { PlatformName } from '../../../ports/core-ports';
import type { PrayerCalendar, PrayerService } from '../../prayer';
import type { NotificationSchedule, PlanningContext } from '../../scheduling';
import {
  findImminentFajrMs,
  findNextFastingFireTime,
  listFastingInstantsMs,
} from '../domain/fasting-times';
import {
  IOS_MAX_WATER_REQUEST_COUNT,
  listReminderTimes,
  type ReminderWindow,
} from '../domain/reminder-times';
import { WATER_ROUTE } from '../domain/water';
import type { WaterLogService } from './water-log-service';

export interface WaterScheduleDependencies {
  localizer: Localizer;
  platform: PlatformName;
  prayer: PrayerService;
}

export function createWaterSchedules(
  { localizer, platform, prayer }: WaterScheduleDependencies,
  { settings, isGoalMet }: WaterLogService,
) {
  const t = localizer.i18n.getFixedT(null, 'water');
  const maxCount = platform === 'ios' ? IOS_MAX_WATER_REQUEST_COUNT : undefined;
  const sharedFields = {
    requestQuota:
      maxCount === undefined ? undefined : { group: 'water', maxRequestCount: maxCount },
    isSatisfied: (localDue: string) => isGoalMet(getDatePart(localDue)),
  };

  function createContent(title: string) {
    const amount = formatDecimal(settings.getValue().quickAddAmountsMl.cup);
    const body = t('notification.body', { amount });
    return createStandardContent({ title, body, route: WATER_ROUTE });
  }

  function createDailySchedule(time: LocalTime, timeZone: string): NotificationSchedule {
    const rule = createStandingRule(time);
    return {
      ...sharedFields,
      id: `water:${time}`,
      revision: time,
      rule,
      findNextFireTime: (afterMs) => findNextFireTime(rule, afterMs, timeZone),
      getContent: () => createContent(t('notification.title')),
    };
  }

  function createFastingSchedule(
    calendar: PrayerCalendar,
    intervalMinutes: number,
  ): NotificationSchedule {
    return {
      ...sharedFields,
      id: 'water:fasting',
      revision: String(intervalMinutes),
      rule: null,
      findNextFireTime: (afterMs) =>
        findNextFastingFireTime({ calendar, intervalMinutes, maxCount }, afterMs),
      // The last one names Fajr, because a late alarm or a snooze can arrive after it.
      getContent({ instantMs }) {
        const fajrMs = findImminentFajrMs(calendar, instantMs);
        const time = fajrMs === null ? null : localizer.getFormatter().formatInstantTime(fajrMs);
        return createContent(
          time === null ? t('notification.title') : t('notification.suhoorTitle', { time }),
        );
      },
    };
  }

  return {
    /** A fast without a prayer location has no schedule: daytime reminders would be wrong. */
    listSchedules({ timeZone }: PlanningContext): NotificationSchedule[] {
      const { remindersEnabled, isFasting, ...window } = settings.getValue();
      if (!remindersEnabled) {
        return [];
      }
      if (isFasting) {
        const calendar = prayer.getCalendar();
        return calendar === null ? [] : [createFastingSchedule(calendar, window.intervalMinutes)];
      }
      return listReminderTimes(window, maxCount).map((time) => createDailySchedule(time, timeZone));
    },

    /** Returns the daily reminder times that `window` gives on this platform. */
    listPlatformTimes: (window: ReminderWindow) => listReminderTimes(window, maxCount),

    /** Returns this platform's reminders of the night that starts today; none without a location. */
    listTonightInstantsMs(intervalMinutes: number, nowMs: number): number[] {
      const calendar = prayer.getCalendar();
      if (calendar === null) {
        return [];
      }
      const epochDay = getLocalEpochDay(nowMs, calendar.timeZone);
      return listFastingInstantsMs({ calendar, intervalMinutes, maxCount }, epochDay);
    },
  };
}
