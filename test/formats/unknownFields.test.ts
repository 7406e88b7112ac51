import { createDoses, createMedicationDraft } from '../../dev/samples/drafts';
import { getScheduleId } from '../../src/domain/records/derivedIds';
import type { RecordChange } from '../../src/domain/records/recordChange';
import { createStoredRecord } from '../../src/domain/records/storedRecord';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { getSyncFileName } from '../../src/domain/sync/syncFileNames';
import { RECORD_VERSION } from '../../src/domain/upgrade/upgradeRecord';
import {
  archiveMedication,
  deleteMedication,
  saveMedication,
} from '../../src/features/medications/medicationThunks';
import { undoChanges } from '../../src/features/records/undoChanges';
import { setReminderTypeEnabled } from '../../src/features/reminders/reminderThunks';
import { selectSettings } from '../../src/features/settings/settingsSelectors';
import { SyncFileCodec } from '../../src/storage/sync/SyncFileCodec';
import { exportBackupText, restoreBackupText } from '../backups';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { TODAY } from '../dates';
import { createMedication, createSchedule } from '../factories';
import { createSyncedPair, getConfiguration, syncInOrder } from '../sync/syncDevices';

const LATER_FILE_NAME = getSyncFileName('0f');
const DOSE = { ...createDoses({ morning: 1 })[0]!, route: 'oral' };

/** What a later release might write: known records with fields that this release lacks. */
const LATER_CHANGES = [
  {
    table: 'medications',
    value: {
      ...createMedication(),
      barcode: '93',
      avatar: { shape: 'diamond', hue: 'blue', isScored: true },
    },
  },
  {
    table: 'schedules',
    value: createSchedule({ id: getScheduleId('medication-1', TODAY), doses: [DOSE] }),
  },
  { table: 'settings', value: { ...DEFAULT_SETTINGS, disabledReminderTypes: ['vaccination'] } },
].map(change => ({ ...change, id: change.value.id }) as RecordChange);

let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedPair());
  const codec = new SyncFileCodec(getConfiguration(phone).syncKey, phone.services);
  const records = LATER_CHANGES.map(change =>
    createStoredRecord(change, { updatedAt: 1, deviceId: '0f' }),
  );
  const chunk = { ...codec.encodeChunk(records), recordVersion: RECORD_VERSION + 1 };
  phone.services.sync.drive.writeFile(LATER_FILE_NAME, codec.encodeFile(LATER_FILE_NAME, [chunk]));
  await syncInOrder(phone);
  phone.services.sync.drive.deleteFile(LATER_FILE_NAME);
});

async function readSyncedSummary() {
  await syncInOrder(phone, tablet);
  return tablet.getSummary('medication-1');
}

describe('a field that only a later release knows', () => {
  it('survives an edit of its record and a sync', async () => {
    await phone.dispatch(archiveMedication('medication-1'));

    expect((await readSyncedSummary()).medication).toMatchObject({
      archivedDate: TODAY,
      barcode: '93',
      avatar: { isScored: true },
    });
  });

  it('survives in an array element when another element is added', async () => {
    const doses = createDoses({ morning: 1, evening: 1 });
    await phone.dispatch(saveMedication(createMedicationDraft('medication-1', TODAY, { doses })));

    expect((await readSyncedSummary()).regimen.doses).toEqual([DOSE, doses[1]]);
  });

  it('survives the undo of a deletion', async () => {
    await phone.dispatch(undoChanges(await phone.dispatch(deleteMedication('medication-1'))));

    expect((await readSyncedSummary()).medication).toMatchObject({ barcode: '93' });
  });

  it('survives a backup', async () => {
    const newPhone = await createTestDevice();

    await restoreBackupText(newPhone, await exportBackupText(phone));

    expect(newPhone.getSummary('medication-1').medication).toMatchObject({ barcode: '93' });
  });
});

describe('a reminder type that only a later release knows', () => {
  it('stays disabled when another type is toggled', async () => {
    await phone.dispatch(setReminderTypeEnabled('owing', false));
    await syncInOrder(phone, tablet);

    expect(selectSettings(tablet.getState()).disabledReminderTypes).toEqual([
      'owing',
      'vaccination',
    ]);
  });
});
