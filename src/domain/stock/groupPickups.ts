import { orderStockEvents } from './orderStockEvents';
import type { Pickup, StockEvent } from './stockEvent';
import { addDays, type CalendarDate, getEarlierDate } from '../calendar/calendarDate';
import { findLowerBound } from '../collections';
import { getNextSupply, getSupplyId, type Supply } from '../scripts/supply';

/** Two records of one supply that are dated further apart than this are two visits to the pharmacy. */
const SAME_PICKUP_MAX_DAYS = 20;

/** One visit to the pharmacy, with each device's record of it, earliest first. */
export type PickupGroup = { copies: [Pickup, ...Pickup[]]; supply: Supply | null };

/**
 * Returns the `knownPickupIds` of a pickup that is recorded for `date`. They include the latest
 * pickups however old, because `date` falls back to theirs if it came from a clock that was ahead.
 */
export function listKnownPickupIds(events: readonly StockEvent[], date: CalendarDate): string[] {
  const pickups = orderStockEvents(events).filter(event => event.kind === 'pickup');
  const firstDate = getEarlierDate(
    addDays(date, -SAME_PICKUP_MAX_DAYS),
    pickups.at(-1)?.date ?? date,
  );
  return pickups.filter(pickup => pickup.date >= firstDate).map(pickup => pickup.id);
}

/** The user could see one when they recorded the other, so they meant a second pickup. */
function areKnownToDiffer(left: Pickup, right: Pickup): boolean {
  return Boolean(
    left.knownPickupIds?.includes(right.id) || right.knownPickupIds?.includes(left.id),
  );
}

function isCopy(pickup: Pickup, other: Pickup): boolean {
  if (pickup.supply && other.supply) {
    const hasSameCode = pickup.code !== null && pickup.code === other.code;
    return hasSameCode || getSupplyId(pickup.supply) === getSupplyId(other.supply);
  }
  const isKnowledgeStored = pickup.knownPickupIds !== null || other.knownPickupIds !== null;
  return isKnowledgeStored && pickup.date === other.date && pickup.quantity === other.quantity;
}

/** A device that has missed pickups names a supply that is already used, so any supply can match. */
function findGroup(
  recentGroups: readonly PickupGroup[],
  pickup: Pickup,
  isSupplyUsed: boolean,
): PickupGroup | undefined {
  const candidates = recentGroups.filter(
    ({ copies }) => !copies.some(copy => areKnownToDiffer(pickup, copy)),
  );
  const hasSamePrescription = ({ supply }: PickupGroup) =>
    supply?.prescriptionId === pickup.supply?.prescriptionId;
  return (
    candidates.find(({ copies }) => copies.some(copy => isCopy(pickup, copy))) ??
    (isSupplyUsed ? candidates.find(hasSamePrescription) : undefined)
  );
}

/** Returns the first supply from `supply` on that no group has used. */
function findUnusedSupply(supply: Supply, groupsBySupplyId: Map<string, PickupGroup>): Supply {
  const group = groupsBySupplyId.get(getSupplyId(supply));
  return group
    ? findUnusedSupply(getNextSupply(supply, countUsedSupplies(group)), groupsBySupplyId)
    : supply;
}

export function countUsedSupplies({ copies }: PickupGroup): number {
  return Math.max(...copies.map(copy => copy.supplyCount));
}

/**
 * Groups `sortedPickups` by real event. A later pickup of a supply that is already used was recorded
 * on a device that had not synced, so it uses the prescription's next supply.
 */
export function groupPickups(sortedPickups: readonly Pickup[]): PickupGroup[] {
  const groups: PickupGroup[] = [];
  const groupsBySupplyId = new Map<string, PickupGroup>();

  for (const pickup of sortedPickups) {
    const firstDate = addDays(pickup.date, -SAME_PICKUP_MAX_DAYS);
    const isRecent = (index: number) => (groups[index]?.copies[0].date ?? firstDate) >= firstDate;
    const recentGroups = groups.slice(findLowerBound(0, groups.length, isRecent));
    const supply = pickup.supply && findUnusedSupply(pickup.supply, groupsBySupplyId);

    let group = findGroup(recentGroups, pickup, supply !== pickup.supply);
    if (group) {
      group.copies.push(pickup);
    } else {
      group = { copies: [pickup], supply: null };
      groups.push(group);
    }
    if (supply && !group.supply) {
      group.supply = supply;
      groupsBySupplyId.set(getSupplyId(supply), group);
    }
  }
  return groups;
}
