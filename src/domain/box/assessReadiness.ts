import { sumPackDoses } from './allocateCells';
import { type BoxEntry, type BoxModel, getPackAmount } from './boxModel';
import { createFillDraft } from './fillSession';
import { type FillStep, listPendingSteps } from './listFillSteps';
import { toEpochDay } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';
import { type Slot, SLOTS } from '../schedules/schedule';

/** The doses before the fill that come out of the packs: one tonight, today's, or several days'. */
type ReservedPeriod = 'tonight' | 'today' | 'beforeFill';

export type ReadinessItem = {
  entry: BoxEntry;
  requiredQuantity: Quantity;
  packQuantity: Quantity;
  /** `requiredQuantity` minus `packQuantity`, or 0. */
  shortfall: Quantity;
  /** The doses that must still come out of the packs before the cycle starts. */
  reservedQuantity: Quantity;
  reservedPeriod: ReservedPeriod;
  /** What the fill would leave out. Doses taken from the packs can make it exceed `shortfall`. */
  unsuppliedQuantity: Quantity;
  /** A use-by date, and not only the quantity, leaves cells empty. */
  isLimitedByExpiry: boolean;
  /** Null when the pack size is unknown. */
  packCount: number | null;
};

function assessReservedDoses(
  model: BoxModel,
  entry: BoxEntry,
): Pick<ReadinessItem, 'reservedQuantity' | 'reservedPeriod'> {
  const { day: today, slots: takenSlots } = entry.takenDoses;
  const startDay = toEpochDay(model.nextFill.startDate);
  const getTodayAmount = (slot: Slot) => getPackAmount(model, entry, today, slot);
  const slots = SLOTS.filter(
    slot => today < startDay && !takenSlots.includes(slot) && getTodayAmount(slot) > 0,
  );
  const laterQuantity = sumPackDoses(model, entry, today + 1, startDay);
  const isTonight = slots.length === 1 && (slots[0] === 'evening' || slots[0] === 'bedtime');
  const todayPeriod = isTonight ? 'tonight' : 'today';
  return {
    reservedQuantity: sumBy(slots, getTodayAmount) + laterQuantity,
    reservedPeriod: laterQuantity > 0 ? 'beforeFill' : todayPeriod,
  };
}

function assessStep(
  model: BoxModel,
  { entry, cells, shortCells, packQuantity }: FillStep,
): ReadinessItem {
  const requiredQuantity = sumBy(cells, cell =>
    cell.isTaken ? 0 : Math.max(0, cell.scheduledAmount - cell.previousAmount),
  );
  return {
    entry,
    requiredQuantity,
    packQuantity,
    shortfall: Math.max(0, requiredQuantity - packQuantity),
    ...assessReservedDoses(model, entry),
    unsuppliedQuantity: sumBy(shortCells, cell => cell.scheduledAmount - cell.amount),
    isLimitedByExpiry: shortCells.some(cell => cell.day >= entry.useByLimits.expiryRunOutDay),
    packCount: entry.unitsPerPack ? Math.ceil(requiredQuantity / entry.unitsPerPack) : null,
  };
}

export function isShort(item: ReadinessItem): boolean {
  return item.unsuppliedQuantity > 0;
}

/** Returns one item for each medication that the next fill needs. */
export function assessReadiness(model: BoxModel): ReadinessItem[] {
  return listPendingSteps(model, createFillDraft(model, model.nextFill, 'fill'))
    .map(step => assessStep(model, step))
    .filter(item => item.requiredQuantity > 0);
}
