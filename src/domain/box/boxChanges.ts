import type { Box, BoxLayout, Fill } from './box';
import { buildBoxContents, findFirstUnfilledDate } from './boxContents';
import { getCurrentStartDate } from './boxCycle';
import { planHeldDays } from './boxDayChanges';
import type { BoxModel } from './boxModel';
import { isFillInProgress } from './fillSession';
import { addDays, type CalendarDate, getLaterDate } from '../calendar/calendarDate';
import { getBoxId } from '../records/derivedIds';
import { deleteRecord, putRecord, type RecordChange } from '../records/recordChange';
import { SLOTS } from '../schedules/schedule';

function hasSameCycles(left: BoxLayout, right: BoxLayout, today: CalendarDate): boolean {
  return (
    left.lengthDays === right.lengthDays &&
    getCurrentStartDate(left, today) === getCurrentStartDate(right, today)
  );
}

type BoxRecords = { profileId: string; box: Box | null; fills: readonly Fill[] };

/** Filled cells keep their dates. A new length or start date ends a session that is in progress. */
export function planBoxSave(
  { profileId, box, fills }: BoxRecords,
  layout: BoxLayout,
  today: CalendarDate,
): RecordChange[] {
  const slots = SLOTS.filter(slot => layout.slots.includes(slot));
  const fields = { ...layout, slots, id: getBoxId(profileId), profileId };
  if (box && hasSameCycles(box, layout, today)) {
    return [putRecord('boxes', { ...fields, nextFillDate: box.nextFillDate })];
  }
  const firstDate = getLaterDate(layout.startDate, today);
  const nextFillDate = findFirstUnfilledDate(buildBoxContents(fills, today), firstDate);
  return [
    putRecord('boxes', { ...fields, nextFillDate }),
    ...fills
      .filter(isFillInProgress)
      .map(fill => putRecord('fills', { ...fill, session: { ...fill.session, isComplete: true } })),
  ];
}

export function planFillSkip({ box, nextFill }: BoxModel): RecordChange {
  const { startDate, lengthDays } = nextFill;
  return putRecord('boxes', { ...box, nextFillDate: addDays(startDate, lengthDays) });
}

function deleteFills(fills: readonly Fill[]): RecordChange[] {
  return fills.map(fill => deleteRecord('fills', fill.id));
}

/** The boxed tablets count as pack stock again, and the rest of the cycle is due to be filled. */
export function planBoxEmptying(model: BoxModel, fills: readonly Fill[]): RecordChange[] {
  const { box, today } = model;
  const nextFillDate = getLaterDate(box.startDate, today);
  return [
    putRecord('boxes', { ...box, nextFillDate }),
    ...deleteFills(fills),
    ...planHeldDays(model),
  ];
}

export function planBoxRemoval(model: BoxModel, fills: readonly Fill[]): RecordChange[] {
  return [deleteRecord('boxes', model.box.id), ...deleteFills(fills), ...planHeldDays(model)];
}
