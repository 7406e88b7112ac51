import { listCurrentCells } from './allocateCells';
import type { BoxModel } from './boxModel';
import { type CalendarDate, fromEpochDay } from '../calendar/calendarDate';
import type { Medication } from '../medications/medication';

type BoxDifference = {
  medication: Medication;
  firstDate: CalendarDate;
  /** Some cell holds more than is scheduled. Otherwise the cells only lack tablets. */
  hasSurplus: boolean;
};

/** Returns the medications whose cells differ from their schedule in a completed fill. */
export function listBoxDifferences(model: BoxModel): BoxDifference[] {
  const completedFills = model.fills.filter(fill => fill.session.isComplete);
  return model.entries.flatMap(entry => {
    const cells = completedFills
      .flatMap(fill => listCurrentCells(model, entry, fill))
      .filter(cell => cell.amount !== cell.scheduledAmount);
    const [firstCell] = cells;
    if (!firstCell) {
      return [];
    }
    return {
      medication: entry.medication,
      firstDate: fromEpochDay(firstCell.day),
      hasSurplus: cells.some(cell => cell.amount > cell.scheduledAmount),
    };
  });
}
