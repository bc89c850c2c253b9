import { getLocalDate, type LocalDate } from '../../../lib/calendar';
import type { Clock } from '../../../ports/clock';
import type { Database } from '../../../storage';
import { canEditCheckIn, isScheduledOn, type Habit } from '../domain/habit';
import { listHabitDays } from '../domain/habit-days';
import { calculateStreak, updateCheckpoint, type HabitHistory } from '../domain/streak';
import { checkInsDefinition, habitsDefinition } from './habits-storage';

export type CheckInService = ReturnType<typeof createCheckInService>;

export function createCheckInService({ clock, database }: { clock: Clock; database: Database }) {
  const habits = database.getCollection(habitsDefinition);
  const checkIns = database.getLog(checkInsDefinition);

  function isCheckedIn(habitId: string, date: LocalDate): boolean {
    return checkIns.getEntries(date).some((checkIn) => checkIn.habitId === habitId);
  }

  function getHistory(habit: Habit): HabitHistory {
    return {
      habit,
      isCheckedIn: (date) => isCheckedIn(habit.id, date),
      listLogDates: () => checkIns.listDates(),
    };
  }

  function writeCheckIn(habitId: string, date: LocalDate, { isDone }: { isDone: boolean }): void {
    const habit = habits.getRecord(habitId);
    if (habit === undefined || isCheckedIn(habitId, date) === isDone) {
      return;
    }
    const otherCheckIns = checkIns.getEntries(date).filter((entry) => entry.habitId !== habitId);
    database.runTransaction(() => {
      checkIns.setEntries(date, isDone ? [...otherCheckIns, { habitId, date }] : otherCheckIns);
      const streakCheckpoint = updateCheckpoint(getHistory(habit), date);
      habits.putRecord({ ...habit, streakCheckpoint });
    });
  }

  return {
    checkIns,
    isCheckedIn,
    getStreak: (habit: Habit, today: LocalDate) => calculateStreak(getHistory(habit), today),

    /** Checks in on any date: a notification's Done counts for the day on which it was due. */
    addCheckIn: (habitId: string, date: LocalDate) => writeCheckIn(habitId, date, { isDone: true }),

    /** Throws a `RangeError` unless `date` is today or yesterday. */
    toggleCheckIn(habitId: string, date: LocalDate): void {
      const today = getLocalDate(clock.getNowMs(), clock.getTimeZone());
      if (!canEditCheckIn(date, today)) {
        throw new RangeError(`date must be ${today} or the day before, received ${date}`);
      }
      writeCheckIn(habitId, date, { isDone: !isCheckedIn(habitId, date) });
    },

    listDays(habit: Habit, range: { today: LocalDate; dayCount: number }) {
      const createdDate = getLocalDate(Date.parse(habit.createdAt), clock.getTimeZone());
      return listHabitDays(getHistory(habit), { ...range, createdDate });
    },

    /** `dueCount` covers the habits that are scheduled on `date` or were checked in anyway. */
    getProgress(date: LocalDate): { doneCount: number; dueCount: number } {
      const dueHabits = habits
        .listRecords()
        .filter((habit) => isScheduledOn(habit, date) || isCheckedIn(habit.id, date));
      const doneCount = dueHabits.filter(({ id }) => isCheckedIn(id, date)).length;
      return { doneCount, dueCount: dueHabits.length };
    },
  };
}
