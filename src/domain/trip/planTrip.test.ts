import { planTrip } from './planTrip';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay } from '../../../test/dates';
import { createPause, createSummary, type SummaryOptions } from '../../../test/factories';
import { toQuantity } from '../quantity/quantity';

function planFortyDayTrip(options: SummaryOptions) {
  return planTrip([createSummary(options)], { startDate: getDay(10), endDate: getDay(49) })[0]!;
}

describe('planTrip', () => {
  it('packs the doses of both travel days and the days between', () => {
    expect(planFortyDayTrip({}).packQuantity).toBe(toQuantity(40));
  });

  it('packs a weekly dose only for its weekdays', () => {
    expect(
      planFortyDayTrip({ doses: createDoses({ morning: 2 }, { kind: 'weekdays', weekdays: [2] }) })
        .packQuantity,
    ).toBe(toQuantity(10));
  });

  it('packs nothing after the end of a course', () => {
    expect(planFortyDayTrip({ endDate: getDay(14) }).packQuantity).toBe(toQuantity(5));
  });

  it('packs nothing for paused days', () => {
    const pauses = [createPause({ startDate: getDay(10), endDate: getDay(19) })];

    expect(planFortyDayTrip({ extraRecords: { pauses } }).packQuantity).toBe(toQuantity(30));
  });

  it('reports no shortage when the stock covers the last day exactly', () => {
    expect(planFortyDayTrip({ stockUnits: 50 }).shortage).toBeNull();
  });

  it('collects a shortage by the day before departure', () => {
    expect(planFortyDayTrip({ stockUnits: 19, script: {} }).shortage).toEqual({
      quantity: toQuantity(31),
      supplyCount: 2,
      collectByDate: getDay(9),
      isNewScriptNeeded: false,
    });
  });

  it('collects by the reorder date when that is earlier', () => {
    expect(planFortyDayTrip({ stockUnits: 9, script: {} }).shortage?.collectByDate).toBe(getDay(2));
  });

  it('collects by the expiry date when that is earlier', () => {
    expect(planFortyDayTrip({ script: { expiryDate: getDay(4) } }).shortage?.collectByDate).toBe(
      getDay(4),
    );
  });

  it('needs a new script when the repeats do not cover the shortage', () => {
    expect(planFortyDayTrip({ stockUnits: 19, script: { repeatsLeft: 1 } }).shortage).toMatchObject(
      { supplyCount: 2, isNewScriptNeeded: true },
    );
  });

  it('never needs a script for a non-prescription item', () => {
    expect(planFortyDayTrip({ isPrescription: false }).shortage).toMatchObject({
      supplyCount: null,
      isNewScriptNeeded: false,
    });
  });

  it('needs a second bottle when the first is discarded during the trip', () => {
    const item = planFortyDayTrip({
      stockUnits: 100,
      usesPerUnit: toQuantity(100),
      discardAfterDays: 28,
    });

    expect(item).toMatchObject({ containerCount: 2, shortage: { quantity: toQuantity(100) } });
  });
});
