import { buildContent, buildRequest } from '../../../../test/builders/notifications';
import {
  installExpoModules,
  installTurboModules,
} from '../../../../test/native/install-native-modules';

const NOW_MS = Date.parse('2027-01-10T15:20+03:00');
const DELIVERED_AT_MS = Date.parse('2027-01-14T09:00:01+03:00');
const TAP_ACTION = 'expo.modules.notifications.actions.DEFAULT';

/** What expo-notifications' native module received, after the library's own validation. */
const nativeRequests = [];
const nativeScheduler = {
  scheduleNotificationAsync: async (identifier, content, trigger) =>
    void nativeRequests.push({ identifier, content, trigger }),
  getAllScheduledNotificationsAsync: async () => nativeRequests,
};
const nativeEmitter = {
  addListener: jest.fn(() => ({ remove: () => {} })),
  emit: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
};
const nativeCategories = { setNotificationCategoryAsync: jest.fn() };
const nativePresenter = { getPresentedNotificationsAsync: jest.fn() };
const nativeResponses = {
  listResponses: jest.fn(),
  isTimeSensitiveAllowed: jest.fn(),
  isInScheduledSummary: jest.fn(),
};
const nativeLocalize = { getTimeZone: jest.fn() };
installTurboModules({ RNLocalize: nativeLocalize });
installExpoModules({
  ExpoNotificationsHandlerModule: { addListener: nativeEmitter.addListener },
  ExpoNotificationScheduler: nativeScheduler,
  ExpoNotificationsEmitter: nativeEmitter,
  ExpoNotificationCategoriesModule: nativeCategories,
  ExpoNotificationPresenter: nativePresenter,
  ReminderResponses: nativeResponses,
});

// jest-expo presents itself as Expo Go, about which expo-notifications warns when it loads.
jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
const { createIosDeliveryPorts } = require('../create-ios-delivery-ports');

const createScheduler = () => createIosDeliveryPorts().notificationScheduler;

const buildRepeatingTrigger = (pattern) => ({ kind: 'repeating', instantMs: NOW_MS, pattern });
const DAILY_FIELDS = { id: 'alert#repeat', trigger: buildRepeatingTrigger({ time: '09:00' }) };

async function scheduleRequest(fields = {}) {
  await createScheduler().scheduleNotification(buildRequest(fields));
  return nativeRequests.at(-1);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.clearAllMocks();
  nativeRequests.length = 0;
  nativeLocalize.getTimeZone.mockReturnValue('Asia/Qatar');
  nativeEmitter.getLastNotificationResponse.mockReturnValue(null);
});

describe('scheduleNotification', () => {
  it('gives a wall-clock time a calendar trigger without a zone', async () => {
    expect((await scheduleRequest()).trigger).toEqual({
      type: 'calendar',
      year: 2027,
      month: 1,
      day: 11,
      hour: 9,
      minute: 0,
      repeats: false,
    });
  });

  it.each([
    [{}, {}],
    [{ weekday: 0 }, { weekday: 1 }],
    [
      { weekday: 5, weekdayOrdinal: 1 },
      { weekday: 6, weekdayOrdinal: 1 },
    ],
    [
      { month: 12, day: 18 },
      { month: 12, day: 18 },
    ],
  ])('repeats the pattern %j', async (fields, expectedFields) => {
    const trigger = buildRepeatingTrigger({ time: '20:05', ...fields });

    expect((await scheduleRequest({ trigger })).trigger).toEqual({
      type: 'calendar',
      ...expectedFields,
      hour: 20,
      minute: 5,
      repeats: true,
    });
  });

  it('fires a past wall-clock time in two seconds', async () => {
    const trigger = { kind: 'wallClock', instantMs: NOW_MS, dateTime: '2027-01-10T15:20' };

    expect((await scheduleRequest({ trigger })).trigger).toEqual({
      type: 'date',
      timestamp: NOW_MS + 2000,
    });
  });

  it.each([
    ['default', true],
    ['silent', false],
    ['oud', 'oud.wav'],
  ])('plays the tone %s', async (tone, expectedSound) => {
    const { content } = await scheduleRequest({ content: buildContent({ tone }) });

    expect(content.sound).toBe(expectedSound);
  });

  it('makes an important reminder time-sensitive', async () => {
    const { content } = await scheduleRequest({ content: buildContent({ important: true }) });

    expect(content.interruptionLevel).toBe('timeSensitive');
  });

  it('registers Done and Snooze as background actions', async () => {
    const { content } = await scheduleRequest();

    const options = { opensAppToForeground: false };
    expect(nativeCategories.setNotificationCategoryAsync.mock.calls[0].slice(0, 2)).toEqual([
      content.categoryIdentifier,
      [
        { identifier: 'done', buttonTitle: 'Done', options },
        { identifier: 'snooze', buttonTitle: 'Snooze 10 min', options },
      ],
    ]);
  });

  it('gives the Swift handler the snooze length', async () => {
    expect((await scheduleRequest()).content.data.snoozeMin).toBe(10);
  });

  it('gives the notice no actions', async () => {
    expect((await scheduleRequest({ actions: null })).content.categoryIdentifier).toBeUndefined();
  });

  it('lists the request back unchanged', async () => {
    await scheduleRequest(DAILY_FIELDS);

    expect(await createScheduler().listPending()).toEqual([buildRequest(DAILY_FIELDS)]);
  });
});

