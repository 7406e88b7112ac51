import { listBadges } from './listBadges';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import { createPause, createSummary, type SummaryOptions } from '../../../test/factories';

const FORTNIGHTLY = createDoses(
  { morning: 1 },
  { kind: 'interval', everyNDays: 14, firstDate: TODAY },
);

describe('listBadges', () => {
  it.each<[string, string[], SummaryOptions]>([
    [
      'an unsupplied dose',
      ['Was due 25 Jan'],
      { stockUnits: 1, doses: FORTNIGHTLY, date: getDay(15) },
    ],
    [
      'no stock long before the next dose',
      [],
      { stockUnits: 1, doses: FORTNIGHTLY, date: getDay(1) },
    ],
    ['a past run-out', ['Ran out 21 Jan, by our count'], { stockUnits: 10, date: getDay(24) }],
    ['no as-needed stock', ['Out of stock'], { stockUnits: 0, doses: [] }],
    ['part of a dose', ['Not enough for today'], { stockUnits: 0.5 }],
    [
      'a future pause with no end',
      ['Paused from 31 Jan'],
      { stockUnits: 21, extraRecords: { pauses: [createPause({ startDate: getDay(20) })] } },
    ],
  ])('for %s gives %j', (_description, expectedLabels, options) => {
    const badges = listBadges(createSummary(options), options.date ?? TODAY);

    expect(badges.map(badge => badge.label)).toEqual(expectedLabels);
  });
});
