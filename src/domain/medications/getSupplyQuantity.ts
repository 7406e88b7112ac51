import { getPackSize } from './medication';
import type { MedicationSummary } from './summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import { countSupplies } from '../scripts/script';
import { listCollectableScripts } from '../scripts/scriptQueries';

/** Returns what one pickup is expected to add, or null if no record of the medication states it. */
export function getSupplyQuantity({
  medication,
  currentScript,
}: Pick<MedicationSummary, 'medication' | 'currentScript'>): Quantity | null {
  return currentScript?.quantity ?? getPackSize(medication);
}

/** True if the repeats cannot be projected, because neither a script nor a pack gives their quantity. */
export function isSupplyQuantityMissing({
  medication,
  scripts,
  forecast,
}: MedicationSummary): boolean {
  return (
    medication.isPrescription &&
    forecast.kind === 'runsOut' &&
    getPackSize(medication) === null &&
    listCollectableScripts(scripts).some(
      script => script.quantity === null && countSupplies(script) > 0,
    )
  );
}
