import type { Trip, TripRecord } from './trip';
import { getTripRecordId } from '../records/derivedIds';
import {
  type ChangeContext,
  deleteRecord,
  putRecord,
  type RecordChange,
} from '../records/recordChange';
import { listAllRecords, type RecordIndex } from '../records/recordIndex';
import { getTimestampAfter } from '../records/recordVersion';
import { RuleError } from '../RuleError';

function listCopies(index: RecordIndex, tripId: string): TripRecord[] {
  return listAllRecords(index, 'trips').filter(record => record.tripId === tripId);
}

export function planTripSave(
  index: RecordIndex,
  { id: tripId, profileIds, ...dates }: Trip,
  { timestamp }: ChangeContext,
): RecordChange[] {
  // A sync can delete a profile while the form is open.
  const profiles = listAllRecords(index, 'profiles').filter(({ id }) => profileIds.includes(id));
  if (profiles.length === 0) {
    throw new RuleError('recordMissing', `no profile has an id in [${profileIds.join(', ')}]`);
  }
  const copies = listCopies(index, tripId);
  const createdAt = getTimestampAfter(
    timestamp,
    copies.map(copy => copy.createdAt),
  );
  return [
    ...copies
      .filter(copy => !profileIds.includes(copy.profileId))
      .map(copy => deleteRecord('trips', copy.id)),
    ...profiles.map(({ id: profileId }) =>
      putRecord('trips', {
        ...dates,
        id: getTripRecordId(tripId, profileId),
        tripId,
        profileId,
        createdAt: copies.find(copy => copy.profileId === profileId)?.createdAt ?? createdAt,
      }),
    ),
  ];
}

export function planTripDeletion(index: RecordIndex, tripId: string): RecordChange[] {
  return listCopies(index, tripId).map(copy => deleteRecord('trips', copy.id));
}
