import { createBox } from '../../../test/boxFactories';
import { getDay, TODAY } from '../../../test/dates';
import { createPickup, createSummary, type SummaryOptions } from '../../../test/factories';
import { toQuantity } from '../quantity/quantity';
import { listReminderItems } from '../reminders/listReminderItems';

/** One tablet a day, with `units` collected on day 0 and 14 days between supplies. */
function summarizeSupply(units: number, { script, extraRecords, ...options }: SummaryOptions = {}) {
  const quantity = toQuantity(units);
  return createSummary({
    stockUnits: 0,
    script: { supplyIntervalDays: 14, repeatsLeft: 2, quantity, ...script },
    extraRecords: { stockEvents: [createPickup({ quantity })], ...extraRecords },
    ...options,
  });
}

describe('supplyIntervalDays', () => {
  it('defers the reorder date to the next supply', () => {
    expect(summarizeSupply(20)).toMatchObject({
      nextSupplyDate: getDay(14),
      dueDate: getDay(14),
      forecast: { reorderDate: getDay(14), runOutDate: getDay(20) },
    });
  });

  it.each([14, 15])('keeps the deferred reorder date on day %i', dayOffset => {
    expect(summarizeSupply(20, { date: getDay(dayOffset) })).toMatchObject({
      nextSupplyDate: null,
      forecast: { reorderDate: getDay(14) },
    });
  });

  it('keeps the deferred reminder on its own date', () => {
    const date = getDay(14);

    const items = listReminderItems([summarizeSupply(16, { date })], date);

    expect(items.filter(item => item.type === 'reorder')).toMatchObject([{ date }]);
  });

  it('leaves a later reorder date unchanged', () => {
    expect(summarizeSupply(30).dueDate).toBe(getDay(23));
  });

  it.each([
    [13, 'sufficient', []],
    [14, 'reorderDue', ['reorder']],
  ])('gives day %i the stock status %s', (dayOffset, stockStatus, attentionReasons) => {
    expect(summarizeSupply(16, { date: getDay(dayOffset) })).toMatchObject({
      stockStatus,
      attentionReasons,
    });
  });

  it.each([
    [13, ['supplyGap']],
    [14, []],
  ])('gives a supply of %i the attention reasons %j', (units, expectedReasons) => {
    expect(summarizeSupply(units).attentionReasons).toEqual(expectedReasons);
  });

  it('does not hide a run-out', () => {
    expect(summarizeSupply(10, { date: getDay(12) }).stockStatus).toBe('ranOut');
  });

  it('defers an as-needed medication that is low', () => {
    expect(summarizeSupply(5, { doses: [], lowStockLevel: toQuantity(5) })).toMatchObject({
      stockStatus: 'low',
      dueDate: getDay(14),
    });
  });

  it('defers the collect-by date of a fill', () => {
    const box = createBox({ lengthDays: 7, nextFillDate: getDay(7) });

    expect(summarizeSupply(20, { extraRecords: { box } }).collectBy).toEqual({
      date: getDay(14),
      fillDate: getDay(14),
    });
  });

  it.each([
    ['the first supply of an original', { isFirstSupplyPending: true }],
    ['a script that expires before its next supply', { expiryDate: getDay(10) }],
  ])('does not defer %s', (_condition, script) => {
    expect(summarizeSupply(20, { script }).dueDate).toBe(getDay(13));
  });

  it('separates the projected pickups', () => {
    expect(summarizeSupply(10).projectedPickups.map(pickup => pickup.date)).toEqual([
      getDay(14),
      getDay(28),
    ]);
  });

  it('defers the reorder reminder, and announces a supply gap at the lead days', () => {
    const items = listReminderItems([summarizeSupply(10)], TODAY);

    expect(items.filter(item => item.type === 'reorder')).toMatchObject([
      { date: getDay(14) },
      { date: getDay(3), reason: 'supplyGap' },
    ]);
  });
});
