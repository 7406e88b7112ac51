import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { RootState } from '../../store/types';
import { selectSummary } from '../medications/medicationSelectors';

/** The medication of the first queued question whose dose is still unanswered. */
export function selectQuestionedSummary(state: RootState): MedicationSummary | null {
  const question = state.doseQuestions.find(
    ({ medicationId, dueDate }) =>
      selectSummary(state, medicationId)?.missedDose?.dueDate === dueDate,
  );
  return question ? selectSummary(state, question.medicationId) : null;
}
