import { FORECAST_HORIZON_DAYS, type ForecastResult } from './forecastMedication';
import { type CalendarDate, fromEpochDay, toEpochDay } from '../calendar/calendarDate';
import type { Quantity } from '../quantity/quantity';
import { countSupplies, type ResolvedScript } from '../scripts/script';
import { listCollectableScripts } from '../scripts/scriptQueries';
import { getEarliestSupplyDay } from '../scripts/supplyInterval';
import type { Pickup } from '../stock/stockEvent';
import { addSupply, advanceStock, findRunOutDay } from '../stock/stockLevel';

export type ProjectedPickup = {
  date: CalendarDate;
  scriptId: string;
  /** The run-out once this supply is collected. Null if the stock then never runs out. */
  runOutDate: CalendarDate | null;
};

/**
 * Collects each remaining supply on its reorder date, or as soon after it as the days between
 * supplies allow, unless its script has expired by then. A script without a quantity supplies `packSize`.
 */
export function projectPickups(
  { usageModel, balance, leadDays, forecast }: ForecastResult,
  scripts: readonly ResolvedScript[],
  packSize: Quantity | null,
  lastPickup: Pickup | null,
): ProjectedPickup[] {
  const horizonDay = balance.level.day + FORECAST_HORIZON_DAYS;
  const pickups: ProjectedPickup[] = [];
  let { level } = balance;
  let previousSupplyDay = lastPickup ? toEpochDay(lastPickup.date) : -Infinity;
  let runOutDay = forecast.kind === 'runsOut' ? level.day + forecast.daysLeft : null;

  for (const script of listCollectableScripts(scripts)) {
    const expiryDay = toEpochDay(script.expiryDate);
    const quantity = script.quantity ?? packSize;
    for (let index = 0; index < countSupplies(script) && runOutDay !== null; index++) {
      const earliestDay = getEarliestSupplyDay(script, index, previousSupplyDay);
      const pickupDay = Math.max(level.day, runOutDay - leadDays, earliestDay);
      if (quantity === null || pickupDay > expiryDay) {
        break;
      }
      previousSupplyDay = pickupDay;
      level = addSupply(advanceStock(usageModel, level, pickupDay), quantity);
      runOutDay = findRunOutDay(usageModel, level, horizonDay);
      pickups.push({
        date: fromEpochDay(pickupDay),
        scriptId: script.id,
        runOutDate: runOutDay === null ? null : fromEpochDay(runOutDay),
      });
    }
  }
  return pickups;
}
