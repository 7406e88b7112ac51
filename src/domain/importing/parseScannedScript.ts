import { readPrintedCode, readScriptFields } from './fields/readScriptFields';
import { redactLines } from './fields/redactLines';
import { findUniqueValue } from './findUniqueValue';
import { type ImportedFields, omitAbsentFields } from './importedScript';
import { parseScriptLinks } from './parseScriptLinks';
import type { Scan } from './scan';
import { attachLabels } from './scanning/attachLabels';
import { correctScannedText } from './scanning/correctScannedText';
import { isMisreadName } from './scanning/isMisreadName';
import { isPrescriberToken } from './scriptToken';

const REPEAT_FORM_PATTERN =
  /repeat authori[sz]ation|\brpt no\b|\bdeferred\b|times already dispensed|original prescription details/i;
/** `<repeat number>;<pharmacy approval number>` */
const REPEAT_FORM_BARCODE_PATTERN = /^\w+;\w+$/;
const PRINTED_TOKEN_PATTERN = /electronic prescription|\be-?(pre)?script(ion)?\b|\btoken\b/i;
const DEFERRED_SUPPLY_PATTERN = /\bdeferred supply\b|\* ?deferred\b/i;
/** An original has none of this wording. */
const PHARMACY_WORDING_PATTERN = /repeats (left|remaining|authori[sz]ed)|\bvalid to\b|\* ?qty/i;

function readCode(barcodes: readonly string[], lines: readonly string[]): string | undefined {
  const barcodeTokens = barcodes.flatMap(parseScriptLinks).flatMap(({ code }) => code ?? []);
  return barcodeTokens.length > 0 ? findUniqueValue(barcodeTokens) : readPrintedCode(lines);
}

/**
 * Reads a paper repeat, a computer-printed prescription or a printed eScript token. No raw line
 * leaves this function: the result holds recognised fields only.
 */
export function parseScannedScript({ lines: scannedLines, barcodes }: Scan): ImportedFields {
  const allLines = attachLabels(
    scannedLines.map(({ text, frame }) => ({ text: correctScannedText(text), frame })),
  );
  const redactedText = redactLines(allLines);
  const hasLine = (pattern: RegExp) => allLines.some(line => pattern.test(line));

  const code = readCode(barcodes, redactedText.lines);
  const isRepeatForm =
    hasLine(REPEAT_FORM_PATTERN) || barcodes.some(value => REPEAT_FORM_BARCODE_PATTERN.test(value));
  const isOriginal =
    !isRepeatForm && (code ? isPrescriberToken(code) : !hasLine(PHARMACY_WORDING_PATTERN));
  const fields = readScriptFields(redactedText, isOriginal || hasLine(DEFERRED_SUPPLY_PATTERN));
  const hasScript = code !== undefined || fields.repeatsLeft !== undefined || isRepeatForm;

  return omitAbsentFields({
    ...fields,
    name: fields.name && isMisreadName(fields.name) ? undefined : fields.name,
    isFirstSupplyPending: hasScript ? fields.isFirstSupplyPending : undefined,
    code,
    // The pharmacy needs the paper for every barcode except that of a printed token.
    isPaperRepeat: hasScript ? isRepeatForm || !hasLine(PRINTED_TOKEN_PATTERN) : undefined,
  });
}
