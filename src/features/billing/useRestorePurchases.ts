import { restorePurchases } from './billingThunks';
import { type BillingProblem, getBillingProblem } from './getBillingProblem';
import { useAction } from '../actions/useAction';

export function useRestorePurchases(onProblem: (problem: BillingProblem) => void) {
  const { runAction, isPending: isRestoring } = useAction();

  function startRestore() {
    runAction(restorePurchases(), {
      onSuccess: isRestored => {
        if (!isRestored) {
          onProblem('nothingToRestore');
        }
      },
      onError: error => onProblem(getBillingProblem(error)),
    });
  }

  return { startRestore, isRestoring };
}
