import { getInitials } from './getInitials';

describe('getInitials', () => {
  it.each([
    ['Me', 'Me'],
    ['mum', 'Mu'],
    ['Margaret B', 'MB'],
    ['Nan (Jean)', 'NJ'],
    [' J ', 'J'],
    ['🐶', '🐶'],
  ])('of "%s" is "%s"', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
