import { enableWaterReminders } from '../builders/trackers';
import { delayAlarms, dropThirdOfRuns, rebootOnDay } from './android-faults';
import {
  createProfilePhone,
  findNoticeMs,
  getDayStartMs,
  listDeliveredOccurrences,
  listExpectedOccurrences,
} from './delivery-profile';
import type { SimulatedPhone } from './simulated-phone';

/** Every 4 hours gives 4 reminders a night: at Maghrib, two intervals later, and before Fajr. */
function createFastingPhone(platform: 'android' | 'ios'): SimulatedPhone {
  const phone = createProfilePhone(platform);
  enableWaterReminders(phone, { isFasting: true, intervalMinutes: 240 });
  return phone;
}

function listWaterDeliveries({ scheduler }: SimulatedPhone) {
  return scheduler.deliveries.filter(({ request }) => request.id.startsWith('water:'));
}

describe('fasting water reminders on an Android phone whose app is never opened', () => {
  let phone: SimulatedPhone;

  beforeAll(async () => {
    phone = createFastingPhone('android');
    delayAlarms(phone);
    dropThirdOfRuns(phone);
    await phone.closeApp();
    await rebootOnDay(phone, 10);
    await phone.runUntil(getDayStartMs(30));
  });

  it('arrive four times a night for 30 days, once each', () => {
    const ids = listWaterDeliveries(phone).map(({ request }) => request.id);

    expect([ids.length, new Set(ids).size]).toEqual([120, 120]);
  });

  it('displace no other reminder', () => {
    expect(listDeliveredOccurrences(phone)).toEqual(
      expect.arrayContaining(listExpectedOccurrences(30)),
    );
  });
});

describe('fasting water reminders on an iPhone', () => {
  async function runClosedFor30Days(): Promise<SimulatedPhone> {
    const phone = createFastingPhone('ios');
    await phone.closeApp();
    await phone.runUntil(getDayStartMs(30));
    return phone;
  }

  it('stop after 10 while the app stays closed', async () => {
    expect(listWaterDeliveries(await runClosedFor30Days())).toHaveLength(10);
  });

  it('ask to open the app on the evening before the first loss', async () => {
    // The tenth is before Fajr on the 12th, and the first without a request at that day's Maghrib.
    expect(findNoticeMs(await runClosedFor30Days())).toBe(Date.parse('2027-01-11T20:00+03:00'));
  });

  it('all arrive for 30 days when the app is opened every second day', async () => {
    const phone = createFastingPhone('ios');

    for (let dayIndex = 2; dayIndex <= 30; dayIndex += 2) {
      await phone.closeApp();
      await phone.runUntil(getDayStartMs(dayIndex));
      await phone.openApp();
    }

    expect(listWaterDeliveries(phone)).toHaveLength(120);
  });
});
