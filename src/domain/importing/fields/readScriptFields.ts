import { readDates } from './readDates';
import { readMedication } from './readMedication';
import { readPrescriber } from './readPrescriber';
import { readRepeats } from './readRepeats';
import type { RedactedText } from './redactLines';
import type { ImportedFields } from '../importedScript';

/** Reads the fields that pages and scans share. */
export function readScriptFields(
  text: RedactedText,
  isFirstSupplyPending: boolean | undefined,
): ImportedFields {
  const { description, hasSeveralItems } = readMedication(text);
  return {
    ...description,
    // Nothing says which item a count belongs to.
    ...readRepeats(hasSeveralItems ? [] : text.lines, isFirstSupplyPending),
    ...readDates(text.lines, isFirstSupplyPending === false),
    prescriber: readPrescriber(text),
  };
}
