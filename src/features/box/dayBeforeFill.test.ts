import { createDoses } from '../../../dev/samples/drafts';
import { recountSampleStock } from '../../../dev/samples/sampleThunks';
import { createBoxDevice } from '../../../test/createBoxDevice';
import { getDay } from '../../../test/dates';
import { toQuantity } from '../../domain/quantity/quantity';
import { createCountValues } from '../stock/countValues';

describe('a fill on the day before its cycle, with both doses ticked', () => {
  let device: Awaited<ReturnType<typeof createBoxDevice>>;
  const getSummary = () => device.getSummary(device.medicationId);

  beforeEach(async () => {
    device = await createBoxDevice(
      { stockUnits: 40, doses: createDoses({ morning: 0.5, evening: 1 }) },
      { startDate: getDay(1) },
    );
    device.services.clock.advanceTime(60_000);
    await device.fillBox({ takenSlots: ['morning', 'evening'] });
  });

  it('leaves the ticked doses out of the packs', () => {
    expect(device.getStock()).toEqual({ packs: 28, box: 10.5 });
  });

  it('has a total of the packs plus the cells', () => {
    expect(getSummary().totalQuantity).toBe(toQuantity(38.5));
  });

  it('deducts the ticked doses once', () => {
    device.setDate(getDay(1));

    expect(device.getStock()).toEqual({ packs: 28, box: 10.5 });
  });

  it('prefills a count with the ticks', () => {
    expect(createCountValues(getSummary())).toMatchObject({
      total: '28',
      takenSlots: ['morning', 'evening'],
    });
  });

  it('ignores the ticks after a recount', async () => {
    await device.dispatch(recountSampleStock(device.medicationId, 29, { takenSlots: ['morning'] }));

    expect(device.getStock()).toEqual({ packs: 29, box: 10.5 });
  });
});
