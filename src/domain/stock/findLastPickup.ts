import type { Pickup, StockEvent } from './stockEvent';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings, toSorted } from '../collections';

/**
 * Returns the latest pickup up to `today`, with the date of its supply. `appliedEvents` omit the
 * copies among `storedEvents`, but may have the date of a later recount.
 */
export function findLastPickup(
  storedEvents: readonly StockEvent[],
  appliedEvents: readonly StockEvent[],
  today: CalendarDate,
): Pickup | null {
  const pickups = storedEvents
    .filter(event => event.kind === 'pickup')
    .filter(pickup => pickup.date <= today);
  const isApplied = ({ id }: Pickup) => appliedEvents.some(event => event.id === id);
  return [...toSorted(pickups, comparePickups)].reverse().find(isApplied) ?? null;
}

function comparePickups(left: Pickup, right: Pickup): number {
  return compareStrings(left.date, right.date) || left.recordedAt - right.recordedAt;
}
