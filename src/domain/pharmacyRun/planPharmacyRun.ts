import { addDays, type CalendarDate, DAYS_PER_WEEK } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Owing } from '../stock/owing';

/** One thing to collect. A medication's reorder and each of its owings are separate items. */
export type PharmacyRunItem = {
  /** The owing's id, or for a reorder the medication's. */
  id: string;
  summary: MedicationSummary;
  /** Null for a reorder. */
  owing: Owing | null;
  dueDate: CalendarDate;
};

export type PharmacyRun = {
  /** The reorders due within 7 days, then the owings. */
  dueItems: PharmacyRunItem[];
  /** The reorders due in the 7 days after those. */
  upcomingItems: PharmacyRunItem[];
};

/** Lists every reorder, however distant, by due date, and then every open owing. */
export function listPharmacyRunItems(summaries: readonly MedicationSummary[]): PharmacyRunItem[] {
  const reorderItems = summaries.flatMap(summary =>
    summary.dueDate
      ? { id: summary.medication.id, summary, owing: null, dueDate: summary.dueDate }
      : [],
  );
  const owingItems = summaries.flatMap(summary =>
    summary.openOwings.map(owing => ({ id: owing.id, summary, owing, dueDate: owing.date })),
  );
  return [
    ...reorderItems.sort((left, right) => compareStrings(left.dueDate, right.dueDate)),
    ...owingItems,
  ];
}

export function planPharmacyRun(
  items: readonly PharmacyRunItem[],
  date: CalendarDate,
): PharmacyRun {
  const lastDueDate = addDays(date, DAYS_PER_WEEK);
  const lastUpcomingDate = addDays(lastDueDate, DAYS_PER_WEEK);
  return {
    dueItems: items.filter(item => item.dueDate <= lastDueDate),
    upcomingItems: items.filter(
      item => item.dueDate > lastDueDate && item.dueDate <= lastUpcomingDate,
    ),
  };
}
