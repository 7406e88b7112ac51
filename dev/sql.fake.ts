import type { Database, SqlJsStatic } from 'sql.js';

import { type FakeStorage, readBytes, writeBytes } from './fakeStorage';
import type { SqlDriver, SqlRow, SqlStatement } from '../src/services/SqlDriver';

const STORAGE_KEY = 'database';

/** Real SQLite, compiled to WebAssembly. Without `storage` the database is in memory only. */
export class FakeSqlDriver implements SqlDriver {
  isDiskFull = false;
  /** Called before each statement of a transaction, `COMMIT` included. Throw to fail it. */
  onStatement: (sql: string) => void = () => {};
  private database: Database | null = null;

  constructor(
    private readonly sqlJs: SqlJsStatic,
    private readonly storage?: FakeStorage,
  ) {}

  async selectRows(sql: string): Promise<SqlRow[]> {
    const rows: SqlRow[] = [];
    this.getDatabase().each(
      sql,
      row => rows.push(row),
      () => {},
    );
    return rows;
  }

  async executeTransaction(
    statements: SqlStatement[],
    database = this.getDatabase(),
  ): Promise<void> {
    if (this.isDiskFull) {
      throw new Error('database or disk is full');
    }
    database.run('BEGIN');
    try {
      for (const { sql, parameters } of [...statements, { sql: 'COMMIT' }]) {
        this.onStatement(sql);
        database.run(sql, parameters);
      }
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
    if (this.storage) {
      writeBytes(this.storage, STORAGE_KEY, database.export());
    }
  }

  async replaceDatabase(statements: SqlStatement[]): Promise<void> {
    const newDatabase = new this.sqlJs.Database();
    await this.executeTransaction(statements, newDatabase);
    this.database?.close();
    this.database = newDatabase;
  }

  async deleteDatabase(): Promise<void> {
    this.database?.close();
    this.database = null;
    this.storage?.removeItem(STORAGE_KEY);
  }

  importFile(bytes: Uint8Array): void {
    this.database = new this.sqlJs.Database(new Uint8Array(bytes));
  }

  exportFile(): Uint8Array {
    return this.getDatabase().export();
  }

  private getDatabase(): Database {
    this.database ??= new this.sqlJs.Database(this.storage && readBytes(this.storage, STORAGE_KEY));
    return this.database;
  }
}
