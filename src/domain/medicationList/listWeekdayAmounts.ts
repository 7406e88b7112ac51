import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  type Weekday,
  WEEKDAYS,
} from '../calendar/calendarDate';
import { groupBy, sumBy } from '../collections';
import { parseProduct } from '../medications/matching/parseProduct';
import type { Medication } from '../medications/medication';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import { isPausedOn } from '../schedules/pause';
import { UNKNOWN_REGIMEN } from '../schedules/regimen';
import type { Dose, Regimen } from '../schedules/schedule';

type StrengthAmount = { medication: Medication; amount: Quantity };

/** What the strengths of one product add up to on each of `weekdays`. */
export type WeekdayAmounts = {
  weekdays: Weekday[];
  /** Empty on a day with no dose. */
  amounts: StrengthAmount[];
  /** Null unless every strength is the mass of one ingredient in a tablet. */
  totalMilligrams: Quantity | null;
};

/** Returns null for a recurrence that does not follow the weekdays. */
function listDoseWeekdays({ recurrence }: Dose): readonly Weekday[] | null {
  if (recurrence.kind === 'weekdays') {
    return recurrence.weekdays;
  }
  return recurrence.kind === 'daily' ? WEEKDAYS : null;
}

function sumDayAmount({ doses }: Regimen, weekday: Weekday): Quantity {
  return sumBy(doses, dose => (listDoseWeekdays(dose)?.includes(weekday) ? dose.amount : 0));
}

function findTabletMilligrams(medication: Medication): number | null {
  const [amount, ...otherAmounts] = parseProduct(medication).strength.amounts;
  return medication.form === 'tablet' && amount?.dimension === 'mass' && otherAmounts.length === 0
    ? amount.value
    : null;
}

function sumMilligrams(amounts: readonly StrengthAmount[]): Quantity | null {
  let total = 0;
  for (const { medication, amount } of amounts) {
    const milligrams = findTabletMilligrams(medication);
    if (milligrams === null) {
      return null;
    }
    total += milligrams * amount;
  }
  // A `Quantity` cannot hold a fraction of a microgram, and a rounded dose would be a wrong one.
  const exactTotal = Number(total.toPrecision(12));
  return Number.isInteger(exactTotal) ? exactTotal : null;
}

/** True if the weekday alone decides the dose on each of the seven days from `today`. */
function followsWeekdays({ regimen, pauses }: MedicationSummary, today: CalendarDate): boolean {
  const changeDates = [
    ...regimen.laterSteps.map(step => step.startDate),
    ...(regimen.endDate ? [addDays(regimen.endDate, 1)] : []),
    ...pauses.filter(pause => pause.medicationId !== null).map(pause => pause.startDate),
  ];
  return (
    regimen !== UNKNOWN_REGIMEN &&
    regimen.doses.every(listDoseWeekdays) &&
    !changeDates.some(date => date > today && date < addDays(today, DAYS_PER_WEEK))
  );
}

/**
 * `summaries` are the strengths of one product. Empty unless their sum depends on the weekday, and
 * holds for the coming week.
 */
export function listWeekdayAmounts(
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): WeekdayAmounts[] {
  const takenSummaries = summaries.filter(
    ({ pauses }) => !pauses.some(pause => pause.medicationId !== null && isPausedOn(pause, today)),
  );
  const isWeekly = takenSummaries.every(summary => followsWeekdays(summary, today));
  const weekdayGroups = groupBy(WEEKDAYS, weekday =>
    takenSummaries.map(({ regimen }) => sumDayAmount(regimen, weekday)).join(),
  );
  if (takenSummaries.length < 2 || !isWeekly || weekdayGroups.size < 2) {
    return [];
  }
  return [...weekdayGroups.values()].map(weekdays => {
    const amounts = takenSummaries
      .map(({ medication, regimen }) => ({
        medication,
        amount: sumDayAmount(regimen, weekdays[0]),
      }))
      .filter(({ amount }) => amount > 0);
    return { weekdays, amounts, totalMilligrams: sumMilligrams(amounts) };
  });
}
