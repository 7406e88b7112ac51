import { describeStock } from './describeStock';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { joinDetails } from '../../shared/format/formatText';
import { useAppStore } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { useAction } from '../actions/useAction';
import { requireSummary } from '../medications/medicationSelectors';
import type { CommitThunk } from '../records/commitChanges';

/** Runs a change to one medication's stock. Its toast states the resulting stock and offers Undo. */
export function useStockAction(medicationId: string) {
  const store = useAppStore();
  const { runAction, isPending } = useAction();

  function runStockAction(
    thunk: CommitThunk,
    message: string | ((summary: MedicationSummary) => string),
    onSuccess?: () => void,
  ): void {
    runAction(thunk, {
      onSuccess: undoableChanges => {
        const summary = requireSummary(store.getState(), medicationId);
        const result =
          typeof message === 'string'
            ? joinDetails(message, describeStock(summary))
            : message(summary);
        store.dispatch(toastShown({ message: result, undoableChanges }));
        onSuccess?.();
      },
    });
  }

  return { runStockAction, isPending };
}
