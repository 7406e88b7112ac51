import { TABLE_NAMES, type TableName } from '../domain/records/tables';
import { RECORD_VERSION } from '../domain/upgrade/upgradeRecord';
import type { SqlDriver, SqlStatement } from '../services/SqlDriver';

/** `version` is the `RECORD_VERSION` of every row, or 0 for a database that was just created. */
export type DatabaseSchema = { version: number; tables: TableName[] };

export const EMPTY_SCHEMA: DatabaseSchema = { version: 0, tables: [] };

const DEVICE_ID_PATTERN = /^[0-9a-f]+$/;

export async function readSchema(driver: SqlDriver): Promise<DatabaseSchema> {
  const [versionRow] = await driver.selectRows('PRAGMA user_version');
  const tableRows = await driver.selectRows("SELECT name FROM sqlite_master WHERE type = 'table'");
  const version = Number(versionRow?.user_version);
  // Treating such a file as new would overwrite its key.
  if (version < 1 && tableRows.length > 0) {
    throw new RangeError(`user_version must be at least 1 once tables exist, received ${version}`);
  }
  return {
    version,
    tables: TABLE_NAMES.filter(table => tableRows.some(row => row.name === table)),
  };
}

/** Resolves null if the row is damaged. */
export async function readDeviceId(driver: SqlDriver): Promise<string | null> {
  const [device] = await driver.selectRows('SELECT id FROM device');
  return DEVICE_ID_PATTERN.exec(String(device?.id))?.[0] ?? null;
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
      owner_id TEXT,
      CHECK (is_deleted = (payload IS NULL))
    )`,
  };
}

/** Returns the statements that give a database this release's tables, columns and version, and `deviceId`. */
export function listMigrationStatements(
  { version, tables }: DatabaseSchema,
  deviceId: string,
): SqlStatement[] {
  const statements = TABLE_NAMES.filter(table => !tables.includes(table)).map(createTableStatement);
  if (version < 1) {
    statements.push({ sql: 'CREATE TABLE device (id TEXT NOT NULL)' });
  }
  if (version < 2) {
    statements.push(
      ...tables.map(table => ({ sql: `ALTER TABLE ${table} ADD COLUMN merge_metadata BLOB` })),
      ...tables.map(table => ({ sql: `ALTER TABLE ${table} ADD COLUMN owner_id TEXT` })),
    );
  }
  return [
    ...statements,
    { sql: 'DELETE FROM device' },
    { sql: 'INSERT INTO device (id) VALUES (?)', parameters: [deviceId] },
    { sql: `PRAGMA user_version = ${RECORD_VERSION}` },
  ];
}
