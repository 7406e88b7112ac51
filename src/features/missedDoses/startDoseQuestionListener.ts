import { doseQuestionQueued } from '../../store/doseQuestionsSlice';
import { transactionCommitted } from '../../store/recordsSlice';
import type { StartListening } from '../../store/types';
import { selectSummary } from '../medications/medicationSelectors';

/** Asks about a missed dose when stock for it is recorded on this device, by any screen. */
export function startDoseQuestionListener(startListening: StartListening): void {
  startListening({
    actionCreator: transactionCommitted,
    effect: ({ payload }, { dispatch, getState, extra: { database } }) => {
      const medicationIds = payload.changes.flatMap(change =>
        change.table === 'stockEvents' &&
        !change.previousValue &&
        change.value &&
        change.value.quantity > 0 &&
        database.findRecord(change)?.deviceId === database.getDeviceId()
          ? change.value.medicationId
          : [],
      );
      for (const medicationId of new Set(medicationIds)) {
        const missedDose = selectSummary(getState(), medicationId)?.missedDose;
        if (missedDose) {
          dispatch(doseQuestionQueued({ medicationId, dueDate: missedDose.dueDate }));
        }
      }
    },
  });
}
