import { isEqual } from 'es-toolkit/predicate';

import type { BoxDay } from './boxDay';
import type { BoxEntry, BoxModel } from './boxModel';
import { type CalendarDate, fromEpochDay } from '../calendar/calendarDate';
import { getBoxDayId } from '../records/derivedIds';
import { putRecord, type RecordChange } from '../records/recordChange';

function planBoxDay(
  { medication, boxDays }: BoxEntry,
  date: CalendarDate,
  fields: Partial<BoxDay>,
): RecordChange[] {
  const storedDay = boxDays.find(boxDay => boxDay.date === date);
  const boxDay: BoxDay = {
    id: getBoxDayId(medication.id, date),
    medicationId: medication.id,
    date,
    heldQuantity: 0,
    takenAmounts: {},
    ...storedDay,
    ...fields,
  };
  return isEqual(boxDay, storedDay) ? [] : [putRecord('boxDays', boxDay)];
}

/** Accompanies every change to the cells, which must not alter the usage of past days. */
export function planHeldDays({ entries }: BoxModel): RecordChange[] {
  return entries.flatMap(entry =>
    entry.shortHeldDays.flatMap(({ day, heldQuantity }) =>
      planBoxDay(entry, fromEpochDay(day), { heldQuantity }),
    ),
  );
}

export function planTakenAmounts(entry: BoxEntry): RecordChange[] {
  const { day, amounts } = entry.takenDoses;
  return Object.keys(amounts).length > 0
    ? planBoxDay(entry, fromEpochDay(day), { takenAmounts: amounts })
    : [];
}
