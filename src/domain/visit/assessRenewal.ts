import { getBookByDate } from './bookByDate';
import { addDays, type CalendarDate } from '../calendar/calendarDate';
import { getRunOutDate } from '../forecast/forecastMedication';
import { EXPIRY_WARNING_DAYS } from '../medications/attention';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { countRepeatsAfterPickup, type ResolvedScript } from '../scripts/script';
import { getRepeatsLeft } from '../scripts/scriptQueries';
import { findPrescriberTask, type TripTask } from '../trip/tripTask';

export type RenewalReason =
  /** `lastRepeat`: repeats remain today, but the last one is collected by the visit. */
  | { kind: 'noScript' | 'noRepeats' | 'lastRepeat' }
  | { kind: 'expired' | 'expiring'; expiryDate: CalendarDate };

export type Renewal = {
  summary: MedicationSummary;
  prescriber: string;
  /** Null if only `tripTask` calls for the prescriber. */
  reason: RenewalReason | null;
  /** What a saved trip needs beyond the saved scripts. */
  tripTask: TripTask | null;
  /** It may have passed. Null when there is no run-out, expiry or trip to count back from. */
  bookByDate: CalendarDate | null;
};

/** Whether the stock and the remaining supplies last until the end of a course. */
function isCourseCovered({ regimen, forecast, coveredUntilDate }: MedicationSummary): boolean {
  return (
    forecast.kind === 'coversCourse' ||
    (regimen.endDate !== null && forecast.kind === 'runsOut' && coveredUntilDate === null)
  );
}

/** Returns the run-out date once the pickups projected up to `visitDate` are collected. */
function projectRunOutDate(
  summary: MedicationSummary,
  visitDate: CalendarDate,
): CalendarDate | null {
  const lastPickup = summary.projectedPickups.filter(pickup => pickup.date <= visitDate).at(-1);
  return lastPickup ? lastPickup.runOutDate : getRunOutDate(summary.forecast);
}

function hasRepeatsAtVisit(
  { projectedPickups }: MedicationSummary,
  script: ResolvedScript,
  visitDate: CalendarDate,
): boolean {
  const isStillQueued = projectedPickups.some(
    pickup => pickup.scriptId !== script.id && pickup.date > visitDate,
  );
  const pickupCount = projectedPickups.filter(
    pickup => pickup.scriptId === script.id && pickup.date <= visitDate,
  ).length;
  const repeatsLeft =
    pickupCount === 0 ? getRepeatsLeft(script) : countRepeatsAfterPickup(script, pickupCount);
  return isStillQueued || repeatsLeft > 0;
}

function findRenewalReason(
  summary: MedicationSummary,
  visitDate: CalendarDate,
  runOutDate: CalendarDate | null,
): RenewalReason | null {
  const script = summary.renewalScript;
  if (!script) {
    return { kind: 'noScript' };
  }
  const { expiryDate } = script;
  if (script.state === 'expired') {
    return { kind: 'expired', expiryDate };
  }
  if (!hasRepeatsAtVisit(summary, script, visitDate)) {
    return { kind: getRepeatsLeft(script) === 0 ? 'noRepeats' : 'lastRepeat' };
  }
  const isExpiring = runOutDate
    ? expiryDate < runOutDate || expiryDate < visitDate
    : expiryDate <= addDays(visitDate, EXPIRY_WARNING_DAYS);
  return isExpiring ? { kind: 'expiring', expiryDate } : null;
}

/** Returns why and by when a medication needs a new script as of `visitDate`, or null if it needs none. */
export function assessRenewal(summary: MedicationSummary, visitDate: CalendarDate): Renewal | null {
  const { medication, renewalScript } = summary;
  if (!medication.isPrescription) {
    return null;
  }
  const reason = isCourseCovered(summary)
    ? null
    : findRenewalReason(summary, visitDate, projectRunOutDate(summary, visitDate));
  const tripTask = findPrescriberTask(summary.tripTasks);
  if (!reason && !tripTask) {
    return null;
  }
  return {
    summary,
    prescriber: renewalScript?.prescriber || medication.prescriber,
    reason,
    tripTask,
    bookByDate: getBookByDate(summary, !reason || reason.kind === 'expiring'),
  };
}
