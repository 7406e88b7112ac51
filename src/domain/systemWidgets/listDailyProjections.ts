import type { Box } from '../box/box';
import { addDays, type CalendarDate } from '../calendar/calendarDate';
import { compareStrings, groupBy } from '../collections';
import { getRunOutDate } from '../forecast/forecastMedication';
import { type Coverage, summarizeCoverage } from '../forecast/summarizeCoverage';
import type { Medication } from '../medications/medication';
import { type MedicationSummary, summarizeMedication } from '../medications/summarizeMedication';
import { listPharmacyRunItems, type PharmacyRunItem } from '../pharmacyRun/planPharmacyRun';
import { listCollectableScripts } from '../scripts/scriptQueries';

export type DatedMedication = { medication: Medication; date: CalendarDate };

/** What the system widgets describe on `date`, across every profile. */
export type Projection = {
  date: CalendarDate;
  /** Soonest first. */
  runOuts: DatedMedication[];
  /** The run-outs counting repeats, soonest first. */
  finalRunOuts: DatedMedication[];
  coverage: Coverage | null;
  pharmacyRunItems: PharmacyRunItem[];
  boxes: Box[];
};

function listByDate(
  summaries: readonly MedicationSummary[],
  getDate: (summary: MedicationSummary) => CalendarDate | null,
): DatedMedication[] {
  return summaries
    .flatMap(summary => {
      const date = getDate(summary);
      return date ? { medication: summary.medication, date } : [];
    })
    .sort((left, right) => compareStrings(left.date, right.date));
}

function projectRepeats(summaries: readonly MedicationSummary[]) {
  return {
    finalRunOuts: listByDate(summaries, summary => summary.coveredUntilDate),
    coverage: summarizeCoverage(summaries),
  };
}

/** Lists the first date on which each script that still has supplies is unusable. */
function listExpiries(summary: MedicationSummary, index: number) {
  return listCollectableScripts(summary.scripts).map(script => ({
    summary,
    index,
    date: addDays(script.expiryDate, 1),
  }));
}

/**
 * Returns the projection of `dayCount` dates from `today`, if nothing more is recorded. Run-out and due
 * dates then stay fixed, so a medication is summarized again only when an expiry voids its repeats.
 */
export function listDailyProjections(
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
  dayCount: number,
): Projection[] {
  const runOuts = listByDate(summaries, summary => getRunOutDate(summary.forecast));
  const pharmacyRunItems = listPharmacyRunItems(summaries);
  const boxes = [...new Set(summaries.flatMap(summary => summary.records.box ?? []))];
  const expiriesByDate = groupBy(summaries.flatMap(listExpiries), expiry => expiry.date);
  const currentSummaries = [...summaries];
  let repeatForecast = projectRepeats(summaries);

  return Array.from({ length: dayCount }, (_, dayOffset) => {
    const date = addDays(today, dayOffset);
    const expiries = expiriesByDate.get(date);
    if (expiries) {
      for (const { summary, index } of expiries) {
        currentSummaries[index] = summarizeMedication(summary.records, date, summary.leadDays);
      }
      repeatForecast = projectRepeats(currentSummaries);
    }
    return { date, runOuts, pharmacyRunItems, boxes, ...repeatForecast };
  });
}
