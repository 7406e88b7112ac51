import fc from 'fast-check';

import {
  createSyncKey,
  formatSyncKey,
  parseSyncKey,
  SYNC_KEY_LENGTH,
  SYNC_KEY_RANDOM_LENGTH,
} from './syncKey';

const SYNC_KEY = createSyncKey(
  Uint8Array.from({ length: SYNC_KEY_RANDOM_LENGTH }, (_, index) => index),
);

const syncKeyArbitrary = fc
  .uint8Array({ minLength: SYNC_KEY_RANDOM_LENGTH, maxLength: SYNC_KEY_RANDOM_LENGTH })
  .map(createSyncKey);

function overwriteCharacters(text: string, index: number, characters: string): string {
  return text.slice(0, index) + characters + text.slice(index + characters.length);
}

describe('parseSyncKey', () => {
  it('reads back any formatted key', () => {
    fc.assert(
      fc.property(syncKeyArbitrary, syncKey => {
        expect(parseSyncKey(formatSyncKey(syncKey))).toEqual({ syncKey });
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['lower case', SYNC_KEY.toLowerCase()],
    ['surrounding whitespace', ` ${SYNC_KEY}\u00a0\n`],
    ['hyphens', SYNC_KEY.replace(/.{4}/g, '$&-')],
    ['en dashes', SYNC_KEY.replace(/.{4}/g, '$& – ')],
    ['O for 0', SYNC_KEY.replace('0', 'O')],
    ['I for 1', SYNC_KEY.replace('1', 'I')],
    ['l for 1', SYNC_KEY.replace('1', 'l')],
    ['U for V', SYNC_KEY.replace('V', 'U')],
    ['a full-width letter', SYNC_KEY.replace('A', 'Ａ')],
  ])('accepts %s', (_variant, text) => {
    expect(parseSyncKey(text)).toEqual({ syncKey: SYNC_KEY });
  });

  it('reports any one wrong character as a typo', () => {
    const characterArbitrary = fc.constantFrom(...'0123456789ABCDEFGHJKMNPQRSTVWXYZ');
    fc.assert(
      fc.property(
        syncKeyArbitrary,
        fc.nat(SYNC_KEY_LENGTH - 1),
        characterArbitrary,
        (syncKey, index, character) => {
          const text = overwriteCharacters(syncKey, index, character);
          fc.pre(text !== syncKey);

          expect(parseSyncKey(text)).toMatchObject({ error: 'typo' });
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  it('reports any two swapped neighbours as a typo', () => {
    fc.assert(
      fc.property(syncKeyArbitrary, fc.nat(SYNC_KEY_LENGTH - 2), (syncKey, index) => {
        const text = overwriteCharacters(
          syncKey,
          index,
          syncKey.charAt(index + 1) + syncKey.charAt(index),
        );
        fc.pre(text !== syncKey);

        expect(parseSyncKey(text)).toMatchObject({ error: 'typo' });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('reports a missing character with the count that it found', () => {
    expect(parseSyncKey(SYNC_KEY.slice(1))).toMatchObject({
      error: 'wrongLength',
      characterCount: 31,
    });
  });

  it('reports text with no letter or digit as blank', () => {
    expect(parseSyncKey(' - ')).toMatchObject({ error: 'blank' });
  });
});
