import type { Localizer } from '../../../i18n';
import {
  addDays,
  getLocalDate,
  getTimePart,
  toHijriDate,
  toInstantMs,
  type LocalDate,
} from '../../../lib/calendar';
import { getNextFireTimes } from '../../../lib/recurrence';
import type { Clock } from '../../../ports/clock';
import type { Database } from '../../../storage';
import type { PreferencesService } from '../../preferences';
import { EMPTY_TASK_DRAFT, type RemindersService, type TaskDraft } from '../../reminders';
import { hawlDefinition } from './zakat-storage';

const REMINDER_TIME = '09:00';
const CATEGORY_ID = 'worship';

interface Hawl {
  /** Today or later. */
  nextDate: LocalDate;
  isReminderEnabled: boolean;
}

export interface HawlDependencies {
  clock: Clock;
  database: Database;
  localizer: Localizer;
  preferences: PreferencesService;
  reminders: RemindersService;
}

function findHijriAlert(draft: TaskDraft | null) {
  for (const { id, rule } of draft?.alerts ?? []) {
    if (rule.mode === 'time' && rule.repeat === 'hijriYearly') {
      return { id, rule };
    }
  }
  return null;
}

/** The hawl is an ordinary task, so editing or deleting that task changes the hawl. */
export function createHawlService(dependencies: HawlDependencies) {
  const { clock, database, localizer, preferences, reminders } = dependencies;
  const hawlSetting = database.getOptionalDocument(hawlDefinition);
  const t = localizer.i18n.getFixedT(null, 'zakat');

  const getToday = () => getLocalDate(clock.getNowMs(), clock.getTimeZone());

  function getHawlTask() {
    const taskId = hawlSetting.getValue()?.taskId ?? null;
    return { taskId, draft: taskId === null ? null : reminders.getTaskDraft(taskId) };
  }

  /** Returns null when no hawl is set, or its task or Hijri alert was deleted. */
  function getHawl(): Hawl | null {
    const { taskId, draft } = getHawlTask();
    const alert = findHijriAlert(draft);
    if (taskId === null || alert === null) {
      return null;
    }
    const timeZone = clock.getTimeZone();
    const todayStartMs = toInstantMs(`${getToday()}T00:00`, timeZone);
    const rule = { ...alert.rule, hijriAdjustmentDays: preferences.getValue().hijriAdjustmentDays };
    const [fireTime] = getNextFireTimes(rule, {
      afterInstant: new Date(todayStartMs - 1),
      occurrenceCount: 1,
      timeZone,
    });
    if (fireTime === undefined) {
      return null;
    }
    return {
      nextDate: getLocalDate(fireTime.getTime(), timeZone),
      isReminderEnabled: reminders.tasks.getRecord(taskId)?.enabled ?? false,
    };
  }

  function saveHawlTask(date: LocalDate): string {
    const { taskId, draft } = getHawlTask();
    const previousAlert = findHijriAlert(draft);
    const { hijriAdjustmentDays } = preferences.getValue();
    const { month: hijriMonth, day: hijriDay } = toHijriDate(date, hijriAdjustmentDays);
    // Starting tomorrow makes a hawl picked for today complete next year, and lets a later Hijri
    // adjustment move an upcoming one earlier without skipping it.
    const startDate = date < getToday() ? date : addDays(getToday(), 1);
    const time = previousAlert === null ? REMINDER_TIME : getTimePart(previousAlert.rule.startAt);
    const startAt = `${startDate}T${time}`;
    const rule = { mode: 'time', repeat: 'hijriYearly', hijriMonth, hijriDay, startAt } as const;
    const otherAlerts = draft?.alerts.filter(({ id }) => id !== previousAlert?.id) ?? [];
    const newDraft = {
      ...EMPTY_TASK_DRAFT,
      title: t('hawl.taskTitle'),
      notes: t('hawl.taskNotes'),
      categoryId: CATEGORY_ID,
    };
    return reminders.saveTask(taskId, {
      ...(draft ?? newDraft),
      alerts: [{ id: previousAlert?.id ?? null, rule }, ...otherAlerts],
    });
  }

  return {
    hawlSetting,
    getHawl,

    /** Repeats on the Hijri month and day of `date`, and keeps the user's edits to the task. */
    setHawl(date: LocalDate): void {
      const setting = hawlSetting.getValue();
      // A hawl on day 30 falls on day 29 of a short month; confirming that date must not move it.
      const isUnchanged = setting !== null && date === getHawl()?.nextDate;
      database.runTransaction(() => {
        const newSetting = isUnchanged ? setting : { date, taskId: saveHawlTask(date) };
        hawlSetting.setValue(newSetting);
        reminders.setTaskEnabled(newSetting.taskId, { enabled: true });
      });
    },

    /** Deletes the hawl's task, and returns a function that undoes the deletion. */
    clearHawl(): () => void {
      const { taskId } = getHawlTask();
      return taskId === null ? () => undefined : reminders.deleteTask(taskId);
    },
  };
}
