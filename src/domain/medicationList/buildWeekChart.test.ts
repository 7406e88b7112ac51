import { buildWeekChart, type ChartWeek } from './buildWeekChart';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import {
  createPause,
  createRecount,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { toQuantity, toUnits } from '../quantity/quantity';

const WEEK = { startDate: TODAY, endDate: getDay(6) };

function buildFirstWeek(options: SummaryOptions): ChartWeek {
  return buildWeekChart([createSummary(options)], WEEK, TODAY)[0]!;
}

function listUnits(options: SummaryOptions): number[] {
  return buildFirstWeek(options).slots[0]!.rows[0]!.doses.map(dose => toUnits(dose?.amount ?? 0));
}

describe('buildWeekChart', () => {
  it('splits the range into weeks from its first date', () => {
    const weeks = buildWeekChart([], { startDate: getDay(2), endDate: getDay(11) }, TODAY);

    expect(weeks.map(({ dates }) => [dates[0], dates.length])).toEqual([
      [getDay(2), 7],
      [getDay(9), 3],
    ]);
  });

  it('follows a taper to its last day', () => {
    const laterSteps = [{ startDate: getDay(2), doses: createDoses({ morning: 0.5 }) }];

    expect(listUnits({ laterSteps, endDate: getDay(3) })).toEqual([1, 1, 0.5, 0.5, 0, 0, 0]);
  });

  it('gives a patch only on its days', () => {
    const doses = createDoses(
      { morning: 1 },
      { kind: 'interval', everyNDays: 3, firstDate: getDay(1) },
    );

    expect(listUnits({ form: 'patch', unit: 'patch', doses })).toEqual([0, 1, 0, 0, 1, 0, 0]);
  });

  it('gives insulin without its priming', () => {
    const options = { doses: createDoses({ bedtime: 18 }), primingAmount: toQuantity(2) };

    expect(listUnits({ form: 'pen', unit: 'unit', ...options })[0]).toBe(18);
  });

  it('gives the days before a strength change the previous strength', () => {
    const strengthChange = { previousStrength: '250 mg', strength: '500 mg' };
    const stockEvents = [
      createRecount({ id: 'change', date: getDay(2), recordedAt: 1, strengthChange }),
    ];

    const { rows } = buildFirstWeek({ extraRecords: { stockEvents }, date: getDay(3) }).slots[0]!;

    expect(rows.map(row => [row.medication.strength, row.doses.filter(Boolean).length])).toEqual([
      ['250 mg', 2],
      ['500 mg', 5],
    ]);
  });

  it('leaves paused days empty', () => {
    const pauses = [createPause({ startDate: getDay(1), endDate: getDay(4) })];

    expect(listUnits({ extraRecords: { pauses } })).toEqual([1, 0, 0, 0, 0, 1, 1]);
  });

  it('lists a regular medication with extra doses both in the grid and beneath it', () => {
    const { slots, remainder } = buildFirstWeek({ asNeededAmount: toQuantity(2) });

    expect([slots.length, remainder.asNeeded.length]).toEqual([1, 1]);
  });

  it('lists a medication with no dose in the week as not due', () => {
    const doses = createDoses(
      { morning: 1 },
      { kind: 'monthly', everyNMonths: 6, firstDate: getDay(90) },
    );

    expect(buildFirstWeek({ doses }).remainder.notDue).toHaveLength(1);
  });

  it('lists a paused as-needed medication as not due', () => {
    const { remainder } = buildFirstWeek({ doses: [], extraRecords: { pauses: [createPause()] } });

    expect([remainder.asNeeded.length, remainder.notDue.length]).toEqual([0, 1]);
  });
});
