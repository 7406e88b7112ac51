import type { Unsubscribe } from './Unsubscribe';

export type ReminderNotification = {
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
  /** The `daysworth://` link that a tap opens. */
  url: string;
};

export type ReminderPermission = 'undetermined' | 'granted' | 'denied';

export interface ReminderService {
  /** Replaces every pending notification with `items`. Delivered notifications stay. */
  schedule(items: ReminderNotification[]): Promise<void>;
  /** Removes pending and delivered notifications. */
  cancelAll(): Promise<void>;
  /** Never prompts. Android has no `undetermined`: it reports `denied` until the user is asked. */
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  openNotificationSettings(): Promise<void>;
  /** False on Android until the user allows exact alarms; notifications may then arrive late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Delivers the `url` of each tapped notification, the one that launched the app included. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
}
