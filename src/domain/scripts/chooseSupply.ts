import { countSupplies, type ResolvedScript, type ScriptDetails } from './script';
import { findActiveScript } from './scriptQueries';
import type { Supply } from './supply';
import { getPrescriptionId } from '../records/derivedIds';

/** Returns true if a new script with `supplyNumber`, or a successor of it, cannot replace `script`. */
function collidesWithSupply(script: ResolvedScript, supplyNumber: number): boolean {
  const { state, code } = script;
  const isDispensed = state === 'dispensed' || state === 'exhausted';
  if (script.supplyNumber === supplyNumber) {
    return isDispensed || code !== null;
  }
  return script.supplyNumber < supplyNumber && (isDispensed || state === 'queued');
}

/**
 * Returns the supply that every device derives from `details`, so that its pickup counts once. If it
 * would collide with another of the medication's `scripts`, it gets a prescription id of its own.
 */
export function chooseSupply(
  medicationId: string,
  scripts: readonly ResolvedScript[],
  { mode, details }: { mode: 'replace' | 'keepBoth'; details: ScriptDetails },
  createId: () => string,
): Supply {
  const supplyNumber = countSupplies(details);
  const activeScript = findActiveScript(scripts);
  const isAwaitedSupply =
    activeScript?.code === null &&
    activeScript.expiryDate === details.expiryDate &&
    countSupplies(activeScript) === supplyNumber;
  if (mode === 'replace' && isAwaitedSupply) {
    return { prescriptionId: activeScript.prescriptionId, supplyNumber: activeScript.supplyNumber };
  }
  const prescriptionId = getPrescriptionId(medicationId, details.expiryDate);
  const hasCollision = scripts
    .filter(script => script.prescriptionId === prescriptionId)
    .some(script => mode === 'keepBoth' || collidesWithSupply(script, supplyNumber));
  return { prescriptionId: hasCollision ? createId() : prescriptionId, supplyNumber };
}
