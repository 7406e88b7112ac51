import { intersection, uniqBy } from 'es-toolkit/array';

import { findPrimaryProfileId, type Household } from './household';
import { MAX_PROFILES } from '../limits';
import { PRIMARY_PROFILE_ID } from '../profiles/profile';
import { listAllRecords } from '../records/recordIndex';
import { DEFAULT_VERSION, isNewerVersion } from '../records/recordVersion';
import type { StoredRecord } from '../records/storedRecord';
import { getRecordKey } from '../records/tables';

/** One person's profile id in a backup or sync directory, and on this device. */
export type ProfilePair = { incomingId: string; localId: string };

export type HouseholdMatch = {
  /** `adopted` is another household's data on a device that has no medications of its own. */
  relation: 'same' | 'adopted' | 'other';
  /** The people who need no question, because both sides already hold their records. */
  pairs: ProfilePair[];
};

function pairByMedication(incoming: Household, local: Household): ProfilePair[] {
  const localIds = new Map(
    listAllRecords(local.index, 'medications').map(({ id, profileId }) => [id, profileId]),
  );
  return listAllRecords(incoming.index, 'medications').flatMap(({ id, profileId }) => {
    const localId = localIds.get(id);
    return localId ? { incomingId: profileId, localId } : [];
  });
}

function pairByDevice(incoming: Household, local: Household): ProfilePair[] {
  const localId = findPrimaryProfileId(local, incoming);
  const incomingId = findPrimaryProfileId(incoming, local);
  return [
    ...(localId ? [{ incomingId: PRIMARY_PROFILE_ID, localId }] : []),
    ...(incomingId ? [{ incomingId, localId: PRIMARY_PROFILE_ID }] : []),
  ];
}

function pairById(incoming: Household, local: Household): ProfilePair[] {
  return incoming.profiles
    .filter(({ id }) => local.profiles.some(profile => profile.id === id))
    .map(({ id }) => ({ incomingId: id, localId: id }));
}

/** Every record and tombstone names its devices, so this needs nothing that version 1 lacks. */
function getRelation(incoming: Household, local: Household): HouseholdMatch['relation'] {
  const isUnused = incoming.records.every(record => !isNewerVersion(record, DEFAULT_VERSION));
  if (isUnused || intersection(incoming.deviceIds, local.deviceIds).length > 0) {
    return 'same';
  }
  const hasMedications = listAllRecords(local.index, 'medications').length > 0;
  return hasMedications || pairByDevice(incoming, local).length > 0 ? 'other' : 'adopted';
}

export function matchHouseholds(incoming: Household, local: Household): HouseholdMatch {
  const relation = getRelation(incoming, local);
  if (relation !== 'other') {
    return { relation, pairs: pairById(incoming, local) };
  }
  const pairs = [
    ...pairByMedication(incoming, local),
    ...pairByDevice(incoming, local),
    ...pairById(incoming, local).filter(({ localId }) => localId !== PRIMARY_PROFILE_ID),
  ];
  return { relation, pairs: uniqBy(pairs, pair => pair.incomingId) };
}

/** A side that already has too many profiles may keep them. */
export function getProfileLimit(incoming: Household, local: Household): number {
  return Math.max(MAX_PROFILES, incoming.profiles.length, local.profiles.length);
}

/** An `adopted` record replaces its local version whole. Settings and unedited defaults still merge. */
export function isReplacedBy(adopted: Household, localRecord: StoredRecord): boolean {
  const record = adopted.recordsByKey.get(getRecordKey(localRecord));
  return (
    record !== undefined && record.table !== 'settings' && isNewerVersion(record, DEFAULT_VERSION)
  );
}
