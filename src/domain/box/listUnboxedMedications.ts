import type { Box } from './box';
import { compareByName } from './boxModel';
import type { Medication } from '../medications/medication';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { isAsNeeded, UNKNOWN_REGIMEN } from '../schedules/regimen';
import { type Regimen, type Slot, SLOTS } from '../schedules/schedule';

export type UnboxedMedication = { medication: Medication; regimen: Regimen } & (
  | { reason: 'form' | 'unknownDose' | 'asNeeded' | 'excluded' }
  | { reason: 'missingSlots'; slots: Slot[] }
);

function findUnboxedDoses(
  box: Pick<Box, 'slots'>,
  { medication, regimen }: MedicationSummary,
): UnboxedMedication | null {
  if (medication.form !== 'tablet') {
    return { medication, regimen, reason: 'form' };
  }
  if (isAsNeeded(regimen)) {
    return {
      medication,
      regimen,
      reason: regimen === UNKNOWN_REGIMEN ? 'unknownDose' : 'asNeeded',
    };
  }
  if (medication.isExcludedFromBox) {
    return { medication, regimen, reason: 'excluded' };
  }
  const doses = [regimen, ...regimen.laterSteps].flatMap(step => step.doses);
  const slots = SLOTS.filter(
    slot => !box.slots.includes(slot) && doses.some(dose => dose.slot === slot),
  );
  return slots.length > 0 ? { medication, regimen, reason: 'missingSlots', slots } : null;
}

/** Returns the medications with doses that are not taken from the box, in name order. */
export function listUnboxedMedications(
  box: Pick<Box, 'slots'>,
  summaries: readonly MedicationSummary[],
): UnboxedMedication[] {
  return summaries.flatMap(summary => findUnboxedDoses(box, summary) ?? []).sort(compareByName);
}
