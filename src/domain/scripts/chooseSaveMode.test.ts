import type { ScriptDetails } from './script';
import { listCollectableScripts } from './scriptQueries';
import { getDay, TODAY } from '../../../test/dates';
import { ScriptHarness } from '../../../test/ScriptHarness';

let harness: ScriptHarness;

beforeEach(() => {
  harness = new ScriptHarness();
  harness.saveScript({ code: 'FIRST', repeatsLeft: 5 });
});

const OLDER_DATES = { scriptDate: getDay(-200), expiryDate: getDay(165) };
const NEWER_DATES = { scriptDate: TODAY, expiryDate: getDay(365) };

describe('chooseSaveMode', () => {
  it.each<[string, Partial<ScriptDetails>]>([
    ['an expired script', { code: 'NEW', repeatsLeft: 4, expiryDate: getDay(-1) }],
    ['an earlier supply', { code: 'NEW', isFirstSupplyPending: true }],
    ['an older typed script', { code: 'NEW', repeatsLeft: 4, ...OLDER_DATES }],
    ['an older imported script', { code: 'NEW', source: 'link', repeatsLeft: 1, ...OLDER_DATES }],
    ['a repeat without a code', { repeatsLeft: 4 }],
  ])('neither activates nor queues %s', (_description, details) => {
    harness.saveScript(details);

    expect(listCollectableScripts(harness.summary.scripts)).toMatchObject([{ code: 'FIRST' }]);
  });

  it.each<[string, Partial<ScriptDetails>]>([
    ['the next repeat', { repeatsLeft: 4 }],
    ['a reissued code', { repeatsLeft: 5 }],
    ['a newer original', { isFirstSupplyPending: true, ...NEWER_DATES }],
    [
      'an imported next repeat whose dates are earlier',
      { source: 'link', repeatsLeft: 4, ...OLDER_DATES },
    ],
  ])('replaces the usable code with %s', (_description, details) => {
    harness.saveScript({ code: 'NEW', ...details });

    expect(listCollectableScripts(harness.summary.scripts)).toMatchObject([{ code: 'NEW' }]);
  });

  it('keeps the usable code when the new one is dispensed', () => {
    harness.recordCheck('NEW', 'dispensed');

    harness.saveScript({ code: 'NEW', ...NEWER_DATES });

    expect(harness.getDisplay()).toEqual({ repeatsLeft: 5, code: 'FIRST' });
  });

  it('queues a newer script without a code, even if it expires first', () => {
    harness.saveScript({ scriptDate: TODAY, expiryDate: getDay(180) });

    expect(listCollectableScripts(harness.summary.scripts)).toMatchObject([
      { code: 'FIRST' },
      { code: null },
    ]);
  });

  it('replaces a queued code with its own next repeat', () => {
    harness.saveScript({ code: 'QUEUED', ...NEWER_DATES }, 'keepBoth');

    harness.saveScript({ code: 'NEW', repeatsLeft: 4, ...NEWER_DATES });

    expect(listCollectableScripts(harness.summary.scripts)).toMatchObject([
      { code: 'FIRST' },
      { code: 'NEW' },
    ]);
  });

  describe('for the code of a supply that was collected without one', () => {
    beforeEach(() => {
      harness.recordPickup();
      harness.recordPickup();
    });

    it('shows no code', () => {
      harness.saveScript({ code: 'SECOND', repeatsLeft: 4 });

      expect(harness.getDisplay()).toEqual({ repeatsLeft: 3, code: null });
    });

    it('corrects the repeats if eRx reports the code as active', () => {
      harness.recordCheck('SECOND', 'active');

      harness.saveScript({ code: 'SECOND', repeatsLeft: 4 });

      expect(harness.getDisplay()).toEqual({ repeatsLeft: 4, code: 'SECOND' });
    });
  });
});
