// Stands in for react-native-quick-crypto. Node lacks XChaCha20-Poly1305, so it is built from an
// HChaCha20 subkey and ChaCha20-Poly1305, as draft-irtf-cfrg-xchacha defines it.
import { hchacha } from '@noble/ciphers/chacha.js';
import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import crypto from 'node:crypto';

export { Buffer };

export const toArrayBuffer = (bytes: Uint8Array) => new Uint8Array(bytes).buffer;
export const stringToBuffer = (text: string) => toArrayBuffer(Buffer.from(text));
export const bufferToString = (buffer: ArrayBuffer) => Buffer.from(buffer).toString();

function deriveNodeArguments(algorithm: string, key: Uint8Array, nonce: Uint8Array) {
  assert.equal(algorithm, 'xchacha20-poly1305');
  const subkey = new Uint32Array(8);
  hchacha(
    new Uint32Array(stringToBuffer('expand 32-byte k')),
    new Uint32Array(toArrayBuffer(key)),
    new Uint32Array(toArrayBuffer(nonce.subarray(0, 16))),
    subkey,
  );
  const iv = Buffer.concat([Buffer.alloc(4), nonce.subarray(16)]);
  return ['chacha20-poly1305', Buffer.from(subkey.buffer), iv, { authTagLength: 16 }] as const;
}

export function createCipheriv(algorithm: string, key: Uint8Array, nonce: Uint8Array) {
  return crypto.createCipheriv(...deriveNodeArguments(algorithm, key, nonce));
}

/** Like the library's XChaCha20Poly1305Cipher.cpp, `final` accepts any tag for an empty ciphertext. */
export function createDecipheriv(algorithm: string, key: Uint8Array, nonce: Uint8Array) {
  const decipher = crypto.createDecipheriv(...deriveNodeArguments(algorithm, key, nonce));
  let ciphertext = Buffer.alloc(0);
  return {
    setAAD: decipher.setAAD.bind(decipher),
    setAuthTag: decipher.setAuthTag.bind(decipher),
    update(bytes: Uint8Array) {
      ciphertext = Buffer.concat([ciphertext, bytes]);
      return Buffer.alloc(0);
    },
    final: () =>
      Buffer.concat(ciphertext.length === 0 ? [] : [decipher.update(ciphertext), decipher.final()]),
  };
}
