import type { FakeStorage } from './fakeStorage';
import type {
  ReminderNotification,
  ReminderPermission,
  ReminderService,
} from '../src/services/ReminderService';

export class FakeReminderService implements ReminderService {
  scheduledItems: ReminderNotification[] = [];
  permissionState: ReminderPermission = 'undetermined';

  constructor(readonly storage: FakeStorage) {}

  async schedule(items: ReminderNotification[]) {
    this.scheduledItems = items;
  }

  async cancelAll() {
    this.scheduledItems = [];
  }

  async permission() {
    return this.permissionState;
  }

  async requestPermission() {
    this.permissionState = 'granted';
    return this.permissionState;
  }

  async openNotificationSettings() {}

  async canScheduleExactAlarms() {
    return true;
  }

  async openExactAlarmSettings() {}

  subscribeToTaps() {
    return () => {};
  }
}
