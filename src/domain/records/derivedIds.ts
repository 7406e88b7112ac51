import type { CalendarDate } from '../calendar/calendarDate';
import { MAX_REPEATS } from '../limits';

// Two devices that record the same real event derive the same id, so sync counts the event once.

export function getScheduleId(medicationId: string, startDate: CalendarDate): string {
  return `schedule:${medicationId}:${startDate}`;
}

/** A tombstone has no value, so this prefix is all that links a deleted script to its medication. */
export function getScriptIdPrefix(medicationId: string): string {
  return `script:${medicationId}:`;
}

/**
 * Identifies one supply of a prescription: its repeats keep `expiryDate`, and `remainingSupplyCount`
 * falls with each pickup. Any earlier supply reaches the same id through `getSuccessorScriptId`.
 */
export function getScriptId(
  medicationId: string,
  expiryDate: CalendarDate,
  remainingSupplyCount: number,
): string {
  return `${getScriptIdPrefix(medicationId)}${expiryDate}.${MAX_REPEATS + 1 - remainingSupplyCount}`;
}

export function parseScriptId(scriptId: string): { rootId: string; sequenceNumber: number } {
  const [rootId = scriptId, sequenceNumber = '0'] = scriptId.split('.');
  return { rootId, sequenceNumber: Number(sequenceNumber) };
}

/** After a pickup of one supply, the successor of `abc` is `abc.1`, and that of `abc.1` is `abc.2`. */
export function getSuccessorScriptId(scriptId: string, usedSupplyCount: number): string {
  const { rootId, sequenceNumber } = parseScriptId(scriptId);
  return `${rootId}.${sequenceNumber + usedSupplyCount}`;
}

export function getPickupId(scriptId: string): string {
  return `pickup:${scriptId}`;
}

export function getPickupOwingId(pickupId: string): string {
  return `owing:${pickupId}`;
}

/** `index` counts from 0, because an owing can be collected in parts. */
export function getCollectionId(owingId: string, index: number): string {
  return `collection:${owingId}:${index}`;
}

export function parseCollectionIndex({ id, owingId }: { id: string; owingId: string }): number {
  return Number(id.slice(`collection:${owingId}:`.length));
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
