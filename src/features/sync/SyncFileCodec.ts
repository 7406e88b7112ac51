import { concatBytes, createView, equalBytes } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';
import { z } from 'zod';

import { type StoredRecord, syncedRecordSchema } from '../../domain/records/storedRecord';
import { SyncError } from '../../domain/sync/SyncError';
import { createId } from '../../services/createId';
import type { RandomService } from '../../services/RandomService';
import { type Cipher, createCipher } from '../../storage/cipher';

// docs/sync.md describes the layout.
const SIGNATURE = Buffer.from('DWSY');
export const VERSION_OFFSET = 4;
const KEY_CHECK_OFFSET = 5;
const MANIFEST_SIZE_OFFSET = 45;
const HEADER_BYTE_COUNT = 49;

/** Raise it with any change to a synced schema: an older app would strip the fields it lacks. */
const FORMAT_VERSION = 1;
const KEY_CHECK_ASSOCIATED_DATA = 'keyCheck';

const manifestSchema = z.array(z.object({ id: z.string(), byteCount: z.int().min(0) }));
const recordsSchema = z.array(syncedRecordSchema);

/** An encrypted batch of records. Its `id` is random, and is never used for other contents. */
export type SyncChunk = { id: string; bytes: Uint8Array };

/** Converts between records and the bytes of a sync file. Decoding throws only `SyncError`. */
export class SyncFileCodec {
  private readonly cipher: Cipher;

  constructor(
    syncKey: string,
    private readonly random: RandomService,
  ) {
    this.cipher = createCipher(Buffer.from(syncKey), random);
  }

  encodeChunk(records: readonly StoredRecord[]): SyncChunk {
    const id = createId(this.random);
    return { id, bytes: this.cipher.encryptText(JSON.stringify(records), id) };
  }

  decodeChunk({ id, bytes }: SyncChunk): StoredRecord[] {
    return this.decryptJson(recordsSchema, bytes, id);
  }

  encodeFile(fileName: string, chunks: readonly SyncChunk[]): Uint8Array {
    const entries = chunks.map(({ id, bytes }) => ({ id, byteCount: bytes.length }));
    const manifest = this.cipher.encryptText(JSON.stringify(entries), fileName);

    const header = new Uint8Array(HEADER_BYTE_COUNT);
    header.set(SIGNATURE);
    header[VERSION_OFFSET] = FORMAT_VERSION;
    header.set(this.cipher.encryptText('', KEY_CHECK_ASSOCIATED_DATA), KEY_CHECK_OFFSET);
    createView(header).setUint32(MANIFEST_SIZE_OFFSET, manifest.length);
    return concatBytes(header, manifest, ...chunks.map(chunk => chunk.bytes));
  }

  /** Returns the chunks still encrypted, so that the caller can skip those it has already read. */
  decodeFile(fileName: string, bytes: Uint8Array): SyncChunk[] {
    this.validateHeader(fileName, bytes);
    let offset = HEADER_BYTE_COUNT + createView(bytes).getUint32(MANIFEST_SIZE_OFFSET);
    const manifest = bytes.subarray(HEADER_BYTE_COUNT, offset);

    const chunks: SyncChunk[] = [];
    for (const { id, byteCount } of this.decryptJson(manifestSchema, manifest, fileName)) {
      chunks.push({ id, bytes: bytes.subarray(offset, offset + byteCount) });
      offset += byteCount;
    }
    if (offset !== bytes.length) {
      throw new SyncError(
        'fileDamaged',
        `${fileName} has ${bytes.length} bytes, expected ${offset}`,
      );
    }
    return chunks;
  }

  private validateHeader(fileName: string, bytes: Uint8Array): void {
    const signature = bytes.subarray(0, VERSION_OFFSET);
    if (bytes.length < HEADER_BYTE_COUNT || !equalBytes(signature, SIGNATURE)) {
      throw new SyncError('fileDamaged', `${fileName} has no sync file header`);
    }
    const version = createView(bytes).getUint8(VERSION_OFFSET);
    if (version !== FORMAT_VERSION) {
      throw new SyncError(
        version > FORMAT_VERSION ? 'newerVersion' : 'fileDamaged',
        `${fileName} has format version ${version}, expected ${FORMAT_VERSION}`,
      );
    }
    try {
      const keyCheck = bytes.subarray(KEY_CHECK_OFFSET, MANIFEST_SIZE_OFFSET);
      this.cipher.decryptText(keyCheck, KEY_CHECK_ASSOCIATED_DATA);
    } catch (cause) {
      throw new SyncError('wrongKey', `${fileName} was encrypted with another key`, { cause });
    }
  }

  private decryptJson<Value>(
    schema: z.ZodType<Value>,
    bytes: Uint8Array,
    associatedData: string,
  ): Value {
    try {
      return schema.parse(JSON.parse(this.cipher.decryptText(bytes, associatedData)));
    } catch (cause) {
      throw new SyncError('fileDamaged', `${associatedData} failed authentication or validation`, {
        cause,
      });
    }
  }
}
