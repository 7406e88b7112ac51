import { sumBy } from '../collections';
import { normalizeCode } from '../scripts/script';

/** The issuer, a 5-character site, an 11-character serial, a check character and a chart's suffix. */
const TOKEN_PATTERN = /^[123][0-9A-Z]{5}[0-9BCDFGHJKMNPQRTVWXY]{11}[0-9A-Z](-\d{1,3})?$/;
const TOKEN_LENGTH_PATTERN = /^\w{18}(-\w{1,3})?$/;
const SERIAL_INDEX = 6;
const CHECK_CHARACTER_INDEX = 17;
const CHECK_CHARACTERS = '0123456789A';
const PRESCRIBER_ISSUER = '2';

/** An 18-digit number has the same shape, so a token must also contain a letter. */
export function isScriptToken(code: string): boolean {
  return TOKEN_PATTERN.test(code) && /[A-Z]/.test(code);
}

/** A prescriber issues the token of an original, whose first supply has not been collected. */
export function isPrescriberToken(code: string): boolean {
  return code.startsWith(PRESCRIBER_ISSUER);
}

/** The formula is inferred from public specimens, so a mismatch is only a warning. */
export function hasValidCheckCharacter(code: string): boolean {
  const values = [...code.slice(0, CHECK_CHARACTER_INDEX)].map(character =>
    /\d/.test(character) ? Number(character) : character.charCodeAt(0),
  );
  const checksum = sumBy([...values.entries()], ([index, value]) => value * (index + 1));
  return code[CHECK_CHARACTER_INDEX] === CHECK_CHARACTERS[checksum % CHECK_CHARACTERS.length];
}

function replaceConfusableLetters(code: string, startIndex: number): string {
  return (
    code.slice(0, startIndex) + code.slice(startIndex).replace(/O/g, '0').replace(/[IL]/g, '1')
  );
}

/**
 * Parses a typed or recognised token. `O` for 0 and `I` or `L` for 1 are corrected only when the
 * check character confirms the result.
 */
export function parseScriptToken(text: string): string | null {
  const code = normalizeCode(text);
  if (!TOKEN_LENGTH_PATTERN.test(code)) {
    return null;
  }
  // The site may hold those letters, so the corrections extend into it one character at a time.
  const corrections = Array.from({ length: SERIAL_INDEX + 1 }, (_, offset) =>
    replaceConfusableLetters(code, SERIAL_INDEX - offset),
  );
  const verifiedCode = corrections.filter(isScriptToken).find(hasValidCheckCharacter);
  return verifiedCode ?? (isScriptToken(code) ? code : null);
}
