import { inRange } from 'es-toolkit/math';

import type { Pickup, Recount, StockEvent } from './stockEvent';
import {
  addDays,
  type CalendarDate,
  getEarlierDate,
  toLocalInstant,
} from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import { getRunOutDate } from '../forecast/forecastMedication';
import type { MedicationSummary } from '../medications/summarizeMedication';

const RECENT_PICKUP_DAYS = 3;

/**
 * No doses are deducted while the stock is out. A pickup that is recorded late and dated today would
 * therefore keep the doses that were really taken from it.
 */
export function isPickupDateRequired(
  { totalQuantity, forecast }: MedicationSummary,
  today: CalendarDate,
): boolean {
  return totalQuantity === 0 || (getRunOutDate(forecast) ?? today) < today;
}

/** Returns the latest pickup that is dated or was entered in the last three days, on any device. */
export function findRecentPickup(
  { stockEvents }: MedicationSummary,
  today: CalendarDate,
): Pickup | undefined {
  const firstDate = addDays(today, -RECENT_PICKUP_DAYS);
  const firstTimestamp = toLocalInstant(firstDate).getTime();
  const endTimestamp = toLocalInstant(addDays(today, 1)).getTime();
  return stockEvents
    .filter(event => event.kind === 'pickup')
    .filter(
      ({ date, recordedAt }) =>
        date >= firstDate || inRange(recordedAt, firstTimestamp, endTimestamp),
    )
    .at(-1);
}

/** Returns the recount that the stock is derived from. One dated after `today` applies today. */
export function findLatestRecount(
  { balance: { recount } }: MedicationSummary,
  today: CalendarDate,
): Recount | null {
  return recount && { ...recount, date: getEarlierDate(recount.date, today) };
}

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
  return pickups.sort(comparePickups).reverse().find(isApplied) ?? null;
}

function comparePickups(left: Pickup, right: Pickup): number {
  return compareStrings(left.date, right.date) || left.recordedAt - right.recordedAt;
}
