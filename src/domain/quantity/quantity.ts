import { z } from 'zod';

import { MAX_UNITS } from '../limits';

/** An integer count of thousandths of the dose unit. Floats would make 33 ÷ 1.1 round down to 29. */
export type Quantity = number;

export const ONE_UNIT: Quantity = 1000;
export const MAX_QUANTITY: Quantity = MAX_UNITS * ONE_UNIT;

export const quantitySchema = z.int().min(0).max(MAX_QUANTITY);
export const positiveQuantitySchema = quantitySchema.min(1);

export function toQuantity(units: number): Quantity {
  return Math.round(units * ONE_UNIT);
}

export function toUnits(quantity: Quantity): number {
  return quantity / ONE_UNIT;
}
