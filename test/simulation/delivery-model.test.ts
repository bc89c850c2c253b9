import * as fc from 'fast-check';

import { parseOccurrenceKey } from '../../src/features/scheduling';
import { addDays, getLocalDate, toLocalTime } from '../../src/lib/calendar';
import { isFollowUp } from '../../src/lib/notifications/request';
import {
  REPEATS,
  TITLES,
  createModelAndPhone,
  getExpectedLocalDue,
  runCommand,
  type Model,
} from './delivery-model';
import type { SimulatedPhone } from './simulated-phone';

const titleArbitrary = fc.constantFrom(...TITLES);
const minutesArbitrary = fc.constantFrom(5, 10, 90, 600, 1500);
const editArbitrary = fc.record({
  type: fc.constant('edit'),
  title: titleArbitrary,
  repeat: fc.constantFrom(...Object.keys(REPEATS)),
  time: fc.integer({ min: 0, max: 47 }).map((halfHourCount) => toLocalTime(halfHourCount * 30)),
  followUpMin: fc.constantFrom(null, 5, 15, 30),
});

const commandArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.record({ type: fc.constant('wait'), minutes: minutesArbitrary }) },
  { weight: 5, arbitrary: fc.record({ type: fc.constantFrom('snooze', 'snooze', 'done') }) },
  { weight: 2, arbitrary: editArbitrary },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('doneEarly', 'skip', 'delete'),
      title: titleArbitrary,
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom('pause', 'resume', 'resume', 'restart') }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom('jumpForward', 'jumpBack', 'timedPause'),
      minutes: minutesArbitrary,
    }),
  },
);

function checkNewDeliveries(model: Model, { scheduler }: SimulatedPhone) {
  for (const { request, deliveredAtMs } of scheduler.deliveries.slice(model.checkedDeliveryCount)) {
    const { occurrenceKey: key, content, actions } = request;
    if (actions === null) {
      continue;
    }
    const task = model.tasks[content.title];
    const { date, localDue } = parseOccurrenceKey(key);
    const firedId = isFollowUp(request) ? request.id : key;
    const isRequestedSnooze =
      !isFollowUp(request) && model.snoozeUntilByKey.get(key) === deliveredAtMs;
    expect({
      firedId,
      localDue,
      isPaused: deliveredAtMs < model.pauseEndMs,
      isSettled: model.settledKeys.has(key),
      isRepeated: model.firedIds.has(firedId) && !isRequestedSnooze,
      isCancelledFollowUp:
        isFollowUp(request) && (task.followUpMin === null || model.snoozedKeys.has(key)),
    }).toEqual({
      firedId,
      localDue: getExpectedLocalDue(task, date),
      isPaused: false,
      isSettled: false,
      isRepeated: false,
      isCancelledFollowUp: false,
    });
    if (isRequestedSnooze) {
      model.snoozeUntilByKey.delete(key);
    } else {
      model.firedIds.add(firedId);
    }
  }
  model.checkedDeliveryCount = scheduler.deliveries.length;
}

/**
 * Checks that every remaining task still fires, on the day after everything that has been settled,
 * delivered or paused. A timed pause is left to end by itself.
 */
async function expectTasksToContinue(model: Model, phone: SimulatedPhone) {
  const isTimedPause = Number.isFinite(model.pauseEndMs);
  await runCommand(model, phone, { type: isTimedPause ? 'restart' : 'resume' });
  const lastMs = Math.max(
    phone.ports.clock.getNowMs(),
    model.pauseEndMs,
    ...phone.scheduler.deliveries.map(({ deliveredAtMs }) => deliveredAtMs),
  );
  const settledDates = [...model.settledKeys].map((key) => parseOccurrenceKey(key).date);
  const date = addDays([getLocalDate(lastMs, 'Asia/Qatar'), ...settledDates].sort().at(-1), 1);
  await phone.runUntil(`${addDays(date, -1)}T23:59+03:00`);
  await phone.openApp();
  await phone.runUntil(`${date}T23:59+03:00`);

  for (const [title, task] of Object.entries(model.tasks)) {
    const dueTimes = phone.scheduler.deliveries
      .filter(({ request }) => request.content.title === title && !isFollowUp(request))
      .map(({ request }) => parseOccurrenceKey(request.occurrenceKey).localDue)
      .filter((localDue) => localDue.startsWith(date));
    const expectedLocalDue = getExpectedLocalDue(task, date);
    expect(dueTimes).toEqual(expectedLocalDue === null ? [] : [expectedLocalDue]);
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
