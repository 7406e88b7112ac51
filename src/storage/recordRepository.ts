import type { Cipher } from './cipher';
import { mapWithYield } from './mapWithYield';
import { splitIntoBatches } from './splitIntoBatches';
import { getRecordKey, type StoredRecord } from '../domain/records/storedRecord';
import type { TableName } from '../domain/records/tables';
import type { SqlDriver, SqlStatement } from '../services/SqlDriver';

type RecordRow = {
  id: string;
  updated_at: number;
  device_id: string;
  causal_lengths: string;
  payload: Uint8Array | null;
};

export async function selectTableRows(driver: SqlDriver, table: TableName): Promise<RecordRow[]> {
  const rows = await driver.selectRows(
    `SELECT id, updated_at, device_id, causal_lengths, payload FROM ${table}`,
  );
  return rows as RecordRow[];
}

/** Needs no schema validation: the value was validated when written, and decryption authenticates it. */
export function decryptRow(cipher: Cipher, table: TableName, row: RecordRow): StoredRecord {
  const { id, payload } = row;
  const value = payload && JSON.parse(cipher.decryptText(payload, getRecordKey({ table, id })));
  return {
    table,
    id,
    value,
    updatedAt: row.updated_at,
    deviceId: row.device_id,
    causalLengths: JSON.parse(row.causal_lengths),
  };
}

function createUpsertStatement(cipher: Cipher, record: StoredRecord): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO ${record.table} (id, updated_at, device_id, causal_lengths, is_deleted, payload) VALUES (?, ?, ?, ?, ?, ?)`,
    parameters: [
      record.id,
      record.updatedAt,
      record.deviceId,
      JSON.stringify(record.causalLengths),
      record.value ? 0 : 1,
      record.value && cipher.encryptText(JSON.stringify(record.value), getRecordKey(record)),
    ],
  };
}

export async function upsertRecords(
  driver: SqlDriver,
  cipher: Cipher,
  records: readonly StoredRecord[],
): Promise<void> {
  const statementBatches = await mapWithYield(splitIntoBatches(records), batch =>
    batch.map(record => createUpsertStatement(cipher, record)),
  );
  await driver.executeTransaction(statementBatches.flat());
}
