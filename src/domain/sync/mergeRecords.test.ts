import { mergeRecords } from './mergeRecords';
import {
  createMedication,
  createPause,
  createPickup,
  createProfile,
} from '../../../test/factories';
import { deleteRecord, putRecord, type RecordChange } from '../records/recordChange';
import { isNewerVersion } from '../records/recordVersion';
import { createStoredRecord, indexByKey, type StoredRecord } from '../records/storedRecord';
import { getRecordKey } from '../records/tables';

function createVersion(
  change: RecordChange,
  deviceId: string,
  updatedAt: number,
  current?: StoredRecord,
) {
  return createStoredRecord(change, { updatedAt, deviceId }, current);
}

function createTombstone(current: StoredRecord, deviceId: string, updatedAt: number) {
  return createVersion(deleteRecord(current.table, current.id), deviceId, updatedAt, current);
}

function listDeletedKeys(records: StoredRecord[]): string[] {
  return records.filter(record => record.value === null).map(getRecordKey);
}

const MEDICATION = createVersion(putRecord('medications', createMedication()), 'phone', 1);
const NOTE_EDIT = putRecord('medications', createMedication({ note: 'Small white oval' }));
const PICKUP = putRecord('stockEvents', createPickup());

describe('isNewerVersion', () => {
  it('prefers the later updatedAt', () => {
    expect(isNewerVersion({ updatedAt: 2, deviceId: 'a' }, { updatedAt: 1, deviceId: 'b' })).toBe(
      true,
    );
  });

  it('prefers the higher deviceId when updatedAt is equal', () => {
    expect(isNewerVersion({ updatedAt: 1, deviceId: 'b' }, { updatedAt: 1, deviceId: 'a' })).toBe(
      true,
    );
  });

  it('returns false for an equal version', () => {
    expect(isNewerVersion(MEDICATION, MEDICATION)).toBe(false);
  });
});

describe('mergeRecords', () => {
  it('returns a record that is not stored locally', () => {
    expect(mergeRecords(indexByKey([]), [MEDICATION])).toEqual([MEDICATION]);
  });

  it('returns nothing for a version that is already stored', () => {
    expect(mergeRecords(indexByKey([MEDICATION]), [{ ...MEDICATION }])).toEqual([]);
  });

  it('returns only the latest of several remote edits', () => {
    const edits = [3, 4, 2].map(updatedAt =>
      createVersion(NOTE_EDIT, 'tablet', updatedAt, MEDICATION),
    );

    expect(mergeRecords(indexByKey([MEDICATION]), edits)).toEqual([edits[1]]);
  });

  it('keeps a local edit that is later than the remote one', () => {
    expect(
      mergeRecords(indexByKey([createVersion(NOTE_EDIT, 'phone', 2, MEDICATION)]), [MEDICATION]),
    ).toEqual([]);
  });

  it('applies a deletion over a later edit that had not seen it', () => {
    const edit = createVersion(NOTE_EDIT, 'tablet', 9, MEDICATION);

    expect(
      mergeRecords(indexByKey([edit]), [createTombstone(MEDICATION, 'phone', 2)]),
    ).toMatchObject([{ value: null }]);
  });

  it('applies a re-creation that had seen the deletion', () => {
    const tombstone = createTombstone(MEDICATION, 'phone', 2);
    const recreation = createVersion(MEDICATION, 'tablet', 3, tombstone);

    expect(mergeRecords(indexByKey([tombstone]), [recreation])).toEqual([recreation]);
  });

  it('keeps a pickup that another device recorded too and then undid', () => {
    const undonePickup = createTombstone(createVersion(PICKUP, 'phone', 8), 'phone', 9);

    expect(
      mergeRecords(indexByKey([undonePickup]), [createVersion(PICKUP, 'tablet', 2)]),
    ).toMatchObject([{ value: PICKUP.value }]);
  });

  it('applies the deletion of a pickup by a device that had seen both recordings', () => {
    const tabletPickup = createVersion(PICKUP, 'tablet', 2);
    const [mergedPickup] = mergeRecords(indexByKey([createVersion(PICKUP, 'phone', 3)]), [
      tabletPickup,
    ]);

    expect(
      mergeRecords(indexByKey([tabletPickup]), [createTombstone(mergedPickup!, 'phone', 4)]),
    ).toMatchObject([{ value: null }]);
  });

  it('deletes the records that were added to a deleted medication', () => {
    const pause = putRecord('pauses', createPause({ medicationId: MEDICATION.id }));
    const additions = [PICKUP, pause].map(change => createVersion(change, 'tablet', 9));

    const merged = mergeRecords(indexByKey([createTombstone(MEDICATION, 'phone', 2)]), additions);

    expect(listDeletedKeys(merged)).toEqual(['stockEvents/pickup-1', 'pauses/pause-1']);
  });

  it('keeps a pause of the whole profile when a medication is deleted', () => {
    const pause = createVersion(putRecord('pauses', createPause()), 'tablet', 9);

    expect(mergeRecords(indexByKey([createTombstone(MEDICATION, 'phone', 2)]), [pause])).toEqual([
      pause,
    ]);
  });

  it('deletes a medication that was added to a deleted profile, with its records', () => {
    const profile = createVersion(
      putRecord('profiles', createProfile({ id: 'mum', name: 'Mum', createdAt: 1 })),
      'phone',
      1,
    );
    const medication = putRecord('medications', createMedication({ profileId: profile.id }));
    const additions = [medication, PICKUP].map(change => createVersion(change, 'tablet', 9));

    const merged = mergeRecords(indexByKey([profile, ...additions]), [
      createTombstone(profile, 'phone', 2),
    ]);

    expect(listDeletedKeys(merged)).toEqual([
      'profiles/mum',
      'medications/medication-1',
      'stockEvents/pickup-1',
    ]);
  });
});
