import { requireSummary, selectAllSummaries } from './medicationSelectors';
import { planLinkDraftRemoval } from '../../domain/importing/planLinkDraftRemoval';
import {
  type MedicationDraft,
  planMedicationSave,
} from '../../domain/medications/planMedicationSave';
import { planMedicationDeletion } from '../../domain/records/planDeletion';
import { putRecord } from '../../domain/records/recordChange';
import { planScriptReactivation } from '../../domain/scripts/scriptChanges';
import { planRecount, type StockCount } from '../../domain/stock/stockChanges';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export function saveMedication(draft: MedicationDraft): CommitThunk {
  return commitChanges('medicationSaved', (state, context) => [
    ...planMedicationSave(draft, selectAllSummaries(state), context),
    ...(draft.script ? planLinkDraftRemoval(state.records, draft.script.details) : []),
  ]);
}

export function archiveMedication(medicationId: string): CommitThunk {
  return commitChanges('medicationArchived', (state, { today }) => [
    putRecord('medications', {
      ...requireSummary(state, medicationId).medication,
      archivedDate: today,
    }),
  ]);
}

/** Takes a count, because the app cannot know what was used while the medication was archived. */
export function unarchiveMedication(medicationId: string, count: StockCount): CommitThunk {
  return commitChanges('medicationUnarchived', (state, context) => {
    const { medication, boxedQuantity } = requireSummary(state, medicationId);
    return [
      putRecord('medications', { ...medication, archivedDate: null }),
      planRecount(medicationId, count, boxedQuantity, context),
    ];
  });
}

export function deleteMedication(medicationId: string): CommitThunk {
  return commitChanges('medicationDeleted', state =>
    planMedicationDeletion(state.records, requireSummary(state, medicationId).medication),
  );
}

export function reactivateScript(medicationId: string, scriptId: string): CommitThunk {
  return commitChanges('scriptReactivated', (state, context) =>
    planScriptReactivation(requireSummary(state, medicationId).scripts, scriptId, context),
  );
}
