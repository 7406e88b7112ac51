import { getBookByDate, isBookByDateNear } from './bookByDate';
import { getDay, TODAY } from '../../../test/dates';
import { createSummary } from '../../../test/factories';
import type { ScriptState } from '../scripts/script';

/** The script expires on day 10, and the lead time is 7 days. */
function createInput(state: ScriptState, runOutDay: number | null) {
  const summary = createSummary({ script: { repeatsLeft: 0, expiryDate: getDay(10) } });
  return {
    ...summary,
    renewalScript: summary.renewalScript && { ...summary.renewalScript, state },
    coveredUntilDate: runOutDay === null ? null : getDay(runOutDay),
  };
}

describe('getBookByDate', () => {
  it('counts the expiry of an exhausted script', () => {
    expect(getBookByDate(createInput('exhausted', 371), false)).toBe(getDay(3));
  });
});

describe('isBookByDateNear', () => {
  it.each(['exhausted', 'invalid', 'expired'] as const)(
    'ignores the expiry of an %s script',
    state => {
      expect(isBookByDateNear(createInput(state, 371), getDay(349))).toBe(false);
    },
  );

  it('is true from 14 days plus the lead days before the run-out', () => {
    expect(isBookByDateNear(createInput('exhausted', 371), getDay(350))).toBe(true);
  });

  it('counts the expiry of a script that has a supply to collect', () => {
    expect(isBookByDateNear(createInput('active', 371), TODAY)).toBe(true);
  });

  it('counts the expiry of an exhausted script when there is no run-out', () => {
    expect(isBookByDateNear(createInput('exhausted', null), TODAY)).toBe(true);
  });
});
