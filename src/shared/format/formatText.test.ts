import { bindNumbers } from './formatText';

describe('bindNumbers', () => {
  it('joins a number to its unit with a no-break space', () => {
    expect(bindNumbers('Ramipril 2.5 mg')).toBe('Ramipril 2.5\u00A0mg');
  });

  it('keeps the space after a name that ends in a digit', () => {
    expect(bindNumbers('Vitamin B12 injection')).toBe('Vitamin B12 injection');
  });
});