describe('a delivered repeating request', () => {
  it.each(['Asia/Qatar', 'America/New_York', 'Asia/Tokyo'])(
    'names the day of its delivery when it is read in %s',
    async (timeZone) => {
      const request = await scheduleRequest(DAILY_FIELDS);
      nativePresenter.getPresentedNotificationsAsync.mockResolvedValue([
        { request, date: DELIVERED_AT_MS },
      ]);
      nativeLocalize.getTimeZone.mockReturnValue(timeZone);

      expect(await createScheduler().listDisplayed()).toMatchObject([
        {
          id: 'alert#repeat',
          occurrenceKey: 'alert@2027-01-14T09:00',
          dueAtMs: Date.parse('2027-01-14T09:00+03:00'),
        },
      ]);
    },
  );

  it('keeps its occurrence in a snooze that Swift scheduled', async () => {
    const { content } = await scheduleRequest(DAILY_FIELDS);
    const snoozeUntilMs = Date.parse('2027-01-15T08:00+03:00');
    Object.assign(content.data, { firstDeliveredAtMs: DELIVERED_AT_MS, snoozeUntilMs });

    expect(await createScheduler().listPending()).toMatchObject([
      {
        id: 'alert#repeat#snooze',
        occurrenceKey: 'alert@2027-01-14T09:00',
        trigger: { kind: 'instant', instantMs: snoozeUntilMs },
      },
    ]);
  });
});

describe('responses', () => {
  it('are listed oldest first, with their occurrence', async () => {
    const { data } = (await scheduleRequest(DAILY_FIELDS)).content;
    const fields = { data, deliveredAtMs: DELIVERED_AT_MS };
    nativeResponses.listResponses.mockResolvedValue([
      { ...fields, id: 'second', action: 'done', respondedAtMs: DELIVERED_AT_MS + 2 },
      { ...fields, id: 'first', action: 'snooze', respondedAtMs: DELIVERED_AT_MS + 1 },
    ]);

    const request = { occurrenceKey: 'alert@2027-01-14T09:00' };
    expect(await createScheduler().listStoredResponses()).toMatchObject([
      { id: 'first', type: 'snooze', request },
      { id: 'second', type: 'done', request },
    ]);
  });

  it.each([
    [TAP_ACTION, { type: 'open', request: buildRequest() }],
    ['done', { type: 'systemChange' }],
  ])('report %s when it started the app', async (actionIdentifier, expectedEvent) => {
    const notification = { request: await scheduleRequest(), date: DELIVERED_AT_MS };
    nativeEmitter.getLastNotificationResponse.mockReturnValue({ actionIdentifier, notification });
    const handleEvent = jest.fn();

    createScheduler().setEventHandler(handleEvent);

    expect(handleEvent.mock.calls).toEqual([[expectedEvent]]);
    expect(nativeEmitter.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('importantAlertAccess', () => {
  it('is denied when time-sensitive notifications are off', async () => {
    nativeResponses.isTimeSensitiveAllowed.mockResolvedValue(false);

    expect(await createIosDeliveryPorts().importantAlertAccess.getStatus()).toBe('denied');
  });
});

describe('immediateDelivery', () => {
  it('is denied while the app is in the Scheduled Summary', async () => {
    nativeResponses.isInScheduledSummary.mockResolvedValue(true);

    expect(await createIosDeliveryPorts().immediateDelivery.getStatus()).toBe('denied');
  });
});
