import { z } from 'zod';

import { hueSchema, idSchema, nameSchema, timestampSchema } from '../records/fieldSchemas';

/** A constant, so that two fresh installs share one primary profile when they sync. */
export const PRIMARY_PROFILE_ID = 'primary';

export const profileSchema = z.object({
  id: idSchema,
  name: nameSchema,
  hue: hueSchema,
  createdAt: timestampSchema,
});

export type Profile = z.infer<typeof profileSchema>;
