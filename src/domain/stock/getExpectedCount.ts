import { sumBy } from '../collections';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import { getSlotUsage } from '../schedules/doseTimeline';
import type { Slot } from '../schedules/schedule';

/** Returns what the packs should hold if, of today's doses from them, exactly `takenSlots` are taken. */
export function getExpectedCount(
  summary: MedicationSummary,
  takenSlots: readonly Slot[],
): Quantity {
  const { packQuantity, takenPackQuantity, usageModel, balance } = summary;
  const takenQuantity = sumBy(takenSlots, slot =>
    getSlotUsage(usageModel.timeline, balance.level.day, slot),
  );
  return Math.max(0, packQuantity + takenPackQuantity - takenQuantity);
}
