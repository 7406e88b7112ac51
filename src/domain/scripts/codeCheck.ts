import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { sortBy } from 'es-toolkit/array';
import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import { idSchema, timestampSchema } from '../records/fieldSchemas';

/** In descending precedence. `inactive` means that the page gave no reason. */
export const UNUSABLE_STATUSES = [
  'ceased',
  'cancelled',
  'dispensed',
  'expired',
  'inactive',
] as const;
export type UnusableStatus = (typeof UNUSABLE_STATUSES)[number];

/** The last eRx status of a code. It has no owner, so deleting its draft or script keeps it. */
export const codeCheckSchema = z.object({
  id: idSchema,
  /** A hash, so that no code remains once its medication or profile is deleted. */
  codeHash: z.string().regex(/^[0-9a-f]{64}$/),
  /**
   * `unstated`: the page described the script and gave no status. `unknown`: the page or its status
   * was not understood. `refused`: the response had an HTTP error status.
   */
  status: z.enum(['active', 'unstated', 'unknown', 'refused', ...UNUSABLE_STATUSES]),
  date: calendarDateSchema,
  /** Orders the checks that several devices made of one code. */
  checkedAt: timestampSchema,
});

export type CodeCheck = z.infer<typeof codeCheckSchema>;
export type CodeStatus = CodeCheck['status'];

export function isUnusableStatus(status: string | undefined): status is UnusableStatus {
  return UNUSABLE_STATUSES.some(unusableStatus => unusableStatus === status);
}

export function isConfirmedStatus(status: string | undefined): status is 'active' | 'unstated' {
  return status === 'active' || status === 'unstated';
}

export function hashCode(code: string): string {
  return bytesToHex(sha256(utf8ToBytes(code)));
}

/** Every medication reads the same array, so it is indexed once. */
const indexCache = new WeakMap<readonly CodeCheck[], Map<string, CodeCheck>>();

function indexByCodeHash(checks: readonly CodeCheck[]): Map<string, CodeCheck> {
  const index =
    indexCache.get(checks) ??
    new Map(sortBy(checks, ['checkedAt', 'id']).map(check => [check.codeHash, check]));
  indexCache.set(checks, index);
  return index;
}

/** Returns the latest check of `code`, which must be normalized. */
export function findCodeCheck(checks: readonly CodeCheck[], code: string | null): CodeCheck | null {
  return code && checks.length > 0 ? (indexByCodeHash(checks).get(hashCode(code)) ?? null) : null;
}
