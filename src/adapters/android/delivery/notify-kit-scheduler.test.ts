import { AppRegistry, DeviceEventEmitter } from 'react-native';

import { createFakePorts } from '../../../../dev/fakes/create-fake-ports';
import { buildContent, buildRequest } from '../../../../test/builders/notifications';
import {
  addTask,
  buildPrayerRule,
  buildTimeRule,
  selectCity,
} from '../../../../test/builders/reminders';
import {
  installExpoModules,
  installTurboModules,
} from '../../../../test/native/install-native-modules';
import { createServices } from '../../../bootstrap/create-services';

const NOW_MS = Date.parse('2027-01-10T15:20+03:00');
const NOTIFEE_EVENT = 'app.notifee.notification-event';

/** What notify-kit's native module received, after the library's own validation. */
const triggerNotifications = new Map();
const nativeNotifee = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  createTriggerNotification: async (notification, trigger) =>
    void triggerNotifications.set(notification.id, { notification, trigger }),
  getTriggerNotifications: async () => [...triggerNotifications.values()],
  getDisplayedNotifications: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  getChannels: jest.fn(),
  openNotificationSettings: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  isBatteryOptimizationEnabled: jest.fn(),
};
const nativeAlarms = {
  createChannel: jest.fn(async () => {}),
  scheduleRecoveryAlarm: jest.fn(),
  isExemptFromHibernation: jest.fn(),
};
const nativeLauncher = { startActivity: jest.fn() };
installTurboModules({ NotifeeApiModule: nativeNotifee });
installExpoModules({
  ReminderAlarms: nativeAlarms,
  ExpoIntentLauncher: nativeLauncher,
  ExpoApplication: { applicationId: 'qa.reminderstoolbox.app' },
});

const headlessTasks = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, getTask) => void headlessTasks.set(name, getTask));

const { AlarmType, EventType } = require('react-native-notify-kit');
const { createAndroidDeliveryPorts } = require('../create-android-delivery-ports');

const createScheduler = () => createAndroidDeliveryPorts().notificationScheduler;
const runHeadlessTask = (name: string, data?: object) => headlessTasks.get(name)()(data);
const getFirstScheduled = () => [...triggerNotifications.values()][0];

async function scheduleRequest(fields = {}) {
  await createScheduler().scheduleNotification(buildRequest(fields));
  return getFirstScheduled();
}

/** The real services over the real adapter. */
function createAdapterApp() {
  const ports = { ...createFakePorts({ nowMs: NOW_MS }), ...createAndroidDeliveryPorts() };
  return { ports, services: createServices(ports) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.clearAllMocks();
  triggerNotifications.clear();
  nativeNotifee.getDisplayedNotifications.mockResolvedValue([]);
  nativeNotifee.getChannels.mockResolvedValue([]);
  nativeNotifee.getInitialNotification.mockResolvedValue(null);
  nativeNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: 1,
    android: { alarm: 1, fullScreenIntent: 1 },
  });
  nativeNotifee.cancelAllNotificationsWithIds.mockImplementation(async (ids) =>
    ids.forEach((id) => triggerNotifications.delete(id)),
  );
});

