import type { CalendarDate } from '../calendar/calendarDate';

// Two devices that record the same real event derive the same id, so sync counts the event once.

export function getScheduleId(medicationId: string, startDate: CalendarDate): string {
  return `schedule:${medicationId}:${startDate}`;
}

/** The successor of `abc` is `abc.1`, then `abc.2`. */
export function getSuccessorScriptId(scriptId: string): string {
  const [rootId, sequenceNumber = '0'] = scriptId.split('.');
  return `${rootId}.${Number(sequenceNumber) + 1}`;
}

export function getPickupId(scriptId: string): string {
  return `pickup:${scriptId}`;
}

export function getPickupOwingId(pickupId: string): string {
  return `owing:${pickupId}`;
}

export function getCollectionId(owingId: string): string {
  return `collection:${owingId}`;
}

export function getBoxId(profileId: string): string {
  return `box:${profileId}`;
}

export function getFillId(boxId: string, startDate: CalendarDate): string {
  return `fill:${boxId}:${startDate}`;
}

export function getAppointmentId(profileId: string): string {
  return `appointment:${profileId}`;
}
