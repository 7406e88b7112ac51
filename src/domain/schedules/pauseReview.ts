import { sortBy } from 'es-toolkit/array';

import { hasPauseEnded, isPausedOn, type Pause, type PauseReviewAnswers } from './pause';
import { addDays, type CalendarDate } from '../calendar/calendarDate';
import { isActiveMedication, type Medication } from '../medications/medication';
import { putRecord, type RecordChange } from '../records/recordChange';

/** How long after a pause the review is offered. */
const REVIEW_OFFER_DAYS = 14;

function listUnreviewedPauses(pauses: readonly Pause[], today: CalendarDate): Pause[] {
  return pauses.filter(
    pause =>
      pause.medicationId === null &&
      !pause.isReviewed &&
      hasPauseEnded(pause, today) &&
      !hasPauseEnded(pause, addDays(today, -REVIEW_OFFER_DAYS)),
  );
}

function findLastUnreviewedPause(pauses: readonly Pause[], today: CalendarDate): Pause | undefined {
  return sortBy(listUnreviewedPauses(pauses, today), ['endDate']).at(-1);
}

/** True if a pause of every medication has ended lately, by Resume or by its date. */
export function isPauseReviewDue(pauses: readonly Pause[], today: CalendarDate): boolean {
  const isStillPaused = pauses.some(
    pause => pause.medicationId === null && isPausedOn(pause, today),
  );
  return !isStillPaused && listUnreviewedPauses(pauses, today).length > 0;
}

/** Returns the answers of the unfinished review. */
export function getPauseReviewAnswers(
  pauses: readonly Pause[],
  today: CalendarDate,
): PauseReviewAnswers {
  // After a further pause, the answers that followed an earlier one are out of date.
  return findLastUnreviewedPause(pauses, today)?.reviewAnswers ?? {};
}

export function planPauseReviewAnswers(
  pauses: readonly Pause[],
  reviewAnswers: PauseReviewAnswers,
  today: CalendarDate,
): RecordChange[] {
  const pause = findLastUnreviewedPause(pauses, today);
  return pause ? [putRecord('pauses', { ...pause, reviewAnswers })] : [];
}

/** A stopped medication was never resumed, so it is archived from the day after the pause. */
export function planPauseReview(
  pauses: readonly Pause[],
  stoppedMedications: readonly Medication[],
  today: CalendarDate,
): RecordChange[] {
  const unreviewedPauses = listUnreviewedPauses(pauses, today);
  const lastPausedDate = findLastUnreviewedPause(pauses, today)?.endDate;
  const archivedDate = lastPausedDate ? addDays(lastPausedDate, 1) : today;
  return [
    ...unreviewedPauses.map(pause => putRecord('pauses', { ...pause, isReviewed: true })),
    ...stoppedMedications
      .filter(isActiveMedication)
      .map(medication =>
        putRecord('medications', { ...medication, archivedDate, duplicateOfId: null }),
      ),
  ];
}
