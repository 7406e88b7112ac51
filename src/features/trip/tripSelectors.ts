import { createSelector } from '@reduxjs/toolkit';

import { listTrips } from '../../domain/trip/tripQueries';
import type { RootState } from '../../store/types';
import { selectActiveProfileId } from '../profiles/profileSelectors';
import { selectToday } from '../runtime/runtimeSelectors';

/** The saved trips of every profile, by start date. */
export const selectTrips = createSelector([(state: RootState) => state.records.trips], listTrips);

/** The active profile's trips that have not ended. */
export const selectCurrentTrips = createSelector(
  [selectTrips, selectActiveProfileId, selectToday],
  (trips, profileId, today) =>
    trips.filter(trip => trip.profileIds.includes(profileId) && trip.endDate >= today),
);

/** The active profile's trips that have ended, latest first. */
export const selectPastTrips = createSelector(
  [selectTrips, selectActiveProfileId, selectToday],
  (trips, profileId, today) =>
    trips.filter(trip => trip.profileIds.includes(profileId) && trip.endDate < today).reverse(),
);
