import { listCurrentCells, type StepCell } from './allocateCells';
import type { Box, Fill } from './box';
import { findFillItem } from './boxContents';
import { isDifferentItem } from './boxGrid';
import { type BoxEntry, type BoxModel, buildBoxModel } from './boxModel';
import { findConfirmedStep } from './listFillSteps';
import { type CalendarDate, fromEpochDay } from '../calendar/calendarDate';
import type { Medication } from '../medications/medication';
import type { MedicationSummary } from '../medications/summarizeMedication';

type BoxDifference = {
  medication: Medication;
  firstDate: CalendarDate;
  /** With `missing`, the cells only lack tablets. `replaced` is a surplus of a previous strength. */
  kind: 'missing' | 'surplus' | 'replaced' | 'expired';
};

/** True unless an unfinished fill has yet to put `medicationId` in. */
function hasBeenFilled(fill: Fill, medicationId: string): boolean {
  const { kind, isComplete } = fill.session;
  return (
    isComplete ||
    kind === 'update' ||
    Boolean(findFillItem(fill, medicationId) ?? findConfirmedStep(fill, medicationId))
  );
}

export function listDifferentCells(model: BoxModel, entry: BoxEntry): StepCell[] {
  return listCurrentCells(model, entry, model.fills).filter(
    cell => isDifferentItem(cell) && hasBeenFilled(cell.fill, entry.medication.id),
  );
}

/** Returns the medications whose filled cells differ from their schedule, or expire before their day. */
export function listBoxDifferences(model: BoxModel): BoxDifference[] {
  return model.entries.flatMap((entry): BoxDifference | [] => {
    const { medication, removal, shortFromDate } = entry;
    const cells = listDifferentCells(model, entry);
    const [firstCell] = cells;
    if (!firstCell) {
      return [];
    }
    const expiredCell = cells.find(cell => cell.isExpired);
    if (expiredCell) {
      return { medication, firstDate: fromEpochDay(expiredCell.day), kind: 'expired' };
    }
    const surplusKind = removal === 'replaced' ? 'replaced' : 'surplus';
    return {
      medication,
      firstDate: shortFromDate ?? fromEpochDay(firstCell.day),
      kind: cells.some(cell => cell.amount > cell.scheduledAmount) ? surplusKind : 'missing',
    };
  });
}

export type DifferenceDates = { firstDate: CalendarDate; lastDate: CalendarDate };

/** Returns the dates that span the marked cells from `today` on. `summaries` are of the box's profile. */
export function findDifferenceDates(
  box: Box,
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): DifferenceDates | null {
  const model = buildBoxModel(box, summaries[0]?.records.fills ?? [], summaries, today);
  const days = model.entries
    .flatMap(entry => listDifferentCells(model, entry))
    .map(({ day }) => day);
  return days.length > 0
    ? { firstDate: fromEpochDay(Math.min(...days)), lastDate: fromEpochDay(Math.max(...days)) }
    : null;
}
