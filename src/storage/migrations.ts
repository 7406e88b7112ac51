import type { SqlDriver, SqlStatement } from '../services/SqlDriver';

type MigrationContext = { driver: SqlDriver; createId: () => string };

/** Returns the statements that raise the schema by one version. It may read rows to rewrite them. */
type Migration = (context: MigrationContext) => Promise<SqlStatement[]>;

// A released migration is immutable, so it names its tables instead of importing the current list.
const VERSION_1_TABLES = [
  'profiles',
  'medications',
  'schedules',
  'pauses',
  'scripts',
  'owings',
  'stockEvents',
  'boxes',
  'fills',
  'appointments',
  'settings',
  'deviceSettings',
  'linkDrafts',
  'scheduledReminders',
  'syncConfigurations',
];

const createTables: Migration = async ({ createId }) => [
  ...VERSION_1_TABLES.map(table => ({
    sql: `CREATE TABLE ${table} (
      id TEXT PRIMARY KEY NOT NULL,
      updated_at INTEGER NOT NULL,
      device_id TEXT NOT NULL,
      causal_lengths TEXT NOT NULL,
      is_deleted INTEGER NOT NULL,
      payload BLOB,
      CHECK (is_deleted = (payload IS NULL))
    )`,
  })),
  { sql: 'CREATE TABLE device (id TEXT NOT NULL)' },
  { sql: 'INSERT INTO device (id) VALUES (?)', parameters: [createId()] },
];

const MIGRATIONS: Migration[] = [createTables];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Returns 0 for a database that was just created. */
export async function readSchemaVersion(driver: SqlDriver): Promise<number> {
  const [row] = await driver.selectRows('PRAGMA user_version');
  return Number(row?.user_version);
}

/** Commits each migration together with its version number, so an interrupted upgrade resumes. */
export async function migrateSchema(context: MigrationContext, fromVersion: number): Promise<void> {
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= fromVersion) {
      const statements = await migration(context);
      await context.driver.executeTransaction([
        ...statements,
        { sql: `PRAGMA user_version = ${index + 1}` },
      ]);
    }
  }
}
