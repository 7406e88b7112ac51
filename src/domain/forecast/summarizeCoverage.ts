import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';

export type NextRunOut = { summary: MedicationSummary; date: CalendarDate };

/** Always displayed together: `latestDate` alone would hide a medication that ends sooner. */
export type Coverage = { earliestDate: CalendarDate; latestDate: CalendarDate };

export function findNextRunOut(summaries: readonly MedicationSummary[]): NextRunOut | null {
  let nextRunOut: NextRunOut | null = null;
  for (const summary of summaries) {
    const date = summary.runOutDate;
    if (date && (!nextRunOut || date < nextRunOut.date)) {
      nextRunOut = { summary, date };
    }
  }
  return nextRunOut;
}

export function countOutOfStock(
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): number {
  return summaries.filter(
    ({ runOutDate, stockStatus }) =>
      stockStatus === 'outOfStock' || (runOutDate !== null && runOutDate <= today),
  ).length;
}

/** Returns the range of run-out dates counting repeats, or null if no medication has one. */
export function summarizeCoverage(summaries: readonly MedicationSummary[]): Coverage | null {
  const dates = summaries.flatMap(summary => summary.coveredUntilDate ?? []).sort();
  const earliestDate = dates[0];
  const latestDate = dates.at(-1);
  return earliestDate && latestDate ? { earliestDate, latestDate } : null;
}
