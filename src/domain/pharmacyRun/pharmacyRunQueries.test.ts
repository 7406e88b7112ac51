import {
  getExpectedQuantity,
  getScriptReadiness,
  isLikelyCollectable,
  type ScriptReadiness,
} from './pharmacyRunQueries';
import { listPharmacyRunItems } from './planPharmacyRun';
import { getDay } from '../../../test/dates';
import {
  createOwing,
  createPickup,
  createScript,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { toQuantity } from '../quantity/quantity';

const listItems = (options: SummaryOptions) => listPharmacyRunItems([createSummary(options)]);
const extraRecords = { owings: [createOwing()] };

describe('getScriptReadiness', () => {
  it.each<[ScriptReadiness, SummaryOptions]>([
    ['codeReady', { script: { code: 'CODE' } }],
    ['paperRepeat', { script: { code: 'CODE', isPaperRepeat: true } }],
    ['codeReady', { script: { code: 'CODE', location: 'pharmacy' } }],
    ['paperRepeat', { script: { location: 'paper' } }],
    ['atPharmacy', { script: { location: 'pharmacy' } }],
    ['atPharmacy', { script: { code: 'CODE', isPaperRepeat: true, location: 'pharmacy' } }],
    ['activeScriptList', { script: { location: 'activeScriptList' } }],
    ['awaitingCode', { script: {} }],
    ['newScriptNeeded', { script: { repeatsLeft: 0 } }],
    ['newScriptNeeded', { script: { code: 'CODE', expiryDate: getDay(-1) } }],
    [
      'newScriptNeeded',
      { extraRecords: { scripts: [createScript({ savedState: 'superseded' })] } },
    ],
    ['noScript', {}],
    ['nonPrescription', { isPrescription: false }],
  ])('returns %s for %j', (expectedReadiness, options) => {
    expect(getScriptReadiness(createSummary(options))).toBe(expectedReadiness);
  });
});

describe('getExpectedQuantity', () => {
  it('returns one supply for a reorder and the owed quantity for an owing', () => {
    expect(listItems({ script: {}, extraRecords }).map(getExpectedQuantity)).toEqual([
      toQuantity(30),
      toQuantity(10),
    ]);
  });

  it('returns unitsPerPack without a script', () => {
    expect(listItems({ unitsPerPack: toQuantity(100) }).map(getExpectedQuantity)).toEqual([
      toQuantity(100),
    ]);
  });

  it('returns null when the script has no quantity', () => {
    expect(listItems({ script: { quantity: null } }).map(getExpectedQuantity)).toEqual([null]);
  });
});

describe('isLikelyCollectable', () => {
  it('is false for a reorder that needs a new script', () => {
    expect(listItems({ script: { repeatsLeft: 0 } }).map(isLikelyCollectable)).toEqual([false]);
  });

  it('is true only for the owing while the next code has not arrived', () => {
    expect(listItems({ script: {}, extraRecords }).map(isLikelyCollectable)).toEqual([false, true]);
  });

  it('is false for a reorder with no script', () => {
    expect(listItems({}).map(isLikelyCollectable)).toEqual([false]);
  });

  it('is false before nextSupplyDate', () => {
    const items = listItems({
      script: { supplyIntervalDays: 14 },
      extraRecords: { stockEvents: [createPickup()] },
    });

    expect(items.map(isLikelyCollectable)).toEqual([false]);
  });

  it('is true for a script that the pharmacy holds', () => {
    expect(listItems({ script: { location: 'pharmacy' } }).map(isLikelyCollectable)).toEqual([
      true,
    ]);
  });
});
