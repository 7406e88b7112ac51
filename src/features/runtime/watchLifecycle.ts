import { selectToday } from './runtimeSelectors';
import { addDays, getLocalDate, toLocalInstant } from '../../domain/calendar/calendarDate';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { dateChanged, lifecycleStateChanged, timeZoneChanged } from '../../store/runtimeSlice';
import type { AppThunk } from '../../store/types';

export function refreshToday(): AppThunk<void> {
  return (dispatch, getState, { clock }) => {
    const today = getLocalDate(clock.getNow());
    if (today !== selectToday(getState())) {
      dispatch(dateChanged(today));
    }
  };
}

/** Mirrors the app's life cycle into the store, and keeps `today` at the device's local date. */
export function watchLifecycle(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { clock, lifecycle }) => {
    let midnightTimer: ReturnType<typeof setTimeout>;

    function refreshUntilMidnight() {
      dispatch(refreshToday());
      const midnight = toLocalInstant(addDays(selectToday(getState()), 1));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        refreshUntilMidnight,
        midnight.getTime() - clock.getNow().getTime(),
      );
    }

    // This subscription is first, so that every later read of the date uses the current time zone.
    const unsubscribeFromTimeZone = clock.subscribeToTimeZone(() => {
      refreshUntilMidnight();
      dispatch(timeZoneChanged());
    });
    refreshUntilMidnight();
    const unsubscribeFromState = lifecycle.subscribeToState(state => {
      refreshUntilMidnight();
      dispatch(lifecycleStateChanged(state));
    });
    return () => {
      clearTimeout(midnightTimer);
      unsubscribeFromTimeZone();
      unsubscribeFromState();
    };
  };
}
