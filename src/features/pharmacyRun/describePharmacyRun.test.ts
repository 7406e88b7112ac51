import { formatItemCounts } from './describePharmacyRun';
import { getDay, TODAY } from '../../../test/dates';
import { createOwing, createSummary } from '../../../test/factories';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { listPharmacyRunItems } from '../../domain/pharmacyRun/planPharmacyRun';

const DUE_SUMMARY = createSummary({ stockUnits: 2 });

function formatCounts(summaries: MedicationSummary[], date = TODAY): string {
  return formatItemCounts(listPharmacyRunItems(summaries), date);
}

/** The snooze ends on day 3. */
function addSnooze(summary: MedicationSummary, owingId: string | null = null): MedicationSummary {
  return { ...summary, activeSnoozes: [{ owingId, lastPickupId: null, resumeDate: getDay(3) }] };
}

describe('formatItemCounts', () => {
  it('counts a snoozed reorder separately', () => {
    expect(formatCounts([DUE_SUMMARY, addSnooze(DUE_SUMMARY)])).toBe('1 to reorder · 1 for later');
  });

  it('counts a snoozed owing separately', () => {
    const owing = createOwing();
    const summary = createSummary({ stockUnits: 2, extraRecords: { owings: [owing] } });

    expect(formatCounts([addSnooze(summary, owing.id)])).toBe('1 to reorder · 1 for later');
  });

  it('counts a reorder before its next supply date separately', () => {
    expect(formatCounts([{ ...DUE_SUMMARY, nextSupplyDate: getDay(1) }])).toBe('1 for later');
  });

  it('counts a reorder again on its resume date', () => {
    expect(formatCounts([addSnooze(DUE_SUMMARY)], getDay(3))).toBe('1 to reorder');
  });
});
