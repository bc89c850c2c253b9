import * as fc from 'fast-check';

import {
  advanceClockTo,
  createTestApp,
  listDeliveryTimes,
  pressNotification,
  type TestApp,
} from '../../../../test/builders/create-test-app';
import { addCheckIns, addHabit } from '../../../../test/builders/trackers';
import { createServices } from '../../../bootstrap/create-services';
import { addDays } from '../../../lib/calendar';
import { habitSchema, isScheduledOn } from '../domain/habit';

function getStreak({ services: { habits } }: TestApp, habitId: string, today: string) {
  return habits.getStreak(habits.habits.getRecord(habitId), today);
}

function changeDays({ services: { habits } }: TestApp, habitId: string, days: number[]) {
  habits.saveHabit(habitId, { ...habits.getHabitDraft(habitId), days });
}

function listDatesEndingOn(lastDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount));
}

describe('streak of a Sunday, Tuesday and Thursday habit', () => {
  function createAppOnSunday() {
    const app = createTestApp({ now: '2027-01-17T08:00+03:00' });
    const habitId = addHabit(app, { days: [0, 2, 4] });
    addCheckIns(app, habitId, ['2027-01-10', '2027-01-12', '2027-01-14']);
    return { app, habitId };
  }

  it('survives rest days and an unchecked today', () => {
    const { app, habitId } = createAppOnSunday();

    expect(getStreak(app, habitId, '2027-01-17')).toEqual({ currentDayCount: 3, bestDayCount: 3 });
  });

  it('grows with the check-in of today', () => {
    const { app, habitId } = createAppOnSunday();

    app.services.habits.toggleCheckIn(habitId, '2027-01-17');

    expect(getStreak(app, habitId, '2027-01-17')).toEqual({ currentDayCount: 4, bestDayCount: 4 });
  });

  it('ends the day after a missed day and keeps the best', () => {
    const { app, habitId } = createAppOnSunday();

    expect(getStreak(app, habitId, '2027-01-18')).toEqual({ currentDayCount: 0, bestDayCount: 3 });
  });

  it('does not count a check-in on a rest day', () => {
    const { app, habitId } = createAppOnSunday();

    app.services.habits.toggleCheckIn(habitId, '2027-01-16');

    expect(getStreak(app, habitId, '2027-01-17').currentDayCount).toBe(3);
  });

  it('returns to its earlier value when the check-in is removed', () => {
    const { app, habitId } = createAppOnSunday();
    app.services.habits.toggleCheckIn(habitId, '2027-01-17');

    app.services.habits.toggleCheckIn(habitId, '2027-01-17');

    expect(getStreak(app, habitId, '2027-01-17')).toEqual({ currentDayCount: 3, bestDayCount: 3 });
  });

  it('keeps past days on their old schedule when the days change twice in one day', () => {
    const { app, habitId } = createAppOnSunday();

    changeDays(app, habitId, [5]);
    changeDays(app, habitId, [0, 1, 2, 3, 4, 5, 6]);

    expect(getStreak(app, habitId, '2027-01-17').currentDayCount).toBe(3);
  });

  it('keeps today’s check-in in the streak when today’s weekday is removed', () => {
    const { app, habitId } = createAppOnSunday();
    app.services.habits.toggleCheckIn(habitId, '2027-01-17');

    changeDays(app, habitId, [2, 4]);

    expect(getStreak(app, habitId, '2027-01-17').currentDayCount).toBe(4);
  });

  it('lists each day of the last week with its state', () => {
    const { app, habitId } = createAppOnSunday();
    const { habits } = app.services;

    const days = habits.listDays(habits.habits.getRecord(habitId), {
      today: '2027-01-19',
      dayCount: 6,
    });

    expect(days.map(({ state }) => state)).toEqual([
      'done',
      'rest',
      'rest',
      'missed',
      'rest',
      'pending',
    ]);
  });
});

