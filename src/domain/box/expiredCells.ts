import { sortBy, uniq } from 'es-toolkit/array';

import type { Fill } from './box';
import { findFillItem } from './boxContents';
import { type FilledCell, listFilledCells, listRemainingCells, sumCells } from './filledCells';
import { fromEpochDay } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import {
  type ForecastInput,
  forecastMedication,
  type ForecastResult,
} from '../forecast/forecastMedication';
import type { Quantity } from '../quantity/quantity';
import { SLOTS } from '../schedules/schedule';
import { listCountedSlots, type StockBalance } from '../stock/deriveStock';
import { listUseByDates, removeQuantity, toUseByDay } from '../stock/stockBatch';
import { hasUseByDate, type StockEvent } from '../stock/stockEvent';

/** Gives each of `cells`, in order, the earliest stock that is usable on its day, and returns those left without. */
function listUnmatchedCells({ level }: StockBalance, cells: readonly FilledCell[]): FilledCell[] {
  const unmatchedCells: FilledCell[] = [];
  let { batches } = level;
  let hasExpiredStock = level.expiredQuantity > 0;
  for (const cell of cells) {
    const usableBatches = batches.filter(batch => batch.useByDay >= cell.day);
    hasExpiredStock ||= usableBatches.length < batches.length;
    if (hasExpiredStock && sumBy(usableBatches, batch => batch.quantity) < cell.amount) {
      unmatchedCells.push(cell);
    }
    batches = removeQuantity(usableBatches, cell.amount);
  }
  return unmatchedCells;
}

/** True for a supply, and for a recount that follows a use-by date or left cells out: none describes the tablets in the box. */
function isRestock(event: StockEvent, datedEvents: readonly StockEvent[]): boolean {
  const hasPassed = (other: StockEvent) =>
    other !== event && other.kind !== 'adjust' && (other.useByDate ?? event.date) < event.date;
  return event.kind === 'recount'
    ? Boolean(event.expiredQuantity) || datedEvents.some(hasPassed)
    : event.kind !== 'adjust';
}

/** Returns, for each fill with one of `cells`, when the first restock after it was recorded. */
function listRestockTimestamps(
  { medication, stockEvents }: ForecastInput,
  fills: readonly Fill[],
  cells: readonly FilledCell[],
): number[] {
  // Only the earliest use-by date matters, or the next if the earliest is the recount's own.
  const earliestDatedEvents = sortBy(
    stockEvents.flatMap(event => (event.kind !== 'adjust' && event.useByDate ? event : [])),
    ['useByDate'],
  ).slice(0, 2);
  const restockTimestamps = stockEvents
    .filter(event => isRestock(event, earliestDatedEvents))
    .map(event => event.recordedAt);
  const timestamps = fills
    .filter(fill => cells.some(cell => cell.fillId === fill.id))
    .flatMap(fill => findFillItem(fill, medication.id) ?? [])
    .map(item => Math.min(...restockTimestamps.filter(timestamp => timestamp > item.recordedAt)))
    .filter(Number.isFinite);
  return uniq(timestamps).sort((left, right) => left - right);
}

/** Derives today's balance from only the stock events and fills that were recorded before `timestamp`. */
function deriveStockBefore(
  input: ForecastInput,
  allFills: readonly Fill[],
  { balance, leadDays }: ForecastResult,
  timestamp: number,
) {
  const { id } = input.medication;
  const stockEvents = input.stockEvents.filter(event => event.recordedAt < timestamp);
  const fills = allFills.filter(fill => (findFillItem(fill, id)?.recordedAt ?? 0) < timestamp);
  const earlierInput = { ...input, stockEvents, cells: listFilledCells(fills, id, stockEvents) };
  const today = fromEpochDay(balance.level.day);
  return { fills, balance: forecastMedication(earlierInput, today, leadDays).balance };
}

/**
 * Returns the cells whose tablets pass their use-by date before the cell's day. A restock changes no
 * cell that is already filled, so each fill is also matched with the stock before it.
 */
export function listExpiredCells(
  input: ForecastInput,
  fills: readonly Fill[],
  result: ForecastResult,
): FilledCell[] {
  if (!input.cells?.length || !hasUseByDate(input.stockEvents)) {
    return [];
  }
  const { balance } = result;
  const cells = sortBy(
    listRemainingCells(input.cells, balance.level.day, listCountedSlots(balance)),
    ['day', cell => SLOTS.indexOf(cell.slot)],
  );
  const earlierStocks = listRestockTimestamps(input, fills, cells).map(timestamp =>
    deriveStockBefore(input, fills, result, timestamp),
  );
  const expiredCells: FilledCell[] = [];
  for (const stock of [...earlierStocks, { fills, balance }]) {
    const fillIds = new Set(stock.fills.map(fill => fill.id));
    const candidates = cells.filter(
      cell => fillIds.has(cell.fillId) && !expiredCells.includes(cell),
    );
    expiredCells.push(...listUnmatchedCells(stock.balance, candidates));
  }
  return expiredCells;
}

/** Sums the `expiredCells` whose tablets are no longer stock: no use-by date in `balance` explains them. */
export function sumOutdatedCells(
  expiredCells: readonly FilledCell[],
  balance: StockBalance,
): Quantity {
  if (expiredCells.length === 0) {
    return 0;
  }
  const useByDay = toUseByDay(listUseByDates(balance.level.batches)[0]?.useByDate ?? null);
  return sumCells(expiredCells.filter(cell => cell.day <= useByDay));
}
