import { uniqBy } from 'es-toolkit/array';

import { listBoxDifferenceItems, listFillItems } from './boxReminderItems';
import type { ReminderItem } from './reminderItem';
import { findResumeDate } from './snooze';
import { addDays, type CalendarDate, getLaterDate } from '../calendar/calendarDate';
import { groupBy } from '../collections';
import { getRunOutDate } from '../forecast/forecastMedication';
import { EXPIRY_WARNING_DAYS } from '../medications/attention';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { hasEndedEarly } from '../scripts/scriptQueries';
import { assessRenewal } from '../visit/assessRenewal';
import { BOOK_BY_NOTICE_DAYS, getDeferredBookByDate } from '../visit/bookByDate';

const OWING_DELAY_DAYS = 3;
const EXPIRY_NOTICE_DAYS = [EXPIRY_WARNING_DAYS, 7];
const REPEATS_NOTICE_DAYS = 21;

/** An item before it is given its medication. `key` is unique within the medication. */
type Occurrence = Pick<ReminderItem, 'type' | 'key' | 'date' | 'reason' | 'hasFollowUps'>;

function listReorders({
  dueDate,
  pendingPauseDate,
  activeSnoozes,
}: MedicationSummary): Occurrence[] {
  if (!dueDate || (pendingPauseDate && pendingPauseDate <= dueDate)) {
    return [];
  }
  const date = getLaterDate(dueDate, findResumeDate(activeSnoozes) ?? dueDate);
  // The key omits `dueDate`, which moves every day while an as-needed medication is low.
  return [{ type: 'reorder', key: 'reorder', date, hasFollowUps: true }];
}

/** A run-out that precedes a deferred reorder reminder is announced once. */
function listEarlyRunOuts(summary: MedicationSummary, today: CalendarDate): Occurrence[] {
  const { forecast, attentionReasons, activeSnoozes, pendingPauseDate, leadDays } = summary;
  const runOutDate = getRunOutDate(forecast);
  if (!runOutDate || (pendingPauseDate && pendingPauseDate <= runOutDate)) {
    return [];
  }
  if (attentionReasons.includes('supplyGap')) {
    const date = addDays(runOutDate, -leadDays);
    return [{ type: 'reorder', key: 'supplyGap', date, reason: 'supplyGap' }];
  }
  const resumeDate = findResumeDate(activeSnoozes);
  return resumeDate && runOutDate >= today && runOutDate < resumeDate
    ? [{ type: 'reorder', key: 'runOut', date: runOutDate, reason: 'runOut' }]
    : [];
}

/** A missed dose that the stock cannot supply is covered by its reorder. */
function listMissedDoses(summary: MedicationSummary, today: CalendarDate): Occurrence[] {
  const { missedDose, stockStatus, nextMissedDoseDate } = summary;
  const date = missedDose && stockStatus !== 'doseOverdue' ? today : nextMissedDoseDate;
  return date
    ? [{ type: 'reorder', key: 'missedDose', date, reason: 'missedDose', hasFollowUps: true }]
    : [];
}

/** An unchecked medication's reorder date may be late or missing. */
function listChecks({ attentionReasons }: MedicationSummary, today: CalendarDate): Occurrence[] {
  return attentionReasons.includes('damage')
    ? [{ type: 'reorder', key: 'check', date: today, reason: 'check', hasFollowUps: true }]
    : [];
}

function listOwings({ openOwings, activeSnoozes }: MedicationSummary): Occurrence[] {
  return openOwings.map(owing => ({
    type: 'owing',
    key: `owing/${owing.id}`,
    date: getLaterDate(
      addDays(owing.date, OWING_DELAY_DAYS),
      findResumeDate(activeSnoozes, owing.id) ?? owing.date,
    ),
    hasFollowUps: true,
  }));
}

/** Each task has an advance notice, because its `date` can be the day before departure. */
function listTripNotices({ tripTasks }: MedicationSummary): Occurrence[] {
  return uniqBy(tripTasks, task => `${task.trip.id}/${task.source}`).map(
    ({ trip, source, noticeDate }) => ({
      type: 'reorder',
      key: `trip/${trip.id}/${source}`,
      date: noticeDate,
      reason: 'trip',
    }),
  );
}

function listExpiries({ renewalScript }: MedicationSummary): Occurrence[] {
  if (!renewalScript || hasEndedEarly(renewalScript)) {
    return [];
  }
  // The key omits the script's id, which changes with each repeat.
  return EXPIRY_NOTICE_DAYS.map(dayCount => ({
    type: 'expiry',
    key: `expiry/${renewalScript.expiryDate}/${dayCount}`,
    date: addDays(renewalScript.expiryDate, -dayCount),
  }));
}

function listRepeatsOut(summary: MedicationSummary, today: CalendarDate): Occurrence[] {
  const renewal = assessRenewal(summary, today);
  if (renewal?.reason?.kind !== 'noRepeats') {
    return [];
  }
  const runOutDate = getRunOutDate(summary.forecast);
  const datesByKey = {
    repeatsOut: runOutDate && addDays(runOutDate, -REPEATS_NOTICE_DAYS),
    bookBy: renewal.bookByDate,
  };
  return Object.entries(datesByKey).flatMap(([key, date]) =>
    date ? { type: 'repeatsOut', key, date } : [],
  );
}

/** After "Not now", no renewal reminder precedes the return of Home's warning. */
function listRenewals(summary: MedicationSummary, today: CalendarDate): Occurrence[] {
  const occurrences = [...listExpiries(summary), ...listRepeatsOut(summary, today)];
  if (summary.renewalScript?.prescriptionId !== summary.medication.deferredPrescriptionId) {
    return occurrences;
  }
  const bookByDate = getDeferredBookByDate(summary);
  if (!bookByDate) {
    return [];
  }
  const returnDate = addDays(bookByDate, -BOOK_BY_NOTICE_DAYS);
  return occurrences.map(occurrence => ({
    ...occurrence,
    date: occurrence.key === 'bookBy' ? bookByDate : getLaterDate(occurrence.date, returnDate),
  }));
}

function listMedicationItems(summary: MedicationSummary, today: CalendarDate): ReminderItem[] {
  const { id: medicationId, profileId } = summary.medication;
  return [
    listReorders,
    listEarlyRunOuts,
    listMissedDoses,
    listChecks,
    listOwings,
    listTripNotices,
    listRenewals,
  ]
    .flatMap(listOccurrences => listOccurrences(summary, today))
    .map(occurrence => ({
      ...occurrence,
      key: `${medicationId}/${occurrence.key}`,
      profileId,
      medicationId,
    }));
}

/** Lists everything that calls for a reminder, past or future. `summaries` are the active medications. */
export function listReminderItems(
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): ReminderItem[] {
  const summariesByBox = groupBy(summaries, summary => summary.records.box);
  return [
    ...summaries.flatMap(summary => listMedicationItems(summary, today)),
    ...[...summariesByBox].flatMap(([box, boxSummaries]) =>
      box
        ? [
            ...listFillItems(box, boxSummaries, today),
            ...listBoxDifferenceItems(box, boxSummaries, today),
          ]
        : [],
    ),
  ];
}
