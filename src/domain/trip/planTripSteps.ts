import { sortBy } from 'es-toolkit/array';

import { listTripSupplies, type TripSupply } from './listTripSupplies';
import type { SupplyState } from './tripShortage';
import { findLastHomeDay, type TripWindow } from './tripWindow';
import { type CalendarDate, type EpochDay, fromEpochDay } from '../calendar/calendarDate';
import { groupBy, sumBy } from '../collections';

/** A pickup this close to the trip also collects the later supplies, which saves a second visit. */
const COMBINED_PICKUP_DAYS = 14;

/** What to get from one source by `date`, which is never before today. */
export type TripStep = Pick<TripSupply, 'source' | 'quantity' | 'supplyCount' | 'allowedDate'> & {
  date: CalendarDate;
  /** It would be due by `date` without the trip too. */
  isUsual: boolean;
};

type DatedSupply = TripSupply & { day: EpochDay };

function combineLastPickups(
  supplies: readonly TripSupply[],
  lastPickupDay: EpochDay,
): TripSupply[] {
  const combinedSupplies: TripSupply[] = [];
  for (const supply of supplies) {
    const previous = combinedSupplies.at(-1);
    const isCombined =
      previous?.source === supply.source &&
      previous.latestDay >= lastPickupDay - COMBINED_PICKUP_DAYS &&
      !supply.script?.intervalDays;
    const latestDay = Math.min(supply.latestDay, isCombined ? previous.latestDay : Infinity);
    combinedSupplies.push({ ...supply, latestDay });
  }
  return combinedSupplies;
}

/** Works back from the last supply, so that each leaves room for the days between it and the next. */
function assignDays(supplies: readonly TripSupply[], { earlierTrips }: TripWindow): DatedSupply[] {
  const datedSupplies: DatedSupply[] = [];
  let scriptLimitDay = Infinity;
  for (const supply of [...supplies].reverse()) {
    const latestDay = Math.min(supply.latestDay, supply.script ? scriptLimitDay : Infinity);
    const day = Math.max(supply.earliestDay, findLastHomeDay(earlierTrips, latestDay));
    if (supply.script) {
      scriptLimitDay = day - supply.script.intervalDays;
    }
    datedSupplies.push({ ...supply, day });
  }
  return sortBy(datedSupplies.reverse(), ['day']);
}

function createStep(supplies: [DatedSupply, ...DatedSupply[]]): TripStep {
  const [{ source, day, supplyCount, allowedDate }] = supplies;
  return {
    source,
    date: fromEpochDay(day),
    quantity: sumBy(supplies, supply => supply.quantity),
    supplyCount: supplyCount && sumBy(supplies, supply => supply.supplyCount ?? 0),
    allowedDate,
    isUsual: supplies.every(supply => supply.usualDay <= day),
  };
}

/** Returns, by date, the steps that supply every dose until the spare days end. */
export function planTripSteps(state: SupplyState, tripWindow: TripWindow): TripStep[] {
  const supplies = combineLastPickups(
    listTripSupplies(state, tripWindow),
    tripWindow.lastPickupDay,
  );
  const groups = groupBy(assignDays(supplies, tripWindow), ({ source, day }) => `${source}/${day}`);
  return Array.from(groups.values(), createStep);
}
