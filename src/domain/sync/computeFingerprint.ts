import { sumBy } from '../collections';
import type { StoredRecord } from '../records/storedRecord';
import { RECORD_VERSION } from '../upgrade/upgradeRecord';

/** Keeps the running sum of timestamps a safe integer. */
const TIMESTAMP_MODULUS = 2 ** 52;

/**
 * Returns a short value that changes with every write to `records`, whatever their order: an upgrade
 * raises `RECORD_VERSION`, a creation or deletion a causal length, and an edit an `updatedAt`.
 */
export function computeFingerprint(records: readonly StoredRecord[]): string {
  let lengthSum = 0;
  let timestampSum = 0;
  for (const record of records) {
    lengthSum += sumBy(Object.values(record.causalLengths), length => length);
    for (const { updatedAt } of [record, ...Object.values(record.fieldVersions ?? {})]) {
      timestampSum = (timestampSum + updatedAt) % TIMESTAMP_MODULUS;
    }
  }
  return `${RECORD_VERSION}:${lengthSum}:${timestampSum}`;
}
