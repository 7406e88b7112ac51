import {
  createSyncedPair,
  getConfiguration,
  getOwnFileName,
  listSyncedRecords,
  syncInOrder,
} from './syncDevices';
import { SAMPLE_SYNC_KEY } from '../../dev/samples/sampleSyncKey';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { MAX_DATA_FILE_BYTES } from '../../src/domain/limits';
import type { StoredRecord } from '../../src/domain/records/storedRecord';
import type { SyncProblem } from '../../src/domain/sync/SyncError';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import { runFullSync, runSync } from '../../src/features/sync/runSync';
import { selectSyncFailure } from '../../src/features/sync/syncSelectors';
import { DRIVE_TIMEOUT_MS } from '../../src/storage/sync/SyncDirectoryClient';
import { SyncFileCodec, VERSION_OFFSET } from '../../src/storage/sync/SyncFileCodec';
import type { TestDevice } from '../createTestDevice';

type FileCorruption = (bytes: Uint8Array, author: TestDevice) => Uint8Array;

function incrementByte(bytes: Uint8Array, offset: number): Uint8Array {
  return bytes.map((byte, index) => (index === offset ? byte + 1 : byte));
}

function encodeDeviceFile(
  device: TestDevice,
  syncKey: string,
  overrides: Partial<Pick<StoredRecord, 'updatedAt'>> = {},
) {
  const codec = new SyncFileCodec(syncKey, device.services);
  const records = listSyncedRecords(device).map(record => ({ ...record, ...overrides }));
  return codec.encodeFile(getOwnFileName(device), [codec.encodeChunk(records)]);
}

const truncateFile: FileCorruption = bytes => bytes.subarray(0, -1);

const UNREADABLE_FILES: [string, SyncProblem, FileCorruption][] = [
  ['is empty', 'fileDamaged', () => new Uint8Array()],
  ['is truncated', 'fileDamaged', truncateFile],
  ['was tampered with', 'fileDamaged', bytes => incrementByte(bytes, bytes.length - 50)],
  [
    'has an invalid record',
    'fileDamaged',
    (_bytes, author) =>
      encodeDeviceFile(author, getConfiguration(author).syncKey, {
        updatedAt: Number.MAX_SAFE_INTEGER,
      }),
  ],
  ['has another key', 'wrongKey', (_bytes, author) => encodeDeviceFile(author, SAMPLE_SYNC_KEY)],
  ['is oversized', 'fileTooLarge', () => new Uint8Array(MAX_DATA_FILE_BYTES + 1)],
  ['has a newer version', 'newerVersion', bytes => incrementByte(bytes, VERSION_OFFSET)],
];

/** The phone has uploaded a medication that the tablet has not read yet. */
async function createPairWithUpload(corruptFile: FileCorruption = bytes => bytes) {
  const { phone, tablet } = await createSyncedPair();
  await phone.dispatch(addSampleMedication());
  await syncInOrder(phone);
  const { drive } = phone.services.sync;
  const fileName = getOwnFileName(phone);
  drive.writeFile(fileName, corruptFile(drive.readFile(fileName), phone));
  return { phone, tablet, fileName };
}

afterEach(() => jest.useRealTimers());

describe('an unreadable file of another device', () => {
  it.each(UNREADABLE_FILES)(
    'that %s gives %s and changes no record',
    async (_description, problem, corruptFile) => {
      const { tablet, fileName } = await createPairWithUpload(corruptFile);
      await tablet.dispatch(addSampleMedication());
      const expectedRecords = listSyncedRecords(tablet);

      await syncInOrder(tablet);

      expect(selectSyncFailure(tablet.getState())).toEqual({ problem, fileName });
      expect(listSyncedRecords(tablet)).toEqual(expectedRecords);
    },
  );

  it('does not stop the other devices from exchanging records', async () => {
    const { phone, tablet } = await createSyncedPair();
    phone.services.sync.otherDeviceFile = 'newerVersion';
    await phone.dispatch(addSampleMedication());

    await syncInOrder(phone, tablet);

    expect(selectAllSummaries(tablet.getState())).toHaveLength(1);
  });

  it('does not advance lastSyncedAt', async () => {
    const { tablet } = await createPairWithUpload(truncateFile);
    const { lastSyncedAt } = getConfiguration(tablet);
    tablet.services.clock.advanceTime(60_000);

    await syncInOrder(tablet);

    expect(getConfiguration(tablet).lastSyncedAt).toBe(lastSyncedAt);
  });

  it('is replaced by a full sync on the device that wrote it', async () => {
    const { phone, tablet } = await createPairWithUpload(truncateFile);

    await phone.dispatch(runFullSync());
    await syncInOrder(tablet);

    expect(selectAllSummaries(tablet.getState())).toHaveLength(1);
  });
});

describe('a failing drive', () => {
  it.each(['driveFull', 'accessRevoked', 'unavailable'] as const)(
    'gives %s and changes no record',
    async problem => {
      const { phone } = await createSyncedPair();
      await phone.dispatch(addSampleMedication());
      const expectedRecords = listSyncedRecords(phone);
      phone.services.sync.driveState = problem;

      await syncInOrder(phone);

      expect(selectSyncFailure(phone.getState())).toEqual({ problem });
      expect(listSyncedRecords(phone)).toEqual(expectedRecords);
    },
  );

  describe.each(['listFileNames', 'readFile', 'writeFile'] as const)('whose %s', methodName => {
    it.each([
      ['rejects', () => Promise.reject(new Error('provider crashed'))],
      ['hangs', () => new Promise<never>(() => {})],
    ])('%s gives unavailable until the next sync', async (_fault, simulateFault) => {
      const { phone } = await createSyncedPair();
      await phone.dispatch(addSampleMedication());
      jest.spyOn(phone.services.sync, methodName).mockImplementationOnce(simulateFault);
      jest.useFakeTimers();

      void phone.dispatch(runSync());
      await jest.advanceTimersByTimeAsync(DRIVE_TIMEOUT_MS);
      expect(selectSyncFailure(phone.getState())).toMatchObject({ problem: 'unavailable' });

      await syncInOrder(phone);
      expect(selectSyncFailure(phone.getState())).toBeNull();
    });
  });
});

describe('a failed local write', () => {
  async function syncWithFailedWrite(message = 'disk I/O error') {
    const { tablet } = await createPairWithUpload();
    jest.spyOn(tablet.services.sql, 'executeTransaction').mockRejectedValueOnce(new Error(message));
    await syncInOrder(tablet);
    return tablet;
  }

  it('gives saveFailed', async () => {
    const tablet = await syncWithFailedWrite();

    expect(selectSyncFailure(tablet.getState())).toEqual({ problem: 'saveFailed' });
  });

  it('gives diskFull when the disk is full', async () => {
    const tablet = await syncWithFailedWrite('database or disk is full');

    expect(selectSyncFailure(tablet.getState())).toEqual({ problem: 'diskFull' });
  });

  it('is repeated by the next sync', async () => {
    const tablet = await syncWithFailedWrite();

    await syncInOrder(tablet);

    expect(selectAllSummaries(tablet.getState())).toHaveLength(1);
  });
});
