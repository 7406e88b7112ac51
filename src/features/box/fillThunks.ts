import { requireBoxModel, selectFills } from './boxSelectors';
import type { Fill } from '../../domain/box/box';
import {
  planEndedFillDeletion,
  planFillCompletion,
  planStepConfirmation,
} from '../../domain/box/fillChanges';
import type { FillStep } from '../../domain/box/listFillSteps';
import type { Quantity } from '../../domain/quantity/quantity';
import { planRecount } from '../../domain/stock/stockChanges';
import { requireSummary } from '../medications/medicationSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

/** Confirming the last step completes the fill. */
export function confirmFillStep(fill: Fill, step: FillStep): CommitThunk {
  return commitChanges('fillStepConfirmed', (state, { today, timestamp }) => [
    ...planEndedFillDeletion(selectFills(state, fill.profileId), today),
    ...planStepConfirmation(requireBoxModel(state, fill.profileId), fill, step, timestamp),
  ]);
}

export function completeFill(fill: Fill): CommitThunk {
  return commitChanges('fillCompleted', (state, { timestamp }) =>
    planFillCompletion(requireBoxModel(state, fill.profileId), fill, timestamp),
  );
}

type PackCount = { medicationId: string; packQuantity: Quantity };

export function recountPacks(counts: readonly PackCount[]): CommitThunk {
  return commitChanges('packsRecounted', (state, context) =>
    counts.map(({ medicationId, packQuantity }) => {
      const summary = requireSummary(state, medicationId);
      return planRecount(
        summary,
        { packQuantity, takenSlots: [], openedDate: null, useByDate: null },
        context,
      );
    }),
  );
}
