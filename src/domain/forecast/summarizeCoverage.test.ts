import { findNextRunOut, summarizeCoverage } from './summarizeCoverage';
import { getDay } from '../../../test/dates';
import { createSummary } from '../../../test/factories';

const summaries = [
  createSummary({ stockUnits: 20 }),
  createSummary({ stockUnits: 10, script: { repeatsLeft: 2 } }),
  createSummary({ doses: [] }),
];

describe('summarizeCoverage', () => {
  it('returns the earliest and the latest run-out counting repeats', () => {
    expect(summarizeCoverage(summaries)).toEqual({
      earliestDate: getDay(20),
      latestDate: getDay(70),
    });
  });

  it('returns null when no medication has a run-out date', () => {
    expect(summarizeCoverage([createSummary({ doses: [] })])).toBeNull();
  });
});

describe('findNextRunOut', () => {
  it('does not count repeats', () => {
    expect(findNextRunOut(summaries)?.date).toBe(getDay(10));
  });
});
