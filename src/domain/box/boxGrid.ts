import { getFilledAmount } from './boxContents';
import { getLastDate, getWeekStartDate } from './boxCycle';
import { type BoxEntry, type BoxModel, getScheduledAmount } from './boxModel';
import { isCellFilled } from './filledCells';
import { isFillInProgress } from './fillSession';
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getEarlierDate,
  getLaterDate,
  toEpochDay,
} from '../calendar/calendarDate';
import { sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';
import { type Slot, SLOTS } from '../schedules/schedule';

/** A `planned` day belongs to the next fill. An `unused` day was skipped or precedes the box. */
type DayStatus = 'past' | 'unused' | 'planned' | 'filling' | 'filled';

export type CellItem = Pick<BoxEntry, 'medication' | 'removal'> & {
  amount: Quantity;
  scheduledAmount: Quantity;
  isExpired: boolean;
};

export type BoxCell = {
  date: CalendarDate;
  slot: Slot;
  status: DayStatus;
  /** What is in the cell, or on a planned day what will be. */
  items: CellItem[];
  quantity: Quantity;
  /** It does not match the doses, or holds tablets that expire before its date. */
  isDifferent: boolean;
};

export function getDayStatus(
  { today, contents, nextFill }: BoxModel,
  date: CalendarDate,
): DayStatus {
  if (date < today) {
    return 'past';
  }
  const session = contents.get(toEpochDay(date))?.fill.session;
  if (!session) {
    return date < nextFill.dueDate ? 'unused' : 'planned';
  }
  return session.kind === 'fill' && !session.isComplete ? 'filling' : 'filled';
}

function listCellItems(model: BoxModel, date: CalendarDate, slot: Slot): CellItem[] {
  const day = toEpochDay(date);
  return model.entries
    .map(entry => {
      const { medication, removal } = entry;
      const scheduledAmount = getScheduledAmount(entry, day, slot);
      const amount = model.contents.has(day)
        ? getFilledAmount(model.contents, medication.id, day, slot)
        : scheduledAmount;
      return {
        medication,
        removal,
        amount,
        scheduledAmount,
        isExpired: isCellFilled(entry.useByLimits.expiredCells, day, slot),
      };
    })
    .filter(item => item.amount > 0 || item.scheduledAmount > 0);
}

export function isDifferentItem({
  amount,
  scheduledAmount,
  isExpired,
}: Pick<CellItem, 'amount' | 'scheduledAmount' | 'isExpired'>): boolean {
  return isExpired || amount !== scheduledAmount;
}

export function getBoxCell(model: BoxModel, date: CalendarDate, slot: Slot): BoxCell {
  const status = getDayStatus(model, date);
  const items = status === 'past' || status === 'unused' ? [] : listCellItems(model, date, slot);
  return {
    date,
    slot,
    status,
    items,
    quantity: sumBy(items, item => item.amount),
    isDifferent: items.some(isDifferentItem),
  };
}

/** Returns the box's slots, plus any that was removed while a fill still has tablets in it. */
export function listGridSlots({ box, fills }: BoxModel): Slot[] {
  const amounts = fills.flatMap(({ items, session }) => [
    ...Object.values(items).map(item => item.amounts),
    ...session.confirmedSteps.map(step => step.previousAmounts),
  ]);
  return SLOTS.filter(
    slot => box.slots.includes(slot) || amounts.some(cellAmounts => slot in cellAmounts),
  );
}

/** Returns the start of each week from the first one still in use to the end of the next fill. */
export function listGridWeeks({ box, today, fills, nextFill }: BoxModel): CalendarDate[] {
  const cycles = [...fills, nextFill];
  const firstDate = cycles.map(cycle => cycle.startDate).reduce(getEarlierDate);
  const lastDate = cycles.map(getLastDate).reduce(getLaterDate);
  const startDates: CalendarDate[] = [];
  let startDate = getWeekStartDate(box, getLaterDate(firstDate, today));
  while (startDate <= lastDate) {
    startDates.push(startDate);
    startDate = addDays(startDate, DAYS_PER_WEEK);
  }
  return startDates;
}

/** Opens on a fill that starts tomorrow, unless a cell of today is marked. */
export function getInitialGridWeek(model: BoxModel): CalendarDate {
  const { box, today, fills, nextFill } = model;
  if (SLOTS.some(slot => getBoxCell(model, today, slot).isDifferent)) {
    return getWeekStartDate(box, today);
  }
  const cycle =
    fills.find(fill => fill.startDate === addDays(today, 1)) ??
    fills.find(isFillInProgress) ??
    fills[0] ??
    nextFill;
  return getWeekStartDate(box, getLaterDate(cycle.startDate, today));
}
