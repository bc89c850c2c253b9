import type { Localizer } from '../../../i18n';
import { addDays, getLocalDate } from '../../../lib/calendar';
import type { Clock } from '../../../ports/clock';
import type { IdGenerator } from '../../../ports/id-generator';
import type { Database } from '../../../storage';
import { isScheduledOn, recordPastDays, type Habit, type HabitDraft } from '../domain/habit';
import { createCheckInService } from './check-in-service';
import { createHabitNotificationSource } from './habit-schedules';
import { habitsDefinition } from './habits-storage';

interface HabitsDependencies {
  clock: Clock;
  database: Database;
  idGenerator: IdGenerator;
  localizer: Localizer;
}

export type HabitsService = ReturnType<typeof createHabitsService>;

export function createHabitsService(dependencies: HabitsDependencies) {
  const { clock, database, idGenerator } = dependencies;
  const habits = database.getCollection(habitsDefinition);
  const checkInService = createCheckInService(dependencies);

  function listHabits(): Habit[] {
    return [...habits.listRecords()].sort((first, second) => first.order - second.order);
  }

  function createHabit(draft: HabitDraft): Habit {
    return {
      ...draft,
      id: idGenerator.createId(),
      order: (listHabits().at(-1)?.order ?? -1) + 1,
      createdAt: new Date(clock.getNowMs()).toISOString(),
      pastDays: [],
      streakCheckpoint: null,
    };
  }

  return {
    ...checkInService,
    habits,
    listHabits,
    notificationSource: createHabitNotificationSource(dependencies, checkInService),

    getHabitDraft(habitId: string): HabitDraft | null {
      const habit = habits.getRecord(habitId);
      if (habit === undefined) {
        return null;
      }
      const { name, icon, days, reminderTime } = habit;
      return { name, icon, days, reminderTime };
    },

    /** Creates a habit when `habitId` is null or no longer exists. Returns the habit's id. */
    saveHabit(habitId: string | null, draft: HabitDraft): string {
      const habit =
        (habitId === null ? undefined : habits.getRecord(habitId)) ?? createHabit(draft);
      const today = getLocalDate(clock.getNowMs(), clock.getTimeZone());
      // A check-in that already counts toward the streak keeps counting.
      const hasCountedToday =
        isScheduledOn(habit, today) && checkInService.isCheckedIn(habit.id, today);
      const lastKeptDate = hasCountedToday ? today : addDays(today, -1);
      const pastDays = recordPastDays(habit, draft.days, lastKeptDate);
      habits.putRecord({ ...habit, ...draft, name: draft.name.trim(), pastDays });
      return habit.id;
    },

    /** Deletes the habit and its check-ins, and returns a function that undoes the deletion. */
    deleteHabit(habitId: string): () => void {
      const deletedRows = habits.deleteRecord(habitId);
      return () => database.restoreRows(deletedRows);
    },
  };
}
