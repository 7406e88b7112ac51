import { maxBy, sortBy, uniqBy } from 'es-toolkit/array';

import type { Script } from './script';
import { normalizePrescriber } from '../medications/matchMedication';
import type { MedicationSummary } from '../medications/summarizeMedication';

/** Returns each prescriber once: those of `profileId` first, then by their newest medication. */
export function listPrescribers(
  summaries: readonly MedicationSummary[],
  profileId: string,
): string[] {
  const prescribers = sortBy(summaries, [
    ({ medication }) => medication.profileId !== profileId,
    ({ medication }) => -medication.createdAt,
  ]).flatMap(({ medication, records }) =>
    [medication, ...records.scripts].map(({ prescriber }) => prescriber),
  );
  return uniqBy(prescribers.filter(Boolean), normalizePrescriber);
}

/** Returns the script with a prescriber that was saved last for `profileId`. */
export function findLastPrescribedScript(
  summaries: readonly MedicationSummary[],
  profileId: string,
): Script | undefined {
  const scripts = summaries
    .filter(({ medication }) => medication.profileId === profileId)
    .flatMap(({ records }) => records.scripts)
    .filter(({ prescriber }) => prescriber !== '');
  return maxBy(scripts, script => script.activatedAt);
}
