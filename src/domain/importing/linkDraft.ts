import { z } from 'zod';

import { idSchema, timestampSchema } from '../records/fieldSchemas';
import { codeSchema, linkSchema } from '../scripts/script';

/** A pasted or shared script that has not been saved to a card yet. */
export const linkDraftSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  link: linkSchema.nullable(),
  code: codeSchema.nullable(),
  createdAt: timestampSchema,
});

export type LinkDraft = z.infer<typeof linkDraftSchema>;
