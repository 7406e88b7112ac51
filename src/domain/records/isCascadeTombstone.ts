import type { StoredRecord } from './storedRecord';

/**
 * One transaction gives all of its records the same `updatedAt`. A tombstone that does not share
 * its owner's is a correction: the user removed or undid that one record.
 */
export function isCascadeTombstone(
  record: StoredRecord | undefined,
  owner: StoredRecord | undefined,
): boolean {
  return record?.value === null && record.updatedAt === owner?.updatedAt;
}
