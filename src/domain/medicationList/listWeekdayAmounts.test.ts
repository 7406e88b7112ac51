import { listWeekdayAmounts } from './listWeekdayAmounts';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import { createPause, createSummary, type SummaryOptions } from '../../../test/factories';
import { toUnits } from '../quantity/quantity';

const DAILY_STRENGTH = { id: 'daily', strength: '3 mg', doses: createDoses({ evening: 1 }) };
const EXTRA_DOSES = createDoses({ evening: 1.5 }, { kind: 'weekdays', weekdays: [1, 3, 5] });

function listTotals(extraStrength: SummaryOptions) {
  const summaries = [
    DAILY_STRENGTH,
    { strength: '1 mg', doses: EXTRA_DOSES, ...extraStrength },
  ].map(createSummary);
  return listWeekdayAmounts(summaries, TODAY).map(({ weekdays, totalMilligrams }) => [
    weekdays.join(''),
    totalMilligrams && toUnits(totalMilligrams),
  ]);
}

describe('listWeekdayAmounts', () => {
  it('adds the strengths for each set of weekdays', () => {
    expect(listTotals({})).toEqual([
      ['135', 4.5],
      ['2467', 3],
    ]);
  });

  it.each(['', '5/10 mg', '62.5 mcg'])(
    'gives no total that strength "%s" makes inexact',
    strength => {
      expect(listTotals({ strength })[0]).toEqual(['135', null]);
    },
  );

  it('is empty when every day is the same', () => {
    expect(listTotals({ doses: createDoses({ evening: 1 }) })).toEqual([]);
  });

  it('is empty when a dose does not follow the weekdays', () => {
    const doses = createDoses({ morning: 1 }, { kind: 'alternating', dayParity: 0 });

    expect(listTotals({ doses: [...EXTRA_DOSES, ...doses] })).toEqual([]);
  });

  it('does not add a strength that has a pause of its own', () => {
    const pauses = [createPause({ medicationId: 'paused' })];

    expect(listTotals({ id: 'paused', extraRecords: { pauses } })).toEqual([]);
  });

  it.each<[string, SummaryOptions]>([
    ['changes', { laterSteps: [{ startDate: getDay(2), doses: createDoses({ evening: 2 }) }] }],
    ['ends', { endDate: getDay(2) }],
    [
      'is paused',
      {
        id: 'paused',
        extraRecords: { pauses: [createPause({ medicationId: 'paused', startDate: getDay(2) })] },
      },
    ],
  ])('is empty when a dose %s within the week', (_event, options) => {
    expect(listTotals(options)).toEqual([]);
  });
});
