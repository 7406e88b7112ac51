import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import {
  countRepeatsAfterPickup,
  countSupplies,
  type ResolvedScript,
  type Script,
  type ScriptState,
} from './script';
import { getSuccessorScriptId } from '../records/derivedIds';
import type { Pickup, StockEvent } from '../stock/stockEvent';

type PickupsByScriptId = ReadonlyMap<string | null, Pickup>;

/** Returns the script, with no code yet, that `pickup` leaves behind, or null after the last supply. */
function createSuccessor(script: Script, pickup: Pickup): Script | null {
  const repeatsLeft = countRepeatsAfterPickup(script, pickup.supplyCount);
  if (repeatsLeft === 0 || script.savedState === 'superseded') {
    return null;
  }
  return {
    ...script,
    id: getSuccessorScriptId(script.id, pickup.supplyCount),
    code: null,
    link: null,
    repeatsLeft,
    isFirstSupplyPending: false,
    savedDate: pickup.date,
    supersededScriptId: null,
  };
}

/** The user saved a later repeat, then went back to an earlier one. */
function isSupersededByPredecessor(script: Script, predecessor: Script): boolean {
  return script.savedState === 'superseded' && script.activatedAt < predecessor.activatedAt;
}

function addSuccessors(scripts: readonly Script[], pickups: PickupsByScriptId): Script[] {
  const scriptsById = new Map(scripts.map(script => [script.id, script]));
  // `forEach` also visits the entries added here, so a successor gets its own successor.
  scriptsById.forEach(script => {
    const pickup = pickups.get(script.id);
    const successor = pickup && createSuccessor(script, pickup);
    if (!successor) {
      return;
    }
    const savedSuccessor = scriptsById.get(successor.id);
    if (!savedSuccessor || isSupersededByPredecessor(savedSuccessor, script)) {
      scriptsById.set(successor.id, successor);
    }
  });
  return [...scriptsById.values()];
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
  const pickups = new Map(pickupEvents.map(pickup => [pickup.scriptId, pickup]));
  const dispensedCodes = new Set(pickupEvents.map(pickup => pickup.code));

  function getState(script: Script): ScriptState {
    const pickup = pickups.get(script.id);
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
  const savedIds = new Set(scripts.flatMap(script => [script.id, script.supersededScriptId]));
  // A superseded successor is part of the history only if a saved script has or names its id.
  return activateQueuedScript(supersedeOlderScripts(resolvedScripts)).filter(
    script => script.state !== 'superseded' || savedIds.has(script.id),
  );
}
