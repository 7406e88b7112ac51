import type { PharmacyRunItem } from './planPharmacyRun';
import { getSupplyQuantity } from '../medications/getSupplyQuantity';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';

export type ScriptReadiness =
  'codeReady' | 'paperRepeat' | 'awaitingCode' | 'newScriptNeeded' | 'noScript' | 'nonPrescription';

/** Returns what the user can hand over at the counter to reorder a medication. */
export function getScriptReadiness({
  medication,
  currentScript,
}: MedicationSummary): ScriptReadiness {
  if (!medication.isPrescription) {
    return 'nonPrescription';
  }
  if (currentScript?.state !== 'active') {
    return currentScript ? 'newScriptNeeded' : 'noScript';
  }
  if (currentScript.isPaperRepeat) {
    return 'paperRepeat';
  }
  return currentScript.code ? 'codeReady' : 'awaitingCode';
}

/** Returns the owing, one supply or one pack. Null if the card records no such quantity. */
export function getExpectedQuantity({ owing, summary }: PharmacyRunItem): Quantity | null {
  return owing?.quantity ?? getSupplyQuantity(summary);
}

/**
 * False for a reorder that probably cannot be dispensed: its script has ended, or the last supply
 * is still owed and the next code has not arrived. Recording one by mistake would overstate stock.
 */
export function isLikelyCollectable({ owing, summary }: PharmacyRunItem): boolean {
  const readiness = getScriptReadiness(summary);
  if (owing || readiness === 'codeReady') {
    return true;
  }
  return readiness !== 'newScriptNeeded' && summary.openOwings.length === 0;
}
