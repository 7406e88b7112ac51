import { buildNotifications } from './buildNotifications';
import { selectReminderStatus, selectScheduledReminders } from './reminderSelectors';
import { planReminderRecords } from '../../domain/reminders/planReminderRecords';
import { planReminders, type ReminderPlan } from '../../domain/reminders/planReminders';
import { i18n } from '../../shared/i18n/i18n';
import {
  reminderAccessChecked,
  reminderSchedulingFailed,
  remindersScheduled,
} from '../../store/remindersSlice';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk, RootState } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { logError } from '../errorLog/errorLogThunks';
import { selectActiveSummaries } from '../medications/medicationSelectors';
import { commitChanges } from '../records/commitChanges';
import { selectDatabaseStatus } from '../runtime/runtimeSelectors';
import { selectSettings } from '../settings/settingsSelectors';

function buildPlan(state: RootState, now: Date): ReminderPlan {
  if (selectReminderStatus(state).permission !== 'granted') {
    // Nothing was displayed without permission, so every due item is announced once it is granted.
    return { history: null, reminders: [] };
  }
  return planReminders({
    summaries: selectActiveSummaries(state),
    settings: selectSettings(state),
    scheduledReminders: selectScheduledReminders(state),
    now,
  });
}

function scheduleReminders(): AppThunk {
  return async (dispatch, getState, { clock, reminders }) => {
    const [permission, canScheduleExactAlarms] = await withTimeout(
      Promise.all([reminders.permission(), reminders.canScheduleExactAlarms()]),
    );
    dispatch(reminderAccessChecked({ permission, canScheduleExactAlarms }));

    const plan = buildPlan(getState(), clock.getNow());
    // The records follow the notifications, so that they never claim one that was not scheduled.
    await withTimeout(reminders.schedule(buildNotifications(plan.reminders)));
    await dispatch(
      commitChanges('remindersScheduled', state =>
        planReminderRecords(selectScheduledReminders(state), plan),
      ),
    );
    dispatch(remindersScheduled());
  };
}

/** Replaces the pending notifications. The first of a series of failures shows a toast. */
export function rebuildReminders(): AppThunk {
  return async (dispatch, getState) => {
    try {
      await dispatch(scheduleReminders());
    } catch (error) {
      // Delete all can close the database during a rebuild, and another rebuild follows it.
      const isDatabaseOpen = selectDatabaseStatus(getState()) === 'ready';
      if (isDatabaseOpen && !selectReminderStatus(getState()).hasSchedulingFailed) {
        dispatch(logError('scheduleReminders', error));
        dispatch(reminderSchedulingFailed());
        dispatch(toastShown({ message: i18n.t('reminders:failure.toast'), isError: true }));
      }
    }
  };
}
