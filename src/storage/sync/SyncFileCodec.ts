import { concatBytes, createView, equalBytes } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';
import { z } from 'zod';

import { type StoredRecord, syncedRecordSchema } from '../../domain/records/storedRecord';
import { SyncError } from '../../domain/sync/SyncError';
import { parseRecords } from '../../domain/upgrade/parseRecords';
import { MIN_READER_VERSION, RECORD_VERSION } from '../../domain/upgrade/upgradeRecord';
import { type Cipher, createCipher, type CryptoServices } from '../cipher';
import { createId } from '../createId';

// docs/sync.md describes the layout.
const SIGNATURE = Buffer.from('DWSY');
export const VERSION_OFFSET = 4;
const KEY_CHECK_OFFSET = 5;
const MANIFEST_SIZE_OFFSET = 45;
const HEADER_BYTE_COUNT = 49;

const KEY_CHECK_ASSOCIATED_DATA = 'keyCheck';

const manifestSchema = z.array(
  z.object({
    id: z.string(),
    byteCount: z.int().min(0),
    recordVersion: z.int().min(1).default(1),
  }),
);
const chunkSchema = z.array(z.unknown());

/** An encrypted batch of records. Its `id` is random, and is never used for other contents. */
export type SyncChunk = { id: string; recordVersion: number; bytes: Uint8Array };

/** Converts between records and the bytes of a sync file. Decoding throws only `SyncError`. */
export class SyncFileCodec {
  private readonly cipher: Cipher;

  constructor(
    syncKey: string,
    private readonly services: CryptoServices,
  ) {
    this.cipher = createCipher(Buffer.from(syncKey), services);
  }

  encodeChunk(records: readonly StoredRecord[]): SyncChunk {
    const id = createId(this.services.random);
    const bytes = this.cipher.encryptText(JSON.stringify(records), id);
    return { id, recordVersion: RECORD_VERSION, bytes };
  }

  /** `chunks` must be of one file, and must be all of them if it has an earlier `recordVersion`. */
  decodeChunks(chunks: readonly SyncChunk[]): StoredRecord[] {
    const contents = chunks.flatMap(({ id, bytes }) => this.decryptJson(chunkSchema, bytes, id));
    try {
      return parseRecords(contents, chunks[0]?.recordVersion ?? RECORD_VERSION, syncedRecordSchema);
    } catch (cause) {
      throw new SyncError('fileDamaged', 'a record of chunks failed validation', { cause });
    }
  }

  encodeFile(fileName: string, chunks: readonly SyncChunk[]): Uint8Array {
    const entries = chunks.map(({ id, recordVersion, bytes }) => ({
      id,
      recordVersion,
      byteCount: bytes.length,
    }));
    const manifest = this.cipher.encryptText(JSON.stringify(entries), fileName);

    const header = new Uint8Array(HEADER_BYTE_COUNT);
    header.set(SIGNATURE);
    header[VERSION_OFFSET] = MIN_READER_VERSION;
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
    for (const { byteCount, ...entry } of this.decryptJson(manifestSchema, manifest, fileName)) {
      chunks.push({ ...entry, bytes: bytes.subarray(offset, offset + byteCount) });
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
    if (version < 1 || version > RECORD_VERSION) {
      throw new SyncError(
        version > RECORD_VERSION ? 'newerVersion' : 'fileDamaged',
        `${fileName} needs reader version ${version}, expected 1 to ${RECORD_VERSION}`,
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
