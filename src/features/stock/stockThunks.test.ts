import { adjustStock, collectOwing, correctStockEvent, removeStockEvent } from './stockThunks';
import { addSampleMedication, recordSamplePickup } from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import { MAX_QUANTITY, toQuantity } from '../../domain/quantity/quantity';
import { archiveMedication } from '../medications/medicationThunks';

let device: TestDevice;
let id: string;

const getLastEvent = () => device.getSummary(id).stockEvents.at(-1)!;

beforeEach(async () => {
  device = await createTestDevice();
  id = await device.dispatch(addSampleMedication({ script: {} }));
});

describe('adjustStock', () => {
  it('rejects removing more than is in stock', async () => {
    await expect(device.dispatch(adjustStock(id, toQuantity(-31)))).rejects.toMatchObject({
      code: 'stockBelowZero',
    });
  });

  it('rejects a total above the limit', async () => {
    await expect(device.dispatch(adjustStock(id, MAX_QUANTITY))).rejects.toMatchObject({
      code: 'stockAboveLimit',
    });
  });

  it('writes one row', async () => {
    const onStatement = jest.spyOn(device.services.sql, 'onStatement');

    await device.dispatch(adjustStock(id, toQuantity(1)));

    expect(onStatement.mock.calls.flat()).toEqual([
      expect.stringContaining('INTO stockEvents'),
      'COMMIT',
    ]);
  });

  it('keeps the identity of another medication’s summary', async () => {
    const otherId = await device.dispatch(addSampleMedication());
    const otherSummary = device.getSummary(otherId);

    await device.dispatch(adjustStock(id, toQuantity(1)));

    expect(device.getSummary(otherId)).toBe(otherSummary);
  });
});

describe('adjustStock with 48 of 50 drops left in a bottle that has a discard date', () => {
  beforeEach(async () => {
    id = await device.dispatch(
      addSampleMedication({ stockUnits: 48, usesPerUnit: toQuantity(50), discardAfterDays: 28 }),
    );
  });

  it('rejects an addition that fills the bottle', async () => {
    await expect(device.dispatch(adjustStock(id, toQuantity(3)))).rejects.toMatchObject({
      code: 'openContainerFull',
    });
  });

  it.each([
    [-3, 28],
    [1, 28],
    [50, 56],
  ])('gives a delta of %i the run-out day %i', async (units, expectedDay) => {
    await device.dispatch(adjustStock(id, toQuantity(units)));

    expect(device.getSummary(id).forecast).toMatchObject({ runOutDate: getDay(expectedDay) });
  });
});

describe('an owing of 10 from a pickup of 30', () => {
  beforeEach(() => device.dispatch(recordSamplePickup(id, { owedQuantity: toQuantity(10) })));

  const collectUnits = (units: number) =>
    device.dispatch(
      collectOwing(device.getSummary(id).openOwings[0]!, { quantity: toQuantity(units) }),
    );

  it('is not in stock until it is collected', () => {
    expect(device.getSummary(id).totalQuantity).toBe(toQuantity(60));
  });

  it('adds its quantity and uses no repeat when it is collected', async () => {
    await device.dispatch(collectOwing(device.getSummary(id).openOwings[0]!));

    expect(device.getSummary(id)).toMatchObject({
      totalQuantity: toQuantity(70),
      currentScript: { repeatsLeft: 4 },
    });
  });

  it('counts once when it is collected twice', async () => {
    const owing = device.getSummary(id).openOwings[0]!;

    await Promise.all([device.dispatch(collectOwing(owing)), device.dispatch(collectOwing(owing))]);

    expect(device.getSummary(id).totalQuantity).toBe(toQuantity(70));
  });

  it('stays open for 6 when 4 are collected', async () => {
    await collectUnits(4);

    expect(device.getSummary(id)).toMatchObject({
      totalQuantity: toQuantity(64),
      openOwings: [{ quantity: toQuantity(6) }],
    });
  });

  it('rejects a collection of 11', async () => {
    await expect(collectUnits(11)).rejects.toMatchObject({ code: 'collectionAboveOwing' });
  });

  it('rejects correcting a collection to 11', async () => {
    await collectUnits(4);

    await expect(
      device.dispatch(correctStockEvent(getLastEvent(), { quantity: toQuantity(11), date: TODAY })),
    ).rejects.toMatchObject({ code: 'collectionAboveOwing' });
  });

  it('applies a backdated collection on its own date', async () => {
    device.setDate(getDay(65));

    await device.dispatch(collectOwing(device.getSummary(id).openOwings[0]!, { date: getDay(61) }));

    expect(device.getSummary(id).totalQuantity).toBe(toQuantity(6));
  });

  it('closes when the remainder is collected', async () => {
    await collectUnits(4);

    await device.dispatch(collectOwing(device.getSummary(id).openOwings[0]!));

    expect(device.getSummary(id)).toMatchObject({ totalQuantity: toQuantity(70), openOwings: [] });
  });

  it('reopens for 6 when its collection is corrected to 4', async () => {
    await collectUnits(10);

    await device.dispatch(
      correctStockEvent(getLastEvent(), { quantity: toQuantity(4), date: TODAY }),
    );

    expect(device.getSummary(id).openOwings).toMatchObject([{ quantity: toQuantity(6) }]);
  });

  it('keeps its second collection when the first is removed and recorded again', async () => {
    await collectUnits(5);
    const firstCollection = getLastEvent();
    await collectUnits(5);
    await device.dispatch(removeStockEvent(firstCollection));

    await collectUnits(5);

    expect(device.getSummary(id).totalQuantity).toBe(toQuantity(70));
  });

  it('takes the corrected date of its pickup', async () => {
    device.setDate(getDay(5));

    await device.dispatch(
      correctStockEvent(getLastEvent(), { quantity: toQuantity(30), date: getDay(2) }),
    );

    expect(device.getSummary(id).openOwings).toMatchObject([{ date: getDay(2) }]);
  });

  it('loses every collection when its pickup is removed', async () => {
    const pickup = getLastEvent();
    await collectUnits(4);
    await collectUnits(3);

    await device.dispatch(removeStockEvent(pickup));

    expect(device.getSummary(id).totalQuantity).toBe(toQuantity(30));
  });

  it('is removed with its pickup', async () => {
    await device.dispatch(removeStockEvent(getLastEvent()));

    expect(device.getSummary(id).openOwings).toEqual([]);
  });
});

describe('history corrections', () => {
  it('recompute the stock from the corrected entry', async () => {
    await device.dispatch(recordSamplePickup(id));
    device.setDate(getDay(5));

    await device.dispatch(
      correctStockEvent(getLastEvent(), { quantity: toQuantity(60), date: TODAY }),
    );

    expect(device.getSummary(id).totalQuantity).toBe(toQuantity(85));
  });

  it('cannot remove the only recount', async () => {
    await expect(device.dispatch(removeStockEvent(getLastEvent()))).rejects.toMatchObject({
      code: 'onlyRecount',
    });
  });
});

describe('an archived medication', () => {
  it('keeps the stock that it had when it was archived', async () => {
    device.setDate(getDay(5));
    await device.dispatch(archiveMedication(id));

    device.setDate(getDay(50));

    expect(device.getSummary(id).totalQuantity).toBe(toQuantity(25));
  });
});
