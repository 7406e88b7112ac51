import { type Entitlement, isProfileReadOnly } from './entitlement';
import { sumBy } from '../collections';
import { MAX_FREE_MEDICATIONS, MAX_PROFILES } from '../limits';
import { isActiveMedication, type Medication } from '../medications/medication';
import type { AppliedChange } from '../records/recordChange';
import { listAllRecords, listOwnedRecords, type RecordIndex } from '../records/recordIndex';
import { isSyncedTable, listOwners } from '../records/tables';
import { RuleError } from '../RuleError';

/** Omits a medication that sync delivered after its profile was deleted, since no screen shows it. */
function listVisibleMedications(index: RecordIndex): Medication[] {
  return listAllRecords(index, 'profiles').flatMap(profile =>
    listOwnedRecords(index, 'medications', profile.id),
  );
}

function countActive(medication: Medication | null): number {
  return medication && isActiveMedication(medication) ? 1 : 0;
}

function assertWithinFreeLimit(index: RecordIndex, changes: readonly AppliedChange[]): void {
  const addedCount = sumBy(changes, change =>
    change.table === 'medications'
      ? countActive(change.value) - countActive(change.previousValue)
      : 0,
  );
  if (addedCount <= 0) {
    return;
  }
  const activeCount = sumBy(listVisibleMedications(index), countActive) + addedCount;
  if (activeCount > MAX_FREE_MEDICATIONS) {
    throw new RuleError(
      'medicationLimit',
      `activeCount must be at most ${MAX_FREE_MEDICATIONS} on the free tier, received ${activeCount}`,
    );
  }
}

export function assertProfileCanBeAdded(index: RecordIndex, entitlement: Entitlement): void {
  const profileCount = listAllRecords(index, 'profiles').length + 1;
  if (profileCount > MAX_PROFILES) {
    throw new RuleError(
      'profileLimit',
      `profileCount must be at most ${MAX_PROFILES}, received ${profileCount}`,
    );
  }
  if (entitlement === 'free') {
    throw new RuleError(
      'subscriptionRequired',
      'a profile cannot be added with entitlement "free"',
    );
  }
}

/** Returns the id of the profile whose data `change` edits, if any. */
function findEditedProfileId(
  change: AppliedChange,
  profileIdsByMedicationId: ReadonlyMap<string, string>,
): string | undefined {
  const record = change.value ?? change.previousValue;
  // These are inputs to the GP summary and the trip list, which a read-only profile can still export.
  const isExportInput = change.table === 'appointments' || change.table === 'trips';
  if (!record || !isSyncedTable(change.table) || isExportInput) {
    return undefined;
  }
  const { table, id } = listOwners(change.table, record)[0] ?? change;
  return table === 'profiles' ? id : profileIdsByMedicationId.get(id);
}

function assertProfilesWritable(index: RecordIndex, changes: readonly AppliedChange[]): void {
  const deletedProfileIds = changes
    .filter(change => change.table === 'profiles' && !change.value)
    .map(change => change.id);
  const externalDevices = listAllRecords(index, 'externalDevices');
  const profileIdsByMedicationId = new Map(
    listVisibleMedications(index).map(medication => [medication.id, medication.profileId]),
  );
  for (const change of changes) {
    const profileId = findEditedProfileId(change, profileIdsByMedicationId);
    if (
      profileId &&
      isProfileReadOnly(profileId, 'free', externalDevices) &&
      !deletedProfileIds.includes(profileId)
    ) {
      throw new RuleError('readOnlyProfile', `profile ${profileId} is read-only on the free tier`);
    }
  }
}

/**
 * The only enforcement of the free limit, the profile limit and the lapse rules. Every user edit
 * passes through it; Undo, sync and backup restore do not.
 */
export function assertChangesAllowed(
  index: RecordIndex,
  changes: readonly AppliedChange[],
  entitlement: Entitlement,
): void {
  if (
    changes.some(change => change.table === 'profiles' && change.value && !change.previousValue)
  ) {
    assertProfileCanBeAdded(index, entitlement);
  }
  if (entitlement === 'free') {
    assertProfilesWritable(index, changes);
    assertWithinFreeLimit(index, changes);
  }
}
