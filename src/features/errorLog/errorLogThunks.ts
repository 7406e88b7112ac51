import { BackupError } from '../../domain/backup/BackupError';
import type { ErrorLogEntry } from '../../domain/errors/errorLogEntry';
import { RuleError } from '../../domain/RuleError';
import { BillingError } from '../../services/BillingService';
import { ScriptPageError } from '../../services/ScriptPageService';
import type { AppThunk } from '../../store/types';

/** These report the user's input or a remote service's answer, and each has its own message. */
const EXPECTED_ERROR_TYPES = [RuleError, BackupError, BillingError, ScriptPageError];

/** An error that is rethrown through several layers is logged once, by the innermost. */
const loggedErrors = new WeakSet<object>();

/** Records `error` in the error log if it is unexpected. `operation` must be a constant. */
export function logError(operation: string, error: unknown): AppThunk<void> {
  return (_dispatch, _getState, { errorLog }) => {
    const isExpected = EXPECTED_ERROR_TYPES.some(type => error instanceof type);
    if (!isExpected && !loggedErrors.has(Object(error))) {
      loggedErrors.add(Object(error));
      errorLog.recordError(operation, error);
    }
  };
}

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

export function loadErrorLog(): AppThunk<Promise<ErrorLogEntry[]>> {
  return (_dispatch, _getState, { errorLog }) => errorLog.listEntries();
}
