import { planTrip } from './planTrip';
import type { Trip } from './trip';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import {
  createOwing,
  createPickup,
  createRecount,
  createScript,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { createTrip, formatStep } from '../../../test/tripFactories';
import { toQuantity } from '../quantity/quantity';

function listSteps(trip: Trip, options: SummaryOptions): string[] {
  return planTrip([createSummary(options)], trip)[0]!.steps.map(formatStep);
}

function createDatedStock(units: number, useByDay: number): SummaryOptions['extraRecords'] {
  const recount = { id: 'recount-2', recordedAt: 1, useByDate: getDay(useByDay) };
  return { stockEvents: [createRecount({ ...recount, quantity: toQuantity(units) })] };
}

describe('planTripSteps', () => {
  it('collects the supplies for a near trip by the day before departure', () => {
    expect(listSteps(createTrip(10, 49), { stockUnits: 19, script: {} })).toEqual(['script 60 d9']);
  });

  it('adds them to a usual pickup in the fortnight before', () => {
    expect(listSteps(createTrip(10, 49), { stockUnits: 9, script: {} })).toEqual(['script 60 d2']);
  });

  it('keeps the usual pickups before a distant trip', () => {
    expect(listSteps(createTrip(85, 105), { stockUnits: 25, script: {} })).toEqual([
      'script 30 d18',
      'script 30 d48',
      'script 30 d78',
    ]);
  });

  it('brings forward only the pickup that would fall in a distant trip', () => {
    expect(listSteps(createTrip(70, 90), { stockUnits: 25, script: {} })).toEqual([
      'script 30 d18',
      'script 30 d48',
      'script 30 d69',
    ]);
  });

  it('collects an owing before it asks for a new script', () => {
    const extraRecords = { owings: [createOwing({ quantity: toQuantity(20) })] };

    expect(
      listSteps(createTrip(15, 35), { stockUnits: 20, script: { repeatsLeft: 0 }, extraRecords }),
    ).toEqual(['owing 20 d13']);
  });

  it('dates the last repeat and the new script separately', () => {
    expect(listSteps(createTrip(60, 70), { stockUnits: 25, script: { repeatsLeft: 1 } })).toEqual([
      'script 30 d18',
      'newScript 30 d48',
    ]);
  });

  it('uses a queued script before it asks for a new one', () => {
    const scripts = [createScript({ id: 'script-2', savedState: 'queued' })];
    const options = { stockUnits: 25, script: { repeatsLeft: 1 }, extraRecords: { scripts } };

    expect(listSteps(createTrip(60, 70), options)).toEqual(['script 30 d18', 'script 30 d48']);
  });

  it.each([
    [3, ['script 30 d9']],
    [1, []],
  ])('covers %i spare days when the stock ends the day after the return', (spareDays, expected) => {
    expect(listSteps(createTrip(10, 20, { spareDays }), { stockUnits: 22, script: {} })).toEqual(
      expected,
    );
  });

  it('collects nothing during an earlier trip', () => {
    const extraRecords = { trips: [createTrip(10, 20)] };

    expect(listSteps(createTrip(21, 40), { script: {}, extraRecords })).toEqual(['script 30 d9']);
  });

  it('replaces stock that passes its use-by date during the trip', () => {
    const options = { script: {}, extraRecords: createDatedStock(100, 15) };

    expect(listSteps(createTrip(8, 20), options)).toEqual(['script 30 d7']);
  });

  it('includes a missed dose that is still to be taken', () => {
    const doses = createDoses(
      { morning: 1 },
      { kind: 'interval', everyNDays: 14, firstDate: TODAY },
    );

    expect(listSteps(createTrip(25, 30), { doses, stockUnits: 1, date: getDay(15) })).toEqual([
      'unknownScript 2 d15',
    ]);
  });
});

describe('planTripSteps without a usable script', () => {
  it('never needs a script for a non-prescription item', () => {
    expect(listSteps(createTrip(10, 49), { isPrescription: false })).toEqual(['purchase 23 d9']);
  });

  it('reports that no script is saved', () => {
    expect(listSteps(createTrip(10, 49), {})).toEqual(['unknownScript 23 d9']);
  });

  it('reports that the quantity per supply is unknown', () => {
    expect(listSteps(createTrip(10, 49), { script: { quantity: null } })).toEqual([
      'unknownQuantity 23 d9',
    ]);
  });

  it('collects by an expiry date shortly before the trip', () => {
    expect(listSteps(createTrip(10, 49), { script: { expiryDate: getDay(4) } })).toEqual([
      'script 30 d4',
    ]);
  });

  it('needs a new script after an expiry date long before the trip', () => {
    const options = { stockUnits: 25, script: { expiryDate: getDay(30) } };

    expect(listSteps(createTrip(85, 105), options)).toEqual([
      'script 30 d18',
      'newScript 30 d48',
      'newScript 30 d78',
    ]);
  });
});

describe('planTripSteps with 14 days between supplies, last collected on day -2', () => {
  const options = {
    script: { supplyIntervalDays: 14 },
    extraRecords: { stockEvents: [createPickup({ date: getDay(-2) })] },
  };

  it('spaces the pickups back from the departure', () => {
    expect(listSteps(createTrip(30, 80), options)).toEqual(['script 30 d15', 'script 30 d29']);
  });

  it('reports a supply that is not allowed until after the departure', () => {
    expect(listSteps(createTrip(20, 70), options)).toEqual(['script 30 d19', 'earlySupply 14 d19']);
  });

  it('reports the doses before the first allowed supply', () => {
    expect(listSteps(createTrip(20, 30), { ...options, stockUnits: 10 })).toEqual([
      'earlySupply 2 d3',
      'script 30 d12',
    ]);
  });
});

describe('planTripSteps for an as-needed medication', () => {
  const listAsNeededSteps = (options: SummaryOptions) =>
    listSteps(createTrip(10, 20), { doses: [], script: {}, ...options });

  it('has no steps while there is stock', () => {
    expect(listAsNeededSteps({ stockUnits: 1 })).toEqual([]);
  });

  it('collects today at zero', () => {
    expect(listAsNeededSteps({ stockUnits: 0 })).toEqual(['script 30 d0']);
  });

  it('collects today at lowStockLevel', () => {
    expect(listAsNeededSteps({ stockUnits: 5, lowStockLevel: toQuantity(5) })).toEqual([
      'script 30 d0',
    ]);
  });

  it('replaces stock that expires in the spare days', () => {
    expect(listAsNeededSteps({ extraRecords: createDatedStock(2, 22) })).toEqual(['script 30 d9']);
  });
});
