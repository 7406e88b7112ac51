import { getDefaultLocation } from './getDefaultLocation';
import { resolveScripts } from './resolveScripts';
import { findUnrecordedScript, findUsableScript } from './scriptQueries';
import { getDay, TODAY } from '../../../test/dates';
import { createScript } from '../../../test/factories';
import { ScriptHarness } from '../../../test/ScriptHarness';
import { PRIMARY_PROFILE_ID } from '../profiles/profile';
import { RuleError } from '../RuleError';

let harness: ScriptHarness;

beforeEach(() => {
  harness = new ScriptHarness();
  harness.saveScript({ code: 'FIRST', repeatsLeft: 5 });
});

describe('removing a pickup', () => {
  it('leaves 4 repeats and no code when a later pickup remains', () => {
    const earlierPickupId = harness.recordPickup();
    harness.recordPickup();

    harness.removePickup(earlierPickupId);

    expect(harness.getDisplay()).toEqual({ repeatsLeft: 4, code: null });
  });

  it('restores 5 repeats and the code after the prescriber was corrected', () => {
    const pickupId = harness.recordPickup();
    harness.editScript({ prescriber: 'Dr Other' });

    harness.removePickup(pickupId);

    expect(harness.summary.scripts).toMatchObject([
      { state: 'active', repeatsLeft: 5, code: 'FIRST', prescriber: 'Dr Other' },
    ]);
  });

  it('restores the code after the next supply was added again without a code', () => {
    const pickupId = harness.recordPickup();
    harness.saveScript({ repeatsLeft: 4 });

    harness.removePickup(pickupId);

    expect(harness.getDisplay()).toEqual({ repeatsLeft: 5, code: 'FIRST' });
  });
});

describe('an earlier code', () => {
  it('cannot be reactivated once a later supply is collected', () => {
    harness.saveNextCode('SECOND');
    harness.recordPickup();

    expect(() => harness.reactivateScript(harness.getScript('FIRST'))).toThrow(RuleError);
  });

  it('stays superseded when a device that has not synced saves it last', () => {
    const scripts = [
      createScript({ id: 'later', prescriptionId: 'shared', supplyNumber: 3, code: 'THIRD' }),
      createScript({ id: 'earlier', prescriptionId: 'shared', code: 'FIRST', activatedAt: 1 }),
    ];

    expect(findUsableScript(resolveScripts(scripts, [], TODAY))?.code).toBe('THIRD');
  });
});

describe('a script without a code that another replaced', () => {
  it('can be reactivated with its repeats', () => {
    harness.recordPickup();
    harness.saveScript({ code: 'OTHER', expiryDate: getDay(360) });

    harness.reactivateScript(
      harness.summary.scripts.find(script => script.state === 'superseded')!,
    );

    expect(harness.getDisplay()).toEqual({ repeatsLeft: 4, code: null });
  });
});

describe('location and supplyIntervalDays', () => {
  const details = { location: 'pharmacy', supplyIntervalDays: 14 } as const;

  beforeEach(() => harness.editScript(details));

  it('pass to the supply after a pickup', () => {
    harness.recordPickup();

    expect(harness.summary.currentScript).toMatchObject(details);
  });

  it('pass to the next code', () => {
    harness.saveNextCode('SECOND');

    expect(harness.summary.currentScript).toMatchObject(details);
  });

  it.each([
    [PRIMARY_PROFILE_ID, 'pharmacy'],
    ['other', 'phone'],
  ])('give profile %s the default location %s', (profileId, expectedLocation) => {
    expect(getDefaultLocation([harness.summary], profileId)).toBe(expectedLocation);
  });
});

describe('a code that eRx reports as dispensed', () => {
  beforeEach(() => harness.recordCheck('FIRST', 'dispensed'));

  it('uses one supply', () => {
    expect(harness.getDisplay()).toEqual({ repeatsLeft: 4, code: null });
  });

  it('uses no second supply when its pickup is recorded', () => {
    harness.recordPickup(findUnrecordedScript(harness.summary.scripts)!);

    expect(harness.getDisplay()).toEqual({ repeatsLeft: 4, code: null });
  });

  it('stays hidden when its pickup is removed', () => {
    harness.removePickup(harness.recordPickup(harness.getScript('FIRST')));

    expect(harness.getDisplay().code).toBeNull();
  });

  it('still awaits its pickup after the next code is saved', () => {
    harness.saveNextCode('SECOND');

    expect(findUnrecordedScript(harness.summary.scripts)?.code).toBe('FIRST');
  });
});

describe('a code that eRx reports as otherwise unusable', () => {
  it.each(['cancelled', 'ceased', 'expired', 'inactive'] as const)(
    'has no repeats when it is %s',
    status => {
      harness.recordCheck('FIRST', status);

      expect(harness.getDisplay()).toEqual({ repeatsLeft: 0, code: null });
    },
  );

  it('activates the queued script', () => {
    harness.saveScript({ code: 'QUEUED', expiryDate: getDay(360) }, 'keepBoth');

    harness.recordCheck('FIRST', 'cancelled');

    expect(harness.getDisplay().code).toBe('QUEUED');
  });

  it('is replaced by a reissued code for the same supply', () => {
    harness.recordCheck('FIRST', 'cancelled');

    harness.saveScript({ code: 'REISSUED', repeatsLeft: 5 });

    expect(harness.getDisplay()).toEqual({ repeatsLeft: 5, code: 'REISSUED' });
  });

  it('stays hidden when its script is deleted and saved again', () => {
    harness.recordCheck('FIRST', 'ceased');
    harness.removeScript();

    harness.saveScript({ code: 'FIRST' });

    expect(harness.getDisplay().code).toBeNull();
  });
});
