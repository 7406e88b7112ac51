import { DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';
import {
  AlarmType,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';

import type { ReminderNotification } from '../ReminderService';
import { createReminderService } from './createReminderService';

// The library's JavaScript runs as on Android, validation included, above a mock native module.
jest.mock('react-native-notify-kit', () => {
  const reactNative = require('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: jest.fn(async () => []),
  };
  return jest.requireActual('react-native-notify-kit');
});

const nativeNotifee = NativeModules.NotifeeApiModule;

function createItem(overrides: Partial<ReminderNotification> = {}): ReminderNotification {
  return {
    id: 'reminder-1',
    fireAt: Date.now() + 3_600_000,
    title: 'Daysworth',
    body: '1 medicine needs attention',
    url: 'daysworth://home',
    ...overrides,
  };
}

function setAlarmSetting(alarm: AndroidNotificationSetting) {
  nativeNotifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });
}

beforeEach(() => {
  jest.clearAllMocks();
  setAlarmSetting(AndroidNotificationSetting.ENABLED);
});

describe('schedule', () => {
  it('creates a channel with the standard sound that respects Do Not Disturb', async () => {
    await createReminderService().schedule([]);

    expect(nativeNotifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminders', sound: 'default', bypassDnd: false }),
    );
  });

  it('creates a notification for fireAt that opens the app', async () => {
    const item = createItem();

    await createReminderService().schedule([item]);

    expect(nativeNotifee.createTriggerNotification.mock.lastCall).toMatchObject([
      {
        id: item.id,
        body: item.body,
        data: { url: item.url },
        android: { channelId: 'reminders', pressAction: { launchActivity: 'default' } },
      },
      { timestamp: item.fireAt },
    ]);
  });

  it('makes the whole body readable on Android', async () => {
    const item = createItem();

    await createReminderService().schedule([item]);

    const [notification] = nativeNotifee.createTriggerNotification.mock.lastCall;
    expect(notification.android.style).toEqual({ type: AndroidStyle.BIGTEXT, text: item.body });
  });

  it('shows the delivery time on Android', async () => {
    await createReminderService().schedule([createItem()]);

    const [notification] = nativeNotifee.createTriggerNotification.mock.lastCall;
    expect(notification.android.showTimestamp).toBe(true);
  });

  it.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ] as const)('with exact alarms %s, uses %s', async (setting, expectedType) => {
    setAlarmSetting(AndroidNotificationSetting[setting]);

    await createReminderService().schedule([createItem()]);

    const [, trigger] = nativeNotifee.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager).toEqual({ type: AlarmType[expectedType] });
  });

  it('skips an item whose fireAt has passed', async () => {
    await createReminderService().schedule([createItem({ id: 'past', fireAt: 1 }), createItem()]);

    expect(nativeNotifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  it('cancels only the triggers that are no longer planned', async () => {
    nativeNotifee.getTriggerNotificationIds.mockResolvedValueOnce(['obsolete', 'planned']);

    await createReminderService().schedule([createItem({ id: 'planned' })]);

    expect(nativeNotifee.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['obsolete']);
  });
});

it('runs cancelAll after a schedule call that is in progress', async () => {
  const reminders = createReminderService();

  await Promise.all([reminders.schedule([createItem()]), reminders.cancelAll()]);

  expect(nativeNotifee.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
    nativeNotifee.createTriggerNotification.mock.invocationCallOrder[0],
  );
});

it.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
] as const)('maps the status %s to %s', async (status, expected) => {
  nativeNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

  await expect(createReminderService().permission()).resolves.toBe(expected);
});

it('delivers a tap that happened before the subscription', () => {
  const reminders = createReminderService();
  const listener = jest.fn();
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: { notification: { id: 'reminder-1', data: { url: 'daysworth://box' } } },
  });

  reminders.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('daysworth://box');
});

it('opens the app settings on iOS, where the library opens nothing', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios');

  await createReminderService().openNotificationSettings();
  platform.restore();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
