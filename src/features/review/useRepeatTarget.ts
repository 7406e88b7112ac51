import { useState } from 'react';

import {
  findRepeatTarget,
  type IncomingScript,
  type RepeatDecision,
  type RepeatTarget,
} from '../../domain/medications/findRepeatTarget';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { ReviewTarget } from '../../shared/navigation/routes';

export type RepeatChoice = RepeatTarget & {
  /** The profile that the script is saved to. */
  profileId: string;
  chooseDecision: (decision: RepeatDecision) => void;
  chooseMedication: (medicationId: string) => void;
  chooseProfile: (profileId: string) => void;
};

type Answer = { medicationId: string | undefined; decision: RepeatDecision };

/** Combines `findRepeatTarget` with what the user has chosen. */
export function useRepeatTarget(
  allSummaries: readonly MedicationSummary[],
  script: IncomingScript,
  initialOrigin: ReviewTarget,
): RepeatChoice {
  const [origin, setOrigin] = useState(initialOrigin);
  const [chosenId, setChosenId] = useState<string>();
  const [answer, setAnswer] = useState<Answer | null>(null);

  const { candidates, ...suggestion } = findRepeatTarget(allSummaries, script, origin);
  const candidate =
    candidates.find(({ summary }) => summary.medication.id === chosenId) ?? suggestion.candidate;
  const medication = candidate?.summary.medication;
  const isDeclined = medication && origin.declinedMedicationIds?.includes(medication.id);
  const defaultDecision = isDeclined ? 'create' : suggestion.decision;
  const decision =
    answer && answer.medicationId === medication?.id ? answer.decision : defaultDecision;
  const { profileId } = medication && decision === 'update' ? medication : origin;

  function chooseDecision(chosenDecision: RepeatDecision) {
    setOrigin({ ...origin, profileId });
    setAnswer({ medicationId: medication?.id, decision: chosenDecision });
  }

  function chooseMedication(medicationId: string) {
    setChosenId(medicationId);
    setAnswer({ medicationId, decision: 'update' });
  }

  return {
    candidates,
    candidate,
    decision,
    profileId,
    chooseDecision,
    chooseMedication,
    chooseProfile: id => setOrigin({ ...origin, profileId: id, isProfileChosen: true }),
  };
}
