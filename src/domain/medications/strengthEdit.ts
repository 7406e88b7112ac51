import { compareStrengths, parseStrength } from './matching/compareStrengths';
import type { MedicationDraft } from './planMedicationSave';
import type { StockCount } from '../stock/stockChanges';
import type { StrengthChange } from '../stock/stockEvent';

export type StrengthEdit = Pick<StrengthChange, 'previousStrength' | 'strength'>;

/** Returns null if `draft` only adds, clears or respells the strength, as from "5mg" to "5 mg". */
export function findStrengthEdit({
  details,
  initialDetails,
}: MedicationDraft): StrengthEdit | null {
  const { strength, form } = details;
  const previousStrength = initialDetails?.strength;
  if (!previousStrength || !strength || previousStrength === strength) {
    return null;
  }
  const comparison = compareStrengths(
    parseStrength(previousStrength),
    parseStrength(strength),
    form,
  );
  return comparison === 'same' ? null : { previousStrength, strength };
}

/** Makes `draft` a change of strength, whose stock is only `count`. */
export function applyStrengthChange(
  draft: MedicationDraft,
  strengthChange: StrengthEdit,
  count: StockCount,
): MedicationDraft {
  return { ...draft, count: { ...count, strengthChange } };
}
