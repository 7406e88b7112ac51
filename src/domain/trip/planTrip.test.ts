import { planTrip } from './planTrip';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay } from '../../../test/dates';
import { createPause, createSummary, type SummaryOptions } from '../../../test/factories';
import { createTrip } from '../../../test/tripFactories';
import { toQuantity } from '../quantity/quantity';

function planFortyDayTrip(options: SummaryOptions, spareDays = 0) {
  return planTrip([createSummary(options)], createTrip(10, 49, { spareDays }))[0]!;
}

describe('planTrip', () => {
  it('packs the doses of both travel days and the days between', () => {
    expect(planFortyDayTrip({}).packQuantity).toBe(toQuantity(40));
  });

  it('packs the doses of the spare days', () => {
    expect(planFortyDayTrip({}, 3).packQuantity).toBe(toQuantity(43));
  });

  it('packs a weekly dose only for its weekdays', () => {
    expect(
      planFortyDayTrip({ doses: createDoses({ morning: 2 }, { kind: 'weekdays', weekdays: [2] }) })
        .packQuantity,
    ).toBe(toQuantity(10));
  });

  it('gives the shortage of a liquid that keeps in mL, not in whole bottles', () => {
    const liquid: SummaryOptions = { form: 'liquid', unit: 'mL', unitsPerPack: toQuantity(200) };

    expect(planFortyDayTrip(liquid).shortQuantity).toBe(toQuantity(20));
  });

  it('packs nothing after the end of a course', () => {
    expect(planFortyDayTrip({ endDate: getDay(14) }).packQuantity).toBe(toQuantity(5));
  });

  it('packs nothing for paused days', () => {
    const pauses = [createPause({ startDate: getDay(10), endDate: getDay(19) })];

    expect(planFortyDayTrip({ extraRecords: { pauses } }).packQuantity).toBe(toQuantity(30));
  });

  it('counts only the remaining days of a trip that has started', () => {
    expect(planFortyDayTrip({ date: getDay(40) }).packQuantity).toBe(toQuantity(10));
  });

  it('reports no shortage when the stock covers the last day exactly', () => {
    expect(planFortyDayTrip({ stockUnits: 50 })).toMatchObject({ shortQuantity: 0, steps: [] });
  });

  it('includes the doses before departure in shortQuantity', () => {
    expect(planFortyDayTrip({ stockUnits: 19 }).shortQuantity).toBe(toQuantity(31));
  });

  it('needs a second bottle when the first is discarded during the trip', () => {
    const item = planFortyDayTrip({
      stockUnits: 100,
      usesPerUnit: toQuantity(100),
      discardAfterDays: 28,
    });

    expect(item).toMatchObject({ containerCount: 2, shortQuantity: toQuantity(100) });
  });

  it('ignores the saved dates of a trip that is being edited', () => {
    const trips = [createTrip(5, 12, { id: 'trip-10' })];

    expect(planFortyDayTrip({ extraRecords: { trips } }).lastPickupDate).toBe(getDay(9));
  });
});
