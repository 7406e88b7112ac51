import fc from 'fast-check';

import { createCipherService } from './createCipherService';
import { FakeCipherService } from '../../../dev/cipher.fake';

jest.mock('react-native-quick-crypto', () => jest.requireActual('../../../test/nodeQuickCrypto'));

const nativeCipher = createCipherService();
/** The implementation that wrote version 1's databases and sync files. */
const referenceCipher = new FakeCipherService();

const PARAMETERS = {
  key: new Uint8Array(32).fill(1),
  nonce: new Uint8Array(24).fill(2),
  associatedData: 'medications/1',
};
const CIPHERTEXT = referenceCipher.encryptText('Metformin', PARAMETERS);

const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
const parametersArbitrary = fc.record({
  key: fc.uint8Array({ minLength: 32, maxLength: 32 }),
  nonce: fc.uint8Array({ minLength: 24, maxLength: 24 }),
  associatedData: textArbitrary,
});

it('encrypts to the same bytes as the reference cipher', () => {
  fc.assert(
    fc.property(textArbitrary, parametersArbitrary, (text, parameters) => {
      expect(nativeCipher.encryptText(text, parameters)).toEqual(
        referenceCipher.encryptText(text, parameters),
      );
    }),
    { seed: 1, examples: [['', PARAMETERS]] },
  );
});

it("decrypts the reference cipher's output", () => {
  fc.assert(
    fc.property(textArbitrary, parametersArbitrary, (text, parameters) => {
      const bytes = referenceCipher.encryptText(text, parameters);

      expect(nativeCipher.decryptText(bytes, parameters)).toBe(text);
    }),
    { seed: 1, examples: [['', PARAMETERS]] },
  );
});

it('accepts a nonce that is an unaligned view into a larger buffer', () => {
  const nonce = Uint8Array.of(0, ...PARAMETERS.nonce, 0).subarray(1, -1);

  expect(nativeCipher.decryptText(CIPHERTEXT, { ...PARAMETERS, nonce })).toBe('Metformin');
});

it.each(['Metformin', ''])('throws for another key when the text is %j', text => {
  const bytes = referenceCipher.encryptText(text, { ...PARAMETERS, key: new Uint8Array(32) });

  expect(() => nativeCipher.decryptText(bytes, PARAMETERS)).toThrow('unable to authenticate');
});

it('throws for other associatedData', () => {
  const parameters = { ...PARAMETERS, associatedData: 'medications/2' };

  expect(() => nativeCipher.decryptText(CIPHERTEXT, parameters)).toThrow('unable to authenticate');
});

it('throws when any one byte is altered', () => {
  CIPHERTEXT.forEach((_byte, offset) => {
    const bytes = CIPHERTEXT.map((byte, index) => (index === offset ? byte + 1 : byte));

    expect(() => nativeCipher.decryptText(bytes, PARAMETERS)).toThrow('unable to authenticate');
  });
});

it('throws when the bytes are truncated to any length', () => {
  CIPHERTEXT.forEach((_byte, length) => {
    expect(() => nativeCipher.decryptText(CIPHERTEXT.subarray(0, length), PARAMETERS)).toThrow(
      /unable to authenticate|authentication tag length/,
    );
  });
});
