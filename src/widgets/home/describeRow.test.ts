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

  it('gives the run-out of a snoozed medication without asking to reorder', () => {
    const summary = createSummary({ stockUnits: 10, date: getDay(24) });
    const activeSnoozes = [{ owingId: null, lastPickupId: null, resumeDate: getDay(27) }];

    const { sentence } = describeRow({ ...summary, activeSnoozes }, getDay(24));

    expect(sentence).toContain('Ran out 21 Jan');
    expect(sentence).not.toContain('Reorder');
  });

  it('gives the directions', () => {
    const summary = createSummary({ directions: 'with food' });

    expect(describeRow(summary, TODAY).lines[0]).toBe('With food');
  });
});
