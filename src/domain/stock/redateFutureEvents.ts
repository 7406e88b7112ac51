import { orderStockEvents } from './orderStockEvents';
import type { StockEvent } from './stockEvent';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getEarlierDate,
  toLocalInstant,
} from '../calendar/calendarDate';
import { type ClockError, getTrueEntryDate, isMisdated } from '../calendar/clockError';
import { groupBy } from '../collections';
import { getTimestampAfter } from '../records/recordVersion';

/**
 * Moves each event that a wrong clock misdated to its true date, or to the earlier date on
 * which it already applies. The events keep their order, and an unchanged one keeps its identity.
 */
export function redateFutureEvents(
  storedEvents: readonly StockEvent[],
  today: CalendarDate,
  clockError?: ClockError | null,
): readonly StockEvent[] {
  const trueDate = getTrueEntryDate(today, clockError);
  const futureIds = new Set(
    storedEvents
      .filter(({ id, date }) => isMisdated(id, date, today, clockError))
      .map(({ id }) => id),
  );
  if (futureIds.size === 0) {
    return storedEvents;
  }
  const orderedEvents = orderStockEvents(storedEvents).map(event =>
    futureIds.has(event.id) ? { ...event, date: getEarlierDate(event.date, trueDate) } : event,
  );
  const positions = new Map<string, Pick<StockEvent, 'date' | 'recordedAt'>>();
  groupBy(orderedEvents, event => event.date).forEach((events, date) => {
    if (events.some(({ id }) => futureIds.has(id))) {
      let recordedAt = toLocalInstant(date).getTime();
      for (const event of events) {
        recordedAt = getTimestampAfter(futureIds.has(event.id) ? 0 : event.recordedAt, [
          recordedAt,
        ]);
        positions.set(event.id, { date, recordedAt });
      }
    }
  });
  return storedEvents.map(event => {
    const position = positions.get(event.id);
    return position ? { ...moveOpenedDate(event, position.date), ...position } : event;
  });
}

/** A container that was opened after the true `date` keeps the age that it had when it was counted. */
function moveOpenedDate(event: StockEvent, date: CalendarDate): StockEvent {
  return event.kind === 'recount' && event.openedDate && event.openedDate > date
    ? { ...event, openedDate: addDays(event.openedDate, countDaysBetween(event.date, date)) }
    : event;
}
