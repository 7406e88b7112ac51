import { joinSync } from './joinSync';
import { disableSync } from './syncConfigurationThunks';
import { setUpSampleBox } from '../../../dev/samples/boxThunks';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import { FAKE_SYNC_DIRECTORY } from '../../../dev/sync.fake';
import { exportBackupText, readDatabaseRecords, restoreBackupText } from '../../../test/backups';
import { createTestDevice } from '../../../test/createTestDevice';
import {
  addProfiles,
  createCarerDevice,
  createMumDevice,
  describePeople,
  getProfileId,
  type HouseholdDevice,
  MUM,
  NEW_MUM,
  SAM,
  SAME_PERSON,
} from '../../../test/households';
import {
  enableTestSync,
  getConfiguration,
  getOwnFileName,
  joinTestSync,
  listSyncedRecords,
  syncInOrder,
} from '../../../test/sync/syncDevices';
import type { PersonAnswer } from '../../domain/household/peopleQuestions';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { SyncFileCodec } from '../../storage/sync/SyncFileCodec';
import { deleteMedication } from '../medications/medicationThunks';
import { selectActiveProfile } from '../profiles/profileSelectors';
import { deleteProfile, updateProfile } from '../profiles/profileThunks';
import { selectLeadDays } from '../settings/settingsSelectors';

let carer: HouseholdDevice;
let mum: HouseholdDevice;

beforeEach(async () => {
  carer = await createCarerDevice();
  mum = await createMumDevice();
  await enableTestSync(mum);
  carer.services.sync.drive = mum.services.sync.drive;
});

function attemptJoin(people: PersonAnswer[] = []) {
  return carer.dispatch(joinSync(FAKE_SYNC_DIRECTORY, getConfiguration(mum).syncKey, { people }));
}

