import {
  addDays,
  type CalendarDate,
  fromEpochDay,
  getEarlierDate,
  getLaterDate,
  toEpochDay,
} from '../calendar/calendarDate';
import { findLowerBound } from '../collections';
import { getSupplyQuantity } from '../medications/getSupplyQuantity';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { ONE_UNIT, type Quantity } from '../quantity/quantity';
import { sumUsage } from '../schedules/doseTimeline';
import { isAsNeeded } from '../schedules/regimen';
import { countSupplies } from '../scripts/script';
import { listCollectableScripts } from '../scripts/scriptQueries';
import { addSupply, advanceStock, findRunOutDay, sumDemand } from '../stock/stockLevel';

/** Both dates are days away. `startDate` is not before today. */
export type TripDates = { startDate: CalendarDate; endDate: CalendarDate };

export type TripShortage = {
  /** The extra stock needed to last through the trip. */
  quantity: Quantity;
  /** Null when the quantity per supply is unknown. */
  supplyCount: number | null;
  collectByDate: CalendarDate;
  isNewScriptNeeded: boolean;
};

export type TripItem = {
  summary: MedicationSummary;
  /** The doses and priming of the days away. */
  packQuantity: Quantity;
  /** The containers that those doses come from, allowing for discards. Null for loose stock. */
  containerCount: number | null;
  shortage: TripShortage | null;
};

/** Returns the least extra stock, in whole containers if there are any, that lasts until `endDay`. */
function findShortQuantity(
  { medication, usageModel, balance: { level } }: MedicationSummary,
  endDay: number,
): Quantity {
  const step = medication.usesPerUnit ?? 1;
  // Discards waste at most one container a day.
  const maxStepCount = Math.ceil(sumDemand(usageModel, level, endDay) / step) + endDay - level.day;
  const isEnough = (stepCount: number) =>
    findRunOutDay(usageModel, addSupply(level, stepCount * step), endDay) === null;
  return findLowerBound(0, maxStepCount, isEnough) * step;
}

/** An as-needed medication that is out of stock, or expires by `endDate`, is short by one supply. */
function getReplacementQuantity(summary: MedicationSummary, endDate: CalendarDate): Quantity {
  const { regimen, runOutDate, totalQuantity } = summary;
  return isAsNeeded(regimen) && runOutDate !== null && runOutDate <= endDate
    ? (getSupplyQuantity(summary) ?? Math.max(totalQuantity, ONE_UNIT))
    : 0;
}

function planShortage(
  summary: MedicationSummary,
  quantity: Quantity,
  startDate: CalendarDate,
): TripShortage {
  const { medication } = summary;
  const today = fromEpochDay(summary.balance.level.day);
  const supplyQuantity = getSupplyQuantity(summary);
  const scripts = medication.isPrescription ? listCollectableScripts(summary.scripts) : [];

  let collectByDate = getEarlierDate(addDays(startDate, -1), summary.dueDate ?? startDate);
  let missingQuantity = quantity;
  let supplyCount = 0;
  for (const script of scripts) {
    if (missingQuantity > 0) {
      const scriptQuantity = script.quantity ?? supplyQuantity ?? missingQuantity;
      const scriptSupplyCount = Math.min(
        countSupplies(script),
        Math.ceil(missingQuantity / scriptQuantity),
      );
      supplyCount += scriptSupplyCount;
      missingQuantity = Math.max(0, missingQuantity - scriptSupplyCount * scriptQuantity);
      collectByDate = getEarlierDate(collectByDate, script.expiryDate);
    }
  }

  return {
    quantity,
    supplyCount: supplyQuantity && supplyCount + Math.ceil(missingQuantity / supplyQuantity),
    collectByDate: getLaterDate(collectByDate, today),
    isNewScriptNeeded: medication.isPrescription && missingQuantity > 0,
  };
}

function planTripItem(summary: MedicationSummary, { startDate, endDate }: TripDates): TripItem {
  const { usageModel } = summary;
  const { usesPerUnit } = summary.medication;
  const startDay = toEpochDay(startDate);
  const endDay = toEpochDay(endDate) + 1;
  const packQuantity = sumUsage(usageModel.timeline, startDay, endDay);
  const shortQuantity =
    packQuantity > 0 || summary.missedDose
      ? findShortQuantity(summary, endDay)
      : getReplacementQuantity(summary, endDate);

  const departureLevel = advanceStock(
    usageModel,
    addSupply(summary.balance.level, shortQuantity),
    startDay,
  );
  const returnLevel = advanceStock(usageModel, departureLevel, endDay);
  return {
    summary,
    packQuantity,
    containerCount:
      usesPerUnit &&
      Math.ceil(departureLevel.quantity / usesPerUnit) -
        Math.floor(returnLevel.quantity / usesPerUnit),
    shortage: shortQuantity > 0 ? planShortage(summary, shortQuantity, startDate) : null,
  };
}

/** Assumes that nothing is collected while away. */
export function planTrip(summaries: readonly MedicationSummary[], dates: TripDates): TripItem[] {
  return summaries.map(summary => planTripItem(summary, dates));
}
