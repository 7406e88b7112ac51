import { z } from 'zod';

import { causalLengthsSchema, hasLiveCreation, markCreated, markDeleted } from './causalLengths';
import { idSchema } from './fieldSchemas';
import { fieldVersionsSchema, writeFields } from './fieldVersions';
import type { RecordChange } from './recordChange';
import { getTimestampAfter, type RecordVersion, recordVersionSchema } from './recordVersion';
import { getRecordKey, SYNCED_TABLE_NAMES, type TableName, TABLES } from './tables';
import type { CalendarDate } from '../calendar/calendarDate';

const cascadeSchema = z.object({
  /** The innermost owner of the deleted record. */
  ownerId: idSchema,
  /** For a deleted pickup, the supply that it used, whose code must stay dispensed. */
  supplyId: idSchema.nullable(),
});

export type Cascade = z.infer<typeof cascadeSchema>;

/** What a stored record holds besides its table, id and value. */
export const recordMetadataSchema = recordVersionSchema.extend({
  causalLengths: causalLengthsSchema,
  /** Only on a live record of a table that merges field by field. */
  fieldVersions: fieldVersionsSchema.optional(),
  /** Only on the tombstone of a record that was deleted with its owner, and not on its own. */
  cascade: cascadeSchema.optional(),
});

export type RecordMetadata = z.infer<typeof recordMetadataSchema>;

/** One version of a record, as the database, backups and sync hold it. A null value is a tombstone. */
export type StoredRecord = RecordChange & RecordMetadata;

/** Keyed by `getRecordKey`. */
export type RecordsByKey = ReadonlyMap<string, StoredRecord>;

/** The clock and the device of a sync or a restore. */
export type ImportContext = { version: RecordVersion; today: CalendarDate };

/** Of two records with one key, the later one in `records` is kept. */
export function indexByKey(records: readonly StoredRecord[]): Map<string, StoredRecord> {
  return new Map(records.map(record => [getRecordKey(record), record]));
}

/**
 * Returns the record that stores `change` on top of `current`, which may be a tombstone. It is newer
 * than `current` even if `updatedAt` is earlier.
 */
export function createStoredRecord(
  { table, id, value }: RecordChange,
  { updatedAt, deviceId }: RecordVersion,
  current?: StoredRecord,
): StoredRecord {
  const version = {
    updatedAt: getTimestampAfter(updatedAt, current ? [current.updatedAt] : []),
    deviceId,
  };
  const currentLengths = current?.causalLengths ?? {};
  const causalLengths = value ? markCreated(currentLengths, deviceId) : markDeleted(currentLengths);
  const rules = TABLES[table].fieldMerge;
  const contents = rules && value ? writeFields(rules, value, version, current) : { value };
  return { table, id, ...contents, ...version, causalLengths } as StoredRecord;
}

function createTableRecordSchema(table: TableName) {
  return recordMetadataSchema.extend({
    table: z.literal(table),
    id: idSchema,
    value: TABLES[table].schema.nullable(),
  });
}

type TableRecordSchema = ReturnType<typeof createTableRecordSchema>;

/** Returns the schema of a stored record of any of `tables`, which must not be empty. */
export function createRecordSchema(tables: readonly TableName[]) {
  return z
    .discriminatedUnion(
      'table',
      tables.map(createTableRecordSchema) as [TableRecordSchema, ...TableRecordSchema[]],
    )
    .refine(
      record => record.value === null || record.value.id === record.id,
      'value.id must equal id',
    )
    .refine(
      record => hasLiveCreation(record.causalLengths) === (record.value !== null),
      'causalLengths must have an odd counter exactly when value is not null',
    );
}

export const syncedRecordSchema = createRecordSchema(SYNCED_TABLE_NAMES);
