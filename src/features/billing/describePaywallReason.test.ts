import { describePaywallReason } from './describePaywallReason';
import { createProfile } from '../../../test/factories';
import type { ProfileOverview } from '../profiles/selectProfileOverviews';

function createOverview(
  name: string,
  medicationCount: number,
  isReadOnly: boolean,
): ProfileOverview {
  return { profile: createProfile({ name }), medicationCount, attentionSummaries: [], isReadOnly };
}

describe('describePaywallReason', () => {
  it('names the read-only profiles that fill the limit', () => {
    const overviews = [
      createOverview('Me', 0, false),
      createOverview('Mum', 2, true),
      createOverview('Dad', 1, true),
    ];

    expect(describePaywallReason('medicationLimit', overviews)).toContain(
      'The read-only profiles for Mum and Dad have 3',
    );
  });

  it('omits a read-only profile that has no medications', () => {
    const overviews = [createOverview('Me', 3, false), createOverview('Mum', 0, true)];

    expect(describePaywallReason('medicationLimit', overviews)).toBe(
      'The free plan holds 3 active medicines. Subscribe to add more.',
    );
  });
});
