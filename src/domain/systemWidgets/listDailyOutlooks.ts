import type { Box } from '../box/box';
import { addDays, type CalendarDate } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import { getRunOutDate } from '../forecast/forecastMedication';
import { type Coverage, summarizeCoverage } from '../forecast/summarizeCoverage';
import type { Medication } from '../medications/medication';
import { type MedicationSummary, summarizeMedication } from '../medications/summarizeMedication';
import { listPharmacyRunItems, type PharmacyRunItem } from '../pharmacyRun/planPharmacyRun';
import { listCollectableScripts } from '../scripts/scriptQueries';

export type DatedMedication = { medication: Medication; date: CalendarDate };

/** What the system widgets describe on `date`, across every profile. */
export type Outlook = {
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

function buildOutlook(summaries: readonly MedicationSummary[], date: CalendarDate): Outlook {
  return {
    date,
    runOuts: listByDate(summaries, summary => getRunOutDate(summary.forecast)),
    finalRunOuts: listByDate(summaries, summary => summary.coveredUntilDate),
    coverage: summarizeCoverage(summaries),
    pharmacyRunItems: listPharmacyRunItems(summaries),
    boxes: [...new Set(summaries.flatMap(summary => summary.records.box ?? []))],
  };
}

function listExpiryDates(summary: MedicationSummary): CalendarDate[] {
  return listCollectableScripts(summary.scripts).map(script => script.expiryDate);
}

/**
 * Returns the outlook of `dayCount` dates from `today`, if nothing more is recorded. Run-out and due
 * dates then stay fixed, so a medication is summarized again only when a script's expiry voids its repeats.
 */
export function listDailyOutlooks(
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
  dayCount: number,
): Outlook[] {
  const expiryDates = new Set(summaries.flatMap(listExpiryDates));
  let currentSummaries = summaries;
  let outlook = buildOutlook(summaries, today);
  const outlooks = [outlook];

  while (outlooks.length < dayCount) {
    const previousDate = outlook.date;
    const date = addDays(previousDate, 1);
    if (expiryDates.has(previousDate)) {
      currentSummaries = currentSummaries.map(summary =>
        listExpiryDates(summary).includes(previousDate)
          ? summarizeMedication(summary.records, date, summary.leadDays)
          : summary,
      );
      outlook = buildOutlook(currentSummaries, date);
    } else {
      outlook = { ...outlook, date };
    }
    outlooks.push(outlook);
  }
  return outlooks;
}
