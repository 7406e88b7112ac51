import { z } from 'zod';

import { idSchema } from '../records/fieldSchemas';

const MAX_SUPPLY_NUMBER = 10_000;

/** One of the supplies that a prescription allows. Its script and its pickup both name it. */
export const supplySchema = z.object({
  prescriptionId: idSchema,
  /**
   * Falls by one from each supply to the next. It starts at the count of supplies left, so devices
   * that first save different repeats number them equally. Correcting the repeats does not change it.
   */
  supplyNumber: z.int().min(-MAX_SUPPLY_NUMBER).max(MAX_SUPPLY_NUMBER),
});

export type Supply = z.infer<typeof supplySchema>;

export function getSupplyId({ prescriptionId, supplyNumber }: Supply): string {
  return `${prescriptionId}:${supplyNumber}`;
}

/** Returns the supply that follows a pickup of `supplyCount` supplies, starting with `supply`. */
export function getNextSupply(supply: Supply, supplyCount: number): Supply {
  return { prescriptionId: supply.prescriptionId, supplyNumber: supply.supplyNumber - supplyCount };
}

/** Counts the supplies from `start` up to, but excluding, `end`. It is 0 across prescriptions. */
export function countSuppliesUntil(start: Supply, end: Supply): number {
  return start.prescriptionId === end.prescriptionId ? start.supplyNumber - end.supplyNumber : 0;
}
