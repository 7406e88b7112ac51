import type { RecordVersion } from '../records/recordVersion';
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
  const addTimestamp = ({ updatedAt }: RecordVersion) => {
    timestampSum = (timestampSum + updatedAt) % TIMESTAMP_MODULUS;
  };
  // Every sync reads every record here, so the loop allocates nothing for most of them.
  for (const record of records) {
    for (const deviceId in record.causalLengths) {
      lengthSum += record.causalLengths[deviceId] ?? 0;
    }
    addTimestamp(record);
    if (record.fieldVersions) {
      Object.values(record.fieldVersions).forEach(addTimestamp);
    }
  }
  return `${RECORD_VERSION}:${lengthSum}:${timestampSum}`;
}
