import type { CalendarDate } from '../calendar/calendarDate';

// Two devices that record the same thing derive the same id, so sync keeps one record of it.
// An id is only ever compared: what went into it is also stored in the record's fields.

export function getScheduleId(medicationId: string, startDate: CalendarDate): string {
  return `schedule:${medicationId}:${startDate}`;
}

/** Every repeat of a prescription keeps its `expiryDate`. */
export function getPrescriptionId(medicationId: string, expiryDate: CalendarDate): string {
  return `script:${medicationId}:${expiryDate}`;
}

export function getArchivePeriodId(medicationId: string, startDate: CalendarDate): string {
  return `archive:${medicationId}:${startDate}`;
}

export function getDoseOutcomeId(medicationId: string, dueDate: CalendarDate): string {
  return `dose:${medicationId}:${dueDate}`;
}

export function getBoxId(profileId: string): string {
  return `box:${profileId}`;
}

export function getFillId(boxId: string, startDate: CalendarDate): string {
  return `fill:${boxId}:${startDate}`;
}

export function getBoxDayId(medicationId: string, date: CalendarDate): string {
  return `boxDay:${medicationId}:${date}`;
}

export function getReplacedItemId(medicationId: string, strengthChangeId = 'first'): string {
  return `replaced:${medicationId}:${strengthChangeId}`;
}

export function getAppointmentId(profileId: string): string {
  return `appointment:${profileId}`;
}

export function getTripRecordId(tripId: string, profileId: string): string {
  return `trip:${tripId}:${profileId}`;
}
