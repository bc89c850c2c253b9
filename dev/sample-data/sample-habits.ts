import type { HabitDraft } from '../../src/features/habits';
import { ALL_WEEKDAYS, addDays, getLocalDate, getWeekday } from '../../src/lib/calendar';
import { selectText, type SampleContext } from './sample-context';

interface SampleHabit extends Omit<HabitDraft, 'name'> {
  name: { en: string; ar: string };
  /** Counts back from today: days checked in, days missed, days checked in, and so on. */
  runLengths: number[];
}

const LARGE_DAY_COUNT = 3650;
const EVERY_DAY = [...ALL_WEEKDAYS];

const SAMPLE_HABITS: SampleHabit[] = [
  {
    name: { en: 'Daily Quran reading', ar: 'ورد القرآن' },
    icon: 'book',
    days: EVERY_DAY,
    reminderTime: '05:45',
    runLengths: [23, 1, 41, 1, 12, 2, 6, 1, 18, 1, 9, 2, 4, 1, 14],
  },
  {
    name: { en: 'Walk on the Corniche', ar: 'المشي على الكورنيش' },
    icon: 'walk',
    days: EVERY_DAY,
    reminderTime: '17:30',
    runLengths: [0, 1, 6, 2, 14],
  },
  {
    name: { en: 'Practise English', ar: 'مراجعة الإنجليزية' },
    icon: 'language',
    days: [0, 1, 2, 3, 4],
    reminderTime: null,
    runLengths: [5, 1, 13],
  },
  {
    name: { en: 'Sleep early', ar: 'النوم مبكرًا' },
    icon: 'sleep',
    days: EVERY_DAY,
    reminderTime: '22:00',
    runLengths: [0, 1, 2, 2, 12],
  },
];

/** Element `n` tells whether the habit was checked in `n` days ago. */
function expandRuns(runLengths: number[]): boolean[] {
  return runLengths.flatMap((length, index) => Array<boolean>(length).fill(index % 2 === 0));
}

/** `dayCount` repeats each habit's pattern over that many days. */
export function addSampleHabits(context: SampleContext, dayCount?: number): void {
  const { clock } = context.ports;
  const { database, habits } = context.services;
  const today = getLocalDate(clock.getNowMs(), clock.getTimeZone());
  database.runTransaction(() => {
    for (const { name, runLengths, ...fields } of SAMPLE_HABITS) {
      const pattern = expandRuns(runLengths);
      const firstDaysAgo = (dayCount ?? pattern.length) - 1;
      const habitId = habits.saveHabit(null, { ...fields, name: selectText(context, name) });
      const habit = habits.habits.getRecord(habitId);
      if (habit !== undefined) {
        const createdAt = `${addDays(today, -firstDaysAgo)}T09:00:00Z`;
        habits.habits.putRecord({ ...habit, createdAt });
      }
      for (let daysAgo = firstDaysAgo; daysAgo >= 0; daysAgo -= 1) {
        const date = addDays(today, -daysAgo);
        if (pattern[daysAgo % pattern.length] && fields.days.includes(getWeekday(date))) {
          habits.addCheckIn(habitId, date);
        }
      }
    }
  });
}

export async function loadSampleHabits(context: SampleContext): Promise<void> {
  addSampleHabits(context, context.size === 'large' ? LARGE_DAY_COUNT : undefined);
}
