import type { Recount, StockEvent } from './stockEvent';
import { advanceStock, changeStock, type StockLevel, type UsageModel } from './stockLevel';
import { type EpochDay, toEpochDay } from '../calendar/calendarDate';
import type { Quantity } from '../quantity/quantity';

/** Today's stock and its terms: recount + received + adjusted − used − discarded. */
export type StockBalance = {
  level: StockLevel;
  recount: Recount | null;
  receivedQuantity: Quantity;
  adjustedQuantity: Quantity;
  usedQuantity: Quantity;
};

function isIncludedInRecount(event: StockEvent, recount: Recount | null): boolean {
  return event.kind === 'pickup' && event.isAlreadyCounted && event.date === recount?.date;
}

/** Replays `sortedEvents` from the latest recount to the start of `today`. */
export function deriveStock(
  model: UsageModel,
  sortedEvents: readonly StockEvent[],
  today: EpochDay,
): StockBalance {
  // An event is dated after today when the device that recorded it was in a later time zone.
  const getEventDay = (event: StockEvent) => Math.min(toEpochDay(event.date), today);

  const recount = sortedEvents.filter(event => event.kind === 'recount').at(-1) ?? null;
  const laterEvents = recount
    ? sortedEvents.slice(sortedEvents.lastIndexOf(recount) + 1)
    : sortedEvents;
  const firstEvent = recount ?? sortedEvents[0];
  const startDay = firstEvent ? getEventDay(firstEvent) : today;
  const countedQuantity = recount?.quantity ?? 0;

  let level: StockLevel = {
    day: startDay,
    quantity: countedQuantity,
    openedDay: recount?.openedDate ? toEpochDay(recount.openedDate) : startDay,
    discardedQuantity: 0,
  };
  let receivedQuantity = 0;
  let adjustedQuantity = 0;
  for (const event of laterEvents) {
    if (isIncludedInRecount(event, recount)) {
      continue;
    }
    const levelBeforeEvent = advanceStock(model, level, getEventDay(event));
    level = changeStock(model, levelBeforeEvent, event.quantity);
    if (event.kind === 'adjust') {
      adjustedQuantity += level.quantity - levelBeforeEvent.quantity;
    } else {
      receivedQuantity += event.quantity;
    }
  }
  level = advanceStock(model, level, today);

  const usedQuantity =
    countedQuantity +
    receivedQuantity +
    adjustedQuantity -
    level.discardedQuantity -
    level.quantity;
  return { level, recount, receivedQuantity, adjustedQuantity, usedQuantity };
}
