import {
  countRepeatsAfterPickup,
  countSupplies,
  type ResolvedScript,
  type Script,
  type ScriptState,
} from './script';
import { getNextSupply, getSupplyId } from './supply';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import { getUsedSupplyId, type Pickup, type StockEvent } from '../stock/stockEvent';

type PickupsBySupplyId = ReadonlyMap<string | null, Pickup>;

/** Returns the script, with no code yet, that `pickup` leaves behind, or null after the last supply. */
function createSuccessor(script: Script, pickup: Pickup): Script | null {
  const repeatsLeft = countRepeatsAfterPickup(script, pickup.supplyCount);
  if (repeatsLeft === 0 || script.savedState === 'superseded') {
    return null;
  }
  const supply = getNextSupply(script, pickup.supplyCount);
  return {
    ...script,
    ...supply,
    id: getSupplyId(supply),
    code: null,
    link: null,
    repeatsLeft,
    isFirstSupplyPending: false,
    savedDate: pickup.date,
    supersededSupplyId: null,
  };
}

/** The user saved a later repeat, then went back to an earlier one. */
function isSupersededByPredecessor(script: Script, predecessor: Script): boolean {
  return script.savedState === 'superseded' && script.activatedAt < predecessor.activatedAt;
}

function addSuccessors(scripts: readonly Script[], pickups: PickupsBySupplyId): Script[] {
  const oldestFirst = [...scripts].sort(compareNewestFirst).reverse();
  const scriptsBySupplyId = new Map(oldestFirst.map(script => [getSupplyId(script), script]));
  // `forEach` also visits the entries added here, so a successor gets its own successor.
  scriptsBySupplyId.forEach(script => {
    const pickup = pickups.get(getSupplyId(script));
    const successor = pickup && createSuccessor(script, pickup);
    if (!successor) {
      return;
    }
    const savedSuccessor = scriptsBySupplyId.get(successor.id);
    if (!savedSuccessor || isSupersededByPredecessor(savedSuccessor, script)) {
      scriptsBySupplyId.set(successor.id, { ...successor, id: savedSuccessor?.id ?? successor.id });
    }
  });
  return [...scriptsBySupplyId.values()];
}

function compareNewestFirst(left: Script, right: Script): number {
  return (
    right.activatedAt - left.activatedAt ||
    countSupplies(left) - countSupplies(right) ||
    compareStrings(right.id, left.id)
  );
}

/** A script stays superseded by a newer one, even once that is exhausted or expired. */
function supersedeOlderScripts(scripts: ResolvedScript[]): ResolvedScript[] {
  const newestScript = scripts.find(
    script => script.savedState === 'active' && script.state !== 'dispensed',
  );
  return scripts.map(script =>
    script.state === 'active' && script !== newestScript
      ? { ...script, state: 'superseded' }
      : script,
  );
}

/** If no script is active, activates the queued one that expires first. */
function activateQueuedScript(scripts: ResolvedScript[]): ResolvedScript[] {
  if (scripts.some(script => script.state === 'active')) {
    return scripts;
  }
  const [nextScript] = scripts
    .filter(script => script.state === 'queued')
    .sort((left, right) => compareStrings(left.expiryDate, right.expiryDate));
  return scripts.map(script => (script === nextScript ? { ...script, state: 'active' } : script));
}

/**
 * Returns one medication's scripts with their states on `today`, newest first.
 *
 * Dispensed states and codeless successors are derived from the pickups and not stored. No edit or
 * sync conflict can therefore revive a dispensed code, and deleting a pickup is a complete undo.
 */
export function resolveScripts(
  scripts: readonly Script[],
  stockEvents: readonly StockEvent[],
  today: CalendarDate,
): ResolvedScript[] {
  const pickupEvents = stockEvents.filter(event => event.kind === 'pickup');
  const pickups = new Map(pickupEvents.map(pickup => [getUsedSupplyId(pickup), pickup]));
  const dispensedCodes = new Set(pickupEvents.map(pickup => pickup.code));

  function getState(script: Script): ScriptState {
    const pickup = pickups.get(getSupplyId(script));
    if (pickup) {
      const isLastSupply = countRepeatsAfterPickup(script, pickup.supplyCount) === 0;
      return isLastSupply && script.savedState !== 'superseded' ? 'exhausted' : 'dispensed';
    }
    if (script.code !== null && dispensedCodes.has(script.code)) {
      return 'dispensed';
    }
    if (script.savedState === 'superseded') {
      return 'superseded';
    }
    if (countSupplies(script) === 0) {
      return 'exhausted';
    }
    return script.expiryDate < today ? 'expired' : script.savedState;
  }

  const resolvedScripts = addSuccessors(scripts, pickups)
    .sort(compareNewestFirst)
    .map(script => ({ state: getState(script), ...script }));
  const savedIds = new Set(
    scripts.flatMap(script => [getSupplyId(script), script.supersededSupplyId]),
  );
  // A superseded successor is part of the history only if a saved script has or names its supply.
  return activateQueuedScript(supersedeOlderScripts(resolvedScripts)).filter(
    script => script.state !== 'superseded' || savedIds.has(getSupplyId(script)),
  );
}
