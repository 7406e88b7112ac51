import type { AppliedChange, RecordChange } from './recordChange';
import { type Entity, listOwners, TABLE_NAMES, type TableName } from './tables';
import { getOwnValue, groupBy } from '../collections';

/**
 * The live records of each table, grouped by outermost owner, or under `ROOT_OWNER_ID`. An edit
 * replaces one group, so its cost and its re-renders do not grow with the rest of the data.
 */
export type RecordIndex = { [Table in TableName]: Record<string, readonly Entity<Table>[]> };

type RecordGroups = Record<string, readonly Entity[]>;

export const ROOT_OWNER_ID = 'root';

export const EMPTY_RECORD_INDEX = Object.fromEntries(
  TABLE_NAMES.map(table => [table, {}]),
) as RecordIndex;

const NO_RECORDS: readonly never[] = [];

function groupByOwner(table: TableName, values: readonly (Entity | null)[]) {
  const entities = values.filter(value => value !== null);
  return groupBy(entities, entity => listOwners(table, entity)[0]?.id ?? ROOT_OWNER_ID);
}

/** The result keeps its identity until one of its records changes. Its order is unspecified. */
export function listOwnedRecords<Table extends TableName>(
  index: RecordIndex,
  table: Table,
  ownerId: string,
): readonly Entity<Table>[] {
  return getOwnValue<readonly Entity<Table>[]>(index[table], ownerId) ?? NO_RECORDS;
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
    const values = tableRecords.map(record => record.value);
    index[table] = Object.fromEntries(groupByOwner(table, values));
  });
  return index as RecordIndex;
}

function applyTableChanges(
  table: TableName,
  groups: RecordGroups,
  changes: readonly AppliedChange[],
): RecordGroups {
  const nextGroups = { ...groups };
  const removedValues = changes.map(change => change.previousValue);
  const addedValues = changes.map(change => change.value);

  groupByOwner(table, removedValues).forEach((entities, ownerId) => {
    const removedIds = new Set(entities.map(entity => entity.id));
    const remainingEntities = (getOwnValue(groups, ownerId) ?? []).filter(
      ({ id }) => !removedIds.has(id),
    );
    if (remainingEntities.length > 0) {
      nextGroups[ownerId] = remainingEntities;
    } else {
      delete nextGroups[ownerId];
    }
  });
  groupByOwner(table, addedValues).forEach((entities, ownerId) => {
    nextGroups[ownerId] = (getOwnValue(nextGroups, ownerId) ?? []).concat(entities);
  });
  return nextGroups;
}

/** `changes` must hold at most one change per record. */
export function applyChanges(index: RecordIndex, changes: readonly AppliedChange[]): RecordIndex {
  const nextIndex: Record<TableName, RecordGroups> = { ...index };
  groupBy(changes, change => change.table).forEach((tableChanges, table) => {
    nextIndex[table] = applyTableChanges(table, index[table], tableChanges);
  });
  return nextIndex as RecordIndex;
}
