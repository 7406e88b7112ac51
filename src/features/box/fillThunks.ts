import { requireBoxModel, selectFills } from './boxSelectors';
import type { Fill } from '../../domain/box/box';
import {
  planEndedFillDeletion,
  planFillCompletion,
  planStepConfirmation,
} from '../../domain/box/fillChanges';
import type { FillStep } from '../../domain/box/listFillSteps';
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
