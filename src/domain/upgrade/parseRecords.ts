import type { z } from 'zod';

import { createUpgradeContext, type OutdatedRecord, outdatedRecordSchema } from './outdatedRecord';
import { RECORD_VERSION, upgradeRecord } from './upgradeRecord';
import type { StoredRecord } from '../records/storedRecord';

export class InvalidRecordError extends Error {
  override name = 'InvalidRecordError';

  constructor(
    readonly recordIndex: number,
    options?: ErrorOptions,
  ) {
    super(`record at index ${recordIndex} is invalid`, options);
  }
}

/** Like `Array.prototype.map`, but reports an error of `mapRecord` as an `InvalidRecordError`. */
function mapRecords<Input, Output>(
  records: readonly Input[],
  mapRecord: (record: Input) => Output,
): Output[] {
  return records.map((record, index) => {
    try {
      return mapRecord(record);
    } catch (cause) {
      throw new InvalidRecordError(index, { cause });
    }
  });
}

function upgradeContents(contents: readonly unknown[], version: number): StoredRecord[] {
  const outdatedRecords = mapRecords(contents, content => {
    outdatedRecordSchema.parse(content);
    return content as OutdatedRecord;
  });
  const context = createUpgradeContext(outdatedRecords);
  return mapRecords(outdatedRecords, record => upgradeRecord(record, version, context));
}

/**
 * Upgrades and validates the records of a backup or sync file, and throws at the first invalid one.
 * It discards the output of `schema`, which would lack the fields that a later release added.
 */
export function parseRecords(
  contents: readonly unknown[],
  version: number,
  schema: z.ZodType,
): StoredRecord[] {
  const currentContents = version < RECORD_VERSION ? upgradeContents(contents, version) : contents;
  return mapRecords(currentContents, content => {
    schema.parse(content);
    return content as StoredRecord;
  });
}
