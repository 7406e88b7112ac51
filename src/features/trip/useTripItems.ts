import type { TripDraft } from './tripThunks';
import { planTrip, type TripItem } from '../../domain/trip/planTrip';
import { useAppSelector } from '../../store/hooks';
import { selectActiveSummaries } from '../medications/medicationSelectors';

/** Plans `trip` for the unarchived medications of everyone on it. */
export function useTripItems(trip: TripDraft): TripItem[] {
  const summaries = useAppSelector(selectActiveSummaries);
  return planTrip(
    summaries.filter(({ medication }) => trip.profileIds.includes(medication.profileId)),
    trip,
  );
}
