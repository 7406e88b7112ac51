import { countSupplies, type ResolvedScript, type ScriptDetails } from './script';
import { findActiveScript } from './scriptQueries';
import { getScriptId, parseScriptId } from '../records/derivedIds';

/** Returns true if a new script with `sequenceNumber`, or a successor of it, cannot take the id of `script`. */
function collidesWithSequence(
  { id, state, code }: ResolvedScript,
  sequenceNumber: number,
): boolean {
  const offset = parseScriptId(id).sequenceNumber - sequenceNumber;
  const isDispensed = state === 'dispensed' || state === 'exhausted';
  if (offset === 0) {
    return isDispensed || code !== null;
  }
  return offset > 0 && (isDispensed || state === 'queued');
}

/**
 * Returns the id that every device gives to the supply in `details`, so that its pickup counts once.
 * Returns null if that id or a successor's would collide with another of the medication's `scripts`.
 */
export function chooseScriptId(
  medicationId: string,
  scripts: readonly ResolvedScript[],
  { mode, details }: { mode: 'replace' | 'keepBoth'; details: ScriptDetails },
): string | null {
  const supplyCount = countSupplies(details);
  const activeScript = findActiveScript(scripts);
  const isAwaitedSupply =
    activeScript?.code === null &&
    activeScript.expiryDate === details.expiryDate &&
    countSupplies(activeScript) === supplyCount;
  if (mode === 'replace' && isAwaitedSupply) {
    return activeScript.id;
  }

  const scriptId = getScriptId(medicationId, details.expiryDate, supplyCount);
  const { rootId, sequenceNumber } = parseScriptId(scriptId);
  const hasCollision = scripts
    .filter(script => parseScriptId(script.id).rootId === rootId)
    .some(script => mode === 'keepBoth' || collidesWithSequence(script, sequenceNumber));
  return hasCollision ? null : scriptId;
}
