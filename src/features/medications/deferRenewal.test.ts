import { deferRenewal } from './medicationThunks';
import { createStockCount } from '../../../dev/samples/drafts';
import { addSampleMedication, addSampleScript, setToday } from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay } from '../../../test/dates';
import { recountStock } from '../stock/stockThunks';

let device: TestDevice;
let medicationId: string;

const listReasons = () => device.getSummary(medicationId).attentionReasons;

// The script has no supply left, so its expiry is ignored: the run-out less the lead days is day 364.
beforeEach(async () => {
  device = await createTestDevice();
  medicationId = await device.dispatch(
    addSampleMedication({ stockUnits: 371, script: { repeatsLeft: 0, expiryDate: getDay(200) } }),
  );
  await device.dispatch(deferRenewal(medicationId));
});

describe('deferRenewal', () => {
  it('hides the warning while the book-by date is more than 14 days away', () => {
    device.dispatch(setToday(device.services, getDay(349)));

    expect(listReasons()).toEqual([]);
  });

  it('ends 14 days before the book-by date', () => {
    device.dispatch(setToday(device.services, getDay(350)));

    expect(listReasons()).toEqual(['repeatsOut']);
  });

  it('ends when a recount brings the book-by date near', async () => {
    await device.dispatch(recountStock(medicationId, createStockCount(20)));

    expect(listReasons()).toEqual(['repeatsOut']);
  });

  it('does not apply to the next prescription', async () => {
    device.dispatch(setToday(device.services, getDay(10)));
    await device.dispatch(
      addSampleScript(medicationId, {
        repeatsLeft: 0,
        scriptDate: getDay(10),
        expiryDate: getDay(375),
      }),
    );

    expect(listReasons()).toEqual(['repeatsOut']);
  });
});
