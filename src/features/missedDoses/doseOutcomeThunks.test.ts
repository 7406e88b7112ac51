import { recordDoseOutcome, removeDoseOutcome } from './doseOutcomeThunks';
import { selectQuestionedSummary } from './selectQuestionedSummary';
import { createDoses, createMedicationDraft, createStockCount } from '../../../dev/samples/drafts';
import { addSampleMedication, recordSamplePickup } from '../../../dev/samples/sampleThunks';
import { createTestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import { addMonths } from '../../domain/calendar/calendarDate';
import { toQuantity } from '../../domain/quantity/quantity';
import { saveMedication } from '../medications/medicationThunks';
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

describe('a six-monthly medication that is added with the dose of yesterday still due', () => {
  async function addOverdueMedication(stockUnits: number) {
    const device = await createTestDevice();
    const startDate = getDay(-1);
    const doses = createDoses(
      { morning: 1 },
      { kind: 'monthly', everyNMonths: 6, firstDate: startDate },
    );
    const draft = createMedicationDraft('medication-1', TODAY, { stockUnits, doses });
    await device.dispatch(saveMedication({ ...draft, regimen: { ...draft.regimen, startDate } }));
    return { device, id: draft.medicationId };
  }

  it('is overdue with no stock', async () => {
    const { device, id } = await addOverdueMedication(0);

    expect(device.getSummary(id)).toMatchObject({
      stockStatus: 'doseOverdue',
      forecast: { daysLeft: 0, runOutDate: getDay(-1) },
    });
  });

  it('reserves its one injection for that dose', async () => {
    const { device, id } = await addOverdueMedication(1);

    expect(device.getSummary(id).runOutDate).toBe(addMonths(getDay(-1), 6));
  });

  it('keeps the dose due after a later recount', async () => {
    const { device, id } = await addOverdueMedication(0);
    device.setDate(getDay(3));

    await device.dispatch(recountStock(id, createStockCount(1)));

    expect(device.getSummary(id).missedDose?.dueDate).toBe(getDay(-1));
  });

  it.each([-1, 0, 2])('runs on from a dose taken on day %i', async day => {
    const { device, id } = await addOverdueMedication(0);
    await device.dispatch(recordSamplePickup(id, { receivedQuantity: toQuantity(1) }));
    const outcome = { medicationId: id, dueDate: getDay(-1), takenDate: getDay(day) };

    await device.dispatch(recordDoseOutcome({ ...outcome, isFromStock: false }));

    expect(device.getSummary(id).runOutDate).toBe(addMonths(getDay(day), day < 0 ? 12 : 6));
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
