import { logError } from './logError';
import type { AppThunk } from '../../store/types';

/** Resolves with `fallback` if `promise` rejects, and logs that error under `operation`. */
export function withFallback<Result, const Fallback>(
  operation: string,
  promise: Promise<Result>,
  fallback: Fallback,
): AppThunk<Promise<Result | Fallback>> {
  return dispatch =>
    promise.catch(error => {
      dispatch(logError(operation, error));
      return fallback;
    });
}
