import { z } from 'zod';

import { MAX_LEAD_DAYS, MAX_NAME_LENGTH, MIN_LEAD_DAYS } from '../limits';

export const HUES = ['violet', 'blue', 'teal', 'green', 'amber', 'orange', 'red', 'pink'] as const;
export type Hue = (typeof HUES)[number];

export const MAX_TIMESTAMP = Date.UTC(9999, 0);

/** Ids are stored unencrypted, so they never contain a name or a code. */
export const idSchema = z.string().regex(/^[a-zA-Z0-9:.-]{1,200}$/);
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const optionalNameSchema = z.string().max(MAX_NAME_LENGTH);
export const leadDaysSchema = z.int().min(MIN_LEAD_DAYS).max(MAX_LEAD_DAYS);
export const hueSchema = z.enum(HUES);
