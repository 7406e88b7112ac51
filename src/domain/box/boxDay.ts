import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import { quantitySchema } from '../quantity/quantity';
import { idSchema } from '../records/fieldSchemas';
import { slotSchema } from '../schedules/schedule';

/**
 * A date on which the box made one medication's usage differ from its schedule. A fill holds only
 * its latest cells, so the stock replay needs this once they have changed.
 */
export const boxDaySchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  date: calendarDateSchema,
  /** What the cells of later dates held while the doses of `date` were short. */
  heldQuantity: quantitySchema,
  /** The doses that were taken as their cell held them, instead of as scheduled. */
  takenAmounts: z.partialRecord(slotSchema, quantitySchema),
});

export type BoxDay = z.infer<typeof boxDaySchema>;
