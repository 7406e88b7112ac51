import type { CalendarDate } from '../calendar/calendarDate';
import { getPickupId } from '../records/derivedIds';
import { resolveScripts } from '../scripts/resolveScripts';
import type { Script } from '../scripts/script';
import type { Pickup, StockEvent } from '../stock/stockEvent';

/** The quantity received is unknown. Zero can only make the forecast early, never late. */
function createEmptyPickup(script: Script, today: CalendarDate): Pickup {
  return {
    id: getPickupId(script.id),
    medicationId: script.medicationId,
    kind: 'pickup',
    date: today,
    recordedAt: 0,
    quantity: 0,
    scriptId: script.id,
    code: script.code,
    supplyCount: 1,
    isAlreadyCounted: false,
  };
}

/**
 * Returns a pickup for each of one medication's `scripts` that was dispensed although
 * `stockEvents` lacks its pickup. Without it, the dispensed code would be displayed again.
 */
export function inferPickups(
  scripts: readonly Script[],
  stockEvents: readonly StockEvent[],
  wasPickupRecorded: (pickupId: string) => boolean,
  today: CalendarDate,
): Pickup[] {
  const eventIds = new Set(stockEvents.map(event => event.id));
  const pickups = resolveScripts(scripts, stockEvents, today)
    .map(script => createEmptyPickup(script, today))
    .filter(({ id }) => !eventIds.has(id) && wasPickupRecorded(id));
  if (pickups.length === 0) {
    return [];
  }
  // Each pickup leaves a successor script, which may have been dispensed too.
  return [
    ...pickups,
    ...inferPickups(scripts, [...stockEvents, ...pickups], wasPickupRecorded, today),
  ];
}
