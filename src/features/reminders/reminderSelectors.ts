import { listOwnedRecords, ROOT_OWNER_ID } from '../../domain/records/recordIndex';
import type { RootState } from '../../store/types';
import { selectDeviceSettings } from '../settings/settingsSelectors';

export const selectReminderStatus = (state: RootState) => state.reminders;

export const selectScheduledReminders = (state: RootState) =>
  listOwnedRecords(state.records, 'scheduledReminders', ROOT_OWNER_ID);

export function selectIsReminderPermissionMissing(state: RootState): boolean {
  const { permission } = selectReminderStatus(state);
  return permission === 'undetermined' || permission === 'denied';
}

export const selectShouldPromptForReminders = (state: RootState) =>
  selectIsReminderPermissionMissing(state) &&
  !selectDeviceSettings(state).hasAnsweredReminderPrompt;
