import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewStrengthForm } from './NewStrengthForm';
import type { MedicationDraft } from '../../domain/medications/planMedicationSave';
import type { StrengthEdit } from '../../domain/medications/strengthEdit';
import { joinDetails } from '../../shared/format/formatText';
import { Button } from '../../shared/ui/Button';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';

const ANSWERS = ['correction', 'newStrength'] as const;

export type StrengthQuestion = { draft: MedicationDraft; edit: StrengthEdit };

type StrengthAnswersProps = StrengthQuestion & { onSave: (draft: MedicationDraft) => void };

function StrengthAnswers({ draft, edit, onSave }: StrengthAnswersProps) {
  const { t } = useTranslation('strength');
  const [answer, setAnswer] = useState<(typeof ANSWERS)[number] | null>(null);
  return (
    <>
      <RowGroup isPlain>
        {ANSWERS.map(name => (
          <OptionRow
            key={name}
            role="radio"
            title={t(`${name}.title`)}
            subtitle={t(`${name}.detail`, edit)}
            isSelected={answer === name}
            onPress={() => setAnswer(name)}
          />
        ))}
      </RowGroup>
      {answer === 'correction' && (
        <Button label={t('correction.save')} onPress={() => onSave(draft)} />
      )}
      {answer === 'newStrength' && <NewStrengthForm draft={draft} edit={edit} onSave={onSave} />}
    </>
  );
}

type StrengthSheetProps = {
  question: StrengthQuestion | null;
  onSave: (draft: MedicationDraft) => void;
  onClose: () => void;
};

/** Asks whether an edited strength corrects a mistake or starts a new stock. */
export function StrengthSheet({ question, onSave, onClose }: StrengthSheetProps) {
  const { t } = useTranslation('strength');
  return (
    <Sheet
      isOpen={question !== null}
      title={t('question')}
      subtitle={
        question ? joinDetails(question.draft.details.name, t('change', question.edit)) : undefined
      }
      onClose={onClose}
    >
      {question && <StrengthAnswers {...question} onSave={onSave} />}
    </Sheet>
  );
}