describe('scheduleNotification', () => {
  it('sets an exact alarm for a notification with its due time and actions', async () => {
    expect(await scheduleRequest()).toMatchObject({
      trigger: {
        timestamp: Date.parse('2027-01-11T09:00+03:00'),
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
      notification: {
        title: 'Task',
        subtitle: '9:00 AM',
        android: {
          smallIcon: 'reminder_icon',
          actions: [{ title: 'Done' }, { title: 'Snooze 10 min' }],
        },
      },
    });
  });

  it('gives Done and Snooze no activity to open', async () => {
    const { actions } = (await scheduleRequest()).notification.android;

    expect(actions.map(({ pressAction }) => pressAction)).toEqual([
      { id: 'done' },
      { id: 'snooze' },
    ]);
  });

  it('escapes text that Android would parse as HTML', async () => {
    const content = buildContent({ title: 'Take <b>2</b> & rest', body: 'a\nb' });

    expect((await scheduleRequest({ content })).notification).toMatchObject({
      title: 'Take &lt;b&gt;2&lt;/b&gt; &amp; rest',
      body: 'a<br>b',
    });
  });

  it('accepts an empty body', async () => {
    const { notification } = await scheduleRequest({ content: buildContent({ body: '' }) });

    expect(notification.android.style).toBeUndefined();
  });

  it('fires a past trigger in a second', async () => {
    const { trigger } = await scheduleRequest({
      trigger: { kind: 'instant', instantMs: NOW_MS - 1 },
    });

    expect(trigger.timestamp).toBe(NOW_MS + 1000);
  });

  it('opens the Alert activity with a looping alarm tone for an important reminder', async () => {
    const content = buildContent({ important: true, tone: 'oud' });

    const { android } = (await scheduleRequest({ content })).notification;

    expect(android).toMatchObject({
      loopSound: true,
      fullScreenAction: { launchActivity: 'qa.reminderstoolbox.delivery.AlertActivity' },
    });
    expect(nativeAlarms.createChannel).toHaveBeenCalledWith({
      id: android.channelId,
      name: 'Reminders',
      tone: 'oud',
      vibrate: true,
      isAlarm: true,
    });
  });

  it('creates a channel once for the requests that share it', async () => {
    const { scheduleNotification } = createScheduler();

    await Promise.all(['a', 'b'].map((id) => scheduleNotification(buildRequest({ id }))));

    expect(nativeAlarms.createChannel).toHaveBeenCalledTimes(1);
  });

  it('lists the request back unchanged', async () => {
    await scheduleRequest();

    expect(await createScheduler().listPending()).toEqual([buildRequest()]);
  });
});

describe('removal', () => {
  const [DISPLAYED, TRIGGER] = [1, 2];

  it.each([
    ['cancelNotifications', TRIGGER],
    ['dismissNotifications', DISPLAYED],
  ])('by %s names the ids, also when there are none', async (methodName, expectedType) => {
    await createScheduler()[methodName]([]);

    expect(nativeNotifee.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [[], expectedType, null],
    ]);
  });
});

describe('notificationChannels', () => {
  it('lists only the blocked channels', async () => {
    nativeNotifee.getChannels.mockResolvedValue([
      { id: 'oud-vibrate-normal', blocked: true },
      { id: 'pearl-vibrate-normal', blocked: false },
    ]);

    const blockedIds = await createAndroidDeliveryPorts().notificationChannels.listBlockedIds();

    expect(blockedIds).toEqual(['oud-vibrate-normal']);
  });

  it('opens the settings page of one channel', async () => {
    await createAndroidDeliveryPorts().notificationChannels.openSettings('oud-vibrate-normal');

    expect(nativeNotifee.openNotificationSettings).toHaveBeenCalledWith('oud-vibrate-normal');
  });
});

