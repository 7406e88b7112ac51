import { readPrintedCode } from './fields/readPrintedCode';
import { readScriptFields } from './fields/readScriptFields';
import { redactLines } from './fields/redactLines';
import type { ImportedFields } from './importedScript';
import { omitAbsentFields } from './omitAbsentFields';
import { findUnusableStatus, type UnusableStatus } from './page/findUnusableStatus';
import { listPageLines } from './page/listPageLines';
import { isPrescriberToken } from './scriptToken';

/** With an `unusableStatus`, `fields` describes only the medication: it has no code or repeats. */
export type ScriptPage = { fields: ImportedFields; unusableStatus: UnusableStatus | null };

/** Reads the page by its visible labels. `linkCode` is the token in the page's link, if it has one. */
export function parseScriptPage(html: string, linkCode: string | null = null): ScriptPage {
  const pageLines = listPageLines(html);
  const lines = redactLines(pageLines);
  const code = linkCode ?? readPrintedCode(lines);
  const fields = readScriptFields(lines, code ? isPrescriberToken(code) : undefined);

  const unusableStatus = findUnusableStatus(pageLines);
  if (unusableStatus) {
    const { name, strength, form, prescriber } = fields;
    return { fields: omitAbsentFields({ name, strength, form, prescriber }), unusableStatus };
  }
  return { fields: omitAbsentFields({ ...fields, code }), unusableStatus };
}
