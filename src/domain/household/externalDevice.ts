import { z } from 'zod';

import { idSchema } from '../records/fieldSchemas';

/**
 * A device whose records came from another household, by a restore or by joining sync. Every
 * household calls its first profile `primary`, so that id means someone else in its backups.
 */
export const externalDeviceSchema = z.object({
  /** The device id. */
  id: idSchema,
  /** The id that its primary profile has in this household, or null if that was left out. */
  primaryProfileId: idSchema.nullable(),
  hasJoined: z.boolean(),
});

export type ExternalDevice = z.infer<typeof externalDeviceSchema>;
