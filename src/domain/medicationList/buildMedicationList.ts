import { groupByProduct } from './groupByProduct';
import { isCurrentOn } from './isCurrentOn';
import { listMedicationChanges, type MedicationChange } from './listMedicationChanges';
import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';

/** What the medication list and the GP summary show for one profile. */
export type MedicationListModel = {
  today: CalendarDate;
  /** Archived medications and finished courses included. */
  allSummaries: MedicationSummary[];
  /** The current medications, with the strengths of each product in one group. */
  productGroups: MedicationSummary[][];
  changes: MedicationChange[];
};

export function buildMedicationList(
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): MedicationListModel {
  const groups = groupByProduct(summaries);
  const allSummaries = groups.flat();
  return {
    today,
    allSummaries,
    productGroups: groups
      .map(group => group.filter(summary => isCurrentOn(summary, today)))
      .filter(group => group.length > 0),
    changes: listMedicationChanges(allSummaries, today),
  };
}
