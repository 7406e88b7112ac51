export type SqlValue = string | number | Uint8Array | null;
export type SqlRow = Record<string, SqlValue>;
export type SqlStatement = { sql: string; parameters?: SqlValue[] };

/** The app's one SQLite file. The first call opens it, and creates it if it does not exist. */
export interface SqlDriver {
  selectRows(sql: string): Promise<SqlRow[]>;
  /** Commits every statement or none. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
  /**
   * Commits `statements` to a new file, which then replaces the current one atomically. It never
   * reads the current file, and a rejection leaves that file as it was.
   */
  replaceDatabase(statements: SqlStatement[]): Promise<void>;
  /** Closes and deletes the file. The next call creates an empty one. */
  deleteDatabase(): Promise<void>;
}
