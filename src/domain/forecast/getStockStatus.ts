import { type ForecastResult, getReorderDate, getRunOutDate } from './forecastMedication';
import type { CalendarDate } from '../calendar/calendarDate';

/** The state of a medication's stock today, most urgent first. */
export type StockStatus =
  /** A non-daily dose was due before today, and the stock still cannot supply it. */
  | 'doseOverdue'
  /** Today's cells and the packs cannot supply today's doses, although the box holds tablets. */
  | 'shortInBox'
  /** Daily doses have gone unsupplied since the run-out date. */
  | 'ranOut'
  /** No dose has been missed yet, but nothing is left and a reorder is due. */
  | 'outOfStock'
  | 'shortToday'
  /** An as-needed medication is at or below its low-stock level. */
  | 'low'
  | 'reorderDue'
  | 'sufficient';

export function getStockStatus(
  { forecast, balance, missedDose, shortFromDate }: ForecastResult,
  today: CalendarDate,
): StockStatus {
  if (shortFromDate) {
    return 'shortInBox';
  }
  const reorderDate = getReorderDate(forecast, today);
  const runOutDate = getRunOutDate(forecast);
  if (reorderDate === null || reorderDate > today) {
    return 'sufficient';
  }
  if (runOutDate !== null && runOutDate < today) {
    return missedDose ? 'doseOverdue' : 'ranOut';
  }
  if (balance.level.quantity === 0) {
    return 'outOfStock';
  }
  if (runOutDate === today && !missedDose) {
    return 'shortToday';
  }
  return forecast.kind === 'asNeeded' && forecast.isLow ? 'low' : 'reorderDue';
}
