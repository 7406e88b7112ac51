import { readPrintedCode } from './fields/readPrintedCode';
import { readScriptFields } from './fields/readScriptFields';
import { redactLines } from './fields/redactLines';
import type { ImportedFields } from './importedScript';
import { omitAbsentFields } from './omitAbsentFields';
import { findUnusableStatus, type UnusableStatus } from './page/findUnusableStatus';
import { listPageLines } from './page/listPageLines';
import { isPrescriberToken } from './scriptToken';

/** One script has far fewer. Only the status is read from a longer page, which bounds the cost. */
const MAX_LINE_COUNT = 1000;

/** With an `unusableStatus`, `fields` describes only the medication: it has no code or repeats. */
type ScriptPage = { fields: ImportedFields; unusableStatus: UnusableStatus | null };

/** Reads the page by its visible labels. `linkCode` is the token in the page's link, if it has one. */
export function parseScriptPage(html: string, linkCode: string | null = null): ScriptPage {
  const pageLines = listPageLines(html);
  const redactedText = redactLines(pageLines.length <= MAX_LINE_COUNT ? pageLines : []);
  const code = linkCode ?? readPrintedCode(redactedText.lines);
  const fields = readScriptFields(redactedText, code ? isPrescriberToken(code) : undefined);

  const unusableStatus = findUnusableStatus(pageLines);
  if (unusableStatus) {
    const { name, strength, form, prescriber } = fields;
    return { fields: omitAbsentFields({ name, strength, form, prescriber }), unusableStatus };
  }
  return { fields: omitAbsentFields({ ...fields, code }), unusableStatus };
}
