import fc from 'fast-check';

import { formatNumber, formatQuantity, formatSupply } from './formatQuantity';
import { parseQuantity } from '../../domain/quantity/parseQuantity';
import { MAX_QUANTITY } from '../../domain/quantity/quantity';

describe('formatQuantity', () => {
  it.each([
    [0, '0 tablets'],
    [500, '½ tablet'],
    [1000, '1 tablet'],
    [10_500, '10½ tablets'],
    [1_200_125, '1,200.125 tablets'],
  ])('formats %i as %s', (quantity, expected) => {
    expect(formatQuantity(quantity, 'tablet')).toBe(expected);
  });

  it('formats a volume as a decimal', () => {
    expect(formatQuantity(2500, 'mL')).toBe('2.5 mL');
  });
});

describe('formatNumber', () => {
  it('returns text that parseQuantity reads back exactly', () => {
    const quantityArbitrary = fc.oneof(
      fc.nat(MAX_QUANTITY),
      fc.nat(MAX_QUANTITY / 250).map(quarters => quarters * 250),
    );
    fc.assert(
      fc.property(quantityArbitrary, quantity => {
        expect(parseQuantity(formatNumber(quantity))).toBe(quantity);
      }),
      { seed: 20270110 },
    );
  });
});

describe('formatSupply', () => {
  it('reads whole containers back', () => {
    expect(formatSupply(200_000, { form: 'inhaler', unit: 'puff', usesPerUnit: 200_000 })).toBe(
      '1 inhaler = 200 puffs',
    );
  });
});
