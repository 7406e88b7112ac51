import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { StrengthQuestion } from './StrengthSheet';
import type { MedicationDraft } from '../../domain/medications/planMedicationSave';
import { findStrengthEdit } from '../../domain/medications/strengthEdit';

/** Wraps `onSave`, so that a draft with another strength waits for the answer in `StrengthSheet`. */
export function useStrengthQuestion(onSave: (draft: MedicationDraft) => void) {
  const [question, setQuestion] = useState<StrengthQuestion | null>(null);

  function submitDraft(draft: MedicationDraft) {
    const edit = findStrengthEdit(draft);
    if (edit) {
      Keyboard.dismiss();
      setQuestion({ draft, edit });
    } else {
      onSave(draft);
    }
  }

  function saveAnswer(draft: MedicationDraft) {
    setQuestion(null);
    onSave(draft);
  }

  return {
    submitDraft,
    sheetProps: { question, onSave: saveAnswer, onClose: () => setQuestion(null) },
  };
}
