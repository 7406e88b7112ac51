import type { StoredRecord } from '../records/storedRecord';
import { getRecordKey, isOwnerTable, listOwners } from '../records/tables';

/** Returns the live `records` whose direct and indirect owners are all among them. */
export function omitOrphans(records: readonly StoredRecord[]): StoredRecord[] {
  const ownerKeys = new Set(records.filter(({ table }) => isOwnerTable(table)).map(getRecordKey));
  const ownedRecords = records.filter(
    ({ table, value }) =>
      value && listOwners(table, value).every(owner => ownerKeys.has(getRecordKey(owner))),
  );
  return ownedRecords.length < records.length ? omitOrphans(ownedRecords) : ownedRecords;
}
