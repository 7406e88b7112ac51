import type { Unsubscribe } from './Unsubscribe';

export interface ClockService {
  getNow(): Date;
  /** Keeps `Date` in the device's time zone, and calls `listener` after its UTC offset changes. */
  subscribeToTimeZone(listener: () => void): Unsubscribe;
}
