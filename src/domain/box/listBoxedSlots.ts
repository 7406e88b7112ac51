import type { Box } from './box';
import type { Medication } from '../medications/medication';
import type { Slot } from '../schedules/schedule';

/** Returns the slots whose doses of `medication` belong in `box`. */
export function listBoxedSlots(box: Pick<Box, 'slots'>, medication: Medication): readonly Slot[] {
  return medication.form === 'tablet' && !medication.isExcludedFromBox ? box.slots : [];
}
