import type { ErrorLogEntry } from '../../domain/errors/errorLogEntry';
import type { AppThunk } from '../../store/types';

export function loadErrorLog(): AppThunk<Promise<ErrorLogEntry[]>> {
  return (_dispatch, _getState, { errorLog }) => errorLog.listEntries();
}
