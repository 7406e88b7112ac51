import { createUnsyncedPair, type UnsyncedPair } from './createUnsyncedPair';
import { syncInOrder } from './syncDevices';
import { fillSampleBox } from '../../dev/samples/boxThunks';
import { createSampleCode } from '../../dev/samples/createSampleCode';
import { createStockCount, type MedicationOptions } from '../../dev/samples/drafts';
import { addSampleScript, recordSamplePickup } from '../../dev/samples/sampleThunks';
import { toCalendarDate } from '../../src/domain/calendar/calendarDate';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { predictNextScript } from '../../src/domain/scripts/predictNextScript';
import { emptyBox } from '../../src/features/box/boxThunks';
import { updateSettings } from '../../src/features/settings/settingsThunks';
import { collectOwing, recountStock, removeStockEvent } from '../../src/features/stock/stockThunks';
import type { TestDevice } from '../createTestDevice';
import { getDay, TODAY } from '../dates';

let pair: UnsyncedPair;
let first: TestDevice;
let second: TestDevice;
let id: string;

async function shareMedication(options?: MedicationOptions) {
  pair = await createUnsyncedPair(options);
  ({ first, second, id } = pair);
}

const expectSummaries = (expected: object) => pair.expectSummaries(expected);
const expectStock = (units: number) => expectSummaries({ totalQuantity: toQuantity(units) });

function countPacks(device: TestDevice, units: number) {
  return device.dispatch(recountStock(id, createStockCount(units)));
}

async function recordPickups(device: TestDevice, days: number[]) {
  for (const day of days) {
    device.setDate(getDay(day));
    await device.dispatch(recordSamplePickup(id));
  }
}

const recordPartialPickup = (device: TestDevice) =>
  device.dispatch(
    recordSamplePickup(id, { receivedQuantity: toQuantity(20), owedQuantity: toQuantity(10) }),
  );
const collectFirstOwing = (device: TestDevice) =>
  device.dispatch(collectOwing(device.getSummary(id).openOwings[0]!));
const listPickups = (device: TestDevice) =>
  device.getSummary(id).stockEvents.filter(event => event.kind === 'pickup');

describe('one pickup recorded on both devices', () => {
  beforeEach(() => shareMedication());

  it('is included in a recount between the two records', async () => {
    await first.dispatch(recordSamplePickup(id));
    await countPacks(first, 40);
    await second.dispatch(recordSamplePickup(id));

    await expectStock(40);
  });

  it('totals one supply when only one device recorded an owing', async () => {
    await recordPartialPickup(first);
    await second.dispatch(recordSamplePickup(id));
    await pair.syncBoth();
    await collectFirstOwing(second);

    await expectStock(40);
  });

  it('includes a collection of its owing in a recount between the two records', async () => {
    await recordPartialPickup(first);
    await pair.syncBoth();
    await collectFirstOwing(first);
    await countPacks(first, 40);
    await collectFirstOwing(second);

    await expectStock(40);
  });

  it('counts once without a script', async () => {
    await first.dispatch(recordSamplePickup(id, { scriptId: null }));
    await second.dispatch(recordSamplePickup(id, { scriptId: null }));

    await expectStock(40);
  });

  it('counts once and uses a repeat when only one device named the script', async () => {
    await first.dispatch(recordSamplePickup(id, { scriptId: null }));
    await second.dispatch(recordSamplePickup(id));

    await expectSummaries({ totalQuantity: toQuantity(40), currentScript: { repeatsLeft: 4 } });
  });

  it('takes the earlier date when one device recorded it days late', async () => {
    await recordPickups(first, [0]);
    await recordPickups(second, [6]);
    await pair.syncBoth();

    expect(listPickups(second)).toMatchObject([{ date: TODAY }]);
  });

  it('is removed with one removal', async () => {
    await first.dispatch(recordSamplePickup(id));
    await second.dispatch(recordSamplePickup(id));
    await pair.syncBoth();
    await second.dispatch(removeStockEvent(listPickups(second)[0]!));

    await expectStock(10);
  });
});

describe('separate pickups', () => {
  beforeEach(() => shareMedication());

  it('both count when the user saw the first before recording an equal one', async () => {
    await first.dispatch(recordSamplePickup(id, { scriptId: null }));
    await pair.syncBoth();
    await second.dispatch(recordSamplePickup(id, { scriptId: null }));

    await expectStock(70);
  });

  it('number four when the fourth is recorded on a device that missed three', async () => {
    await recordPickups(first, [0, 30, 60]);
    await recordPickups(second, [90]);

    expect(await pair.readAfterSync(device => listPickups(device).length)).toEqual([4, 4]);
  });

  it('dispense the latest code when recorded on a device that never had it', async () => {
    await recordPickups(first, [0, 30, 60]);
    const nextScript = predictNextScript(first.getSummary(id).currentScript);
    await first.dispatch(addSampleScript(id, { ...nextScript, code: createSampleCode(4) }));
    await recordPickups(second, [90]);

    await expectSummaries({ currentScript: { code: null, repeatsLeft: 1 } });
  });

  it('dispense the latest code although the first pickup was removed before the sync', async () => {
    await recordPickups(first, [0, 30, 60]);
    const nextScript = predictNextScript(first.getSummary(id).currentScript);
    await first.dispatch(addSampleScript(id, { ...nextScript, code: createSampleCode(4) }));
    await first.dispatch(removeStockEvent(listPickups(first)[0]!));
    await recordPickups(second, [90]);

    await expectSummaries({ currentScript: { code: null } });
  });

  it('number three when a device that missed the first records the other two as well', async () => {
    await recordPickups(first, [0, 30, 60]);
    await recordPickups(second, [31, 60]);

    expect(await pair.readAfterSync(device => listPickups(device).length)).toEqual([3, 3]);
  });

  it('number three when a device that missed two records the third a day earlier', async () => {
    await recordPickups(first, [0, 30, 60]);
    await recordPickups(second, [59]);

    expect(await pair.readAfterSync(device => listPickups(device).length)).toEqual([3, 3]);
  });
});

describe('a recount', () => {
  it('adds the tablets that the other device had put in the box', async () => {
    await shareMedication({ stockUnits: 60 });
    await first.dispatch(fillSampleBox());
    await countPacks(second, 32);

    await expectStock(60);
  });

  it('omits the tablets that the other device had emptied from the box', async () => {
    await shareMedication({ stockUnits: 60 });
    await first.dispatch(fillSampleBox());
    await pair.syncBoth();
    await first.dispatch(emptyBox(PRIMARY_PROFILE_ID));
    await countPacks(second, 60);

    await expectStock(60);
  });

  it('is unchanged by a later fill', async () => {
    await shareMedication({ stockUnits: 60 });
    await countPacks(first, 58);
    await second.dispatch(fillSampleBox());

    await expectStock(58);
  });

  it('includes an earlier pickup although a clock was once years ahead', async () => {
    await shareMedication();
    second.setDate(toCalendarDate('2030-01-01'));
    await second.dispatch(updateSettings({ leadDays: 10 }));
    second.services.clock.setDate(TODAY, '18:00');
    await syncInOrder(second, first);
    for (const leadDays of [11, 12, 13, 14, 15, 16]) {
      await first.dispatch(updateSettings({ leadDays }));
    }
    await first.dispatch(recordSamplePickup(id));
    await countPacks(second, 40);

    await expectStock(40);
  });
});
