import { adjustStock, correctStockEvent } from './stockThunks';
import {
  addSampleMedication,
  recordSamplePickup,
  recountSampleStock,
} from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import { createSyncedPair, syncInOrder } from '../../../test/sync/syncDevices';
import { toQuantity, toUnits } from '../../domain/quantity/quantity';
import { getStoredDate } from '../../domain/stock/historyChanges';
import type { PickupDraft } from '../../domain/stock/planPickup';
import { undoChanges } from '../records/undoChanges';

let device: TestDevice;
let id: string;

const getStockUnits = (target = device) => toUnits(target.getSummary(id).totalQuantity);
const getLastEvent = () => device.getSummary(id).stockEvents.at(-1)!;
const recordPickupUnits = (units: number, overrides: Partial<PickupDraft> = {}) =>
  device.dispatch(recordSamplePickup(id, { receivedQuantity: toQuantity(units), ...overrides }));

describe.each([
  ['in a time zone that is a day ahead', 1],
  ['with the clock a year ahead', 365],
])('after a recount of 30 %s', (_condition, offsetDays) => {
  let otherDevice: TestDevice;

  beforeEach(async () => {
    ({ phone: device, tablet: otherDevice } = await createSyncedPair());
    device.setDate(getDay(-10));
    id = await device.dispatch(addSampleMedication({ stockUnits: 50 }));
    device.setDate(getDay(offsetDays));
    await device.dispatch(recountSampleStock(id, 30));
    device.setDate(TODAY);
  });

  async function recordRecountAndPickup() {
    await device.dispatch(recountSampleStock(id, 10));
    await recordPickupUnits(60);
  }

  it('a recount of 10 and a pickup of 60 give 70', async () => {
    await recordRecountAndPickup();

    expect(getStockUnits()).toBe(70);
  });

  it('the earlier recount does not return when its date arrives', async () => {
    await device.dispatch(recountSampleStock(id, 400));

    device.setDate(getDay(offsetDays + 1));

    expect(getStockUnits()).toBe(399 - offsetDays);
  });

  it('an adjustment takes effect', async () => {
    await device.dispatch(adjustStock(id, toQuantity(-2)));

    expect(getStockUnits()).toBe(28);
  });

  it('a synced device derives the same stock', async () => {
    await recordRecountAndPickup();

    await syncInOrder(device, otherDevice);

    expect(getStockUnits(otherDevice)).toBe(70);
  });

  it('a recount on a synced device takes effect on both', async () => {
    await syncInOrder(device, otherDevice);
    await otherDevice.dispatch(recountSampleStock(id, 12));

    await syncInOrder(otherDevice, device);

    expect([getStockUnits(), getStockUnits(otherDevice)]).toEqual([12, 12]);
  });

  it('a backdated pickup applies on its own date', async () => {
    await device.dispatch(recountSampleStock(id, 2));
    device.setDate(getDay(20));

    await recordPickupUnits(60, { date: getDay(5) });

    expect(getStockUnits()).toBe(45);
  });

  it('undoing a later recount restores 30', async () => {
    await device.dispatch(undoChanges(await device.dispatch(recountSampleStock(id, 10))));

    expect(getStockUnits()).toBe(30);
  });
});

describe('a pickup with the clock a year ahead, followed by a recount of 10', () => {
  it('applies after the recount once its date is corrected to a later day', async () => {
    device = await createTestDevice();
    id = await device.dispatch(addSampleMedication());
    device.setDate(getDay(365));
    await recordPickupUnits(60);
    const pickup = getLastEvent();
    device.setDate(TODAY);
    await device.dispatch(recountSampleStock(id, 10));
    device.setDate(getDay(2));

    await device.dispatch(
      correctStockEvent(pickup, { quantity: pickup.quantity, date: getDay(1) }),
    );

    expect(getStockUnits()).toBe(68);
  });
});

describe('a clock that is set back twice', () => {
  it('applies the recounts in the order that they were entered', async () => {
    device = await createTestDevice();
    id = await device.dispatch(addSampleMedication());
    for (const day of [365, 20]) {
      device.setDate(getDay(day));
      await device.dispatch(recountSampleStock(id, day));
    }
    device.setDate(TODAY);

    await recordPickupUnits(60);

    expect(getStockUnits()).toBe(80);
  });
});

describe('a pickup of 30 on day 2, after a recount of 3 on day 0', () => {
  const movePickup = (day: number, isInRecount: boolean | null) =>
    device.dispatch(
      correctStockEvent(getLastEvent(), {
        quantity: toQuantity(30),
        date: getDay(day),
        isInRecount,
      }),
    );

  beforeEach(async () => {
    device = await createTestDevice();
    id = await device.dispatch(addSampleMedication({ stockUnits: 3 }));
    device.setDate(getDay(2));
    await recordPickupUnits(30);
  });

  it.each([
    [-1, false, 31],
    [-1, true, 1],
    [0, false, 31],
    [0, true, 1],
  ])('moved to day %i with isInRecount %s leaves %i', async (day, isInRecount, expectedUnits) => {
    await movePickup(day, isInRecount);

    expect(getStockUnits()).toBe(expectedUnits);
  });

  it('keeps the date that it was moved to', async () => {
    await movePickup(-1, false);

    expect(getStoredDate(device.getSummary(id), getLastEvent())).toBe(getDay(-1));
  });

  it('is included in the next recount after one that excluded it', async () => {
    await movePickup(-1, false);

    await device.dispatch(recountSampleStock(id, 31));

    expect(getStockUnits()).toBe(31);
  });
});
