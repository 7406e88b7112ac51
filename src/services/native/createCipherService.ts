import { hchacha } from '@noble/ciphers/chacha.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import {
  Buffer,
  bufferToString,
  createCipheriv,
  createDecipheriv,
  stringToBuffer,
  toArrayBuffer,
} from 'react-native-quick-crypto';

import type { CipherParameters, CipherService } from '../CipherService';

// The library's `xchacha20-poly1305` does not verify the tag of an empty text, such as a sync file's
// key check. XChaCha20 is therefore reduced to OpenSSL's ChaCha20, as in draft-irtf-cfrg-xchacha.
const ALGORITHM = 'chacha20-poly1305';
/** "expand 32-byte k" as little-endian words. */
const CHACHA_CONSTANTS = Uint32Array.of(0x61707865, 0x3320646e, 0x79622d32, 0x6b206574);
const SUBKEY_NONCE_BYTE_COUNT = 16;
const IV_PADDING_BYTE_COUNT = 4;
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** It copies `bytes`, because a view into a sync file may not be word-aligned. */
function copyToWords(bytes: Uint8Array): Uint32Array<ArrayBuffer> {
  return new Uint32Array(new Uint8Array(bytes).buffer);
}

function deriveSubkey({ key, nonce }: CipherParameters): ArrayBuffer {
  const subkey = copyToWords(key);
  const nonceWords = copyToWords(nonce.subarray(0, SUBKEY_NONCE_BYTE_COUNT));
  hchacha(CHACHA_CONSTANTS, subkey, nonceWords, subkey);
  return subkey.buffer;
}

function deriveIv({ nonce }: CipherParameters): ArrayBuffer {
  const iv = new Uint8Array(IV_BYTE_COUNT);
  iv.set(nonce.subarray(SUBKEY_NONCE_BYTE_COUNT), IV_PADDING_BYTE_COUNT);
  return iv.buffer;
}

/** `stringToBuffer` and `bufferToString` convert UTF-8 natively, which `Buffer` does in JavaScript. */
export function createCipherService(): CipherService {
  return {
    encryptText(text, parameters) {
      const cipher = createCipheriv(ALGORITHM, deriveSubkey(parameters), deriveIv(parameters));
      cipher.setAAD(Buffer.from(stringToBuffer(parameters.associatedData, 'utf8')));
      return concatBytes(cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag());
    },
    decryptText(bytes, parameters) {
      const decipher = createDecipheriv(ALGORITHM, deriveSubkey(parameters), deriveIv(parameters));
      decipher.setAAD(Buffer.from(stringToBuffer(parameters.associatedData, 'utf8')));
      decipher.setAuthTag(Buffer.from(toArrayBuffer(bytes.subarray(-TAG_BYTE_COUNT))));
      const plaintext = decipher.update(bytes.subarray(0, -TAG_BYTE_COUNT));
      // `final` verifies the tag. A stream cipher has no remaining output.
      decipher.final();
      return bufferToString(toArrayBuffer(plaintext), 'utf8');
    },
  };
}
