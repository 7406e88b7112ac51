import { sortBy, uniq } from 'es-toolkit/array';

import { findFillItem } from './boxContents';
import { type FilledCell, listFilledCells, listRemainingCells, sumCells } from './filledCells';
import {
  type CalendarDate,
  type EpochDay,
  fromEpochDay,
  toEpochDay,
} from '../calendar/calendarDate';
import { sumBy } from '../collections';
import { type MedicationSummary, summarizeMedication } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import { type Slot, SLOTS } from '../schedules/schedule';
import { listCountedSlots } from '../stock/deriveStock';
import { listUseByDates, removeQuantity, toUseByDay } from '../stock/stockBatch';
import type { StockEvent } from '../stock/stockEvent';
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

export function isExpiredCell({ expiredCells }: UseByLimits, day: EpochDay, slot: Slot): boolean {
  return expiredCells.some(cell => cell.day === day && cell.slot === slot);
}

/** Gives each of `cells`, in order, the earliest stock that is usable on its day, and returns those left without. */
function listUnmatchedCells(
  { balance: { level } }: MedicationSummary,
  cells: readonly FilledCell[],
): FilledCell[] {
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

/** True for a supply, and for a recount that follows a use-by date: neither describes the tablets in the box. */
function isRestock(event: StockEvent, stockEvents: readonly StockEvent[]): boolean {
  const hasPassed = (other: StockEvent) =>
    other !== event && other.kind !== 'adjust' && (other.useByDate ?? event.date) < event.date;
  return event.kind === 'recount' ? stockEvents.some(hasPassed) : event.kind !== 'adjust';
}

/** Returns, for each fill with one of `cells`, when the first restock after it was recorded. */
function listRestockTimestamps(
  { medication, records, stockEvents }: MedicationSummary,
  cells: readonly FilledCell[],
): number[] {
  const restockTimestamps = stockEvents
    .filter(event => isRestock(event, stockEvents))
    .map(event => event.recordedAt);
  const timestamps = records.fills
    .filter(fill => cells.some(cell => cell.fillId === fill.id))
    .flatMap(fill => findFillItem(fill, medication.id) ?? [])
    .map(item => Math.min(...restockTimestamps.filter(timestamp => timestamp > item.recordedAt)))
    .filter(Number.isFinite);
  return uniq(timestamps).sort((left, right) => left - right);
}

/** Summarizes today with only the stock events and fills that were recorded before `timestamp`. */
function summarizeBefore(summary: MedicationSummary, timestamp: number): MedicationSummary {
  const { medication, records, balance, leadDays } = summary;
  const stockEvents = records.stockEvents.filter(event => event.recordedAt < timestamp);
  const fills = records.fills.filter(
    fill => (findFillItem(fill, medication.id)?.recordedAt ?? 0) < timestamp,
  );
  const today = fromEpochDay(balance.level.day);
  return summarizeMedication({ ...records, stockEvents, fills }, today, leadDays);
}

/** A restock changes no cell that is already filled, so each fill is also matched with the stock before it. */
function listExpiredCells(summary: MedicationSummary): FilledCell[] {
  const { medication, records, stockEvents, balance } = summary;
  const filledCells = listFilledCells(records.fills, medication.id, stockEvents);
  const cells = sortBy(
    listRemainingCells(filledCells, balance.level.day, listCountedSlots(balance)),
    ['day', cell => SLOTS.indexOf(cell.slot)],
  );
  const earlierSummaries = listRestockTimestamps(summary, cells).map(timestamp =>
    summarizeBefore(summary, timestamp),
  );
  const expiredCells: FilledCell[] = [];
  for (const stock of [...earlierSummaries, summary]) {
    const fillIds = new Set(stock.records.fills.map(fill => fill.id));
    const candidates = cells.filter(
      cell => fillIds.has(cell.fillId) && !expiredCells.includes(cell),
    );
    expiredCells.push(...listUnmatchedCells(stock, candidates));
  }
  return expiredCells;
}

function findExpiryRunOutDay({ usageModel, balance, runOutDate }: MedicationSummary): EpochDay {
  if (!runOutDate) {
    return Infinity;
  }
  const runOutDay = toEpochDay(runOutDate);
  const { expiredQuantity } = advanceStock(usageModel, balance.level, runOutDay);
  return expiredQuantity > balance.level.expiredQuantity ? runOutDay : Infinity;
}

export function findUseByLimits(summary: MedicationSummary): UseByLimits {
  if (summary.stockEvents.every(event => event.kind === 'adjust' || event.useByDate === null)) {
    return NO_USE_BY_LIMITS;
  }
  return {
    useByDate: listUseByDates(summary.balance.level.batches)[0]?.useByDate ?? null,
    expiryRunOutDay: findExpiryRunOutDay(summary),
    expiredCells: listExpiredCells(summary),
  };
}

/** Sums the cells whose tablets have already expired: no use-by date of the present stock explains them. */
export function sumOutdatedCells(summary: MedicationSummary): Quantity {
  const { useByDate, expiredCells } = findUseByLimits(summary);
  return sumCells(expiredCells.filter(cell => cell.day <= toUseByDay(useByDate)));
}
