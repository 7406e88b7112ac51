import { useId, useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_DISTANCE = 32;

type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'> & { controlId: string };

// Shared by all controls, because the second tap hits whichever one replaced the first.
let lastAcceptedTap: Tap | null = null;

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    Math.abs(second.timestamp - first.timestamp) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_DISTANCE
  );
}

/**
 * Rejects the second tap of a double tap, unless both hit the same control and it `isRepeatable`.
 * It compares the touches' own timestamps, so a slow render between the two does not separate them.
 */
export function useDoubleTapGuard(isRepeatable: boolean) {
  const controlId = useId();
  const pendingTap = useRef<Tap | null>(null);

  function startTap({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
    pendingTap.current = { pageX, pageY, timestamp, controlId };
  }

  /** A press without a touch, as from a screen reader, is always accepted. */
  function acceptTap(): boolean {
    const tap = pendingTap.current;
    pendingTap.current = null;
    const isRepeat = isRepeatable && lastAcceptedTap?.controlId === controlId;
    if (tap && lastAcceptedTap && !isRepeat && isDoubleTap(lastAcceptedTap, tap)) {
      return false;
    }
    lastAcceptedTap = tap;
    return true;
  }

  return { startTap, acceptTap };
}
