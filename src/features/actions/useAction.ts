import { useRef, useState } from 'react';

import { getErrorMessage } from './getErrorMessage';
import { useAppDispatch } from '../../store/hooks';
import { errorToastDismissed, toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { getPaywallReason, usePaywall } from '../billing/usePaywall';
import { logError } from '../errorLog/errorLogThunks';
import type { CommitThunk } from '../records/commitChanges';

type ActionHandlers<Result> = {
  onSuccess?: (result: Result) => void;
  /** Replaces the default, which is an error toast. */
  onError?: (error: unknown) => void;
};

/**
 * Runs the thunk behind a tap. A second tap is ignored while the first is pending, a rejection is
 * shown, and an action that needs a subscription opens the Paywall and completes after a purchase.
 */
export function useAction() {
  const dispatch = useAppDispatch();
  const openPaywall = usePaywall();
  const [isPending, setIsPending] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  function showError(error: unknown) {
    dispatch(toastShown({ message: getErrorMessage(error), isError: true }));
  }

  async function attemptAction<Result>(
    thunk: AppThunk<Promise<Result>>,
    handlers: ActionHandlers<Result>,
  ): Promise<void> {
    const { onSuccess, onError = showError } = handlers;
    await dispatch(thunk).then(onSuccess, async error => {
      const paywallReason = getPaywallReason(error);
      if (!paywallReason) {
        dispatch(logError('userAction', error));
        onError(error);
      } else if (await openPaywall(paywallReason)) {
        await attemptAction(thunk, handlers);
      }
    });
  }

  function runAction<Result>(
    thunk: AppThunk<Promise<Result>>,
    handlers: ActionHandlers<Result> = {},
  ): void {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    // An earlier attempt's error would otherwise remain after a successful retry.
    dispatch(errorToastDismissed());
    void attemptAction(thunk, handlers).finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  /** Runs `thunk`, then shows `message` in a toast with an Undo button. */
  function runUndoableAction(thunk: CommitThunk, message: string, onSuccess?: () => void): void {
    runAction(thunk, {
      onSuccess: undoableChanges => {
        dispatch(toastShown({ message, undoableChanges }));
        onSuccess?.();
      },
    });
  }

  return { runAction, runUndoableAction, isPending };
}
