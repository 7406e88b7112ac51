import fc from 'fast-check';

import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { addSampleMedication, recordSamplePickup } from '../../../dev/samples/sampleThunks';
import { toCalendarDate } from '../../../src/domain/calendar/calendarDate';
import { toQuantity } from '../../../src/domain/quantity/quantity';
import { updateSettings } from '../../../src/features/settings/settingsThunks';
import { recountStock } from '../../../src/features/stock/stockThunks';
import { createTestDevice, type TestDevice } from '../../createTestDevice';
import { getDay } from '../../dates';
import { createSyncedPair, joinTestSync, syncInOrder } from '../syncDevices';

const SUPPLY_UNITS = 30;
const INITIAL_UNITS = 10;
const REPEAT_COUNT = 11;
const DEVICE_INDEXES = [0, 1, 2];

const deviceIndexArbitrary = fc.option(fc.constantFrom(...DEVICE_INDEXES), { freq: 2 });

/** One real pickup, with what the devices do on its day. Each index names a device. */
const monthArbitrary = fc.record({
  recordingIndexes: fc.shuffledSubarray(DEVICE_INDEXES, { minLength: 1 }),
  countingIndex: deviceIndexArbitrary,
  wrongClockIndex: deviceIndexArbitrary,
  syncingIndexes: fc.shuffledSubarray(DEVICE_INDEXES, { maxLength: 2 }),
});

type Month = typeof monthArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The count, if any, falls between the first record of the pickup and the others. */
async function runMonth(devices: TestDevice[], medicationId: string, month: Month, index: number) {
  let hour = 10;
  function openDevice(deviceIndex: number): TestDevice {
    const device = devices[deviceIndex]!;
    const date = getDay(index * SUPPLY_UNITS);
    device.setDate(date);
    device.services.clock.setDate(date, `${hour++}:00`);
    return device;
  }

  if (month.wrongClockIndex !== null) {
    const device = devices[month.wrongClockIndex]!;
    device.setDate(toCalendarDate('2030-01-01'));
    await device.dispatch(updateSettings({ leadDays: 10 + index }));
  }
  for (const deviceIndex of month.recordingIndexes) {
    await openDevice(deviceIndex).dispatch(recordSamplePickup(medicationId));
    if (month.countingIndex !== null && deviceIndex === month.recordingIndexes[0]) {
      const packQuantity = toQuantity(INITIAL_UNITS + SUPPLY_UNITS);
      await openDevice(month.countingIndex).dispatch(
        recountStock(medicationId, {
          packQuantity,
          openedDate: null,
          takenSlots: [],
          useByDate: null,
        }),
      );
    }
  }
  await syncInOrder(...month.syncingIndexes.map(openDevice));
}

describe('three devices that go months without syncing', () => {
  it('end with the real stock, pickups and repeats', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(monthArbitrary, { minLength: 3, maxLength: 8 }), async months => {
        const { phone, tablet } = await createSyncedPair();
        const id = await phone.dispatch(
          addSampleMedication({
            stockUnits: INITIAL_UNITS,
            script: { code: createSampleCode(1), repeatsLeft: REPEAT_COUNT },
          }),
        );
        const devices = [phone, tablet, await createTestDevice()];
        await joinTestSync(devices[2]!, phone);
        await syncInOrder(...devices);

        for (const [index, month] of months.entries()) {
          await runMonth(devices, id, month, index);
        }
        devices.forEach(device => device.setDate(getDay(months.length * SUPPLY_UNITS)));
        await syncInOrder(...devices, ...devices);

        for (const device of devices) {
          const { totalQuantity, stockEvents, currentScript } = device.getSummary(id);
          expect({
            totalQuantity,
            pickupCount: stockEvents.filter(event => event.kind === 'pickup').length,
            repeatsLeft: currentScript?.repeatsLeft,
          }).toEqual({
            totalQuantity: toQuantity(INITIAL_UNITS),
            pickupCount: months.length,
            repeatsLeft: REPEAT_COUNT - months.length,
          });
        }
      }),
      { seed: 1, numRuns: 40, includeErrorInReport: true },
    );
  });
});
