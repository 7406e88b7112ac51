import type { SaveMode } from './chooseSaveMode';
import { findSamePrescription } from './findSamePrescription';
import { countSupplies, type ResolvedScript, type ScriptDetails } from './script';
import { isCollectable } from './scriptQueries';
import type { Supply } from './supply';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { getPrescriptionId } from '../records/derivedIds';

export type ScriptHistory = Pick<MedicationSummary, 'scripts' | 'stockEvents'>;
export type NewScriptDraft = { mode: SaveMode; details: ScriptDetails };

/** Numbers a supply by the count left, unless corrected repeats would put that number out of order. */
function getSupplyNumber(supplyCount: number, currentSupply: ResolvedScript): number {
  const { supplyNumber, code, isUsed } = currentSupply;
  const offset = supplyCount - countSupplies(currentSupply);
  const isAwaitingCode = code === null && !isUsed;
  if (isAwaitingCode && (offset >= 0 || supplyCount === supplyNumber)) {
    return supplyNumber;
  }
  const isInOrder = Math.sign(supplyCount - supplyNumber) === Math.sign(offset);
  return isInOrder ? supplyCount : supplyNumber + offset;
}

/** Returns true if a script saved as `supply` gets the state that `mode` asks for, and erases no code. */
function isSupplyAvailable(
  { prescriptionId, supplyNumber }: Supply,
  mode: SaveMode,
  { scripts, stockEvents }: ScriptHistory,
): boolean {
  const supplies = scripts.filter(script => script.prescriptionId === prescriptionId);
  if (supplies.some(supply => supply.supplyNumber === supplyNumber && supply.code !== null)) {
    return false;
  }
  const collectableSupply = supplies.find(isCollectable);
  const isDisplacing =
    collectableSupply !== undefined && supplyNumber <= collectableSupply.supplyNumber;
  // The pickups of a deleted script remain, so `supplies` alone may not show them.
  const isUsed = [
    ...supplies.filter(supply => supply.isUsed),
    ...stockEvents.flatMap(event => (event.kind === 'pickup' && event.supply) || []),
  ].some(supply => supply.prescriptionId === prescriptionId && supply.supplyNumber <= supplyNumber);

  switch (mode) {
    case 'replace':
      return !isUsed;
    case 'keepBoth':
      return (
        !isUsed && (!collectableSupply || (collectableSupply.state === 'queued' && isDisplacing))
      );
    case 'keepCurrent':
      return !isDisplacing;
  }
}

/**
 * Returns the supply that every device derives from `details`, so that its pickup counts once. If that
 * supply is not available, the script gets a prescription id of its own.
 */
export function chooseSupply(
  medicationId: string,
  history: ScriptHistory,
  { mode, details }: NewScriptDraft,
  createId: () => string,
): Supply {
  const supplyCount = countSupplies(details);
  const currentSupply = findSamePrescription(history.scripts, details);
  const supply = {
    prescriptionId:
      currentSupply?.prescriptionId ?? getPrescriptionId(medicationId, details.expiryDate),
    supplyNumber: currentSupply ? getSupplyNumber(supplyCount, currentSupply) : supplyCount,
  };
  const hasIdCollision =
    !currentSupply &&
    history.scripts.some(script => script.prescriptionId === supply.prescriptionId);
  return !hasIdCollision && isSupplyAvailable(supply, mode, history)
    ? supply
    : { prescriptionId: createId(), supplyNumber: supplyCount };
}
