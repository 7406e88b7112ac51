import type { RefillPredicate } from './createRefillPredicate';
import { orderStockEvents } from './orderStockEvents';
import type { Pickup, StockEvent } from './stockEvent';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getEarlierDate,
} from '../calendar/calendarDate';
import { findLowerBound } from '../collections';
import { getNextSupply, getSupplyId, type Supply } from '../scripts/supply';

/** Two records of one supply that are dated further apart than this are two visits to the pharmacy. */
export const SAME_PICKUP_MAX_DAYS = 20;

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
  candidates: readonly PickupGroup[],
  pickup: Pickup,
  isSupplyUsed: boolean,
): PickupGroup | undefined {
  const hasSamePrescription = ({ supply }: PickupGroup) =>
    supply?.prescriptionId === pickup.supply?.prescriptionId;
  return (
    candidates.find(({ copies }) => copies.some(copy => isCopy(pickup, copy))) ??
    (isSupplyUsed ? candidates.find(hasSamePrescription) : undefined)
  );
}

export function countUsedSupplies({ copies }: PickupGroup): number {
  return Math.max(...copies.map(copy => copy.supplyCount));
}

/** The supplies of one prescription that have a pickup, and the group that used the latest of them. */
type UsedSupplies = { numbers: Set<number>; latestSupply: Supply; latestGroup: PickupGroup };

/** True if a later supply was collected well before `pickup`, and its device did not know of that. */
function hasMissedLaterSupply(pickup: Pickup, supply: Supply, used: UsedSupplies): boolean {
  const { copies } = used.latestGroup;
  return (
    used.latestSupply.supplyNumber < supply.supplyNumber &&
    countDaysBetween(copies[0].date, pickup.date) > SAME_PICKUP_MAX_DAYS &&
    pickup.knownPickupIds !== null &&
    !copies.some(copy => areKnownToDiffer(pickup, copy))
  );
}

function findUnusedSupply(pickup: Pickup, used: UsedSupplies | undefined): Supply | null {
  const { supply } = pickup;
  if (!supply || !used) {
    return supply;
  }
  return used.numbers.has(supply.supplyNumber) || hasMissedLaterSupply(pickup, supply, used)
    ? getNextSupply(used.latestSupply, countUsedSupplies(used.latestGroup))
    : supply;
}

function addUsedSupply(
  used: UsedSupplies | undefined,
  supply: Supply,
  group: PickupGroup,
): UsedSupplies {
  const numbers = (used?.numbers ?? new Set<number>()).add(supply.supplyNumber);
  return used && used.latestSupply.supplyNumber < supply.supplyNumber
    ? used
    : { numbers, latestSupply: supply, latestGroup: group };
}

/**
 * Groups `sortedPickups` by real event. A later pickup of a supply that is already used was recorded
 * on a device that had not synced, so it uses the prescription's next supply.
 */
export function groupPickups(
  sortedPickups: readonly Pickup[],
  isRefillDue: RefillPredicate,
): PickupGroup[] {
  const groups: PickupGroup[] = [];
  const usedByPrescriptionId = new Map<string | undefined, UsedSupplies>();

  for (const pickup of sortedPickups) {
    const firstDate = addDays(pickup.date, -SAME_PICKUP_MAX_DAYS);
    const isRecent = (index: number) => (groups[index]?.copies[0].date ?? firstDate) >= firstDate;
    const candidates = groups
      .slice(findLowerBound(0, groups.length, isRecent))
      .filter(
        ({ copies }) =>
          !copies.some(copy => areKnownToDiffer(pickup, copy)) && !isRefillDue(copies[0], pickup),
      );
    const used = usedByPrescriptionId.get(pickup.supply?.prescriptionId);
    const supply = findUnusedSupply(pickup, used);

    let group = findGroup(candidates, pickup, supply !== pickup.supply);
    if (group) {
      group.copies.push(pickup);
    } else {
      group = { copies: [pickup], supply: null };
      groups.push(group);
    }
    if (supply && !group.supply) {
      group.supply = supply;
      usedByPrescriptionId.set(supply.prescriptionId, addUsedSupply(used, supply, group));
    }
  }
  return groups;
}
