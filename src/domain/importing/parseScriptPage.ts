import { readPrintedCode, readScriptFields } from './fields/readScriptFields';
import { redactLines } from './fields/redactLines';
import { type ImportedFields, omitAbsentFields } from './importedScript';
import { findUnusableStatus, readAvailability } from './page/findUnusableStatus';
import { listPageLines } from './page/listPageLines';
import { isPrescriberToken } from './scriptToken';
import type { CodeStatus, UnusableStatus } from '../scripts/codeCheck';

/** One script has far fewer. Only the status is read from a longer page, which bounds the cost. */
const MAX_LINE_COUNT = 1000;

export type ScriptPage = {
  /** The token of the link, or else the one that the page prints. */
  code: string | null;
  /** With an `unusableStatus`, these describe only the medication: they have no code or repeats. */
  fields: ImportedFields;
  unusableStatus: UnusableStatus | null;
  /** The status of the code when there is no `unusableStatus`. */
  availability: CodeStatus;
};

/** Returns what is still true of a script whose code is unusable. */
export function pickMedicationFields({
  name,
  strength,
  form,
  usesPerUnit,
  prescriber,
}: ImportedFields): ImportedFields {
  return omitAbsentFields({ name, strength, form, usesPerUnit, prescriber });
}

/** Reads the page by its visible labels. `linkCode` is the token in the page's link, if it has one. */
export function parseScriptPage(html: string, linkCode: string | null = null): ScriptPage {
  const pageLines = listPageLines(html);
  const redactedText = redactLines(pageLines.length <= MAX_LINE_COUNT ? pageLines : []);
  const code = linkCode ?? readPrintedCode(redactedText.lines) ?? null;
  const fields = readScriptFields(redactedText, code ? isPrescriberToken(code) : undefined);

  const unusableStatus = findUnusableStatus(pageLines);
  const availability = readAvailability(pageLines);
  const isUnreadable = availability === 'unstated' && fields.name === undefined;
  return {
    code,
    fields: unusableStatus
      ? pickMedicationFields(fields)
      : omitAbsentFields({ ...fields, code: code ?? undefined }),
    unusableStatus,
    availability: isUnreadable ? 'unknown' : availability,
  };
}
