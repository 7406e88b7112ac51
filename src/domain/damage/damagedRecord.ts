import type { CausalLengths } from '../records/causalLengths';
import type { TableName } from '../records/tables';

/** The values of the unencrypted columns of a damaged row. Any may be wrong, and an invalid one is null. */
export type DamagedRecord = {
  table: TableName;
  /** SQLite's `rowid`, which identifies the row even if `recordId` is damaged. */
  rowId: number;
  recordId: string | null;
  /** The innermost owner. Version 1 did not store it. */
  ownerId: string | null;
  updatedAt: number | null;
  causalLengths: CausalLengths | null;
  hasPayload: boolean;
};
