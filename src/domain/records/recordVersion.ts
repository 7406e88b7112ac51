import { z } from 'zod';

import { idSchema, MAX_TIMESTAMP, timestampSchema } from './fieldSchemas';

export const recordVersionSchema = z.object({ updatedAt: timestampSchema, deviceId: idSchema });

/** When a record or one of its fields was last written, and by which device. */
export type RecordVersion = z.infer<typeof recordVersionSchema>;

/** The version of a value that no user chose. It loses to every edit. */
export const DEFAULT_VERSION: RecordVersion = { updatedAt: 0, deviceId: 'default' };

/** The later `updatedAt` wins, with the device id as tie-break. */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.deviceId > current.deviceId
    : candidate.updatedAt > current.updatedAt;
}

/**
 * Returns `timestamp`, raised if necessary to follow `earlierTimestamps`. Pass only those that the
 * result must override: a clock that was once ahead then affects no other record.
 */
export function getTimestampAfter(timestamp: number, earlierTimestamps: readonly number[]): number {
  const nextTimestamp = earlierTimestamps.reduce(
    (latest, earlier) => Math.max(latest, earlier + 1),
    timestamp,
  );
  return Math.min(nextTimestamp, MAX_TIMESTAMP);
}
