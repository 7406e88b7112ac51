import { addSampleScript, recordSamplePickup } from '../../../dev/samples/sampleThunks';
import { exportBackupText, restoreBackupText } from '../../../test/backups';
import { getDay } from '../../../test/dates';
import {
  createCarerDevice,
  createMumDevice,
  describePeople,
  NEW_MUM,
} from '../../../test/households';
import { createSyncedPair, syncInOrder } from '../../../test/sync/syncDevices';
import { parseBackup } from '../../domain/backup/parseBackup';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { toQuantity } from '../../domain/quantity/quantity';
import { MAX_TIMESTAMP } from '../../domain/records/fieldSchemas';
import type { StoredRecord } from '../../domain/records/storedRecord';
import { deleteMedication } from '../medications/medicationThunks';
import { setAppointmentDate } from '../visit/visitThunks';

/** Restores a backup whose medication has `medicationId`, after `editRecord`, on a synced pair. */
async function restoreEditedBackup(
  medicationId: string,
  editRecord = (record: StoredRecord) => record,
) {
  const source = await createMumDevice();
  await source.dispatch(addSampleScript(source.medicationId, {}));
  const content = JSON.parse(
    (await exportBackupText(source)).replaceAll(source.medicationId, medicationId),
  );
  const { phone, tablet } = await createSyncedPair();
  await restoreBackupText(
    phone,
    JSON.stringify({ ...content, records: content.records.map(editRecord) }),
  );
  await syncInOrder(phone, tablet);
  return { phone, tablet };
}

describe('a backup at the limits', () => {
  it.each(['constructor', 'a'.repeat(100)])(
    'can be edited, synced and exported with medication id %s',
    async medicationId => {
      const { phone, tablet } = await restoreEditedBackup(medicationId);
      const carer = await createCarerDevice();

      await phone.dispatch(recordSamplePickup(medicationId, { owedQuantity: toQuantity(5) }));
      await syncInOrder(phone, tablet);
      await restoreBackupText(carer, await exportBackupText(tablet), NEW_MUM);

      const { records } = parseBackup(await exportBackupText(carer));
      expect(records.filter(({ table }) => table === 'owings')).toMatchObject([
        { value: { medicationId } },
      ]);
    },
  );

  it('syncs an edit of a record with the latest timestamp', async () => {
    const { phone, tablet } = await restoreEditedBackup('warfarin', record => ({
      ...record,
      updatedAt: MAX_TIMESTAMP,
      deviceId: 'z',
    }));

    await phone.dispatch(setAppointmentDate(PRIMARY_PROFILE_ID, getDay(3)));
    await syncInOrder(phone, tablet);

    expect(describePeople(tablet)).toMatchObject([{ appointmentDates: [getDay(3)] }]);
  });

  it('syncs the deletion of a record with the largest causal length', async () => {
    const { phone, tablet } = await restoreEditedBackup('warfarin', record => ({
      ...record,
      causalLengths: { z: Number.MAX_SAFE_INTEGER },
    }));

    await phone.dispatch(deleteMedication('warfarin'));
    await syncInOrder(phone, tablet);

    expect(describePeople(tablet)).toMatchObject([{ medications: [] }]);
  });
});
