import { addDays, type LocalDate } from '../../../lib/calendar/index.ts';
import { isScheduledOn, type Habit } from './habit.ts';

/**
 * The checkpoint trails the newest check-in by this many days, so that today and yesterday can
 * change without moving it back. No check-in lies further ahead of it.
 */
const CHECKPOINT_LAG_DAYS = 2;

export interface Streak {
  currentDayCount: number;
  bestDayCount: number;
}

export type StreakCheckpoint = Streak & { date: LocalDate };

export interface HabitHistory {
  habit: Habit;
  isCheckedIn(date: LocalDate): boolean;
}

const NO_STREAK: Streak = { currentDayCount: 0, bestDayCount: 0 };

/** Counts the days after `checkpoint.date` up to `untilDate`. None after `lastDate` is checked in. */
function advanceStreak(
  { habit, isCheckedIn }: HabitHistory,
  checkpoint: StreakCheckpoint,
  { untilDate, lastDate }: { untilDate: LocalDate; lastDate: LocalDate },
): Streak {
  let { currentDayCount, bestDayCount } = checkpoint;
  for (let date = addDays(checkpoint.date, 1); date <= untilDate; date = addDays(date, 1)) {
    if (date > lastDate && currentDayCount === 0) {
      break;
    }
    if (isScheduledOn(habit, date)) {
      currentDayCount = isCheckedIn(date) ? currentDayCount + 1 : 0;
      bestDayCount = Math.max(bestDayCount, currentDayCount);
    }
  }
  return { currentDayCount, bestDayCount };
}

/** Reads only the days after the checkpoint. An unchecked `today` does not end the streak. */
export function calculateStreak(history: HabitHistory, today: LocalDate): Streak {
  const checkpoint = history.habit.streakCheckpoint;
  if (checkpoint === null) {
    return NO_STREAK;
  }
  return advanceStreak(history, checkpoint, {
    untilDate: history.isCheckedIn(today) ? today : addDays(today, -1),
    lastDate: addDays(checkpoint.date, CHECKPOINT_LAG_DAYS),
  });
}

/**
 * Returns the checkpoint after the check-in of `changedDate` was added or removed. A change on or
 * before the checkpoint, such as Done on an old notification, recounts from `getFirstLogDate()`.
 */
export function updateCheckpoint(
  history: HabitHistory,
  changedDate: LocalDate,
  getFirstLogDate: () => LocalDate,
): StreakCheckpoint {
  const checkpoint = history.habit.streakCheckpoint;
  const trailingDate = addDays(changedDate, -CHECKPOINT_LAG_DAYS);
  if (checkpoint === null) {
    return { ...NO_STREAK, date: trailingDate };
  }
  const date = trailingDate > checkpoint.date ? trailingDate : checkpoint.date;
  const start =
    changedDate > checkpoint.date
      ? checkpoint
      : { ...NO_STREAK, date: addDays(getFirstLogDate(), -1) };
  const lastDate = addDays(checkpoint.date, CHECKPOINT_LAG_DAYS);
  return { ...advanceStreak(history, start, { untilDate: date, lastDate }), date };
}
