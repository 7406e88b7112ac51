import { buildSystemWidgetSnapshot } from './buildSystemWidgetSnapshot';
import { i18n } from '../../shared/i18n/i18n';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk, StartListening } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { logError } from '../errorLog/errorLogThunks';
import { selectActiveSummaries } from '../medications/medicationSelectors';
import { selectProfiles } from '../profiles/profileSelectors';
import { startRebuildListener } from '../reminders/startRebuildListener';
import { selectToday } from '../runtime/runtimeSelectors';
import { selectDeviceSettings } from '../settings/settingsSelectors';

function publishSnapshot(): AppThunk {
  return (_dispatch, getState, { systemWidgets }) => {
    const state = getState();
    const summaries = selectActiveSummaries(state);
    if (summaries.length === 0) {
      return systemWidgets.clearSnapshot();
    }
    return systemWidgets.publishSnapshot(
      buildSystemWidgetSnapshot({
        summaries,
        profiles: selectProfiles(state),
        today: selectToday(state),
        isLockEnabled: selectDeviceSettings(state).isLockEnabled,
      }),
    );
  };
}

export function startSystemWidgetListeners(startListening: StartListening): void {
  let hasReportedFailure = false;

  startRebuildListener(startListening, async (dispatch, _getState, { systemWidgets }) => {
    try {
      await withTimeout(dispatch(publishSnapshot()));
      hasReportedFailure = false;
    } catch (error) {
      dispatch(logError('publishSnapshot', error));
      if (!hasReportedFailure) {
        hasReportedFailure = true;
        dispatch(toastShown({ message: i18n.t('systemWidgets:failure'), isError: true }));
      }
      // The previous snapshot may hold a wrong count, or names that the lock now hides.
      await Promise.allSettled([withTimeout(systemWidgets.clearSnapshot())]);
    }
  });
}
