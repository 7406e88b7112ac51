import type { Pickup, StockEvent } from './stockEvent';
import type { CalendarDate } from '../calendar/calendarDate';

/**
 * Returns the latest pickup up to `today`, with the date of its supply. `appliedEvents` omit the
 * copies among `storedEvents`, but may have the date of a later recount.
 */
export function findLastPickup(
  storedEvents: readonly StockEvent[],
  appliedEvents: readonly StockEvent[],
  today: CalendarDate,
): Pickup | null {
  const appliedIds = new Set(appliedEvents.map(event => event.id));
  return storedEvents
    .filter(event => event.kind === 'pickup')
    .filter(pickup => pickup.date <= today && appliedIds.has(pickup.id))
    .reduce<Pickup | null>((last, pickup) => (last && isLater(last, pickup) ? last : pickup), null);
}

function isLater(left: Pickup, right: Pickup): boolean {
  return left.date === right.date ? left.recordedAt > right.recordedAt : left.date > right.date;
}
