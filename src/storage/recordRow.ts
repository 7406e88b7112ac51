import type { Cipher } from './cipher';
import type { DamagedRecord } from '../domain/damage/damagedRecord';
import {
  type CausalLengths,
  causalLengthsSchema,
  hasLiveCreation,
} from '../domain/records/causalLengths';
import { idSchema, timestampSchema } from '../domain/records/fieldSchemas';
import type { StoredRecord } from '../domain/records/storedRecord';
import { getRecordKey, listOwners, type TableName } from '../domain/records/tables';
import { type OutdatedRecord, outdatedRecordSchema } from '../domain/upgrade/outdatedRecord';

/** The columns that are not encrypted. Each ciphertext of the row authenticates them. */
type ClearColumns = {
  id: string;
  /** Absent from a version 1 table, like `merge_metadata`. */
  owner_id?: string | null;
  updated_at: number;
  device_id: string;
  causal_lengths: string;
};

/** A damaged row can hold any value in any column. */
export type RecordRow = ClearColumns & {
  is_deleted: number;
  payload: Uint8Array | null;
  /** It is encrypted because a field version can hold an alias. */
  merge_metadata?: Uint8Array | null;
};

export type SelectedRow = RecordRow & { table: TableName; rowid: number };

/** It includes which ciphertexts the row has, so that the loss of one is detected too. */
function getAssociatedData(
  table: TableName,
  row: ClearColumns,
  hasPayload: boolean,
  hasMetadata: boolean,
): string {
  const { id, owner_id: ownerId, updated_at: updatedAt, device_id: deviceId } = row;
  return [
    table,
    id,
    ownerId,
    updatedAt,
    deviceId,
    row.causal_lengths,
    hasPayload,
    hasMetadata,
  ].join('/');
}

export function encodeRow(cipher: Cipher, record: StoredRecord): RecordRow {
  const { table, value, fieldVersions, cascade } = record;
  const columns = {
    id: record.id,
    owner_id: (value && listOwners(table, value).at(-1)?.id) ?? null,
    updated_at: record.updatedAt,
    device_id: record.deviceId,
    causal_lengths: JSON.stringify(record.causalLengths),
  };
  // A tombstone has no payload to authenticate its columns.
  const hasMetadata = value === null || fieldVersions !== undefined;
  const associatedData = getAssociatedData(table, columns, value !== null, hasMetadata);
  return {
    ...columns,
    is_deleted: value ? 0 : 1,
    payload: value && cipher.encryptText(JSON.stringify(value), associatedData),
    merge_metadata: hasMetadata
      ? cipher.encryptText(JSON.stringify({ fieldVersions, cascade }), `${associatedData}/metadata`)
      : null,
  };
}

/** Version 1 authenticated only the id of a live row, so the other columns are validated. */
function decodeVersion1Row(cipher: Cipher, row: SelectedRow): OutdatedRecord {
  const value = row.payload && JSON.parse(cipher.decryptText(row.payload, getRecordKey(row)));
  const record = { ...decodeClearColumns(row), value };
  outdatedRecordSchema.parse(record);
  if (hasLiveCreation(record.causalLengths) !== (value !== null)) {
    throw new Error('causal_lengths must have an odd counter exactly when payload is not null');
  }
  return record;
}

function decodeClearColumns(row: SelectedRow) {
  return {
    table: row.table,
    id: row.id,
    updatedAt: row.updated_at,
    deviceId: row.device_id,
    causalLengths: JSON.parse(row.causal_lengths),
  };
}

/** Needs no schema validation: the record was validated when written, and decryption authenticates it. */
function decodeAuthenticatedRow(cipher: Cipher, row: SelectedRow): OutdatedRecord {
  const { table, payload, merge_metadata: metadata } = row;
  if (!isEncryptedRow(row)) {
    throw new Error('payload and merge_metadata must not both be empty');
  }
  const associatedData = getAssociatedData(table, row, Boolean(payload), Boolean(metadata));
  return {
    ...decodeClearColumns(row),
    value: payload ? JSON.parse(cipher.decryptText(payload, associatedData)) : null,
    ...(metadata && JSON.parse(cipher.decryptText(metadata, `${associatedData}/metadata`))),
  };
}

export function isEncryptedRow(row: RecordRow): boolean {
  return Boolean(row.payload || row.merge_metadata);
}

/** Returns null if `row` is damaged, or if `cipher` has the wrong key. */
export function decodeRow(
  cipher: Cipher,
  row: SelectedRow,
  version: number,
): OutdatedRecord | null {
  try {
    return version === 1 ? decodeVersion1Row(cipher, row) : decodeAuthenticatedRow(cipher, row);
  } catch {
    return null;
  }
}

function parseCausalLengths(text: string): CausalLengths | null {
  try {
    return causalLengthsSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function describeDamagedRow(row: SelectedRow): DamagedRecord {
  return {
    table: row.table,
    rowId: row.rowid,
    recordId: idSchema.safeParse(row.id).data ?? null,
    ownerId: idSchema.safeParse(row.owner_id).data ?? null,
    updatedAt: timestampSchema.safeParse(row.updated_at).data ?? null,
    causalLengths: parseCausalLengths(row.causal_lengths),
    hasPayload: row.payload !== null,
  };
}
