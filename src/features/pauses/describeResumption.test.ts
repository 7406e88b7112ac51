import { describeResumption } from './describeResumption';
import { getDay, TODAY } from '../../../test/dates';
import { createPause, createSummary } from '../../../test/factories';
import type { Pause } from '../../domain/schedules/pause';

const profilePause = createPause({ id: 'profile-pause' });
const medicationPause = createPause({ id: 'medication-pause', medicationId: 'warfarin' });

function createSummaries(pauses: Pause[]) {
  return ['Warfarin', 'Metformin'].map(name =>
    createSummary({ id: name.toLowerCase(), name, extraRecords: { pauses } }),
  );
}

describe('describeResumption', () => {
  const summaries = createSummaries([profilePause, medicationPause]);

  it('says that doses are counted when no other pause holds today', () => {
    const pauses = [medicationPause, { ...profilePause, startDate: getDay(1) }];

    expect(describeResumption(medicationPause, createSummaries(pauses), TODAY)).toBe(
      'Counting doses again from today',
    );
  });

  it('says that the profile’s pause still holds', () => {
    expect(describeResumption(medicationPause, summaries, TODAY)).toBe(
      'Warfarin is still paused, because all medicines are',
    );
  });

  it('names the medications that keep their own pause', () => {
    expect(describeResumption(profilePause, summaries, TODAY)).toBe(
      'Warfarin is still paused. The others are counted again from today',
    );
  });

  it('mentions no counting when every medication keeps its own pause', () => {
    expect(describeResumption(profilePause, summaries.slice(0, 1), TODAY)).toBe(
      'Warfarin is still paused. It has a pause of its own',
    );
  });
});
