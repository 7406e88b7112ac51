import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import {
  Buffer,
  bufferToString,
  createCipheriv,
  createDecipheriv,
  stringToBuffer,
  toArrayBuffer,
} from 'react-native-quick-crypto';

import type { CipherParameters, CipherService } from '../CipherService';

/** It needs libsodium, which ios/Podfile and android/gradle.properties enable. */
const ALGORITHM = 'xchacha20-poly1305';
const TAG_BYTE_COUNT = 16;

function encryptText(text: string, { key, nonce, associatedData }: CipherParameters): Uint8Array {
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  cipher.setAAD(Buffer.from(stringToBuffer(associatedData, 'utf8')));
  return concatBytes(cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag());
}

function decryptText(bytes: Uint8Array, parameters: CipherParameters): string {
  // The library does not verify the tag of an empty text, such as a sync file's key check.
  if (bytes.length === TAG_BYTE_COUNT && !equalBytes(bytes, encryptText('', parameters))) {
    throw new Error('unable to authenticate the tag of an empty text');
  }
  const decipher = createDecipheriv(ALGORITHM, parameters.key, parameters.nonce);
  decipher.setAAD(Buffer.from(stringToBuffer(parameters.associatedData, 'utf8')));
  decipher.setAuthTag(Buffer.from(toArrayBuffer(bytes.subarray(-TAG_BYTE_COUNT))));
  const ciphertext = bytes.subarray(0, -TAG_BYTE_COUNT);
  const plaintext = concatBytes(decipher.update(ciphertext), decipher.final());
  return bufferToString(toArrayBuffer(plaintext), 'utf8');
}

/** `stringToBuffer` and `bufferToString` convert UTF-8 natively, which `Buffer` does in JavaScript. */
export function createCipherService(): CipherService {
  return { encryptText, decryptText };
}
