import type { CollectBy } from '../box/summarizeBoxStock';
import { type CalendarDate, findEarliestDate, getLaterDate } from '../calendar/calendarDate';
import { type Forecast, type ForecastResult, getReorderDate } from '../forecast/forecastMedication';
import { getStockStatus, type StockStatus } from '../forecast/getStockStatus';
import { findTripReorder, type TripTask } from '../trip/tripTask';

export type ReorderDates = {
  forecast: Forecast;
  collectBy: CollectBy | null;
  stockStatus: StockStatus;
  /** The earliest of the reorder, collect-by and trip dates; today for an as-needed item that is low. */
  dueDate: CalendarDate | null;
};

/** Returns the dates that ask for a pickup, none of them before `earliestSupplyDate`. */
export function resolveReorderDates(
  result: ForecastResult,
  collectBy: CollectBy | null,
  tripTasks: readonly TripTask[],
  earliestSupplyDate: CalendarDate | null,
  today: CalendarDate,
): ReorderDates {
  const { forecast } = result;
  const stockStatus = getStockStatus(result, today);
  const dueDate = findEarliestDate([
    getReorderDate(forecast, today),
    collectBy?.date ?? null,
    result.shortFromDate,
    findTripReorder(tripTasks)?.date ?? null,
  ]);
  if (!dueDate || !earliestSupplyDate || earliestSupplyDate <= dueDate) {
    return { forecast, collectBy, stockStatus, dueDate };
  }

  const isSupplyAllowed = earliestSupplyDate <= today;
  const deferDate = (date: CalendarDate) => getLaterDate(date, earliestSupplyDate);
  return {
    forecast:
      'reorderDate' in forecast && forecast.reorderDate
        ? { ...forecast, reorderDate: deferDate(forecast.reorderDate) }
        : forecast,
    collectBy:
      collectBy && (isSupplyAllowed || earliestSupplyDate <= collectBy.fillDate)
        ? { ...collectBy, date: deferDate(collectBy.date) }
        : null,
    stockStatus: stockStatus === 'reorderDue' && !isSupplyAllowed ? 'sufficient' : stockStatus,
    dueDate: earliestSupplyDate,
  };
}
