import { readDates } from './readDates';
import { readMedication } from './readMedication';
import { readPrescriber } from './readPrescriber';
import { readRepeats } from './readRepeats';
import type { ImportedFields } from '../importedScript';

/** Reads the fields that pages and scans share from redacted `lines`. */
export function readScriptFields(
  lines: readonly string[],
  isFirstSupplyPending: boolean | undefined,
): ImportedFields {
  const { description, hasSeveralItems } = readMedication(lines);
  return {
    ...description,
    // Nothing says which item a count belongs to.
    ...readRepeats(hasSeveralItems ? [] : lines, isFirstSupplyPending),
    ...readDates(lines),
    prescriber: readPrescriber(lines),
  };
}
