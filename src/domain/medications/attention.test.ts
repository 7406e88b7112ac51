import { type AttentionReason, compareByAttention } from './attention';
import { getDay } from '../../../test/dates';
import { createOwing, createSummary, type SummaryOptions } from '../../../test/factories';

describe('attentionReasons', () => {
  it.each<[string, AttentionReason[], SummaryOptions]>([
    ['a reorder date of today', ['reorder'], { stockUnits: 7 }],
    ['a reorder date of tomorrow', [], { stockUnits: 8 }],
    ['low as-needed stock', ['reorder'], { doses: [], stockUnits: 5, lowStockLevel: 5000 }],
    ['an expiry in 30 days', ['expiry'], { script: { expiryDate: getDay(30) } }],
    ['an expiry in 31 days', [], { script: { expiryDate: getDay(31) } }],
    ['an expired script', ['expiry'], { script: { expiryDate: getDay(-1) } }],
    ['no repeats', ['repeatsOut'], { script: { repeatsLeft: 0 } }],
    [
      'a non-prescription item with an old script',
      [],
      { isPrescription: false, script: { repeatsLeft: 0 } },
    ],
  ])('for %s are %j', (_description, expected, options) => {
    expect(createSummary(options).attentionReasons).toEqual(expected);
  });
});

describe('compareByAttention', () => {
  it('orders by reason, then by run-out', () => {
    const summaries = [
      createSummary({ name: 'as needed', doses: [] }),
      createSummary({ name: 'later', stockUnits: 20 }),
      createSummary({ name: 'sooner', stockUnits: 10 }),
      createSummary({ name: 'repeatsOut', script: { repeatsLeft: 0 } }),
      createSummary({ name: 'expiry', script: { expiryDate: getDay(20) } }),
      createSummary({ name: 'owing', extraRecords: { owings: [createOwing()] } }),
      createSummary({ name: 'reorder', stockUnits: 5 }),
    ];

    expect(summaries.sort(compareByAttention).map(summary => summary.medication.name)).toEqual([
      'reorder',
      'owing',
      'expiry',
      'repeatsOut',
      'sooner',
      'later',
      'as needed',
    ]);
  });
});
