import { mergeRecords } from './mergeRecords';
import { reconcileRecords } from './reconcileRecords';
import { planRestore } from '../backup/planRestore';
import { sumBoxedQuantities } from '../box/boxContents';
import { buildHousehold, getPortableProfileId, type Household } from '../household/household';
import type { HouseholdMove } from '../household/HouseholdMove';
import {
  getProfileLimit,
  isReplacedBy,
  matchHouseholds,
  type ProfilePair,
} from '../household/matchHouseholds';
import { listBoxConflicts, moveOwnedRecords } from '../household/moveOwnedRecords';
import { moveProfiles } from '../household/moveProfiles';
import {
  createPeopleQuestions,
  type PeopleQuestions,
  type PersonAnswer,
  resolveAnswers,
} from '../household/peopleQuestions';
import { planAdoption, planExternalDevices } from '../household/planExternalDevices';
import { PRIMARY_PROFILE_ID, type Profile } from '../profiles/profile';
import { keepUnknownFields } from '../records/keepUnknownFields';
import { deleteRecord, putRecord, type RecordChange } from '../records/recordChange';
import { listAllRecords, listOwnedRecords } from '../records/recordIndex';
import { DEFAULT_VERSION, isNewerVersion } from '../records/recordVersion';
import {
  createStoredRecord,
  type ImportContext,
  indexByKey,
  type StoredRecord,
} from '../records/storedRecord';
import { getRecordKey, isSyncedTable, TABLES } from '../records/tables';
import { RuleError } from '../RuleError';
import { planImportSettings } from '../settings/planImportSettings';
import { DEFAULT_SETTINGS } from '../settings/settings';

export type JoinAnswers = {
  people: readonly PersonAnswer[];
  /** A new name for this device's primary profile, if that person is new to the other devices. */
  ownName?: string;
};

/** Returns null if the records of `remote` and `local` merge under the ids that they have. */
export function findJoinQuestions(remote: Household, local: Household): PeopleQuestions | null {
  const match = matchHouseholds(remote, local);
  return match.relation === 'other' ? createPeopleQuestions(remote, local, match) : null;
}

function planMerge(remote: Household, local: Household, context: ImportContext): StoredRecord[] {
  const isAdopted = matchHouseholds(remote, local).relation === 'adopted';
  const localRecords = isAdopted
    ? local.records.filter(record => !isReplacedBy(remote, record))
    : local.records;
  const adoptionRecords = isAdopted ? planAdoption(remote, local, context.version) : [];
  const keptLocal = buildHousehold(localRecords);
  const records = reconcileRecords(
    mergeRecords(keptLocal.recordsByKey, [...remote.records, ...adoptionRecords]),
    keptLocal,
    context,
  );

  const profileCount = [...indexByKey([...localRecords, ...records]).values()].filter(
    ({ table, value }) => table === 'profiles' && value,
  ).length;
  const maxCount = getProfileLimit(remote, local);
  if (profileCount > maxCount) {
    throw new RuleError(
      'profileLimit',
      `profileCount must be at most ${maxCount}, received ${profileCount}`,
    );
  }
  return records;
}

/** An entry that the user removed from a medication. Any other tombstone could delete a person. */
function isCorrection({ table, value, cascade }: StoredRecord): boolean {
  return !value && !cascade && TABLES[table].owners.some(owner => owner.table === 'medications');
}

/** Where a person has a box on both sides, this device's replaces the other with its fills. */
function planBoxReplacements(
  move: HouseholdMove,
  movedRecords: readonly StoredRecord[],
): RecordChange[] {
  const { index } = move.target;
  return listBoxConflicts(move).flatMap(profileId => [
    ...listOwnedRecords(index, 'fills', profileId).map(fill => deleteRecord('fills', fill.id)),
    ...listOwnedRecords(index, 'medications', profileId)
      .flatMap(({ id }) => listOwnedRecords(index, 'stockEvents', id))
      .filter(event => event.kind === 'recount')
      .filter(recount => sumBoxedQuantities(recount.boxedQuantities ?? {}) > 0)
      .map(recount => putRecord('stockEvents', { ...recount, boxedQuantities: null })),
    ...movedRecords.filter(
      ({ table, value }) =>
        (table === 'boxes' || table === 'fills') && value?.profileId === profileId,
    ),
  ]);
}

