import { findUnrecordedScript } from './scriptQueries';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { ScriptHarness } from '../../../test/ScriptHarness';
import { findSavedCode } from '../medications/findSavedCode';

const OLD_CODE = createSampleCode(1);
const NEW_CODE = createSampleCode(2);

let harness: ScriptHarness;

beforeEach(() => {
  harness = new ScriptHarness();
});

describe('editing an issued code', () => {
  beforeEach(() => harness.saveScript({ code: OLD_CODE, repeatsLeft: 5 }));

  it.each([NEW_CODE, null])('to %s keeps it as superseded', code => {
    harness.editScript({ code });

    expect(findSavedCode([harness.summary], OLD_CODE)?.state).toBe('superseded');
  });

  it('shows the new code with the same repeats', () => {
    harness.editScript({ code: NEW_CODE });

    expect(harness.getDisplay()).toEqual({ repeatsLeft: 5, code: NEW_CODE });
  });

  it('does not show the old code after the new one is collected', () => {
    harness.editScript({ code: NEW_CODE });

    harness.recordPickup();

    expect(harness.getDisplay()).toEqual({ repeatsLeft: 4, code: null });
  });

  it('lets the old code be reactivated', () => {
    harness.editScript({ code: NEW_CODE });

    harness.reactivateScript(harness.getScript(OLD_CODE));

    expect(harness.getDisplay()).toEqual({ repeatsLeft: 5, code: OLD_CODE });
  });

  it('implies a pickup of the old code when the repeats also fall', () => {
    harness.editScript({ code: NEW_CODE, repeatsLeft: 4 });

    expect(findUnrecordedScript(harness.summary.scripts)?.code).toBe(OLD_CODE);
  });
});

describe('correcting a mistyped code', () => {
  it('keeps no copy of it', () => {
    harness.saveScript({ code: OLD_CODE.slice(0, -1) });

    harness.editScript({ code: OLD_CODE });

    expect(harness.summary.scripts).toMatchObject([{ code: OLD_CODE }]);
  });
});
