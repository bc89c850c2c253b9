import { MS_PER_HOUR } from '../../src/lib/calendar';
import { delayAlarms, dropThirdOfRuns, rebootOnDay, travelOnDay } from './android-faults';
import {
  createProfilePhone,
  getDayStartMs,
  listDeliveredOccurrences,
  listExpectedOccurrences,
} from './delivery-profile';
import type { SimulatedPhone } from './simulated-phone';

const SHORT_DAY_COUNT = 7;

/** Runs past the last occurrence of the last day in every zone used, and before the next Fajr. */
async function expectEachDeliveredOnce(phone: SimulatedPhone, dayCount: number) {
  await phone.runUntil(getDayStartMs(dayCount) + 2 * MS_PER_HOUR);
  expect(listDeliveredOccurrences(phone)).toEqual(listExpectedOccurrences(dayCount));
}

// No test dismisses a notification, and the fake drops new ones while 50 are displayed.
describe('an Android phone whose app is never opened', () => {
  let phone: SimulatedPhone;

  beforeEach(() => {
    phone = createProfilePhone('android');
  });

  it('delivers each notification at its due time', async () => {
    await phone.closeApp();

    await expectEachDeliveredOnce(phone, SHORT_DAY_COUNT);

    const delays = phone.scheduler.deliveries.map(
      ({ request, deliveredAtMs }) => deliveredAtMs - request.dueAtMs,
    );
    expect(new Set(delays)).toEqual(new Set([0]));
  });

  it('delivers each notification once across reboots', async () => {
    await phone.closeApp();

    await rebootOnDay(phone, 1);
    await rebootOnDay(phone, 4);

    await expectEachDeliveredOnce(phone, SHORT_DAY_COUNT);
  });

  it.each([
    ['west', 'Europe/London'],
    ['east', 'Asia/Jakarta'],
  ])('delivers each notification once after travelling %s', async (_direction, timeZone) => {
    await phone.closeApp();

    await travelOnDay(phone, 2, timeZone);

    await expectEachDeliveredOnce(phone, SHORT_DAY_COUNT);
  });

  it('delivers each notification once when alarms are up to an hour late', async () => {
    delayAlarms(phone);
    await phone.closeApp();

    await expectEachDeliveredOnce(phone, SHORT_DAY_COUNT);
  });

  it('delivers each notification once when a third of the background runs are dropped', async () => {
    dropThirdOfRuns(phone);
    await phone.closeApp();

    await expectEachDeliveredOnce(phone, SHORT_DAY_COUNT);
  });

  it('delivers each notification once on the recovery alarm alone', async () => {
    phone.scheduler.background.isRunDropped = () => true;
    await phone.closeApp();

    await expectEachDeliveredOnce(phone, SHORT_DAY_COUNT);
  });

  it('delivers each notification once when exact alarm access is revoked', async () => {
    await phone.closeApp();
    await phone.runUntil(getDayStartMs(2) + 12 * MS_PER_HOUR);

    phone.ports.exactAlarmAccess.status = 'denied';
    phone.scheduler.clearExactAlarms();

    await expectEachDeliveredOnce(phone, SHORT_DAY_COUNT);
  });

  it('delivers each notification of 365 days once, with every fault combined', async () => {
    delayAlarms(phone);
    dropThirdOfRuns(phone);
    await phone.closeApp();

    for (let dayIndex = 5; dayIndex < 360; dayIndex += 60) {
      await rebootOnDay(phone, dayIndex);
      await travelOnDay(phone, dayIndex + 10, 'Europe/London');
      await travelOnDay(phone, dayIndex + 30, 'Asia/Qatar');
    }

    await expectEachDeliveredOnce(phone, 365);
  });
});
