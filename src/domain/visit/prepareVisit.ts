import { assessRenewal, type Renewal } from './assessRenewal';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings, groupBy } from '../collections';
import { isSupplyQuantityMissing } from '../medications/getSupplyQuantity';
import { normalizePrescriber } from '../medications/matchMedication';
import type { MedicationSummary } from '../medications/summarizeMedication';

export type PrescriberGroup = { prescriber: string; renewals: Renewal[] };

/** What Visit Prep and the GP summary show for one profile. */
export type Visit = {
  today: CalendarDate;
  /** Null if none is saved or it has passed. Renewals are then assessed as of `today`. */
  appointmentDate: CalendarDate | null;
  /** The groups, and the renewals within each, are ordered by book-by date. */
  prescriberGroups: PrescriberGroup[];
  renewalCount: number;
  /** Every medication except finished courses, ordered by name. */
  currentSummaries: MedicationSummary[];
  /** Those with no renewal that may need one, because their repeats cannot be projected. */
  unassessedSummaries: MedicationSummary[];
};

function compareByName(left: MedicationSummary, right: MedicationSummary): number {
  return compareStrings(left.medication.name.toLowerCase(), right.medication.name.toLowerCase());
}

/** A renewal without a book-by date sorts last. */
function compareByBookByDate(left: Renewal, right: Renewal): number {
  return left.bookByDate && right.bookByDate
    ? compareStrings(left.bookByDate, right.bookByDate)
    : Number(!left.bookByDate) - Number(!right.bookByDate);
}

/** `summaries` holds the unarchived medications of one profile. */
export function prepareVisit(
  summaries: readonly MedicationSummary[],
  savedDate: CalendarDate | null,
  today: CalendarDate,
): Visit {
  const appointmentDate = savedDate && savedDate >= today ? savedDate : null;
  const visitDate = appointmentDate ?? today;
  const currentSummaries = summaries
    .filter(({ regimen }) => regimen.endDate === null || regimen.endDate >= today)
    .sort(compareByName);
  const renewals = currentSummaries
    .flatMap(summary => assessRenewal(summary, visitDate) ?? [])
    .sort(compareByBookByDate);
  const renewalsByPrescriber = groupBy(renewals, renewal =>
    normalizePrescriber(renewal.prescriber),
  );

  return {
    today,
    appointmentDate,
    prescriberGroups: [...renewalsByPrescriber.values()].map(group => ({
      prescriber: group[0].prescriber,
      renewals: group,
    })),
    renewalCount: renewals.length,
    currentSummaries,
    unassessedSummaries: currentSummaries.filter(
      summary => isSupplyQuantityMissing(summary) && !assessRenewal(summary, visitDate),
    ),
  };
}

export function isBookingOverdue({ bookByDate }: Renewal, { today }: Visit): boolean {
  return bookByDate !== null && bookByDate <= today;
}

export function isDueBeforeAppointment(
  { bookByDate }: Renewal,
  { appointmentDate }: Visit,
): boolean {
  return bookByDate !== null && appointmentDate !== null && bookByDate < appointmentDate;
}
