import { z } from 'zod';

import { idSchema, timestampSchema } from '../records/fieldSchemas';
import { codeSchema, linkSchema } from '../scripts/script';

/** A pasted or shared script that has not been saved to a medication yet. */
export const linkDraftSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  /** Otherwise `profileId` is only the profile that was active, and any other may match. */
  isProfileChosen: z.boolean().optional(),
  /** The medication from which the link was added. */
  medicationId: idSchema.optional(),
  link: linkSchema.nullable(),
  code: codeSchema.nullable(),
  createdAt: timestampSchema,
});

export type LinkDraft = z.infer<typeof linkDraftSchema>;

/** `link` is null for a bare token, and `code` for an eRx link that holds no token. */
export type ScriptLink = Pick<LinkDraft, 'link' | 'code'>;
export type DraftTarget = Pick<LinkDraft, 'profileId' | 'isProfileChosen' | 'medicationId'>;
export type LinkRequest = ScriptLink & DraftTarget;

export function isSameScript(left: ScriptLink, right: ScriptLink): boolean {
  return (
    (left.code !== null && left.code === right.code) ||
    (left.link !== null && left.link === right.link)
  );
}
