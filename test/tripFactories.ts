import { getDay, TODAY } from './dates';
import { countDaysBetween } from '../src/domain/calendar/calendarDate';
import { PRIMARY_PROFILE_ID } from '../src/domain/profiles/profile';
import { toUnits } from '../src/domain/quantity/quantity';
import type { TripStep } from '../src/domain/trip/planTripSteps';
import { DEFAULT_SPARE_DAYS, type Trip } from '../src/domain/trip/trip';

/** Away from `startDay` to `endDay`, which are offsets from `TODAY`. */
export function createTrip(startDay: number, endDay: number, overrides: Partial<Trip> = {}): Trip {
  return {
    id: `trip-${startDay}`,
    profileIds: [PRIMARY_PROFILE_ID],
    startDate: getDay(startDay),
    endDate: getDay(endDay),
    spareDays: DEFAULT_SPARE_DAYS,
    ...overrides,
  };
}

/** "script 60 d9": the source, the whole units and the day. */
export function formatStep({ source, quantity, date }: TripStep): string {
  return `${source} ${toUnits(quantity)} d${countDaysBetween(TODAY, date)}`;
}
