import { createMedicationDraft } from './drafts';
import { SAMPLE_SYNC_KEY } from './sampleSyncKey';
import type { CalendarDate } from '../../src/domain/calendar/calendarDate';
import { planMedicationSave } from '../../src/domain/medications/planMedicationSave';
import {
  EMPTY_PERSON_DETAILS,
  PRIMARY_PROFILE_ID,
  type Profile,
} from '../../src/domain/profiles/profile';
import { putRecord } from '../../src/domain/records/recordChange';
import { DEFAULT_VERSION } from '../../src/domain/records/recordVersion';
import { createStoredRecord } from '../../src/domain/records/storedRecord';
import { getSyncFileName } from '../../src/domain/sync/syncFileNames';
import { SyncFileCodec, VERSION_OFFSET } from '../../src/storage/sync/SyncFileCodec';
import { FakeCipherService } from '../cipher.fake';

const VERSION = { updatedAt: 1, deviceId: '5a3b1e00000000000000' };

export const SAMPLE_SYNC_FILE_NAME = getSyncFileName(VERSION.deviceId);

export type SampleSyncFileState = 'valid' | 'truncated' | 'newerVersion';

/** Returns the file of another device that holds one medication, Rosuvastatin 10 mg. */
export function createSampleSyncFile(state: SampleSyncFileState, today: CalendarDate): Uint8Array {
  const draft = createMedicationDraft('sample-medication', today, {
    name: 'Rosuvastatin',
    strength: '10 mg',
  });
  const context = { today, timestamp: VERSION.updatedAt, createId: () => 'sample-recount' };
  const profile: Profile = {
    ...EMPTY_PERSON_DETAILS,
    id: PRIMARY_PROFILE_ID,
    name: 'Me',
    hue: 'violet',
    createdAt: 0,
  };
  const records = [
    createStoredRecord(putRecord('profiles', profile), DEFAULT_VERSION),
    ...planMedicationSave(draft, [], context).map(change => createStoredRecord(change, VERSION)),
  ];

  const codec = new SyncFileCodec(SAMPLE_SYNC_KEY, {
    cipher: new FakeCipherService(),
    random: { getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)) },
  });
  const bytes = codec.encodeFile(SAMPLE_SYNC_FILE_NAME, [codec.encodeChunk(records)]);
  if (state === 'newerVersion') {
    bytes[VERSION_OFFSET] = 255;
  }
  return state === 'truncated' ? bytes.subarray(0, -1) : bytes;
}
