import { saveMedication } from './medicationThunks';
import { fillSampleBox, setUpSampleBox } from '../../../dev/samples/boxThunks';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import {
  createMedicationDraft,
  createScriptDetails,
  createStockCount,
} from '../../../dev/samples/drafts';
import {
  addSampleMedication,
  addSampleScript,
  recordSamplePickup,
} from '../../../dev/samples/sampleThunks';
import { createTestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import type { MedicationDraft } from '../../domain/medications/planMedicationSave';
import { applyStrengthChange } from '../../domain/medications/strengthEdit';
import { toQuantity } from '../../domain/quantity/quantity';
import { hasStrengthConflict } from '../../domain/schedules/regimen';
import { SAVE_MODES } from '../../domain/scripts/chooseSaveMode';
import { findUnrecordedScript, findUsableScript } from '../../domain/scripts/scriptQueries';
import { removeStockEvent } from '../stock/stockThunks';

const STRENGTH_EDIT = { previousStrength: '5 mg', strength: '10 mg' };
const PREVIOUS_CODE = createSampleCode(1);
const NEW_CODE = createSampleCode(2);

describe('a new strength of a medication with a script and an owing', () => {
  let device: Awaited<ReturnType<typeof createTestDevice>>;
  let medicationId: string;
  const getSummary = () => device.getSummary(medicationId);
  const getUsableCode = () => findUsableScript(getSummary().scripts)?.code;

  function changeStrength(overrides: Partial<MedicationDraft> = {}) {
    const draft = {
      ...createMedicationDraft(medicationId, TODAY, { strength: '10 mg' }),
      ...overrides,
    };
    return device.dispatch(
      saveMedication(applyStrengthChange(draft, STRENGTH_EDIT, createStockCount(12))),
    );
  }

  beforeEach(async () => {
    device = await createTestDevice();
    medicationId = await device.dispatch(
      addSampleMedication({ strength: '5 mg', script: { code: PREVIOUS_CODE } }),
    );
    await device.dispatch(
      recordSamplePickup(medicationId, { scriptId: null, owedQuantity: toQuantity(20) }),
    );
  });

  it('has no usable code', async () => {
    await changeStrength();

    expect(getUsableCode()).toBeUndefined();
  });

  it('is covered only by the new count', async () => {
    await changeStrength();

    expect(getSummary().coveredUntilDate).toBe(getDay(12));
  });

  it('has no owing', async () => {
    await changeStrength();

    expect(getSummary().openOwings).toEqual([]);
  });

  it('does not activate a queued script', async () => {
    await device.dispatch(
      addSampleScript(medicationId, { code: NEW_CODE, expiryDate: getDay(360) }, 'keepBoth'),
    );

    await changeStrength();

    expect(getUsableCode()).toBeUndefined();
  });

  it('activates a retained queued script', async () => {
    await device.dispatch(
      addSampleScript(medicationId, { code: NEW_CODE, expiryDate: getDay(360) }, 'keepBoth'),
    );
    const queuedScripts = getSummary().scripts.filter(({ state }) => state === 'queued');

    await changeStrength({ retainedSupplyIds: queuedScripts.map(({ id }) => id) });

    expect(getUsableCode()).toBe(NEW_CODE);
  });

  it('does not revive a script that a later one had replaced', async () => {
    await device.dispatch(addSampleScript(medicationId, { expiryDate: getDay(330) }, 'replace'));
    await device.dispatch(addSampleScript(medicationId, { expiryDate: getDay(360) }, 'replace'));

    await changeStrength();

    expect(getSummary().currentScript).toBeNull();
  });

  it('supersedes the repeats that follow a pickup', async () => {
    await device.dispatch(recordSamplePickup(medicationId));

    await changeStrength();

    expect(getSummary().currentScript).toBeNull();
  });

  it('keeps a retained owing', async () => {
    await changeStrength({ retainedSupplyIds: getSummary().openOwings.map(({ id }) => id) });

    expect(getSummary().openOwings).toHaveLength(1);
  });

  describe.each(SAVE_MODES)('saved with a new script in mode %s', mode => {
    beforeEach(() =>
      changeStrength({ script: { mode, details: createScriptDetails(TODAY, { code: NEW_CODE }) } }),
    );

    it('shows the new code', () => {
      expect(getUsableCode()).toBe(NEW_CODE);
    });

    it('implies no pickup of the previous script', () => {
      expect(findUnrecordedScript(getSummary().scripts)).toBeNull();
    });
  });

  describe('whose count is removed', () => {
    function removeCount() {
      const recount = getSummary().stockEvents.find(
        event => event.kind === 'recount' && event.strengthChange,
      );
      return device.dispatch(removeStockEvent(recount!));
    }

    it('returns to the previous strength', async () => {
      await changeStrength();

      await removeCount();

      expect(getSummary().medication.strength).toBe('5 mg');
    });

    it('shows the previous code again', async () => {
      await changeStrength();

      await removeCount();

      expect(getUsableCode()).toBe(PREVIOUS_CODE);
    });

    it('has the previous owing again', async () => {
      const { openOwings } = getSummary();
      await changeStrength();

      await removeCount();

      expect(getSummary().openOwings).toEqual(openOwings);
    });

    it('is covered as before by the repeats that follow a pickup and by a queued script', async () => {
      await device.dispatch(recordSamplePickup(medicationId));
      await device.dispatch(addSampleScript(medicationId, { expiryDate: getDay(360) }, 'keepBoth'));
      const { coveredUntilDate, currentScript } = getSummary();
      await changeStrength();

      await removeCount();

      expect(getSummary()).toMatchObject({
        coveredUntilDate,
        currentScript: { id: currentScript?.id },
      });
    });

    it('supersedes the script of the new strength', async () => {
      await changeStrength();
      await device.dispatch(
        addSampleScript(medicationId, { code: NEW_CODE, expiryDate: getDay(360) }, 'replace'),
      );

      await removeCount();

      expect(getSummary().scripts.map(({ code, state }) => [code, state])).toEqual([
        [PREVIOUS_CODE, 'active'],
        [NEW_CODE, 'superseded'],
      ]);
    });

    it('shows the previous code if the script of the new strength has the same expiry date', async () => {
      const details = createScriptDetails(TODAY, { code: NEW_CODE });
      await changeStrength({ script: { mode: 'replace', details } });

      await removeCount();

      expect(getUsableCode()).toBe(PREVIOUS_CODE);
    });

    it('keeps the script and the owing that the change retained', async () => {
      const { scripts, openOwings } = getSummary();
      await changeStrength({ retainedSupplyIds: [...scripts, ...openOwings].map(({ id }) => id) });

      await removeCount();

      expect(getSummary()).toMatchObject({ scripts, openOwings });
    });

    it('asks for a check of a dose that was entered for the new strength', async () => {
      const doses = [{ ...getSummary().regimen.doses[0]!, amount: toQuantity(0.5) }];
      await changeStrength({ regimen: { ...getSummary().regimen, doses } });

      await removeCount();

      expect(hasStrengthConflict(getSummary().records.schedules)).toBe(true);
    });

    it('rejects the removal after a pickup of the new strength', async () => {
      await changeStrength();
      await device.dispatch(recordSamplePickup(medicationId, { scriptId: null }));

      await expect(removeCount()).rejects.toMatchObject({ code: 'strengthInUse' });
    });

    it('rejects the removal once the new strength is in the box', async () => {
      await changeStrength();
      await device.dispatch(setUpSampleBox());
      await device.dispatch(fillSampleBox());

      await expect(removeCount()).rejects.toMatchObject({ code: 'strengthInUse' });
    });
  });
});
