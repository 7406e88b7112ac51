import { sortBy } from 'es-toolkit/array';

import type { Trip } from './trip';
import { groupBy } from '../collections';
import type { RecordIndex } from '../records/recordIndex';

const NO_TRIPS: readonly Trip[] = [];
const profileTripsCache = new WeakMap<RecordIndex['trips'], Map<string, Trip[]>>();

/**
 * Returns every saved trip by `startDate`. The oldest copy gives the dates, because a traveller
 * who was added on one device lacks an edit made meanwhile on another.
 */
export function listTrips(recordsByProfileId: RecordIndex['trips']): Trip[] {
  const records = sortBy(Object.values(recordsByProfileId).flat(), ['createdAt', 'id']);
  const trips = Array.from(
    groupBy(records, record => record.tripId),
    ([id, copies]) => {
      const [{ startDate, endDate, spareDays }] = copies;
      return { id, startDate, endDate, spareDays, profileIds: copies.map(copy => copy.profileId) };
    },
  );
  return sortBy(trips, ['startDate']);
}

/** The result keeps its identity until a trip changes, which the summary cache relies on. */
export function listProfileTrips(index: RecordIndex, profileId: string): readonly Trip[] {
  let tripsByProfileId = profileTripsCache.get(index.trips);
  if (!tripsByProfileId) {
    const trips = listTrips(index.trips);
    tripsByProfileId = new Map(
      Object.keys(index.trips).map(id => [id, trips.filter(trip => trip.profileIds.includes(id))]),
    );
    profileTripsCache.set(index.trips, tripsByProfileId);
  }
  return tripsByProfileId.get(profileId) ?? NO_TRIPS;
}
