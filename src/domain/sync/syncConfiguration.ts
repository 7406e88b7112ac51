import { z } from 'zod';

import { timestampSchema } from '../records/fieldSchemas';

/** Exists only while sync is on. */
export const syncConfigurationSchema = z.object({
  id: z.literal('sync'),
  directory: z.object({ handle: z.string(), name: z.string() }),
  syncKey: z.string(),
  lastSyncedAt: timestampSchema.nullable(),
  otherDeviceCount: z.int().min(0),
});

export type SyncConfiguration = z.infer<typeof syncConfigurationSchema>;
