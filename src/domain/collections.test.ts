import { keyBy, toSorted } from './collections';

const compareNumbers = (left: number, right: number) => left - right;

describe('toSorted', () => {
  it('sorts items whose last pair is out of order', () => {
    expect(toSorted([1, 3, 2], compareNumbers)).toEqual([1, 2, 3]);
  });

  it('does not mutate items', () => {
    const items = [2, 1];

    toSorted(items, compareNumbers);

    expect(items).toEqual([2, 1]);
  });
});

describe('keyBy', () => {
  it('keeps the last item of a key', () => {
    expect(keyBy(['ab', 'c', 'de'], text => text.length).get(2)).toBe('de');
  });
});
