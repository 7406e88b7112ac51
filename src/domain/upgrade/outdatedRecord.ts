import { z } from 'zod';

import { idSchema } from '../records/fieldSchemas';
import { type RecordMetadata, recordMetadataSchema } from '../records/storedRecord';
import { isOwnerTable, type RecordReference, TABLE_NAMES } from '../records/tables';

export type OutdatedValue = Record<string, unknown>;

/** A record of any version. Its value has not been checked against its table's schema. */
export type OutdatedRecord = RecordReference & RecordMetadata & { value: OutdatedValue | null };

/** What the records of every version have in common. */
export const outdatedRecordSchema = recordMetadataSchema.extend({
  table: z.enum(TABLE_NAMES),
  id: idSchema,
  value: z.object({}).nullable(),
});

/** What an upgrade needs to know of the other records in the same database or file. */
export type UpgradeContext = {
  /** The profiles and medications that have ever been deleted, by their `updatedAt`. */
  deletedOwnerIds: ReadonlyMap<number, string>;
};

export function createUpgradeContext(records: readonly OutdatedRecord[]): UpgradeContext {
  const deletedOwners = records.filter(
    ({ table, causalLengths }) =>
      isOwnerTable(table) && Object.values(causalLengths).some(length => length > 1),
  );
  return { deletedOwnerIds: new Map(deletedOwners.map(owner => [owner.updatedAt, owner.id])) };
}
