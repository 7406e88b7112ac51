import { z } from 'zod';

import { idSchema } from '../records/fieldSchemas';

const URL_PATTERN = /^daysworth:\/\/([^/]+)(?:\/([^/]+))?\/?$/;

const deepLinkSchema = z.discriminatedUnion('target', [
  // `id` is a profile's. Without it the active profile stays.
  z.object({ target: z.enum(['home', 'box', 'visit-prep']), id: idSchema.optional() }),
  z.object({ target: z.literal('medication'), id: idSchema }),
  z.object({ target: z.literal('pharmacy-run'), id: z.undefined().optional() }),
]);

/** What a notification or system widget opens. The operating system stores it, so it holds only ids. */
export type DeepLink = z.infer<typeof deepLinkSchema>;

export function formatDeepLink({ target, id }: DeepLink): string {
  return id ? `daysworth://${target}/${id}` : `daysworth://${target}`;
}

/** Returns null for a `url` that names no screen. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, target, id] = URL_PATTERN.exec(url) ?? [];
  return deepLinkSchema.safeParse({ target, id }).data ?? null;
}
