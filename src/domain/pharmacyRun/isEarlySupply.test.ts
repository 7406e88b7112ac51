import { isEarlySupply } from './isEarlySupply';
import { getDay } from '../../../test/dates';
import { createPickup, createSummary } from '../../../test/factories';
import { toQuantity } from '../quantity/quantity';

const extraRecords = { stockEvents: [createPickup()] };

describe('isEarlySupply', () => {
  it.each([
    [30, 20, true],
    [30, 21, false],
    [56, 50, true],
    [60, 50, true],
    [60, 51, false],
  ])('for a %i-day supply, %i days after the pickup, is %s', (units, dayCount, expected) => {
    const date = getDay(dayCount);
    const summary = createSummary({ script: { quantity: toQuantity(units) }, extraRecords, date });

    expect(isEarlySupply(summary, date)).toBe(expected);
  });

  it('is false for a non-prescription medication', () => {
    expect(isEarlySupply(createSummary({ isPrescription: false, extraRecords }), getDay(0))).toBe(
      false,
    );
  });
});
