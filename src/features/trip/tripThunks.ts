import type { Trip } from '../../domain/trip/trip';
import { planTripDeletion, planTripSave } from '../../domain/trip/tripChanges';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

/** A trip without an id is a new one. */
export type TripDraft = Omit<Trip, 'id'> & { id?: string };

export function saveTrip(draft: TripDraft): CommitThunk {
  return commitChanges('tripSaved', (state, context) =>
    planTripSave(state.records, { ...draft, id: draft.id ?? context.createId() }, context),
  );
}

export function deleteTrip(tripId: string): CommitThunk {
  return commitChanges('tripDeleted', state => planTripDeletion(state.records, tripId));
}
