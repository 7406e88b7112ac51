import type { ForecastResult } from './forecastMedication';
import type { Quantity } from '../quantity/quantity';
import { advanceStock } from '../stock/stockLevel';

const MAX_INTERVAL_COUNT = 120;

export type StockSample = { dayOffset: number; quantity: Quantity };

export function sampleStock(
  { usageModel, balance: { level } }: ForecastResult,
  dayOffset: number,
): StockSample {
  return { dayOffset, quantity: advanceStock(usageModel, level, level.day + dayOffset).quantity };
}

/** Returns the stock from today to `dayCount` days ahead: daily, or evenly spaced over a long span. */
export function sampleStockCurve(result: ForecastResult, dayCount: number): StockSample[] {
  const intervalCount = Math.min(dayCount, MAX_INTERVAL_COUNT);
  const today = result.balance.level.day;
  let { level } = result.balance;
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const dayOffset = Math.round((index * dayCount) / intervalCount);
    level = advanceStock(result.usageModel, level, today + dayOffset);
    return { dayOffset, quantity: level.quantity };
  });
}
