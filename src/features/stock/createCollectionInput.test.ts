import { createCollectionInput } from './createCollectionInput';
import { createMedication } from '../../../test/factories';
import { toQuantity } from '../../domain/quantity/quantity';

const LIQUID = createMedication({ form: 'liquid', unit: 'mL', unitsPerPack: toQuantity(200) });
const INHALER = createMedication({ form: 'inhaler', unit: 'puff', usesPerUnit: toQuantity(200) });

describe('createCollectionInput', () => {
  it('accepts part of a bottle of liquid', () => {
    expect(createCollectionInput(LIQUID, toQuantity(400)).parse('50')).toBe(toQuantity(50));
  });

  it('reads bottles of liquid as packs', () => {
    expect(createCollectionInput(LIQUID, toQuantity(400)).parse('1 bottle')).toBe(toQuantity(200));
  });

  it('rejects part of an inhaler', () => {
    expect(createCollectionInput(INHALER, toQuantity(400)).safeParse('1').success).toBe(false);
  });

  it('accepts part of an inhaler if less than one is owed', () => {
    expect(createCollectionInput(INHALER, toQuantity(50)).parse('50')).toBe(toQuantity(50));
  });
});
