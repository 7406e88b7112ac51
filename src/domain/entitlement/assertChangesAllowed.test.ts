import { assertChangesAllowed } from './assertChangesAllowed';
import type { Entitlement } from './entitlement';
import { TODAY } from '../../../test/dates';
import { createMedication, createPause, createRecount } from '../../../test/factories';
import type { Medication } from '../medications/medication';
import { EMPTY_PERSON_DETAILS, PRIMARY_PROFILE_ID, type Profile } from '../profiles/profile';
import { type AppliedChange, putRecord } from '../records/recordChange';
import { buildRecordIndex, type RecordIndex } from '../records/recordIndex';
import type { Entity, TableName } from '../records/tables';
import { RuleError } from '../RuleError';

function createProfile(id: string): Profile {
  return { ...EMPTY_PERSON_DETAILS, id, name: id, hue: 'blue', createdAt: 0 };
}

function createMedications(count: number, overrides: Partial<Medication> = {}): Medication[] {
  return Array.from({ length: count }, (_, index) =>
    createMedication({ id: `stored-${index}`, ...overrides }),
  );
}

function createIndex(medications: Medication[], extraProfileIds: string[] = []): RecordIndex {
  return buildRecordIndex([
    ...[PRIMARY_PROFILE_ID, ...extraProfileIds].map(id => putRecord('profiles', createProfile(id))),
    ...medications.map(medication => putRecord('medications', medication)),
  ]);
}

function createChange<Table extends TableName>(
  table: Table,
  previousValue: Entity<Table> | null,
  value: Entity<Table> | null,
): AppliedChange {
  return { table, id: (value ?? previousValue)?.id, previousValue, value } as AppliedChange;
}

function getErrorCode(index: RecordIndex, changes: AppliedChange[], entitlement: Entitlement) {
  try {
    assertChangesAllowed(index, changes, entitlement);
    return null;
  } catch (error) {
    return error instanceof RuleError ? error.code : error;
  }
}

describe('assertChangesAllowed', () => {
  describe('medication limit', () => {
    const insertion = createChange('medications', null, createMedication());

    it.each([
      { entitlement: 'free', activeCount: 2, expected: null },
      { entitlement: 'free', activeCount: 3, expected: 'medicationLimit' },
      { entitlement: 'trial', activeCount: 3, expected: null },
      { entitlement: 'subscribed', activeCount: 75, expected: null },
    ] as const)(
      'gives $expected for an insertion with $activeCount active and entitlement $entitlement',
      ({ entitlement, activeCount, expected }) => {
        const index = createIndex(createMedications(activeCount));

        expect(getErrorCode(index, [insertion], entitlement)).toBe(expected);
      },
    );

    it('does not count archived medications', () => {
      const index = createIndex(createMedications(3, { archivedDate: TODAY }));

      expect(getErrorCode(index, [insertion], 'free')).toBeNull();
    });

    it('counts the medications of every profile', () => {
      const index = createIndex(createMedications(3, { profileId: 'mum' }), ['mum']);

      expect(getErrorCode(index, [insertion], 'free')).toBe('medicationLimit');
    });
  });

  describe('profile limit', () => {
    it.each([
      { entitlement: 'free', extraProfileIds: [], expected: 'subscriptionRequired' },
      { entitlement: 'trial', extraProfileIds: [], expected: null },
      { entitlement: 'subscribed', extraProfileIds: ['a', 'b', 'c'], expected: null },
      {
        entitlement: 'subscribed',
        extraProfileIds: ['a', 'b', 'c', 'd'],
        expected: 'profileLimit',
      },
      { entitlement: 'free', extraProfileIds: ['a', 'b', 'c', 'd'], expected: 'profileLimit' },
    ] as const)(
      'gives $expected with $extraProfileIds.length extra profiles and entitlement $entitlement',
      ({ entitlement, extraProfileIds, expected }) => {
        const index = createIndex([], [...extraProfileIds]);
        const insertion = createChange('profiles', null, createProfile('new'));

        expect(getErrorCode(index, [insertion], entitlement)).toBe(expected);
      },
    );
  });

  describe('extra profile on the free tier', () => {
    const profile = createProfile('mum');
    const medication = createMedication({ profileId: 'mum' });
    const index = createIndex([medication], ['mum', 'dad']);
    const recount = createChange('stockEvents', null, createRecount());

    it.each([
      createChange('profiles', profile, { ...profile, name: 'Mother' }),
      createChange('medications', medication, { ...medication, strength: '80 mg' }),
      createChange('pauses', null, createPause({ profileId: 'mum' })),
      recount,
    ])('rejects a change to $table', change => {
      expect(getErrorCode(index, [change], 'free')).toBe('readOnlyProfile');
    });

    it('allows deleting the profile with its records', () => {
      const changes = [
        createChange('profiles', profile, null),
        createChange('medications', medication, null),
        createChange('stockEvents', createRecount(), null),
      ];

      expect(getErrorCode(index, changes, 'free')).toBeNull();
    });

    it('rejects an edit that accompanies the deletion of another profile', () => {
      const changes = [createChange('profiles', createProfile('dad'), null), recount];

      expect(getErrorCode(index, changes, 'free')).toBe('readOnlyProfile');
    });
  });
});
