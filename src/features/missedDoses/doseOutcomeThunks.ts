import type { DoseOutcome } from '../../domain/missedDoses/doseOutcome';
import {
  type DoseOutcomeDraft,
  planDoseOutcome,
  planDoseOutcomeRemoval,
} from '../../domain/missedDoses/planDoseOutcome';
import { requireSummary } from '../medications/medicationSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export function recordDoseOutcome(draft: DoseOutcomeDraft): CommitThunk {
  return commitChanges('doseOutcomeRecorded', (state, context) =>
    planDoseOutcome(requireSummary(state, draft.medicationId), draft, context),
  );
}

export function removeDoseOutcome({ id, medicationId }: DoseOutcome): CommitThunk {
  return commitChanges('doseOutcomeRemoved', state =>
    planDoseOutcomeRemoval(requireSummary(state, medicationId).records, id),
  );
}
