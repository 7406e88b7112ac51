import { isPausedOn, type Pause } from './pause';
import { addDays } from '../calendar/calendarDate';
import { groupBy } from '../collections';
import type { Medication } from '../medications/medication';
import { getArchivePeriodId } from '../records/derivedIds';
import {
  type ChangeContext,
  deleteRecord,
  putRecord,
  type RecordChange,
} from '../records/recordChange';
import { listAllRecords, listOwnedRecords, type RecordIndex } from '../records/recordIndex';

type PauseScope = Pick<Pause, 'profileId' | 'medicationId'>;

/**
 * Ends every current pause of `scope`, because two devices can each have recorded one. Doses are
 * counted again from today, so a pause that started today leaves no paused day.
 */
export function planResumption(
  index: RecordIndex,
  { profileId, medicationId }: PauseScope,
  { today, timestamp }: ChangeContext,
): RecordChange[] {
  return listOwnedRecords(index, 'pauses', profileId)
    .filter(pause => pause.medicationId === medicationId && isPausedOn(pause, today))
    .map(pause =>
      pause.startDate < today
        ? putRecord('pauses', { ...pause, endDate: addDays(today, -1), resumedAt: timestamp })
        : deleteRecord('pauses', pause.id),
    );
}

/** Keeps the dates on which a medication that is restored today was archived, if there are any. */
export function planArchivePeriod(
  { id, profileId, archivedDate }: Medication,
  { today, timestamp }: ChangeContext,
): RecordChange[] {
  if (archivedDate === null || archivedDate >= today) {
    return [];
  }
  return [
    putRecord('pauses', {
      id: getArchivePeriodId(id, archivedDate),
      profileId,
      medicationId: id,
      startDate: archivedDate,
      endDate: addDays(today, -1),
      recordedAt: timestamp,
      resumedAt: null,
      isReviewed: false,
      isArchivePeriod: true,
    }),
  ];
}

/** Returns true if resuming `other` would have ended `pause` too, had that device known of it. */
function isEndedBy(pause: Pause, { endDate, resumedAt }: Pause): boolean {
  return (
    resumedAt !== null &&
    endDate !== null &&
    pause.recordedAt < resumedAt &&
    pause.startDate <= endDate &&
    isPausedOn(pause, addDays(endDate, 1))
  );
}

/** Applies each resumption to the pauses of its scope that another device had recorded before it. */
export function planMissedResumptions(index: RecordIndex): RecordChange[] {
  const scopes = groupBy(
    listAllRecords(index, 'pauses'),
    pause => pause.medicationId ?? pause.profileId,
  );
  return [...scopes.values()].flatMap(pauses => {
    const resumedPauses = pauses
      .filter(pause => pause.resumedAt !== null)
      .sort((left, right) => Number(left.resumedAt) - Number(right.resumedAt));
    return pauses.flatMap(pause => {
      const resumed = resumedPauses.find(other => isEndedBy(pause, other));
      return resumed
        ? putRecord('pauses', { ...pause, endDate: resumed.endDate, resumedAt: resumed.resumedAt })
        : [];
    });
  });
}
