import { mapWithYield, splitIntoBatches } from './batches';
import type { Cipher } from './cipher';
import { encodeRow, type RecordRow, type SelectedRow } from './recordRow';
import type { DamagedRecord } from '../domain/damage/damagedRecord';
import type { StoredRecord } from '../domain/records/storedRecord';
import type { TableName } from '../domain/records/tables';
import type { SchedulerService } from '../services/SchedulerService';
import type { SqlDriver, SqlRow, SqlStatement } from '../services/SqlDriver';
import { withTimeout } from '../utils/withTimeout';

/** SQLite's message for `SQLITE_CORRUPT`. */
const MALFORMED_MESSAGE = 'database disk image is malformed';

/** Stands for the columns of a row that SQLite cannot read. It satisfies the table's constraints. */
const UNREADABLE_COLUMNS = {
  updated_at: -1,
  device_id: '',
  causal_lengths: '',
  is_deleted: 0,
  payload: Uint8Array.of(0),
};

export type SelectedRows = {
  rows: SelectedRow[];
  /** SQLite could not read some rows, and would reject a write to their pages. */
  isMalformed: boolean;
};

/** Resolves null if the query reaches a corrupt page or cell. */
function selectIfIntact(
  driver: SqlDriver,
  table: TableName,
  condition = 'TRUE',
): Promise<SelectedRow[] | null> {
  const sql = `SELECT '${table}' AS "table", rowid AS rowid, * FROM ${table} WHERE ${condition}`;
  return withTimeout(driver.selectRows(sql) as Promise<SelectedRow[]>).catch(error =>
    String(error).includes(MALFORMED_MESSAGE) ? null : Promise.reject(error),
  );
}

/** Bisects `indexEntries`, so that one unreadable row costs a logarithmic number of queries. */
async function salvageRows(
  driver: SqlDriver,
  table: TableName,
  indexEntries: readonly SqlRow[],
): Promise<SelectedRow[]> {
  const rowIds = indexEntries.map(entry => Number(entry.rowid));
  const rows = await selectIfIntact(driver, table, `rowid IN (${rowIds.join()})`);
  if (rows?.length === rowIds.length) {
    return rows;
  }
  if (rowIds.length === 1) {
    return [{ ...UNREADABLE_COLUMNS, ...indexEntries[0], table } as SelectedRow];
  }
  const middleIndex = Math.floor(rowIds.length / 2);
  return [
    ...(await salvageRows(driver, table, indexEntries.slice(0, middleIndex))),
    ...(await salvageRows(driver, table, indexEntries.slice(middleIndex))),
  ];
}

export async function selectAllRows(
  driver: SqlDriver,
  tables: readonly TableName[],
): Promise<SelectedRows> {
  const result: SelectedRows = { rows: [], isMalformed: false };
  for (const table of tables) {
    let rows = await selectIfIntact(driver, table);
    if (!rows) {
      result.isMalformed = true;
      // The primary key's index covers this query, so it reads no page of the table.
      const sql = `SELECT rowid AS rowid, id FROM ${table} ORDER BY id`;
      rows = await salvageRows(driver, table, await withTimeout(driver.selectRows(sql)));
    }
    result.rows = result.rows.concat(rows);
  }
  return result;
}

function createInsertStatement(
  conflictResolution: 'REPLACE' | 'IGNORE',
  table: TableName,
  row: RecordRow,
): SqlStatement {
  const columns = Object.keys(row);
  return {
    sql: `INSERT OR ${conflictResolution} INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    parameters: Object.values(row),
  };
}

export async function createUpsertStatements(
  scheduler: SchedulerService,
  cipher: Cipher,
  records: readonly StoredRecord[],
): Promise<SqlStatement[]> {
  const statementBatches = await mapWithYield(scheduler, splitIntoBatches(records), batch =>
    batch.map(record => createInsertStatement('REPLACE', record.table, encodeRow(cipher, record))),
  );
  return statementBatches.flat();
}

/** Copies a damaged row to a new file. The second statement applies if the row violates a constraint. */
export function createCopyStatements({ table, ...row }: SelectedRow): SqlStatement[] {
  const substituteRow = { ...UNREADABLE_COLUMNS, rowid: row.rowid, id: `damaged/${row.rowid}` };
  return [row, substituteRow].map(columns => createInsertStatement('IGNORE', table, columns));
}

/** Frees the id of a damaged row, so that a record can take it without overwriting the row. */
export function createRenameStatement({ table, rowId }: DamagedRecord): SqlStatement {
  return {
    sql: `UPDATE ${table} SET id = 'damaged/' || rowid WHERE rowid = ?`,
    parameters: [rowId],
  };
}
