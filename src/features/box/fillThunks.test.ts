import { selectFills } from './boxSelectors';
import { confirmFillStep } from './fillThunks';
import { createDoses } from '../../../dev/samples/drafts';
import {
  addSampleMedication,
  recordSamplePickup,
  recountSampleStock,
} from '../../../dev/samples/sampleThunks';
import { getNextStep } from '../../../test/boxFactories';
import { createBoxDevice, createFilledBoxDevice } from '../../../test/createBoxDevice';
import { getDay, TODAY } from '../../../test/dates';
import { chooseFill, listFillActions } from '../../domain/box/fillOptions';
import { listBoxDifferences } from '../../domain/box/listBoxDifferences';
import { listFillSteps } from '../../domain/box/listFillSteps';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { toQuantity } from '../../domain/quantity/quantity';
import { putRecord } from '../../domain/records/recordChange';
import { archiveMedication } from '../medications/medicationThunks';
import { commitChanges } from '../records/commitChanges';

describe('a fill', () => {
  it('moves 28 of 30 tablets to a 28-day box', async () => {
    const device = await createFilledBoxDevice({}, { lengthDays: 28 });

    expect(device.getStock()).toEqual({ packs: 2, box: 28 });
  });

  it('leaves daysLeft unchanged', async () => {
    const device = await createFilledBoxDevice({}, { lengthDays: 28 });

    expect(device.getSummary(device.medicationId).forecast).toMatchObject({ daysLeft: 30 });
  });

  it('supplies later doses from the box', async () => {
    const device = await createFilledBoxDevice();

    device.setDate(getDay(5));

    expect(device.getStock()).toEqual({ packs: 23, box: 2 });
  });

  it.each([
    ['early keeps the remaining cells of the previous fill', 5, { packs: 16, box: 9 }],
    ['late omits the past days', 9, { packs: 16, box: 5 }],
    ['after an unfilled cycle covers only the current one', 16, { packs: 9, box: 5 }],
  ])('done %s', async (_name, dayOffset, expected) => {
    const device = await createFilledBoxDevice();
    device.setDate(getDay(dayOffset));

    await device.fillBox();

    expect(device.getStock()).toEqual(expected);
  });

  it('done late keeps the weekday of the next fill', async () => {
    const device = await createBoxDevice();
    device.setDate(getDay(3));

    await device.fillBox();

    expect(device.getModel().box.nextFillDate).toBe(getDay(7));
  });

  it('deletes the fills that ended more than ENDED_FILL_RETENTION_DAYS ago', async () => {
    const device = await createFilledBoxDevice();
    device.setDate(getDay(98));

    await device.fillBox();

    expect(selectFills(device.getState(), PRIMARY_PROFILE_ID)).toMatchObject([
      { startDate: getDay(98) },
    ]);
  });

  it('that overlaps a fill from another device counts each day once', async () => {
    const device = await createFilledBoxDevice();
    const otherDevice = await createFilledBoxDevice({}, { startDate: getDay(2) });
    const otherFill = otherDevice.getModel().fills[0]!;
    const items = { [device.medicationId]: otherFill.items[otherDevice.medicationId]! };

    await device.dispatch(
      commitChanges('fillImported', () => [putRecord('fills', { ...otherFill, items })]),
    );

    expect(device.getStock()).toEqual({ packs: 21, box: 9 });
  });
});

describe('a short fill', () => {
  it('reports the first cell that it left empty', async () => {
    const device = await createFilledBoxDevice({ stockUnits: 5 });

    expect(listBoxDifferences(device.getModel())).toMatchObject([
      { firstDate: getDay(5), kind: 'missing' },
    ]);
  });

  it('offers no update before a pickup', async () => {
    const device = await createFilledBoxDevice({ stockUnits: 5 });

    expect(listFillActions(device.getModel())).not.toContain('update');
  });

  it('is topped up after a pickup', async () => {
    const device = await createFilledBoxDevice({ stockUnits: 5 });
    device.setDate(getDay(2));
    await device.dispatch(recordSamplePickup(device.medicationId));

    await device.fillBox();

    expect(device.getStock()).toEqual({ packs: 28, box: 5 });
  });
});

describe('a fill in progress', () => {
  async function confirmFirstOfTwoSteps() {
    const device = await createBoxDevice();
    const pendingId = await device.dispatch(addSampleMedication({ name: 'Warfarin' }));
    await device.confirmNextStep();
    return { ...device, pendingId };
  }

  it('leaves nextFillDate unchanged', async () => {
    const device = await confirmFirstOfTwoSteps();

    expect(device.getModel().box.nextFillDate).toBe(TODAY);
  });

  it('ignores a step that is confirmed twice', async () => {
    const device = await createBoxDevice();
    const thunk = confirmFillStep(chooseFill(device.getModel()), getNextStep(device.getModel()));
    await device.dispatch(thunk);

    expect(await device.dispatch(thunk)).toEqual([]);
  });

  it('orders a new medication after the confirmed steps', async () => {
    const device = await confirmFirstOfTwoSteps();

    await device.dispatch(addSampleMedication({ name: 'Aspirin' }));

    const steps = listFillSteps(device.getModel(), chooseFill(device.getModel()));
    expect(steps.map(step => step.entry.medication.name)).toEqual([
      'Metformin',
      'Aspirin',
      'Warfarin',
    ]);
  });

  it('can be completed after its last medication is archived', async () => {
    const device = await confirmFirstOfTwoSteps();
    await device.dispatch(archiveMedication(device.pendingId));

    await device.fillBox();

    expect(device.getModel().box.nextFillDate).toBe(getDay(7));
  });

  it('is followed by an update if a confirmed medication changed', async () => {
    const device = await confirmFirstOfTwoSteps();
    await device.changeDoses(createDoses({ morning: 2 }));

    await device.fillBox();

    expect(listFillActions(device.getModel())).toContain('update');
  });

  it('omits the days that passed before it was resumed', async () => {
    const device = await confirmFirstOfTwoSteps();

    device.setDate(getDay(2));

    expect(getNextStep(device.getModel()).movedQuantity).toBe(toQuantity(5));
  });
});

describe('a recount after a fill', () => {
  it('sets the pack stock and keeps the boxed stock', async () => {
    const { dispatch, medicationId, getStock } = await createFilledBoxDevice();

    await dispatch(recountSampleStock(medicationId, 20));

    expect(getStock()).toEqual({ packs: 20, box: 7 });
  });
});
