import { describeTrip, describeTripStatus } from './describeTrip';
import { getDay, TODAY } from '../../../test/dates';
import {
  createOwing,
  createPickup,
  createScript,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { createTrip } from '../../../test/tripFactories';
import { summarizeMedication } from '../../domain/medications/summarizeMedication';
import { toQuantity } from '../../domain/quantity/quantity';
import { planTrip } from '../../domain/trip/planTrip';
import type { Trip } from '../../domain/trip/trip';
import { joinDetails } from '../../shared/format/formatText';

function describePlan(trip: Trip, options: SummaryOptions) {
  const items = planTrip([createSummary(options)], trip);
  return {
    status: describeTripStatus(items, trip, TODAY).title,
    rows: describeTrip(items, trip, TODAY).flatMap(({ title, rows }) =>
      rows.map(row => `${title}: ${joinDetails(row.instruction, row.detail)}`),
    ),
  };
}

describe('describeTrip', () => {
  it('gives the all-clear when the stock covers the spare days', () => {
    expect(describePlan(createTrip(10, 20), { stockUnits: 24 })).toEqual({
      status: 'You have enough for 11 days away',
      rows: ['What to pack: 14 tablets'],
    });
  });

  it('says to collect an owing', () => {
    const extraRecords = { owings: [createOwing({ quantity: toQuantity(20) })] };
    const options = { stockUnits: 20, script: { repeatsLeft: 0 }, extraRecords };

    expect(describePlan(createTrip(15, 35), options).rows).toEqual([
      'Collect before you go: Collect the owing 20 tablets by Sun 24 Jan · Short by 19 tablets',
      'What to pack: 24 tablets',
    ]);
  });

  it('lists the usual pickups before a distant trip, and what must be in hand', () => {
    expect(describePlan(createTrip(85, 105), { stockUnits: 25, script: {} })).toEqual({
      status: 'Your usual pickups cover 21 days away',
      rows: [
        'Collect before you go: Usual pickups by 29 Jan, 28 Feb and 30 Mar · Have 24 tablets in hand for the trip by Mon 5 Apr',
        'What to pack: 24 tablets',
      ],
    });
  });

  it('gives the last repeat and the new script their own dates', () => {
    const options = { stockUnits: 25, script: { repeatsLeft: 1 } };

    expect(describePlan(createTrip(60, 70), options).rows).toEqual([
      'Needs a new script first: Collect 1 supply on a new script by Sun 28 Feb · Have 14 tablets in hand for the trip by Thu 11 Mar',
      'Collect before you go: Collect 1 supply by Fri 29 Jan',
      'What to pack: 14 tablets',
    ]);
  });

  it('warns about an as-needed medication at zero', () => {
    expect(describePlan(createTrip(10, 20), { doses: [], stockUnits: 0, script: {} })).toEqual({
      status: '1 medicine will be short',
      rows: [
        'Collect before you go: Collect 1 supply today · Out of stock',
        'What to pack: As needed · you have 0 tablets',
      ],
    });
  });

  it('does not claim that a new script is needed when none is saved', () => {
    expect(describePlan(createTrip(10, 49), {}).rows[0]).toBe(
      'Check before you go: Collect more by Wed 20 Jan · Short by 23 tablets · No script details are saved, so Daysworth doesn’t know if you need a new one',
    );
  });

  it('asks for a new script when the only one is superseded', () => {
    const extraRecords = { scripts: [createScript({ savedState: 'superseded' })] };

    expect(describePlan(createTrip(10, 49), { extraRecords }).rows[0]).toMatch(
      /^Needs a new script first/,
    );
  });

  it.each<[string, SummaryOptions]>([
    ['Collect while you’re away', { script: {} }],
    ['Check now', {}],
  ])('has the heading "%s" once the trip has started', (expectedTitle, options) => {
    expect(describePlan(createTrip(-2, 40), options).rows[0]).toContain(`${expectedTitle}:`);
  });

  it('says when the script next allows a supply', () => {
    const extraRecords = { stockEvents: [createPickup({ date: getDay(-2) })] };
    const options = { script: { supplyIntervalDays: 14 }, extraRecords };

    expect(describePlan(createTrip(10, 49), options).rows[0]).toBe(
      'Too soon for the next supply: Ask your doctor or pharmacist by Wed 20 Jan · Short by 23 tablets · The script allows no more until Sat 23 Jan',
    );
  });

  it('withholds the all-clear while damage is unchecked', () => {
    const trip = createTrip(10, 20);
    const summary = summarizeMedication(
      { ...createSummary().records, hasUncheckedDamage: true },
      TODAY,
      7,
    );

    expect(describeTripStatus(planTrip([summary], trip), trip, TODAY).tone).toBe('warning');
  });
});
