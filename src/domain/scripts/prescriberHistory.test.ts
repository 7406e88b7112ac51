import { findLastPrescribedScript, listPrescribers } from './prescriberHistory';
import { createScript, createSummary } from '../../../test/factories';
import type { MedicationSummary } from '../medications/summarizeMedication';

function createPrescribedSummary(
  prescriber: string,
  timestamp: number,
  profileId = 'own',
): MedicationSummary {
  const summary = createSummary({
    prescriber,
    profileId,
    extraRecords: { scripts: [createScript({ prescriber, activatedAt: timestamp })] },
  });
  return { ...summary, medication: { ...summary.medication, createdAt: timestamp } };
}

describe('listPrescribers', () => {
  it('lists the prescribers of profileId first, newest first', () => {
    const summaries = [
      createPrescribedSummary('Dr Lee', 3, 'other'),
      createPrescribedSummary('Dr Example', 1),
      createPrescribedSummary('Dr Sample', 2),
    ];

    expect(listPrescribers(summaries, 'own')).toEqual(['Dr Sample', 'Dr Example', 'Dr Lee']);
  });

  it('lists two spellings of one prescriber once', () => {
    const summaries = [
      createPrescribedSummary('A LEE', 1),
      createPrescribedSummary('Dr A. Lee', 2),
    ];

    expect(listPrescribers(summaries, 'own')).toEqual(['Dr A. Lee']);
  });

  it('omits a blank prescriber', () => {
    expect(listPrescribers([createPrescribedSummary('', 1)], 'own')).toEqual([]);
  });
});

describe('findLastPrescribedScript', () => {
  it.each([
    ['an earlier script', createPrescribedSummary('Dr Lee', 1)],
    ['a later script of another profile', createPrescribedSummary('Dr Lee', 3, 'other')],
    ['a later script without a prescriber', createPrescribedSummary('', 3)],
  ])('ignores %s', (_title, ignoredSummary) => {
    const summaries = [ignoredSummary, createPrescribedSummary('Dr Sample', 2)];

    expect(findLastPrescribedScript(summaries, 'own')?.prescriber).toBe('Dr Sample');
  });
});
