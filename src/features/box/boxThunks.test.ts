import { emptyBox, removeBox, setExcludedFromBox, skipFill } from './boxThunks';
import { setUpSampleBox } from '../../../dev/samples/boxThunks';
import { createDoses } from '../../../dev/samples/drafts';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import { getNextStep } from '../../../test/boxFactories';
import { createBoxDevice, createFilledBoxDevice } from '../../../test/createBoxDevice';
import { getDay, TODAY } from '../../../test/dates';
import { createPause } from '../../../test/factories';
import { getBoxCell, listGridSlots } from '../../domain/box/boxGrid';
import { listFillActions } from '../../domain/box/fillOptions';
import { listBoxDifferences } from '../../domain/box/listBoxDifferences';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { toQuantity } from '../../domain/quantity/quantity';
import { archiveMedication, deleteMedication } from '../medications/medicationThunks';
import { savePause } from '../pauses/pauseThunks';
import type { CommitThunk } from '../records/commitChanges';

describe('editing a filled box', () => {
  it('keeps the boxed stock', async () => {
    const device = await createFilledBoxDevice();

    await device.dispatch(setUpSampleBox({ lengthDays: 14, startDate: getDay(3) }));

    expect(device.getStock()).toEqual({ packs: 23, box: 7 });
  });

  it('makes the first unfilled date the next fill date', async () => {
    const device = await createFilledBoxDevice({}, { lengthDays: 28 });

    await device.dispatch(setUpSampleBox({ lengthDays: 7 }));

    expect(device.getModel().box.nextFillDate).toBe(getDay(28));
  });

  it('omits the filled days from the next fill', async () => {
    const device = await createFilledBoxDevice();
    await device.dispatch(setUpSampleBox({ startDate: getDay(3) }));

    await device.fillBox();

    expect(device.getStock()).toEqual({ packs: 20, box: 10 });
  });

  it('keeps a removed slot in the grid while it holds tablets', async () => {
    const device = await createFilledBoxDevice();

    await device.dispatch(setUpSampleBox({ slots: ['evening'] }));

    expect(listGridSlots(device.getModel())).toEqual(['morning', 'evening']);
  });

  it('turns the rest of a fill in progress into an update when the length changes', async () => {
    const device = await createBoxDevice();
    await device.dispatch(addSampleMedication({ name: 'Warfarin' }));
    await device.confirmNextStep();

    await device.dispatch(setUpSampleBox({ lengthDays: 14 }));

    expect(listFillActions(device.getModel())).toContain('update');
  });
});

describe('skipFill', () => {
  it('moves nextFillDate to the following cycle', async () => {
    const device = await createBoxDevice();

    await device.dispatch(skipFill(PRIMARY_PROFILE_ID));

    expect(device.getModel().box.nextFillDate).toBe(getDay(7));
  });

  it('is not reverted by an edit that keeps the cycles', async () => {
    const device = await createBoxDevice();
    await device.dispatch(skipFill(PRIMARY_PROFILE_ID));

    await device.dispatch(setUpSampleBox({ isTransposed: true }));

    expect(device.getModel().box.nextFillDate).toBe(getDay(7));
  });
});

describe.each([
  ['emptyBox', emptyBox],
  ['removeBox', removeBox],
])('%s', (_name, createThunk) => {
  it('returns the boxed stock to the packs', async () => {
    const device = await createFilledBoxDevice();
    device.setDate(getDay(2));

    await device.dispatch(createThunk(PRIMARY_PROFILE_ID));

    expect(device.getStock()).toEqual({ packs: 28, box: 0 });
  });
});

describe('an emptied box', () => {
  it('is due to be filled today', async () => {
    const device = await createFilledBoxDevice();

    await device.dispatch(emptyBox(PRIMARY_PROFILE_ID));

    expect(device.getModel().box.nextFillDate).toBe(TODAY);
  });
});

describe('a dose change after a fill', () => {
  it('leaves the filled count in the cell and flags it', async () => {
    const device = await createFilledBoxDevice();

    await device.changeDoses(createDoses({ morning: 2 }));

    expect(getBoxCell(device.getModel(), getDay(1), 'morning')).toMatchObject({
      quantity: toQuantity(1),
      isDifferent: true,
    });
  });

  it('reuses the tablets that it removes when the packs are empty', async () => {
    const device = await createFilledBoxDevice({ stockUnits: 7 });
    await device.changeDoses(createDoses({ evening: 1 }));

    await device.fillBox();

    expect(listBoxDifferences(device.getModel())).toEqual([]);
  });
});

function pauseMedication(medicationId: string): CommitThunk {
  return savePause(createPause({ medicationId, startDate: getDay(3) }));
}

describe.each([
  ['paused', pauseMedication],
  ['archived', archiveMedication],
  ['deleted', deleteMedication],
  ['excluded', (medicationId: string) => setExcludedFromBox(medicationId, true)],
])('a medication that is %s after a fill', (_name, createThunk) => {
  async function stopOnDayThree() {
    const device = await createFilledBoxDevice();
    device.setDate(getDay(3));
    await device.dispatch(createThunk(device.medicationId));
    return device;
  }

  it('gets a step that removes its remaining tablets', async () => {
    const device = await stopOnDayThree();

    expect(getNextStep(device.getModel())).toMatchObject({
      entry: { medication: { name: 'Metformin' } },
      movedQuantity: toQuantity(-4),
    });
  });

  it('is no longer flagged after that step', async () => {
    const device = await stopOnDayThree();

    await device.fillBox();

    expect(listBoxDifferences(device.getModel())).toEqual([]);
  });
});
