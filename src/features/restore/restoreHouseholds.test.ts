import { getRestoreQuestions } from './restoreThunks';
import { setUpSampleBox } from '../../../dev/samples/boxThunks';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { addSampleMedication, setEntitlement } from '../../../dev/samples/sampleThunks';
import { exportBackupText, restoreBackupText, VERSION_1_BACKUP } from '../../../test/backups';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay } from '../../../test/dates';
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
  joinTestSync,
  listSyncedRecords,
  syncInOrder,
} from '../../../test/sync/syncDevices';
import { parseBackup } from '../../domain/backup/parseBackup';
import type { PersonAnswer } from '../../domain/household/peopleQuestions';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { listAllRecords } from '../../domain/records/recordIndex';
import { RuleError } from '../../domain/RuleError';
import { queueScriptLinks } from '../importing/linkDraftThunks';
import { deleteMedication } from '../medications/medicationThunks';
import { deleteProfile, switchProfile, updateProfile } from '../profiles/profileThunks';
import { selectLeadDays, selectSettings } from '../settings/settingsSelectors';
import { updateSettings } from '../settings/settingsThunks';
import { setAppointmentDate } from '../visit/visitThunks';

let carer: HouseholdDevice;
let mum: HouseholdDevice;

beforeEach(async () => {
  carer = await createCarerDevice();
  mum = await createMumDevice();
});

async function restoreFrom(source: TestDevice, target: TestDevice, answers?: PersonAnswer[]) {
  return restoreBackupText(target, await exportBackupText(source), answers);
}

function listAskedNames(device: TestDevice, backupText: string): string[] {
  const questions = device.dispatch(getRestoreQuestions(parseBackup(backupText)));
  return questions?.people.map(({ profile }) => profile.name) ?? [];
}

describe('getRestoreQuestions', () => {
  it('asks about the people of another household', async () => {
    expect(listAskedNames(carer, await exportBackupText(mum))).toEqual(['Me']);
  });

  it('asks about the people of a version 1 backup', () => {
    expect(listAskedNames(carer, VERSION_1_BACKUP)).toHaveLength(2);
  });

  it('asks nothing on a device without medications', async () => {
    expect(listAskedNames(await createTestDevice(), VERSION_1_BACKUP)).toEqual([]);
  });

  it('asks nothing about an own backup that shares no live medication', async () => {
    const backupText = await exportBackupText(carer);
    await carer.dispatch(deleteMedication(carer.medicationId));
    await carer.dispatch(addSampleMedication());

    expect(listAskedNames(carer, backupText)).toEqual([]);
  });

  it('skips a primary profile that was never used', async () => {
    const source = await createTestDevice();
    await addProfiles(source, 'Dad');
    await source.dispatch(addSampleMedication());

    expect(listAskedNames(carer, await exportBackupText(source))).toEqual(['Dad']);
  });

  it('asks again about a person whose profile was deleted', async () => {
    await restoreFrom(mum, carer, NEW_MUM);
    await carer.dispatch(deleteProfile(getProfileId(carer, 'Mum')));

    expect(listAskedNames(carer, await exportBackupText(mum))).toEqual(['Me']);
  });
});

