import { isPauseReviewDue, planPauseReview } from './pauseReview';
import { getDay } from '../../../test/dates';
import { createMedication, createPause } from '../../../test/factories';

const PAUSE = createPause({ endDate: getDay(4) });

describe('isPauseReviewDue', () => {
  it.each([
    [4, false],
    [5, true],
    [18, true],
    [19, false],
  ])('on day %i of a pause that ends on day 4 is %s', (day, expected) => {
    expect(isPauseReviewDue([PAUSE], getDay(day))).toBe(expected);
  });

  it('is false after a review', () => {
    expect(isPauseReviewDue([{ ...PAUSE, isReviewed: true }], getDay(5))).toBe(false);
  });

  it('is false for a pause of one medication', () => {
    expect(isPauseReviewDue([{ ...PAUSE, medicationId: 'one' }], getDay(5))).toBe(false);
  });

  it('is false during another pause of every medication', () => {
    expect(isPauseReviewDue([PAUSE, createPause({ startDate: getDay(5) })], getDay(5))).toBe(false);
  });
});

describe('planPauseReview', () => {
  it('archives a stopped medication from the day after the pause, even in a late review', () => {
    expect(planPauseReview([PAUSE], [createMedication()], getDay(8))).toMatchObject([
      { table: 'pauses', value: { isReviewed: true } },
      { table: 'medications', value: { archivedDate: getDay(5) } },
    ]);
  });
});
