import type { Localizer } from '../../../i18n';
import { getDatePart, type LocalTime } from '../../../lib/calendar';
import { createStandardContent } from '../../../lib/notifications/standard-content';
import { findNextFireTime } from '../../../lib/recurrence';
import { createStandingRule } from '../../../lib/recurrence/standing-rule';
import type { Database } from '../../../storage';
import {
  parseOccurrenceKey,
  type NotificationSchedule,
  type NotificationSource,
} from '../../scheduling';
import { HABITS_ROUTE, type Habit } from '../domain/habit';
import type { CheckInService } from './check-in-service';
import { habitsDefinition } from './habits-storage';

export function createHabitNotificationSource(
  { database, localizer }: { database: Database; localizer: Localizer },
  checkInService: CheckInService,
): NotificationSource {
  const habits = database.getCollection(habitsDefinition);
  const t = localizer.i18n.getFixedT(null, 'habits');

  function createSchedule(habit: Habit, time: LocalTime, timeZone: string): NotificationSchedule {
    const rule = createStandingRule(time, habit.days);
    return {
      id: habit.id,
      revision: `${time} ${habit.days.join('')}`,
      rule,
      findNextFireTime: (afterMs) => findNextFireTime(rule, afterMs, timeZone),
      getContent: () =>
        createStandardContent({
          title: habit.name,
          body: t('notificationBody'),
          route: HABITS_ROUTE,
        }),
      isSatisfied: (localDue) => checkInService.isCheckedIn(habit.id, getDatePart(localDue)),
    };
  }

  return {
    // A check-in also rewrites its habit's checkpoint, so this covers `isSatisfied` too.
    subscribe: habits.subscribe,
    listSchedules: ({ timeZone }) =>
      habits
        .listRecords()
        .flatMap((habit) =>
          habit.reminderTime === null ? [] : [createSchedule(habit, habit.reminderTime, timeZone)],
        ),
    completeOccurrence(occurrenceKey) {
      const { scheduleId, date } = parseOccurrenceKey(occurrenceKey);
      checkInService.addCheckIn(scheduleId, date);
    },
  };
}
