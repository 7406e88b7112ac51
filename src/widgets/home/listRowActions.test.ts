import { listRowActions, type RowAction } from './listRowActions';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { getDay, TODAY } from '../../../test/dates';
import { createOwing, createSummary, type SummaryOptions } from '../../../test/factories';

describe('listRowActions', () => {
  it.each<[string, RowAction[], SummaryOptions]>([
    ['a medication that is on track', [], {}],
    ['a past run-out', ['collected', 'count'], { stockUnits: 10, date: getDay(24) }],
    [
      'a reorder with a code',
      ['showCode'],
      { stockUnits: 5, script: { code: createSampleCode(1) } },
    ],
    ['a reorder that needs no script', ['collected'], { stockUnits: 5, isPrescription: false }],
    [
      'a reorder with an expired script',
      ['planVisit'],
      { stockUnits: 5, script: { expiryDate: getDay(-1) } },
    ],
    ['an owing', ['collectOwing'], { extraRecords: { owings: [createOwing()] } }],
    [
      'no repeats and a distant book-by date',
      ['deferRenewal', 'planVisit'],
      { stockUnits: 371, script: { repeatsLeft: 0 } },
    ],
    ['an expiry with a near book-by date', ['planVisit'], { script: { expiryDate: getDay(21) } }],
    ['a finished course', ['archive'], { endDate: getDay(2), date: getDay(5) }],
    ['as-needed stock', ['usedOne'], { doses: [] }],
  ])('for %s gives %j', (_description, expectedActions, options) => {
    expect(listRowActions(createSummary(options), options.date ?? TODAY)).toEqual(expectedActions);
  });
});
