import { Buffer } from 'buffer';
import isUtf8 from 'isutf8';

import { BackupError } from './BackupError';

/** `Buffer` alone would put U+FFFD in place of each malformed byte, and so alter a name. */
export function decodeBackup(bytes: Uint8Array): string {
  if (!isUtf8(bytes)) {
    throw new BackupError('notUtf8');
  }
  return Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.byteLength).toString();
}
