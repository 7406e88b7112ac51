import { groupBy } from '../collections';
import type { AppliedChange, RecordChange } from './recordChange';
import { type Entity, TABLE_NAMES, type TableName } from './tables';

/**
 * The live records of each table, grouped by owner: a profile, a medication or the root. An edit
 * replaces one group, so its cost and its re-renders do not grow with the rest of the data.
 */
export type RecordIndex = { [Table in TableName]: Record<string, readonly Entity<Table>[]> };

type RecordGroups = Record<string, readonly Entity[]>;

export const ROOT_OWNER_ID = 'root';

export const EMPTY_RECORD_INDEX = Object.fromEntries(
  TABLE_NAMES.map(table => [table, {}]),
) as RecordIndex;

const NO_RECORDS: readonly never[] = [];

function getOwnerId(entity: Entity): string {
  if ('profileId' in entity) {
    return entity.profileId;
  }
  return 'medicationId' in entity ? entity.medicationId : ROOT_OWNER_ID;
}

/** The result keeps its identity until one of its records changes. Its order is unspecified. */
export function listOwnedRecords<Table extends TableName>(
  index: RecordIndex,
  table: Table,
  ownerId: string,
): readonly Entity<Table>[] {
  return index[table][ownerId] ?? NO_RECORDS;
}

export function listAllRecords<Table extends TableName>(
  index: RecordIndex,
  table: Table,
): Entity<Table>[] {
  return Object.keys(index[table]).flatMap(ownerId => listOwnedRecords(index, table, ownerId));
}

export function buildRecordIndex(records: readonly RecordChange[]): RecordIndex {
  const index: Record<TableName, RecordGroups> = { ...EMPTY_RECORD_INDEX };
  groupBy(records, record => record.table).forEach((tableRecords, table) => {
    const entities = tableRecords.map(record => record.value).filter(value => value !== null);
    index[table] = Object.fromEntries(groupBy(entities, getOwnerId));
  });
  return index as RecordIndex;
}

function applyTableChanges(groups: RecordGroups, changes: readonly AppliedChange[]): RecordGroups {
  const nextGroups = { ...groups };
  const removedEntities = changes
    .map(change => change.previousValue)
    .filter(value => value !== null);
  const addedEntities = changes.map(change => change.value).filter(value => value !== null);

  groupBy(removedEntities, getOwnerId).forEach((entities, ownerId) => {
    const removedIds = new Set(entities.map(entity => entity.id));
    const remainingEntities = (groups[ownerId] ?? []).filter(({ id }) => !removedIds.has(id));
    if (remainingEntities.length > 0) {
      nextGroups[ownerId] = remainingEntities;
    } else {
      delete nextGroups[ownerId];
    }
  });
  groupBy(addedEntities, getOwnerId).forEach((entities, ownerId) => {
    nextGroups[ownerId] = (nextGroups[ownerId] ?? []).concat(entities);
  });
  return nextGroups;
}

/** `changes` must hold at most one change per record. */
export function applyChanges(index: RecordIndex, changes: readonly AppliedChange[]): RecordIndex {
  const nextIndex: Record<TableName, RecordGroups> = { ...index };
  groupBy(changes, change => change.table).forEach((tableChanges, table) => {
    nextIndex[table] = applyTableChanges(index[table], tableChanges);
  });
  return nextIndex as RecordIndex;
}
