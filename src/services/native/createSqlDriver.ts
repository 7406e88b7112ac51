import { Platform } from 'react-native';
import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
} from 'react-native-fs';
import {
  type BatchQueryCommand,
  type NitroSQLiteConnection,
  open,
  type QueryResultRow,
  type SQLiteValue,
} from 'react-native-nitro-sqlite';

import { deleteIfExists } from './exportDirectory';
import { createTaskQueue } from '../../utils/createTaskQueue';
import type { SqlDriver, SqlRow, SqlStatement, SqlValue } from '../SqlDriver';

const DATABASE_NAME = 'daysworth.sqlite';
const DATABASE_DIRECTORY = 'database';
/** Holds a replacement while it is written. */
const PARTIAL_DIRECTORY = 'database-partial';
/** Holds a committed replacement. iOS cannot rename onto an existing path, so it moves in two steps. */
const COMMITTED_DIRECTORY = 'database-committed';

/** The library resolves a `location` against these directories; Info.plist selects the one for iOS. */
function getPath(location: string): string {
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support/${location}`
    : `${DocumentDirectoryPath}/${location}`;
}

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

async function openConnection(location: string): Promise<NitroSQLiteConnection> {
  // An OS backup would restore the file without its key. Android excludes it in the manifest.
  await mkdir(getPath(location), { NSURLIsExcludedFromBackupKey: true });
  return open({ name: DATABASE_NAME, location });
}

/** Runs before each opening, so it also completes a replacement that a kill interrupted. */
async function installCommittedReplacement(): Promise<void> {
  if (await exists(getPath(COMMITTED_DIRECTORY))) {
    await deleteIfExists(getPath(DATABASE_DIRECTORY));
    await moveFile(getPath(COMMITTED_DIRECTORY), getPath(DATABASE_DIRECTORY));
  }
}

async function commitReplacement(statements: SqlStatement[]): Promise<void> {
  await installCommittedReplacement();
  await deleteIfExists(getPath(PARTIAL_DIRECTORY));
  const connection = await openConnection(PARTIAL_DIRECTORY);
  try {
    await connection.executeBatchAsync(statements.map(toCommand));
  } finally {
    connection.close();
  }
  // This rename is the commit point.
  await moveFile(getPath(PARTIAL_DIRECTORY), getPath(COMMITTED_DIRECTORY));
}

export function createSqlDriver(): SqlDriver {
  // The library throws on a second `open` of one name, and on `close` while a query is running.
  const enqueueTask = createTaskQueue();
  let currentConnection: NitroSQLiteConnection | null = null;

  function runWithConnection<Result>(task: (connection: NitroSQLiteConnection) => Promise<Result>) {
    return enqueueTask(async () => {
      if (!currentConnection) {
        await installCommittedReplacement();
        currentConnection = await openConnection(DATABASE_DIRECTORY);
        currentConnection.execute('PRAGMA secure_delete = ON');
      }
      return task(currentConnection);
    });
  }

  function runWithoutConnection(task: () => Promise<void>) {
    return enqueueTask(async () => {
      currentConnection?.close();
      currentConnection = null;
      await task();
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
    replaceDatabase: statements => runWithoutConnection(() => commitReplacement(statements)),
    deleteDatabase: () =>
      runWithoutConnection(async () => {
        for (const location of [PARTIAL_DIRECTORY, DATABASE_DIRECTORY, COMMITTED_DIRECTORY]) {
          await deleteIfExists(getPath(location));
        }
      }),
  };
}
