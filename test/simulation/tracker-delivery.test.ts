import { MS_PER_DAY } from '../../src/lib/calendar';
import { addHabit, addVehicle, enableWaterReminders } from '../builders/trackers';
import {
  START_MS,
  createProfilePhone,
  findFirstLostPrayerMs,
  findNoticeMs,
  getDayStartMs,
  listDates,
  listDeliveredOccurrences,
  listExpectedOccurrences,
} from './delivery-profile';
import { delayAlarms, dropThirdOfRuns, rebootOnDay } from './android-faults';
import type { SimulatedPhone } from './simulated-phone';

const HABIT_TIMES = { Walk: '06:30', Quran: '18:30', Read: '21:30' };
const WATER_TIME_COUNT = 8;
const ANDROID_DAY_COUNT = 45;

/** The warning, 30 days ahead, and the expiry day of each document. */
const DOCUMENT_NOTIFICATIONS = [
  '2027-01-21 Registration (Istimara) expires on 20 February',
  '2027-02-20 Registration (Istimara) expires today',
  '2027-05-16 Insurance expires on 15 June',
  '2027-06-15 Insurance expires today',
  '2027-10-02 Inspection (Fahes) expires on 1 November',
  '2027-11-01 Inspection (Fahes) expires today',
];

/** Adds 8 water times, 3 daily habits and a car with three documents to the profile. */
function createTrackerPhone(platform: 'android' | 'ios'): SimulatedPhone {
  const phone = createProfilePhone(platform);
  enableWaterReminders(phone);
  for (const [name, reminderTime] of Object.entries(HABIT_TIMES)) {
    addHabit(phone, { name, reminderTime });
  }
  addVehicle(phone, {
    registrationExpiry: '2027-02-20',
    insuranceExpiry: '2027-06-15',
    inspectionExpiry: '2027-11-01',
  });
  return phone;
}

function listExpectedTrackerOccurrences(dayCount: number): string[] {
  const titles = [
    ...Object.keys(HABIT_TIMES),
    ...Array(WATER_TIME_COUNT).fill('Time for some water'),
  ];
  return listDates(dayCount).flatMap((date) => [
    ...titles.map((title) => `${date} ${title}`),
    ...DOCUMENT_NOTIFICATIONS.filter((notification) => notification.startsWith(date)),
  ]);
}

describe('an Android phone with water, habit and car reminders', () => {
  it('delivers each notification once, despite late alarms, dropped runs and a reboot', async () => {
    const phone = createTrackerPhone('android');
    delayAlarms(phone);
    dropThirdOfRuns(phone);
    await phone.closeApp();

    await rebootOnDay(phone, 20);
    await phone.runUntil(getDayStartMs(ANDROID_DAY_COUNT));

    expect(listDeliveredOccurrences(phone)).toEqual(
      [
        ...listExpectedOccurrences(ANDROID_DAY_COUNT),
        ...listExpectedTrackerOccurrences(ANDROID_DAY_COUNT),
      ].sort(),
    );
  });
});

describe('an iPhone with water, habit and car reminders, never opened for 365 days', () => {
  let phone: SimulatedPhone;

  beforeAll(async () => {
    phone = createTrackerPhone('ios');
    await phone.closeApp();
    await phone.runUntil(getDayStartMs(365));
  });

  it('delivers the yearly reminder', () => {
    expect(phone.listDeliveryTimes('yearly')).toEqual([new Date('2027-12-18T09:00+03:00')]);
  });

  it('delivers the warning and the expiry of each car document', () => {
    const delivered = listDeliveredOccurrences(phone);

    expect(delivered.filter((text) => text.includes('expires'))).toEqual(DOCUMENT_NOTIFICATIONS);
  });

  it('delivers prayer alerts for at least 4 days', () => {
    expect(findFirstLostPrayerMs(phone) - START_MS).toBeGreaterThanOrEqual(4 * MS_PER_DAY);
  });

  it('asks to open the app before the first loss', () => {
    expect(findNoticeMs(phone)).toBeLessThan(findFirstLostPrayerMs(phone));
  });

  it('never exceeds 64 pending requests', () => {
    expect(phone.scheduler.conditions.peakPendingCount).toBeLessThanOrEqual(64);
  });
});
