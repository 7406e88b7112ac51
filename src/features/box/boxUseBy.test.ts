import { createStockCount } from '../../../dev/samples/drafts';
import { recordSamplePickup } from '../../../dev/samples/sampleThunks';
import { createBoxDevice, createFilledBoxDevice } from '../../../test/createBoxDevice';
import { getDay } from '../../../test/dates';
import { assessReadiness } from '../../domain/box/assessReadiness';
import { getBoxCell } from '../../domain/box/boxGrid';
import { listBoxDifferences } from '../../domain/box/listBoxDifferences';
import { toQuantity } from '../../domain/quantity/quantity';
import { recountStock } from '../stock/stockThunks';

type BoxDevice = Awaited<ReturnType<typeof createBoxDevice>>;

const WEEK_DAYS = [0, 1, 2, 3, 4, 5, 6];

function countPacks({ dispatch, medicationId }: BoxDevice, units: number, useByDay: number) {
  return dispatch(
    recountStock(medicationId, { ...createStockCount(units), useByDate: getDay(useByDay) }),
  );
}

function listMarkedDays({ getModel }: BoxDevice): number[] {
  return WEEK_DAYS.filter(day => getBoxCell(getModel(), getDay(day), 'morning').isDifferent);
}

describe('a fill from 30 tablets that must be used by day 3', () => {
  let device: BoxDevice;

  beforeEach(async () => {
    device = await createBoxDevice();
    await countPacks(device, 30, 3);
  });

  it('is short of the later days', () => {
    expect(assessReadiness(device.getModel())).toMatchObject([
      { unsuppliedQuantity: toQuantity(3) },
    ]);
  });

  it('leaves the later days empty', async () => {
    await device.fillBox();

    expect(device.getStock()).toEqual({ packs: 26, box: 4 });
  });

  it('is complete and unmarked with a newer pack', async () => {
    await device.dispatch(recordSamplePickup(device.medicationId));

    await device.fillBox();

    expect(listMarkedDays(device)).toEqual([]);
  });
});

describe('a filled box whose tablets turn out to have a use-by date of day 3', () => {
  let device: BoxDevice;

  function collectNewPack(day: number) {
    device.setDate(getDay(day));
    return device.dispatch(recordSamplePickup(device.medicationId));
  }

  beforeEach(async () => {
    device = await createFilledBoxDevice();
    await countPacks(device, 23, 3);
  });

  it('marks the later cells', () => {
    expect(listMarkedDays(device)).toEqual([4, 5, 6]);
  });

  it('names the first marked date', () => {
    expect(listBoxDifferences(device.getModel())).toMatchObject([
      { kind: 'expired', firstDate: getDay(4) },
    ]);
  });

  it.each([1, 4])('keeps the marks after a pickup on day %i', async day => {
    await collectNewPack(day);

    expect(listMarkedDays(device)).toEqual([4, 5, 6]);
  });

  it('keeps the marks after a recount that follows the date', async () => {
    device.setDate(getDay(4));

    await device.dispatch(recountStock(device.medicationId, createStockCount(0)));

    expect(listMarkedDays(device)).toEqual([4, 5, 6]);
  });

  it.each([0, 30])('leaves the expired cells out of a later recount of %i', async units => {
    device.setDate(getDay(4));

    await device.dispatch(recountStock(device.medicationId, createStockCount(units)));

    expect(device.getSummary(device.medicationId).totalQuantity).toBe(toQuantity(units));
  });

  it('shows a recount after the date as all in the packs', async () => {
    device.setDate(getDay(4));

    await device.dispatch(recountStock(device.medicationId, createStockCount(30)));

    expect(device.getStock()).toEqual({ packs: 30, box: 0 });
  });

  it('shows a pickup after the date as all in the packs', async () => {
    await collectNewPack(4);

    expect(device.getStock()).toEqual({ packs: 30, box: 0 });
  });

  it('leaves the marked cells out of a recount of only a newer pack, before the date', async () => {
    await collectNewPack(1);

    await countPacks(device, 30, 300);

    expect(device.getStock()).toEqual({ packs: 30, box: 3 });
  });

  it('does not return those cells to the packs in an update', async () => {
    await collectNewPack(1);
    await countPacks(device, 30, 300);

    await device.fillBox();

    expect(device.getStock()).toEqual({ packs: 30, box: 3 });
  });

  it('leaves them out of a second recount too', async () => {
    await collectNewPack(4);
    await device.dispatch(recountStock(device.medicationId, createStockCount(30)));
    device.setDate(getDay(5));

    await device.dispatch(recountStock(device.medicationId, createStockCount(29)));

    expect(device.getSummary(device.medicationId).totalQuantity).toBe(toQuantity(29));
  });

  it('has the counted packs once an update has emptied the expired cells', async () => {
    device.setDate(getDay(4));
    await device.dispatch(recountStock(device.medicationId, createStockCount(30)));

    await device.fillBox();

    expect(device.getStock()).toEqual({ packs: 30, box: 0 });
  });

  it('clears the marks when a recount corrects the date', async () => {
    await countPacks(device, 23, 300);

    expect(listMarkedDays(device)).toEqual([]);
  });

  it('keeps the marks when a recount has another quantity and a later date', async () => {
    await countPacks(device, 30, 300);

    expect(listMarkedDays(device)).toEqual([4, 5, 6]);
  });

  it('leaves the marked cells out of that recount', async () => {
    await countPacks(device, 30, 300);

    expect(device.getStock()).toEqual({ packs: 30, box: 4 });
  });

  it('keeps the marked cells in a recount with the same date', async () => {
    await countPacks(device, 20, 3);

    expect(device.getStock()).toEqual({ packs: 20, box: 7 });
  });

  it('empties those cells in an update', async () => {
    await device.fillBox();

    expect(device.getStock().box).toBe(4);
  });

  it('tops them up from a new pack in the next update', async () => {
    await collectNewPack(4);
    await device.fillBox();

    await device.fillBox();

    expect(listMarkedDays(device)).toEqual([]);
    expect(device.getStock()).toEqual({ packs: 27, box: 3 });
  });
});
