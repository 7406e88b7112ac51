import { planTripSteps, type TripStep } from './planTripSteps';
import type { TripDates } from './trip';
import { findShortQuantity } from './tripShortage';
import { createTripWindow, type TripWindow } from './tripWindow';
import { listFilledCells } from '../box/filledCells';
import { type CalendarDate, fromEpochDay } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import { getSlotUsage, sumUsage } from '../schedules/doseTimeline';
import { addSupply, advanceStock } from '../stock/stockLevel';

export type TripItem = {
  summary: MedicationSummary;
  /** The doses and priming of the days away and the spare days. */
  packQuantity: Quantity;
  /** The part of `packQuantity` that is in the box's cells for those days. */
  boxedQuantity: Quantity;
  /** The containers that those doses come from, allowing for discards. Null for loose stock. */
  containerCount: number | null;
  /** What today's stock lacks to last until the spare days end. */
  shortQuantity: Quantity;
  /** When `packQuantity` must be in hand. */
  lastPickupDate: CalendarDate;
  steps: TripStep[];
};

function sumBoxedQuantity(
  { medication, records, stockEvents, usageModel }: MedicationSummary,
  { startDay, endDay }: TripWindow,
): Quantity {
  const cells = listFilledCells(records.fills, medication.id, stockEvents);
  // The surplus in a cell, after a dose was cut, does not supply another day.
  return sumBy(
    cells.filter(({ day }) => day >= startDay && day < endDay),
    ({ day, slot, amount }) => Math.min(amount, getSlotUsage(usageModel.timeline, day, slot)),
  );
}

function planTripItem(summary: MedicationSummary, tripWindow: TripWindow): TripItem {
  const {
    usageModel,
    balance: { level },
    medication: { usesPerUnit },
  } = summary;
  const { startDay, endDay, lastPickupDay } = tripWindow;
  const steps = planTripSteps(summary, tripWindow);
  const shortQuantity = steps.length > 0 ? findShortQuantity(summary, level, endDay) : 0;
  const startLevel = advanceStock(usageModel, addSupply(level, shortQuantity), startDay);
  const endLevel = advanceStock(usageModel, startLevel, endDay);
  return {
    summary,
    packQuantity: sumUsage(usageModel.timeline, startDay, endDay),
    boxedQuantity: Math.min(summary.boxedQuantity, sumBoxedQuantity(summary, tripWindow)),
    containerCount:
      usesPerUnit &&
      Math.ceil(startLevel.quantity / usesPerUnit) - Math.floor(endLevel.quantity / usesPerUnit),
    shortQuantity,
    lastPickupDate: fromEpochDay(lastPickupDay),
    steps,
  };
}

/**
 * Plans a trip that has not ended, assuming that nothing is collected while away. With an `id`,
 * `trip` replaces the saved trip that has it.
 */
export function planTrip(
  summaries: readonly MedicationSummary[],
  trip: TripDates & { id?: string },
): TripItem[] {
  return summaries.map(summary => {
    const otherTrips = summary.records.trips.filter(({ id }) => id !== trip.id);
    return planTripItem(summary, createTripWindow(trip, otherTrips, summary.balance.level.day));
  });
}
