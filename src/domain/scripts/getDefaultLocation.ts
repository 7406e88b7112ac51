import { maxBy } from 'es-toolkit/array';

import type { ScriptLocation } from './script';
import type { MedicationSummary } from '../medications/summarizeMedication';

/** Returns the location that was last saved for any script of a profile. */
export function getDefaultLocation(
  summaries: readonly MedicationSummary[],
  profileId: string,
): ScriptLocation {
  const scripts = summaries
    .filter(summary => summary.medication.profileId === profileId)
    .flatMap(summary => summary.records.scripts);
  return maxBy(scripts, script => script.locationSavedAt)?.location ?? 'phone';
}
