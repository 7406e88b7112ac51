import { difference, differenceBy } from 'es-toolkit/array';

import type { Schedule } from './schedule';
import { deleteRecord, putRecord, type RecordChange } from '../records/recordChange';

/** Returns the changes that turn `storedSchedules` into `schedules`. An identical object is not rewritten. */
export function planScheduleReplacement(
  storedSchedules: readonly Schedule[],
  schedules: readonly Schedule[],
): RecordChange[] {
  return [
    ...differenceBy(storedSchedules, schedules, schedule => schedule.id).map(schedule =>
      deleteRecord('schedules', schedule.id),
    ),
    ...difference(schedules, storedSchedules).map(schedule => putRecord('schedules', schedule)),
  ];
}
