import { type Entity, type TableName, TABLES } from './tables';
import type { CalendarDate } from '../calendar/calendarDate';

type ChangeOf<Table extends TableName> = { table: Table; id: string; value: Entity<Table> | null };

/** The new value of one record. A null value deletes it. */
export type RecordChange = { [Table in TableName]: ChangeOf<Table> }[TableName];

/** A change together with the value that it replaces. */
export type AppliedChange = {
  [Table in TableName]: ChangeOf<Table> & { previousValue: Entity<Table> | null };
}[TableName];

/** The clock and id source of one transaction, which keep the `plan…` functions pure. */
export type ChangeContext = {
  today: CalendarDate;
  /** The device's clock, which may be behind stored timestamps: see `getTimestampAfter`. */
  timestamp: number;
  createId: () => string;
};

/** Validates `value` and strips derived fields, so that whatever is stored can also be restored. */
export function putRecord<Table extends TableName>(
  table: Table,
  value: Entity<Table>,
): RecordChange {
  const storedValue = TABLES[table].schema.parse(value);
  return { table, id: storedValue.id, value: storedValue } as RecordChange;
}

export function deleteRecord(table: TableName, id: string): RecordChange {
  return { table, id, value: null };
}
