import { describeRow } from './describeRow';
import { getDay, TODAY } from '../../../test/dates';
import { createSummary } from '../../../test/factories';

describe('describeRow', () => {
  it('lists the run-out, reorder, repeats and expiry', () => {
    const summary = createSummary({
      stockUnits: 18,
      script: { repeatsLeft: 1, expiryDate: getDay(100) },
    });

    expect(describeRow(summary, TODAY).lines).toEqual([
      'Runs out 29 Jan · Reorder 22 Jan',
      '1 repeat · Script expires 21 Apr',
    ]);
  });

  it('replaces the dates of an as-needed medication with its dose', () => {
    expect(describeRow(createSummary({ doses: [] }), TODAY).lines[0]).toMatch(/as needed/i);
  });

  it.each([
    [5, 'about'],
    [0, undefined],
  ])('qualifies %i days of drops with %s', (stockUnits, expectedQualifier) => {
    const summary = createSummary({ form: 'drops', unit: 'drop', stockUnits });

    expect(describeRow(summary, TODAY).headline.qualifier).toBe(expectedQualifier);
  });

  it('gives the directions', () => {
    const summary = createSummary({ directions: 'with food' });

    expect(describeRow(summary, TODAY).lines[0]).toBe('With food');
  });
});
