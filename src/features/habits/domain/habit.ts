import { array, number, object, string, type InferType } from 'yup';

import { ALL_WEEKDAYS, addDays, getWeekday, type LocalDate } from '../../../lib/calendar/index.ts';
import {
  instantSchema,
  localDateSchema,
  localTimeSchema,
  weekdaysSchema,
} from '../../../lib/calendar/schemas.ts';

export const MAX_HABIT_NAME_LENGTH = 80;
export const HABITS_ROUTE = '/habits';

export const HABIT_ICON_NAMES = [
  'book',
  'walk',
  'workout',
  'sleep',
  'food',
  'language',
  'medicine',
  'cycling',
  'heart',
  'plant',
  'writing',
  'call',
] as const;

export type HabitIconName = (typeof HABIT_ICON_NAMES)[number];

const dayCountSchema = number().required().integer().min(0);

export const habitDraftSchema = object({
  name: string().trim().required().max(MAX_HABIT_NAME_LENGTH),
  icon: string().required().oneOf(HABIT_ICON_NAMES),
  days: weekdaysSchema,
  reminderTime: localTimeSchema.nullable(),
});

export const habitSchema = habitDraftSchema.shape({
  id: string().required(),
  order: number().required().integer(),
  createdAt: instantSchema,
  /** Earlier values of `days`, oldest first, each in effect up to and including `untilDate`. */
  pastDays: array(object({ untilDate: localDateSchema, days: weekdaysSchema })).required(),
  /** The streak at the end of `date`. Null until the first check-in. */
  streakCheckpoint: object({
    date: localDateSchema,
    currentDayCount: dayCountSchema,
    bestDayCount: dayCountSchema,
  })
    .nullable()
    .defined(),
});

export const checkInSchema = object({ habitId: string().required(), date: localDateSchema });

export type HabitDraft = InferType<typeof habitDraftSchema>;
export type Habit = InferType<typeof habitSchema>;
export type CheckIn = InferType<typeof checkInSchema>;

export const EMPTY_HABIT_DRAFT: HabitDraft = {
  name: '',
  icon: 'book',
  days: [...ALL_WEEKDAYS],
  reminderTime: null,
};

export function isScheduledOn(habit: Habit, date: LocalDate): boolean {
  const { days } = habit.pastDays.find(({ untilDate }) => date <= untilDate) ?? habit;
  return days.includes(getWeekday(date));
}

/** Returns `habit.pastDays` for a change to `newDays` that takes effect after `lastKeptDate`. */
export function recordPastDays(
  habit: Habit,
  newDays: readonly number[],
  lastKeptDate: LocalDate,
): Habit['pastDays'] {
  const isUnchanged = ALL_WEEKDAYS.every(
    (weekday) => habit.days.includes(weekday) === newDays.includes(weekday),
  );
  const isRecorded = habit.pastDays.some(({ untilDate }) => untilDate >= lastKeptDate);
  return isUnchanged || isRecorded
    ? habit.pastDays
    : [...habit.pastDays, { untilDate: lastKeptDate, days: habit.days }];
}

export function canEditCheckIn(date: LocalDate, today: LocalDate): boolean {
  return date === today || date === addDays(today, -1);
}

export function getHabitEditorRoute(habitId: string): string {
  return `${HABITS_ROUTE}/${encodeURIComponent(habitId)}`;
}