/** A person who is on both sides keeps this device's name for them, unless that is the default. */
function listChosenNames(local: Household, pairs: readonly ProfilePair[]) {
  return pairs.flatMap(({ incomingId, localId }) => {
    const record = local.recordsByKey.get(getRecordKey({ table: 'profiles', id: localId }));
    const isChosen = isNewerVersion(
      record?.fieldVersions?.name ?? DEFAULT_VERSION,
      DEFAULT_VERSION,
    );
    return isChosen ? { incomingId, name: (record?.value as Profile).name } : [];
  });
}

/** Restores the source's people into the target, and returns every record of the result. */
function planMove(
  move: HouseholdMove,
  targetNames: readonly { incomingId: string; name: string }[],
  context: ImportContext,
): StoredRecord[] {
  const { source, target, version } = move;
  const recordsByKey = new Map(target.recordsByKey);
  const putRecords = (records: readonly StoredRecord[]) =>
    records.forEach(record => recordsByKey.set(getRecordKey(record), record));
  function applyEdit(change: RecordChange) {
    const current = recordsByKey.get(getRecordKey(change));
    putRecords([
      createStoredRecord(keepUnknownFields(change, current?.value ?? null), version, current),
    ]);
  }

  const movedRecords = [...moveProfiles(move), ...moveOwnedRecords(move)];
  putRecords(mergeRecords(target.recordsByKey, source.records.filter(isCorrection)));
  planBoxReplacements(move, movedRecords).forEach(applyEdit);
  putRecords(planRestore(movedRecords, [...recordsByKey.values()], context));

  planExternalDevices(move, { isJoining: true }).forEach(applyEdit);
  applyEdit(putRecord('settings', listAllRecords(source.index, 'settings')[0] ?? DEFAULT_SETTINGS));
  for (const { incomingId, name } of targetNames) {
    const record = recordsByKey.get(getRecordKey({ table: 'profiles', id: incomingId }));
    applyEdit(putRecord('profiles', { ...(record?.value as Profile), name }));
  }

  const vacatedRecords = source.records
    .filter(
      record =>
        record.value && isSyncedTable(record.table) && !recordsByKey.has(getRecordKey(record)),
    )
    .map(record => createStoredRecord(deleteRecord(record.table, record.id), version, record));
  return [...recordsByKey.values(), ...vacatedRecords];
}

/**
 * Returns the records that this device writes to join `remote`. The other devices keep their ids,
 * so it is this device's people who move. `answers` must answer `findJoinQuestions`.
 */
export function planJoin(
  remote: Household,
  local: Household,
  answers: JoinAnswers,
  context: ImportContext,
): StoredRecord[] {
  const questions = findJoinQuestions(remote, local);
  if (!questions) {
    return [...planMerge(remote, local, context), planImportSettings(local, context)];
  }
  const { answeredPairs, newPeople } = resolveAnswers(questions, answers.people);
  const pairs = [...matchHouseholds(remote, local).pairs, ...answeredPairs];
  const move: HouseholdMove = {
    source: local,
    target: remote,
    profileIds: new Map(
      local.profiles.map(({ id }) => [
        id,
        pairs.find(pair => pair.localId === id)?.incomingId ?? getPortableProfileId(local, id),
      ]),
    ),
    names: new Map(answers.ownName ? [[PRIMARY_PROFILE_ID, answers.ownName]] : []),
    version: context.version,
  };
  return [
    ...planMove(move, [...listChosenNames(local, pairs), ...newPeople], context),
    planImportSettings(local, context, { profileIds: move.profileIds }),
  ];
}
