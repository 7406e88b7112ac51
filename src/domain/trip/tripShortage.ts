import type { EpochDay } from '../calendar/calendarDate';
import { findLowerBound } from '../collections';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { ONE_UNIT, type Quantity } from '../quantity/quantity';
import { isAsNeeded } from '../schedules/regimen';
import {
  addSupply,
  findExpiryDay,
  findRunOutDay,
  type StockLevel,
  sumDemand,
} from '../stock/stockLevel';

/** The part of a `MedicationSummary` that a trip is planned from. */
export type SupplyState = Pick<
  MedicationSummary,
  | 'medication'
  | 'regimen'
  | 'usageModel'
  | 'balance'
  | 'forecast'
  | 'leadDays'
  | 'collectBy'
  | 'scripts'
  | 'currentScript'
  | 'openOwings'
  | 'lastPickup'
>;

/**
 * Returns the first day before `endDay` on which `level` cannot supply a dose, or on which an
 * as-needed medication is at or below its low-stock level.
 */
export function findShortDay(
  { medication, regimen, usageModel, forecast }: SupplyState,
  level: StockLevel,
  endDay: EpochDay,
): EpochDay | null {
  const runOutDay = findRunOutDay(usageModel, level, endDay);
  if (runOutDay !== null || !isAsNeeded(regimen) || forecast.kind === 'coversCourse') {
    return runOutDay;
  }
  const lowStockLevel = medication.lowStockLevel ?? 0;
  return level.quantity <= lowStockLevel
    ? level.day
    : findExpiryDay(usageModel, level, lowStockLevel, endDay);
}

/** Returns the least extra stock that lasts until `endDay`: whole containers, or whole units of loose stock. */
export function findShortQuantity(
  state: SupplyState,
  level: StockLevel,
  endDay: EpochDay,
): Quantity {
  const { usesPerUnit, lowStockLevel } = state.medication;
  const step = usesPerUnit ?? ONE_UNIT;
  const demand = sumDemand(state.usageModel, level, endDay) + (lowStockLevel ?? 0);
  // Discards waste at most one container a day.
  const maxStepCount = Math.ceil(demand / step) + endDay - level.day;
  const isEnough = (stepCount: number) =>
    findShortDay(state, addSupply(level, stepCount * step), endDay) === null;
  return findLowerBound(0, maxStepCount, isEnough) * step;
}
