import { emptyBox, removeBox } from './boxThunks';
import { createDoses, createMedicationDraft, createStockCount } from '../../../dev/samples/drafts';
import { recordSamplePickup } from '../../../dev/samples/sampleThunks';
import { getNextStep } from '../../../test/boxFactories';
import { createBoxDevice, createFilledBoxDevice } from '../../../test/createBoxDevice';
import { getDay, TODAY } from '../../../test/dates';
import { createPause } from '../../../test/factories';
import { getBoxCell } from '../../domain/box/boxGrid';
import { listFillActions } from '../../domain/box/fillOptions';
import { listBoxDifferences } from '../../domain/box/listBoxDifferences';
import { listFillSteps } from '../../domain/box/listFillSteps';
import { applyStrengthChange } from '../../domain/medications/strengthEdit';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { toQuantity } from '../../domain/quantity/quantity';
import { formatShortage } from '../../shared/format/formatShortage';
import { saveMedication } from '../medications/medicationThunks';
import { savePause } from '../pauses/pauseThunks';
import { undoChanges } from '../records/undoChanges';

describe('28 tablets in a 28-day box, with the dose raised to 2 on day 8', () => {
  let device: Awaited<ReturnType<typeof createBoxDevice>>;
  const getSummary = () => device.getSummary(device.medicationId);
  const recordPickup = (date = getDay(12)) =>
    device.dispatch(recordSamplePickup(device.medicationId, { date }));

  beforeEach(async () => {
    device = await createFilledBoxDevice({ stockUnits: 28 }, { lengthDays: 28 });
    device.setDate(getDay(7));
    await device.changeDoses(createDoses({ morning: 2 }));
    device.setDate(getDay(12));
  });

  it.each([
    [12, 16],
    [19, 9],
    [27, 1],
  ])('after %i days have a total of %i', (dayOffset, units) => {
    device.setDate(getDay(dayOffset));

    expect(getSummary().totalQuantity).toBe(toQuantity(units));
  });

  it.each([12, 19, 27])('after %i days are short from day 8', dayOffset => {
    device.setDate(getDay(dayOffset));

    expect(formatShortage(getSummary(), getDay(dayOffset))).toBe('Doses short from 18 Jan');
  });

  it('need attention as unsupplied', () => {
    expect(getSummary().attentionReasons[0]).toBe('unsupplied');
  });

  it('are due for a pickup from day 8', () => {
    expect(getSummary().dueDate).toBe(getDay(7));
  });

  it('put a pickup of 30 in the packs', async () => {
    await recordPickup();

    expect(device.getStock()).toEqual({ packs: 30, box: 16 });
  });

  it('supply the short doses from a pickup that is dated before them', async () => {
    await recordPickup(getDay(7));

    expect(device.getStock()).toEqual({ packs: 25, box: 16 });
  });

  it('keep their total through a top-up', async () => {
    await recordPickup();

    await device.fillBox();

    expect(device.getStock()).toEqual({ packs: 14, box: 32 });
  });

  it.each([emptyBox, removeBox])('keep their total through %p', async createThunk => {
    await device.dispatch(createThunk(PRIMARY_PROFILE_ID));

    expect(device.getStock()).toEqual({ packs: 16, box: 0 });
  });

  it('complete the next 8 doses from the last 8 cells in an update', async () => {
    await device.fillBox();

    expect(listBoxDifferences(device.getModel())).toMatchObject([{ firstDate: getDay(20) }]);
  });

  it('are offered no second move', async () => {
    await device.fillBox();

    expect(listFillActions(device.getModel())).not.toContain('update');
  });

  it('stay in their cells if the move is declined', async () => {
    await device.fillBox({ shouldMoveForward: false });

    expect(getBoxCell(device.getModel(), getDay(27), 'morning').quantity).toBe(toQuantity(1));
  });
});

