import { Platform } from 'react-native';
import { LibraryDirectoryPath, mkdir } from 'react-native-fs';
import {
  type BatchQueryCommand,
  type NitroSQLiteConnection,
  open,
  type QueryResultRow,
  type SQLiteValue,
} from 'react-native-nitro-sqlite';

import { createTaskQueue } from '../createTaskQueue';
import type { SqlDriver, SqlRow, SqlStatement, SqlValue } from '../SqlDriver';

const DATABASE_NAME = 'daysworth.sqlite';
/** Relative to Application Support on iOS (see Info.plist) and to the files directory on Android. */
const DATABASE_DIRECTORY = 'database';

function toNativeValue(value: SqlValue): SQLiteValue {
  // A view can cover only part of its ArrayBuffer, so its bytes are copied.
  return value instanceof Uint8Array ? new Uint8Array(value).buffer : value;
}

function toCommand({ sql, parameters }: SqlStatement): BatchQueryCommand {
  return parameters?.length
    ? { query: sql, params: parameters.map(toNativeValue) }
    : { query: sql };
}

function toRow(nativeRow: QueryResultRow): SqlRow {
  const row: SqlRow = {};
  for (const [column, value] of Object.entries(nativeRow)) {
    // SQLite has no boolean storage class, so a result never holds one.
    row[column] = value instanceof ArrayBuffer ? new Uint8Array(value) : (value as SqlValue);
  }
  return row;
}

async function openConnection(): Promise<NitroSQLiteConnection> {
  // An OS backup would restore the file without its key. Android excludes it in the manifest.
  if (Platform.OS === 'ios') {
    await mkdir(`${LibraryDirectoryPath}/Application Support/${DATABASE_DIRECTORY}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  }
  const connection = open({ name: DATABASE_NAME, location: DATABASE_DIRECTORY });
  connection.execute('PRAGMA secure_delete = ON');
  return connection;
}

export function createSqlDriver(): SqlDriver {
  const enqueueTask = createTaskQueue();
  let currentConnection: NitroSQLiteConnection | null = null;

  // The library throws on a second `open`, and on `delete` while a query is running.
  function runWithConnection<Result>(task: (connection: NitroSQLiteConnection) => Promise<Result>) {
    return enqueueTask(async () => {
      currentConnection ??= await openConnection();
      return task(currentConnection);
    });
  }

  return {
    selectRows: sql =>
      runWithConnection(async connection => {
        const { rows } = await connection.executeAsync(sql);
        return rows._array.map(toRow);
      }),
    executeTransaction: statements =>
      runWithConnection(async connection => {
        // A batch runs in one transaction. An empty batch throws.
        if (statements.length > 0) {
          await connection.executeBatchAsync(statements.map(toCommand));
        }
      }),
    deleteDatabase: () =>
      runWithConnection(async connection => {
        connection.delete();
        currentConnection = null;
      }),
  };
}
