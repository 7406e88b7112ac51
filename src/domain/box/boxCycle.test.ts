import { getNextFill, isFillDue } from './boxCycle';
import { createBox } from '../../../test/boxFactories';
import { getDay } from '../../../test/dates';

const box = createBox({ nextFillDate: getDay(7) });

describe('getNextFill', () => {
  it.each([
    ['before fill day', 3, 7],
    ['on fill day', 7, 7],
    ['while the fill is late', 12, 7],
    ['on the last day of an unfilled cycle', 13, 14],
    ['after several unfilled cycles', 30, 28],
  ])('returns the outstanding cycle %s', (_name, todayOffset, startOffset) => {
    expect(getNextFill(box, getDay(todayOffset)).startDate).toBe(getDay(startOffset));
  });
});

describe('isFillDue', () => {
  it.each([
    [5, false],
    [6, true],
    [40, true],
  ])('on day %i returns %s for a fill on day 7', (todayOffset, expected) => {
    expect(isFillDue(box, getDay(todayOffset))).toBe(expected);
  });
});
