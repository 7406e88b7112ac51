import { assessRenewal, type Renewal } from './assessRenewal';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings, groupBy } from '../collections';
import { buildMedicationList } from '../medicationList/buildMedicationList';
import type { MedicationChange } from '../medicationList/listMedicationChanges';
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
  /** In the order of the medication list. */
  currentSummaries: MedicationSummary[];
  /** Without first records, which would only repeat `currentSummaries`. */
  changes: MedicationChange[];
  /** Those with no renewal that may need one, because their repeats cannot be projected. */
  unassessedSummaries: MedicationSummary[];
};

/** A renewal without a book-by date sorts last. */
function compareByBookByDate(left: Renewal, right: Renewal): number {
  return left.bookByDate && right.bookByDate
    ? compareStrings(left.bookByDate, right.bookByDate)
    : Number(!left.bookByDate) - Number(!right.bookByDate);
}

/** `summaries` holds one profile's medications, archived ones included. */
export function prepareVisit(
  summaries: readonly MedicationSummary[],
  savedDate: CalendarDate | null,
  today: CalendarDate,
): Visit {
  const appointmentDate = savedDate && savedDate >= today ? savedDate : null;
  const visitDate = appointmentDate ?? today;
  const { productGroups, changes } = buildMedicationList(summaries, today);
  const currentSummaries = productGroups.flat();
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
    changes: changes.filter(change => change.kind !== 'firstRecorded' || !change.isDuringSetup),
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
