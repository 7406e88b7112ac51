import type { ResolvedScript, ScriptDetails } from './script';
import { findActiveScript } from './scriptQueries';
import {
  type CalendarDate,
  type EpochDay,
  fromEpochDay,
  toEpochDay,
} from '../calendar/calendarDate';
import type { Pickup } from '../stock/stockEvent';

/**
 * Returns the first day on which `script` can be dispensed after a supply on `previousSupplyDay`.
 * `supplyIndex` counts its remaining supplies from 0. The first supply of an original has no interval.
 */
export function getEarliestSupplyDay(
  script: Pick<ScriptDetails, 'supplyIntervalDays' | 'isFirstSupplyPending'>,
  supplyIndex: number,
  previousSupplyDay: EpochDay,
): EpochDay {
  const isFirstSupply = script.isFirstSupplyPending && supplyIndex === 0;
  return previousSupplyDay + (isFirstSupply ? 0 : (script.supplyIntervalDays ?? 0));
}

/**
 * Returns the date, past or future, from which the active script can be dispensed. It is null if
 * the script expires first, because the next supply then needs a new script.
 */
export function findEarliestSupplyDate(
  scripts: readonly ResolvedScript[],
  lastPickup: Pickup | null,
): CalendarDate | null {
  const script = findActiveScript(scripts);
  if (!script?.supplyIntervalDays || !lastPickup) {
    return null;
  }
  const date = fromEpochDay(getEarliestSupplyDay(script, 0, toEpochDay(lastPickup.date)));
  return date <= script.expiryDate ? date : null;
}
