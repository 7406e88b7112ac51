import { getDay } from '../../../test/dates';
import { createScript, createSummary } from '../../../test/factories';

describe('projected pickups', () => {
  it('collect each supply on its reorder date', () => {
    const { projectedPickups } = createSummary({ stockUnits: 10, script: { repeatsLeft: 2 } });

    expect(projectedPickups.map(pickup => pickup.date)).toEqual([getDay(3), getDay(33)]);
  });

  it('cover stock 10 and 2 × 30 until day 70', () => {
    expect(createSummary({ stockUnits: 10, script: { repeatsLeft: 2 } }).coveredUntilDate).toBe(
      getDay(70),
    );
  });

  it('stop at the expiry of the script', () => {
    expect(
      createSummary({ stockUnits: 10, script: { expiryDate: getDay(20) } }).coveredUntilDate,
    ).toBe(getDay(40));
  });

  it('collect an overdue supply today', () => {
    expect(createSummary({ stockUnits: 2, script: {} }).projectedPickups[0]?.date).toBe(getDay(0));
  });

  it('continue with a queued script', () => {
    const scripts = [
      createScript({ id: 'queued', savedState: 'queued', repeatsLeft: 1, expiryDate: getDay(360) }),
    ];

    expect(
      createSummary({ stockUnits: 10, script: { repeatsLeft: 1 }, extraRecords: { scripts } })
        .coveredUntilDate,
    ).toBe(getDay(70));
  });
});
