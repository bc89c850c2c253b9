import { MS_PER_MINUTE, getWeekday } from '../../src/lib/calendar';
import {
  addTask,
  buildPrayerRule,
  buildTimeRule,
  replaceFirstRule,
  selectCity,
} from '../builders/reminders';
import { createSimulatedPhone, type SimulatedPhone } from './simulated-phone';

export const SNOOZE_MS = 10 * MS_PER_MINUTE;

/** The 1st to 3rd of Sha'ban, Ramadan and Shawwal 1448, and of the month after. */
const FIRST_HIJRI_DAYS = /^2027-(01-(09|10|11)|02-(08|09|10)|03-(09|10|11)|04-(08|09|10))$/;

/** Each kind of rule, with an independent statement of the dates on which it is due. */
export const REPEATS = {
  daily: {
    buildRule: (startAt: string) => buildTimeRule('daily', startAt),
    isDueOn: () => true,
  },
  workweek: {
    buildRule: (startAt: string) => buildTimeRule('weekly', startAt, { days: [0, 1, 2, 3, 4] }),
    isDueOn: (date: string) => getWeekday(date) <= 4,
  },
  ending: {
    buildRule: (startAt: string) => buildTimeRule('daily', startAt, { endDate: '2027-02-07' }),
    isDueOn: (date: string) => date <= '2027-02-07',
  },
  hijri: {
    buildRule: (startAt: string) =>
      buildTimeRule('hijriMonthly', startAt, { hijriDays: [1, 2, 3] }),
    isDueOn: (date: string) => FIRST_HIJRI_DAYS.test(date),
  },
  ramadan: {
    buildRule: () => buildPrayerRule('dhuhr', { isRamadanOnly: true }),
    isDueOn: (date: string) => date >= '2027-02-08' && date <= '2027-03-08',
  },
};

const INITIAL_TASKS = {
  A: { repeat: 'daily', time: '08:00', followUpMin: 15 },
  B: { repeat: 'daily', time: '13:00', followUpMin: null },
  C: { repeat: 'workweek', time: '18:00', followUpMin: null },
  D: { repeat: 'ramadan', time: '12:00', followUpMin: 30 },
} as const;

export const TITLES = Object.keys(INITIAL_TASKS);

export interface ModelTask {
  id: string;
  repeat: keyof typeof REPEATS;
  time: string;
  followUpMin: number | null;
  isDeleted: boolean;
}

/** What the user has done, from which the allowed deliveries follow. */
export interface Model {
  tasks: Record<string, ModelTask>;
  pauseEndMs: number;
  /** Occurrences that are done or skipped. */
  settledKeys: Set<string>;
  /** Occurrences and follow-ups that have fired since the clock last moved back. */
  firedIds: Set<string>;
  /** Occurrences that have been snoozed since the clock last moved back. */
  snoozedKeys: Set<string>;
  snoozeUntilByKey: Map<string, number>;
  checkedDeliveryCount: number;
}

function buildRule({ repeat, time }: Pick<ModelTask, 'repeat' | 'time'>) {
  return REPEATS[repeat].buildRule(`2027-01-01T${time}`);
}

/** Returns the `FireTime.localDue` of the task on `date`, or null when it is not due then. */
export function getExpectedLocalDue(task: ModelTask, date: string): string | null {
  if (task.isDeleted || !REPEATS[task.repeat].isDueOn(date)) {
    return null;
  }
  return task.repeat === 'ramadan' ? `${date}~dhuhr0` : `${date}T${task.time}`;
}

