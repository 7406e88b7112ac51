import { listCollectableScripts } from './scriptQueries';
import { getDay } from '../../../test/dates';
import { ScriptHarness } from '../../../test/ScriptHarness';
import { toQuantity } from '../quantity/quantity';

let harness: ScriptHarness;

beforeEach(() => {
  harness = new ScriptHarness();
  harness.saveScript({ code: 'FIRST', repeatsLeft: 5 });
});

const OTHER_SCRIPT = { code: 'OTHER', expiryDate: getDay(360) };

describe('planScriptRemoval', () => {
  it.each([
    ['repeat', { code: 'OTHER', repeatsLeft: 4 }],
    ['prescription', OTHER_SCRIPT],
  ])('restores the code that an uncollected %s replaced', (_description, details) => {
    harness.saveScript(details);

    harness.removeScript();

    expect(harness.summary.scripts).toMatchObject([{ state: 'active', code: 'FIRST' }]);
  });

  it('leaves a queued script queued', () => {
    harness.saveScript(OTHER_SCRIPT, 'keepBoth');
    harness.saveNextCode('SECOND');

    harness.removeScript();

    expect(listCollectableScripts(harness.summary.scripts)).toMatchObject([
      { code: 'FIRST' },
      { code: 'OTHER' },
    ]);
  });

  it('keeps the repeats when it removes the code that followed a pickup', () => {
    harness.recordPickup();
    harness.saveNextCode('SECOND');

    harness.removeScript();

    expect(harness.getDisplay()).toEqual({ repeatsLeft: 4, code: null });
  });

  it('removes a collected prescription and keeps its stock', () => {
    harness.recordPickup();

    harness.removeScript();

    expect(harness.summary).toMatchObject({ scripts: [], totalQuantity: toQuantity(60) });
  });

  it('does not restore the repeats that a collected prescription replaced', () => {
    harness.recordPickup();
    harness.saveScript(OTHER_SCRIPT);
    harness.recordPickup();

    harness.removeScript();

    expect(harness.summary.currentScript).toBeNull();
  });

  it('does not count the pickups of a removed prescription against a new one', () => {
    harness.recordPickup();
    harness.removeScript();

    harness.saveScript({ code: 'OTHER', repeatsLeft: 5 });

    expect(harness.getDisplay()).toEqual({ repeatsLeft: 5, code: 'OTHER' });
  });
});
