import { TABLE_NAMES, type TableName } from '../domain/records/tables';
import { RECORD_VERSION } from '../domain/upgrade/upgradeRecord';
import type { SqlDriver, SqlStatement } from '../services/SqlDriver';

/** `version` is the `RECORD_VERSION` of every row, or 0 for a database that was just created. */
export type DatabaseSchema = { version: number; tables: TableName[] };

export async function readSchema(driver: SqlDriver): Promise<DatabaseSchema> {
  const [versionRow] = await driver.selectRows('PRAGMA user_version');
  const tableRows = await driver.selectRows("SELECT name FROM sqlite_master WHERE type = 'table'");
  return {
    version: Number(versionRow?.user_version),
    tables: TABLE_NAMES.filter(table => tableRows.some(row => row.name === table)),
  };
}

function createTableStatement(table: TableName): SqlStatement {
  return {
    sql: `CREATE TABLE ${table} (
      id TEXT PRIMARY KEY NOT NULL,
      updated_at INTEGER NOT NULL,
      device_id TEXT NOT NULL,
      causal_lengths TEXT NOT NULL,
      is_deleted INTEGER NOT NULL,
      payload BLOB,
      merge_metadata BLOB,
      CHECK (is_deleted = (payload IS NULL))
    )`,
  };
}

/** Returns the statements that give a database this release's tables, columns and version number. */
export function listMigrationStatements(
  { version, tables }: DatabaseSchema,
  createDeviceId: () => string,
): SqlStatement[] {
  const statements = TABLE_NAMES.filter(table => !tables.includes(table)).map(createTableStatement);
  if (version < 1) {
    statements.push(
      { sql: 'CREATE TABLE device (id TEXT NOT NULL)' },
      { sql: 'INSERT INTO device (id) VALUES (?)', parameters: [createDeviceId()] },
    );
  }
  if (version < 2) {
    statements.push(
      ...tables.map(table => ({ sql: `ALTER TABLE ${table} ADD COLUMN merge_metadata BLOB` })),
    );
  }
  return [...statements, { sql: `PRAGMA user_version = ${RECORD_VERSION}` }];
}
