import { sumForwardedQuantity } from './allocateCells';
import type { Fill } from './box';
import { getFilledAmount } from './boxContents';
import { getLastDate, listDays, listRemainingDays } from './boxCycle';
import { type BoxModel, getPackAmount } from './boxModel';
import { editSession } from './fillSession';
import { type FillStep, listPendingSteps } from './listFillSteps';
import {
  type CalendarDate,
  type EpochDay,
  fromEpochDay,
  toEpochDay,
} from '../calendar/calendarDate';
import type { Medication } from '../medications/medication';
import { type Slot, SLOTS } from '../schedules/schedule';

/** The state of the physical box that the instructions of a session assume. */
type Preparation = {
  /** The last date before the cycle whose tablets are still in the box, when the fill is early. */
  lastOccupiedDate: CalendarDate | null;
  /** Some cells of the cycle already hold tablets. */
  isPartlyFilled: boolean;
  /** A later cycle is already filled, so the same compartments may now hold its tablets. */
  hasLaterFill: boolean;
  /** The slots of today whose cells would change, or whose doses come from the packs. */
  todaySlots: Slot[];
  /** The medications whose last cells could supply earlier doses that the packs cannot. */
  forwardableMedications: Medication[];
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
  const untickedSteps = listPendingSteps(
    model,
    editSession(fill, { takenDoses: { date: model.today, slots: [] } }),
  );
  const isAffected = ({ entry, changedCells }: FillStep, slot: Slot) =>
    !entry.takenDoses.slots.includes(slot) &&
    (getPackAmount(model, entry, today, slot) > 0 ||
      changedCells.some(cell => cell.day === today && cell.slot === slot));
  return {
    lastOccupiedDate: occupiedDates.at(-1) ?? null,
    isPartlyFilled: listRemainingDays(fill, model.today).some(day => hasTablets(model, day)),
    hasLaterFill: model.fills.some(({ startDate }) => startDate > getLastDate(fill)),
    todaySlots: SLOTS.filter(slot => untickedSteps.some(step => isAffected(step, slot))),
    forwardableMedications: listPendingSteps(model, editSession(fill, { shouldMoveForward: true }))
      .filter(step => sumForwardedQuantity(step.cells) > 0)
      .map(step => step.entry.medication),
  };
}
