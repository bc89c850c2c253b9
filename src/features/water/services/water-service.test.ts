import {
  advanceClockTo,
  createTestApp,
  listDeliveryTimes,
  pressNotification,
} from '../../../../test/builders/create-test-app';
import { selectCity } from '../../../../test/builders/reminders';
import { enableWaterReminders } from '../../../../test/builders/trackers';
import { createServices } from '../../../bootstrap/create-services';
import { MS_PER_DAY } from '../../../lib/calendar';
import { listReminderTimes } from '../domain/reminder-times';

describe('listReminderTimes', () => {
  it.each([
    ['18:00', '03:00', 120, ['18:00', '20:00', '22:00', '00:00', '02:00']],
    ['08:00', '12:00', 120, ['08:00', '10:00', '12:00']],
    ['08:15', '10:00', 45, ['08:15', '09:00', '09:45']],
    ['08:00', '08:00', 60, ['08:00']],
  ])('lists %s to %s every %i minutes', (startTime, endTime, intervalMinutes, expectedTimes) => {
    expect(listReminderTimes({ startTime, endTime, intervalMinutes })).toEqual(expectedTimes);
  });

  it('spreads a limited count over the whole window', () => {
    const window = { startTime: '08:00', endTime: '22:00', intervalMinutes: 60 };

    expect(listReminderTimes(window, 4)).toEqual(['08:00', '13:00', '17:00', '22:00']);
  });
});

describe('drink reminders', () => {
  it('are off until the user turns them on', async () => {
    const app = createTestApp();

    await app.services.scheduling.reconcile();

    expect(app.ports.notificationScheduler.getPending()).toEqual([]);
  });

  it('drop the times of the previous interval', async () => {
    const app = createTestApp({ now: '2027-01-10T07:00+03:00' });
    enableWaterReminders(app, { endTime: '12:00', intervalMinutes: 60 });
    await app.services.scheduling.reconcile();

    enableWaterReminders(app, { intervalMinutes: 120 });
    await advanceClockTo(app, '2027-01-10T23:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([
      new Date('2027-01-10T08:00+03:00'),
      new Date('2027-01-10T10:00+03:00'),
      new Date('2027-01-10T12:00+03:00'),
    ]);
  });

  it('stop at the goal and resume after midnight', async () => {
    const app = createTestApp({ now: '2027-01-10T19:00+03:00' });
    enableWaterReminders(app, { goalMl: 500, startTime: '18:00', endTime: '03:00' });
    await app.services.scheduling.reconcile();

    app.services.water.logWater(500);
    await advanceClockTo(app, '2027-01-11T01:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([new Date('2027-01-11T00:00+03:00')]);
  });

  it('resume when the entry that met the goal is deleted', async () => {
    const app = createTestApp({ now: '2027-01-10T21:00+03:00' });
    enableWaterReminders(app, { goalMl: 500 });
    const log = app.services.water.logWater(500);
    await app.services.scheduling.reconcile();

    app.services.water.deleteLog(log);
    await advanceClockTo(app, '2027-01-10T23:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([new Date('2027-01-10T22:00+03:00')]);
  });

  it('log the first quick-add amount on Done', async () => {
    const app = createTestApp();
    enableWaterReminders(app, { quickAddAmountsMl: { cup: 200, glass: 330, bottle: 600 } });
    await advanceClockTo(app, '2027-01-10T16:00+03:00');

    await pressNotification(app, 'done');

    expect(app.services.water.getTotalMl('2027-01-10')).toBe(200);
  });

  it('hold at most 10 requests on iOS', async () => {
    const app = createTestApp({ platform: 'ios' });
    enableWaterReminders(app, { intervalMinutes: 30 });

    await app.services.scheduling.reconcile();

    const waterRequests = app.ports.notificationScheduler
      .getPending()
      .filter(({ content }) => content.route === '/water');
    expect(waterRequests).toHaveLength(10);
  });

  it('do not fire while all reminders are paused', async () => {
    const app = createTestApp();
    enableWaterReminders(app);

    app.services.scheduling.pauseAll();
    await advanceClockTo(app, '2027-01-11T12:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([]);
  });
});

describe('drink reminders while fasting', () => {
  // The Qatar Calendar House timetable has Maghrib on 10 January at 17:04, and the next Fajr at 04:59.
  function createFastingApp(settings = {}, options = {}) {
    const app = createTestApp({ now: '2027-01-10T07:00+03:00', ...options });
    selectCity(app, 'qa-doha');
    enableWaterReminders(app, { isFasting: true, intervalMinutes: 240, ...settings });
    return app;
  }

  it('fire only between Maghrib and Fajr', async () => {
    const app = createFastingApp();

    await advanceClockTo(app, '2027-01-11T17:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([
      new Date('2027-01-10T17:04+03:00'),
      new Date('2027-01-10T21:04+03:00'),
      new Date('2027-01-11T01:04+03:00'),
      new Date('2027-01-11T04:29+03:00'),
    ]);
  });

  it('name Fajr in the last one only', async () => {
    const app = createFastingApp();

    await advanceClockTo(app, '2027-01-11T12:00+03:00');

    const { deliveries } = app.ports.notificationScheduler;
    expect(deliveries.slice(-2).map(({ request }) => request.content.title)).toEqual([
      'Time for some water',
      'Drink before Fajr at 4:59 AM',
    ]);
  });

  it('resume after midnight when the evening met the goal', async () => {
    const app = createFastingApp({ goalMl: 500 }, { now: '2027-01-10T18:00+03:00' });

    app.services.water.logWater(500);
    await advanceClockTo(app, '2027-01-11T12:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([
      new Date('2027-01-11T01:04+03:00'),
      new Date('2027-01-11T04:29+03:00'),
    ]);
  });

  it('return to the daily window when the fast ends', async () => {
    const app = createFastingApp();
    await app.services.scheduling.reconcile();

    enableWaterReminders(app, { isFasting: false, endTime: '12:00' });
    await advanceClockTo(app, '2027-01-11T07:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([
      new Date('2027-01-10T08:00+03:00'),
      new Date('2027-01-10T12:00+03:00'),
    ]);
  });

  it('are not scheduled without a prayer location', async () => {
    const app = createTestApp();

    enableWaterReminders(app, { isFasting: true });
    await advanceClockTo(app, '2027-01-11T12:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([]);
  });

  it('reach Fajr within the 10 requests of iOS', async () => {
    const app = createFastingApp({ intervalMinutes: 30 }, { platform: 'ios' });

    await app.services.scheduling.reconcile();

    const waterRequests = app.ports.notificationScheduler
      .getPending()
      .filter(({ content }) => content.route === '/water');
    expect(waterRequests).toHaveLength(10);
    expect(new Date(waterRequests.at(-1).dueAtMs)).toEqual(new Date('2027-01-11T04:29+03:00'));
  });
});

