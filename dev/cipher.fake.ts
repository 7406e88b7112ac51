import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { Buffer } from 'buffer';

import type { CipherParameters, CipherService } from '../src/services/CipherService';

/** Real XChaCha20-Poly1305, in JavaScript. Its output equals the phone's. */
export class FakeCipherService implements CipherService {
  encryptText(text: string, { key, nonce, associatedData }: CipherParameters) {
    return xchacha20poly1305(key, nonce, Buffer.from(associatedData)).encrypt(Buffer.from(text));
  }

  decryptText(bytes: Uint8Array, { key, nonce, associatedData }: CipherParameters) {
    const plaintext = xchacha20poly1305(key, nonce, Buffer.from(associatedData)).decrypt(bytes);
    return Buffer.from(plaintext.buffer, plaintext.byteOffset, plaintext.byteLength).toString();
  }
}
