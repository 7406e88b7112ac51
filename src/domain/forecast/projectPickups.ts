import { FORECAST_HORIZON_DAYS, type ForecastResult } from './forecastMedication';
import { type CalendarDate, fromEpochDay, toEpochDay } from '../calendar/calendarDate';
import { countSupplies, type ResolvedScript } from '../scripts/script';
import { listCollectableScripts } from '../scripts/scriptQueries';
import { advanceStock, changeStock, findRunOutDay } from '../stock/stockLevel';

export type ProjectedPickup = {
  date: CalendarDate;
  scriptId: string;
  /** The run-out once this supply is collected. Null if the stock then never runs out. */
  runOutDate: CalendarDate | null;
};

/**
 * Collects each remaining supply on its reorder date, or today if that has passed, provided that
 * its script has not expired by then. A script without a quantity projects nothing.
 */
export function projectPickups(
  { usageModel, balance, leadDays }: ForecastResult,
  scripts: readonly ResolvedScript[],
): ProjectedPickup[] {
  const horizonDay = balance.level.day + FORECAST_HORIZON_DAYS;
  const pickups: ProjectedPickup[] = [];
  let { level } = balance;
  let runOutDay = findRunOutDay(usageModel, level, horizonDay);

  for (const script of listCollectableScripts(scripts)) {
    const expiryDay = toEpochDay(script.expiryDate);
    for (let index = 0; index < countSupplies(script) && runOutDay !== null; index++) {
      const pickupDay = Math.max(level.day, runOutDay - leadDays);
      if (script.quantity === null || pickupDay > expiryDay) {
        break;
      }
      level = changeStock(usageModel, advanceStock(usageModel, level, pickupDay), script.quantity);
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