describe('events', () => {
  async function subscribeHandler() {
    const { notification } = await scheduleRequest();
    const handleEvent = jest.fn(async () => {});
    createScheduler().setEventHandler(handleEvent);
    return { handleEvent, notification };
  }

  it.each([
    ['delivered', EventType.DELIVERED, undefined],
    ['done', EventType.ACTION_PRESS, { id: 'done' }],
    ['snooze', EventType.ACTION_PRESS, { id: 'snooze' }],
    ['open', EventType.PRESS, { id: 'default' }],
  ])('report %s from a headless task', async (expectedType, type, pressAction) => {
    const { handleEvent, notification } = await subscribeHandler();

    await runHeadlessTask(NOTIFEE_EVENT, { type, detail: { notification, pressAction } });

    expect(handleEvent.mock.calls).toEqual([[{ type: expectedType, request: buildRequest() }]]);
  });

  it('ignore the creation of a trigger', async () => {
    const { handleEvent, notification } = await subscribeHandler();
    const type = EventType.TRIGGER_NOTIFICATION_CREATED;

    await runHeadlessTask(NOTIFEE_EVENT, { type, detail: { notification } });

    expect(handleEvent).not.toHaveBeenCalled();
  });

  it.each(['APP_BLOCKED', 'CHANNEL_BLOCKED'])('report %s as a system change', async (typeName) => {
    const { handleEvent } = await subscribeHandler();

    await runHeadlessTask(NOTIFEE_EVENT, { type: EventType[typeName], detail: {} });

    expect(handleEvent.mock.calls).toEqual([[{ type: 'systemChange' }]]);
  });

  it('report a system change from the receiver’s task', async () => {
    const { handleEvent } = await subscribeHandler();

    await runHeadlessTask('ReconcileReminders');

    expect(handleEvent.mock.calls).toEqual([[{ type: 'systemChange' }]]);
  });

  it.each([
    ['only as the initial notification', 0],
    ['also as an event', 1],
  ])('report once the tap that starts the app, when it arrives %s', async (_case, eventCount) => {
    const { notification } = await scheduleRequest();
    const detail = { notification, pressAction: { id: 'default' } };
    nativeNotifee.getInitialNotification.mockResolvedValue(detail);
    const { handleEvent } = await subscribeHandler();

    if (eventCount > 0) {
      DeviceEventEmitter.emit(NOTIFEE_EVENT, { type: EventType.PRESS, detail });
    }
    await jest.advanceTimersByTimeAsync(0);

    expect(handleEvent.mock.calls).toEqual([[{ type: 'open', request: buildRequest() }]]);
  });

  it('start the recovery alarm', async () => {
    await subscribeHandler();

    expect(nativeAlarms.scheduleRecoveryAlarm).toHaveBeenCalledTimes(1);
  });
});

describe('with the real services', () => {
  it('moves a task to another channel when its tone changes', async () => {
    const app = createAdapterApp();
    const { reminders, scheduling } = app.services;
    const taskId = addTask(app, {
      tone: 'pearl',
      rules: [buildTimeRule('once', '2027-01-11T09:00')],
    });
    await scheduling.reconcile();

    reminders.saveTask(taskId, { ...reminders.getTaskDraft(taskId), tone: 'oud' });
    await scheduling.reconcile();

    expect(nativeAlarms.createChannel.mock.calls).toMatchObject([
      [{ id: 'pearl-vibrate-normal', tone: 'pearl', name: 'Reminders · Pearl' }],
      [{ id: 'oud-vibrate-normal', tone: 'oud', name: 'Reminders · Oud' }],
    ]);
    expect(getFirstScheduled().notification.android.channelId).toBe('oud-vibrate-normal');
  });

  it('uses the alarm clock for an important alert before Fajr', async () => {
    const app = createAdapterApp();
    selectCity(app, 'qa-doha');

    addTask(app, { important: true, rules: [buildPrayerRule('fajr', { offsetMin: 15 })] });
    await app.services.scheduling.reconcile();

    expect(getFirstScheduled().trigger.alarmManager.type).toBe(AlarmType.SET_ALARM_CLOCK);
  });
});

describe('access', () => {
  it('is denied for whatever the phone restricts', async () => {
    const android = { alarm: 0, fullScreenIntent: 0 };
    nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0, android });
    nativeNotifee.isBatteryOptimizationEnabled.mockResolvedValue(true);
    nativeAlarms.isExemptFromHibernation.mockResolvedValue(false);
    const permissions = Object.values(createAndroidDeliveryPorts()).filter(
      (port) => port?.getStatus,
    );

    const statuses = await Promise.all(permissions.map(({ getStatus }) => getStatus()));

    expect(statuses).toEqual(Array(5).fill('denied'));
  });

  it('opens this app’s full-screen settings page', async () => {
    await createAndroidDeliveryPorts().importantAlertAccess.openSettings();

    expect(nativeLauncher.startActivity).toHaveBeenCalledWith(
      'android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT',
      { data: 'package:qa.reminderstoolbox.app' },
    );
  });
});
