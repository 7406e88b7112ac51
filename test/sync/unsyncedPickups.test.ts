import { createSyncedPair, syncInOrder } from './syncDevices';
import { createSampleCode } from '../../dev/samples/createSampleCode';
import {
  addSampleMedication,
  addSampleScript,
  recordSamplePickup,
} from '../../dev/samples/sampleThunks';
import { toQuantity } from '../../src/domain/quantity/quantity';
import {
  addOwing,
  collectOwing,
  removeOwing,
  removeStockEvent,
} from '../../src/features/stock/stockThunks';
import type { TestDevice } from '../createTestDevice';
import { getDay } from '../dates';

let phone: TestDevice;
let tablet: TestDevice;
let id: string;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedPair());
  const script = { code: createSampleCode(5), repeatsLeft: 5 };
  id = await phone.dispatch(addSampleMedication({ stockUnits: 10, script }));
  await syncInOrder(phone, tablet);
});

const syncBoth = () => syncInOrder(phone, tablet, phone);
const listEvents = (kind: string) =>
  phone.getSummary(id).stockEvents.filter(event => event.kind === kind);
const listOwings = (device: TestDevice) => device.getSummary(id).openOwings;
const saveCode = (repeatsLeft: number) =>
  phone.dispatch(
    addSampleScript(
      id,
      { ...phone.getSummary(id).currentScript, repeatsLeft, code: createSampleCode(repeatsLeft) },
      'replace',
    ),
  );

async function recordPickups(device: TestDevice, days: number[], units = 30, owedUnits = 0) {
  const quantities = { receivedQuantity: toQuantity(units), owedQuantity: toQuantity(owedUnits) };
  for (const day of days) {
    device.setDate(getDay(day));
    await device.dispatch(recordSamplePickup(id, quantities));
  }
}

describe('a pickup on a device that missed earlier ones', () => {
  it.each([0, 1, 2])('keeps its code dispensed when pickup %i is removed', async index => {
    await recordPickups(phone, [0, 30, 60]);
    await saveCode(2);
    await recordPickups(tablet, [90]);
    phone.setDate(getDay(90));
    await syncBoth();

    await phone.dispatch(removeStockEvent(listEvents('pickup')[index]!));

    expect(phone.getSummary(id).currentScript).toMatchObject({ code: null, repeatsLeft: 1 });
  });

  it('dispenses the latest code although an earlier pickup was never recorded', async () => {
    await recordPickups(phone, [0]);
    await saveCode(3);
    await recordPickups(phone, [60]);
    await saveCode(2);
    await recordPickups(tablet, [90]);
    await syncBoth();

    expect(tablet.getSummary(id).currentScript).toMatchObject({ code: null, repeatsLeft: 1 });
  });

  it('stays a copy of the third when the first is removed', async () => {
    await recordPickups(phone, [0, 30, 60]);
    await recordPickups(tablet, [60]);
    await syncBoth();

    await phone.dispatch(removeStockEvent(listEvents('pickup')[0]!));

    expect(listEvents('pickup')).toHaveLength(2);
  });
});

describe('weekly pickups', () => {
  it.each([
    { phoneDays: [0], tabletDays: [7], expectedDays: [0, 7] },
    { phoneDays: [0], tabletDays: [3], expectedDays: [0] },
    { phoneDays: [0, 7, 14], tabletDays: [21], expectedDays: [0, 7, 14, 21] },
    { phoneDays: [0, 7, 14], tabletDays: [15], expectedDays: [0, 7, 14] },
    { phoneDays: [0, 14], tabletDays: [7, 21], expectedDays: [0, 7, 14, 21] },
    { phoneDays: [0, 7, 14], tabletDays: [7, 14, 21], expectedDays: [0, 7, 14, 21] },
  ])(
    'on days $phoneDays and $tabletDays merge to $expectedDays',
    async ({ phoneDays, tabletDays, expectedDays }) => {
      await recordPickups(phone, phoneDays, 7);
      await recordPickups(tablet, tabletDays, 7);
      await syncBoth();

      expect(listEvents('pickup').map(({ date }) => date)).toEqual(
        expectedDays.map(day => getDay(day)),
      );
    },
  );

  it('are not assumed of a monthly supply that is mostly owed', async () => {
    await recordPickups(phone, [0], 7, 23);
    await recordPickups(tablet, [7], 7, 23);
    await syncBoth();

    expect(listEvents('pickup')).toHaveLength(1);
  });
});

describe('an owing added without a pickup', () => {
  const addTenOwing = (device: TestDevice) => device.dispatch(addOwing(id, toQuantity(10)));

  async function addAndCollect(device: TestDevice, units: number) {
    await addTenOwing(device);
    await device.dispatch(collectOwing(listOwings(device)[0]!, { quantity: toQuantity(units) }));
  }

  it.each([0, 2])('counts once when the other device adds it on day %i', async day => {
    await addTenOwing(phone);
    tablet.setDate(getDay(day));
    await addTenOwing(tablet);
    await syncBoth();

    expect(listOwings(tablet)).toHaveLength(1);
  });

  it('counts once when the other device recorded it with the pickup', async () => {
    await recordPickups(phone, [0], 20, 10);
    await addTenOwing(tablet);
    await syncBoth();

    expect(listOwings(phone)).toHaveLength(1);
  });

  it('adds its stock once when both devices collect it', async () => {
    await addAndCollect(phone, 10);
    await addAndCollect(tablet, 10);
    await syncBoth();

    expect(phone.getSummary(id).totalQuantity).toBe(toQuantity(20));
  });

  it('keeps one collection when its remainder is removed', async () => {
    await addAndCollect(phone, 4);
    await addAndCollect(tablet, 4);
    await syncBoth();

    await phone.dispatch(removeOwing(listOwings(phone)[0]!));

    expect(phone.getSummary(id)).toMatchObject({ totalQuantity: toQuantity(14), openOwings: [] });
  });

  it('is a second owing when the user could see the first', async () => {
    await addTenOwing(phone);
    await syncBoth();
    await addTenOwing(tablet);

    expect(listOwings(tablet)).toHaveLength(2);
  });
});
