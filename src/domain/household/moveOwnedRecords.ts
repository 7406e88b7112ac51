import { isEqual } from 'es-toolkit/predicate';

import type { Household } from './household';
import type { HouseholdMove } from './HouseholdMove';
import type { Fill } from '../box/box';
import { getAppointmentId, getBoxId, getFillId, getTripRecordId } from '../records/derivedIds';
import type { RecordChange } from '../records/recordChange';
import { listOwnedRecords } from '../records/recordIndex';
import { createStoredRecord, type StoredRecord } from '../records/storedRecord';
import { getRecordKey, listOwners, type RecordReference } from '../records/tables';
import type { BoxedQuantities } from '../stock/stockEvent';

type FillIds = ReadonlyMap<string, string>;

/** Without all of its fills the split is unknown, and `planRecountCorrections` must leave it alone. */
function moveBoxedQuantities(
  quantities: BoxedQuantities,
  fillIds: FillIds,
): BoxedQuantities | null {
  const entries = Object.entries(quantities).map(([id, quantity]) => [fillIds.get(id), quantity]);
  return entries.every(([id]) => id) ? Object.fromEntries(entries) : null;
}

function getMovedFillId(fill: Fill, profileId: string): string {
  return getFillId(getBoxId(profileId), fill.startDate);
}

/** Returns the fields of `record` that depend on the id of its profile. */
function getMovedFields({ table, value }: StoredRecord, profileId: string, fillIds: FillIds) {
  if (table === 'boxes') {
    return { profileId, id: getBoxId(profileId) };
  }
  if (table === 'appointments') {
    return { profileId, id: getAppointmentId(profileId) };
  }
  if (table === 'fills' && value) {
    return { profileId, id: getMovedFillId(value, profileId) };
  }
  if (table === 'trips' && value) {
    return { profileId, id: getTripRecordId(value.tripId, profileId) };
  }
  if (table === 'stockEvents' && value?.kind === 'recount' && value.boxedQuantities) {
    return { boxedQuantities: moveBoxedQuantities(value.boxedQuantities, fillIds) };
  }
  return value && 'profileId' in value ? { profileId } : {};
}

function isBoxRecord({ table }: RecordReference): boolean {
  return table === 'boxes' || table === 'fills';
}

/** These describe medications and codes without having an owner, and name no profile. */
function isUnownedFact({ table, value }: StoredRecord): boolean {
  return value !== null && (table === 'codeChecks' || table === 'damageReports');
}

/** Returns the target profiles that have, or have removed, a box other than their source's. */
export function listBoxConflicts({ source, target, profileIds }: HouseholdMove): string[] {
  const findBox = ({ recordsByKey }: Household, profileId: string) =>
    recordsByKey.get(getRecordKey({ table: 'boxes', id: getBoxId(profileId) }));
  return [...profileIds].flatMap(([sourceId, targetId]) => {
    const [sourceBox, targetBox] = [findBox(source, sourceId), findBox(target, targetId)];
    if (!sourceBox?.value || !targetBox || targetBox.cascade) {
      return [];
    }
    const hasSameCreator = Object.keys(sourceBox.causalLengths).some(deviceId =>
      Object.hasOwn(targetBox.causalLengths, deviceId),
    );
    return targetBox.value && hasSameCreator ? [] : targetId;
  });
}

/**
 * Returns the live records of the source's profiles under their target ids, without the boxes and
 * fills of the target profiles in `boxlessProfileIds`.
 */
export function moveOwnedRecords(
  { source, profileIds, version }: HouseholdMove,
  boxlessProfileIds: readonly string[] = [],
): StoredRecord[] {
  const profileIdsByOwnerKey = new Map<string, string>();
  const fillIds = new Map<string, string>();
  for (const [sourceId, targetId] of profileIds) {
    profileIdsByOwnerKey.set(getRecordKey({ table: 'profiles', id: sourceId }), targetId);
    for (const { id } of listOwnedRecords(source.index, 'medications', sourceId)) {
      profileIdsByOwnerKey.set(getRecordKey({ table: 'medications', id }), targetId);
    }
    if (!boxlessProfileIds.includes(targetId)) {
      for (const fill of listOwnedRecords(source.index, 'fills', sourceId)) {
        fillIds.set(fill.id, getMovedFillId(fill, targetId));
      }
    }
  }

  return source.records.flatMap(record => {
    if (isUnownedFact(record)) {
      return record;
    }
    const [owner] = record.value ? listOwners(record.table, record.value) : [];
    const profileId = owner && profileIdsByOwnerKey.get(getRecordKey(owner));
    if (
      !record.value ||
      !profileId ||
      (isBoxRecord(record) && boxlessProfileIds.includes(profileId))
    ) {
      return [];
    }
    const value = { ...record.value, ...getMovedFields(record, profileId, fillIds) };
    if (isEqual(value, record.value)) {
      return record;
    }
    // The move directly follows the source's version, so any real edit on either side is later.
    const change = { table: record.table, id: value.id, value } as RecordChange;
    return createStoredRecord(change, { ...version, updatedAt: record.updatedAt }, record);
  });
}