describe('joinSync with another household', () => {
  it('resolves with its questions, and writes nothing before they are answered', async () => {
    const expectedRecords = await readDatabaseRecords(carer);

    const questions = await attemptJoin();

    expect(questions?.people).toMatchObject([{ medicationNames: ['Warfarin'] }]);
    expect(await readDatabaseRecords(carer)).toEqual(expectedRecords);
    expect(mum.services.sync.drive.listFileNames()).toEqual([getOwnFileName(mum)]);
  });

  it('keeps two people apart on both devices', async () => {
    await joinTestSync(carer, mum, NEW_MUM);

    expect(describePeople(carer)).toEqual([MUM, SAM]);
    expect(listSyncedRecords(mum)).toEqual(listSyncedRecords(carer));
  });

  it('leaves each device showing its own person', async () => {
    await joinTestSync(carer, mum, NEW_MUM);

    expect([carer, mum].map(device => selectActiveProfile(device.getState()).name)).toEqual([
      'Sam',
      'Mum',
    ]);
  });

  it('keeps the own person writable on the free tier', async () => {
    await joinTestSync(carer, mum, NEW_MUM);

    await expect(carer.dispatch(addSampleMedication())).resolves.toEqual(expect.any(String));
  });

  it('keeps the settings of the joining device', async () => {
    await joinTestSync(carer, mum, NEW_MUM);

    expect(selectLeadDays(carer.getState())).toBe(10);
  });

  it('keeps the name and box of the joining device for one person, and all stock', async () => {
    await joinTestSync(carer, mum, SAME_PERSON);

    expect(describePeople(mum)).toMatchObject([
      { name: 'Sam', medications: ['Metformin 53/60', 'Warfarin 60/60'], boxLengths: [7] },
    ]);
    expect(listSyncedRecords(mum)).toEqual(listSyncedRecords(carer));
  });

  it('merges a local profile into the primary profile of the other devices', async () => {
    const [localId] = await addProfiles(carer, 'Mum');
    await carer.dispatch(addSampleMedication({ name: 'Digoxin' }));

    await joinTestSync(carer, mum, [
      { incomingId: PRIMARY_PROFILE_ID, kind: 'existing', localId: localId! },
    ]);

    expect(describePeople(mum)).toEqual([
      { ...MUM, medications: ['Digoxin 30/30', 'Warfarin 32/60'] },
      SAM,
    ]);
  });

  it('rejects a sixth profile', async () => {
    await addProfiles(carer, 'A', 'B', 'C', 'D');

    await expect(attemptJoin(NEW_MUM)).rejects.toMatchObject({ code: 'profileLimit' });
  });

  it('waits for confirmation even if it knows every person', async () => {
    await restoreBackupText(carer, await exportBackupText(mum), NEW_MUM);

    const questions = await carer.dispatch(
      joinSync(FAKE_SYNC_DIRECTORY, getConfiguration(mum).syncKey),
    );

    expect(questions?.people).toEqual([]);
  });

  it('duplicates nothing of a person whose backup was restored first', async () => {
    await restoreBackupText(carer, await exportBackupText(mum), NEW_MUM);

    await joinTestSync(carer, mum);

    expect(describePeople(mum)).toEqual([MUM, SAM]);
  });

  it.each([
    ['with', false],
    ['without', true],
  ])(
    'deletes nothing of a person whom a device %s medications had deleted',
    async (_description, isEmpty) => {
      await restoreBackupText(carer, await exportBackupText(mum), NEW_MUM);
      await carer.dispatch(deleteProfile(getProfileId(carer, 'Mum')));
      if (isEmpty) {
        await carer.dispatch(deleteMedication(carer.medicationId));
      }

      await joinTestSync(carer, mum, NEW_MUM);

      expect(describePeople(mum)[0]?.medications).toEqual(MUM.medications);
    },
  );

  it('deletes nothing of the joining person, whom the other device had deleted', async () => {
    await restoreBackupText(mum, await exportBackupText(carer), [
      { incomingId: PRIMARY_PROFILE_ID, kind: 'new', name: 'Sam' },
    ]);
    await mum.dispatch(deleteProfile(getProfileId(mum, 'Sam')));
    await syncInOrder(mum);

    await joinTestSync(carer, mum, NEW_MUM);

    expect(describePeople(mum)).toEqual([MUM, SAM]);
  });

  it('restores a backup from before the join to the person who moved', async () => {
    const backupText = await exportBackupText(carer);
    await carer.dispatch(addSampleMedication());
    await carer.dispatch(deleteMedication(carer.medicationId));
    await joinTestSync(carer, mum, NEW_MUM);

    await restoreBackupText(carer, backupText);

    expect(carer.getSummary(carer.medicationId).medication.profileId).toBe(
      getProfileId(carer, 'Sam'),
    );
  });

  it('asks nothing when the device joins again', async () => {
    await joinTestSync(carer, mum, NEW_MUM);
    await carer.dispatch(disableSync());

    await joinTestSync(carer, mum);

    expect(getConfiguration(carer).otherDeviceCount).toBe(1);
    expect(describePeople(carer)).toEqual([MUM, SAM]);
  });

  it('rejects until the other device has uploaded its records', async () => {
    const fileName = getOwnFileName(mum);
    const codec = new SyncFileCodec(getConfiguration(mum).syncKey, mum.services);
    mum.services.sync.drive.writeFile(fileName, codec.encodeFile(fileName, []));

    await expect(attemptJoin()).rejects.toMatchObject({ problem: 'unavailable' });
  });

  it.each(['INTO fills', 'INTO syncConfigurations', 'COMMIT'])(
    'changes no record when interrupted at %s',
    async failingSql => {
      const expectedRecords = await readDatabaseRecords(carer);
      carer.services.sql.onStatement = sql => {
        if (sql.includes(failingSql)) {
          throw new Error('process was killed');
        }
      };

      await expect(attemptJoin(NEW_MUM)).rejects.toThrow('process was killed');

      carer.services.sql.onStatement = () => {};
      expect(await readDatabaseRecords(carer)).toEqual(expectedRecords);
    },
  );
});

describe('joinSync on a device without medications', () => {
  it('takes the name and box of the other device', async () => {
    await mum.dispatch(updateProfile(PRIMARY_PROFILE_ID, { name: 'Mum' }));
    await syncInOrder(mum);
    const tablet = await createTestDevice();
    await tablet.dispatch(updateProfile(PRIMARY_PROFILE_ID, { name: 'Alex' }));
    await tablet.dispatch(setUpSampleBox());

    await joinTestSync(tablet, mum);

    expect(describePeople(mum)).toEqual([MUM]);
    expect(listSyncedRecords(tablet)).toEqual(listSyncedRecords(mum));
  });

  it('rejects a sixth profile', async () => {
    await addProfiles(mum, 'A', 'B', 'C', 'D');
    await syncInOrder(mum);
    const tablet = await createTestDevice();
    await addProfiles(tablet, 'E');

    await expect(joinTestSync(tablet, mum)).rejects.toMatchObject({ code: 'profileLimit' });
  });
});
