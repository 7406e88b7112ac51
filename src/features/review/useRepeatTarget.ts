import { useState } from 'react';

import { matchMedication } from '../../domain/medications/matchMedication';
import { isActiveMedication, type Medication } from '../../domain/medications/medication';

/** Whether a script updates an existing medication or creates one. `undecided` blocks saving. */
export type RepeatDecision = 'update' | 'create' | 'undecided';

export type RepeatTarget = {
  /** The medication that the user picked, or else the one that matches the typed name and strength. */
  candidate: Medication | null;
  decision: RepeatDecision;
  chooseDecision: (decision: RepeatDecision) => void;
  pickCandidate: (medicationId: string) => void;
};

type TypedFields = Pick<Medication, 'name' | 'strength' | 'prescriber'>;

export function useRepeatTarget(
  medications: readonly Medication[],
  fields: TypedFields,
  initialMedicationId: string | undefined,
): RepeatTarget {
  const [pickedId, setPickedId] = useState(initialMedicationId);
  const [choice, setChoice] = useState<{ medicationId?: string; decision: RepeatDecision } | null>(
    null,
  );

  const pickedMedication = medications.find(medication => medication.id === pickedId);
  const match =
    matchMedication(medications.filter(isActiveMedication), fields) ??
    matchMedication(medications, fields);
  const candidate = pickedMedication ?? match?.medication ?? null;

  function getDecision(): RepeatDecision {
    if (!candidate) {
      return 'create';
    }
    if (choice?.medicationId === candidate.id) {
      return choice.decision;
    }
    return pickedMedication || match?.isSamePrescriber ? 'update' : 'undecided';
  }

  return {
    candidate,
    decision: getDecision(),
    chooseDecision: decision => setChoice({ medicationId: candidate?.id, decision }),
    pickCandidate: setPickedId,
  };
}
