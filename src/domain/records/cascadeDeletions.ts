import { deleteRecord } from './recordChange';
import { createStoredRecord, indexByKey, type StoredRecord } from './storedRecord';
import { getRecordKey, isOwnerTable, listOwners } from './tables';
import { getUsedSupplyId } from '../stock/stockEvent';

function findCascadeTombstone(
  record: StoredRecord,
  ownerTombstones: ReadonlyMap<string, StoredRecord>,
): StoredRecord | null {
  if (!record.value) {
    return null;
  }
  const owner = listOwners(record.table, record.value).at(-1);
  const ownerTombstone = owner && ownerTombstones.get(getRecordKey(owner));
  if (!ownerTombstone) {
    return null;
  }
  return {
    ...createStoredRecord(deleteRecord(record.table, record.id), ownerTombstone, record),
    cascade: {
      ownerId: ownerTombstone.id,
      supplyId: record.table === 'stockEvents' ? getUsedSupplyId(record.value) : null,
    },
  };
}

/** Returns a tombstone for each of `records` whose direct or indirect owner is deleted in `changes`. */
export function listCascadeTombstones(
  records: readonly StoredRecord[],
  changes: readonly StoredRecord[],
): StoredRecord[] {
  const ownerTombstones = indexByKey(changes.filter(isOwnerTombstone));
  if (ownerTombstones.size === 0) {
    return [];
  }
  const tombstones = records.flatMap(record => findCascadeTombstone(record, ownerTombstones) ?? []);
  return tombstones.concat(listCascadeTombstones(records, tombstones));
}

export function isOwnerTombstone({ table, value }: StoredRecord): boolean {
  return value === null && isOwnerTable(table);
}
