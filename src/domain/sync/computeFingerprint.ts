import { sumBy } from '../collections';
import type { StoredRecord } from '../records/storedRecord';

/** Keeps the running sum of timestamps a safe integer. */
const TIMESTAMP_MODULUS = 2 ** 52;

/**
 * Returns a short value that changes with every local write to `records`, whatever their order:
 * a creation or deletion raises a causal length, and an edit raises `updatedAt`.
 */
export function computeFingerprint(records: readonly StoredRecord[]): string {
  let lengthSum = 0;
  let timestampSum = 0;
  for (const { causalLengths, updatedAt } of records) {
    lengthSum += sumBy(Object.values(causalLengths), length => length);
    timestampSum = (timestampSum + updatedAt) % TIMESTAMP_MODULUS;
  }
  return `${lengthSum}:${timestampSum}`;
}
