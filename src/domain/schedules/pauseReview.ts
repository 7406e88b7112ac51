import { hasPauseEnded, isPausedOn, type Pause } from './pause';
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

/** True if a pause of every medication has ended lately, by Resume or by its date. */
export function isPauseReviewDue(pauses: readonly Pause[], today: CalendarDate): boolean {
  const isStillPaused = pauses.some(
    pause => pause.medicationId === null && isPausedOn(pause, today),
  );
  return !isStillPaused && listUnreviewedPauses(pauses, today).length > 0;
}

/** A stopped medication was never resumed, so it is archived from the day after the pause. */
export function planPauseReview(
  pauses: readonly Pause[],
  stoppedMedications: readonly Medication[],
  today: CalendarDate,
): RecordChange[] {
  const unreviewedPauses = listUnreviewedPauses(pauses, today);
  const lastPausedDate = unreviewedPauses
    .map(pause => pause.endDate)
    .sort()
    .at(-1);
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
