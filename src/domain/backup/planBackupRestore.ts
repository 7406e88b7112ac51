import { planRestore } from './planRestore';
import { getPortableProfileId, type Household } from '../household/household';
import type { HouseholdMove } from '../household/HouseholdMove';
import { getProfileLimit, isReplacedBy, matchHouseholds } from '../household/matchHouseholds';
import { listBoxConflicts, moveOwnedRecords } from '../household/moveOwnedRecords';
import { moveProfiles } from '../household/moveProfiles';
import {
  createPeopleQuestions,
  type PeopleQuestions,
  type PersonAnswer,
  resolveAnswers,
} from '../household/peopleQuestions';
import { planAdoption, planExternalDevices } from '../household/planExternalDevices';
import { isSameScript, type LinkDraft } from '../importing/linkDraft';
import { isOwnerTombstone } from '../records/cascadeDeletions';
import { listAllRecords, listOwnedRecords } from '../records/recordIndex';
import { DEFAULT_VERSION, type RecordVersion } from '../records/recordVersion';
import { createStoredRecord, type ImportContext, type StoredRecord } from '../records/storedRecord';
import { getRecordKey } from '../records/tables';

/** A carer's own profile is often as the install created it, and holds nothing to restore. */
function isUnusedProfile({ index, recordsByKey }: Household, id: string): boolean {
  return (
    recordsByKey.get(getRecordKey({ table: 'profiles', id }))?.updatedAt ===
      DEFAULT_VERSION.updatedAt &&
    listOwnedRecords(index, 'medications', id).length === 0 &&
    listOwnedRecords(index, 'linkDrafts', id).length === 0
  );
}

/** Returns null if `backup` is restored as it is. Otherwise its people move, even if all are known. */
export function findRestoreQuestions(backup: Household, local: Household): PeopleQuestions | null {
  const match = matchHouseholds(backup, local);
  const profileCount = backup.profiles.length + local.profiles.length - match.pairs.length;
  if (match.relation !== 'other' && profileCount <= getProfileLimit(backup, local)) {
    return null;
  }
  const questions = createPeopleQuestions(backup, local, match);
  return {
    ...questions,
    people: questions.people.filter(({ profile }) => !isUnusedProfile(backup, profile.id)),
  };
}

/** Returns the records of `backup` with the ids that they have on this device. */
function translateRecords(
  backup: Household,
  local: Household,
  answers: readonly PersonAnswer[],
  version: RecordVersion,
): readonly StoredRecord[] {
  const questions = findRestoreQuestions(backup, local);
  if (!questions) {
    return backup.records;
  }
  const { relation, pairs } = matchHouseholds(backup, local);
  const { answeredPairs, newPeople } = resolveAnswers(questions, answers);
  const newPairs = newPeople.map(({ incomingId }) => ({
    incomingId,
    localId: getPortableProfileId(backup, incomingId),
  }));
  const move: HouseholdMove = {
    source: backup,
    target: local,
    profileIds: new Map(
      [...pairs, ...answeredPairs, ...newPairs].map(pair => [pair.incomingId, pair.localId]),
    ),
    names: new Map(newPeople.map(person => [person.incomingId, person.name])),
    version,
  };
  if (move.profileIds.size === 0) {
    return [];
  }
  const householdRecords =
    relation === 'other'
      ? planExternalDevices(move, { isJoining: false }).map(change =>
          createStoredRecord(change, version, local.recordsByKey.get(getRecordKey(change))),
        )
      : backup.records.filter(({ table }) => table === 'settings' || table === 'externalDevices');
  return [
    ...moveProfiles(move),
    ...moveOwnedRecords(move, listBoxConflicts(move)),
    ...householdRecords,
  ];
}

function isDuplicateDraft(
  { table, value }: StoredRecord,
  localDrafts: readonly LinkDraft[],
): boolean {
  return (
    table === 'linkDrafts' &&
    value !== null &&
    localDrafts.some(draft => isSameScript(draft, value))
  );
}

/** Returns the records to write to restore `backup`. `answers` must answer `findRestoreQuestions`. */
export function planBackupRestore(
  backup: Household,
  local: Household,
  answers: readonly PersonAnswer[],
  context: ImportContext,
): StoredRecord[] {
  const isAdopted = matchHouseholds(backup, local).relation === 'adopted';
  // The tombstones of a deleted medication are the evidence that its code was dispensed.
  const localRecords = isAdopted
    ? local.records.filter(
        record => record.cascade || isOwnerTombstone(record) || !isReplacedBy(backup, record),
      )
    : local.records;
  const localDrafts = listAllRecords(local.index, 'linkDrafts');
  const records = [
    ...(isAdopted ? planAdoption(backup, local, context.version) : []),
    ...translateRecords(backup, local, answers, context.version),
  ].filter(record => !isDuplicateDraft(record, localDrafts));
  return planRestore(records, localRecords, context);
}