/** Starts on Saturday 6 February, two days before Ramadan. */
export async function createModelAndPhone(platform: 'android' | 'ios') {
  const phone = createSimulatedPhone({ platform, now: '2027-02-06T07:55+03:00' });
  selectCity(phone, 'qa-doha');
  const tasks = Object.entries(INITIAL_TASKS).map(([title, task]) => {
    const id = addTask(phone, { title, rules: [buildRule(task)], followUpMin: task.followUpMin });
    return [title, { ...task, id, isDeleted: false }];
  });
  await phone.closeApp();
  const model: Model = {
    tasks: Object.fromEntries(tasks),
    pauseEndMs: -Infinity,
    settledKeys: new Set(),
    firedIds: new Set(),
    snoozedKeys: new Set(),
    snoozeUntilByKey: new Map(),
    checkedDeliveryCount: 0,
  };
  return { model, phone };
}

async function respond(
  model: Model,
  { ports, scheduler }: SimulatedPhone,
  type: 'done' | 'snooze',
) {
  const request = scheduler.getDisplayed().findLast(({ actions }) => actions !== null);
  if (request === undefined) {
    return;
  }
  if (type === 'done') {
    model.settledKeys.add(request.occurrenceKey);
  } else {
    model.snoozedKeys.add(request.occurrenceKey);
    model.snoozeUntilByKey.set(request.occurrenceKey, ports.clock.getNowMs() + SNOOZE_MS);
  }
  await scheduler.pressNotification(request.id, type);
}

function settleNext(model: Model, { scheduler, services }: SimulatedPhone, { type, title }) {
  const request = scheduler.getPending().find(({ content }) => content.title === title);
  if (request !== undefined) {
    const { completeOccurrence, skipOccurrence } = services.scheduling;
    const settleOccurrence = type === 'skip' ? skipOccurrence : completeOccurrence;
    model.settledKeys.add(request.occurrenceKey);
    settleOccurrence({ key: request.occurrenceKey, dueAtMs: request.dueAtMs });
  }
}

/** Commands that the user gives inside the app, which is opened for them and closed again. */
function runInApp(model: Model, phone: SimulatedPhone, command) {
  const { type, title, repeat, time, followUpMin, minutes } = command;
  const { reminders, scheduling } = phone.services;
  const task = model.tasks[title];
  if (type === 'edit' && !task.isDeleted) {
    Object.assign(task, { repeat, time, followUpMin });
    replaceFirstRule(phone, task.id, buildRule(task));
    reminders.saveTask(task.id, { ...reminders.getTaskDraft(task.id), followUpMin });
  } else if (type === 'delete') {
    task.isDeleted = true;
    reminders.deleteTask(task.id);
  } else if (type === 'doneEarly' || type === 'skip') {
    settleNext(model, phone, command);
  } else if (type === 'pause') {
    model.pauseEndMs = Infinity;
    scheduling.pauseAll();
  } else if (type === 'timedPause') {
    model.pauseEndMs = phone.ports.clock.getNowMs() + minutes * MS_PER_MINUTE;
    scheduling.pauseUntil(model.pauseEndMs);
  } else if (type === 'resume') {
    model.pauseEndMs = -Infinity;
    scheduling.resumeAll();
  }
}

export async function runCommand(model: Model, phone: SimulatedPhone, command) {
  const { clock } = phone.ports;
  const durationMs = command.minutes * MS_PER_MINUTE;
  switch (command.type) {
    case 'wait':
      return phone.runUntil(clock.getNowMs() + durationMs);
    case 'jumpForward':
      clock.advanceTime(durationMs);
      return phone.scheduler.waitUntilIdle();
    case 'jumpBack':
      model.firedIds.clear();
      model.snoozedKeys.clear();
      if (model.pauseEndMs <= clock.getNowMs()) {
        model.pauseEndMs = -Infinity;
      }
      clock.advanceTime(-durationMs);
      // iOS runs no code on a clock change, so a repeating trigger is corrected on the next launch.
      return phone.ports.platform === 'ios'
        ? runCommand(model, phone, { type: 'restart' })
        : phone.scheduler.waitUntilIdle();
    case 'snooze':
    case 'done':
      return respond(model, phone, command.type);
    default:
      await phone.openApp();
      runInApp(model, phone, command);
      return phone.closeApp();
  }
}
