import { z } from 'zod';

import { timestampSchema } from '../records/fieldSchemas';

/** Exists only while sync is on. */
export const syncConfigurationSchema = z.object({
  id: z.literal('sync'),
  directory: z.object({ handle: z.string(), name: z.string() }),
  /** The directory is on the device's own storage, so it is no backup. Each sync checks it again. */
  isDirectoryLocal: z.boolean(),
  syncKey: z.string(),
  lastSyncedAt: timestampSchema.nullable(),
  otherDeviceCount: z.int().min(0),
  /** The chunks of other devices' files that the database already includes. */
  mergedChunkIds: z.array(z.string()),
  /** The `computeFingerprint` of the records in this device's file, or null if it is unknown. */
  uploadedFingerprint: z.string().nullable(),
});

export type SyncConfiguration = z.infer<typeof syncConfigurationSchema>;
