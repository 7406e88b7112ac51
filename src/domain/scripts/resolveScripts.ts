import { buildPrescription, type Prescription } from './buildPrescription';
import { type CodeCheck, isUnusableStatus } from './codeCheck';
import { countSupplies, type ResolvedScript, type Script, type ScriptState } from './script';
import { findActiveScript, listQueuedScripts } from './scriptQueries';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings, groupBy, keyBy, toSorted } from '../collections';
import type { StockEvent } from '../stock/stockEvent';

function compareNewestFirst(left: Prescription, right: Prescription): number {
  return (
    right.currentSupply.activatedAt - left.currentSupply.activatedAt ||
    compareStrings(right.currentSupply.id, left.currentSupply.id)
  );
}

function getCurrentSupplyState(supply: ResolvedScript, today: CalendarDate): ScriptState {
  if (supply.isUsed || countSupplies(supply) === 0) {
    return 'exhausted';
  }
  if (supply.expiryDate < today) {
    return 'expired';
  }
  return isUnusableStatus(supply.check?.status) ? 'invalid' : supply.savedState;
}

/** Sets the states of the supplies that are not superseded, in place. `supplies` are newest first. */
function resolveCurrentSupplies(supplies: readonly ResolvedScript[], today: CalendarDate): void {
  // The newest supersedes all that are not queued, even once it is exhausted or expired.
  const newestSupply = supplies.find(supply => supply.savedState === 'active');
  for (const supply of supplies) {
    if (supply === newestSupply || supply.savedState === 'queued') {
      supply.state = getCurrentSupplyState(supply, today);
    }
  }
  const nextSupply = findActiveScript(supplies) ?? listQueuedScripts(supplies)[0];
  if (nextSupply) {
    nextSupply.state = 'active';
  }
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
  const codeFacts = { pickupsByCode: keyBy(pickups, pickup => pickup.code), codeChecks };
  const prescriptions: Prescription[] = [];
  for (const [id, savedScripts] of groupBy(scripts, script => script.prescriptionId)) {
    prescriptions.push(
      buildPrescription(savedScripts, pickupsByPrescriptionId.get(id) ?? [], codeFacts),
    );
  }
  const newestFirst = toSorted(prescriptions, compareNewestFirst);
  resolveCurrentSupplies(
    newestFirst.map(prescription => prescription.currentSupply),
    today,
  );
  const supplies: ResolvedScript[] = [];
  for (const prescription of newestFirst) {
    supplies.push(...prescription.supplies);
  }
  return supplies;
}
