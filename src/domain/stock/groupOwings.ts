import { takeRightWhile } from 'es-toolkit/array';

import { SAME_PICKUP_MAX_DAYS } from './groupPickups';
import type { Owing } from './owing';
import { addDays, type CalendarDate } from '../calendar/calendarDate';
import { compareStrings, groupBy } from '../collections';

/** Each device's record of one owing. The largest is first, to match the lowest quantity received. */
export type OwingGroup = [Owing, ...Owing[]];

/** Returns the `knownOwingIds` of an owing that is recorded for `date`. */
export function listKnownOwingIds(owings: readonly Owing[], date: CalendarDate): string[] {
  const firstDate = addDays(date, -SAME_PICKUP_MAX_DAYS);
  return owings.filter(owing => owing.date >= firstDate).map(owing => owing.id);
}

function isUnawareOf({ knownOwingIds }: Owing, other: Owing): boolean {
  return knownOwingIds !== undefined && !knownOwingIds.includes(other.id);
}

function canBeCopies(left: Owing, right: Owing): boolean {
  return (
    (left.pickupId === null || right.pickupId === null) &&
    isUnawareOf(left, right) &&
    isUnawareOf(right, left)
  );
}

function isSameOwing(left: OwingGroup, right: OwingGroup): boolean {
  return (
    left[0].quantity === right[0].quantity &&
    left.every(owing => right.every(other => canBeCopies(owing, other)))
  );
}

/**
 * Groups the owings of one pickup, whose copies `firstPickupIds` maps to one id. An owing without a
 * pickup joins an equal one that another device recorded around its date.
 */
export function groupOwings(
  owings: readonly Owing[],
  firstPickupIds: ReadonlyMap<string | null, string>,
): OwingGroup[] {
  const largestFirst = [...owings].sort(
    (left, right) => right.quantity - left.quantity || compareStrings(left.id, right.id),
  );
  const owingsByPickup = groupBy(
    largestFirst,
    owing => firstPickupIds.get(owing.pickupId) ?? owing.id,
  );
  const earliestFirst = [...owingsByPickup.values()].sort(([left], [right]) =>
    compareStrings(left.date, right.date),
  );

  const groups: OwingGroup[] = [];
  for (const copies of earliestFirst) {
    const firstDate = addDays(copies[0].date, -SAME_PICKUP_MAX_DAYS);
    const group = takeRightWhile(groups, ([owing]) => owing.date >= firstDate).find(candidate =>
      isSameOwing(candidate, copies),
    );
    if (group) {
      group.push(...copies);
    } else {
      groups.push(copies);
    }
  }
  return groups;
}
