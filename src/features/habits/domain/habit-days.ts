import { addDays, type LocalDate } from '../../../lib/calendar/index.ts';
import { isScheduledOn } from './habit.ts';
import type { HabitHistory } from './streak.ts';

export interface HabitDay {
  date: LocalDate;
  /** `streak` is a check-in since the last missed day, and `done` an earlier one. */
  state: 'streak' | 'done' | 'missed' | 'pending' | 'rest';
}

interface DayRange {
  today: LocalDate;
  dayCount: number;
  /** An unchecked day before this date is not missed. */
  createdDate: LocalDate;
}

/** Returns the `dayCount` days that end with `today`, oldest first. */
export function listHabitDays(
  { habit, isCheckedIn }: HabitHistory,
  { today, dayCount, createdDate }: DayRange,
): HabitDay[] {
  const days: HabitDay[] = [];
  let isInCurrentStreak = true;
  for (let daysAgo = 0; daysAgo < dayCount; daysAgo += 1) {
    const date = addDays(today, -daysAgo);
    if (isCheckedIn(date)) {
      days.push({ date, state: isInCurrentStreak ? 'streak' : 'done' });
    } else if (!isScheduledOn(habit, date)) {
      days.push({ date, state: 'rest' });
    } else if (date === today) {
      days.push({ date, state: 'pending' });
    } else {
      isInCurrentStreak = false;
      days.push({ date, state: date < createdDate ? 'rest' : 'missed' });
    }
  }
  return days.reverse();
}
