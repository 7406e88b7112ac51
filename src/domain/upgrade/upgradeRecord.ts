import type { OutdatedRecord, UpgradeContext } from './outdatedRecord';
import { upgradeVersion1Record } from './upgradeVersion1Record';
import type { StoredRecord } from '../records/storedRecord';

/** The step at index N converts a record of version N + 1 to the next version. */
const UPGRADE_STEPS = [upgradeVersion1Record];

/** The version of the records that this release writes to the database, backups and sync files. */
export const RECORD_VERSION = UPGRADE_STEPS.length + 1;

/**
 * The earliest version that may sync with this one. Raise it to `RECORD_VERSION` when an earlier
 * release would reject the new records, or would derive a wrong figure by ignoring their new fields.
 */
export const MIN_READER_VERSION = 2;

/** Converts `record` from `version` to `RECORD_VERSION`. A record of a later version is unchanged. */
export function upgradeRecord(
  record: OutdatedRecord,
  version: number,
  context: UpgradeContext,
): StoredRecord {
  return UPGRADE_STEPS.slice(version - 1).reduce(
    (outdatedRecord, applyStep) => applyStep(outdatedRecord, context),
    record,
  ) as StoredRecord;
}
