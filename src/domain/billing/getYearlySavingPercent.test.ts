import { getYearlySavingPercent } from './getYearlySavingPercent';

describe('getYearlySavingPercent', () => {
  it('compares the yearly price with twelve monthly payments', () => {
    expect(getYearlySavingPercent(5_000_000, 45_000_000)).toBe(25);
  });

  it('rounds a saving of 16.7% down', () => {
    expect(getYearlySavingPercent(5_000_000, 50_000_000)).toBe(16);
  });

  it('returns 0 when the yearly plan costs more', () => {
    expect(getYearlySavingPercent(5_000_000, 70_000_000)).toBe(0);
  });
});
