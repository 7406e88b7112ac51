import type { StockEvent } from './stockEvent';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings, groupBy, toSorted } from '../collections';

function compareStockEvents(left: StockEvent, right: StockEvent): number {
  return (
    compareStrings(left.date, right.date) ||
    left.recordedAt - right.recordedAt ||
    compareStrings(left.id, right.id)
  );
}

/**
 * Returns `storedEvents` in the order that they happened. An event cannot have happened after one
 * that was entered later, so each of `precedingEventIds` takes the date of the event that names it.
 */
export function orderStockEvents(storedEvents: readonly StockEvent[]): readonly StockEvent[] {
  const sortedEvents = toSorted(storedEvents, compareStockEvents);
  if (!sortedEvents.some(event => event.precedingEventIds)) {
    return sortedEvents;
  }
  const pendingEvents = new Map(sortedEvents.map(event => [event.id, event]));
  const orderedEvents: StockEvent[] = [];
  for (const { id, date, precedingEventIds = [] } of sortedEvents) {
    for (const eventId of [...precedingEventIds, id]) {
      const event = pendingEvents.get(eventId);
      if (event) {
        pendingEvents.delete(eventId);
        orderedEvents.push(event.date === date ? event : { ...event, date });
      }
    }
  }
  return orderedEvents;
}

/** Moves each event that a later recount did not include to directly after that recount. */
export function deferExcludedEvents(orderedEvents: readonly StockEvent[]): readonly StockEvent[] {
  if (!orderedEvents.some(event => event.excludedFromRecountId)) {
    return orderedEvents;
  }
  const datesById = new Map<string | undefined, CalendarDate>(
    orderedEvents.map(event => [event.id, event.date]),
  );
  const isDeferred = ({ date, excludedFromRecountId }: StockEvent) =>
    date < (datesById.get(excludedFromRecountId) ?? date);
  const deferredEvents = groupBy(
    orderedEvents.filter(isDeferred),
    event => event.excludedFromRecountId,
  );
  return orderedEvents
    .filter(event => !isDeferred(event))
    .flatMap(event => [
      event,
      ...(deferredEvents.get(event.id) ?? []).map(deferred => ({ ...deferred, date: event.date })),
    ]);
}
