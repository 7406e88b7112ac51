import { planScriptMove } from './scriptMove';
import { ScriptHarness } from '../../../test/ScriptHarness';

describe('planScriptMove', () => {
  it('rejects a code that a later pickup shows to be dispensed', () => {
    const source = new ScriptHarness();
    const target = new ScriptHarness('medication-2');
    source.saveScript({ code: 'FIRST', repeatsLeft: 5 });
    const pickupId = source.recordPickup();
    source.recordPickup();
    source.removePickup(pickupId);
    const { id } = source.getScript('FIRST');

    expect(() =>
      source.applyPlan(context => planScriptMove(source.summary, id, target.summary, context)),
    ).toThrow('has state dispensed');
  });
});
