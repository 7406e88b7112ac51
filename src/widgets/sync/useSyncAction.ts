import { describeSetupError } from './describeSync';
import { useAction } from '../../features/actions/useAction';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';

/** `useAction` with an error toast that describes the drive's failure. */
export function useSyncAction() {
  const dispatch = useAppDispatch();
  const { runAction, isPending } = useAction();

  function runSyncAction(thunk: AppThunk, onSuccess?: () => void): void {
    runAction(thunk, {
      onSuccess,
      onError: error => dispatch(toastShown({ message: describeSetupError(error), isError: true })),
    });
  }

  return { runSyncAction, isPending };
}
