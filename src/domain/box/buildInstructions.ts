import { isChanged, type StepCell } from './allocateCells';
import type { Cycle } from './box';
import type { FillStep } from './listFillSteps';
import { DAYS_PER_WEEK, type EpochDay } from '../calendar/calendarDate';
import { groupBy } from '../collections';
import type { Quantity } from '../quantity/quantity';
import { type Slot, SLOTS } from '../schedules/schedule';

/** The same change to one slot on several days of one week. */
export type Instruction = {
  slot: Slot;
  previousAmount: Quantity;
  amount: Quantity;
  days: EpochDay[];
};

/** Weeks of one cycle whose cells change in the same way. `startDay` is that of the first. */
export type WeekInstructions = {
  cycle: Cycle;
  /** Counted from 1. */
  weekNumbers: number[];
  startDay: EpochDay;
  instructions: Instruction[];
};

export function isRemoval({ amount, previousAmount }: Omit<Instruction, 'days'>): boolean {
  return amount < previousAmount;
}

function getChangeKey({ slot, previousAmount, amount }: StepCell): string {
  return `${slot}:${previousAmount}:${amount}`;
}

function getWeekIndex(cell: StepCell): number {
  return Math.floor(cell.dayIndex / DAYS_PER_WEEK);
}

function getWeekKey(cells: readonly StepCell[]): string {
  return cells
    .map(cell => `${cell.fill.startDate}:${cell.dayIndex % DAYS_PER_WEEK}:${getChangeKey(cell)}`)
    .join();
}

/** Removals come first, because the tablets that they free may be needed for the other cells. */
function compareInstructions(left: Instruction, right: Instruction): number {
  return (
    Number(isRemoval(right)) - Number(isRemoval(left)) ||
    SLOTS.indexOf(left.slot) - SLOTS.indexOf(right.slot)
  );
}

function groupIntoInstructions(weekCells: readonly StepCell[]): Instruction[] {
  const changedCells = weekCells.filter(isChanged);
  return [...groupBy(changedCells, getChangeKey).values()]
    .map(cells => {
      const [{ slot, previousAmount, amount }] = cells;
      return { slot, previousAmount, amount, days: cells.map(cell => cell.day) };
    })
    .sort(compareInstructions);
}

/** Omits the weeks in which `step` has neither a changed nor a short cell. */
export function buildInstructions({ changedCells, shortCells }: FillStep): WeekInstructions[] {
  const allCells = [...new Set([...changedCells, ...shortCells])];
  const weeks = [
    ...groupBy(allCells, cell => `${cell.fill.startDate}:${getWeekIndex(cell)}`).values(),
  ];
  return [...groupBy(weeks, getWeekKey).values()].map(identicalWeeks => {
    const [cells] = identicalWeeks;
    const [{ fill, day, dayIndex }] = cells;
    return {
      cycle: fill,
      weekNumbers: identicalWeeks.map(([cell]) => getWeekIndex(cell) + 1),
      startDay: day - (dayIndex % DAYS_PER_WEEK),
      instructions: groupIntoInstructions(cells),
    };
  });
}

/** Returns the weeks with instructions, split so that every removal precedes every addition. */
export function orderInstructions(allWeeks: readonly WeekInstructions[]): WeekInstructions[] {
  const hasInstructions = (week: WeekInstructions) => week.instructions.length > 0;
  const weeks = allWeeks.filter(hasInstructions);
  const filterWeeks = (predicate: (instruction: Instruction) => boolean) =>
    weeks
      .map(week => ({ ...week, instructions: week.instructions.filter(predicate) }))
      .filter(hasInstructions);
  return weeks.length > 1
    ? [...filterWeeks(isRemoval), ...filterWeeks(instruction => !isRemoval(instruction))]
    : weeks;
}
