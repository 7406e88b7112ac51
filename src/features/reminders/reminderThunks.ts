import { selectReminderStatus, selectShouldPromptForReminders } from './reminderSelectors';
import { putRecord } from '../../domain/records/recordChange';
import type { ReminderType } from '../../domain/settings/settings';
import { i18n } from '../../shared/i18n/i18n';
import { reminderPermissionAnswered } from '../../store/remindersSlice';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { commitChanges, type CommitThunk } from '../records/commitChanges';
import { selectSettings } from '../settings/settingsSelectors';
import { updateDeviceSettings } from '../settings/settingsThunks';

export function dismissReminderPrompt(): CommitThunk {
  return updateDeviceSettings({ hasAnsweredReminderPrompt: true });
}

/** Shows the system prompt if it has never been shown, and otherwise opens the system settings. */
export function enableReminders(): AppThunk {
  return async (dispatch, getState, { reminders }) => {
    // Android reports `denied` before the first request too.
    const canPrompt =
      selectReminderStatus(getState()).permission === 'undetermined' ||
      selectShouldPromptForReminders(getState());
    if (!canPrompt) {
      await withTimeout(reminders.openNotificationSettings());
      return;
    }
    const permission = await reminders.requestPermission();
    dispatch(reminderPermissionAnswered(permission));
    await dispatch(dismissReminderPrompt());
    const outcome = permission === 'granted' ? 'granted' : 'denied';
    dispatch(toastShown({ message: i18n.t(`reminders:prompt.${outcome}`) }));
  };
}

export function openExactAlarmSettings(): AppThunk {
  return (_dispatch, _getState, { reminders }) => withTimeout(reminders.openExactAlarmSettings());
}

export function setReminderTypeEnabled(type: ReminderType, isEnabled: boolean): CommitThunk {
  return commitChanges('reminderTypeToggled', state => {
    const settings = selectSettings(state);
    const otherTypes = settings.disabledReminderTypes.filter(disabledType => disabledType !== type);
    const disabledReminderTypes = isEnabled ? otherTypes : [...otherTypes, type];
    return [putRecord('settings', { ...settings, disabledReminderTypes })];
  });
}
