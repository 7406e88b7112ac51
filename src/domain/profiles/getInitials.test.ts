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

  it.each([
    ['Mary', ['Margaret'], 'My'],
    ['Mary B', ['Margaret B'], 'My'],
    ['Maria', ['Margaret'], 'Mi'],
    ['Mandy', ['Margaret', 'Mary'], 'Md'],
    ['Mary', ['Mum'], 'Ma'],
  ])('of "%s" after %j is "%s"', (name, earlierNames, expectedInitials) => {
    expect(getInitials(name, earlierNames)).toBe(expectedInitials);
  });
});
