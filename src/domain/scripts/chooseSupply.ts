import type { SaveMode } from './chooseSaveMode';
import { findSamePrescription } from './findSamePrescription';
import { countSupplies, type ResolvedScript, type ScriptDetails } from './script';
import { isCollectable } from './scriptQueries';
import type { Supply } from './supply';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { getPrescriptionId } from '../records/derivedIds';

export type ScriptHistory = Pick<MedicationSummary, 'scripts' | 'stockEvents'>;
export type NewScriptDraft = { mode: SaveMode; details: ScriptDetails };

// Supply numbers count down: the lower the number, the later the supply.

/** Numbers a new script of the prescription of `currentSupply` that has `supplyCount` supplies left. */
function getSupplyNumber(supplyCount: number, currentSupply: ResolvedScript): number {
  const { supplyNumber: currentNumber, code, isUsed } = currentSupply;
  const countDifference = supplyCount - countSupplies(currentSupply);

  // A supply that awaits its code takes the script, unless the count shows that it was skipped.
  const isAwaitingCode = code === null && !isUsed;
  const isSkipped = countDifference < 0 && supplyCount !== currentNumber;
  if (isAwaitingCode && !isSkipped) {
    return currentNumber;
  }

  // The number is the count, unless corrected repeats put that on the wrong side of `currentNumber`.
  const isInOrder = Math.sign(supplyCount - currentNumber) === Math.sign(countDifference);
  return isInOrder ? supplyCount : currentNumber + countDifference;
}

/** Returns the supply that every device derives from `details`. Null if another prescription has its id. */
function deriveSharedSupply(
  medicationId: string,
  scripts: readonly ResolvedScript[],
  details: ScriptDetails,
): Supply | null {
  const supplyCount = countSupplies(details);
  const currentSupply = findSamePrescription(scripts, details);
  if (currentSupply) {
    return {
      prescriptionId: currentSupply.prescriptionId,
      supplyNumber: getSupplyNumber(supplyCount, currentSupply),
    };
  }
  const prescriptionId = getPrescriptionId(medicationId, details.expiryDate);
  const hasIdCollision = scripts.some(script => script.prescriptionId === prescriptionId);
  return hasIdCollision ? null : { prescriptionId, supplyNumber: supplyCount };
}

/** Returns true if `supply` or a later one was dispensed. */
function isSupplyUsed(supply: Supply, { scripts, stockEvents }: ScriptHistory): boolean {
  // The pickups of a deleted script remain, so `scripts` alone may not show them.
  const collectedSupplies = stockEvents
    .filter(event => event.kind === 'pickup')
    .flatMap(pickup => pickup.supply ?? []);
  return [...scripts.filter(script => script.isUsed), ...collectedSupplies]
    .filter(({ prescriptionId }) => prescriptionId === supply.prescriptionId)
    .some(({ supplyNumber }) => supplyNumber <= supply.supplyNumber);
}

/** Returns true if a script saved as `supply` gets the state that `mode` asks for, and erases no code. */
function isSupplyAvailable(supply: Supply, mode: SaveMode, history: ScriptHistory): boolean {
  const { prescriptionId, supplyNumber } = supply;
  const scripts = history.scripts.filter(script => script.prescriptionId === prescriptionId);
  if (scripts.some(script => script.supplyNumber === supplyNumber && script.code !== null)) {
    return false;
  }
  // A prescription has one collectable script. A script for that supply or a later one replaces it.
  const collectableScript = scripts.find(isCollectable);
  const isReplacement =
    collectableScript !== undefined && supplyNumber <= collectableScript.supplyNumber;
  const isQueueable = !collectableScript || (collectableScript.state === 'queued' && isReplacement);

  switch (mode) {
    case 'replace':
      return !isSupplyUsed(supply, history);
    case 'keepBoth':
      return !isSupplyUsed(supply, history) && isQueueable;
    case 'keepCurrent':
      return !isReplacement;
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
  const supply = deriveSharedSupply(medicationId, history.scripts, details);
  return supply && isSupplyAvailable(supply, mode, history)
    ? supply
    : { prescriptionId: createId(), supplyNumber: countSupplies(details) };
}
