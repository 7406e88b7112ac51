import type { CalendarDate } from '../calendar/calendarDate';
import { resolveScripts } from '../scripts/resolveScripts';
import type { Script } from '../scripts/script';
import { getSupplyId } from '../scripts/supply';
import { getUsedSupplyId, type Pickup, type StockEvent } from '../stock/stockEvent';

/** The quantity received is unknown. Zero can only make the forecast early, never late. */
function createEmptyPickup(id: string, script: Script, today: CalendarDate): Pickup {
  return {
    id,
    medicationId: script.medicationId,
    kind: 'pickup',
    useByDate: null,
    date: today,
    recordedAt: 0,
    quantity: 0,
    supply: script,
    code: script.code,
    supplyCount: 1,
    isAlreadyCounted: false,
    knownPickupIds: null,
  };
}

/**
 * Returns a pickup for each of one medication's `scripts` that was dispensed although
 * `stockEvents` lacks its pickup. Without it, the dispensed code would be displayed again.
 */
export function inferPickups(
  scripts: readonly Script[],
  stockEvents: readonly StockEvent[],
  findDeletedPickupId: (supplyId: string) => string | undefined,
  today: CalendarDate,
): Pickup[] {
  const usedSupplyIds = new Set(stockEvents.map(getUsedSupplyId));
  const pickups = resolveScripts(scripts, stockEvents, today)
    .filter(script => !usedSupplyIds.has(getSupplyId(script)))
    .flatMap(script => {
      const pickupId = findDeletedPickupId(getSupplyId(script));
      return pickupId ? createEmptyPickup(pickupId, script, today) : [];
    });
  if (pickups.length === 0) {
    return [];
  }
  // Each pickup leaves a successor script, which may have been dispensed too.
  return [
    ...pickups,
    ...inferPickups(scripts, [...stockEvents, ...pickups], findDeletedPickupId, today),
  ];
}