describe('check-in', () => {
  it.each(['2027-01-08', '2027-01-11'])('is refused for %s on 10 January', (date) => {
    const app = createTestApp();
    const habitId = addHabit(app);

    expect(() => app.services.habits.toggleCheckIn(habitId, date)).toThrow(RangeError);
  });

  it('keeps its date after westward travel', () => {
    const app = createTestApp({ now: '2027-01-14T00:30+03:00' });
    const { habits } = app.services;
    const habitId = addHabit(app);
    addCheckIns(app, habitId, ['2027-01-12', '2027-01-13']);
    habits.toggleCheckIn(habitId, '2027-01-14');

    app.ports.clock.setTimeZone('America/New_York');
    habits.addCheckIn(habitId, '2027-01-14');

    expect(habits.checkIns.listDates()).toEqual(['2027-01-12', '2027-01-13', '2027-01-14']);
    expect(habits.checkIns.getEntries('2027-01-14')).toHaveLength(1);
    expect(getStreak(app, habitId, '2027-01-14').currentDayCount).toBe(3);
  });

  it('returns with its habit when the deletion is undone', () => {
    const app = createTestApp();
    const habitId = addHabit(app);
    addCheckIns(app, habitId, ['2027-01-09', '2027-01-10']);

    const undoDeletion = app.services.habits.deleteHabit(habitId);
    expect(app.services.habits.checkIns.listDates()).toEqual([]);
    undoDeletion();

    expect(getStreak(app, habitId, '2027-01-10').currentDayCount).toBe(2);
  });

  it('leaves a habit that passes the backup schema', () => {
    const app = createTestApp();
    const habitId = addHabit(app, { name: ' Walk ' });
    addCheckIns(app, habitId, ['2027-01-10']);
    changeDays(app, habitId, [1]);

    const habit = app.services.habits.habits.getRecord(habitId);

    expect(habitSchema.isValidSync(habit, { strict: true })).toBe(true);
  });
});

describe('streak checkpoint', () => {
  const stepArbitrary = fc.record({
    elapsedDayCount: fc.constantFrom(0, 1, 1, 1, 2, 9),
    action: fc.oneof(
      { weight: 6, arbitrary: fc.record({ toggledDaysAgo: fc.constantFrom(0, 0, 1) }) },
      { weight: 1, arbitrary: fc.record({ addedDaysAgo: fc.integer({ min: 0, max: 6 }) }) },
      {
        weight: 1,
        arbitrary: fc.record({ days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }) }),
      },
    ),
  });

  function recountStreak({ checkedDates, habit, today }) {
    const streak = { currentDayCount: 0, bestDayCount: 0 };
    for (let date = '2027-01-01'; date <= today; date = addDays(date, 1)) {
      if (isScheduledOn(habit, date) && (date < today || checkedDates.has(date))) {
        streak.currentDayCount = checkedDates.has(date) ? streak.currentDayCount + 1 : 0;
        streak.bestDayCount = Math.max(streak.bestDayCount, streak.currentDayCount);
      }
    }
    return streak;
  }

  it('equals a full recount after any sequence of check-ins and day changes', () => {
    const property = fc.property(fc.array(stepArbitrary, { minLength: 25 }), (steps) => {
      const app = createTestApp();
      const habitId = addHabit(app);
      const checkedDates = new Set<string>();
      let today = '2027-01-10';
      for (const { elapsedDayCount, action } of steps) {
        today = addDays(today, elapsedDayCount);
        app.ports.clock.setNowMs(Date.parse(`${today}T12:00Z`));
        if ('days' in action) {
          changeDays(app, habitId, action.days);
        } else if ('addedDaysAgo' in action) {
          const date = addDays(today, -action.addedDaysAgo);
          app.services.habits.addCheckIn(habitId, date);
          checkedDates.add(date);
        } else {
          const date = addDays(today, -action.toggledDaysAgo);
          app.services.habits.toggleCheckIn(habitId, date);
          if (!checkedDates.delete(date)) {
            checkedDates.add(date);
          }
        }
        const habit = app.services.habits.habits.getRecord(habitId);
        const expectedStreak = recountStreak({ checkedDates, habit, today });
        expect(getStreak(app, habitId, today)).toEqual(expectedStreak);
      }
    });

    fc.assert(property, { seed: 20270110, numRuns: 60 });
  });

  it('reads as many keys at startup and for a check-in after 400 days as after 20', async () => {
    async function countReads(dayCount: number) {
      const app = createTestApp();
      const habitId = addHabit(app, { reminderTime: '20:00' });
      app.services.database.runTransaction(() =>
        addCheckIns(app, habitId, listDatesEndingOn('2027-01-09', dayCount)),
      );
      await app.services.scheduling.reconcile();
      app.ports.keyValueStore.readCount = 0;

      const restartedApp = { ...app, services: createServices(app.ports) };
      restartedApp.services.habits.toggleCheckIn(habitId, '2027-01-10');
      expect(getStreak(restartedApp, habitId, '2027-01-10').currentDayCount).toBe(dayCount + 1);
      await restartedApp.services.scheduling.reconcile();
      return app.ports.keyValueStore.readCount;
    }

    expect(await countReads(400)).toBe(await countReads(20));
  });
});

