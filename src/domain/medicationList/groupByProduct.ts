import { sortBy } from 'es-toolkit/array';

import { identifyMedication } from './identifyMedication';
import { groupBy } from '../collections';
import { parseStrength } from '../medications/matching/compareStrengths';
import type { MedicationSummary } from '../medications/summarizeMedication';

/** Returns one group for the strengths of each product, ordered by name and then by strength. */
export function groupByProduct(summaries: readonly MedicationSummary[]): MedicationSummary[][] {
  const entries = sortBy(
    summaries.map(summary => ({ summary, ...identifyMedication(summary.medication) })),
    [
      ({ name }) => name.toLowerCase(),
      ({ summary }) => parseStrength(summary.medication.strength).amounts[0]?.value ?? 0,
    ],
  );
  const groups = groupBy(entries, entry => entry.productKey);
  return [...groups.values()].map(group => group.map(entry => entry.summary));
}
