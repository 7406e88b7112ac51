import { createCountValues } from './countValues';
import {
  addSampleMedication,
  recordSamplePickup,
  recountSampleStock,
} from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay } from '../../../test/dates';
import { toQuantity } from '../../domain/quantity/quantity';

describe('a bottle of 50 drops with 40 left on day 10, after a pickup of 60', () => {
  let device: TestDevice;
  let id: string;

  beforeEach(async () => {
    device = await createTestDevice();
    id = await device.dispatch(
      addSampleMedication({
        form: 'drops',
        unit: 'drop',
        stockUnits: 50,
        usesPerUnit: toQuantity(50),
        discardAfterDays: 28,
      }),
    );
    device.setDate(getDay(10));
    await device.dispatch(recordSamplePickup(id, { receivedQuantity: toQuantity(60) }));
  });

  it('is prefilled as open in the count form', () => {
    expect(createCountValues(device.getSummary(id))).toMatchObject({
      unopenedCount: '1',
      openQuantity: '40',
      openedDate: '11/01/2027',
    });
  });

  it('is discarded on day 28', () => {
    device.setDate(getDay(28));

    expect(device.getSummary(id).totalQuantity).toBe(toQuantity(60));
  });
});

describe('createCountValues after a recount with the morning dose taken', () => {
  it.each([
    [0, ['morning']],
    [1, []],
  ])('on day %i prefills takenSlots %j', async (day, expectedSlots) => {
    const { dispatch, getSummary, setDate } = await createTestDevice();
    const id = await dispatch(addSampleMedication());
    await dispatch(recountSampleStock(id, 29, { takenSlots: ['morning'] }));

    setDate(getDay(day));

    expect(createCountValues(getSummary(id)).takenSlots).toEqual(expectedSlots);
  });
});
