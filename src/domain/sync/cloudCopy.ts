import { z } from 'zod';

import { syncConfigurationSchema } from './syncConfiguration';
import { idSchema } from '../records/fieldSchemas';

/** A directory that sync no longer uses and that still holds sync files. */
export const cloudCopySchema = z.object({
  id: idSchema,
  directory: syncConfigurationSchema.shape.directory,
  /** True if Delete all failed to remove the files, and false if the user chose to keep them. */
  isRemovalPending: z.boolean(),
});

export type CloudCopy = z.infer<typeof cloudCopySchema>;
