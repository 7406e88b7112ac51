import { databaseLoadStarted } from '../../store/runtimeSlice';
import type { StartListening } from '../../store/types';
import { logError } from '../errorLog/errorLogThunks';

/**
 * Deletes the previous run's exported files at launch. They cannot be deleted when the share sheet
 * closes, because the receiving app may not have read them yet.
 */
export function startSharingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: databaseLoadStarted,
    effect: (_action, { dispatch, extra: { files }, unsubscribe }) => {
      unsubscribe();
      // After a failure the next launch tries again.
      files.deleteExportFiles().catch(error => dispatch(logError('deleteExportFiles', error)));
    },
  });
}
