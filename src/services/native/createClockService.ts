import { NativeTimeZone } from 'daysworth-native';

import type { ClockService } from '../ClockService';
import type { LifecycleService } from '../LifecycleService';

/** After a flight, the network can set the time zone while the app is in the foreground. */
export const TIME_ZONE_POLL_INTERVAL_MS = 30_000;

/** Hermes caches the time zone for the life of the process, and React Native never resets it. */
function reloadUtcOffset(): number {
  NativeTimeZone.resetCache();
  return new Date().getTimezoneOffset();
}

export function createClockService(lifecycle: LifecycleService): ClockService {
  return {
    getNow: () => new Date(),
    subscribeToTimeZone(listener) {
      let offsetMinutes = reloadUtcOffset();

      function checkTimeZone() {
        const previousOffsetMinutes = offsetMinutes;
        offsetMinutes = reloadUtcOffset();
        if (offsetMinutes !== previousOffsetMinutes) {
          listener();
        }
      }

      const timer = setInterval(checkTimeZone, TIME_ZONE_POLL_INTERVAL_MS);
      const unsubscribeFromState = lifecycle.subscribeToState(checkTimeZone);
      return () => {
        clearInterval(timer);
        unsubscribeFromState();
      };
    },
  };
}
