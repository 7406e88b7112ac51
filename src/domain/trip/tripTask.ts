import { sortBy } from 'es-toolkit/array';

import { planTripSteps, type TripStep } from './planTripSteps';
import type { Trip } from './trip';
import type { SupplyState } from './tripShortage';
import { createTripWindow } from './tripWindow';
import {
  addDays,
  type CalendarDate,
  fromEpochDay,
  getLaterDate,
  toEpochDay,
} from '../calendar/calendarDate';
import { isActiveMedication } from '../medications/medication';
import type { MedicationSummary } from '../medications/summarizeMedication';

/** A step that a saved trip adds, or brings forward from its usual date. */
export type TripTask = TripStep & {
  trip: Trip;
  /** The lead days before `date`. The medication needs attention from then on. */
  noticeDate: CalendarDate;
};

/** Returns, by date, the tasks of the trips that start on or after `today`. */
export function listTripTasks(
  state: SupplyState,
  trips: readonly Trip[],
  today: CalendarDate,
): TripTask[] {
  if (trips.length === 0) {
    return [];
  }
  const tasks = trips
    .filter(trip => trip.startDate >= today && isActiveMedication(state.medication))
    .flatMap(trip =>
      planTripSteps(state, createTripWindow(trip, trips, toEpochDay(today)))
        .filter(step => !step.isUsual)
        .map(step => ({ ...step, trip, noticeDate: addDays(step.date, -state.leadDays) })),
    );
  // Back-to-back trips share a pickup, and the larger quantity covers both.
  return sortBy(tasks, ['date', task => -task.quantity]);
}

/** An owing is its own item of the pharmacy run, and an `earlySupply` cannot be dispensed. */
export function findTripReorder(tasks: readonly TripTask[]): TripTask | null {
  return tasks.find(({ source }) => source !== 'owing' && source !== 'earlySupply') ?? null;
}

/** Returns the task that the medication's next pickup is for, or null if that is a usual one. */
export function findDueTripTask({
  tripTasks,
  dueDate,
  balance,
}: MedicationSummary): TripTask | null {
  const task = findTripReorder(tripTasks);
  return task && dueDate && task.date <= getLaterDate(dueDate, fromEpochDay(balance.level.day))
    ? task
    : null;
}

/** Returns the first task that the saved scripts cannot meet. */
export function findPrescriberTask(tasks: readonly TripTask[]): TripTask | null {
  return tasks.find(({ source }) => source === 'newScript' || source === 'earlySupply') ?? null;
}

/** Returns the task that a badge names. One that needs a prescriber takes the longest to arrange. */
export function findUrgentTripTask(
  tasks: readonly TripTask[],
  today: CalendarDate,
): TripTask | null {
  return findPrescriberTask(tasks.filter(task => task.noticeDate <= today)) ?? tasks[0] ?? null;
}
