import * as fc from 'fast-check';

import {
  MS_PER_DAY,
  MS_PER_MINUTE,
  getLocalDateTime,
  getTimePart,
  toLocalTime,
} from '../../src/lib/calendar';
import { addTask, buildTimeRule, replaceFirstRule } from '../builders/reminders';
import { createSimulatedPhone, type SimulatedPhone } from './simulated-phone';

const TITLES = ['A', 'B', 'C'];
const SNOOZE_MS = 10 * MS_PER_MINUTE;

interface ModelTask {
  id: string;
  time: string;
  isDeleted: boolean;
}

/** What the user has done, from which the allowed deliveries follow. */
interface Model {
  tasks: Record<string, ModelTask>;
  isPaused: boolean;
  doneKeys: Set<string>;
  /** Occurrences that have fired since the clock last moved back. */
  firedKeys: Set<string>;
  snoozeUntilByKey: Map<string, number>;
  checkedDeliveryCount: number;
}

const titleArbitrary = fc.constantFrom(...TITLES);
const timeArbitrary = fc
  .integer({ min: 0, max: 47 })
  .map((halfHourCount) => toLocalTime(halfHourCount * 30));
const minutesArbitrary = fc.constantFrom(5, 10, 90, 600, 1500);

const commandArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.record({ type: fc.constant('wait'), minutes: minutesArbitrary }) },
  { weight: 5, arbitrary: fc.record({ type: fc.constantFrom('snooze', 'snooze', 'done') }) },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('edit'), title: titleArbitrary, time: timeArbitrary }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('doneEarly', 'doneEarly', 'delete'),
      title: titleArbitrary,
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom('pause', 'resume', 'resume', 'restart') }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('jumpForward', 'jumpBack'),
      minutes: minutesArbitrary,
    }),
  },
);

function buildDailyRule(time: string) {
  return buildTimeRule('daily', `2027-01-01T${time}`);
}

async function respond(
  model: Model,
  { ports, scheduler }: SimulatedPhone,
  type: 'done' | 'snooze',
) {
  const request = scheduler.getDisplayed().at(-1);
  if (request === undefined) {
    return;
  }
  if (type === 'done') {
    model.doneKeys.add(request.occurrenceKey);
  } else {
    model.snoozeUntilByKey.set(request.occurrenceKey, ports.clock.getNowMs() + SNOOZE_MS);
  }
  await scheduler.pressNotification(request.id, type);
}

function completeEarly(model: Model, { scheduler, services }: SimulatedPhone, title: string) {
  const request = scheduler.getPending().find(({ content }) => content.title === title);
  if (request !== undefined) {
    model.doneKeys.add(request.occurrenceKey);
    services.scheduling.completeOccurrence({
      key: request.occurrenceKey,
      dueAtMs: request.dueAtMs,
    });
  }
}

/** Commands that the user gives inside the app, which is opened for them and closed again. */
function runInApp(model: Model, phone: SimulatedPhone, { type, title, time }) {
  const task = model.tasks[title];
  if (type === 'edit' && !task.isDeleted) {
    task.time = time;
    replaceFirstRule(phone, task.id, buildDailyRule(time));
  } else if (type === 'delete') {
    task.isDeleted = true;
    phone.services.reminders.deleteTask(task.id);
  } else if (type === 'doneEarly') {
    completeEarly(model, phone, title);
  } else if (type === 'pause') {
    model.isPaused = true;
    phone.services.scheduling.pauseAll();
  } else if (type === 'resume') {
    model.isPaused = false;
    phone.services.scheduling.resumeAll();
  }
}

async function runCommand(model: Model, phone: SimulatedPhone, command) {
  const { clock } = phone.ports;
  const durationMs = command.minutes * MS_PER_MINUTE;
  switch (command.type) {
    case 'wait':
      return phone.runUntil(clock.getNowMs() + durationMs);
    case 'jumpForward':
      clock.advanceTime(durationMs);
      return phone.scheduler.waitUntilIdle();
    case 'jumpBack':
      model.firedKeys.clear();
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

function checkNewDeliveries(model: Model, { scheduler }: SimulatedPhone) {
  for (const { request, deliveredAtMs } of scheduler.deliveries.slice(model.checkedDeliveryCount)) {
    const { occurrenceKey: key, content, actions } = request;
    if (actions === null) {
      continue;
    }
    const task = model.tasks[content.title];
    const isRequestedSnooze = model.snoozeUntilByKey.get(key) === deliveredAtMs;
    expect({
      key,
      isPaused: model.isPaused,
      isDeleted: task.isDeleted,
      isDone: model.doneKeys.has(key),
      isRepeated: model.firedKeys.has(key) && !isRequestedSnooze,
      time: key.slice(-5),
    }).toEqual({
      key,
      isPaused: false,
      isDeleted: false,
      isDone: false,
      isRepeated: false,
      time: task.time,
    });
    if (isRequestedSnooze) {
      model.snoozeUntilByKey.delete(key);
    } else {
      model.firedKeys.add(key);
    }
  }
  model.checkedDeliveryCount = scheduler.deliveries.length;
}

async function createModelAndPhone(platform: 'android' | 'ios') {
  const phone = createSimulatedPhone({ platform, now: '2027-01-10T07:55+03:00' });
  const tasks = TITLES.map((title, index) => {
    const time = toLocalTime(480 + index * 300);
    const id = addTask(phone, { title, rules: [buildDailyRule(time)] });
    return [title, { id, time, isDeleted: false }];
  });
  await phone.closeApp();
  const model: Model = {
    tasks: Object.fromEntries(tasks),
    isPaused: false,
    doneKeys: new Set(),
    firedKeys: new Set(),
    snoozeUntilByKey: new Map(),
    checkedDeliveryCount: 0,
  };
  return { model, phone };
}

/** Checks that every remaining task still fires at its time, well after anything done early. */
async function expectTasksToContinue(model: Model, phone: SimulatedPhone) {
  await runCommand(model, phone, { type: 'resume' });
  const lastDoneMs = Math.max(
    ...[...model.doneKeys].map((key) => Date.parse(`${key.split('@')[1]}Z`)),
  );
  const lastFiredMs = Math.max(
    ...phone.scheduler.deliveries.map(({ deliveredAtMs }) => deliveredAtMs),
  );
  await phone.runUntil(Math.max(phone.ports.clock.getNowMs(), lastDoneMs, lastFiredMs) + SNOOZE_MS);
  await phone.openApp();
  const startMs = phone.ports.clock.getNowMs();
  await phone.runUntil(startMs + MS_PER_DAY);

  for (const [title, task] of Object.entries(model.tasks)) {
    const times = phone
      .listDeliveryTimes(title)
      .filter((date) => date.getTime() > startMs)
      .map((date) => getTimePart(getLocalDateTime(date.getTime(), 'Asia/Qatar')));
    expect(times).toEqual(task.isDeleted ? [] : expect.arrayContaining([task.time]));
  }
}

describe.each(['android', 'ios'] as const)('any sequence of commands on %s', (platform) => {
  it('fires only current occurrences, once each, and keeps firing', async () => {
    const commandsArbitrary = fc.array(commandArbitrary, {
      minLength: 10,
      maxLength: 30,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(commandsArbitrary, async (commands) => {
        const { model, phone } = await createModelAndPhone(platform);
        for (const command of commands) {
          await runCommand(model, phone, command);
          checkNewDeliveries(model, phone);
        }
        await expectTasksToContinue(model, phone);
      }),
      { seed: 20270110, numRuns: Number(process.env.MODEL_RUN_COUNT ?? 15) },
    );
  });
});
