import { listCoverageTiles } from './listCoverageTiles';
import { createDoses } from '../../../dev/samples/drafts';
import { createFilledBoxDevice } from '../../../test/createBoxDevice';
import { getDay, TODAY } from '../../../test/dates';
import { createSummary } from '../../../test/factories';

function listTileTexts(stockUnits: number[], date = TODAY): string[] {
  const summaries = stockUnits.map(units => createSummary({ stockUnits: units, date }));
  return listCoverageTiles(summaries, date).map(({ label, value }) => `${label}: ${value}`);
}

describe('listCoverageTiles', () => {
  it('gives the next run-out, then the range of covered-until dates', () => {
    expect(listTileTexts([40, 10])).toEqual([
      'Next run-out: Thu 21 Jan',
      'Covered until, with repeats: 21 Jan to 20 Feb',
    ]);
  });

  it('gives both years when the range ends in a later year', () => {
    expect(listTileTexts([400, 10])[1]).toBe(
      'Covered until, with repeats: 21 Jan 2027 to 15 Feb 2028',
    );
  });

  it('gives one date when the range has no length', () => {
    expect(listTileTexts([10])[1]).toBe('Covered until, with repeats: 21 Jan');
  });

  it('starts with the count of medications that are out of stock', () => {
    expect(listTileTexts([40, 1, 2], getDay(5))).toEqual([
      'Out of stock: 2 medicines',
      'Covered until, with repeats: Now to 20 Feb',
    ]);
  });

  it('starts with the count of medications whose cells are short', async () => {
    const device = await createFilledBoxDevice({ stockUnits: 7 });
    await device.changeDoses(createDoses({ morning: 2 }));

    expect(listCoverageTiles([device.getSummary(device.medicationId)], TODAY)[0]).toEqual({
      label: 'Doses short',
      value: '1 medicine',
      isAlert: true,
    });
  });

  it('gives no past date as cover', () => {
    expect(listTileTexts([1], getDay(5))[1]).toBe('Covered until, with repeats: Nothing left');
  });
});