describe('restoreBackup of another household', () => {
  it('merges nobody without an answer', async () => {
    await expect(restoreFrom(mum, carer)).rejects.toThrow(RuleError);

    expect(describePeople(carer)).toEqual([SAM]);
  });

  it('gives a new person their own profile, box, fill and appointment', async () => {
    await restoreFrom(mum, carer, NEW_MUM);

    expect(describePeople(carer)).toEqual([SAM, MUM]);
  });

  it('derives the ids that later edits of the new person use', async () => {
    await restoreFrom(mum, carer, NEW_MUM);
    await carer.dispatch(setEntitlement(carer.services, 'subscribed'));
    await carer.dispatch(switchProfile(getProfileId(carer, 'Mum')));

    await carer.dispatch(setUpSampleBox({ lengthDays: 28, isTransposed: true }));
    await carer.dispatch(setAppointmentDate(getProfileId(carer, 'Mum'), getDay(3)));

    expect(describePeople(carer)).toEqual([SAM, { ...MUM, appointmentDates: [getDay(3)] }]);
  });

  it('keeps the name and box of an existing person, and the stock of their new medication', async () => {
    await restoreFrom(mum, carer, SAME_PERSON);

    expect(describePeople(carer)).toMatchObject([
      { name: 'Sam', medications: ['Metformin 53/60', 'Warfarin 60/60'], boxLengths: [7] },
    ]);
  });

  it('restores nothing of a person who is left out', async () => {
    const answer: PersonAnswer = { incomingId: PRIMARY_PROFILE_ID, kind: 'omitted' };

    expect(await restoreFrom(mum, carer, [answer])).toEqual([]);
  });

  it('rejects a sixth profile', async () => {
    await addProfiles(carer, 'A', 'B', 'C', 'D');

    await expect(restoreFrom(mum, carer, NEW_MUM)).rejects.toMatchObject({ code: 'profileLimit' });
  });

  describe.each([
    ['a new person', NEW_MUM],
    ['an existing person', SAME_PERSON],
  ])('as %s', (_description, answers) => {
    beforeEach(() => restoreFrom(mum, carer, answers));

    it('changes nothing the second time', async () => {
      expect(await restoreFrom(mum, carer)).toEqual([]);
    });

    it('keeps the settings, names and boxes when a later backup is restored', async () => {
      const expectedPeople = describePeople(carer);
      mum.setDate(getDay(1));
      await mum.dispatch(updateSettings({ leadDays: 21 }));
      await mum.dispatch(updateProfile(PRIMARY_PROFILE_ID, { name: 'Margaret' }));

      await restoreFrom(mum, carer);

      expect(selectLeadDays(carer.getState())).toBe(10);
      expect(describePeople(carer)).toEqual(expectedPeople);
    });
  });

  it('recognizes a person whose medications have all been replaced', async () => {
    await restoreFrom(mum, carer, NEW_MUM);
    await mum.dispatch(deleteMedication(mum.medicationId));
    const medicationId = await mum.dispatch(addSampleMedication({ name: 'Apixaban' }));

    await restoreFrom(mum, carer);

    expect(carer.getSummary(medicationId).medication.profileId).toBe(getProfileId(carer, 'Mum'));
  });

  it('recognizes the user in a backup of their carer', async () => {
    await restoreFrom(mum, carer, NEW_MUM);

    await restoreFrom(carer, mum, [{ incomingId: PRIMARY_PROFILE_ID, kind: 'new', name: 'Sam' }]);

    expect(describePeople(mum)).toEqual([{ ...MUM, name: 'Me' }, SAM]);
  });

  it('creates one profile when two synced devices each restore it', async () => {
    const tablet = await createTestDevice();
    await enableTestSync(carer);
    await joinTestSync(tablet, carer);

    await restoreFrom(mum, carer, NEW_MUM);
    await restoreFrom(mum, tablet, NEW_MUM);
    await syncInOrder(carer, tablet, carer);

    expect(describePeople(tablet)).toEqual([SAM, MUM]);
    expect(listSyncedRecords(tablet)).toEqual(listSyncedRecords(carer));
  });
});

describe('restoreBackup on a device without medications', () => {
  it('replaces a name and a box that were set up first', async () => {
    const device = await createTestDevice();
    await device.dispatch(updateProfile(PRIMARY_PROFILE_ID, { name: 'Alex' }));
    await device.dispatch(setUpSampleBox({ lengthDays: 14 }));

    await restoreFrom(carer, device);

    expect(describePeople(device)).toEqual([SAM]);
  });

  it('asks about an own backup from before it took another household', async () => {
    const backupText = await exportBackupText(carer);
    await carer.dispatch(deleteMedication(carer.medicationId));

    await restoreFrom(mum, carer);

    expect(listAskedNames(carer, backupText)).toEqual(['Sam']);
  });

  it('keeps a setting that was changed first, and takes the others', async () => {
    const device = await createTestDevice();
    await device.dispatch(updateSettings({ reminderTime: '19:30' }));

    await restoreFrom(mum, device);

    expect(selectSettings(device.getState())).toMatchObject({
      reminderTime: '19:30',
      leadDays: 14,
    });
  });

  it('asks about the people who would exceed the profile limit', async () => {
    const device = await createTestDevice();
    await addProfiles(device, 'Dad');
    await addProfiles(carer, 'A', 'B', 'C', 'Dad');

    expect(listAskedNames(device, await exportBackupText(carer))).toEqual(['A', 'B', 'C', 'Dad']);
  });
});

describe('a link draft', () => {
  const SCRIPT_LINK = { link: null, code: createSampleCode(7) };
  const queueLink = (device: TestDevice) =>
    device.dispatch(queueScriptLinks([SCRIPT_LINK], PRIMARY_PROFILE_ID));

  it('is restored to the profile of its person', async () => {
    await queueLink(mum);

    await restoreFrom(mum, carer, NEW_MUM);

    expect(listAllRecords(carer.getState().records, 'linkDrafts')).toMatchObject([
      { ...SCRIPT_LINK, profileId: getProfileId(carer, 'Mum') },
    ]);
  });

  it('is not duplicated on a device that has the same link', async () => {
    await queueLink(mum);
    await queueLink(carer);

    await restoreFrom(mum, carer, SAME_PERSON);

    expect(listAllRecords(carer.getState().records, 'linkDrafts')).toHaveLength(1);
  });
});
