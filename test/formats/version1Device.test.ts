import type { Medication } from '../../src/domain/medications/medication';
import { putRecord } from '../../src/domain/records/recordChange';
import { createStoredRecord, type StoredRecord } from '../../src/domain/records/storedRecord';
import { mergeVersions } from '../../src/domain/sync/mergeRecords';
import { createUpgradeContext } from '../../src/domain/upgrade/outdatedRecord';
import { upgradeRecord } from '../../src/domain/upgrade/upgradeRecord';
import { createMedication } from '../factories';

const medication = createMedication({ strength: '500 mg', leadDays: 7 });

/** Version 1 wrote every field of a record, whichever the user edited. */
function createVersion1Edit(fields: Partial<Medication>, updatedAt: number): StoredRecord {
  const change = putRecord('medications', { ...medication, ...fields });
  const record = { ...change, updatedAt, deviceId: 'old', causalLengths: { old: 1 } };
  return upgradeRecord(record, 1, createUpgradeContext([]));
}

const upgradedEdit = createStoredRecord(
  putRecord('medications', { ...medication, strength: '1000 mg' }),
  { updatedAt: 20, deviceId: 'upgraded' },
  createVersion1Edit({}, 1),
);

describe('a device that is still on version 1', () => {
  it.each([10, 30])(
    'adds its edit at updatedAt %i without reverting a strength from updatedAt 20',
    updatedAt => {
      const merged = mergeVersions(upgradedEdit, createVersion1Edit({ leadDays: 14 }, updatedAt));

      expect(merged.value).toMatchObject({ strength: '1000 mg', leadDays: 14 });
    },
  );

  it('replaces its own earlier edit', () => {
    const edits = [
      createVersion1Edit({ leadDays: 14 }, 30),
      createVersion1Edit({ leadDays: 3 }, 40),
    ];

    expect(edits.reduce(mergeVersions, upgradedEdit).value).toMatchObject({ leadDays: 3 });
  });
});
