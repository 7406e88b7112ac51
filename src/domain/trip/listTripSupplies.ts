import { findShortDay, findShortQuantity, type SupplyState } from './tripShortage';
import { deferPickupDay, type TripWindow } from './tripWindow';
import {
  type CalendarDate,
  type EpochDay,
  fromEpochDay,
  toEpochDay,
} from '../calendar/calendarDate';
import { sumBy } from '../collections';
import { getSupplyQuantity } from '../medications/getSupplyQuantity';
import { getPackSize } from '../medications/medication';
import type { Quantity } from '../quantity/quantity';
import { isAsNeeded } from '../schedules/regimen';
import { countSupplies } from '../scripts/script';
import { listCollectableScripts } from '../scripts/scriptQueries';
import { getEarliestSupplyDay } from '../scripts/supplyInterval';
import { addSupply, advanceStock, type StockLevel } from '../stock/stockLevel';

/** Supplies are collected early to precede a script's expiry only this close to the trip. */
const EXPIRY_ADVANCE_DAYS = 30;

export type SupplySource =
  | 'owing'
  | 'script'
  /** A non-prescription item. */
  | 'purchase'
  | 'newScript'
  /** The script has a supply left, but its days between supplies do not allow it in time. */
  | 'earlySupply'
  /** No script is saved, so a repeat may or may not exist. */
  | 'unknownScript'
  /** Neither the script nor a pack size gives the quantity of a supply. */
  | 'unknownQuantity';

export type TripSupply = {
  source: SupplySource;
  quantity: Quantity;
  /** Null if `quantity` is not a number of whole supplies. */
  supplyCount: number | null;
  /** When it would be collected without the trip. Infinity if it would not be. */
  usualDay: EpochDay;
  earliestDay: EpochDay;
  latestDay: EpochDay;
  /** For a supply of a saved script. `intervalDays` must pass after the supply before it. */
  script?: { id: string; intervalDays: number };
  /** For an `earlySupply`, when the script can next be dispensed. */
  allowedDate?: CalendarDate;
};

/** The stock is short on `level.day`, even with `supplies`. */
type Shortage = {
  state: SupplyState;
  tripWindow: TripWindow;
  supplies: readonly TripSupply[];
  level: StockLevel;
  days: Pick<TripSupply, 'usualDay' | 'earliestDay' | 'latestDay'>;
};

function findOwingSupply({ state, supplies, days }: Shortage): TripSupply | null {
  const quantity = sumBy(state.openOwings, owing => owing.quantity);
  return quantity > 0 && supplies.length === 0
    ? { ...days, source: 'owing', quantity, supplyCount: null }
    : null;
}

/** Covers the days until `allowedDay`, or the whole trip if that is after the last pickup day. */
function createEarlySupply(
  { state, tripWindow, level, days }: Shortage,
  allowedDay: EpochDay,
): TripSupply {
  const isAway = allowedDay > tripWindow.lastPickupDay;
  return {
    ...days,
    source: 'earlySupply',
    quantity: findShortQuantity(state, level, isAway ? tripWindow.endDay : allowedDay),
    supplyCount: null,
    usualDay: isAway ? Infinity : days.usualDay,
    allowedDate: fromEpochDay(allowedDay),
  };
}

/** Returns the first script that has a supply left and is still valid when that can be collected. */
function findNextScript({ state, tripWindow, supplies, days }: Shortage) {
  const { scripts, lastPickup } = state;
  const scriptSupplies = supplies.filter(supply => supply.script);
  const previousDay =
    scriptSupplies.at(-1)?.earliestDay ?? (lastPickup ? toEpochDay(lastPickup.date) : -Infinity);

  for (const script of listCollectableScripts(scripts)) {
    const supplyIndex = scriptSupplies.filter(supply => supply.script?.id === script.id).length;
    const earliestDay = Math.max(
      tripWindow.today,
      getEarliestSupplyDay(script, supplyIndex, previousDay),
    );
    const expiryDay = toEpochDay(script.expiryDate);
    const neededDay = Math.min(days.latestDay, tripWindow.lastPickupDay - EXPIRY_ADVANCE_DAYS);
    if (supplyIndex < countSupplies(script) && Math.max(earliestDay, neededDay) <= expiryDay) {
      return { script, supplyIndex, earliestDay, expiryDay };
    }
  }
  return null;
}

function findScriptSupply(shortage: Shortage): TripSupply | null {
  const { state, tripWindow, level, days } = shortage;
  const nextScript = state.medication.isPrescription ? findNextScript(shortage) : null;
  if (!nextScript) {
    return null;
  }
  const { script, supplyIndex, earliestDay, expiryDay } = nextScript;
  const isDoseMissed = earliestDay > level.day && !isAsNeeded(state.regimen);
  if (isDoseMissed || earliestDay > tripWindow.lastPickupDay) {
    return createEarlySupply(shortage, earliestDay);
  }
  const quantity = script.quantity ?? getPackSize(state.medication);
  return {
    source: quantity ? 'script' : 'unknownQuantity',
    quantity: quantity ?? findShortQuantity(state, level, tripWindow.endDay),
    supplyCount: quantity ? 1 : null,
    usualDay: days.usualDay,
    earliestDay,
    latestDay: Math.min(days.latestDay, expiryDay),
    script: { id: script.id, intervalDays: getEarliestSupplyDay(script, supplyIndex, 0) },
  };
}

/** Such supplies have no limit, so all of those that the trip brings forward are added at once. */
function createSupplyWithoutScript({ state, tripWindow, level, days }: Shortage): TripSupply {
  const scriptSource = state.scripts.length > 0 ? 'newScript' : 'unknownScript';
  const source = state.medication.isPrescription ? scriptSource : 'purchase';
  const supplyQuantity = getSupplyQuantity(state);
  if (supplyQuantity === null) {
    const quantity = findShortQuantity(state, level, tripWindow.endDay);
    return { ...days, source, quantity, supplyCount: null };
  }
  const endDay = days.usualDay > tripWindow.lastPickupDay ? tripWindow.endDay : level.day + 1;
  const supplyCount = Math.ceil(findShortQuantity(state, level, endDay) / supplyQuantity);
  return { ...days, source, quantity: supplyCount * supplyQuantity, supplyCount };
}

/** Returns the supplies that make the stock last through `tripWindow`, in the order that they are used. */
export function listTripSupplies(state: SupplyState, tripWindow: TripWindow): TripSupply[] {
  const { today, endDay, lastPickupDay, earlierTrips } = tripWindow;
  const { usageModel, leadDays, collectBy } = state;
  const supplies: TripSupply[] = [];
  let { level } = state.balance;
  let shortDay = findShortDay(state, level, endDay);

  while (shortDay !== null && shortDay < endDay) {
    level = advanceStock(usageModel, level, shortDay);
    const fillPickupDay =
      collectBy && supplies.length === 0 ? toEpochDay(collectBy.date) : Infinity;
    const usualDay = Math.min(shortDay - leadDays, fillPickupDay);
    const latestDay = Math.min(deferPickupDay(earlierTrips, usualDay, shortDay), lastPickupDay);
    const days = { usualDay, earliestDay: today, latestDay };
    const shortage = { state, tripWindow, supplies, level, days };
    const supply =
      findOwingSupply(shortage) ??
      findScriptSupply(shortage) ??
      createSupplyWithoutScript(shortage);
    supplies.push(supply);
    level = addSupply(level, supply.quantity);
    shortDay = findShortDay(state, level, endDay);
  }
  return supplies;
}
