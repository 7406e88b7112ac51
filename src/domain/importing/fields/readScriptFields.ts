import { omitBy } from 'es-toolkit/object';

import { hasPatientWord } from './patientWords';
import { readDates } from './readDates';
import { readMedication } from './readMedication';
import { readPrescriber } from './readPrescriber';
import { readRepeats } from './readRepeats';
import type { RedactedText } from './redactLines';
import { findUniqueValue } from '../findUniqueValue';
import type { ImportedFields } from '../importedScript';
import { parseScriptLinks } from '../parseScriptLinks';
import { hasValidCheckCharacter } from '../scriptToken';

/** Reads the fields that pages and scans share, and omits any with a word of the patient's name. */
export function readScriptFields(
  text: RedactedText,
  isFirstSupplyPending: boolean | undefined,
): ImportedFields {
  const { description, hasSeveralItems } = readMedication(text);
  const fields = {
    ...description,
    // A count cannot be attributed to one of several items.
    ...readRepeats(hasSeveralItems ? [] : text.lines, isFirstSupplyPending),
    ...readDates(text.lines, isFirstSupplyPending === false),
    prescriber: readPrescriber(text),
  };
  return omitBy(
    fields,
    value => typeof value === 'string' && hasPatientWord(value, text.patientWords),
  );
}

/** Text may be misread, so a printed token counts only when its check character is valid. */
export function readPrintedCode(lines: readonly string[]): string | undefined {
  const codes = parseScriptLinks(lines.join('\n')).flatMap(({ code }) => code ?? []);
  return findUniqueValue(codes.filter(hasValidCheckCharacter));
}
