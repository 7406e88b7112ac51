import { findUniqueValue } from '../findUniqueValue';
import { parseScriptLinks } from '../parseScriptLinks';
import { hasValidCheckCharacter } from '../scriptToken';

/** Text may be misread, so a printed token counts only when its check character is valid. */
export function readPrintedCode(lines: readonly string[]): string | undefined {
  const codes = parseScriptLinks(lines.join('\n')).flatMap(({ code }) => code ?? []);
  return findUniqueValue(codes.filter(hasValidCheckCharacter));
}
