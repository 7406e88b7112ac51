import { buildPrescription, type Prescription } from './buildPrescription';
import { type CodeCheck, isUnusableStatus } from './codeCheck';
import {
  countSupplies,
  type ResolvedScript,
  type Script,
  type ScriptState,
  type ScriptSupply,
} from './script';
import { listQueuedScripts } from './scriptQueries';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings, groupBy } from '../collections';
import type { StockEvent } from '../stock/stockEvent';

function compareNewestFirst(left: Prescription, right: Prescription): number {
  return (
    right.currentSupply.activatedAt - left.currentSupply.activatedAt ||
    compareStrings(right.currentSupply.id, left.currentSupply.id)
  );
}

function getCurrentSupplyState(supply: ScriptSupply, today: CalendarDate): ScriptState {
  if (supply.isUsed || countSupplies(supply) === 0) {
    return 'exhausted';
  }
  if (supply.expiryDate < today) {
    return 'expired';
  }
  return isUnusableStatus(supply.check?.status) ? 'invalid' : supply.savedState;
}

/** If no script is active, activates the queued one that expires first. */
function activateQueuedScript(scripts: ResolvedScript[]): ResolvedScript[] {
  if (scripts.some(script => script.state === 'active')) {
    return scripts;
  }
  const [nextScript] = listQueuedScripts(scripts);
  return scripts.map(script => (script === nextScript ? { ...script, state: 'active' } : script));
}

/**
 * Returns the supplies of one medication's prescriptions with their states on `today`, newest first.
 *
 * Used supplies and the repeats left are derived from the pickups and not stored. No edit or sync
 * conflict can therefore revive a dispensed code, and deleting a pickup is a complete undo.
 */
export function resolveScripts(
  scripts: readonly Script[],
  stockEvents: readonly StockEvent[],
  today: CalendarDate,
  codeChecks: readonly CodeCheck[] = [],
): ResolvedScript[] {
  const pickups = stockEvents.filter(event => event.kind === 'pickup');
  const pickupsByPrescriptionId = groupBy(pickups, pickup => pickup.supply?.prescriptionId);
  const codeFacts = {
    pickupsByCode: new Map(pickups.map(pickup => [pickup.code, pickup])),
    codeChecks,
  };
  const prescriptions = [...groupBy(scripts, script => script.prescriptionId)]
    .map(([id, savedScripts]) =>
      buildPrescription(savedScripts, pickupsByPrescriptionId.get(id) ?? [], codeFacts),
    )
    .sort(compareNewestFirst);

  // The newest supersedes all that are not queued, even once it is exhausted or expired.
  const currentSupplies = prescriptions.map(prescription => prescription.currentSupply);
  const retainedSupplies = new Set([
    currentSupplies.find(supply => supply.savedState === 'active'),
    ...currentSupplies.filter(supply => supply.savedState === 'queued'),
  ]);

  function getState(supply: ScriptSupply): ScriptState {
    if (retainedSupplies.has(supply)) {
      return getCurrentSupplyState(supply, today);
    }
    return supply.isUsed ? 'dispensed' : 'superseded';
  }

  return activateQueuedScript(
    prescriptions
      .flatMap(prescription => prescription.supplies)
      .map(supply => ({ state: getState(supply), ...supply })),
  );
}
