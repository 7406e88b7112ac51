import type { Box } from './box';
import { buildBoxModel } from './boxModel';
import { listDifferentCells } from './listBoxDifferences';
import { type CalendarDate, fromEpochDay } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';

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
