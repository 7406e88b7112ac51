const LOCK_GRACE_PERIOD_MS = 60_000;

/**
 * One instant on both clocks. Neither is enough alone: anyone holding the phone can set the wall
 * clock, and the monotonic clock can stop while the phone sleeps.
 */
export type ClockReading = { wallTimeMs: number; monotonicTimeMs: number };

/** Returns whether an app that left the foreground at `start` may resume at `end` without authentication. */
export function isWithinGracePeriod(start: ClockReading, end: ClockReading): boolean {
  return [end.wallTimeMs - start.wallTimeMs, end.monotonicTimeMs - start.monotonicTimeMs].every(
    elapsedMs => elapsedMs >= 0 && elapsedMs < LOCK_GRACE_PERIOD_MS,
  );
}