describe.each([
  ['raised to 2', 2, 82],
  ['cut to ½', 0.5, 97],
])('92 in the packs, with the dose %s after the morning’s tablet', (_name, units, packs) => {
  async function updateAfterMorningDose() {
    const device = await createFilledBoxDevice({ stockUnits: 106 }, { lengthDays: 14 });
    device.setDate(getDay(3));
    await device.changeDoses(createDoses({ morning: units }));
    await device.fillBox({ takenSlots: ['morning'] });
    return device;
  }

  it.each([3, 4])(`leave ${packs} after %i days`, async dayOffset => {
    const device = await updateAfterMorningDose();

    device.setDate(getDay(dayOffset));

    expect(device.getStock().packs).toBe(packs);
  });

  it('leave no cell marked', async () => {
    expect(listBoxDifferences((await updateAfterMorningDose()).getModel())).toEqual([]);
  });
});

describe('a ticked dose', () => {
  it('stays taken when its medication is paused that day', async () => {
    const device = await createFilledBoxDevice();
    await device.dispatch(savePause(createPause({ medicationId: device.medicationId })));

    await device.fillBox({ takenSlots: ['morning'] });
    device.setDate(getDay(1));

    expect(device.getStock()).toEqual({ packs: 29, box: 0 });
  });
});

describe('an update after an early fill', () => {
  async function changeDoseAfterEarlyFill() {
    const device = await createFilledBoxDevice();
    device.setDate(getDay(4));
    await device.fillBox();
    await device.changeDoses(createDoses({ morning: 2 }));
    return device;
  }

  it('covers both cycles', async () => {
    const device = await changeDoseAfterEarlyFill();

    await device.fillBox();

    expect(device.getStock()).toEqual({ packs: 6, box: 20 });
  });

  it('shows both cycles again in its confirmed step', async () => {
    const device = await changeDoseAfterEarlyFill();

    await device.fillBox();

    const model = device.getModel();
    expect(listFillSteps(model, model.fills[0]!)[0]?.movedQuantity).toBe(toQuantity(10));
  });
});

describe('a dose change on the last day of a cycle', () => {
  it('offers an update before the fill that is due', async () => {
    const device = await createFilledBoxDevice();
    device.setDate(getDay(6));

    await device.changeDoses(createDoses({ morning: 0.5 }));

    expect(listFillActions(device.getModel())).toEqual(['update', 'start']);
  });
});

describe('removing the pickup that filled the box', () => {
  it('leaves the cells as the total', async () => {
    const device = await createBoxDevice({ stockUnits: 2 });
    const changes = await device.dispatch(recordSamplePickup(device.medicationId));
    await device.fillBox();

    await device.dispatch(undoChanges(changes));

    expect(device.getSummary(device.medicationId).totalQuantity).toBe(toQuantity(7));
  });
});

describe('a new strength of a boxed medication', () => {
  const strengthChange = { previousStrength: '5 mg', strength: '10 mg' };

  async function changeStrength({ isCorrection = false } = {}) {
    const device = await createFilledBoxDevice({ strength: '5 mg' });
    const draft = createMedicationDraft(device.medicationId, TODAY, {
      strength: '10 mg',
      stockUnits: null,
    });
    await device.dispatch(
      saveMedication(
        isCorrection ? draft : applyStrengthChange(draft, strengthChange, createStockCount(30)),
      ),
    );
    return device;
  }

  it('counts none of the previous strength', async () => {
    expect((await changeStrength()).getStock()).toEqual({ packs: 30, box: 0 });
  });

  it('marks the cells, which keep the previous strength', async () => {
    const device = await changeStrength();

    expect(getBoxCell(device.getModel(), getDay(1), 'morning')).toMatchObject({
      isDifferent: true,
      items: [
        { medication: { strength: '5 mg' }, amount: toQuantity(1) },
        { medication: { strength: '10 mg' }, amount: 0 },
      ],
    });
  });

  it('takes the previous strength out first', async () => {
    const device = await changeStrength();

    expect(getNextStep(device.getModel())).toMatchObject({
      entry: { removal: 'replaced' },
      movedQuantity: toQuantity(-7),
    });
  });

  it('fills the cells from the new count', async () => {
    const device = await changeStrength();

    await device.fillBox();

    expect(device.getStock()).toEqual({ packs: 23, box: 7 });
  });

  it('leaves no cell marked after the update', async () => {
    const device = await changeStrength();

    await device.fillBox();

    expect(listBoxDifferences(device.getModel())).toEqual([]);
  });

  it('marks no cell if it is only a correction', async () => {
    const device = await changeStrength({ isCorrection: true });

    expect(listBoxDifferences(device.getModel())).toEqual([]);
  });
});
