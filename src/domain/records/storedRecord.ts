import { z } from 'zod';

import { idSchema, timestampSchema } from './fieldSchemas';
import type { RecordChange } from './recordChange';
import { SYNCED_TABLE_NAMES, type SyncedTableName, TABLE_SCHEMAS, type TableName } from './tables';

/** One version of a record, as the database, backups and sync hold it. A null value is a tombstone. */
export type StoredRecord = RecordChange & { updatedAt: number; deviceId: string };

export function getRecordKey({ table, id }: { table: TableName; id: string }): string {
  return `${table}/${id}`;
}

function createRecordSchema(table: SyncedTableName) {
  return z.object({
    table: z.literal(table),
    id: idSchema,
    updatedAt: timestampSchema,
    deviceId: idSchema,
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
  ) as z.ZodType<StoredRecord>;
