import { once } from 'es-toolkit/function';

import type { Owing } from './owing';
import type { Pickup } from './stockEvent';
import { countDaysBetween, toEpochDay } from '../calendar/calendarDate';
import { buildDoseTimeline } from '../schedules/buildDoseTimeline';
import { sumUsage } from '../schedules/doseTimeline';
import type { Schedule } from '../schedules/schedule';

/** A refill is due once two thirds of the days that a supply lasts have passed. */
const SUPPLY_DAYS_PER_ELAPSED_DAY = 1.5;

/** Returns true if `later` is dated too long after `earlier` to be a late record of that pickup. */
export type RefillPredicate = (earlier: Pickup, later: Pickup) => boolean;

export function createRefillPredicate(
  schedules: readonly Schedule[],
  owings: readonly Owing[],
): RefillPredicate {
  // Only pickups from unsynced devices are compared, so most summaries need neither of these.
  const getTimeline = once(() => buildDoseTimeline(schedules, []));
  const getOwedQuantities = once(
    () => new Map(owings.map(owing => [owing.pickupId, owing.quantity])),
  );
  const getFullQuantity = ({ id, quantity }: Pickup) =>
    quantity + (getOwedQuantities().get(id) ?? 0);

  return (earlier, later) => {
    const startDay = toEpochDay(earlier.date);
    const dayCount = Math.ceil(
      countDaysBetween(earlier.date, later.date) * SUPPLY_DAYS_PER_ELAPSED_DAY,
    );
    const usage = sumUsage(getTimeline(), startDay, startDay + dayCount);
    return usage > Math.max(getFullQuantity(earlier), getFullQuantity(later));
  };
}
