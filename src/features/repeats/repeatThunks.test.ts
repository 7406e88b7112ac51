import { saveRepeats } from './repeatThunks';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import {
  addSampleMedication,
  addSampleProfile,
  recordSamplePickup,
  recountSampleStock,
  setEntitlement,
} from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import {
  addAtorvastatin,
  getItemCode,
  type ItemOptions,
  listRows,
  queueItems,
  SAVED_CODE,
} from '../../../test/repeatItems';
import { toQuantity } from '../../domain/quantity/quantity';
import {
  findUnrecordedScript,
  findUsableScript,
  listCollectableScripts,
} from '../../domain/scripts/scriptQueries';
import { selectLinkDrafts } from '../importing/linkDraftSelectors';
import { undoChanges } from '../records/undoChanges';

const ORIGINAL = {
  isFirstSupplyPending: true,
  repeatsLeft: 5,
  scriptDate: TODAY,
  expiryDate: getDay(365),
};

let device: TestDevice;
let medicationId: string;

async function saveScripts(...scripts: ItemOptions[]) {
  return device.dispatch(saveRepeats(await queueItems(device, scripts)));
}

function getUsableCode(id = medicationId): string | undefined {
  return findUsableScript(device.getSummary(id).scripts)?.code;
}

function listDraftCodes() {
  return selectLinkDrafts(device.getState()).map(draft => draft.code);
}

beforeEach(async () => {
  device = await createTestDevice();
  medicationId = await addAtorvastatin(device);
});

describe('saveRepeats', () => {
  it('writes no dose and no count', async () => {
    const changes = await saveScripts({});

    expect(changes.filter(({ table }) => table === 'schedules' || table === 'stockEvents')).toEqual(
      [],
    );
  });

  it('updates the medications of several profiles', async () => {
    await device.dispatch(setEntitlement(device.services, 'subscribed'));
    await device.dispatch(addSampleProfile('Mum'));
    const otherId = await device.dispatch(addSampleMedication());

    await saveScripts({}, { name: 'Metformin', strength: '500 mg' });

    expect([getUsableCode(), getUsableCode(otherId)]).toEqual([getItemCode(0), getItemCode(1)]);
  });

  it('keeps the drafts that it does not save', async () => {
    await saveScripts({ name: 'Samplex' }, {}, { repeatsLeft: 4 });

    expect(listDraftCodes()).toEqual([getItemCode(0), getItemCode(2)]);
  });

  it('remembers the name of a script whose medication was chosen', async () => {
    await saveScripts({ name: 'Samplex', answers: { medicationId } });

    expect(device.getSummary(medicationId).medication.aliases).toEqual(['Samplex']);
  });

  it('keeps the usable code when an earlier supply is selected', async () => {
    await saveScripts({ repeatsLeft: 4, answers: { isSelected: true } });

    expect(getUsableCode()).toBe(SAVED_CODE);
  });

  it('is reverted, with its pickups and drafts, by one undo', async () => {
    const changes = await saveScripts({ answers: { pickups: [{ date: TODAY }] } }, ORIGINAL);

    await device.dispatch(undoChanges(changes));

    expect(getUsableCode()).toBe(SAVED_CODE);
    expect(device.getSummary(medicationId).packQuantity).toBe(toQuantity(18));
    expect(listDraftCodes()).toEqual([getItemCode(0), getItemCode(1)]);
  });
});

describe('two links for one medication', () => {
  it.each([
    [[1, 2], 0],
    [[2, 1], 1],
    [[2, 2], 1],
  ])('with repeatsLeft %j activate the link at index %i', async (counts, expectedIndex) => {
    await saveScripts(
      ...counts.map(repeatsLeft => ({ repeatsLeft, answers: { isSelected: true } })),
    );

    expect(getUsableCode()).toBe(getItemCode(expectedIndex));
  });

  it('queue a new original behind the next repeat', async () => {
    await saveScripts(ORIGINAL, {});

    expect(listCollectableScripts(device.getSummary(medicationId).scripts)).toMatchObject([
      { code: getItemCode(1), state: 'active' },
      { code: getItemCode(0), state: 'queued' },
    ]);
  });

  it('save a code once when both pages give it', async () => {
    await saveScripts({}, { code: getItemCode(0) });

    expect(device.getSummary(medicationId).scripts.map(script => script.code)).toEqual([
      getItemCode(0),
      SAVED_CODE,
    ]);
  });
});

describe('an unrecorded pickup', () => {
  it('is recorded for the previous code', async () => {
    await saveScripts({ answers: { pickups: [{ date: getDay(-2) }] } });

    expect(device.getSummary(medicationId)).toMatchObject({
      packQuantity: toQuantity(48),
      scripts: [
        { code: getItemCode(0), state: 'active', repeatsLeft: 2 },
        { code: SAVED_CODE, state: 'dispensed', pickupDate: getDay(-2) },
      ],
    });
  });

  it('is not recorded again after another route has recorded it', async () => {
    await device.dispatch(recordSamplePickup(medicationId));

    await saveScripts({ answers: { pickups: [{ date: TODAY }] } });

    expect(device.getSummary(medicationId).packQuantity).toBe(toQuantity(48));
  });

  it.each([
    [0, true, 40],
    [0, false, 70],
    [-2, true, 40],
    [-2, false, 70],
  ])(
    'on day %i with isInRecount %s leaves %i after a count of 40',
    async (day, isInRecount, expectedUnits) => {
      await device.dispatch(recountSampleStock(medicationId, 40));

      await saveScripts({ answers: { pickups: [{ date: getDay(day), isInRecount }] } });

      expect(device.getSummary(medicationId).packQuantity).toBe(toQuantity(expectedUnits));
    },
  );

  it('adds the typed quantity when no script has one', async () => {
    const otherId = await addAtorvastatin(device, {
      name: 'Pravastatin',
      script: { code: createSampleCode(2), quantity: null },
    });

    await saveScripts({
      name: 'Pravastatin',
      answers: { pickups: [{ date: TODAY, quantityText: '28' }] },
    });

    expect(device.getSummary(otherId).packQuantity).toBe(toQuantity(46));
  });
});

describe('repeats that dropped by more than one', () => {
  it.each([
    [[-10], 48],
    [[-10, 0], 78],
    [[0, -10], 78],
    [[0, 0], 78],
    [[-10, -5, 0], 78],
  ])('with pickups on days %j leave %i', async (days, expectedUnits) => {
    const pickups = days.map(day => ({ date: getDay(day) }));

    await saveScripts({ repeatsLeft: 1, answers: { pickups } });

    expect(device.getSummary(medicationId)).toMatchObject({
      packQuantity: toQuantity(expectedUnits),
      currentScript: { code: getItemCode(0), state: 'active', repeatsLeft: 1 },
    });
  });

  it('state how many pickups remain unrecorded', async () => {
    const items = await queueItems(device, [
      { repeatsLeft: 1, answers: { pickups: [{ date: TODAY }] } },
    ]);

    expect(listRows(device, items)).toMatchObject([
      { pickups: [{ unrecordedCount: 2 }, { unrecordedCount: 1, draft: null }] },
    ]);
  });

  it('leave an unanswered pickup to be recorded later', async () => {
    await saveScripts({ repeatsLeft: 1, answers: { pickups: [{ date: TODAY }] } });

    expect(findUnrecordedScript(device.getSummary(medicationId).scripts)?.repeatsLeft).toBe(2);
  });
});
