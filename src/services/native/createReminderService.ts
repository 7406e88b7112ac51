import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  type AndroidChannel,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';

import { createUrlEmitter } from './createUrlEmitter';
import { watchNotificationTaps } from './watchNotificationTaps';
import { createTaskQueue } from '../../utils/createTaskQueue';
import type { ReminderNotification, ReminderPermission, ReminderService } from '../ReminderService';

const CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.DEFAULT,
  // A channel without a sound is silent.
  sound: 'default',
};

function toPermission({ authorizationStatus }: NotificationSettings): ReminderPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function toNotification({ id, title, body, url }: ReminderNotification): Notification {
  return {
    id,
    title,
    body,
    data: { url },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'brand_mark',
      pressAction: { id: 'default' },
      // The default style truncates a body of several sentences, and cannot be expanded.
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // The library hides the time by default, and a body can say "tomorrow".
      showTimestamp: true,
    },
    ios: { sound: 'default', interruptionLevel: 'active' },
  };
}

async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function replaceTriggers(items: ReminderNotification[]): Promise<void> {
  // A planned id is overwritten, not cancelled, so that an interrupted run leaves its trigger.
  const itemIds = new Set(items.map(item => item.id));
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(pendingIds.filter(id => !itemIds.has(id)));

  await notifee.createChannel(CHANNEL);
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const item of items) {
    // The library throws for a timestamp that passed after it was planned.
    if (item.fireAt > Date.now()) {
      await notifee.createTriggerNotification(toNotification(item), {
        type: TriggerType.TIMESTAMP,
        timestamp: item.fireAt,
        alarmManager: { type: alarmType },
      });
    }
  }
}

export function createReminderService(): ReminderService {
  const enqueueTask = createTaskQueue();
  const { emitUrl, subscribeToUrls } = createUrlEmitter();
  watchNotificationTaps(emitUrl);

  return {
    schedule: items => enqueueTask(() => replaceTriggers(items)),
    cancelAll: () => enqueueTask(() => notifee.cancelAllNotifications()),
    permission: () => notifee.getNotificationSettings().then(toPermission),
    requestPermission: () =>
      notifee.requestPermission({ badge: false, carPlay: false }).then(toPermission),
    openNotificationSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToTaps: subscribeToUrls,
  };
}
