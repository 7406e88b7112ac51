import { skipFill } from './boxThunks';
import { confirmFillStep } from './fillThunks';
import { createDoses } from '../../../dev/samples/drafts';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import { createBoxDevice, createFilledBoxDevice } from '../../../test/createBoxDevice';
import { getDay } from '../../../test/dates';
import { assessReadiness } from '../../domain/box/assessReadiness';
import { getBoxCell, getInitialGridWeek } from '../../domain/box/boxGrid';
import { chooseFill, listFillActions } from '../../domain/box/fillOptions';
import { listBoxDifferences } from '../../domain/box/listBoxDifferences';
import { listPendingSteps } from '../../domain/box/listFillSteps';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { toQuantity } from '../../domain/quantity/quantity';

describe('an unfinished fill', () => {
  async function confirmFirstOfTwoSteps() {
    const device = await createBoxDevice({ stockUnits: 10 });
    await device.dispatch(addSampleMedication({ name: 'Warfarin' }));
    await device.confirmNextStep();
    return device;
  }

  it('reports a cut in the dose of a confirmed medication', async () => {
    const device = await confirmFirstOfTwoSteps();

    await device.changeDoses(createDoses({ morning: 0.5 }));

    expect(listBoxDifferences(device.getModel())).toMatchObject([
      { medication: { name: 'Metformin' }, kind: 'surplus' },
    ]);
  });

  it('marks the cells that lack a medication', async () => {
    const device = await confirmFirstOfTwoSteps();

    expect(getBoxCell(device.getModel(), getDay(1), 'morning').isDifferent).toBe(true);
  });

  it('reports the shortfall of the next fill', async () => {
    const device = await confirmFirstOfTwoSteps();

    expect(assessReadiness(device.getModel())[0]?.shortfall).toBe(toQuantity(4));
  });

  it('does not block the next fill', async () => {
    const device = await confirmFirstOfTwoSteps();

    device.setDate(getDay(6));

    expect(listFillActions(device.getModel())).toEqual(['continue', 'start']);
  });
});

describe('a skipped fill, on the next day', () => {
  async function returnAfterSkip() {
    const device = await createBoxDevice();
    await device.dispatch(skipFill(PRIMARY_PROFILE_ID));
    device.setDate(getDay(1));
    return device;
  }

  it('is offered for its remaining days', async () => {
    expect(listFillActions((await returnAfterSkip()).getModel())[0]).toBe('fillRemaining');
  });

  it('is not offered once the next cycle is in the box', async () => {
    const device = await returnAfterSkip();
    const fill = chooseFill(device.getModel(), 'startEarly');

    await device.dispatch(confirmFillStep(fill, listPendingSteps(device.getModel(), fill)[0]!));

    expect(listFillActions(device.getModel())).not.toContain('fillRemaining');
  });

  it('takes only the tablets for those days', async () => {
    const device = await returnAfterSkip();

    await device.fillBox();

    expect(device.getStock()).toEqual({ packs: 23, box: 6 });
  });
});

describe('getInitialGridWeek', () => {
  it('returns the new week after a fill on the day before it', async () => {
    const device = await createFilledBoxDevice();
    device.setDate(getDay(6));

    await device.fillBox();

    expect(getInitialGridWeek(device.getModel())).toBe(getDay(7));
  });
});
