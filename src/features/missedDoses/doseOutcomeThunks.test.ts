import { recordDoseOutcome, removeDoseOutcome } from './doseOutcomeThunks';
import { selectQuestionedSummary } from './selectQuestionedSummary';
import { createDoses, createStockCount } from '../../../dev/samples/drafts';
import { addSampleMedication, recordSamplePickup } from '../../../dev/samples/sampleThunks';
import { createTestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import { toQuantity } from '../../domain/quantity/quantity';
import { addOwing, collectOwing, recountStock } from '../stock/stockThunks';

/** Today is day 17, and the dose of day 14 had no stock. */
async function createMissedDose() {
  const device = await createTestDevice();
  const doses = createDoses({ morning: 1 }, { kind: 'interval', everyNDays: 14, firstDate: TODAY });
  const id = await device.dispatch(addSampleMedication({ stockUnits: 1, doses }));
  device.setDate(getDay(17));
  return {
    device,
    id,
    recordPickup: () =>
      device.dispatch(recordSamplePickup(id, { receivedQuantity: toQuantity(2) })),
    recordTakenDay: (day: number, isFromStock = true) =>
      device.dispatch(
        recordDoseOutcome({
          medicationId: id,
          dueDate: getDay(14),
          takenDate: getDay(day),
          isFromStock,
        }),
      ),
  };
}

describe('a dose taken before the date of its pickup', () => {
  it.each([
    [true, 1],
    [false, 2],
  ])('with isFromStock %s leaves %i of 2', async (isFromStock, expectedUnits) => {
    const { device, id, recordPickup, recordTakenDay } = await createMissedDose();
    await recordPickup();

    await recordTakenDay(15, isFromStock);

    expect(device.getSummary(id).totalQuantity).toBe(toQuantity(expectedUnits));
  });

  it('returns to the stock, and is missed again, when its outcome is removed', async () => {
    const { device, id, recordPickup, recordTakenDay } = await createMissedDose();
    await recordPickup();
    await recordTakenDay(15);

    await device.dispatch(removeDoseOutcome(device.getSummary(id).records.doseOutcomes[0]!));

    expect(device.getSummary(id)).toMatchObject({
      totalQuantity: toQuantity(2),
      missedDose: { dueDate: getDay(14) },
    });
  });
});

describe('recordDoseOutcome', () => {
  it('rejects a dose that already has an outcome', async () => {
    const { recordTakenDay } = await createMissedDose();
    await recordTakenDay(15);

    await expect(recordTakenDay(16)).rejects.toMatchObject({ code: 'recordChanged' });
  });
});

describe('the dose question', () => {
  it('is queued by the collection of an owing', async () => {
    const { device, id } = await createMissedDose();
    await device.startListeners();
    await device.dispatch(addOwing(id, toQuantity(2)));

    await device.dispatch(collectOwing(device.getSummary(id).openOwings[0]!));

    expect(selectQuestionedSummary(device.getState())).toBe(device.getSummary(id));
  });

  it('is not queued by a recount of zero', async () => {
    const { device, id } = await createMissedDose();
    await device.startListeners();

    await device.dispatch(recountStock(id, createStockCount(0)));

    expect(selectQuestionedSummary(device.getState())).toBeNull();
  });
});
