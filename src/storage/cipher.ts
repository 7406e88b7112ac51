import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';

import type { RandomService } from '../services/RandomService';

export const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 24;

/** `associatedData` binds a ciphertext to its location, so that it cannot be moved to another. */
export type Cipher = {
  /** Returns a fresh nonce followed by the XChaCha20-Poly1305 ciphertext and tag. */
  encryptText(text: string, associatedData: string): Uint8Array;
  /** Throws if the key or `associatedData` is wrong, or if `bytes` were altered. */
  decryptText(bytes: Uint8Array, associatedData: string): string;
};

export function createCipher(key: Uint8Array, random: RandomService): Cipher {
  return {
    encryptText(text, associatedData) {
      const nonce = random.getRandomBytes(NONCE_BYTE_COUNT);
      const cipher = xchacha20poly1305(key, nonce, Buffer.from(associatedData));
      return concatBytes(nonce, cipher.encrypt(Buffer.from(text)));
    },
    decryptText(bytes, associatedData) {
      const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
      const cipher = xchacha20poly1305(key, nonce, Buffer.from(associatedData));
      const plaintext = cipher.decrypt(bytes.subarray(NONCE_BYTE_COUNT));
      return Buffer.from(plaintext.buffer, plaintext.byteOffset, plaintext.byteLength).toString();
    },
  };
}
