import type { MedicationSummary } from './summarizeMedication';
import type { Quantity } from '../quantity/quantity';

/** Returns what one pickup is expected to add, or null if nothing on the card says. */
export function getSupplyQuantity({
  medication,
  currentScript,
}: MedicationSummary): Quantity | null {
  return currentScript?.quantity ?? medication.unitsPerPack ?? medication.usesPerUnit;
}
