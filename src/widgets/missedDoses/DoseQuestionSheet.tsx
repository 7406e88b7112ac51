import { useTranslation } from 'react-i18next';

import { DoseOutcomeForm } from './DoseOutcomeForm';
import { selectQuestionedSummary } from '../../features/missedDoses/selectQuestionedSummary';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { Sheet } from '../../shared/ui/Sheet';
import { doseQuestionClosed } from '../../store/doseQuestionsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Asks each queued question in turn. Every screen that a pickup returns to renders one. */
export function DoseQuestionSheet() {
  const { t } = useTranslation('shortage');
  const dispatch = useAppDispatch();
  const summary = useAppSelector(selectQuestionedSummary);
  const ownerLabel = useOwnerLabel(summary?.medication.profileId ?? '');

  function closeQuestion() {
    if (summary) {
      dispatch(doseQuestionClosed(summary.medication.id));
    }
  }

  return (
    <Sheet
      isOpen={summary !== null}
      title={t('question.title')}
      subtitle={summary ? joinDetails(formatMedicationName(summary.medication), ownerLabel) : ''}
      onClose={closeQuestion}
    >
      {summary?.missedDose && (
        <DoseOutcomeForm
          key={summary.medication.id}
          summary={summary}
          missedDose={summary.missedDose}
          onSaved={closeQuestion}
        />
      )}
    </Sheet>
  );
}
