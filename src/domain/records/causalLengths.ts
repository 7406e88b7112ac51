import { z } from 'zod';

import { idSchema } from './fieldSchemas';
import { getOwnValue } from '../collections';

export const causalLengthsSchema = z.record(idSchema, z.int().min(1));

/**
 * One counter for each device that has created a record. The creation makes it odd, and a deletion
 * that has seen that creation makes it even. An edit leaves it unchanged.
 *
 * The record exists while any counter is odd. Regardless of timestamps, a deletion therefore wins
 * over a concurrent edit, and loses to a creation that it has not seen.
 */
export type CausalLengths = z.infer<typeof causalLengthsSchema>;

function getLength(lengths: CausalLengths, deviceId: string): number {
  return getOwnValue(lengths, deviceId) ?? 0;
}

export function hasLiveCreation(lengths: CausalLengths): boolean {
  return Object.values(lengths).some(length => length % 2 === 1);
}

/** Returns `lengths` unchanged if the record already exists. */
export function markCreated(lengths: CausalLengths, deviceId: string): CausalLengths {
  return hasLiveCreation(lengths)
    ? lengths
    : { ...lengths, [deviceId]: getLength(lengths, deviceId) + 1 };
}

export function markDeleted(lengths: CausalLengths): CausalLengths {
  return Object.fromEntries(
    Object.entries(lengths).map(([deviceId, length]) => [deviceId, length + (length % 2)]),
  );
}

/** Returns true if `lengths` has seen every creation and deletion that `other` has. */
export function includesCausalLengths(lengths: CausalLengths, other: CausalLengths): boolean {
  return Object.entries(other).every(
    ([deviceId, length]) => length <= getLength(lengths, deviceId),
  );
}

export function mergeCausalLengths(left: CausalLengths, right: CausalLengths): CausalLengths {
  const mergedLengths = { ...left };
  for (const [deviceId, length] of Object.entries(right)) {
    mergedLengths[deviceId] = Math.max(length, getLength(left, deviceId));
  }
  return mergedLengths;
}
