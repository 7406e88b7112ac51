import fc from 'fast-check';

import { createSampleCode } from '../../../dev/samples/createSampleCode';
import {
  addSampleMedication,
  addSampleScript,
  recordSamplePickup,
} from '../../../dev/samples/sampleThunks';
import { createTestDevice } from '../../../test/createTestDevice';
import { getDay } from '../../../test/dates';
import { toQuantity } from '../../domain/quantity/quantity';
import { RuleError } from '../../domain/RuleError';
import { predictNextScript } from '../../domain/scripts/predictNextScript';
import type { ScriptDetails } from '../../domain/scripts/script';
import {
  findActiveScript,
  findUnrecordedScript,
  findUsableScript,
  listCollectableScripts,
} from '../../domain/scripts/scriptQueries';
import type { PickupDraft } from '../../domain/stock/planPickup';
import { undoChanges } from '../records/undoChanges';
import { reactivateScript } from '../scripts/scriptThunks';

const FIRST_CODE = createSampleCode(0);
const NEXT_CODE = createSampleCode(1);

/** A medication with 30 tablets and an active script of 5 repeats under `FIRST_CODE`. */
async function createMedicationFixture(overrides: Partial<ScriptDetails> = {}) {
  const device = await createTestDevice();
  const id = await device.dispatch(
    addSampleMedication({ script: { code: FIRST_CODE, ...overrides } }),
  );
  const getSummary = () => device.getSummary(id);
  return {
    id,
    device,
    getSummary,
    getShownCode: () => findUsableScript(getSummary().scripts)?.code ?? null,
    getScript: (code: string) => getSummary().scripts.find(script => script.code === code)!,
    recordPickup: (draft?: Partial<PickupDraft>) => device.dispatch(recordSamplePickup(id, draft)),
    saveCode: (code: string) =>
      device.dispatch(
        addSampleScript(id, { ...predictNextScript(getSummary().currentScript), code }),
      ),
    keepBoth: (details: Partial<ScriptDetails>) =>
      device.dispatch(addSampleScript(id, { code: NEXT_CODE, ...details }, 'keepBoth')),
  };
}

describe('a pickup', () => {
  it('dispenses the script and leaves a successor with one repeat fewer and no code', async () => {
    const fixture = await createMedicationFixture();

    await fixture.recordPickup();

    expect(fixture.getSummary().scripts).toMatchObject([
      { state: 'active', code: null, repeatsLeft: 4, expiryDate: getDay(300) },
      { state: 'dispensed', code: FIRST_CODE },
    ]);
  });

  it('uses no repeat for the first supply of an original', async () => {
    const fixture = await createMedicationFixture({ isFirstSupplyPending: true });

    await fixture.recordPickup();

    expect(fixture.getSummary().currentScript).toMatchObject({
      repeatsLeft: 5,
      isFirstSupplyPending: false,
    });
  });

  it.each([0, 1])('exhausts a script with a code and %i repeats', async repeatsLeft => {
    const fixture = await createMedicationFixture({ repeatsLeft });

    await fixture.recordPickup();

    expect(fixture.getSummary().scripts).toMatchObject([{ state: 'exhausted' }]);
  });

  it('can use several supplies at once', async () => {
    const fixture = await createMedicationFixture();

    await fixture.recordPickup({ supplyCount: 3 });

    expect(fixture.getSummary().currentScript?.repeatsLeft).toBe(2);
  });

  it('is rejected for a script that is already dispensed', async () => {
    const fixture = await createMedicationFixture();
    await fixture.recordPickup();

    await expect(
      fixture.recordPickup({ scriptId: fixture.getScript(FIRST_CODE).id }),
    ).rejects.toMatchObject({ code: 'scriptAlreadyDispensed' });
  });

  it('only adds stock when it names no script', async () => {
    const fixture = await createMedicationFixture();

    await fixture.recordPickup({ scriptId: null });

    expect(fixture.getSummary()).toMatchObject({
      totalQuantity: toQuantity(60),
      currentScript: { code: FIRST_CODE, repeatsLeft: 5 },
    });
  });

  it('restores the stock, repeats and code when it is undone', async () => {
    const fixture = await createMedicationFixture();
    const changes = await fixture.recordPickup({ owedQuantity: toQuantity(10) });

    await fixture.device.dispatch(undoChanges(changes));

    expect(fixture.getSummary()).toMatchObject({
      totalQuantity: toQuantity(30),
      openOwings: [],
      scripts: [{ state: 'active', code: FIRST_CODE, repeatsLeft: 5 }],
    });
  });
});