describe('habit reminder', () => {
  it('fires only on the days of the habit', async () => {
    const app = createTestApp({ now: '2027-01-10T08:00+03:00' });
    addHabit(app, { days: [0, 2], reminderTime: '17:30' });

    await advanceClockTo(app, '2027-01-14T00:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([
      new Date('2027-01-10T17:30+03:00'),
      new Date('2027-01-12T17:30+03:00'),
    ]);
  });

  it('skips a day that is already checked in', async () => {
    const app = createTestApp({ now: '2027-01-10T08:00+03:00' });
    const habitId = addHabit(app, { reminderTime: '17:30' });
    await app.services.scheduling.reconcile();

    app.services.habits.toggleCheckIn(habitId, '2027-01-10');
    await advanceClockTo(app, '2027-01-12T00:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([new Date('2027-01-11T17:30+03:00')]);
  });

  it('checks in for the due day when Done follows a snooze past midnight', async () => {
    const app = createTestApp({ now: '2027-01-14T20:00+03:00' });
    addHabit(app, { reminderTime: '23:55' });
    await advanceClockTo(app, '2027-01-14T23:55+03:00');
    await pressNotification(app, 'snooze');
    await advanceClockTo(app, '2027-01-15T00:10+03:00');

    await pressNotification(app, 'done');

    expect(app.services.habits.checkIns.listDates()).toEqual(['2027-01-14']);
  });

  it('does not fire while all reminders are paused', async () => {
    const app = createTestApp();
    addHabit(app, { reminderTime: '17:30' });

    app.services.scheduling.pauseAll();
    await advanceClockTo(app, '2027-01-12T00:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([]);
  });
});

describe('streak with a checkpoint in the future', () => {
  it('counts new check-ins after a clock that ran ahead is corrected', () => {
    const app = createTestApp();
    const habitId = addHabit(app);
    addCheckIns(app, habitId, ['2027-01-08', '2028-06-01']);

    addCheckIns(app, habitId, ['2027-01-09', '2027-01-10']);

    expect(getStreak(app, habitId, '2027-01-10')).toEqual({ currentDayCount: 3, bestDayCount: 3 });
  });

  it('reads no day long after the last check-in when a restore sets it to the year 9999', () => {
    const app = createTestApp();
    const { habits, checkIns } = app.services.habits;
    const habitId = addHabit(app);
    const streakCheckpoint = { date: '9999-01-01', currentDayCount: 5, bestDayCount: 5 };
    habits.putRecord({ ...habits.getRecord(habitId), streakCheckpoint });
    const getEntries = jest.spyOn(checkIns, 'getEntries');

    addCheckIns(app, habitId, ['2027-01-10']);

    expect(getEntries.mock.calls.length).toBeLessThan(20);
  });
});
