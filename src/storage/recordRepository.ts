import type { Cipher } from './cipher';
import { mapWithYield } from './mapWithYield';
import { splitIntoBatches } from './splitIntoBatches';
import type { StoredRecord } from '../domain/records/storedRecord';
import { getRecordKey, type RecordReference, type TableName } from '../domain/records/tables';
import type { OutdatedRecord } from '../domain/upgrade/outdatedRecord';
import type { SqlDriver, SqlStatement } from '../services/SqlDriver';

type RecordRow = {
  id: string;
  updated_at: number;
  device_id: string;
  causal_lengths: string;
  payload: Uint8Array | null;
  /** Absent from a version 1 table. It is encrypted because a field version can hold an alias. */
  merge_metadata?: Uint8Array | null;
};

function getMetadataKey(reference: RecordReference): string {
  return `${getRecordKey(reference)}/mergeMetadata`;
}

export async function selectTableRows(driver: SqlDriver, table: TableName): Promise<RecordRow[]> {
  return (await driver.selectRows(`SELECT * FROM ${table}`)) as RecordRow[];
}

/** Needs no schema validation: the value was validated when written, and decryption authenticates it. */
export function decryptRow(cipher: Cipher, table: TableName, row: RecordRow): OutdatedRecord {
  const { id, payload, merge_metadata: metadata } = row;
  return {
    table,
    id,
    value: payload && JSON.parse(cipher.decryptText(payload, getRecordKey({ table, id }))),
    updatedAt: row.updated_at,
    deviceId: row.device_id,
    causalLengths: JSON.parse(row.causal_lengths),
    ...(metadata && JSON.parse(cipher.decryptText(metadata, getMetadataKey({ table, id })))),
  };
}

function createUpsertStatement(cipher: Cipher, record: StoredRecord): SqlStatement {
  const { fieldVersions, cascade } = record;
  return {
    sql: `INSERT OR REPLACE INTO ${record.table} (id, updated_at, device_id, causal_lengths, is_deleted, payload, merge_metadata) VALUES (?, ?, ?, ?, ?, ?, ?)`,
    parameters: [
      record.id,
      record.updatedAt,
      record.deviceId,
      JSON.stringify(record.causalLengths),
      record.value ? 0 : 1,
      record.value && cipher.encryptText(JSON.stringify(record.value), getRecordKey(record)),
      fieldVersions || cascade
        ? cipher.encryptText(JSON.stringify({ fieldVersions, cascade }), getMetadataKey(record))
        : null,
    ],
  };
}

export async function createUpsertStatements(
  cipher: Cipher,
  records: readonly StoredRecord[],
): Promise<SqlStatement[]> {
  const statementBatches = await mapWithYield(splitIntoBatches(records), batch =>
    batch.map(record => createUpsertStatement(cipher, record)),
  );
  return statementBatches.flat();
}