describe('the next code', () => {
  const expectedSummary = {
    totalQuantity: toQuantity(60),
    scripts: [
      { state: 'active', code: NEXT_CODE, repeatsLeft: 4 },
      { state: 'dispensed', code: FIRST_CODE },
    ],
  };

  it('fills the successor when it arrives after the pickup', async () => {
    const fixture = await createMedicationFixture();

    await fixture.recordPickup();
    await fixture.saveCode(NEXT_CODE);

    expect(fixture.getSummary()).toMatchObject(expectedSummary);
  });

  it('gives the same result when it arrives before the pickup is recorded', async () => {
    const fixture = await createMedicationFixture();

    await fixture.saveCode(NEXT_CODE);
    await fixture.recordPickup({
      scriptId: findUnrecordedScript(fixture.getSummary().scripts)!.id,
    });

    expect(fixture.getSummary()).toMatchObject(expectedSummary);
  });

  it('leaves no pickup to record when it fills the successor', async () => {
    const fixture = await createMedicationFixture();
    await fixture.recordPickup();

    await fixture.saveCode(NEXT_CODE);

    expect(findUnrecordedScript(fixture.getSummary().scripts)).toBeNull();
  });

  it('is unaffected by the pickup of an earlier supply whose code was never saved', async () => {
    const fixture = await createMedicationFixture();
    await fixture.recordPickup();
    await fixture.device.dispatch(addSampleScript(fixture.id, { code: NEXT_CODE, repeatsLeft: 3 }));

    await fixture.recordPickup({
      scriptId: findUnrecordedScript(fixture.getSummary().scripts)!.id,
    });

    expect(fixture.getSummary().currentScript).toMatchObject({ code: NEXT_CODE, repeatsLeft: 3 });
  });

  it('is rejected when it was already dispensed', async () => {
    const fixture = await createMedicationFixture();
    await fixture.recordPickup();

    await expect(fixture.saveCode(FIRST_CODE.toLowerCase())).rejects.toMatchObject({
      code: 'codeAlreadySaved',
    });
  });

  it('is replaced when the user reactivates the superseded script', async () => {
    const fixture = await createMedicationFixture();
    await fixture.saveCode(NEXT_CODE);

    await fixture.device.dispatch(reactivateScript(fixture.id, fixture.getScript(FIRST_CODE).id));

    expect(fixture.getShownCode()).toBe(FIRST_CODE);
  });
});

describe('expiry', () => {
  it.each([
    [5, FIRST_CODE],
    [6, null],
  ])('on day 5 leaves day %i with the code %s', async (day, expectedCode) => {
    const fixture = await createMedicationFixture({ expiryDate: getDay(5) });

    fixture.device.setDate(getDay(day));

    expect(fixture.getShownCode()).toBe(expectedCode);
  });
});

describe('keeping both scripts', () => {
  it.each([
    [360, NEXT_CODE],
    [100, FIRST_CODE],
  ])(
    'queues the one that expires later when the new one expires on day %i',
    async (day, queuedCode) => {
      const fixture = await createMedicationFixture();

      await fixture.keepBoth({ expiryDate: getDay(day) });

      expect(fixture.getScript(queuedCode).state).toBe('queued');
    },
  );

  it('shows the queued code once the first script is exhausted', async () => {
    const fixture = await createMedicationFixture({ repeatsLeft: 1 });
    await fixture.keepBoth({ expiryDate: getDay(360) });

    await fixture.recordPickup();

    expect(fixture.getShownCode()).toBe(NEXT_CODE);
  });

  it('supersedes a formerly queued script without a code when it is replaced', async () => {
    const fixture = await createMedicationFixture({ repeatsLeft: 1 });
    await fixture.keepBoth({ code: null, expiryDate: getDay(330) });
    await fixture.recordPickup();

    await fixture.device.dispatch(
      addSampleScript(fixture.id, { code: NEXT_CODE, expiryDate: getDay(360) }),
    );

    expect(listCollectableScripts(fixture.getSummary().scripts)).toMatchObject([
      { code: NEXT_CODE },
    ]);
  });

  it('supersedes the queued code when its own next repeat is saved', async () => {
    const fixture = await createMedicationFixture();
    const expiryDate = getDay(360);
    await fixture.keepBoth({ expiryDate });

    await fixture.device.dispatch(
      addSampleScript(fixture.id, { code: createSampleCode(2), expiryDate, repeatsLeft: 4 }),
    );

    expect(fixture.getScript(NEXT_CODE).state).toBe('superseded');
  });

  it('shows the queued code once the first script expires', async () => {
    const fixture = await createMedicationFixture();
    await fixture.keepBoth({ expiryDate: getDay(360) });

    fixture.device.setDate(getDay(301));

    expect(fixture.getShownCode()).toBe(NEXT_CODE);
  });
});

describe('any order of saves and pickups', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('save', 'keepBoth', 'pickUpActive', 'pickUpAny', 'reactivate'),
    index: fc.nat(5),
  });

  function ignoreRuleError(error: unknown) {
    if (!(error instanceof RuleError)) {
      throw error;
    }
  }

  it('never displays a dispensed code', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 25 }), async steps => {
        const fixture = await createMedicationFixture();
        const dispensedCodes: string[] = [];
        for (const { action, index } of steps) {
          const { scripts } = fixture.getSummary();
          const script =
            (action === 'pickUpActive' && findActiveScript(scripts)) ||
            scripts[index % scripts.length]!;
          if (action === 'save') {
            await fixture.saveCode(createSampleCode(index)).catch(ignoreRuleError);
          } else if (action === 'keepBoth') {
            await fixture
              .keepBoth({ code: createSampleCode(index), expiryDate: getDay(298 + index) })
              .catch(ignoreRuleError);
          } else if (action === 'reactivate') {
            await fixture.device
              .dispatch(reactivateScript(fixture.id, script.id))
              .catch(ignoreRuleError);
          } else {
            await fixture
              .recordPickup({ scriptId: script.id })
              .then(() => dispensedCodes.push(script.code ?? ''), ignoreRuleError);
          }

          expect(dispensedCodes).not.toContain(fixture.getShownCode());
        }
      }),
      { seed: 20270110, numRuns: 100 },
    );
  });
});
