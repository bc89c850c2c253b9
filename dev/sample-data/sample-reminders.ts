import { findCity } from '../../src/features/prayer/domain/cities';
import { EMPTY_TASK_DRAFT, type AlertRule, type TaskDraft } from '../../src/features/reminders';
import { ALL_WEEKDAYS, addDays, getLocalDate, toInstantMs } from '../../src/lib/calendar';
import { generateTaskDrafts } from './generate-task-drafts';
import { selectText, type SampleContext } from './sample-context';

const LARGE_TASK_COUNT = 1000;

export function loadSampleReminders(context: SampleContext): void {
  const { clock } = context.ports;
  const { database, prayer, reminders } = context.services;
  const nowMs = clock.getNowMs();
  const today = getLocalDate(nowMs, clock.getTimeZone());

  function addTask(
    title: { en: string; ar: string },
    fields: Partial<TaskDraft>,
    ...rules: AlertRule[]
  ): string {
    const alerts = rules.map((rule) => ({ id: null, rule }));
    return reminders.saveTask(null, {
      ...EMPTY_TASK_DRAFT,
      title: selectText(context, title),
      ...fields,
      alerts,
    });
  }

  const doha = findCity('qa-doha');
  if (doha !== undefined) {
    prayer.selectCity(doha);
  }

  // Created before its time today, so that it is overdue from 09:00.
  clock.setNowMs(toInstantMs(`${today}T00:00`, clock.getTimeZone()));
  addTask(
    { en: 'Pay the Kahramaa bill', ar: 'دفع فاتورة كهرماء' },
    { categoryId: 'home' },
    { mode: 'time', repeat: 'monthly', startAt: `${today}T09:00` },
  );
  clock.setNowMs(nowMs);

  addTask(
    { en: 'Evening adhkar', ar: 'أذكار المساء' },
    { categoryId: 'worship' },
    { mode: 'prayer', prayer: 'maghrib', relation: 'before', offsetMin: 15, days: ALL_WEEKDAYS },
  );
  const notes = selectText(context, {
    en: 'One white tablet, after food.',
    ar: 'حبة بيضاء واحدة بعد الأكل.',
  });
  addTask(
    { en: 'Mum’s medicine', ar: 'دواء الوالدة' },
    { categoryId: 'health', important: true, notes },
    { mode: 'time', repeat: 'daily', startAt: `${today}T20:00` },
    { mode: 'prayer', prayer: 'fajr', relation: 'after', offsetMin: 30, days: ALL_WEEKDAYS },
  );
  addTask(
    { en: 'Swimming class', ar: 'حصة السباحة' },
    { categoryId: 'family' },
    { mode: 'time', repeat: 'weekly', startAt: `${addDays(today, 1)}T16:00` },
  );
  addTask(
    { en: 'Family majlis in Al Wakrah', ar: 'مجلس العائلة في الوكرة' },
    { categoryId: 'family' },
    { mode: 'time', repeat: 'nthWeekday', ordinal: 1, weekday: 5, startAt: `${today}T19:30` },
  );
  const disabledTaskId = addTask(
    { en: 'Water the palms', ar: 'سقي النخيل' },
    { categoryId: 'home' },
    { mode: 'time', repeat: 'everyN', n: 3, startAt: `${today}T06:30` },
  );
  reminders.setTaskEnabled(disabledTaskId, { enabled: false });

  if (context.size === 'large') {
    database.runTransaction(() =>
      generateTaskDrafts(LARGE_TASK_COUNT, today).forEach((draft) =>
        reminders.saveTask(null, draft),
      ),
    );
  }
}
