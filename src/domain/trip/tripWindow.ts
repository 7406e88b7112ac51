import type { TripDates } from './trip';
import { type EpochDay, toEpochDay } from '../calendar/calendarDate';

export type TripWindow = {
  today: EpochDay;
  /** The first day away that has not passed. */
  startDay: EpochDay;
  /** The day after the last spare day. */
  endDay: EpochDay;
  /** The last day at home before the trip, or today if that has passed. */
  lastPickupDay: EpochDay;
  /** The saved trips that start after today and before this one, latest first. */
  earlierTrips: readonly TripDates[];
};

/** Returns the last day up to `day` that is in none of `earlierTrips`. */
export function findLastHomeDay(earlierTrips: TripWindow['earlierTrips'], day: EpochDay): EpochDay {
  return earlierTrips.reduce(
    (homeDay, { startDate, endDate }) =>
      homeDay <= toEpochDay(endDate) ? Math.min(homeDay, toEpochDay(startDate) - 1) : homeDay,
    day,
  );
}

/** Moves a `pickupDay` in one of `earlierTrips` to after it, if the stock lasts through its spare days. */
export function deferPickupDay(
  earlierTrips: TripWindow['earlierTrips'],
  pickupDay: EpochDay,
  shortDay: EpochDay,
): EpochDay {
  return earlierTrips.reduceRight((day, { startDate, endDate, spareDays }) => {
    const homeDay = toEpochDay(endDate) + 1;
    const isDeferred = day >= toEpochDay(startDate) && shortDay >= homeDay + spareDays;
    return isDeferred ? Math.max(day, homeDay) : day;
  }, pickupDay);
}

/** `savedTrips` are in order of `startDate`. */
export function createTripWindow(
  { startDate, endDate, spareDays }: TripDates,
  savedTrips: readonly TripDates[],
  today: EpochDay,
): TripWindow {
  const startDay = Math.max(today, toEpochDay(startDate));
  const earlierTrips = savedTrips
    .filter(trip => toEpochDay(trip.startDate) > today && trip.startDate < startDate)
    .reverse();
  return {
    today,
    startDay,
    endDay: toEpochDay(endDate) + spareDays + 1,
    lastPickupDay: Math.max(today, findLastHomeDay(earlierTrips, startDay - 1)),
    earlierTrips,
  };
}
