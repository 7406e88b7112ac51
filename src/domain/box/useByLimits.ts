import type { FilledCell } from './filledCells';
import { type CalendarDate, type EpochDay, toEpochDay } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { listUseByDates } from '../stock/stockBatch';
import { hasUseByDate } from '../stock/stockEvent';
import { advanceStock } from '../stock/stockLevel';

/** How use-by dates limit one medication's cells. */
export type UseByLimits = {
  /** The earliest in the stock. */
  useByDate: CalendarDate | null;
  /** The first day that the stock cannot supply because some of it expires, or Infinity. */
  expiryRunOutDay: EpochDay;
  /** The cells whose tablets pass their use-by date before the cell's day. */
  expiredCells: readonly FilledCell[];
};

export const NO_USE_BY_LIMITS: UseByLimits = {
  useByDate: null,
  expiryRunOutDay: Infinity,
  expiredCells: [],
};

function findExpiryRunOutDay({ usageModel, balance, runOutDate }: MedicationSummary): EpochDay {
  if (!runOutDate) {
    return Infinity;
  }
  const runOutDay = toEpochDay(runOutDate);
  const { expiredQuantity } = advanceStock(usageModel, balance.level, runOutDay);
  return expiredQuantity > balance.level.expiredQuantity ? runOutDay : Infinity;
}

export function findUseByLimits(summary: MedicationSummary): UseByLimits {
  if (!hasUseByDate(summary.stockEvents)) {
    return NO_USE_BY_LIMITS;
  }
  return {
    useByDate: listUseByDates(summary.balance.level.batches)[0]?.useByDate ?? null,
    expiryRunOutDay: findExpiryRunOutDay(summary),
    expiredCells: summary.expiredCells,
  };
}
