import type { Fill } from './box';
import { getFilledAmount } from './boxContents';
import { getLastDate, listDays, listRemainingDays } from './boxCycle';
import type { BoxModel } from './boxModel';
import { listPendingSteps } from './listFillSteps';
import {
  type CalendarDate,
  type EpochDay,
  fromEpochDay,
  toEpochDay,
} from '../calendar/calendarDate';
import { type Slot, SLOTS } from '../schedules/schedule';

/** The state of the physical box that the instructions of a session assume. */
type Preparation = {
  /** The last date before the cycle whose tablets are still in the box, when the fill is early. */
  lastOccupiedDate: CalendarDate | null;
  /** Some cells of the cycle already hold tablets. */
  isPartlyFilled: boolean;
  /** A later cycle is already filled, so the same compartments may now hold its tablets. */
  hasLaterFill: boolean;
  /** The slots of today that the session would change, whose doses may be taken already. */
  todaySlots: Slot[];
};

function hasTablets({ contents, entries }: BoxModel, day: EpochDay): boolean {
  return entries.some(({ medication }) =>
    SLOTS.some(slot => getFilledAmount(contents, medication.id, day, slot) > 0),
  );
}

export function assessPreparation(model: BoxModel, fill: Fill): Preparation {
  const today = toEpochDay(model.today);
  const occupiedDates = listDays(today, toEpochDay(fill.startDate))
    .filter(day => hasTablets(model, day))
    .map(fromEpochDay);
  const todayCells = listPendingSteps(model, fill)
    .flatMap(step => step.changedCells)
    .filter(cell => cell.day === today);
  return {
    lastOccupiedDate: occupiedDates.at(-1) ?? null,
    isPartlyFilled: listRemainingDays(fill, model.today).some(day => hasTablets(model, day)),
    hasLaterFill: model.fills.some(({ startDate }) => startDate > getLastDate(fill)),
    todaySlots: SLOTS.filter(slot => todayCells.some(cell => cell.slot === slot)),
  };
}
