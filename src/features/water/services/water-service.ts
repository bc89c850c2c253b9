import type { Localizer } from '../../../i18n';
import { getDatePart, type LocalTime } from '../../../lib/calendar';
import { combineSubscribables } from '../../../lib/events';
import { createStandardContent } from '../../../lib/notifications/standard-content';
import { formatDecimal } from '../../../lib/numbers';
import { findNextFireTime } from '../../../lib/recurrence';
import { createStandingRule } from '../../../lib/recurrence/standing-rule';
import type { PlatformName } from '../../../ports/core-ports';
import type {
  NotificationSchedule,
  NotificationSource,
  PlanningContext,
  SchedulingService,
} from '../../scheduling';
import {
  IOS_MAX_WATER_REQUEST_COUNT,
  listReminderTimes,
  type ReminderWindow,
} from '../domain/reminder-times';
import { WATER_ROUTE } from '../domain/water';
import { createWaterLogService, type WaterLogDependencies } from './water-log-service';

interface WaterDependencies extends WaterLogDependencies {
  localizer: Localizer;
  platform: PlatformName;
  scheduling: SchedulingService;
}

export type WaterService = ReturnType<typeof createWaterService>;

export function createWaterService(dependencies: WaterDependencies) {
  const { localizer, platform, scheduling } = dependencies;
  const t = localizer.i18n.getFixedT(null, 'water');
  const logService = createWaterLogService(dependencies);
  const { logs, settings } = logService;
  const requestQuota =
    platform === 'ios'
      ? { group: 'water', maxRequestCount: IOS_MAX_WATER_REQUEST_COUNT }
      : undefined;

  const getDoneAmountMl = () => settings.getValue().quickAddAmountsMl.cup;

  function listPlatformTimes(window: ReminderWindow): LocalTime[] {
    return listReminderTimes(window, requestQuota?.maxRequestCount);
  }

  function createSchedule(time: LocalTime, timeZone: string): NotificationSchedule {
    const rule = createStandingRule(time);
    return {
      id: `water:${time}`,
      revision: time,
      rule,
      requestQuota,
      findNextFireTime: (afterMs) => findNextFireTime(rule, afterMs, timeZone),
      getContent: () =>
        createStandardContent({
          title: t('notification.title'),
          body: t('notification.body', { amount: formatDecimal(getDoneAmountMl()) }),
          route: WATER_ROUTE,
        }),
      isSatisfied: (localDue) => logService.isGoalMet(getDatePart(localDue)),
    };
  }

  function listSchedules({ timeZone }: PlanningContext): NotificationSchedule[] {
    const currentSettings = settings.getValue();
    return currentSettings.remindersEnabled
      ? listPlatformTimes(currentSettings).map((time) => createSchedule(time, timeZone))
      : [];
  }

  const notificationSource: NotificationSource = {
    ...combineSubscribables(settings, logs),
    listSchedules,
    completeOccurrence(_occurrenceKey, completedAtMs) {
      logService.logWater(getDoneAmountMl(), completedAtMs);
    },
  };

  return {
    ...logService,
    notificationSource,
    /** Returns the daily reminder times that `window` gives on this platform. */
    listPlatformTimes,

    /** Returns null while drink reminders are off. */
    findNextReminderMs(context: PlanningContext): number | null {
      const instantsMs = listSchedules(context).flatMap(
        (schedule) => scheduling.findUpcomingFireTime(schedule, context.nowMs)?.instantMs ?? [],
      );
      return instantsMs.length === 0 ? null : Math.min(...instantsMs);
    },
  };
}
