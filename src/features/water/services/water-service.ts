import { combineSubscribables } from '../../../lib/events';
import type { NotificationSource, PlanningContext, SchedulingService } from '../../scheduling';
import { createWaterLogService, type WaterLogDependencies } from './water-log-service';
import { createWaterSchedules, type WaterScheduleDependencies } from './water-schedules';

interface WaterDependencies extends WaterLogDependencies, WaterScheduleDependencies {
  scheduling: SchedulingService;
}

export type WaterService = ReturnType<typeof createWaterService>;

export function createWaterService(dependencies: WaterDependencies) {
  const { prayer, scheduling } = dependencies;
  const logService = createWaterLogService(dependencies);
  const { logs, settings } = logService;
  const { listSchedules, ...timeQueries } = createWaterSchedules(dependencies, logService);

  const notificationSource: NotificationSource = {
    ...combineSubscribables(settings, logs, prayer.settings),
    listSchedules,
    completeOccurrence(_occurrenceKey, completedAtMs) {
      logService.logWater(settings.getValue().quickAddAmountsMl.cup, completedAtMs);
    },
  };

  return {
    ...logService,
    ...timeQueries,
    notificationSource,

    /** Returns null while no drink reminder is scheduled. */
    findNextReminderMs(context: PlanningContext): number | null {
      const instantsMs = listSchedules(context).flatMap(
        (schedule) => scheduling.findUpcomingFireTime(schedule, context.nowMs)?.instantMs ?? [],
      );
      return instantsMs.length === 0 ? null : Math.min(...instantsMs);
    },
  };
}