describe('water log', () => {
  it.each([0, 2001, 12.5, NaN])('refuses %p ml', (amountMl) => {
    expect(() => createTestApp().services.water.logWater(amountMl)).toThrow(RangeError);
  });

  it('keeps the local date of an entry after travel', () => {
    const app = createTestApp({ now: '2027-01-14T00:30+03:00' });
    app.services.water.logWater(250);

    app.ports.clock.setTimeZone('America/New_York');
    app.services.water.logWater(500);

    expect(app.services.water.listDailyTotals('2027-01-14').slice(-2)).toEqual([
      { date: '2027-01-13', totalMl: 500 },
      { date: '2027-01-14', totalMl: 250 },
    ]);
  });

  it('returns a deleted entry to its position on undo', () => {
    const { ports, services } = createTestApp();
    const firstLog = services.water.logWater(150);
    ports.clock.advanceTime(1000);
    services.water.logWater(500);

    services.water.deleteLog(firstLog)();

    expect(services.water.logs.getEntries('2027-01-10').map(({ ml }) => ml)).toEqual([150, 500]);
  });

  it('reads as many keys at startup and for the chart after 400 days as after 40', async () => {
    async function countReads(dayCount: number) {
      const app = createTestApp();
      const { clock, keyValueStore } = app.ports;
      for (let daysAgo = 0; daysAgo < dayCount; daysAgo += 1) {
        app.services.water.logWater(250, clock.getNowMs() - daysAgo * MS_PER_DAY);
      }
      enableWaterReminders(app);
      await app.services.scheduling.reconcile();
      keyValueStore.readCount = 0;

      const restartedServices = createServices(app.ports);
      restartedServices.water.listDailyTotals('2027-01-10');
      await restartedServices.scheduling.reconcile();
      return keyValueStore.readCount;
    }

    expect(await countReads(400)).toBe(await countReads(40));
  });
});
