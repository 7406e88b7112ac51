import { Emitter } from './Emitter';
import type { FakeStorage } from './fakeStorage';
import type {
  ReminderNotification,
  ReminderPermission,
  ReminderService,
} from '../src/services/ReminderService';

const STORAGE_KEY = 'reminderPermission';

export class FakeReminderService implements ReminderService {
  scheduledItems: ReminderNotification[] = [];
  /** The user's answer to the system prompt. */
  promptAnswer: Exclude<ReminderPermission, 'undetermined'> = 'granted';
  isExactAlarmAllowed = true;
  permissionRequestCount = 0;
  openedSettingsPages: ('notifications' | 'exactAlarms')[] = [];
  private readonly taps = new Emitter<string>();

  constructor(private readonly storage: FakeStorage) {}

  get permissionState(): ReminderPermission {
    return (this.storage.getItem(STORAGE_KEY) ?? 'undetermined') as ReminderPermission;
  }

  set permissionState(permission: ReminderPermission) {
    this.storage.setItem(STORAGE_KEY, permission);
  }

  async schedule(items: ReminderNotification[]) {
    this.scheduledItems = items;
  }

  async cancelAll() {
    this.scheduledItems = [];
  }

  async permission() {
    return this.permissionState;
  }

  /** As on iOS, only the first request shows the prompt. */
  async requestPermission(): Promise<ReminderPermission> {
    this.permissionRequestCount++;
    if (this.permissionState === 'undetermined') {
      this.permissionState = this.promptAnswer;
    }
    return this.permissionState;
  }

  async openNotificationSettings() {
    this.openedSettingsPages.push('notifications');
  }

  async canScheduleExactAlarms() {
    return this.isExactAlarmAllowed;
  }

  async openExactAlarmSettings() {
    this.openedSettingsPages.push('exactAlarms');
  }

  subscribeToTaps(listener: (url: string) => void) {
    return this.taps.addListener(listener);
  }

  tapNotification({ url }: Pick<ReminderNotification, 'url'>) {
    this.taps.emitEvent(url);
  }
}
