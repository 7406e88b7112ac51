import { bindNumbers } from './formatText';

describe('bindNumbers', () => {
  it('joins a number to its unit with a no-break space', () => {
    expect(bindNumbers('Ramipril 2.5 mg')).toBe('Ramipril 2.5\u00A0mg');
  });

  it('joins the weekday, day and month of a short date', () => {
    expect(bindNumbers('reorder Thu 21 Jan')).toBe('reorder Thu\u00A021\u00A0Jan');
  });

  it('joins only the day and month of a long date', () => {
    expect(bindNumbers('Thu 16 September')).toBe('Thu 16\u00A0September');
  });

  it('joins a sign to its number', () => {
    expect(bindNumbers('Counted 23, + 20')).toBe('Counted 23, +\u00A020');
  });

  it('joins a fraction to its unit', () => {
    expect(bindNumbers('10½ tablets')).toBe('10½\u00A0tablets');
  });

  it('keeps the space before a long word', () => {
    expect(bindNumbers('28 compartments')).toBe('28 compartments');
  });

  it('keeps the space after a name that ends in a digit', () => {
    expect(bindNumbers('Vitamin B12 injection')).toBe('Vitamin B12 injection');
  });
});
