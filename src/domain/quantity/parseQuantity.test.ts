import { parseQuantity } from './parseQuantity';

describe('parseQuantity', () => {
  it.each([
    ['28', 28_000],
    ['.5', 500],
    ['0.5', 500],
    ['½', 500],
    ['1/2', 500],
    ['1 1/2', 1500],
    ['1½', 1500],
    ['¼', 250],
    ['1,5', 1500],
    ['0,125', 125],
    ['1,000', 1_000_000],
    ['1 000', 1_000_000],
    ['1,000½', 1_000_500],
    ['1.1', 1100],
    ['28.', 28_000],
    ['  1  1 / 2 ', 1500],
    ['\u00a028\n', 28_000],
    ['２８', 28_000],
    ['0', 0],
  ])('parses %j as %i thousandths', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  it.each([
    '',
    ' ',
    'two',
    '28 tablets',
    '-1',
    '1e3',
    '1.2.3',
    '2 8',
    '1/0',
    '11/2',
    '1/3',
    '0.0001',
    '9'.repeat(30),
  ])('returns null for %j', text => {
    expect(parseQuantity(text)).toBeNull();
  });
});
