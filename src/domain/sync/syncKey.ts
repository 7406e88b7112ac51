/** Crockford's base 32, which has no I, L, O or U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** The largest prime that two characters hold. It detects any one wrong character or swapped pair. */
const CHECKSUM_MODULUS = 1021;

/** The random characters of a key, at 5 bits each. */
export const SYNC_KEY_RANDOM_LENGTH = 30;
/** The random characters and two check characters. */
export const SYNC_KEY_LENGTH = 32;

export type SyncKeyParseResult =
  | { syncKey: string }
  | { syncKey: null; error: 'blank' | 'wrongLength' | 'typo'; characterCount: number };

function appendChecksum(characters: string): string {
  const checksum = [...`${characters}00`].reduce(
    (remainder, character) =>
      (remainder * ALPHABET.length + ALPHABET.indexOf(character)) % CHECKSUM_MODULUS,
    0,
  );
  // The whole key, read as a number, becomes a multiple of the modulus.
  const complement = CHECKSUM_MODULUS - checksum;
  return (
    characters +
    ALPHABET.charAt(Math.floor(complement / ALPHABET.length)) +
    ALPHABET.charAt(complement % ALPHABET.length)
  );
}

/** `randomBytes` must hold `SYNC_KEY_RANDOM_LENGTH` bytes from a secure source. */
export function createSyncKey(randomBytes: Uint8Array): string {
  return appendChecksum(
    Array.from(randomBytes, byte => ALPHABET.charAt(byte % ALPHABET.length)).join(''),
  );
}

/** Two lines, each with four groups of four characters. */
export function formatSyncKey(syncKey: string): string {
  const lines = [syncKey.slice(0, SYNC_KEY_LENGTH / 2), syncKey.slice(SYNC_KEY_LENGTH / 2)];
  return lines.map(line => line.replace(/.{4}(?=.)/g, '$& ')).join('\n');
}

/** Ignores case, spaces and punctuation, and reads I and L as 1, O as 0 and U as V. */
export function parseSyncKey(text: string): SyncKeyParseResult {
  const characters = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0')
    .replace(/U/g, 'V');
  const characterCount = characters.length;
  if (characterCount !== SYNC_KEY_LENGTH) {
    return { syncKey: null, error: characterCount === 0 ? 'blank' : 'wrongLength', characterCount };
  }
  return appendChecksum(characters.slice(0, SYNC_KEY_RANDOM_LENGTH)) === characters
    ? { syncKey: characters }
    : { syncKey: null, error: 'typo', characterCount };
}
