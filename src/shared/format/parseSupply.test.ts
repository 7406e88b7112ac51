import { parseSupply, type SupplyUnits } from './formatQuantity';
import { toQuantity } from '../../domain/quantity/quantity';

const PEN: SupplyUnits = { form: 'pen', unit: 'unit', usesPerUnit: toQuantity(300) };

describe('parseSupply', () => {
  it.each([
    ['7,500', 7500],
    ['7500 units', 7500],
    ['25 pens', 7500],
    ['25Pens ', 7500],
    ['1 pen', 300],
    ['1½ pens', 450],
  ])('parses "%s" as %i units', (text, expectedUnits) => {
    expect(parseSupply(text, PEN)).toBe(toQuantity(expectedUnits));
  });

  it('uses unitsPerPack as the bottle of a liquid', () => {
    const liquid: SupplyUnits = {
      form: 'liquid',
      unit: 'mL',
      usesPerUnit: null,
      unitsPerPack: toQuantity(500),
    };

    expect(parseSupply('2 bottles', liquid)).toBe(toQuantity(1000));
  });

  it('rejects containers of an unknown size', () => {
    expect(parseSupply('2 pens', { ...PEN, usesPerUnit: null })).toBeNull();
  });

  it.each(['', 'pens', '5 boxes', '1e3'])('rejects "%s"', text => {
    expect(parseSupply(text, PEN)).toBeNull();
  });
});
