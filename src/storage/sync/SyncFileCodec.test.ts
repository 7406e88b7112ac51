import { randomBytes } from 'node:crypto';

import { SyncFileCodec } from './SyncFileCodec';
import { FakeCipherService } from '../../../dev/cipher.fake';
import { SAMPLE_SYNC_KEY } from '../../../dev/samples/sampleSyncKey';
import { createOwing } from '../../../test/factories';
import { putRecord } from '../../domain/records/recordChange';
import { createStoredRecord } from '../../domain/records/storedRecord';
import { SyncError } from '../../domain/sync/SyncError';

const FILE_NAME = 'daysworth-01.sync';
const RECORDS = ['owing-1', 'owing-2'].map(id =>
  createStoredRecord(putRecord('owings', createOwing({ id })), { updatedAt: 1, deviceId: '01' }),
);

describe('SyncFileCodec', () => {
  const codec = new SyncFileCodec(SAMPLE_SYNC_KEY, {
    cipher: new FakeCipherService(),
    random: { getRandomBytes: randomBytes },
  });
  const file = codec.encodeFile(
    FILE_NAME,
    RECORDS.map(record => codec.encodeChunk([record])),
  );
  const decodeRecords = (bytes: Uint8Array, fileName = FILE_NAME) =>
    codec.decodeChunks(codec.decodeFile(fileName, bytes));

  it('round-trips the records of several chunks', () => {
    expect(decodeRecords(file)).toEqual(RECORDS);
  });

  it('reads bytes that are a view into a larger buffer', () => {
    expect(decodeRecords(Uint8Array.of(0, ...file).subarray(1))).toEqual(RECORDS);
  });

  it('rejects the file when any one byte is altered', () => {
    file.forEach((_byte, offset) => {
      const alteredFile = file.map((byte, index) => (index === offset ? byte + 1 : byte));

      expect(() => decodeRecords(alteredFile)).toThrow(SyncError);
    });
  });

  it('rejects the file when it is truncated to any length', () => {
    file.forEach((_byte, length) => {
      expect(() => decodeRecords(file.subarray(0, length))).toThrow(SyncError);
    });
  });

  it('rejects the file under another name', () => {
    expect(() => decodeRecords(file, 'daysworth-02.sync')).toThrow(SyncError);
  });
});
