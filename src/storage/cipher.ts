import { concatBytes } from '@noble/ciphers/utils.js';

import type { Services } from '../services/Services';

export const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 24;

export type CryptoServices = Pick<Services, 'cipher' | 'random'>;

/** `associatedData` binds a ciphertext to its location, so that it cannot be moved to another. */
export type Cipher = {
  /** Returns a fresh nonce followed by the XChaCha20-Poly1305 ciphertext and tag. */
  encryptText(text: string, associatedData: string): Uint8Array;
  /** Throws if the key or `associatedData` is wrong, or if `bytes` were altered. */
  decryptText(bytes: Uint8Array, associatedData: string): string;
};

export function createCipher(key: Uint8Array, { cipher, random }: CryptoServices): Cipher {
  return {
    encryptText(text, associatedData) {
      const nonce = random.getRandomBytes(NONCE_BYTE_COUNT);
      return concatBytes(nonce, cipher.encryptText(text, { key, nonce, associatedData }));
    },
    decryptText(bytes, associatedData) {
      const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
      return cipher.decryptText(bytes.subarray(NONCE_BYTE_COUNT), { key, nonce, associatedData });
    },
  };
}
