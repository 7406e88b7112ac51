import { createReviewSchema, type ReviewContext } from './reviewSchema';
import { createReviewValues } from './reviewValues';
import type { ImportedScript } from '../../domain/importing/importedScript';
import type { MedicationDraft } from '../../domain/medications/planMedicationSave';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';

/**
 * Returns what Review would save for `imported` as a repeat of `summary` if nothing were edited.
 * Null means that the user must enter something, such as the count of an archived medication.
 */
export function createRepeatDraft(
  summary: MedicationSummary,
  imported: ImportedScript,
  { today, allSummaries }: Pick<ReviewContext, 'today' | 'allSummaries'>,
): MedicationDraft | null {
  const context: ReviewContext = {
    mode: 'add',
    summary,
    imported,
    editedScript: null,
    isScriptExpected: true,
    newMedicationId: summary.medication.id,
    profileId: summary.medication.profileId,
    today,
    allSummaries,
  };
  const values = createReviewValues(context);
  return createReviewSchema(values, context).safeParse(values).data ?? null;
}
