import fc from 'fast-check';

import { getDay } from './dates';
import {
  addMonths,
  type CalendarDate,
  countDaysBetween,
  getWeekday,
  toEpochDay,
  WEEKDAYS,
} from '../src/domain/calendar/calendarDate';
import { countCalendarMonths } from '../src/domain/calendar/monthArithmetic';
import type { Recurrence } from '../src/domain/schedules/schedule';

const firstDateArbitrary = fc.integer({ min: -30, max: 30 }).map(getDay);

export const recurrenceArbitrary = fc.oneof<fc.Arbitrary<Recurrence>[]>(
  fc.constant({ kind: 'daily' }),
  fc.record({
    kind: fc.constant('weekdays'),
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
  }),
  fc.record({
    kind: fc.constant('interval'),
    everyNDays: fc.integer({ min: 1, max: 30 }),
    firstDate: firstDateArbitrary,
  }),
  fc.record({
    kind: fc.constant('monthly'),
    everyNMonths: fc.integer({ min: 1, max: 6 }),
    firstDate: firstDateArbitrary,
  }),
  fc.record({
    kind: fc.constant('cycle'),
    onDays: fc.integer({ min: 1, max: 21 }),
    offDays: fc.integer({ min: 1, max: 14 }),
    firstDate: firstDateArbitrary,
  }),
  fc.record({ kind: fc.constant('alternating'), dayParity: fc.constantFrom(0, 1) }),
);

/** The reference model of a recurrence, which reads it directly instead of using the dose timeline. */
export function isDoseDue(recurrence: Recurrence, date: CalendarDate): boolean {
  if ('firstDate' in recurrence && date < recurrence.firstDate) {
    return false;
  }
  switch (recurrence.kind) {
    case 'daily':
      return true;
    case 'weekdays':
      return recurrence.weekdays.includes(getWeekday(date));
    case 'interval':
      return countDaysBetween(recurrence.firstDate, date) % recurrence.everyNDays === 0;
    case 'monthly': {
      const monthCount = countCalendarMonths(toEpochDay(recurrence.firstDate), toEpochDay(date));
      return (
        monthCount % recurrence.everyNMonths === 0 &&
        addMonths(recurrence.firstDate, monthCount) === date
      );
    }
    case 'cycle': {
      const { firstDate, onDays, offDays } = recurrence;
      return countDaysBetween(firstDate, date) % (onDays + offDays) < onDays;
    }
    case 'alternating':
      return toEpochDay(date) % 2 === recurrence.dayParity;
  }
}
