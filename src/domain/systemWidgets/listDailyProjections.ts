import type { Box } from '../box/box';
import { addDays, type CalendarDate, findEarliestDate } from '../calendar/calendarDate';
import { groupBy, compareStrings } from '../collections';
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
  /** Each box, with the medications of its profile. */
  boxes: { box: Box; summaries: MedicationSummary[] }[];
  /** Those whose figures may be wrong until the user checks them. */
  uncheckedMedications: Medication[];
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

function projectStock(summaries: readonly MedicationSummary[]) {
  return {
    runOuts: listByDate(summaries, summary => summary.runOutDate),
    finalRunOuts: listByDate(summaries, summary => summary.coveredUntilDate),
    coverage: summarizeCoverage(summaries),
    pharmacyRunItems: listPharmacyRunItems(summaries),
  };
}

/** Returns the next date on which a script's expiry, a pause or an overdue trip task changes the summary. */
function findNextChangeDate(summary: MedicationSummary): CalendarDate | null {
  return findEarliestDate([
    summary.pendingPauseDate,
    summary.nextMissedDoseDate,
    ...summary.tripTasks.map(task => addDays(task.date, 1)),
    ...listCollectableScripts(summary.scripts).map(script => addDays(script.expiryDate, 1)),
  ]);
}

/**
 * Returns the projection of `dayCount` dates from `today`, if nothing more is recorded. Run-out and due
 * dates then stay fixed, so a medication is summarized again only on its change dates.
 */
export function listDailyProjections(
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
  dayCount: number,
): Projection[] {
  const boxes = [...groupBy(summaries, summary => summary.records.box)].flatMap(
    ([box, boxSummaries]) => (box ? { box, summaries: boxSummaries } : []),
  );
  const uncheckedMedications = summaries
    .filter(summary => summary.attentionReasons.includes('damage'))
    .map(summary => summary.medication);
  const entries = summaries.map(summary => ({ summary, changeDate: findNextChangeDate(summary) }));
  let stockProjection = projectStock(summaries);

  return Array.from({ length: dayCount }, (_, dayOffset) => {
    const date = addDays(today, dayOffset);
    const changedEntries = entries.filter(entry => entry.changeDate === date);
    for (const entry of changedEntries) {
      entry.summary = summarizeMedication(entry.summary.records, date, entry.summary.leadDays);
      entry.changeDate = findNextChangeDate(entry.summary);
    }
    if (changedEntries.length > 0) {
      stockProjection = projectStock(entries.map(entry => entry.summary));
    }
    return { date, boxes, uncheckedMedications, ...stockProjection };
  });
}
