import { useState } from 'react';

import { useAction } from '../../features/actions/useAction';
import { selectIsCodeUnconfirmed } from '../../features/damage/damageSelectors';
import { confirmCode } from '../../features/damage/damageThunks';
import { useAppSelector } from '../../store/hooks';

/** Withholds the code until the user confirms it, if the medication may have lost a record. */
export function useCodeGate(medicationId: string) {
  const { runAction } = useAction();
  const isUnconfirmed = useAppSelector(state => selectIsCodeUnconfirmed(state, medicationId));
  // The code must show at the counter even if the confirmation cannot be saved.
  const [confirmedMedicationId, setConfirmedMedicationId] = useState<string | null>(null);

  function revealCode() {
    setConfirmedMedicationId(medicationId);
    runAction(confirmCode(medicationId));
  }

  return { isWithheld: isUnconfirmed && confirmedMedicationId !== medicationId, revealCode };
}
