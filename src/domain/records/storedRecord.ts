import { z } from 'zod';

import {
  type CausalLengths,
  causalLengthsSchema,
  hasLiveCreation,
  markCreated,
  markDeleted,
} from './causalLengths';
import { idSchema, timestampSchema } from './fieldSchemas';
import type { RecordChange } from './recordChange';
import { SYNCED_TABLE_NAMES, type SyncedTableName, TABLE_SCHEMAS, type TableName } from './tables';
import type { CalendarDate } from '../calendar/calendarDate';

/** Later timestamps count up from the highest one seen, and must stay safe integers. */
const MAX_UPDATED_AT = Date.UTC(9999, 0);

/** When a record was last written, and by which device. */
export type RecordVersion = { updatedAt: number; deviceId: string };

/** One version of a record, as the database, backups and sync hold it. A null value is a tombstone. */
export type StoredRecord = RecordChange & RecordVersion & { causalLengths: CausalLengths };

/** The clock of a sync or a restore. `version` is later than every version that the device has seen. */
export type ImportContext = { version: RecordVersion; today: CalendarDate };

export function getRecordKey({ table, id }: { table: TableName; id: string }): string {
  return `${table}/${id}`;
}

/** Of two records with one key, the later one in `records` is kept. */
export function indexByKey(records: readonly StoredRecord[]): Map<string, StoredRecord> {
  return new Map(records.map(record => [getRecordKey(record), record]));
}

/** Returns the record that stores `change` on top of `current`, which may be a tombstone. */
export function createStoredRecord(
  { table, id, value }: RecordChange,
  { updatedAt, deviceId }: RecordVersion,
  current?: StoredRecord,
): StoredRecord {
  const currentLengths = current?.causalLengths ?? {};
  const causalLengths = value ? markCreated(currentLengths, deviceId) : markDeleted(currentLengths);
  return { table, id, value, updatedAt, deviceId, causalLengths } as StoredRecord;
}

function createRecordSchema(table: SyncedTableName) {
  return z.object({
    table: z.literal(table),
    id: idSchema,
    updatedAt: timestampSchema.max(MAX_UPDATED_AT),
    deviceId: idSchema,
    causalLengths: causalLengthsSchema,
    value: TABLE_SCHEMAS[table].nullable(),
  });
}

type RecordSchema = ReturnType<typeof createRecordSchema>;

/** Validates a record that comes from outside the device: a backup or a sync file. */
export const syncedRecordSchema = z
  .discriminatedUnion(
    'table',
    SYNCED_TABLE_NAMES.map(createRecordSchema) as [RecordSchema, ...RecordSchema[]],
  )
  .refine(
    record => record.value === null || record.value.id === record.id,
    'value.id must equal id',
  )
  .refine(
    record => hasLiveCreation(record.causalLengths) === (record.value !== null),
    'causalLengths must have an odd counter exactly when value is not null',
  ) as z.ZodType<StoredRecord>;
