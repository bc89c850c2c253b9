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
  /** The dates on which any habit has a check-in, oldest first. Only a recount reads them. */
  listLogDates(): readonly LocalDate[];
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

/** Counts from the first check-in, without the checkpoint. */
function recountStreak(history: HabitHistory, untilDate: LocalDate): Streak {
  const logDates = history.listLogDates();
  const start = { ...NO_STREAK, date: addDays(logDates[0] ?? untilDate, -1) };
  return advanceStreak(history, start, { untilDate, lastDate: logDates.at(-1) ?? untilDate });
}

function advanceFromCheckpoint(
  history: HabitHistory,
  checkpoint: StreakCheckpoint,
  untilDate: LocalDate,
): Streak {
  const lastDate = addDays(checkpoint.date, CHECKPOINT_LAG_DAYS);
  return advanceStreak(history, checkpoint, { untilDate, lastDate });
}

/**
 * Reads only the days after the checkpoint, unless that lies in the future because the clock ran
 * ahead. An unchecked `today` does not end the streak.
 */
export function calculateStreak(history: HabitHistory, today: LocalDate): Streak {
  const checkpoint = history.habit.streakCheckpoint;
  if (checkpoint === null) {
    return NO_STREAK;
  }
  const untilDate = history.isCheckedIn(today) ? today : addDays(today, -1);
  return checkpoint.date > untilDate
    ? recountStreak(history, untilDate)
    : advanceFromCheckpoint(history, checkpoint, untilDate);
}

/**
 * Returns the checkpoint after the check-in of `changedDate` was added or removed. A change on or
 * before the checkpoint, such as Done on an old notification, recounts the whole history.
 */
export function updateCheckpoint(history: HabitHistory, changedDate: LocalDate): StreakCheckpoint {
  const checkpoint = history.habit.streakCheckpoint;
  const trailingDate = addDays(changedDate, -CHECKPOINT_LAG_DAYS);
  if (checkpoint === null) {
    return { ...NO_STREAK, date: trailingDate };
  }
  const date = trailingDate > checkpoint.date ? trailingDate : checkpoint.date;
  const streak =
    changedDate > checkpoint.date
      ? advanceFromCheckpoint(history, checkpoint, date)
      : recountStreak(history, date);
  return { ...streak, date };
}
