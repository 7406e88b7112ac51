const TOKEN_CHARACTERS = '0123456789BCDFGHJKMNPQRTVWXY';

/** Returns a made-up repeat token with a valid check character. Each `seed` gives a different one. */
export function createSampleCode(seed: number): string {
  const filler = Array.from(
    { length: 6 },
    (_, index) => TOKEN_CHARACTERS[(seed * 7 + index * 11 + 10) % TOKEN_CHARACTERS.length],
  ).join('');
  const body = `1TEST0${filler}${String(seed).padStart(5, '0')}`;
  const checksum = [...body].reduce(
    (sum, character, index) =>
      sum + (/\d/.test(character) ? Number(character) : character.charCodeAt(0)) * (index + 1),
    0,
  );
  return body + (checksum % 11).toString(11).toUpperCase();
}
