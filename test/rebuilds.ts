import { createTestDevice, type TestDevice } from './createTestDevice';
import type { FakeServices } from '../dev/createFakeServices';
import { getLocalDate } from '../src/domain/calendar/calendarDate';
import { REBUILD_DEBOUNCE_MS } from '../src/features/reminders/startRebuildListener';

/** Lets the pending rebuilds of reminders and system widgets finish. It needs fake timers. */
export function runRebuilds(): Promise<void> {
  return jest.advanceTimersByTimeAsync(REBUILD_DEBOUNCE_MS);
}

/** A running app with the notification permission, after its start-up rebuilds. */
export async function startNotifyingDevice(services?: FakeServices): Promise<TestDevice> {
  const device = await createTestDevice(services);
  device.services.reminders.permissionState = 'granted';
  await device.startListeners();
  await runRebuilds();
  return device;
}

export function listReminderDates({ reminders }: FakeServices): string[] {
  return reminders.scheduledItems.map(item => getLocalDate(item.fireAt));
}
