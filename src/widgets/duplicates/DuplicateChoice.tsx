import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeArchiveEffects, describeDuplicate } from './describeDuplicate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { useAction } from '../../features/actions/useAction';
import { archiveDuplicate, keepBothMedications } from '../../features/duplicates/duplicateThunks';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatMedicationName } from '../../shared/format/formatText';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector } from '../../store/hooks';

type DuplicateChoiceProps = {
  earlier: MedicationSummary;
  later: MedicationSummary;
  onSaved: () => void;
};

/** Nothing is preselected, because only the user knows which dose and count are right. */
export function DuplicateChoice({ earlier, later, onSaved }: DuplicateChoiceProps) {
  const { t } = useTranslation('duplicates');
  const { runUndoableAction, isPending } = useAction();
  const today = useAppSelector(selectToday);
  const [choice, setChoice] = useState<'earlier' | 'later' | 'both' | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const summaries = { earlier, later };
  const [kept, duplicate] = choice === 'later' ? [later, earlier] : [earlier, later];

  function saveChoice() {
    const { id, name } = kept.medication;
    const otherId = duplicate.medication.id;
    setIsSubmitted(true);
    if (choice === 'both') {
      runUndoableAction(keepBothMedications(id, otherId), t('keptToast'), onSaved);
    } else if (choice) {
      runUndoableAction(archiveDuplicate(id, otherId), t('archivedToast', { name }), onSaved);
    }
  }

  return (
    <>
      <AppText color="textSecondary">{t('intro')}</AppText>
      <RowGroup isPlain>
        {(['earlier', 'later'] as const).map(option => (
          <OptionRow
            key={option}
            role="radio"
            title={formatMedicationName(summaries[option].medication)}
            subtitle={describeDuplicate(summaries[option], today)}
            isSelected={choice === option}
            onPress={() => setChoice(option)}
          />
        ))}
        <OptionRow
          role="radio"
          title={t('both.title')}
          subtitle={t('both.subtitle')}
          isSelected={choice === 'both'}
          onPress={() => setChoice('both')}
        />
      </RowGroup>
      {choice && choice !== 'both' && (
        <Banner tone="accent" message={describeArchiveEffects(kept, duplicate, today)} />
      )}
      {isSubmitted && !choice && <Banner tone="danger" message={t('choiceRequired')} />}
      <Button label={t('confirm')} isLoading={isPending} onPress={saveChoice} />
    </>
  );
}
