import { isCellFilled, listFilledCells } from '../box/filledCells';
import { type CalendarDate, toEpochDay } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import { isActiveMedication } from '../medications/medication';
import { type MedicationSummary, summarizeMedication } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import { getDoseAmount, getSlotUsage } from '../schedules/doseTimeline';
import { type Slot, SLOTS } from '../schedules/schedule';

/** Returns the slots whose dose on `date` comes from the packs, because the box does not hold it. */
export function listPackSlots(summary: MedicationSummary, date: CalendarDate): Slot[] {
  const { medication, records, leadDays } = summary;
  // A count restores an archived medication, whose doses then resume.
  const { timeline } = isActiveMedication(medication)
    ? summary.usageModel
    : summarizeMedication(
        { ...records, medication: { ...medication, archivedDate: null } },
        date,
        leadDays,
      ).usageModel;
  const day = toEpochDay(date);
  const cells = listFilledCells(records.fills, medication.id, summary.stockEvents);
  return SLOTS.filter(
    slot => getDoseAmount(timeline, day, slot) > 0 && !isCellFilled(cells, day, slot),
  );
}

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
