import { findRecentPickup, isPickupDateRequired } from './pickupQueries';
import type { Pickup } from './stockEvent';
import { getDay, TODAY } from '../../../test/dates';
import { createPickup, createSummary } from '../../../test/factories';
import { toLocalInstant } from '../calendar/calendarDate';

describe('isPickupDateRequired', () => {
  it.each([
    [29, false],
    [30, true],
    [44, true],
  ])('on day %i of a stock of 30 returns %s', (day, expected) => {
    const date = getDay(day);

    expect(isPickupDateRequired(createSummary({ date }), date)).toBe(expected);
  });
});

describe('findRecentPickup', () => {
  function findOnDay(pickup: Pickup, day: number) {
    const date = getDay(day);
    return findRecentPickup(createSummary({ date, extraRecords: { stockEvents: [pickup] } }), date);
  }

  it('returns a pickup dated three days ago', () => {
    expect(findOnDay(createPickup(), 3)).toMatchObject({ date: TODAY });
  });

  it('ignores a pickup dated four days ago', () => {
    expect(findOnDay(createPickup(), 4)).toBeUndefined();
  });

  it('returns a backdated pickup that was entered yesterday', () => {
    const pickup = createPickup({ recordedAt: toLocalInstant(getDay(19)).getTime() });

    expect(findOnDay(pickup, 20)).toMatchObject({ date: TODAY });
  });
});
